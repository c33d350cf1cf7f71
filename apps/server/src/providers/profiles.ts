import { Refusal, notFound } from '@railside/domain/core';
import {
  providerStage,
  providersApi,
  statusAfter,
  type Application,
  type ListedProvider,
  type Pricing,
  type ProfileEdit,
  type ProviderDecision,
} from '@railside/domain/providers';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { notify } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { announce } from '../platform/realtime/announce.ts';
import { keepCertificates } from './certificates.ts';
import { pricesChanged, providerSuspended } from './events.ts';
import { decisionNotice } from './notices.ts';
import { providerProfiles } from './tables.ts';

type ProfileRow = typeof providerProfiles.$inferSelect;
type Derived = Pick<ListedProvider, 'id' | 'displayName' | 'photoUrl' | 'ratingAvg'>;
export type Profile = ProfileRow & Derived & { email: string };

const { userId: id, photoKey, ratingSum, ratingCount } = providerProfiles;
const photoPath = sql.raw(`'${providersApi.photo.path}'`);

/** What every view of a provider adds to their row. It needs a join with `users`. */
export const derivedColumns = {
  id,
  displayName: users.displayName,
  photoUrl: sql<
    string | null
  >`replace(replace(${photoPath}, ':id', ${id}::text), ':key', ${photoKey}::text)`,
  ratingAvg: sql<number>`round(${ratingSum}::numeric / greatest(${ratingCount}, 1), 2)::float8`,
};

export const profileColumns = {
  ...getTableColumns(providerProfiles),
  ...derivedColumns,
  email: users.email,
};

export async function findProfile(ctx: Context, userId: string): Promise<Profile | null> {
  const [row] = await ctx.db
    .select(profileColumns)
    .from(providerProfiles)
    .innerJoin(users, eq(users.id, providerProfiles.userId))
    .where(eq(providerProfiles.userId, userId));
  return row ?? null;
}

export async function profileOf(ctx: Context, userId: string): Promise<Profile> {
  const profile = await findProfile(ctx, userId);
  if (!profile) throw notFound('provider');
  return profile;
}

function notActive(): Refusal {
  return new Refusal(403, 'provider_not_active', 'Only approved, priced providers can do that.');
}

export async function assertActiveProvider(ctx: Context, userId: string): Promise<void> {
  if (providerStage(await findProfile(ctx, userId)) !== 'ready') throw notActive();
}

export async function apply(ctx: Context, userId: string, form: Application): Promise<Profile> {
  const application = {
    ...form,
    certificates: form.certificates && (await keepCertificates(ctx, userId, form.certificates)),
    status: 'pending' as const,
    statusReason: null,
    appliedAt: ctx.clock.now(),
  };
  const { rowCount } = await ctx.db
    .insert(providerProfiles)
    .values({ userId, ...application })
    .onConflictDoUpdate({
      target: providerProfiles.userId,
      set: application,
      setWhere: eq(providerProfiles.status, 'rejected'),
    });
  if (rowCount === 0) throw new Refusal(409, 'already_applied', 'You have already applied.');
  await announce(ctx, [userId], 'providers');
  return profileOf(ctx, userId);
}

export async function changeApproved(
  ctx: Context,
  userId: string,
  change: ProfileEdit | Pricing,
): Promise<Profile> {
  const { rowCount } = await ctx.db
    .update(providerProfiles)
    .set(change)
    .where(and(eq(providerProfiles.userId, userId), eq(providerProfiles.status, 'approved')));
  if (rowCount === 0)
    throw new Refusal(403, 'not_approved', 'Only approved providers can do that.');
  await announce(ctx, [userId], 'providers');
  return profileOf(ctx, userId);
}

export function setPrices(ctx: Context, userId: string, prices: Pricing): Promise<Profile> {
  return transact(ctx, async (tx) => {
    const profile = await changeApproved(tx, userId, prices);
    await emit(tx, pricesChanged, userId);
    return profile;
  });
}

/** `note` is what was checked, for an approval, and otherwise the reason. */
export function decide(
  ctx: Context,
  userId: string,
  decision: ProviderDecision,
  note: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = eq(providerProfiles.userId, userId);
    const [profile] = await tx.db.select().from(providerProfiles).where(row).for('no key update');
    if (!profile) throw notFound('provider');
    const status = statusAfter(profile.status, decision);
    await tx.db
      .update(providerProfiles)
      .set({
        status,
        statusReason: status === 'approved' ? null : note,
        checks: decision === 'approve' ? note : undefined,
      })
      .where(row);
    if (decision === 'suspend') await emit(tx, providerSuspended, userId);
    await notify(tx, userId, decisionNotice(decision, note));
    await announce(tx, [userId], 'providers');
  });
}
