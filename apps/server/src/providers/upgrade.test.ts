import { lessonsApi } from '@railside/domain/lessons';
import { providersApi } from '@railside/domain/providers';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { startFromFormat } from '../testing/earlier-format.ts';
import { testProvider } from '../testing/providers.ts';

it('opens format 5 with its listings and hours, and without the triggers of its page cache', async () => {
  const touching = [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => [
    { weekday, startTime: '09:00', endTime: '09:15' },
    { weekday, startTime: '09:15', endTime: '09:30' },
  ]);
  const server = await startFromFormat(
    5,
    `update availabilities set timezone = 'UTC', slots = '${JSON.stringify(touching)}'`,
  );
  const rider = await server.user('rider');
  const { items } = await rider.call(providersApi.search);
  const providerIds = items.map(({ id }) => id).join();
  const next = await rider.call(lessonsApi.nextSlots, { query: { providerIds } });
  expect(new Set(next.items.map(({ startAt }) => startAt.slice(11, 16)))).toEqual(
    new Set(['09:00']),
  );

  await testProvider(server);
  expect((await rider.call(providersApi.search)).items).toHaveLength(items.length + 1);
  const triggers = sql`select from pg_trigger where tgname like '%listing%'`;
  expect((await server.ctx.db.execute(triggers)).rowCount).toBe(0);
});
