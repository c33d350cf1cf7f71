import { MINUTE, SECOND } from '@railside/domain/core';
import type { Seat } from '@railside/domain/lessons';
import { BATTERY_LOW, isBatteryBelow } from '@railside/domain/rooms';
import type { CallView, Ending } from './view';

/** Something that the app says aloud to a rider, who can't see the screen. */
export type Cue =
  | 'coachJoined'
  | 'coachLeft'
  | 'coachFinished'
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
  | 'lessonOver';

const WARN_AT_SECONDS = (5 * MINUTE) / SECOND;
const ENDING_CUES: Partial<Record<Ending, Cue>> = { lost: 'callLost', over: 'lessonOver' };
/** Said once in a stay: a battery that hovers at the limit must not nag. */
const ONCE: ReadonlySet<Cue> = new Set(['batteryLow', 'standBatteryLow', 'fiveMinutes']);

/** Turns changes in a rider's call into cues. Only the phone that carries the voice speaks. */
export class Announcer {
  private readonly seat: Seat;
  private readonly said = new Set<Cue>();
  private before: CallView;
  private coachHere = false;
  private voiceOnly = false;

  constructor(seat: Seat, view: CallView) {
    this.seat = seat;
    this.before = view;
  }

  cuesFor(view: CallView): Cue[] {
    if (this.seat === 'coach' || view.phase === 'lobby') return [];
    const cues = [...this.linkCues(view), ...(view.ending ? [] : this.lessonCues(view))];
    this.before = view;
    if (!view.hasVoice) return [];
    const fresh = cues.filter((cue) => !this.said.has(cue));
    for (const cue of fresh) if (ONCE.has(cue)) this.said.add(cue);
    return fresh;
  }

  private linkCues({ phase, ending, otherFinished }: CallView): Cue[] {
    const { before, coachHere } = this;
    if (phase === before.phase) return [];
    if (ending) {
      const cue = ENDING_CUES[ending];
      return cue && before.secondsLeft !== null ? [cue] : [];
    }
    if (phase === 'reconnecting') return ['linkLost'];
    if (phase === 'live') {
      this.coachHere = true;
      return [coachHere ? 'linkBack' : 'coachJoined'];
    }
    if (phase !== 'waiting') return [];
    this.coachHere = false;
    if (coachHere) return [otherFinished ? 'coachFinished' : 'coachLeft'];
    return before.phase === 'reconnecting' ? ['linkBack'] : [];
  }

  private lessonCues(view: CallView): Cue[] {
    const { before, seat } = this;
    const cues: Cue[] = [];
    if (view.phase === 'live' && view.voiceOnly !== this.voiceOnly) {
      this.voiceOnly = view.voiceOnly;
      cues.push(this.voiceOnly ? 'voiceOnly' : 'pictureBack');
    }
    if (view.phase === 'live' && view.ear !== before.ear && view.ear === seat) {
      cues.push(seat === 'pocket' ? 'voiceOnPocket' : 'voiceOnStand');
    }
    if (view.flipsByCoach > before.flipsByCoach) cues.push('cameraFlipped');
    if (view.batteryLow) cues.push('batteryLow');
    if (view.camera && isBatteryBelow(view.camera, BATTERY_LOW)) cues.push('standBatteryLow');
    const wasEarlier = (before.secondsLeft ?? 0) > WARN_AT_SECONDS;
    if (wasEarlier && (view.secondsLeft ?? 0) <= WARN_AT_SECONDS) cues.push('fiveMinutes');
    return cues;
  }
}
