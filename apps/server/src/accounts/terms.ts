import { isDeepStrictEqual } from 'node:util';
import { Refusal, isWritten } from '@railside/domain/core';
import type { Acceptance, TermsTexts } from '@railside/domain/terms';
import { and, desc, eq, max, not, sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { termsVersions, users } from './tables.ts';

type TermsRow = typeof termsVersions.$inferSelect;

/** The latest, unless a version is named. */
export async function publishedTerms({ db }: Context, version?: number): Promise<TermsRow | null> {
  const [row] = await db
    .select()
    .from(termsVersions)
    .where(version ? eq(termsVersions.version, version) : undefined)
    .orderBy(desc(termsVersions.version))
    .limit(1);
  return row ?? null;
}

export async function latestTermsVersion({ db }: Context): Promise<number | undefined> {
  const latest = await db.select({ version: max(termsVersions.version) }).from(termsVersions);
  return only(latest).version ?? undefined;
}

/** Returns the version. Texts that have not changed keep theirs, so that nobody is asked again. */
export async function publishTerms(ctx: Context, { terms, privacy }: TermsTexts): Promise<number> {
  if (!isWritten(terms) || !isWritten(privacy)) {
    throw new Refusal(422, 'terms_incomplete', 'Write both texts, each in at least one language.');
  }
  const latest = await publishedTerms(ctx);
  if (latest && isDeepStrictEqual([latest.terms, latest.privacy], [terms, privacy])) {
    return latest.version;
  }
  const version = (latest?.version ?? 0) + 1;
  const { rowCount } = await ctx.db
    .insert(termsVersions)
    .values({ version, terms, privacy, publishedAt: ctx.clock.now() })
    .onConflictDoNothing();
  if (rowCount === 1) return version;
  throw new Refusal(409, 'terms_changed', 'Another operator has just published a version.');
}

/** An older version is recorded as it is, and the app then asks about the latest. */
export async function acceptanceOf(ctx: Context, version: number): Promise<Acceptance> {
  if (version > ((await latestTermsVersion(ctx)) ?? 0)) {
    throw new Refusal(422, 'unknown_terms', `termsVersion: there is no version ${version}.`);
  }
  return { version, acceptedAt: ctx.clock.now().toISOString() };
}

export async function acceptTerms(ctx: Context, userId: string, version: number): Promise<void> {
  const { acceptedTerms } = users;
  const accepted = sql`${acceptedTerms} @> ${JSON.stringify([{ version }])}`;
  const added = JSON.stringify([await acceptanceOf(ctx, version)]);
  await ctx.db
    .update(users)
    .set({ acceptedTerms: sql`${acceptedTerms} || ${added}::jsonb` })
    .where(and(eq(users.id, userId), not(accepted)));
}
