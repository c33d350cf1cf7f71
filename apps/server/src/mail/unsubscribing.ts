import { idSchema } from '@railside/domain/core';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { UserRow } from '../accounts/users.ts';
import { sameToken } from '../media/tokens.ts';
import type { Context } from '../platform/context.ts';
import { keyedHash } from '../platform/signing.ts';

/** It works for as long as the account has this address, and can only turn mail off. */
export function unsubscribeToken(ctx: Context, { id, email }: UserRow): string {
  return `${id}.${keyedHash(ctx, 'unsubscribe', `${id}\n${email}`)}`;
}

export async function subscriberOf(ctx: Context, token: string): Promise<UserRow | undefined> {
  const id = idSchema.safeParse(token.split('.')[0]).data;
  const [user] = id ? await ctx.db.select().from(users).where(eq(users.id, id)) : [];
  return user && sameToken(token, unsubscribeToken(ctx, user)) ? user : undefined;
}
