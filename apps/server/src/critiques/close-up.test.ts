import { critiquesApi as api } from '@railside/domain/critiques';
import { followApi } from '@railside/domain/media';
import { expect, it } from 'vitest';
import { readyDelivery, testCritique } from '../testing/critiques.ts';
import { farClip } from '../testing/farClip.ts';
import { download, playableRide, sha256 } from '../testing/media.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer();
const rider = await server.user('rider', { credits: 200 });
const far = await farClip();
const [ride, near] = [
  await playableRide(server, rider, { path: far.path }),
  await playableRide(server, rider),
];
await server.advance(0);

async function inStudio(rideId = ride.id) {
  const provider = await testProvider(server);
  const id = await testCritique({ rider, provider, rideId }, 'in_review');
  const params = { id };
  const deliver = async (more: object) =>
    provider.call(api.deliver, {
      params,
      body: { ...(await readyDelivery(provider, id)), ...more },
    });
  return { provider, params, deliver, opened: await provider.call(api.get, { params }) };
}

it('pins a critique to the close-up that it was recorded over, whichever horse is chosen later', async () => {
  const { provider, params, deliver, opened } = await inStudio();
  expect(opened.closeUp).toBe('ready');
  const closeUp = await provider.call(api.holdCloseUp, { params });
  const bytes = sha256(await download(provider, closeUp.key));
  expect(bytes).toBe(
    sha256(
      await download(
        rider,
        (await rider.call(followApi.closeUp, { params: { id: ride.id } })).key ?? '',
      ),
    ),
  );

  const { x, y, w, h } = far.horseAt(3);
  await rider.call(followApi.choose, {
    params: { id: ride.id },
    body: { t: 3, x: x + w / 2, y: y + h / 2 },
  });
  await server.advance(0);
  const zoom = [{ t: 0, x: 0.4, y: 0.6, scale: 2 }];
  await deliver({ videoKey: closeUp.key, zoom });
  expect((await rider.call(api.get, { params })).video).toEqual(closeUp);
  expect((await rider.call(api.narration, { params })).zoom).toEqual(zoom);
  expect(sha256(await download(rider, closeUp.key))).toBe(bytes);
});

it('keeps a delivery from another device, or an older app, on the wide view', async () => {
  const { provider, params, deliver, opened } = await inStudio();
  await provider.call(api.holdCloseUp, { params });
  expect((await deliver({})).video).toEqual(opened.video);
  expect((await rider.call(api.narration, { params })).zoom).toEqual([]);
  await expect(provider.call(api.holdCloseUp, { params })).rejects.toMatchObject({ status: 409 });
});

it('takes no copy of another ride, no original, and no close-up that is not there', async () => {
  const other = await inStudio();
  const { provider, params, deliver, opened } = await inStudio(near.id);
  expect(opened.closeUp).toBeNull();
  await expect(provider.call(api.holdCloseUp, { params })).rejects.toMatchObject({
    code: 'no_close_up',
  });
  for (const videoKey of [other.opened.video?.key, near.videoKey]) {
    await expect(deliver({ videoKey })).rejects.toMatchObject({ code: 'unknown_copy' });
  }
});
