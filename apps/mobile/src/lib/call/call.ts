import { isCalledOff, REJOIN_WINDOW_MS } from '@railside/domain/lessons';
import {
  BATTERY_LOW,
  isBatteryBelow,
  laterMute,
  muteOf,
  NEVER_MUTED,
  routingFields,
  stateSchema,
  type Battery,
  type IceSettings,
  type SeatStatus,
} from '@railside/domain/rooms';
import { createListeners } from '@railside/client/state';
import { DETAIL } from './detail';
import { lessonView } from './lessonView';
import type { Link, LinkHost } from './link';
import { Links } from './links';
import { Membership, type MembershipOptions, type PeerEvent } from './membership';
import type { MuteSwitch } from './muteSwitch';
import { ADMIT_DROP_AFTER_MS, TICK_MS } from './policy';
import { trackOf, type Cancel, type Capture, type Rtc, type Track } from './ports';
import { StatusSender } from './statusSender';
import {
  isNearTheEnd,
  isSameView,
  LOBBY_VIEW,
  type CallView,
  type Ending,
  type Phase,
} from './view';

export interface CallOptions extends MembershipOptions {
  rtc: Rtc;
  capture: Capture;
  mute: MuteSwitch;
  /** Something failed that the call will get over by itself. */
  onFault(error: unknown): void;
}

export type DetailReason = 'zoom' | 'replay';

type Own = Battery & Pick<SeatStatus, 'paused' | 'interrupted' | 'flips' | 'replay'>;

/**
 * One stay in a lesson's room, from any of its three seats. Events only record what happened; then
 * `update` works out from the whole state what to reconnect, send, tell and show.
 */
export class Call {
  view: CallView = LOBBY_VIEW;
  private readonly options: CallOptions;
  private readonly membership: Membership;
  private readonly links: Links;
  private readonly statuses: StatusSender;
  private readonly changes = createListeners();
  private own: Own = {
    paused: false,
    interrupted: false,
    flips: 0,
    battery: null,
    charging: false,
    replay: { recorder: 'idle', stoppedAt: 0 },
  };
  private ice: IceSettings | null = null;
  /** What the stand phone tells the pocket phone, which speaks for it. */
  private standStatus: SeatStatus | null = null;
  /** The coach remembers it for a phone of the rider's that missed the change. */
  private riderMute = NEVER_MUTED;
  private readonly detailReasons = new Set<DetailReason>();
  private sharpened = false;
  /** The person was unmuted when their last microphone went. */
  private awaitingMicrophone = false;
  private flipsByCoach = 0;
  private otherFinished = false;
  private everLive = false;
  private inTouchAt = 0;
  private ending: Ending | null = null;
  private stopTicking: Cancel = () => undefined;
  private readonly stopWatchingDevices: Cancel;

  constructor(options: CallOptions) {
    this.options = options;
    this.membership = new Membership(options, {
      onJoining: () => this.catchUp(),
      onJoined: (ice, mute) => {
        options.mute.adopt(mute);
        this.prepare(ice);
      },
      onStanding: () => this.update(),
      onPeer: (event) => this.onPeer(event),
      onNetworkBack: () => this.links.main.onNetworkBack(),
      onEnd: (ending) => this.end(isCalledOff(this.membership.standing) ? 'cancelled' : ending),
      isVoiceLost: () => this.links.broken.length > 0,
    });
    const host: LinkHost = {
      ...options,
      stream: options.capture.stream,
      canSignal: () => this.membership.inTouch,
      send: (signal) => this.membership.send(signal),
      suspectSocket: () => this.membership.reconnect(),
      onText: (from, text) => this.onText(from, text),
    };
    this.links = new Links(host);
    this.statuses = new StatusSender(host);
    this.stopWatchingDevices = options.capture.subscribe(() => this.update());
    this.tick();
  }

  readonly subscribe = this.changes.add;

  /** With the settings in hand before Join, the offer and its candidates are ready to go. */
  prepare(ice: IceSettings): void {
    this.ice = ice;
    this.update();
  }

  /** Without `takeOver`, it ends as `taken` if another of the person's devices is in the seat. */
  join(takeOver = false): void {
    if (this.membership.wanted || this.ending) return;
    this.inTouchAt = this.options.timers.now();
    this.membership.join(takeOver);
    this.update();
  }

  setMuted(muted: boolean): void {
    this.recordMute(muted);
    this.update();
  }

  /** While the coach has any reason, the stand phone sends 1080 lines if its link has room. */
  askForDetail(reason: DetailReason, wanted: boolean): void {
    if (wanted) this.detailReasons.add(reason);
    else this.detailReasons.delete(reason);
    this.update();
  }

  /** Takes the battery, a paused camera, interrupted sound, or what is being done about a replay. */
  set(change: Partial<Omit<Own, 'flips'>>): void {
    this.own = { ...this.own, ...change };
    this.update();
  }

  /** The system says that the device has gained, lost or changed its network. */
  networkChanged(): void {
    this.membership.wake();
  }

  /** The server's time, once it has let us in. */
  serverNow(): number | null {
    return this.membership.serverNow();
  }

  /** Our microphone and each voice that is arriving. One that is muted or not in use is silent. */
  voices(): Track[] {
    const remotes = this.links.all.map((link) => link.connection?.remote ?? null);
    return [this.options.capture.stream, ...remotes].flatMap(
      (stream) => trackOf(stream, 'audio') ?? [],
    );
  }

  flipCamera(): void {
    this.options.capture.flip().then(() => this.update(), this.options.onFault);
  }

  flipRiderCamera(): void {
    this.own.flips += 1;
    this.update();
  }

  /** The person has pressed End, on this phone or their other one. */
  hangUp(): void {
    this.end(this.everLive && this.membership.hasStarted ? 'finished' : 'left', true);
  }

  end(ending: Ending, pressedEnd = false): void {
    if (this.ending) return;
    this.ending = ending;
    this.stopTicking();
    this.stopWatchingDevices();
    this.membership.leave(pressedEnd);
    for (const link of this.links.all) link.close();
    this.publish();
  }

  private tick(): void {
    const { timers, voiceLog, onFault } = this.options;
    this.stopTicking = timers.after(TICK_MS, () => this.tick());
    const { membership, links } = this;
    for (const link of links.all) link.listen().then(() => this.update(), onFault);
    membership.tick();
    if (!membership.wanted) return;

    if (links.flowing || membership.inTouch) this.inTouchAt = timers.now();
    const serverNow = membership.serverNow();
    // Sound from someone who has not yet said that they are unmuted is not counted as talk.
    const muted = (links.otherMute?.muted ?? true) || links.coachInterrupted;
    if (serverNow !== null && links.flowing) voiceLog.hear(serverNow, muted);

    if (serverNow !== null && serverNow >= (membership.clock?.closesAt ?? 0)) this.end('over');
    else if (links.abandonDead() || timers.now() - this.inTouchAt >= REJOIN_WINDOW_MS)
      this.end('lost');
  }

  private catchUp(): void {
    for (const link of this.links.all) link.catchUp();
    this.statuses.startOver();
  }

  private onText(from: Link, text: string): void {
    const state = stateSchema.safeParse(JSON.parse(text)).data;
    if (state?.from === from.to && state.session === from.peerSession) this.onPeer(state);
  }

  private onPeer(event: PeerEvent): void {
    const link = this.links.to(event.from);
    if (!link) {
      this.onOwnOtherPhone(event);
    } else if (event.type === 'leave') {
      // A leave that crossed between servers can arrive after the same seat's next join.
      if (link.peerSession !== null && link.peerSession !== event.session) return;
      this.otherFinished = event.ended && this.everLive && this.membership.hasStarted;
      // A person who has ended the lesson is not waited for on their other phone.
      for (const gone of event.ended ? this.links.all : [link]) gone.forgetPeer();
    } else {
      this.otherFinished = false;
      link.notice(event.session);
      if (event.type === 'join') {
        this.catchUp();
      } else if (event.type === 'state') {
        const flipsBefore = link.status?.flips ?? event.status.flips;
        if (link.takeState(event) && event.status.flips > flipsBefore) this.obeyFlip();
        if (event.from === 'coach') this.options.mute.adopt(event.status.riderMute);
        else this.riderMute = laterMute(this.riderMute, muteOf(event.status));
      } else if (this.ice) {
        link.receive(event, this.ice);
      }
    }
    this.update();
  }

  private onOwnOtherPhone(event: PeerEvent): void {
    if (event.type === 'join') this.statuses.startOver();
    if (event.type === 'state') this.options.mute.adopt(muteOf(event.status));
    if (event.type === 'state' && event.from === 'camera') this.standStatus = event.status;
    if (event.type !== 'leave') return;
    this.standStatus = null;
    if (event.ended) this.hangUp();
  }

  private obeyFlip(): void {
    if (this.options.seat === 'coach') return;
    this.flipsByCoach += 1;
    if (this.options.seat === 'camera') this.flipCamera();
  }

  private recordMute(muted: boolean): void {
    this.options.mute.set(muted, this.membership.serverNow() ?? Date.now());
  }

  /** Someone with no microphone is muted, so the other side is told and silence is not charged for. */
  private muteWithoutMicrophone(): void {
    const { capture, mute } = this.options;
    const missing = capture.slots.microphone.trouble !== null;
    const carriesVoice = this.membership.wanted && this.links.hasVoice;
    if (missing ? carriesVoice && !mute.value.muted : this.awaitingMicrophone) {
      this.awaitingMicrophone = missing;
      this.recordMute(missing);
    }
  }

  /**
   * Changing a camera's format interrupts its picture, so that is done once, and from then on the
   * encoder scales down. Android would start a paused camera to do it.
   */
  private sharpenCamera(): void {
    if (this.sharpened || this.links.rung !== DETAIL || this.own.paused) return;
    this.sharpened = true;
    this.options.capture.sharpen().then(() => this.update(), this.options.onFault);
  }

  private update(): void {
    if (this.ending) return;
    const { links, ice } = this;
    const { seat, capture, mute } = this.options;
    links.review();
    this.everLive ||= links.flowing;
    this.muteWithoutMicrophone();
    this.sharpenCamera();

    // Only one of the rider's phones is open to the voice at a time, so there is no echo.
    const microphone = trackOf(capture.stream, 'audio');
    if (microphone) microphone.enabled = links.hasVoice && !mute.value.muted;
    const camera = trackOf(capture.stream, 'video');
    for (const link of links.all) {
      if (ice) link.attemptReconnect(ice);
      if (microphone) link.connection?.sendVoice(microphone);
      if (camera) link.connection?.sendPicture(camera, links.rung);
      const voice = trackOf(link.connection?.remote ?? null, 'audio');
      if (voice) voice.enabled = seat === 'coach' ? link.to === links.voiceSeat : links.hasVoice;
      this.statuses.tell(link.to, this.statusFor(link), link);
    }
    if (seat !== 'coach') {
      this.statuses.tell(seat === 'camera' ? 'pocket' : 'camera', this.statusFor(links.main));
    }
    this.publish();
  }

  private statusFor(link: Link): SeatStatus {
    const { rung, voiceSeat } = this.links;
    const { signal, voiceOnly } = link.governor;
    const { muted, at: muteSetAt } = this.options.mute.value;
    const mutes = { muted, muteSetAt, riderMute: this.riderMute };
    return {
      ...this.own,
      ...mutes,
      paused: this.own.paused || this.options.capture.slots.camera.trouble !== null,
      wantsDetail: this.detailReasons.size > 0,
      picture: rung.picture,
      voiceOnly,
      signal,
      ...routingFields({ inboundStalled: link.inboundStalled, voiceSeat }),
    };
  }

  private phase(): Phase {
    const { links, membership } = this;
    if (this.ending) return 'ended';
    if (!membership.wanted) return 'lobby';
    if (links.all.some((link) => links.isUp(link))) return 'live';
    const silentFor = this.options.timers.now() - this.inTouchAt;
    const outOfTouch = !membership.inTouch && silentFor >= ADMIT_DROP_AFTER_MS;
    if (!membership.clock) return 'joining';
    if (outOfTouch || links.broken.some((link) => link.met)) return 'reconnecting';
    return links.broken.length > 0 ? 'connecting' : 'waiting';
  }

  private publish(): void {
    const { links, membership, own, otherFinished } = this;
    const { seat, capture, mute } = this.options;
    const statusOf = (link?: Link): SeatStatus | null =>
      (link && links.isUp(link) && link.status) || null;
    const { main } = links;
    const hidden = main.status?.picture === 'off' || main.status?.paused;
    const camera = seat === 'coach' ? statusOf(main) : this.standStatus;
    const coach = statusOf(links.to('coach'));
    const phase = this.phase();
    const hearingCoach = coach?.muted === false && !coach.interrupted;
    const waiting = phase === 'waiting' && !(otherFinished && isNearTheEnd(this.view));

    const view: CallView = {
      ...lessonView(membership, { waiting, hearingCoach }),
      phase,
      ending: this.ending,
      muted: mute.value.muted,
      facing: capture.facing,
      picture: links.rung.picture,
      voiceOnly: (seat === 'camera' ? main.governor : camera)?.voiceOnly ?? false,
      voiceSeat: links.voiceSeat,
      hasVoice: links.hasVoice,
      remote: hidden ? null : (main.connection?.remote ?? null),
      coach,
      camera,
      pocket: statusOf(links.to('pocket')),
      otherFinished,
      batteryLow: isBatteryBelow(own, BATTERY_LOW),
      flipsByCoach: this.flipsByCoach,
    };
    if (isSameView(view, this.view)) return;
    this.view = view;
    this.changes.emit();
  }
}
