import { DAY, HOUR, later, Refusal } from '../core/index.ts';

export const CRITIQUE_STATUSES = [
  'requested',
  'accepted',
  'in_review',
  'delivered',
  'declined',
  'expired',
  'refunded',
] as const;
export type CritiqueStatus = (typeof CRITIQUE_STATUSES)[number];

/** The statuses in which the rider's credits are held. */
export const OPEN_CRITIQUE_STATUSES = ['requested', 'accepted', 'in_review'] as const;

/** Why a critique is `expired`. That status covers all work that ends undelivered, bar a decline. */
export const EXPIRY_CAUSES = [
  'unanswered',
  'undelivered',
  'withdrawn',
  'handed_back',
  'blocked',
  'suspended',
  'provider_left',
  'rider_left',
  /** Release 0.1.0 let a ride be sent to one provider twice. */
  'duplicate',
] as const;
export type ExpiryCause = (typeof EXPIRY_CAUSES)[number];

export const CRITIQUE_ENDINGS = ['declined', ...EXPIRY_CAUSES] as const;
export type CritiqueEnding = (typeof CRITIQUE_ENDINGS)[number];

/** Why a critique ended undelivered, which released its hold. Null if it has not. */
export function critiqueEnding(critique: {
  status: CritiqueStatus;
  expiryCause: ExpiryCause | null;
}): CritiqueEnding | null {
  return critique.status === 'declined' ? 'declined' : critique.expiryCause;
}

export const CRITIQUE_ANSWER_WINDOW = 72 * HOUR;
export const CRITIQUE_DELIVERY_WINDOW = 7 * DAY;
export const ACCESS_AFTER_DELIVERY = 14 * DAY;

const MOVES = {
  accept: { from: ['requested'], to: 'accepted' },
  decline: { from: ['requested'], to: 'declined' },
  open: { from: ['accepted'], to: 'in_review' },
  deliver: { from: ['in_review'], to: 'delivered' },
  withdraw: { from: ['requested', 'accepted'], to: 'expired' },
  'hand back': { from: ['accepted', 'in_review'], to: 'expired' },
  expire: { from: OPEN_CRITIQUE_STATUSES, to: 'expired' },
  refund: { from: ['delivered'], to: 'refunded' },
} as const satisfies Record<string, { from: readonly CritiqueStatus[]; to: CritiqueStatus }>;
export type CritiqueMove = keyof typeof MOVES;

export function isOpenCritique(status: CritiqueStatus): boolean {
  return OPEN_CRITIQUE_STATUSES.some((open) => open === status);
}

/** A refunded critique stays the rider's to watch. */
export function isDeliveredCritique(status: CritiqueStatus): boolean {
  return status === 'delivered' || status === 'refunded';
}

export function canMove(status: CritiqueStatus, move: CritiqueMove): boolean {
  return MOVES[move].from.some((allowed) => allowed === status);
}

/** The status that a move leads to. Refuses every move that the rules do not allow. */
export function critiqueStatusAfter(status: CritiqueStatus, move: CritiqueMove): CritiqueStatus {
  if (canMove(status, move)) return MOVES[move].to;
  if (status === 'expired') {
    throw new Refusal(409, 'critique_expired', 'This critique has ended.');
  }
  if (move === 'withdraw' && status === 'in_review') {
    throw new Refusal(409, 'critique_started', 'The provider has started on this critique.');
  }
  throw new Refusal(409, 'critique_status', `Cannot ${move} a critique that is ${status}.`, {
    status,
  });
}

/** Refuses early, where a move has costly work to do before it is made. */
export function assertCanMove(status: CritiqueStatus, move: CritiqueMove): void {
  critiqueStatusAfter(status, move);
}

export interface CritiqueDates {
  status: CritiqueStatus;
  requestedAt: Date;
  acceptedAt: Date | null;
  deliveredAt: Date | null;
}

/** When open work expires; null once it is closed. */
export function critiqueDeadline(critique: CritiqueDates): Date | null {
  if (!isOpenCritique(critique.status)) return null;
  return critique.acceptedAt
    ? later(critique.acceptedAt, CRITIQUE_DELIVERY_WINDOW)
    : later(critique.requestedAt, CRITIQUE_ANSWER_WINDOW);
}

export function isOverdue(critique: CritiqueDates, now: Date): boolean {
  const deadline = critiqueDeadline(critique);
  return deadline !== null && now >= deadline;
}

/** Until when the provider may see the ride and the horse; null when they may not. */
export function providerAccessUntil(
  critique: CritiqueDates & { accessEndedAt?: Date | null },
): Date | null {
  if (critique.accessEndedAt) return null;
  return critique.status === 'delivered' && critique.deliveredAt
    ? later(critique.deliveredAt, ACCESS_AFTER_DELIVERY)
    : critiqueDeadline(critique);
}
