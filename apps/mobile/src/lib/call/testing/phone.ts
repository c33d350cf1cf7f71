import { systemTimers } from '@railside/client/player';
import type { Seat } from '@railside/domain/lessons';
import { Call, type CallOptions } from '../call';
import { Announcer, type Cue } from '../cues';
import { MuteSwitch } from '../muteSwitch';
import { trackOf } from '../ports';
import { VoiceLog } from '../voiceLog';
import { FakeCapture } from './fakeCapture';
import { FakePeer, goodNetwork, type Network } from './fakePeer';
import type { LoopbackRoom } from './loopbackRoom';

let sessions = 0;

/** What a phone keeps from an earlier call. */
export type Kept = Partial<Pick<CallOptions, 'voiceLog' | 'mute'>>;

/** A real call on fake devices, with a note of what it says aloud. */
export class Phone {
  readonly network: Network = goodNetwork();
  readonly peers: FakePeer[] = [];
  readonly spoken: Cue[] = [];
  readonly call: Call;
  readonly capture: FakeCapture;

  constructor(
    room: LoopbackRoom,
    seat: Seat,
    { voiceLog = new VoiceLog(), mute = new MuteSwitch() }: Kept = {},
  ) {
    this.capture = new FakeCapture(seat !== 'pocket');
    this.call = new Call({
      roomName: 'room',
      seat,
      session: `session-${++sessions}`,
      device: seat,
      replay: 'shows',
      server: room.reachedOver(this.network),
      timers: systemTimers,
      voiceLog,
      mute,
      capture: this.capture,
      rtc: {
        createPeer: () => {
          const peer = new FakePeer(this.network);
          this.peers.push(peer);
          return peer;
        },
        playVoice: () => () => undefined,
      },
      onFault: (error) => {
        throw error;
      },
    });
    const announcer = new Announcer(seat, this.call.view);
    this.call.subscribe(() => this.spoken.push(...announcer.cuesFor(this.call.view)));
  }

  get openPeers(): FakePeer[] {
    return this.peers.filter((peer) => !peer.closed);
  }

  /** The lines of the picture that leaves its encoder. */
  get linesSent(): number {
    const { active, scaleResolutionDownBy } = this.openPeers[0]?.picture.encodings[0] ?? {};
    return active ? this.capture.lines / (scaleResolutionDownBy ?? 1) : 0;
  }

  get microphoneOn(): boolean {
    return trackOf(this.capture.stream, 'audio')?.enabled === true;
  }

  /** For each open connection, whether its voice is being played. */
  get hears(): boolean[] {
    return this.openPeers.map((peer) => trackOf(peer.remote, 'audio')?.enabled === true);
  }
}
