import { randomUUID } from 'node:crypto';
import { accountsApi } from '@railside/domain/accounts';
import { providersApi, type ProviderSearch } from '@railside/domain/providers';
import { safetyApi } from '@railside/domain/safety';
import { expect, it } from 'vitest';
import { encodeCursor } from '../platform/db/paging.ts';
import { AWKWARD_TEXT, decideOn } from '../testing/market.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer();
const rider = await server.user('rider');

const veteran = await testProvider(server, {
  displayName: 'Veteran',
  disciplines: ['reining', 'ranch'],
  ratingSum: 147,
  ratingCount: 30,
});
await testProvider(server, {
  displayName: 'One review',
  kind: 'judge',
  critiquePrice: 35,
  ratingSum: 5,
  ratingCount: 1,
});
await testProvider(server, { displayName: 'New', disciplines: ['dressage'], livePricePer30: 90 });
const unlisted = [
  await testProvider(server, { status: 'pending' }),
  await testProvider(server, { status: 'rejected' }),
  await testProvider(server, { status: 'suspended' }),
  await testProvider(server, { critiquePrice: null, livePricePer30: null }),
];

async function names(query: Partial<ProviderSearch> = {}, caller = rider): Promise<string[]> {
  const { items } = await caller.call(providersApi.search, { query });
  return items.map(({ displayName }) => displayName);
}

it('lists only approved, priced providers, with a long record above a single 5', async () => {
  expect(await names()).toEqual(['Veteran', 'One review', 'New']);
  for (const { id } of unlisted) {
    expect((await rider.send(providersApi.get, { params: { id } })).status).toBe(404);
  }
});

it('shows a rider the public fields and no others', async () => {
  const shown = {
    id: veteran.id,
    userId: veteran.id,
    displayName: 'Veteran',
    kind: 'trainer',
    disciplines: ['reining', 'ranch'],
    background: 'A background written for a test.',
    photoUrl: null,
    status: 'approved',
    pricesSet: true,
    critiquePrice: 20,
    livePricePer30: 40,
    ratingAvg: 4.9,
    ratingCount: 30,
  };
  expect(await rider.call(providersApi.get, { params: { id: veteran.id } })).toEqual(shown);
  expect((await rider.call(providersApi.search)).items[0]).toEqual(shown);
});

it("gives a provider's own words, photo and rounded rating alike in a list and alone", async () => {
  const [displayName, photoKey] = [AWKWARD_TEXT, randomUUID()];
  const background = `${AWKWARD_TEXT}\n\\ "},{"id":"\t`;
  const profile = { displayName, background, photoKey, ratingSum: 14, ratingCount: 3 };
  const awkward = await testProvider(server, { ...profile, disciplines: ['barrel_racing'] });
  const { id } = awkward;
  const { items } = await rider.call(providersApi.search, {
    query: { discipline: 'barrel_racing' },
  });
  const photoUrl = `/providers/${id}/photo/${photoKey}`;
  expect(items).toMatchObject([{ displayName, background, photoUrl, ratingAvg: 4.67 }]);
  expect(items).toEqual([await rider.call(providersApi.get, { params: { id } })]);
  await decideOn(await server.user('admin'), awkward, 'suspend');

  const [unreviewed] = (
    await rider.call(providersApi.search, { query: { discipline: 'dressage' } })
  ).items;
  expect(unreviewed).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
});

it.each<[Partial<ProviderSearch>, string[]]>([
  [{ discipline: 'reining' }, ['Veteran', 'One review']],
  [{ discipline: 'dressage' }, ['New']],
  [{ discipline: 'cutting' }, []],
  [{ kind: 'judge' }, ['One review']],
  [{ maxPrice: 34 }, ['Veteran', 'New']],
  [{ maxPrice: 35, discipline: 'reining', kind: 'judge' }, ['One review']],
  [{ maxLivePrice: 89 }, ['Veteran', 'One review']],
])('filters by %o', async (query, expected) => {
  expect(await names(query)).toEqual(expected);
});

it('takes an empty discipline as none, and refuses an unknown one or a made-up cursor', async () => {
  expect(await names({ discipline: '' as never })).toHaveLength(3);
  await expect(names({ discipline: 'polo' as never })).rejects.toMatchObject({ status: 400 });
  for (const cursor of ['x', encodeCursor(['a', 'b']), encodeCursor([1e30, veteran.id])]) {
    await expect(names({ cursor })).rejects.toMatchObject({ status: 400 });
  }
});

it('hides a blocked provider from the blocker alone, until they are unblocked', async () => {
  const blocker = await server.user('rider');
  const params = { id: veteran.id };
  await blocker.call(safetyApi.block, { params });
  expect(await names({}, blocker)).toEqual(['One review', 'New']);
  expect(await names()).toContain('Veteran');
  await blocker.call(safetyApi.unblock, { params });
  expect(await names({}, blocker)).toContain('Veteran');
});

it('shows a new price, name or suspension at once, on any server', async () => {
  const other = await server.another();
  const elsewhere = await other.user('rider');
  const query = { discipline: 'ranch', maxPrice: 20 } as const;
  expect(await names(query, elsewhere)).toEqual(['Veteran']);
  await veteran.call(providersApi.setPrices, { body: { critiquePrice: 21, livePricePer30: 40 } });
  expect(await names(query, elsewhere)).toEqual([]);

  const ranch = () => names({ discipline: 'ranch' }, elsewhere);
  expect(await ranch()).toEqual(['Veteran']);
  await veteran.call(accountsApi.changeProfile, { body: { displayName: 'Renamed' } });
  expect(await ranch()).toEqual(['Renamed']);
  await decideOn(await server.user('admin'), veteran, 'suspend');
  expect(await ranch()).toEqual([]);
});

it('pages through equal ratings without a gap or a repeat', async () => {
  const added = await Promise.all(
    Array.from({ length: 7 }, () => testProvider(server, { disciplines: ['hunters'] })),
  );
  const seen: string[] = [];
  let cursor: string | undefined;
  do {
    const query = { discipline: 'hunters', limit: 3, cursor } as const;
    const page = await rider.call(providersApi.search, { query });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(seen.toSorted()).toEqual(added.map(({ id }) => id).toSorted());
});
