import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DAY } from '@railside/domain/core';
import { expect, it } from 'vitest';
import { testClip } from './testing/clips.ts';
import { testProvider } from './testing/providers.ts';
import { startTestServer } from './testing/server.ts';

// Other programs rely on these paths and smallest bodies, so they are spelled out, not imported.

const server = await startTestServer();

/** Calls as a plain HTTP client does, which labels even an empty body as JSON. */
async function call(line: string, token = '', body?: object | string) {
  const [method, path] = line.split(' ');
  const raw = typeof body === 'string' || body instanceof Uint8Array;
  const response = await fetch(`${server.url}${path}`, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': raw ? 'application/octet-stream' : 'application/json',
    },
    body: raw ? body : JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${line}: ${text}`).toBe(true);
  return text && JSON.parse(text);
}

it('takes a new rider to a critique and a lesson with only the documented fields', async () => {
  await call('GET /health');
  const signIn = { email: 'plain@example.com', password: 'correct horse' };
  await call('POST /auth/signup', '', { ...signIn, displayName: 'Plain rider' });
  const { refreshToken } = await call('POST /auth/login', '', signIn);
  const { accessToken: rider } = await call('POST /auth/refresh', '', { refreshToken });
  await call('POST /me/role', rider, { role: 'rider' });

  const provider = await testProvider(server, { critiquePrice: null, livePricePer30: null });
  await call('PUT /me/pricing', provider.token, { critiquePrice: 5, livePricePer30: 21 });
  const slots = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    startTime: '09:00',
    endTime: '12:00',
  }));
  await call('PUT /me/availability', provider.token, { timezone: 'America/Denver', slots });
  expect(await call('GET /providers?discipline=reining', rider)).toMatchObject({
    items: [{ userId: provider.id, critiquePrice: 5, ratingCount: 0 }],
    nextCursor: null,
  });

  const [pack] = (await call('GET /wallet/packs', rider)).items;
  await call('POST /wallet/topups', rider, { receipt: `${pack.id}:anything` });

  const [horseId, rideId] = [randomUUID(), randomUUID()];
  const changes = [
    { id: randomUUID(), kind: 'horse', recordId: horseId, fields: { name: 'Juniper' } },
    {
      id: randomUUID(),
      kind: 'ride',
      recordId: rideId,
      fields: { horseId, rideDate: '2026-05-04' },
    },
  ];
  await call('POST /records/changes', rider, { changes });
  expect((await call('GET /records/changes?cursor=', rider)).items).toMatchObject([
    { kind: 'horse', recordId: horseId, version: 1, fields: { name: 'Juniper' }, deleted: false },
    { kind: 'ride', recordId: rideId },
  ]);
  const log = 'Date,Horse,Minutes,Note\n2026-05-01,Juniper,40,Long trot\n';
  expect(await call('POST /records/imports?preview=true', rider, log)).toMatchObject({
    rides: [{ rideDate: '2026-05-01', horseName: 'Juniper', minutes: 40, note: 'Long trot' }],
    problems: [],
  });

  const clip = await readFile(await testClip({ seconds: 1 }));
  const upload = await call(`POST /rides/${rideId}/uploads`, rider, { sizeBytes: clip.length });
  await call(`PUT /uploads/${upload.id}/chunks/0`, upload.token, clip);
  expect(await call(`GET /uploads/${upload.id}`, rider)).toMatchObject({ chunks: [0] });
  await call(`POST /uploads/${upload.id}/complete`, rider);
  await server.advance();
  const { videoKey, playable } = await call(`GET /rides/${rideId}`, rider);
  expect(playable).toBe(true);
  expect((await fetch((await call(`GET /media/${videoKey}/link`, rider)).url)).status).toBe(200);

  await call('POST /critiques', rider, { providerId: provider.id, rideId, questions: '' });
  const [from, to] = [1, 3].map((days) => new Date(+server.clock.now() + days * DAY).toISOString());
  const free = `GET /providers/${provider.id}/slots?from=${from}&to=${to}&durationMin=45`;
  const [startAt] = (await call(free, rider)).items;
  await call('POST /lessons', rider, { providerId: provider.id, startAt, durationMin: 45 });
  expect(await call('GET /wallet', rider)).toEqual({ balance: 50, held: 37, available: 13 });

  const gone = {
    id: randomUUID(),
    kind: 'horse',
    recordId: horseId,
    baseVersion: 1,
    deleted: true,
  };
  await call('POST /records/changes', rider, { changes: [gone] });
  expect((await call('GET /records/changes', rider)).items).toContainEqual(
    expect.objectContaining({ recordId: horseId, deleted: true }),
  );
});
