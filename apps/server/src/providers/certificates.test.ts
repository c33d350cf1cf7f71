import { mediaApi } from '@railside/domain/media';
import { operatorApi } from '@railside/domain/operator';
import { MAX_CERTIFICATES, providersApi } from '@railside/domain/providers';
import { expect, it } from 'vitest';
import { removeAccount } from '../accounts/deletion.ts';
import { demoPdf } from '../demo/papers.ts';
import { AWKWARD_TEXT, applicationOf, decideOn } from '../testing/market.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer();
const [operator, rider] = [await server.user('admin'), await server.user('rider')];
const file = demoPdf(['A test licence']);

const linkFor = (viewer, { key }) => viewer.send(mediaApi.link, { params: { key }, query: {} });

async function applicant() {
  const user = await server.user('provider');
  const form = await applicationOf(user);
  return {
    ...user,
    attach: async () => ({
      ...(await user.call(mediaApi.addDocument, { query: {}, file })),
      name: AWKWARD_TEXT,
    }),
    apply: (certificates) => user.call(providersApi.apply, { body: { ...form, certificates } }),
    onFile: async () =>
      (await operator.call(operatorApi.provider, { params: { id: user.id } })).certificates,
  };
}

it('shows a certificate to operators only, and deletes it with the account', async () => {
  const provider = await applicant();
  const licence = await provider.attach();
  await provider.apply([{ ...licence, format: 'photo' }, licence]);
  expect(await provider.onFile()).toEqual([{ ...licence, format: 'pdf' }]);
  const { url } = await (await linkFor(operator, licence)).json();
  expect(await (await fetch(url)).bytes()).toEqual(file);

  await decideOn(operator, provider, 'approve');
  await provider.call(providersApi.setPrices, { body: { critiquePrice: 5, livePricePer30: 5 } });
  const seen = JSON.stringify([
    await rider.call(providersApi.get, { params: { id: provider.id } }),
    await rider.call(providersApi.search),
  ]);
  expect(seen).not.toContain(licence.key);
  for (const stranger of [rider, await applicant()]) {
    expect((await linkFor(stranger, licence)).status).toBe(404);
  }

  await removeAccount(server.ctx, { id: provider.id, role: 'provider' });
  expect((await fetch(url)).status).toBe(404);
});

it("refuses someone else's document, and one too many", async () => {
  const provider = await applicant();
  const theirs = await (await applicant()).attach();
  await expect(provider.apply([theirs])).rejects.toMatchObject({ code: 'certificate_missing' });
  const own = await Promise.all(Array.from({ length: MAX_CERTIFICATES + 1 }, provider.attach));
  await expect(provider.apply(own)).rejects.toMatchObject({ status: 400 });
  await provider.apply(own.slice(1));
  expect(await provider.onFile()).toEqual(own.slice(1));
});

it('deletes a file only when an accepted application leaves it out', async () => {
  const provider = await applicant();
  const old = await provider.attach();
  await provider.apply([old]);
  await expect(provider.apply([])).rejects.toMatchObject({ code: 'already_applied' });
  await decideOn(operator, provider, 'reject');
  await provider.apply(undefined);
  expect(await provider.onFile()).toEqual([old]);
  expect((await linkFor(operator, old)).status).toBe(200);

  await decideOn(operator, provider, 'reject');
  const renewed = await provider.attach();
  await provider.apply([renewed]);
  expect(await provider.onFile()).toEqual([renewed]);
  expect((await linkFor(operator, old)).status).toBe(404);
});
