import { Refusal } from '../core/index.ts';

export const LEDGER_TYPES = [
  'topup',
  'hold',
  'release',
  'capture',
  'earning',
  'refund',
  'reversal',
  'payout',
  'payout_returned',
] as const;
export type LedgerType = (typeof LEDGER_TYPES)[number];

/** The work that riders pay for. */
export const ITEM_KINDS = ['critique', 'lesson'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export function isItemKind(kind: string): kind is ItemKind {
  return ITEM_KINDS.some((itemKind) => itemKind === kind);
}

/** What a ledger entry's `refId` names. */
export const LEDGER_REF_KINDS = ['receipt', 'order', 'grant', ...ITEM_KINDS, 'payout'] as const;
export type LedgerRefKind = (typeof LEDGER_REF_KINDS)[number];

/** A rider spends `available`, and has `held` set aside for open work. A provider is owed `pending`. */
export interface Balances {
  available: number;
  held: number;
  pending: number;
}

/** How one credit of each entry type moves its owner's balances. */
export const LEDGER_EFFECTS: Record<LedgerType, Balances> = {
  topup: { available: 1, held: 0, pending: 0 },
  hold: { available: -1, held: 1, pending: 0 },
  release: { available: 1, held: -1, pending: 0 },
  capture: { available: 0, held: -1, pending: 0 },
  earning: { available: 0, held: 0, pending: 1 },
  refund: { available: 1, held: 0, pending: 0 },
  reversal: { available: 0, held: 0, pending: -1 },
  payout: { available: 0, held: 0, pending: -1 },
  payout_returned: { available: 0, held: 0, pending: 1 },
};

const PROVIDER_PERCENT = 80;

export function providerEarning(priceCredits: number): number {
  return Math.floor((priceCredits * PROVIDER_PERCENT) / 100);
}

export function notEnoughCredits(price: number, available: number): Refusal {
  return new Refusal(402, 'not_enough_credits', 'Not enough credits', { price, available });
}

/** Refuses a purchase whose price is no longer the one that the rider saw. */
export function assertPriceUnchanged(seen: number | undefined, price: number): void {
  if (seen === undefined || seen === price) return;
  throw new Refusal(409, 'price_changed', `The price is now ${price} credits.`, { price });
}
