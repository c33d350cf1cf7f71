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

export const CRITIQUE_ANSWER_WINDOW = 72 * HOUR;
export const CRITIQUE_DELIVERY_WINDOW = 7 * DAY;
export const ACCESS_AFTER_DELIVERY = 14 * DAY;

const MOVES = {
  accept: { from: ['requested'], to: 'accepted' },
  decline: { from: ['requested'], to: 'declined' },
  open: { from: ['accepted'], to: 'in_review' },
  deliver: { from: ['in_review'], to: 'delivered' },
  expire: { from: OPEN_CRITIQUE_STATUSES, to: 'expired' },
  refund: { from: ['delivered'], to: 'refunded' },
} as const satisfies Record<string, { from: readonly CritiqueStatus[]; to: CritiqueStatus }>;
export type CritiqueMove = keyof typeof MOVES;

export function isOpenCritique(status: CritiqueStatus): boolean {
  return OPEN_CRITIQUE_STATUSES.some((open) => open === status);
}

/** The status that a move leads to. Refuses every move that the rules do not allow. */
export function critiqueStatusAfter(status: CritiqueStatus, move: CritiqueMove): CritiqueStatus {
  const { from, to } = MOVES[move];
  if (from.some((allowed) => allowed === status)) return to;
  if (status === 'expired') {
    throw new Refusal(409, 'critique_expired', 'This critique has expired.');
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
export function providerAccessUntil(critique: CritiqueDates): Date | null {
  return critique.status === 'delivered' && critique.deliveredAt
    ? later(critique.deliveredAt, ACCESS_AFTER_DELIVERY)
    : critiqueDeadline(critique);
}
