import type { IceSettings } from '@railside/domain/rooms';
import pLimit from 'p-limit';
import type { Rung } from './ladder';
import {
  trackOf,
  type Cancel,
  type Candidate,
  type DataChannel,
  type Description,
  type Peer,
  type Rtc,
  type Sender,
  type Stream,
  type Track,
} from './ports';
import { allowDetail, protectVoice, refusingPicture } from './sdp';
import { sampleVoice, type Sample } from './stats';

export interface ConnectionOptions {
  rtc: Rtc;
  ice: IceSettings;
  stream: Stream;
  withPicture: boolean;
  onCandidate(candidate: Candidate): void;
  onText?(text: string): void;
  /** A step of negotiation failed. The link notices the silence that follows, and rebuilds. */
  onFault(error: unknown): void;
}

type Deliver = (sdp: string) => void;

/** One peer connection, whose steps run in the order in which they were asked for. */
export class Connection {
  remote: Stream | null = null;
  private readonly options: ConnectionOptions;
  private readonly peer: Peer;
  private readonly channel: DataChannel;
  private readonly voiceSender: Sender | undefined;
  private readonly pictureSender: Sender | undefined;
  private readonly oneAtATime = pLimit(1);
  private sending: { rung: Rung; track: Track; scale: number } | null = null;
  private voice: Track | undefined;
  /** The last negotiation, or null while one is under way. */
  private agreed: { remote: Description; pictureShut: boolean } | null = null;
  private stopVoice: Cancel | undefined;
  private connected = false;
  private closed = false;

  constructor(options: ConnectionOptions) {
    const { rtc, ice, stream, withPicture } = options;
    this.options = options;
    this.peer = rtc.createPeer(ice);
    for (const track of stream.getTracks()) {
      if (track.kind === 'audio') this.voiceSender = this.peer.addTrack(track, stream);
      else if (withPicture) this.pictureSender = this.peer.addTrack(track, stream);
    }
    this.voice = trackOf(stream, 'audio');

    // Each message replaces the last, so a lost one is never worth waiting for.
    this.channel = this.peer.createDataChannel('state', {
      negotiated: true,
      id: 0,
      ordered: false,
      maxRetransmits: 0,
    });
    this.channel.addEventListener('message', ({ data }) => {
      try {
        options.onText?.(String(data));
      } catch (error) {
        options.onFault(error);
      }
    });

    this.peer.addEventListener('icecandidate', ({ candidate: found }) => {
      if (!found?.candidate || this.closed) return;
      const { candidate, sdpMid = null, sdpMLineIndex = null } = found;
      options.onCandidate({ candidate, sdpMid, sdpMLineIndex });
    });
    this.peer.addEventListener('track', ({ streams: [remote] }) => {
      if (!remote || remote === this.remote || this.closed) return;
      this.stopVoice?.();
      this.remote = remote;
      this.stopVoice = rtc.playVoice(remote);
    });
  }

  /** It has connected at some time. Reading statistics any sooner holds up its candidates. */
  get hasConnected(): boolean {
    return (this.connected ||= this.peer.connectionState === 'connected');
  }

  /** `deliver` runs before any candidate is found, so the other end gets the two in order. */
  offer(iceRestart: boolean, deliver: Deliver): void {
    this.inTurn(() => {
      this.agreed = null;
      return this.makeOffer(iceRestart, deliver);
    });
  }

  answer(sdp: string, deliver: Deliver): void {
    this.agree({ type: 'offer', sdp: protectVoice(sdp) }, deliver);
  }

  acceptAnswer(sdp: string): void {
    this.agree({ type: 'answer', sdp: allowDetail(protectVoice(sdp)) });
  }

  addCandidate(candidate: Candidate): void {
    this.inTurn(() => this.peer.addIceCandidate(candidate));
  }

  /** Takes the voice from another microphone. It does nothing if `track` is the one in use. */
  sendVoice(track: Track): void {
    const sender = this.voiceSender;
    if (!sender || track === this.voice) return;
    this.voice = track;
    this.inTurn(() => sender.replaceTrack(track));
  }

  /** Sends `track` within the rung's limits. It does nothing if that is already so. */
  sendPicture(track: Track, rung: Rung): void {
    const { pictureSender: sender, sending } = this;
    if (!sender) return;
    const { width = 0, height = 0 } = track.getSettings();
    const scale = rung.lines && Math.max(1, Math.min(width, height) / rung.lines);
    if (sending?.rung === rung && sending.track === track && sending.scale === scale) return;
    this.sending = { rung, track, scale };
    this.inTurn(async () => {
      if (sender.track !== track) await sender.replaceTrack(track);
      const parameters = sender.getParameters();
      parameters.degradationPreference = 'maintain-framerate';
      for (const encoding of parameters.encodings) {
        encoding.active = rung.picture !== 'off';
        if (!encoding.active) continue;
        encoding.maxBitrate = rung.maxKbps * 1000;
        encoding.maxFramerate = rung.framesPerSecond;
        encoding.scaleResolutionDownBy = scale;
      }
      await sender.setParameters(parameters);
      await this.shutOrOpenPicture();
    });
  }

  sendText(text: string): void {
    if (this.channel.readyState === 'open') this.channel.send(text);
  }

  sampleHeard(): Promise<Sample> {
    return sampleVoice(this.peer.getReceivers().find(({ track }) => track?.kind === 'audio'));
  }

  sampleSent(): Promise<Sample> {
    return sampleVoice(this.voiceSender);
  }

  close(): void {
    this.closed = true;
    this.stopVoice?.();
    this.peer.close();
  }

  private async makeOffer(iceRestart: boolean, deliver?: Deliver): Promise<void> {
    const { sdp = '' } = await this.peer.createOffer({ iceRestart });
    deliver?.(sdp);
    await this.peer.setLocalDescription({ type: 'offer', sdp });
  }

  private async takeDescription(remote: Description, deliver?: Deliver): Promise<void> {
    await this.peer.setRemoteDescription(remote);
    if (remote.type === 'answer') return;
    const { sdp = '' } = await this.peer.createAnswer();
    deliver?.(sdp);
    await this.peer.setLocalDescription({ type: 'answer', sdp });
  }

  private agree(remote: Description, deliver?: Deliver): void {
    this.inTurn(async () => {
      await this.takeDescription(remote, deliver);
      this.agreed = { remote, pictureShut: false };
      await this.shutOrOpenPicture();
    });
  }

  /**
   * Stopping the encoder is not enough for a link that has collapsed: the picture's queue and its
   * retransmissions go on crowding out the voice for ten seconds. Replaying the last negotiation as
   * if the other end had refused the picture drops both at once, and needs no signal to get through.
   */
  private async shutOrOpenPicture(): Promise<void> {
    const shut = this.sending?.rung.picture === 'off';
    if (!this.agreed || this.agreed.pictureShut === shut) return;
    const { type, sdp } = this.agreed.remote;
    this.agreed.pictureShut = shut;
    if (type === 'answer') await this.makeOffer(false);
    await this.takeDescription({ type, sdp: shut ? refusingPicture(sdp) : sdp });
  }

  private inTurn(step: () => Promise<void>): void {
    this.oneAtATime(() => (this.closed ? undefined : step())).catch((error: unknown) => {
      if (!this.closed) this.options.onFault(error);
    });
  }
}
