import { randomBytes } from 'node:crypto';
import { DAY, later } from '@railside/domain/core';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { keyedHash } from '../platform/signing.ts';
import { resetCodes } from './tables.ts';

const OPERATOR_CODE_LIFE = DAY;
/** No 0, O, 1 or I: the code is read out or typed from a message. */
const LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Spells the first ten of some random bytes. */
export function resetCodeFrom(bytes: Buffer): string {
  const letters = [...bytes].map((byte) => LETTERS.charAt(byte % LETTERS.length)).join('');
  return `${letters.slice(0, 5)}-${letters.slice(5, 10)}`;
}

export function hashOfResetCode(ctx: Context, code: string): string {
  return keyedHash(ctx, 'reset-code', code.toUpperCase().replace(/[\s-]/g, ''));
}

export function isLiveResetCode(ctx: Context, code: string): SQL | undefined {
  return and(
    eq(resetCodes.codeHash, hashOfResetCode(ctx, code)),
    gt(resetCodes.expiresAt, ctx.clock.now()),
  );
}

export async function voidResetCodes(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(resetCodes).where(eq(resetCodes.userId, userId));
}

/** A single-use code for the operator to pass on. It replaces any earlier one. */
export async function issueResetCode(
  ctx: Context,
  userId: string,
): Promise<{ code: string; expiresAt: Date }> {
  const code = resetCodeFrom(randomBytes(10));
  const expiresAt = later(ctx.clock.now(), OPERATOR_CODE_LIFE);
  await voidResetCodes(ctx, userId);
  await ctx.db
    .insert(resetCodes)
    .values({ userId, codeHash: hashOfResetCode(ctx, code), expiresAt });
  return { code, expiresAt };
}

export async function dropExpiredResetCodes(ctx: Context): Promise<void> {
  await ctx.db.delete(resetCodes).where(lte(resetCodes.expiresAt, ctx.clock.now()));
}
