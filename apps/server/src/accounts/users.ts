import type { ProfileChange, Role, SignUp, User } from '@railside/domain/accounts';
import { Refusal } from '@railside/domain/core';
import { and, eq, isNull, or } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { announce } from '../platform/realtime/announce.ts';
import { hashPassword } from './hashing.ts';
import { named } from './names.ts';
import { users } from './tables.ts';
import { acceptanceOf } from './terms.ts';

export type UserRow = typeof users.$inferSelect;

export function publicUser({
  id,
  role,
  displayName,
  email,
  language,
  timezone,
  createdAt,
  adultConfirmedAt,
  youngRider,
  acceptedTerms,
}: UserRow): User {
  return {
    id,
    authId: id,
    role,
    displayName,
    email,
    language,
    timezone,
    createdAt: createdAt.toISOString(),
    adult: adultConfirmedAt !== null,
    youngRider,
    termsVersion: Math.max(0, ...acceptedTerms.map(({ version }) => version)),
  };
}

export async function userById(ctx: Context, id: string): Promise<UserRow> {
  return only(await ctx.db.select().from(users).where(eq(users.id, id)));
}

export async function userByEmail(ctx: Context, email: string): Promise<UserRow | undefined> {
  const [user] = await ctx.db
    .select()
    .from(users)
    .where(and(eq(users.email, email), isNull(users.deletedAt)));
  return user;
}

export async function createUser(
  ctx: Context,
  { password, acceptsTerms, adult, termsVersion, ...details }: SignUp,
  role?: Role,
): Promise<UserRow> {
  const passwordHash = await hashPassword(password);
  const createdAt = ctx.clock.now();
  const termsAcceptedAt = acceptsTerms ? createdAt : null;
  const [user] = await ctx.db
    .insert(users)
    .values({
      ...details,
      ...named(details.displayName),
      role,
      passwordHash,
      createdAt,
      termsAcceptedAt,
      acceptedTerms: termsVersion ? [await acceptanceOf(ctx, termsVersion)] : [],
      adultConfirmedAt: adult ? createdAt : null,
    })
    .onConflictDoNothing()
    .returning();
  if (!user) throw new Refusal(409, 'email_taken', 'That email already has an account.');
  return user;
}

export async function chooseRole(
  ctx: Context,
  id: string,
  role: 'rider' | 'provider',
): Promise<UserRow> {
  const [user] = await ctx.db
    .update(users)
    .set({ role })
    .where(and(eq(users.id, id), or(isNull(users.role), eq(users.role, role))))
    .returning();
  if (!user) throw new Refusal(409, 'role_chosen', 'This account already has a role.');
  await announce(ctx, [id], 'me');
  return user;
}

export async function changeProfile(
  ctx: Context,
  id: string,
  change: ProfileChange,
): Promise<UserRow> {
  if (Object.keys(change).length > 0) {
    const { youngRider } = await userById(ctx, id);
    const name = change.displayName === undefined ? {} : named(change.displayName, youngRider);
    await ctx.db
      .update(users)
      .set({ ...change, ...name })
      .where(eq(users.id, id));
    await announce(ctx, [id], 'me');
  }
  return userById(ctx, id);
}
