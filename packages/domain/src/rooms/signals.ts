import { z } from 'zod';
import { KIB, Refusal } from '../core/index.ts';
import { heardSpansSchema, seatSchema, type Seat } from '../lessons/index.ts';
import { nameSchema, type IceSettings } from './api.ts';
import { muteSchema, NEVER_MUTED, type Mute } from './mute.ts';
import type { RoomStanding } from './standing.ts';

/** What a phone sends of its camera, from the most to the least. */
export const PICTURES = ['full', 'sharp', 'soft', 'small', 'off'] as const;
export type Picture = (typeof PICTURES)[number];

const countSchema = z.int().min(0).max(1_000_000_000);

const replayStatusSchema = z.object({
  /** From the coach: what their device is doing about the lesson's replay. */
  recorder: z.enum(['idle', 'recording', 'unable']),
  /** When the person last pressed Stop on this device, on the server's clock, or 0. */
  stoppedAt: muteSchema.shape.at,
});
export type ReplayStatus = z.infer<typeof replayStatusSchema>;

/** All that one phone tells another about itself. The newest one replaces the rest. */
export const seatStatusSchema = z.object({
  muted: z.boolean(),
  /** When the person last muted or unmuted, on any of their devices. */
  muteSetAt: muteSchema.shape.at.default(0),
  /** From the coach: the rider's mute, which so reaches their other phone with no server. */
  riderMute: muteSchema.default(NEVER_MUTED),
  picture: z.enum(PICTURES),
  /** It stays true through a try at the picture, until that has held. */
  voiceOnly: z.boolean(),
  /** The screen is locked or the app is out of sight, so the camera has stopped. */
  paused: z.boolean(),
  /** A phone call, an alarm or an assistant has taken the device's sound. */
  interrupted: z.boolean().default(false),
  /** From 0 to 1, where the device tells. */
  battery: z.number().min(0).max(1).nullable(),
  charging: z.boolean(),
  signal: z.enum(['good', 'fair', 'weak']),
  /** Null from an app that cannot show or stop a recording, so that nothing is recorded beside it. */
  replay: replayStatusSchema.nullable().default(null),
  // These two are a `VoiceRouting`, under the names that the released protocol gave them.
  deaf: z.boolean(),
  ear: z.enum(['camera', 'pocket']),
  /** From the coach: how many times they have asked to flip the rider's camera. */
  flips: countSchema,
  /** From the coach: they are following, zooming or recording, and would like 1080 lines. */
  wantsDetail: z.boolean().default(false),
});
export type SeatStatus = z.infer<typeof seatStatusSchema>;

/** The one of the rider's phones that carries the voice. */
export type VoiceSeat = SeatStatus['ear'];

export interface VoiceRouting {
  /** No voice is arriving from the recipient. */
  inboundStalled: boolean;
  /** From the coach: which of the rider's phones carries the voice. */
  voiceSeat: VoiceSeat;
}

export function routingOf({ deaf, ear }: SeatStatus): VoiceRouting {
  return { inboundStalled: deaf, voiceSeat: ear };
}

export function routingFields(routing: VoiceRouting): Pick<SeatStatus, 'deaf' | 'ear'> {
  return { deaf: routing.inboundStalled, ear: routing.voiceSeat };
}

export function muteOf({ muted, muteSetAt }: SeatStatus): Mute {
  return { muted, at: muteSetAt };
}

const envelope = {
  from: seatSchema,
  to: seatSchema,
  /** One stay in the room. A reload starts another; a reconnect keeps it. */
  session: nameSchema,
  /** Counts the rider's offers, so that answers and candidates for an older one are dropped. */
  negotiation: countSchema,
};
const sdpSchema = z
  .string()
  .max(48 * KIB)
  .startsWith('v=0');

const offerSchema = z.object({
  type: z.literal('offer'),
  ...envelope,
  /** Counts the rider's peer connections: the same number restarts ICE, a higher one rebuilds. */
  connection: countSchema,
  sdp: sdpSchema,
});
const answerSchema = z.object({ type: z.literal('answer'), ...envelope, sdp: sdpSchema });
const iceSchema = z.object({
  type: z.literal('ice'),
  ...envelope,
  candidate: z.object({
    candidate: z.string().max(KIB),
    sdpMid: z.string().max(32).nullable(),
    sdpMLineIndex: z.int().min(0).max(16).nullable(),
  }),
});
export const stateSchema = z.object({
  type: z.literal('state'),
  ...envelope,
  /** A state travels by the socket and inside the call, so it can arrive twice and out of order. */
  sequence: countSchema,
  status: seatStatusSchema,
});

/** What each message on a room's socket must look like, by its type. */
export const ROOM_MESSAGES = {
  join: z.object({
    type: z.literal('join'),
    roomName: z.string().min(1).max(100),
    /** A provider's seat is `coach`, and a rider's is `camera` unless they ask for `pocket`. */
    seat: seatSchema.optional(),
    session: nameSchema.optional(),
    /** A reconnect, which must not take the seat back from a device that has sat down since. */
    resume: z.boolean().default(false),
    /** Names this phone or browser tab, and stays the same across a reload. */
    device: nameSchema.optional(),
    /** False asks to be refused with `seat_taken` if another device is in the seat. */
    takeOver: z.boolean().default(true),
    /** What this device can do about a replay. An app that does not say can neither show nor stop one. */
    replay: z.enum(['shows', 'records']).optional(),
  }),
  leave: z.object({
    type: z.literal('leave'),
    /** The person has finished the lesson, and is not just stepping out. */
    ended: z.boolean().default(false),
  }),
  heartbeat: z.object({
    type: z.literal('heartbeat'),
    /** When the other side's sound arrived, on the server's clock, and is not yet logged. */
    voice: heardSpansSchema.default([]),
  }),
  offer: offerSchema,
  answer: answerSchema,
  ice: iceSchema,
  state: stateSchema,
};

export type JoinRequest = z.infer<typeof ROOM_MESSAGES.join>;
export type Offer = z.infer<typeof offerSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type IceSignal = z.infer<typeof iceSchema>;
export type StateSignal = z.infer<typeof stateSchema>;
/** A message that the server passes from one seat to another. */
export type Signal = Offer | Answer | IceSignal | StateSignal;
export type RoomMessage = z.input<(typeof ROOM_MESSAGES)[keyof typeof ROOM_MESSAGES]>;

/** Moments in epoch milliseconds, on the server's clock. */
export interface RoomClock {
  now: number;
  startAt: number;
  endAt: number;
  /** The end, plus any overrun that both people's diaries allow. */
  closesAt: number;
}

export type RoomEvent =
  | Signal
  | {
      type: 'joined';
      seat: Seat;
      clock: RoomClock;
      ice: IceSettings;
      mute: Mute;
      standing: RoomStanding;
    }
  | { type: 'join'; from: Seat; session: string }
  | { type: 'leave'; from: Seat; session: string; ended: boolean }
  /** The answer to a heartbeat. Voice up to `loggedUntil` is in the attendance log. */
  | { type: 'beat'; clock: RoomClock; loggedUntil: number; standing: RoomStanding }
  /** The lesson has just been settled, or called off. */
  | { type: 'standing'; standing: RoomStanding }
  /** The seat is gone: the room has closed, or the person has sat down on another device. */
  | { type: 'closed'; reason: 'over' | 'replaced' };

export function outOfTurn(message: string): Refusal {
  return new Refusal(409, 'out_of_turn', message);
}

/** Only the rider's phones offer and only the coach answers, so two offers can never cross. */
export function assertInTurn({ type, from, to }: Signal, seat: Seat): void {
  if (from !== seat) throw outOfTurn(`Your seat is ${seat}.`);
  if (to === from) throw outOfTurn('A signal goes to another seat.');
  if (type === 'state') return;
  if (from !== 'coach' && to !== 'coach') throw outOfTurn('Every call has the coach at one end.');
  if (type === 'offer' && from === 'coach') throw outOfTurn("Only the rider's phones offer.");
  if (type === 'answer' && from !== 'coach') throw outOfTurn('Only the coach answers.');
}
