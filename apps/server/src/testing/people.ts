import { randomUUID } from 'node:crypto';
import type { Role, Session } from '@railside/domain/accounts';
import { MAIL_TOPICS } from '@railside/domain/mail';
import { named } from '../accounts/names.ts';
import { openSession } from '../accounts/sessions.ts';
import { users } from '../accounts/tables.ts';
import { mailSettings } from '../mail/tables.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { appendEntry } from '../wallet/ledger.ts';
import { clientFor, type Client } from './client.ts';

export interface TestUser extends Client {
  id: string;
  email: string;
  token: string;
  session: Session;
}

export interface UserOptions {
  credits?: number;
  displayName?: string;
}

/** A new signed-in user, who has no password: hashing one would slow every test. */
export async function newUser(
  { ctx, url }: { ctx: Context; url: string },
  role: Role | null,
  { credits, displayName = `Test ${role ?? 'user'}` }: UserOptions = {},
): Promise<TestUser> {
  const email = `${randomUUID()}@example.com`;
  const now = ctx.clock.now();
  const user = only(
    await ctx.db
      .insert(users)
      .values({
        email,
        role,
        ...named(displayName),
        passwordHash: '',
        createdAt: now,
        adultConfirmedAt: now,
      })
      .returning(),
  );
  // Someone who wants no mail is not asked to confirm their address.
  await ctx.db.insert(mailSettings).values({ userId: user.id, topicsOff: [...MAIL_TOPICS] });
  if (credits) {
    const refId = randomUUID();
    await appendEntry(ctx, { userId: user.id, type: 'topup', credits, refKind: 'grant', refId });
  }
  const session = await openSession(ctx, user);
  const token = session.accessToken;
  return { id: user.id, email, token, session, ...clientFor(url, token) };
}
