import type { SignIn } from '@railside/domain/accounts';
import { Refusal, idSchema } from '@railside/domain/core';
import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import { lockOwnAccount } from '../accounts/locking.ts';
import { confirmPassword } from '../accounts/passwords.ts';
import { voidResetCodes } from '../accounts/reset-codes.ts';
import { users } from '../accounts/tables.ts';
import { userByEmail, userById } from '../accounts/users.ts';
import type { Context } from '../platform/context.ts';
import { databaseError, transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { defineJob, enqueue } from '../platform/jobs/jobs.ts';
import { announce } from '../platform/realtime/announce.ts';
import { translatorFor } from '../texts/translate.ts';
import {
  askToConfirm,
  confirmationByToken,
  countCode,
  wrongCode,
  type Confirmation,
} from './confirmation.ts';
import { addressChangeAsked } from './events.ts';
import { NEWS, send } from './sending.ts';
import { assertMail, saveSettings, settingsOf } from './settings.ts';
import { confirmations } from './tables.ts';

const UNIQUE_VIOLATION = '23505';

const emailTaken = (): Refusal =>
  new Refusal(409, 'email_taken', 'That email already has an account.');

/** Warns the former address, in case it was not its owner who made the change. */
export const mailFormerAddress = defineJob({
  kind: 'mail.address-changed',
  queue: NEWS,
  payload: z.object({ userId: idSchema, to: z.string() }),
  async run(ctx, { userId, to }, { signal }) {
    const reader = await userById(ctx, userId);
    if (reader.deletedAt) return;
    const t = translatorFor(reader);
    const contact = ctx.config.RAILSIDE_CONTACT;
    const letter = {
      ...{ to, language: reader.language },
      subject: t('mail.changed.subject'),
      body: t('mail.changed.text', { email: reader.email }),
      footnote: contact && t('mail.changed.contact', { contact }),
    };
    await send(ctx, letter, signal);
  },
});

/** The account keeps its address until the new one is confirmed, so a typing error costs nothing. */
export async function startAddressChange(
  ctx: Context,
  userId: string,
  { email, password }: SignIn,
  networkAddress: string,
): Promise<void> {
  assertMail(ctx);
  await emit(ctx, addressChangeAsked, userId);
  await confirmPassword(ctx, userId, [password], networkAddress);
  await countCode(ctx, userId, email);
  const holder = await userByEmail(ctx, email);
  if (holder?.id === userId) throw new Refusal(409, 'same_email', 'That is already your email.');
  if (holder) throw emailTaken();
  await transact(ctx, async (tx) => {
    await lockOwnAccount(tx, userId);
    await askToConfirm(tx, userId, email);
  });
}

export function dropAddressChange(ctx: Context, userId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const { email } = await lockOwnAccount(tx, userId);
    await tx.db
      .delete(confirmations)
      .where(and(eq(confirmations.userId, userId), ne(confirmations.email, email)));
    await announce(tx, [userId], 'me');
  });
}

/** Makes the address the account's own, and confirmed. A repeat changes nothing. */
export function confirmAddress(
  ctx: Context,
  { userId, email, token }: Confirmation,
): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockOwnAccount(tx, userId);
    if (!(await confirmationByToken(tx, token))) throw wrongCode();
    const before = await settingsOf(tx, userId);
    if (!before.codeSentTo) return;
    await saveSettings(tx, userId, { confirmedAt: tx.clock.now() });
    if (email === before.email) return;
    await tx.db
      .update(users)
      .set({ email })
      .where(eq(users.id, userId))
      .catch((error: unknown) => {
        throw databaseError(error)?.code === UNIQUE_VIOLATION ? emailTaken() : error;
      });
    await voidResetCodes(tx, userId);
    if (!before.confirmed) return;
    await enqueue(tx, mailFormerAddress, [{ userId, to: before.email }], { accountId: userId });
  });
}
