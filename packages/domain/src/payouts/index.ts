import { z } from 'zod';
import { signInSchema } from '../accounts/index.ts';
import { DAY, calendarDateSchema, idSchema, instantSchema, later, route } from '../core/index.ts';

export const PAYOUT_STATUSES = ['pending', 'sent', 'failed'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const MIN_PAYOUT_CREDITS = 50;

export interface Owed {
  pending: number;
  /** Earnings from items with an open report. */
  disputed: number;
  accountDeleted: boolean;
}

/** What this week's batch pays a provider. 0 means that the balance rolls over. */
export function payableCredits({ pending, disputed, accountDeleted }: Owed): number {
  const credits = pending - disputed;
  return credits >= (accountDeleted ? 1 : MIN_PAYOUT_CREDITS) ? credits : 0;
}

/** How much more a provider must earn before a batch pays them. 0 once they are due. */
export function creditsToNextPayout({ pending, disputed }: Omit<Owed, 'accountDeleted'>): number {
  return Math.max(0, MIN_PAYOUT_CREDITS - (pending - disputed));
}

/** A batch is named for the Monday, in UTC, that starts its week. */
export function payoutWeek(now: Date): string {
  const daysSinceMonday = (now.getUTCDay() + 6) % 7;
  return later(now, -daysSinceMonday * DAY)
    .toISOString()
    .slice(0, 10);
}

/** How many decimal places a currency has. */
export function minorDigits(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 0;
}

/** An amount in a currency's smallest unit as a plain decimal: 1250 is "12.50" USD or "1250" JPY. */
export function majorUnits(amountMinor: number, currency: string): string {
  const digits = minorDigits(currency);
  return (amountMinor / 10 ** digits).toFixed(digits);
}

export interface Money {
  amountMinor: number;
  currency: string;
}

/** As operators read it: "12.50 USD". */
export function moneyText({ amountMinor, currency }: Money): string {
  return `${majorUnits(amountMinor, currency)} ${currency}`;
}

export const PAYOUT_METHOD_KINDS = ['bank', 'service', 'other'] as const;
export type PayoutMethodKind = (typeof PAYOUT_METHOD_KINDS)[number];
export const MAX_PAYOUT_DETAILS = 500;

/** How a provider wants to be paid. The operator reads `details`, so they have no fixed form. */
export const payoutMethodSchema = z.object({
  kind: z.enum(PAYOUT_METHOD_KINDS),
  details: z.string().trim().min(1).max(MAX_PAYOUT_DETAILS),
});
export type PayoutMethod = z.infer<typeof payoutMethodSchema>;

export const payoutMethodChangeSchema = payoutMethodSchema.extend({
  password: signInSchema.shape.password,
});

export const payoutMethodApi = {
  get: route({
    method: 'GET',
    path: '/me/payout-method',
    summary: 'How the provider wants to be paid, if they have said',
    access: 'provider',
    response: z.object({ method: payoutMethodSchema.nullable() }),
  }),
  set: route({
    method: 'PUT',
    path: '/me/payout-method',
    summary: 'Say how to be paid. It takes the password',
    access: 'provider',
    body: payoutMethodChangeSchema,
  }),
};

export const payoutSchema = z.object({
  id: idSchema,
  providerId: idSchema,
  week: calendarDateSchema,
  credits: z.int(),
  amountMinor: z.int(),
  currency: z.string(),
  status: z.enum(PAYOUT_STATUSES),
  createdAt: instantSchema,
});

export const payeePayoutSchema = payoutSchema.extend({
  displayName: z.string(),
  email: z.string(),
  /** How the provider now wants to be paid, while the payout is still to be sent. */
  payTo: z.string().nullable(),
  payToChangedAt: instantSchema.nullable(),
});
export type PayeePayout = z.infer<typeof payeePayoutSchema>;

export const payoutBatchSchema = z.object({
  week: calendarDateSchema,
  payouts: z.int(),
  /** How many of them are not yet marked sent or failed. */
  pending: z.int(),
  credits: z.int(),
});
export type PayoutBatch = z.infer<typeof payoutBatchSchema>;
