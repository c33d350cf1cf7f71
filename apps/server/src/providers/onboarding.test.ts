import { mediaApi } from '@railside/domain/media';
import { lessonsApi } from '@railside/domain/lessons';
import { notificationsApi } from '@railside/domain/notifications';
import { operatorApi } from '@railside/domain/operator';
import { providersApi, smallPhotoUrl } from '@railside/domain/providers';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { testLesson } from '../testing/lessons.ts';
import { REASON, applicationOf, decideOn } from '../testing/market.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';
import { balancesOf } from '../wallet/ledger.ts';

const server = await startTestServer();
const operator = await server.user('admin');
const rider = await server.user('rider', { credits: 100 });
const prices = { critiquePrice: 25, livePricePer30: 45 };

async function isListed({ id }: { id: string }): Promise<boolean> {
  const { items } = await rider.call(providersApi.search);
  return items.some((provider) => provider.id === id);
}

async function photoStatus(photoUrl: string | null): Promise<number> {
  const response = await fetch(`${server.url}${photoUrl}`);
  await response.arrayBuffer();
  return response.status;
}

it('lists a provider only after approval and then prices', async () => {
  const provider = await server.user('provider');
  expect(await provider.call(providersApi.mine)).toEqual({ profile: null });
  const body = await applicationOf(provider);
  expect(await provider.call(providersApi.apply, { body })).toMatchObject({ status: 'pending' });
  await expect(provider.call(providersApi.apply, { body })).rejects.toMatchObject({ status: 409 });
  await expect(provider.call(providersApi.setPrices, { body: prices })).rejects.toMatchObject({
    code: 'not_approved',
  });

  await decideOn(operator, provider, 'approve');
  expect(await isListed(provider)).toBe(false);
  const { items } = await provider.call(notificationsApi.list);
  expect(items).toMatchObject([{ title: "You're approved" }]);
  expect(await operator.call(operatorApi.provider, { params: provider })).toMatchObject({
    checks: REASON,
  });
  expect((await provider.call(providersApi.mine)).profile).not.toHaveProperty('checks');

  await provider.call(providersApi.setPrices, { body: prices });
  expect(await isListed(provider)).toBe(true);
});

it('gives a rejection its reason, and takes a new application', async () => {
  const provider = await server.user('provider');
  const body = await applicationOf(provider);
  await provider.call(providersApi.apply, { body });
  await decideOn(operator, provider, 'reject');
  expect((await provider.call(providersApi.mine)).profile).toMatchObject({
    status: 'rejected',
    statusReason: REASON,
  });
  await expect(decideOn(operator, provider, 'approve')).rejects.toMatchObject({ status: 409 });
  expect(await provider.call(providersApi.apply, { body })).toMatchObject({
    status: 'pending',
    statusReason: null,
  });
});

it('serves a small square of a photo for lists', async () => {
  const provider = await testProvider(server);
  const create = { width: 900, height: 1200, channels: 3, background: 'tan' } as const;
  const file = new Uint8Array(await sharp({ create }).png().toBuffer());
  const { key: photoKey } = await provider.call(mediaApi.addPhoto, { query: {}, file });
  const body = { ...(await applicationOf(provider)), photoKey };
  const profile = await provider.call(providersApi.edit, { body });
  const small = await fetch(`${server.url}${smallPhotoUrl(profile)}`);
  expect(await sharp(await small.bytes()).metadata()).toMatchObject({ width: 288, height: 288 });
});

it("refuses another person's photo, and drops a photo that is replaced", async () => {
  const provider = await testProvider(server);
  const edit = async (owner: typeof rider) =>
    provider.call(providersApi.edit, { body: await applicationOf(owner) });
  await expect(edit(rider)).rejects.toMatchObject({ code: 'photo_missing' });

  const first = await edit(provider);
  expect(await photoStatus(first.photoUrl)).toBe(200);
  const second = await edit(provider);
  expect(await photoStatus(first.photoUrl)).toBe(404);
  expect(await photoStatus(smallPhotoUrl(first))).toBe(404);
  expect(await photoStatus(second.photoUrl)).toBe(200);
  expect(second).toMatchObject({ kind: 'trainer', disciplines: ['cutting'] });
});

it('suspends with open work, which applying again cannot undo, and reinstates', async () => {
  const provider = await testProvider(server);
  const { id } = await testLesson(server, rider, provider, { startsInMin: 120 });
  await decideOn(operator, provider, 'suspend');

  expect(await isListed(provider)).toBe(false);
  expect(await rider.call(lessonsApi.get, { params: { id } })).toMatchObject({
    status: 'cancelled',
  });
  expect(await balancesOf(server.ctx, rider.id)).toMatchObject({ available: 100, held: 0 });
  await expect(
    provider.call(providersApi.apply, { body: await applicationOf(provider) }),
  ).rejects.toMatchObject({ code: 'already_applied' });

  await decideOn(operator, provider, 'reinstate');
  expect(await isListed(provider)).toBe(true);
});
