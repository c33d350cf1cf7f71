import { randomUUID } from 'node:crypto';
import { HOUR, idSchema, later } from '@railside/domain/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { hashOfResetCode, isLiveResetCode, resetCodeFrom } from '../accounts/reset-codes.ts';
import { resetCodes, users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { networkOf } from '../platform/http/addresses.ts';
import { throttle, type Allowance } from '../platform/http/throttle.ts';
import { defineJob, enqueue } from '../platform/jobs/jobs.ts';
import { keyedHash } from '../platform/signing.ts';
import { translatorFor } from '../texts/translate.ts';
import { linkTo } from './letter.ts';
import { CODES, send } from './sending.ts';
import { assertMail } from './settings.ts';

const CODE_LIFE = HOUR;
const BY_NETWORK: Allowance = { tries: 30, windowMs: HOUR };
const BY_EMAIL: Allowance = { tries: 5, windowMs: HOUR };

/** Derived, so that every try mails the same code and no job holds it. */
function codeOf(ctx: Context, seed: string): string {
  return resetCodeFrom(Buffer.from(keyedHash(ctx, 'mailed-reset-code', seed), 'base64url'));
}

export const mailResetCode = defineJob({
  kind: 'mail.reset',
  queue: CODES,
  payload: z.object({ seed: idSchema }),
  // With the waits between them, these end while the code still works.
  tries: 11,
  async run(ctx, { seed }, { signal }) {
    const code = codeOf(ctx, seed);
    const [reader] = await ctx.db
      .select({ email: users.email, language: users.language, timezone: users.timezone })
      .from(resetCodes)
      .innerJoin(users, eq(users.id, resetCodes.userId))
      .where(isLiveResetCode(ctx, code));
    if (!reader) return;
    const { email, language } = reader;
    const t = translatorFor(reader);
    const url = linkTo(ctx, '/app/reset', { email, token: code });
    const letter = {
      ...{ to: email, language, code },
      subject: t('mail.reset.subject'),
      body: t('mail.reset.text'),
      button: { label: t('mail.reset.button'), url },
      footnote: t('mail.reset.footnote'),
    };
    await send(ctx, letter, signal);
  },
});

/**
 * Runs the same statements whether or not the address has an account, so that neither the answer nor
 * its time tells. An operator's password is reset only on the command line.
 */
export async function askForReset(ctx: Context, email: string, address: string): Promise<void> {
  assertMail(ctx);
  await throttle(ctx, `forgot:${keyedHash(ctx, 'address', networkOf(address))}`, BY_NETWORK);
  await throttle(ctx, `forgot:${keyedHash(ctx, 'email', email)}`, BY_EMAIL);
  const seed = randomUUID();
  await transact(ctx, async (tx) => {
    await tx.db.insert(resetCodes).select(
      tx.db
        .select({
          userId: users.id,
          codeHash: sql`${hashOfResetCode(tx, codeOf(tx, seed))}`.as('code_hash'),
          expiresAt: sql`${later(tx.clock.now(), CODE_LIFE)}::timestamptz`.as('expires_at'),
        })
        .from(users)
        .where(
          and(
            eq(users.email, email),
            isNull(users.deletedAt),
            sql`${users.role} is distinct from 'admin'`,
          ),
        ),
    );
    await enqueue(tx, mailResetCode, [{ seed }]);
  });
}
