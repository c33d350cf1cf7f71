import { randomBytes } from 'node:crypto';
import { DAY, HOUR, Refusal, idSchema, later } from '@railside/domain/core';
import { CONFIRMATION_CODE_LENGTH, mailApi } from '@railside/domain/mail';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { lockOwnAccount } from '../accounts/locking.ts';
import { userById } from '../accounts/users.ts';
import { sameToken } from '../media/tokens.ts';
import { hasMail } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { forgiveTry, throttle, type Allowance } from '../platform/http/throttle.ts';
import { defineJob, schedule } from '../platform/jobs/jobs.ts';
import { announce } from '../platform/realtime/announce.ts';
import { keyedHash } from '../platform/signing.ts';
import { translatorFor } from '../texts/translate.ts';
import { linkTo } from './letter.ts';
import { CODES, send } from './sending.ts';
import { assertMail, settingsOf } from './settings.ts';
import { confirmations } from './tables.ts';

export type Confirmation = typeof confirmations.$inferSelect;

const CODE_LIFE = DAY;
const SENDS: Allowance = { tries: 5, windowMs: HOUR };
const GUESSES: Allowance = { tries: 5, windowMs: HOUR };

function codeOf(ctx: Context, { token }: Confirmation): string {
  const digest = Buffer.from(keyedHash(ctx, 'confirmation-code', token), 'base64url');
  const number = digest.readUIntBE(0, 6) % 10 ** CONFIRMATION_CODE_LENGTH;
  return String(number).padStart(CONFIRMATION_CODE_LENGTH, '0');
}

async function liveConfirmation(ctx: Context, which: SQL): Promise<Confirmation | undefined> {
  const live = and(which, gt(confirmations.expiresAt, ctx.clock.now()));
  return (await ctx.db.select().from(confirmations).where(live))[0];
}

export function confirmationByToken(
  ctx: Context,
  token: string,
): Promise<Confirmation | undefined> {
  return liveConfirmation(ctx, eq(confirmations.token, token));
}

export const wrongCode = (): Refusal =>
  new Refusal(403, 'wrong_confirmation_code', 'That code is wrong or has expired.');

export async function confirmationByCode(
  ctx: Context,
  userId: string,
  code: string,
): Promise<Confirmation> {
  const guesses = `confirmation-guess:${userId}`;
  await throttle(ctx, guesses, GUESSES);
  const asked = await liveConfirmation(ctx, eq(confirmations.userId, userId));
  if (!asked || !sameToken(code, codeOf(ctx, asked))) throw wrongCode();
  await forgiveTry(ctx, guesses);
  return asked;
}

/** Anyone can have this sent to any address, so it holds no text of theirs, not even a name. */
export const mailConfirmationCode = defineJob({
  kind: 'mail.confirmation',
  queue: CODES,
  payload: z.object({ userId: idSchema }),
  async run(ctx, { userId }, { signal }) {
    const asked = await liveConfirmation(ctx, eq(confirmations.userId, userId));
    if (!asked || !(await settingsOf(ctx, userId)).codeSentTo) return;
    const reader = await userById(ctx, userId);
    const t = translatorFor(reader);
    const url = linkTo(ctx, mailApi.confirmPage.path, { token: asked.token });
    const letter = {
      ...{ to: asked.email, language: reader.language, code: codeOf(ctx, asked) },
      subject: t('mail.confirm.subject'),
      body: t('mail.confirm.text'),
      button: { label: t('mail.confirm.button'), url },
      footnote: t('mail.confirm.footnote'),
    };
    await send(ctx, letter, signal);
  },
});

/** For a locked account. Asking again mails the same code, so a mail that comes late still works. */
export async function askToConfirm(tx: Context, userId: string, email: string): Promise<void> {
  const earlier = await liveConfirmation(tx, eq(confirmations.userId, userId));
  const token = earlier?.email === email ? earlier.token : randomBytes(24).toString('base64url');
  const fresh = { email, token, expiresAt: later(tx.clock.now(), CODE_LIFE) };
  await tx.db
    .insert(confirmations)
    .values({ userId, ...fresh })
    .onConflictDoUpdate({ target: confirmations.userId, set: fresh });
  await schedule(tx, mailConfirmationCode, { userId }, { accountId: userId });
  await announce(tx, [userId], 'me');
}

/** Limits both the codes that one account asks for, and those that one address gets. */
export async function countCode(ctx: Context, userId: string, email: string): Promise<void> {
  await throttle(ctx, `confirmation:${userId}`, SENDS);
  await throttle(ctx, `confirmation:${keyedHash(ctx, 'email', email)}`, SENDS);
}

/** Mails a code to whichever address is waiting for one. */
async function sendCode(ctx: Context, userId: string): Promise<void> {
  await transact(ctx, async (tx) => {
    await lockOwnAccount(tx, userId);
    const { email, confirmed, codeSentTo } = await settingsOf(tx, userId);
    if (codeSentTo || !confirmed) await askToConfirm(tx, userId, codeSentTo ?? email);
  });
}

/** Limited too, or signing up and deleting in turn would flood a stranger. It never stops a sign-up. */
export async function sendFirstCode(ctx: Context, userId: string): Promise<void> {
  if (!hasMail(ctx.config)) return;
  const { email } = await userById(ctx, userId);
  try {
    await throttle(ctx, `first-confirmation:${keyedHash(ctx, 'email', email)}`, SENDS);
    await sendCode(ctx, userId);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

export async function sendCodeAgain(ctx: Context, userId: string): Promise<void> {
  assertMail(ctx);
  const { email, codeSentTo } = await settingsOf(ctx, userId);
  await countCode(ctx, userId, codeSentTo ?? email);
  await sendCode(ctx, userId);
}

export async function dropExpiredConfirmations(ctx: Context): Promise<void> {
  await ctx.db.delete(confirmations).where(lte(confirmations.expiresAt, ctx.clock.now()));
}
