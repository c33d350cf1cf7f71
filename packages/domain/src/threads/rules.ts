import { DAY, Refusal } from '../core/index.ts';

export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGES_A_MINUTE = 60;
export const MESSAGES_A_DAY = 1000;
/** How many providers a rider can write to for the first time in a day. */
export const ENQUIRIES_A_DAY = 10;

export const RIDE_SHARE_DAYS = 14;
export const RIDE_SHARE_MS = RIDE_SHARE_DAYS * DAY;

/** How many of the messages before and after a reported one the operator is shown. */
export const REPORT_CONTEXT = { before: 5, after: 2 } as const;

/** Whether a person can write in a thread now, and if not, why. */
export const THREAD_STANDINGS = [
  'open',
  /** A rider who has had no work with the provider can send one message. */
  'enquiry',
  /** That message has been sent, and the provider has not answered. */
  'awaiting_answer',
  /** The provider is suspended. */
  'unavailable',
  /** One has blocked the other, or the other's account is deleted. */
  'ended',
] as const;
export type ThreadStanding = (typeof THREAD_STANDINGS)[number];

export interface ThreadFacts {
  side: 'rider' | 'provider';
  /** The thread holds at least one entry. Only a rider's message or purchase begins one. */
  begun: boolean;
  /** The two have had work together, or the provider has written. */
  established: boolean;
  providerActive: boolean;
  ended: boolean;
}

/** Null where the person has no thread with the other, and cannot begin one. */
export function threadStanding(facts: ThreadFacts): ThreadStanding | null {
  const { side, begun, established, providerActive, ended } = facts;
  if (!begun) return side === 'rider' && providerActive && !ended ? 'enquiry' : null;
  if (ended) return 'ended';
  if (!providerActive) return 'unavailable';
  return established || side === 'provider' ? 'open' : 'awaiting_answer';
}

const CLOSED_BECAUSE = {
  awaiting_answer: 'You can write again once the provider has answered your enquiry.',
  unavailable: 'Messages are paused while the provider is not active.',
  ended: 'This conversation has ended.',
} as const;

export function canWrite(standing: ThreadStanding): standing is 'open' | 'enquiry' {
  return standing === 'open' || standing === 'enquiry';
}

export function assertCanWrite(standing: ThreadStanding): void {
  if (!canWrite(standing)) throw new Refusal(403, `thread_${standing}`, CLOSED_BECAUSE[standing]);
}

export const RIDE_SHARE_STATES = ['shared', 'expired', 'taken_back', 'ended', 'deleted'] as const;
export type RideShareState = (typeof RIDE_SHARE_STATES)[number];

/** A share that was not cut short expires by itself. `ended` is by a block or a suspension. */
export function rideShareState(
  share: { state: RideShareState; expiresAt: Date | string },
  now: number,
): RideShareState {
  return share.state === 'shared' && now >= +new Date(share.expiresAt) ? 'expired' : share.state;
}

export const THREAD_NOTICE_PREFIX = 'thread:';

/** Names the one notification that a thread has, in the list and on the phone. */
export function threadNoticeId(senderId: string): string {
  return THREAD_NOTICE_PREFIX + senderId;
}
