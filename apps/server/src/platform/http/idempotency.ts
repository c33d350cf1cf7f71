import { hash } from 'node:crypto';
import { Refusal } from '@railside/domain/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { only, transact } from '../db/database.ts';
import { idempotencyKeys } from '../tables.ts';

const MAX_KEY_LENGTH = 200;

/**
 * Runs `work` once for a user's key, and gives every repeat the first answer. The key commits with
 * the work, so a repeat waits for a first try in flight, and a failure leaves the key unused.
 */
export function runOnce(
  ctx: Context,
  { userId, key, request }: { userId: string; key: string; request: unknown },
  work: (tx: Context) => unknown,
): Promise<unknown> {
  if (key.length > MAX_KEY_LENGTH) {
    throw new Refusal(
      400,
      'invalid',
      `Idempotency-Key takes at most ${MAX_KEY_LENGTH} characters.`,
    );
  }
  const fingerprint = hash('sha256', JSON.stringify(request));
  const row = and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));
  return transact(ctx, async (tx) => {
    const claim = await tx.db
      .insert(idempotencyKeys)
      .values({ userId, key, fingerprint, createdAt: tx.clock.now() })
      .onConflictDoNothing();
    if (claim.rowCount === 1) {
      const answer = await work(tx);
      await tx.db
        .update(idempotencyKeys)
        .set({ answer: answer ?? null })
        .where(row);
      return answer;
    }
    const first = only(await tx.db.select().from(idempotencyKeys).where(row));
    if (first.fingerprint !== fingerprint) {
      throw new Refusal(
        422,
        'idempotency_key_reused',
        'That Idempotency-Key was used for a different request.',
      );
    }
    return first.answer ?? undefined;
  });
}
