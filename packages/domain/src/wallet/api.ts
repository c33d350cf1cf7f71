import { z } from 'zod';
import { personSchema } from '../accounts/index.ts';
import { idParams, idSchema, instantSchema, pageOf, pageQuery, route } from '../core/index.ts';
import { CRITIQUE_ENDINGS } from '../critiques/status.ts';
import { ITEM_KINDS, LEDGER_REF_KINDS, LEDGER_TYPES } from './ledger.ts';

export const walletSchema = z.object({ balance: z.int(), held: z.int(), available: z.int() });
export type Wallet = z.infer<typeof walletSchema>;

export const packSchema = z.object({ id: z.string(), credits: z.int() });
export type Pack = z.infer<typeof packSchema>;

/** What riders can buy. Each id is also the product's id in the app stores, which set its price. */
export const CREDIT_PACKS: readonly Pack[] = [
  { id: 'credits_50', credits: 50 },
  { id: 'credits_100', credits: 100 },
  { id: 'credits_250', credits: 250 },
  { id: 'credits_500', credits: 500 },
];

export const ledgerLineSchema = z.object({
  id: z.string(),
  userId: idSchema,
  type: z.enum(LEDGER_TYPES),
  credits: z.int(),
  refKind: z.enum(LEDGER_REF_KINDS),
  refId: z.string(),
  /** The other person in a critique or lesson. */
  withName: z.string().nullable(),
  /** On the release of a critique's hold: why the critique ended. */
  ending: z.enum(CRITIQUE_ENDINGS).nullish(),
  /** An earning that stays out of payouts, because its rider's report is open. */
  disputed: z.boolean(),
  createdAt: instantSchema,
});
export type LedgerLine = z.infer<typeof ledgerLineSchema>;

export const earningsSchema = z.object({
  /** Owed and not yet in a payout. A refund after a payout can take it below zero. */
  pending: z.int(),
  /** Earnings under an open report. This much of `pending` stays out of payouts. */
  disputed: z.int(),
  /** In a payout that the operator has yet to send. */
  onTheWay: z.int(),
  paidOut: z.int(),
  /** What one credit is paid at, in the currency's minor unit. */
  creditValueMinor: z.number(),
  currency: z.string(),
});
export type Earnings = z.infer<typeof earningsSchema>;

/** What a rider paid for a critique or lesson. */
export const chargeSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  itemId: idSchema,
  credits: z.int(),
  chargedAt: instantSchema,
  rider: personSchema,
  provider: personSchema,
  /** `reason` is what the operator wrote. It is erased when either person deletes their account. */
  refund: z.object({ reason: z.string().nullable(), refundedAt: instantSchema }).nullable(),
});
export type Charge = z.infer<typeof chargeSchema>;

export const walletApi = {
  wallet: route({
    method: 'GET',
    path: '/wallet',
    summary: 'Credits available and held',
    access: 'rider',
    response: walletSchema,
  }),
  packs: route({
    method: 'GET',
    path: '/wallet/packs',
    summary: 'The credit packs on sale',
    access: 'rider',
    response: pageOf(packSchema),
  }),
  topUp: route({
    method: 'POST',
    path: '/wallet/topups',
    summary: "Credit a purchase's receipt, once",
    access: 'rider',
    body: z.object({ receipt: z.string().min(1).max(100_000) }),
    response: walletSchema,
    idempotent: true,
  }),
  history: route({
    method: 'GET',
    path: '/wallet/entries',
    summary: 'Ledger entries, newest first',
    access: 'user',
    query: pageQuery,
    response: pageOf(ledgerLineSchema),
  }),
  charge: route({
    method: 'GET',
    path: '/charges/:id',
    summary: "A critique's or lesson's charge and refund, for its rider or an operator; else null",
    access: 'user',
    params: idParams,
    response: z.object({ charge: chargeSchema.nullable() }),
  }),
  earnings: route({
    method: 'GET',
    path: '/earnings',
    summary: 'What a provider is owed and has been paid',
    access: 'provider',
    response: earningsSchema,
  }),
};
