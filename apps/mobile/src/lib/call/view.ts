import type { Picture, SeatStatus } from '@railside/domain/rooms';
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

export type Ending =
  /** The person finished the lesson, on this phone or their other one. */
  | 'finished'
  | 'left'
  /** Two minutes of rejoining came to nothing. */
  | 'lost'
  | 'early'
  | 'over'
  | 'replaced'
  | 'refused';

/** Everything that a screen shows of a call, and that the app speaks of. */
export interface CallView {
  phase: Phase;
  ending: Ending | null;
  muted: boolean;
  facing: Facing;
  /** What this device is sending. */
  picture: Picture;
  /** The link is too thin for the rider's picture. */
  voiceOnly: boolean;
  /** Which of the rider's phones carries the voice. */
  ear: SeatStatus['ear'];
  /** This device plays the other side's voice. The stand phone doesn't while a pocket phone does. */
  hasVoice: boolean;
  /** The other side's picture, while one is arriving. */
  remote: Stream | null;
  /** The other seats, as they describe themselves, while they are there. */
  coach: SeatStatus | null;
  camera: SeatStatus | null;
  pocket: SeatStatus | null;
  /** The other person has finished the lesson and gone. */
  otherFinished: boolean;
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
  ear: 'camera',
  hasVoice: true,
  remote: null,
  coach: null,
  camera: null,
  pocket: null,
  otherFinished: false,
  batteryLow: false,
  flipsByCoach: 0,
  secondsToStart: 0,
  secondsLeft: null,
  secondsIn: 0,
};

export function isSameView(a: CallView, b: CallView): boolean {
  return (Object.keys(a) as (keyof CallView)[]).every((key) => a[key] === b[key]);
}
