import { MIB, type Page } from '@railside/domain/core';
import type { ListedProvider, ProviderSearch } from '@railside/domain/providers';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Context } from '../platform/context.ts';
import { only, prepared } from '../platform/database.ts';
import { blockedWith } from '../safety/blocks.ts';
import { searchProviders } from './search.ts';
import { listingVersion } from './tables.ts';

interface Listing {
  page: Page<ListedProvider>;
  json: string;
}

const shared = prepared((db) => ({
  stateFor: db
    .select({
      version: listingVersion.version,
      personal: sql<boolean>`exists ${blockedWith(sql.placeholder('viewerId'))}`,
    })
    .from(listingVersion)
    .prepare('listing_state'),
  listings: new LRUCache<string, Listing>({
    maxSize: 4 * MIB,
    sizeCalculation: ({ json }, key) => json.length + key.length,
  }),
}));

/**
 * A page of search and its JSON. Most riders ask for the same few pages, so a page is reused for as
 * long as the database, asked on every request, says that no listing has changed. It is never stale.
 */
export async function listingFor(
  ctx: Context,
  viewerId: string,
  query: ProviderSearch,
  serialize: (page: Listing['page']) => string,
): Promise<Listing> {
  const { stateFor, listings } = shared(ctx);
  const { version, personal } = only(await stateFor.execute({ viewerId }));
  const key = `${version} ${JSON.stringify(query)}`;
  const kept = personal ? undefined : listings.get(key);
  if (kept) return kept;

  const page = await searchProviders(ctx, personal ? viewerId : null, query);
  const listing = { page, json: serialize(page) };
  if (!personal) listings.set(key, listing);
  return listing;
}
