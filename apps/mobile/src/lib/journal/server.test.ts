import { ApiError, type AnyInput, type ApiClient } from '@railside/client/api';
import { expect, test } from 'vitest';
import { journalServer } from './server';

const failingWith = (status: number, code: string) =>
  journalServer(() => Promise.reject(new ApiError(status, code, 'No.')));

test("only the server's own verdict marks a change as rejected", async () => {
  expect(await failingWith(409, 'ride_changed').push({ changes: [] })).toMatchObject({
    refused: { code: 'ride_changed' },
  });
  const passing = {
    journal_restored: 409,
    offline: 0,
    unauthorized: 401,
    unexpected: 404,
    busy: 429,
    unavailable: 503,
  };
  for (const [code, status] of Object.entries(passing)) {
    await expect(failingWith(status, code).push({ changes: [] })).rejects.toMatchObject({ code });
  }
});

test('pages grow on a good link, and shrink until they fit a bad one', async () => {
  const limits: number[] = [];
  let fits = Infinity;
  const call = (_route: unknown, input: AnyInput) => {
    const { limit } = input.query as { limit: number };
    limits.push(limit);
    return limit > fits
      ? Promise.reject(new ApiError(0, 'offline', 'Timed out.'))
      : Promise.resolve({ items: [], nextCursor: '1', more: true });
  };
  const server = journalServer(call as ApiClient['call']);
  for (let page = 0; page < 7; page++) {
    if (page === 3) fits = 40;
    await server.pull({ cursor: '' }).catch(() => undefined);
  }
  expect(limits).toEqual([250, 500, 1000, 1000, 250, 62, 25]);
});
