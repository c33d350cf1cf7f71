import { Refusal } from '@railside/domain/core';
import {
  LEDGER_EFFECTS,
  notEnoughCredits,
  providerEarning,
  type Balances,
  type LedgerType,
} from '@railside/domain/wallet';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { announce } from '../platform/realtime/announce.ts';
import { creditsFreed } from './events.ts';
import { ledgerEntries, wallets } from './tables.ts';

export type LedgerEntry = typeof ledgerEntries.$inferSelect;
type NewEntry = Omit<LedgerEntry, 'id' | 'createdAt'>;

const EMPTY: Balances = { available: 0, held: 0, pending: 0 };

function selectBalances(ctx: Context, userId: string) {
  const { available, held, pending } = wallets;
  return ctx.db
    .select({ available, held, pending })
    .from(wallets)
    .where(eq(wallets.userId, userId));
}

export async function balancesOf(ctx: Context, userId: string): Promise<Balances> {
  const [balances = EMPTY] = await selectBalances(ctx, userId);
  return balances;
}

/** The balances, which then stay as they are until the transaction ends. */
export async function lockBalances(tx: Context, userId: string): Promise<Balances> {
  const [balances = EMPTY] = await selectBalances(tx, userId).for('update');
  return balances;
}

export async function findEntry(
  ctx: Context,
  refId: string,
  type: LedgerType,
): Promise<LedgerEntry | undefined> {
  const [entry] = await ctx.db
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.refId, refId), eq(ledgerEntries.type, type)));
  return entry;
}

/** Adds an entry. False, with nothing moved, if `refId` already has one that it would repeat. */
export async function appendEntry(
  ctx: Context,
  { userId, type, credits, refKind, refId }: NewEntry,
): Promise<boolean> {
  const { rowCount } = await ctx.db
    .insert(ledgerEntries)
    .values({ userId, type, credits, refKind, refId, createdAt: ctx.clock.now() })
    .onConflictDoNothing();
  if (rowCount !== 1) return false;
  await announce(ctx, [userId], 'wallet');
  if (LEDGER_EFFECTS[type].available > 0) await emit(ctx, creditsFreed, userId);
  return true;
}

/** Sets a rider's credits aside for a critique or lesson, whose id is `refId`. */
export function holdCredits(ctx: Context, hold: Omit<NewEntry, 'type'>): Promise<void> {
  return transact(ctx, async (tx) => {
    const { available } = await lockBalances(tx, hold.userId);
    if (available < hold.credits) throw notEnoughCredits(hold.credits, available);
    if (!(await appendEntry(tx, { ...hold, type: 'hold' })))
      throw new Error(`${hold.refId} is already held.`);
  });
}

/** Follows an item's entry of type `from` with one of type `to`, for the same user and credits. */
async function settle(
  tx: Context,
  refId: string,
  from: LedgerType,
  to: LedgerType,
): Promise<LedgerEntry> {
  const entry = await findEntry(tx, refId, from);
  if (entry && (await appendEntry(tx, { ...entry, type: to }))) return entry;
  throw new Refusal(409, 'already_settled', `There is no ${from} left to ${to}.`);
}

export async function releaseHold(ctx: Context, refId: string): Promise<void> {
  await settle(ctx, refId, 'hold', 'release');
}

export function captureHold(ctx: Context, refId: string, providerId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const hold = await settle(tx, refId, 'hold', 'capture');
    await appendEntry(tx, {
      ...hold,
      userId: providerId,
      type: 'earning',
      credits: providerEarning(hold.credits),
    });
  });
}

export function refundCapture(ctx: Context, refId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    await settle(tx, refId, 'capture', 'refund');
    await settle(tx, refId, 'earning', 'reversal');
  });
}
