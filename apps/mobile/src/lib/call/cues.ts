import type { Seat } from '@railside/domain/lessons';
import {
  BATTERY_LOW,
  isBatteryBelow,
  type CreditNotice,
  type ReplayStatus,
} from '@railside/domain/rooms';
import { isNearTheEnd, type CallView, type Ending } from './view';

/** Something that the app says aloud, above all to a rider, who can't see the screen. */
export type Cue =
  | 'coachJoined'
  | 'coachLeft'
  | 'coachHungUp'
  | 'coachFinished'
  | 'coachMuted'
  | 'coachUnmuted'
  | 'coachInterrupted'
  | 'coachBack'
  | 'muted'
  | 'unmuted'
  | 'recording'
  | 'recordingStopped'
  | 'cannotRecord'
  | 'linkLost'
  | 'linkBack'
  | 'voiceOnly'
  | 'pictureBack'
  | 'batteryLow'
  | 'standBatteryLow'
  | 'fiveMinutes'
  | 'cameraFlipped'
  | 'voiceOnPocket'
  | 'voiceOnStand'
  | 'callLost'
  | 'replaced'
  | 'lessonCancelled'
  | 'lessonOver'
  /** The words are those of the view's `notice`. */
  | 'notice';

const ENDING_CUES: Partial<Record<Ending, Cue>> = {
  lost: 'callLost',
  replaced: 'replaced',
  cancelled: 'lessonCancelled',
  over: 'lessonOver',
};
const RECORDER_CUES: Record<ReplayStatus['recorder'], Cue> = {
  idle: 'recordingStopped',
  recording: 'recording',
  unable: 'cannotRecord',
};
/** Said once in a stay: a battery that hovers at the limit must not nag. */
const ONCE: ReadonlySet<Cue> = new Set([
  'batteryLow',
  'standBatteryLow',
  'fiveMinutes',
  'cannotRecord',
]);
/** A coach is looking at the screen while they teach, and may not be while they wait. */
const FOR_COACH: ReadonlySet<Cue> = new Set([
  'muted',
  'unmuted',
  'notice',
  'callLost',
  'replaced',
  'lessonCancelled',
]);

/** Turns changes in a call into cues. Of the rider's phones, the one that carries the voice speaks. */
export class Announcer {
  private readonly seat: Seat;
  private readonly said = new Set<Cue>();
  private readonly noticed = new Set<CreditNotice>();
  private before: CallView;
  private coachHere = false;
  private coachMuted = false;
  private coachInterrupted = false;
  private muted = false;
  private voiceOnly = false;
  private recorder: ReplayStatus['recorder'] = 'idle';

  constructor(seat: Seat, view: CallView) {
    this.seat = seat;
    this.before = view;
  }

  cuesFor(view: CallView): Cue[] {
    if (view.phase === 'lobby') return [];
    const cues = view.ending
      ? this.endingCues(view.ending)
      : [
          ...this.linkCues(view),
          ...this.lessonCues(view),
          ...this.muteCues(view),
          ...this.replayCues(view),
        ];
    if (view.notice && !this.noticed.has(view.notice)) {
      this.noticed.add(view.notice);
      cues.push('notice');
    }
    this.before = view;
    const fresh = cues.filter((cue) => this.isMine(cue, view) && !this.said.has(cue));
    for (const cue of fresh) if (ONCE.has(cue)) this.said.add(cue);
    return fresh;
  }

  private isMine(cue: Cue, { hasVoice }: CallView): boolean {
    // No other phone will say that this one has been put out.
    return this.seat === 'coach' ? FOR_COACH.has(cue) : hasVoice || cue === 'replaced';
  }

  private endingCues(ending: Ending): Cue[] {
    const cue = ENDING_CUES[ending];
    const wasInRoom = !this.before.ending && this.before.secondsLeft !== null;
    return cue && wasInRoom ? [cue] : [];
  }

  private linkCues(view: CallView): Cue[] {
    const { before, coachHere } = this;
    const { phase, otherFinished } = view;
    if (phase === before.phase) return [];
    if (phase === 'reconnecting') return ['linkLost'];
    if (phase === 'live') {
      this.coachHere = true;
      return [coachHere ? 'linkBack' : 'coachJoined'];
    }
    if (phase !== 'waiting') return [];
    this.coachHere = this.coachMuted = this.coachInterrupted = false;
    if (!coachHere) return before.phase === 'reconnecting' ? ['linkBack'] : [];
    if (!otherFinished) return ['coachLeft'];
    return [isNearTheEnd(view) ? 'coachFinished' : 'coachHungUp'];
  }

  /** A phone that joins muted, or takes the voice over muted, says so too. */
  private muteCues({ muted, hasVoice, coach }: CallView): Cue[] {
    const cues: Cue[] = [];
    if (muted !== this.muted) cues.push(muted ? 'muted' : 'unmuted');
    this.muted = muted && hasVoice;
    if (coach && coach.muted !== this.coachMuted) {
      this.coachMuted = coach.muted;
      cues.push(coach.muted ? 'coachMuted' : 'coachUnmuted');
    }
    if (coach && coach.interrupted !== this.coachInterrupted) {
      this.coachInterrupted = coach.interrupted;
      cues.push(coach.interrupted ? 'coachInterrupted' : 'coachBack');
    }
    return cues;
  }

  /** A recording is announced afresh after each break, and by a phone that takes the voice over. */
  private replayCues({ coach, hasVoice }: CallView): Cue[] {
    const before = this.recorder;
    this.recorder = (hasVoice && coach?.replay?.recorder) || 'idle';
    const unsaid = this.recorder === before || (this.recorder === 'idle' && before === 'unable');
    return coach && !unsaid ? [RECORDER_CUES[this.recorder]] : [];
  }

  private lessonCues(view: CallView): Cue[] {
    const { before, seat } = this;
    const cues: Cue[] = [];
    if (view.phase === 'live' && view.voiceOnly !== this.voiceOnly) {
      this.voiceOnly = view.voiceOnly;
      cues.push(this.voiceOnly ? 'voiceOnly' : 'pictureBack');
    }
    if (view.phase === 'live' && view.voiceSeat !== before.voiceSeat && view.voiceSeat === seat) {
      cues.push(seat === 'pocket' ? 'voiceOnPocket' : 'voiceOnStand');
    }
    if (view.flipsByCoach > before.flipsByCoach) cues.push('cameraFlipped');
    if (view.batteryLow) cues.push('batteryLow');
    if (view.camera && isBatteryBelow(view.camera, BATTERY_LOW)) cues.push('standBatteryLow');
    const wasEarlier = before.secondsLeft !== null && !isNearTheEnd(before);
    if (wasEarlier && isNearTheEnd(view)) cues.push('fiveMinutes');
    return cues;
  }
}
