import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@railside/domain/core';
import { lessonPrice, lessonsApi } from '@railside/domain/lessons';
import { providersApi } from '@railside/domain/providers';
import { safetyApi } from '@railside/domain/safety';
import { proposalsApi, seriesApi, type Series } from '@railside/domain/series';
import { walletApi } from '@railside/domain/wallet';
import { isNotNull, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { sessions } from '../accounts/tables.ts';
import { lessons } from '../lessons/tables.ts';
import { RefusedError } from '../testing/client.ts';
import { seededDice } from '../testing/dice.ts';
import { openAllHours } from '../testing/lessons.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { auditBooks } from '../wallet/audit.ts';
import { seriesWeeks } from './tables.ts';

const SEED = Number(process.env.SEED ?? 14);
/** The short run spans the clock changes of March in America and Europe, and the long one years of them. */
const ROUNDS = process.env.SOAK ? 400 : 12;
const ZONES = ['America/Denver', 'Europe/Madrid', 'Australia/Lord_Howe', 'America/Phoenix'];
const GAP_MIN = 15;

const dice = seededDice(SEED);
const server = await startTestServer();
server.clock.set('2027-03-03T00:00Z');
const coaches = [await testProvider(server), await testProvider(server)];
const riders: TestUser[] = [];
for (const credits of [0, 50, 100, 600]) riders.push(await server.user('rider', { credits }));
for (const [n, coach] of coaches.entries()) {
  await openAllHours(coach, { timezone: ZONES[n], gapMin: GAP_MIN });
}
await server.ctx.db.update(sessions).set({ expiresAt: new Date('2200-01-01') });

/** Each series that is on, as it was read between rounds, so that steps act on stale screens. */
let onScreen: Series[] = [];
/** The highest price that its rider has agreed to for each series. */
const agreed = new Map<string, number>();

const person = (id: string): TestUser =>
  dice.pick([...riders, ...coaches].filter((one) => one.id === id));

/** A few hours of each day, so that people often want the same time. They hold Denver's clock change. */
function someTime(days: number): string {
  const day = Math.floor(+server.clock.now() / DAY) + dice.between(1, days);
  return new Date(day * DAY + 8 * HOUR + dice.between(0, 8) * 15 * MINUTE).toISOString();
}

function onSeries(step: (series: Series, either: TestUser) => Promise<unknown>) {
  return async () => {
    if (onScreen.length === 0) return;
    const series = dice.pick(onScreen);
    await step(series, person(dice.oneIn(3) ? series.providerId : series.riderId));
  };
}
const someWeek = ({ weeks }: Series) => dice.pick(weeks.slice(0, 4));

async function start(): Promise<void> {
  const [rider, coach] = [dice.pick(riders), dice.pick(coaches)];
  const [durationMin, everyWeeks] = [dice.pick([30, 45] as const), dice.pick([1, 1, 2] as const)];
  const body = { providerId: coach.id, startAt: someTime(10), durationMin, everyWeeks };
  const seen = await rider.call(providersApi.get, { params: { id: coach.id } });
  const priceCredits = lessonPrice(seen.livePricePer30, durationMin);
  const { id } = await rider.call(seriesApi.start, { body: { ...body, priceCredits } });
  agreed.set(id, priceCredits);
}

function book(): Promise<unknown> {
  const body = {
    providerId: dice.pick(coaches).id,
    startAt: someTime(100),
    durationMin: 30,
  } as const;
  return dice.pick(riders).call(lessonsApi.book, { body });
}

const STEPS: (() => Promise<unknown>)[] = [
  start,
  start,
  book,
  () =>
    dice.pick(riders).call(walletApi.topUp, { body: { receipt: `credits_50:${randomUUID()}` } }),
  () =>
    dice.pick(coaches).call(providersApi.setPrices, {
      body: { critiquePrice: 20, livePricePer30: dice.pick([30, 40, 40, 50]) },
    }),
  () =>
    openAllHours(dice.pick(coaches), {
      timezone: dice.pick(ZONES),
      daysOff: Array.from({ length: 5 }, () => someTime(30).slice(0, 10)),
      ...(dice.oneIn(8) && { slots: [] }),
    }),
  // Another booking races a week's skip, its move or its falling due for the very same time.
  onSeries((series) =>
    dice.pick(riders).call(lessonsApi.book, {
      body: {
        providerId: dice.pick(coaches).id,
        startAt: someWeek(series).startAt,
        durationMin: 30,
      },
    }),
  ),
  onSeries((series, either) =>
    either.call(seriesApi.skipWeek, {
      params: { id: someWeek(series).id },
      body: { costCredits: 100 },
    }),
  ),
  onSeries((series) =>
    person(series.riderId).call(seriesApi.moveWeek, {
      params: { id: someWeek(series).id },
      body: { startAt: someTime(20) },
    }),
  ),
  onSeries(async ({ id, riderId, askedCredits: priceCredits }) => {
    await person(riderId).call(seriesApi.acceptPrice, { params: { id }, body: { priceCredits } });
    agreed.set(id, Math.max(priceCredits, agreed.get(id) ?? 0));
  }),
  onSeries(async (series) => {
    const { riderId, providerId } = series;
    const about = dice.oneIn(2)
      ? { lessonId: someWeek(series).id }
      : { riderId, durationMin: 30 as const };
    const body = { ...about, startAt: someTime(20) };
    const { id } = await person(providerId).call(proposalsApi.propose, { body });
    await person(riderId).call(proposalsApi.accept, { params: { id }, body: {} });
  }),
  onSeries((series) =>
    person(series.providerId).call(lessonsApi.waive, { params: { id: someWeek(series).id } }),
  ),
  onSeries(async ({ id, riderId, providerId }, either) => {
    const blocked = { params: { id: providerId } };
    if (dice.oneIn(4)) {
      await either.call(seriesApi.end, { params: { id }, body: { costCredits: 200 } });
    } else if (dice.oneIn(8)) {
      await person(riderId).call(safetyApi.block, blocked);
      await person(riderId).call(safetyApi.unblock, blocked);
    }
  }),
];

const KEPT = `(select * from series_weeks where state in ('kept', 'needs_credits', 'needs_price'))`;
const TAKEN = `(select id, rider_id, provider_id, start_at, start_at + duration_min * interval '1 min' as end_at
  from (select id, rider_id, provider_id, start_at, duration_min from lessons where reason is null
    union all select id, rider_id, provider_id, start_at, duration_min from ${KEPT} k) t)`;

/** Each selects what breaks it. They work the rules out afresh, with PostgreSQL's own clocks. */
const RULES: Record<string, string> = {
  'a rider is in two places': `select a.id from ${TAKEN} a join ${TAKEN} b using (rider_id)
    where a.id < b.id and (a.start_at, a.end_at) overlaps (b.start_at, b.end_at)`,
  'a coach has no gap': `select a.id from ${TAKEN} a join ${TAKEN} b using (provider_id)
    where a.id <> b.id and b.start_at >= a.start_at and b.start_at < a.end_at + interval '${GAP_MIN} min'`,
  'taken_times is out of step': `select id from ${TAKEN} t
    full join taken_times u using (id, start_at, end_at) where t.rider_id is null or u.rider_id is null`,
  'a week is off the coach’s clock': `select w.id from ${KEPT} w
    join lesson_series s on s.id = series_id join availabilities a on a.provider_id = s.provider_id
    where not moved and start_at at time zone a.timezone
      <> (first_wall at time zone 'UTC') + number * every_weeks * interval '7 days'`,
  'a week is on a day off': `select id from ${KEPT} w join availabilities using (provider_id)
    where days_off @> to_jsonb((start_at at time zone timezone)::date::text)`,
  'a due week is neither booked nor let go': `select id from ${KEPT} w
    where start_at <= :now + case state when 'kept' then interval '168 h' else interval '48 h' end`,
  'a week waits for credits that are there': `select w.id from ${KEPT} w
    join wallets on user_id = rider_id join provider_profiles p on p.user_id = provider_id
    where state = 'needs_credits' and available >= ceil(live_price_per_30 * duration_min / 30.0)`,
  'a series is not 12 weeks ahead': `select id from lesson_series s where ended_by is null
    and (select first_wall + (max(number) + 1) * every_weeks * interval '168 h'
      from series_weeks where series_id = s.id) < :now + interval '83 days'`,
  'an ended series keeps a week': `select w.id from ${KEPT} w
    join lesson_series s on s.id = series_id where ended_by is not null`,
  'a booked week has no lesson': `select id from series_weeks w
    where (state = 'booked') <> exists (select from lessons l where l.id = w.id)`,
  'a job failed': 'select kind from due_work where attempts > 0',
};

async function brokenRules(): Promise<string[]> {
  const now = `'${server.clock.now().toISOString()}'::timestamptz`;
  const broken = (await auditBooks(server.ctx.db)).faults;
  for (const [rule, query] of Object.entries(RULES)) {
    const { rows } = await server.ctx.db.execute(sql.raw(query.replaceAll(':now', now)));
    broken.push(...rows.map((row) => `${rule}: ${JSON.stringify(row)}`));
  }
  for (const lesson of await server.ctx.db
    .select()
    .from(lessons)
    .where(isNotNull(lessons.seriesId))) {
    const seen = agreed.get(lesson.seriesId ?? '') ?? 0;
    if (lesson.priceCredits > seen) broken.push(`a price was not agreed: ${lesson.id}`);
  }
  return broken;
}

it(
  `keeps standing lessons and the books in order (seed ${SEED})`,
  { timeout: ROUNDS * 10_000 },
  async () => {
    const states = new Set<string>();
    for (let round = 0; round < ROUNDS; round++) {
      const steps = Array.from({ length: 14 }, () => (round === 0 ? start : dice.pick(STEPS))());
      // Time passes during the round, so that weeks falling due race the steps.
      const wait = server.advance(dice.between(1, 5) * DAY + dice.between(0, 23) * HOUR);
      const failures = (await Promise.allSettled([...steps, wait]))
        .flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason as unknown] : []))
        .filter(
          (error) =>
            !(error instanceof RefusedError && [402, 404, 409, 422].includes(error.status)),
        );
      expect(failures).toEqual([]);
      await server.advance();
      expect(await brokenRules(), `round ${round}`).toEqual([]);

      const lists = coaches.map((coach) => coach.call(seriesApi.list, { query: { limit: 100 } }));
      onScreen = (await Promise.all(lists)).flatMap(({ items }) => items);
      for (const { state } of await server.ctx.db
        .selectDistinct({ state: seriesWeeks.state })
        .from(seriesWeeks)) {
        states.add(state);
      }
    }
    // Which of two racing steps wins is not seeded, so only a long run is sure to reach every state.
    const rare = [
      'day_off',
      'outside_hours',
      'needs_credits',
      'needs_price',
      'provider_busy',
      'rider_busy',
      'skipped',
      'ended',
    ];
    const expected = ['kept', 'booked', 'let_go', ...(process.env.SOAK ? rare : [])];
    expect([...states]).toEqual(expect.arrayContaining(expected));
  },
);
