import { randomBytes } from 'node:crypto';
import { nameWords, type Language } from '@railside/domain/core';
import type { ListedProvider } from '@railside/domain/providers';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables.ts';
import type { Context } from '../../platform/context.ts';
import { announce } from '../../platform/realtime/announce.ts';
import { assertActiveProvider, profileOf } from '../profiles.ts';
import { listedColumns } from '../search.ts';
import { listedIn, providerProfiles as profiles } from '../tables.ts';

const LONGEST_NAME = 40;

export type PageOwner = ListedProvider & { photoKey: string | null; language: Language };

/** The random end keeps a later account of the same name from taking over her students' links. */
function newSlug(displayName: string): string {
  const words = nameWords(displayName)
    .join(' ')
    .slice(0, LONGEST_NAME)
    .match(/[a-z\d]+/g);
  return [...(words ?? []), randomBytes(4).toString('hex')].join('-');
}

/** The slug of a provider's page, or null while it is off. */
export async function ownPageSlug(ctx: Context, userId: string): Promise<string | null> {
  const { pageOn, pageSlug } = await profileOf(ctx, userId);
  return pageOn ? pageSlug : null;
}

/** A page that is turned on again has the address that it had before. */
export async function turnPage(ctx: Context, userId: string, on: boolean): Promise<void> {
  if (on) await assertActiveProvider(ctx, userId);
  const slug = newSlug((await profileOf(ctx, userId)).displayName);
  await ctx.db
    .update(profiles)
    .set({ pageOn: on, pageSlug: on ? sql`coalesce(${profiles.pageSlug}, ${slug})` : undefined })
    .where(eq(profiles.userId, userId));
  await announce(ctx, [userId], 'providers');
}

/** The provider whose page this is, for as long as it is on and riders can find them. */
export async function pageOwner(ctx: Context, slug: string): Promise<PageOwner | undefined> {
  const [owner] = await ctx.db
    .select({ ...listedColumns, photoKey: profiles.photoKey, language: users.language })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(and(eq(profiles.pageSlug, slug), eq(profiles.pageOn, true), listedIn()));
  return owner;
}
