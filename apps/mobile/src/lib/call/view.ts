import type { CreditNotice, Picture, SeatStatus, VoiceSeat } from '@railside/domain/rooms';
import type { Facing, Stream } from './ports';

export type Phase =
  /** The camera is on and the call is made ready, but nobody knows that we are here. */
  | 'lobby'
  | 'joining'
  /** In the room, alone. */
  | 'waiting'
  | 'connecting'
  | 'live'
  | 'reconnecting'
  | 'ended';

export const ENDINGS = [
  /** The person hung up on a lesson under way, on this phone or their other one. */
  'finished',
  /** They went out before the start, or before anybody had been heard. */
  'left',
  /** Two minutes of rejoining came to nothing. */
  'lost',
  'early',
  'over',
  'cancelled',
  /** The person has joined somewhere else. */
  'replaced',
  /** Another of their devices was already in this seat. */
  'taken',
  'refused',
] as const;
export type Ending = (typeof ENDINGS)[number];

/** Everything that a screen shows of a call, and that the app speaks of. */
export interface CallView {
  phase: Phase;
  ending: Ending | null;
  /** The person is muted, on all their devices. */
  muted: boolean;
  facing: Facing;
  /** What this device is sending. */
  picture: Picture;
  /** The link is too thin for the rider's picture. */
  voiceOnly: boolean;
  /** Which of the rider's phones carries the voice. */
  voiceSeat: VoiceSeat;
  /** This device plays the other side's voice. The stand phone doesn't while a pocket phone does. */
  hasVoice: boolean;
  /** The other side's picture, while one is arriving. */
  remote: Stream | null;
  /** The other seats, as they describe themselves, while they are there. */
  coach: SeatStatus | null;
  camera: SeatStatus | null;
  pocket: SeatStatus | null;
  /** The other person has hung up. They may call again. */
  otherFinished: boolean;
  /** What has become of the lesson's credits, or will if nobody comes. */
  notice: CreditNotice | null;
  /** If the rider ended the lesson now, the rest of it would count as given. */
  endingCosts: boolean;
  batteryLow: boolean;
  /** How many times the coach has turned the stand phone's camera round. */
  flipsByCoach: number;
  /** Until the scheduled start, or 0. */
  secondsToStart: number;
  /** Until the scheduled end, and below zero in overrun. Null before the server has said. */
  secondsLeft: number | null;
  /** Since the scheduled start. */
  secondsIn: number;
}

export const LOBBY_VIEW: CallView = {
  phase: 'lobby',
  ending: null,
  muted: false,
  facing: 'user',
  picture: 'full',
  voiceOnly: false,
  voiceSeat: 'camera',
  hasVoice: true,
  remote: null,
  coach: null,
  camera: null,
  pocket: null,
  otherFinished: false,
  notice: null,
  endingCosts: false,
  batteryLow: false,
  flipsByCoach: 0,
  secondsToStart: 0,
  secondsLeft: null,
  secondsIn: 0,
};

const LAST_MINUTES_SEC = 5 * 60;

/** Someone who hangs up this late has finished. Earlier, they may well be calling again. */
export function isNearTheEnd({ secondsLeft }: Pick<CallView, 'secondsLeft'>): boolean {
  return secondsLeft !== null && secondsLeft <= LAST_MINUTES_SEC;
}

export function isSameView(a: CallView, b: CallView): boolean {
  return (Object.keys(a) as (keyof CallView)[]).every((key) => a[key] === b[key]);
}
