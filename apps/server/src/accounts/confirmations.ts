import type { Confirmations } from '@railside/domain/accounts';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/realtime/announce.ts';
import { users } from './tables.ts';
import { acceptTerms } from './terms.ts';
import { userById, type UserRow } from './users.ts';

/** A repeat changes nothing, so the time on record is that of the first answer. */
export async function confirm(
  ctx: Context,
  id: string,
  { adult, termsVersion }: Confirmations,
): Promise<UserRow> {
  if (adult) {
    await ctx.db
      .update(users)
      .set({ adultConfirmedAt: ctx.clock.now() })
      .where(and(eq(users.id, id), isNull(users.adultConfirmedAt)));
  }
  if (termsVersion) await acceptTerms(ctx, id, termsVersion);
  await announce(ctx, [id], 'me');
  return userById(ctx, id);
}
