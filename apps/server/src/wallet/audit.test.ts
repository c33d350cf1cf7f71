import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@railside/domain/core';
import { critiquesApi } from '@railside/domain/critiques';
import { lessonsApi } from '@railside/domain/lessons';
import { operatorApi } from '@railside/domain/operator';
import { safetyApi } from '@railside/domain/safety';
import { LEDGER_TYPES, walletApi } from '@railside/domain/wallet';
import { gt, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { sessions } from '../accounts/tables.ts';
import { only } from '../platform/db/database.ts';
import { RefusedError } from '../testing/client.ts';
import { testCritique } from '../testing/critiques.ts';
import { openAllHours } from '../testing/lessons.ts';
import { chargedLesson, REASON, withKey } from '../testing/market.ts';
import { playableRide } from '../testing/media.ts';
import type { TestUser } from '../testing/people.ts';
import { testProvider } from '../testing/providers.ts';
import { startTestServer } from '../testing/server.ts';
import { auditBooks } from './audit.ts';
import { ledgerEntries } from './tables.ts';

const SEED = Number(process.env.SEED ?? 6);
const ROUNDS = process.env.SOAK ? 300 : 6;

const server = await startTestServer();
const operator = await server.user('admin');
const providers = [
  await testProvider(server, { critiquePrice: 1, livePricePer30: 67 }),
  await testProvider(server, { critiquePrice: 73, livePricePer30: 99 }),
];
const riders = await Promise.all(
  [0, 1, 2].map(async () => {
    const rider = await server.user('rider', { credits: 150 });
    return { ...rider, rideId: (await playableRide(server, rider)).id };
  }),
);
for (const provider of providers) await openAllHours(provider);
// The long run outlasts an idle session, and these people never refresh theirs.
await server.ctx.db.update(sessions).set({ expiresAt: new Date('2200-01-01') });

interface Item {
  kind: 'critique' | 'lesson';
  id: string;
  rider: TestUser;
  provider: TestUser;
}
const critiques: Item[] = [];
const lessons: Item[] = [];
/** Delivered or cancelled, and so perhaps charged. */
const finished: Item[] = [];
const payoutIds: string[] = [];

/** One of the latest few, so that steps in the same round often meet on the same thing. */
function recent<T>(things: T[], pick: number): T[] {
  const latest = things.slice(-6);
  return latest.filter((_, index) => index === pick % latest.length);
}

function onPair(
  step: (rider: (typeof riders)[number], provider: TestUser, pick: number) => Promise<unknown>,
) {
  return (pick: number) =>
    recent(riders, pick).flatMap((rider) =>
      recent(providers, pick >> 2).map((provider) => step(rider, provider, pick)),
    );
}

function onOneOf<T>(things: T[], step: (thing: T, pick: number) => Promise<unknown>) {
  return (pick: number) => recent(things, pick).map((thing) => step(thing, pick));
}

const STEPS = {
  topUp: onPair((rider, _, pick) =>
    rider.call(walletApi.topUp, { body: { receipt: `credits_250:${pick % 500}` } }),
  ),
  request: onPair(async (rider, provider) => {
    const id = await testCritique({ rider, provider, rideId: rider.rideId });
    critiques.push({ kind: 'critique', id, rider, provider });
  }),
  deliver: onPair(async (rider, provider, pick) => {
    if (pick % 5 > 1) return;
    const id = await testCritique({ rider, provider, rideId: rider.rideId }, 'delivered');
    finished.push({ kind: 'critique', id, rider, provider });
  }),
  book: onPair(async (rider, provider, pick) => {
    const hour = Math.ceil(server.clock.now().getTime() / HOUR) + 3 + (pick % 30);
    const startAt = new Date(hour * HOUR).toISOString();
    const body = { providerId: provider.id, startAt, durationMin: pick % 5 ? 30 : 45 } as const;
    const { id } = await rider.call(lessonsApi.book, { body, ...withKey() });
    lessons.push({ kind: 'lesson', id, rider, provider });
  }),
  accept: onOneOf(critiques, ({ id, provider }) =>
    provider.call(critiquesApi.accept, { params: { id } }),
  ),
  decline: onOneOf(critiques, ({ id, provider }) =>
    provider.call(critiquesApi.decline, { params: { id }, body: { reason: REASON } }),
  ),
  withdraw: onOneOf(critiques, ({ id, rider }) =>
    rider.call(critiquesApi.withdraw, { params: { id } }),
  ),
  handBack: onOneOf(critiques, ({ id, provider }) =>
    provider.call(critiquesApi.handBack, { params: { id }, body: { reason: REASON } }),
  ),
  cancel: onOneOf(lessons, async (lesson, pick) => {
    const who = pick % 7 ? lesson.rider : lesson.provider;
    await who.call(lessonsApi.cancel, { params: { id: lesson.id }, body: { costCredits: 500 } });
    finished.push(lesson);
  }),
  report: onOneOf(finished, async ({ kind, id, rider }, pick) => {
    const report = await rider.call(safetyApi.report, {
      body: { kind, targetId: id, reason: REASON },
    });
    const body = { outcome: 'dismissed', note: REASON } as const;
    if (pick % 5)
      await operator.call(operatorApi.decideReport, { params: { id: report.id }, body });
  }),
  refund: onOneOf(finished, async ({ kind, id }, pick) => {
    if (pick % 5 < 2)
      await operator.call(operatorApi.refund, { body: { kind, itemId: id, note: REASON } });
  }),
  payOut: () => [
    operator.call(operatorApi.runBatch).then(async ({ week }) => {
      const page = await operator.call(operatorApi.payouts, { params: { week }, query: {} });
      payoutIds.push(...page.items.map(({ id }) => id));
    }),
  ],
  mark: onOneOf(payoutIds, (id, pick) =>
    operator.call(operatorApi.settlePayout, {
      params: { id },
      body: { status: pick % 5 ? 'failed' : 'sent' },
    }),
  ),
} satisfies Record<string, (pick: number) => Promise<unknown>[]>;

/** Every kind of entry once, so that even the first round has something to refund and to pay out. */
beforeAll(async () => {
  const [rider, provider] = [only(riders), only(providers)];
  await rider.call(walletApi.topUp, { body: { receipt: 'credits_250:opening' } });
  for (let lesson = 0; lesson < 3; lesson++) {
    const id = await chargedLesson(server, rider, provider);
    finished.push({ kind: 'lesson', id, rider, provider });
  }
  for (const name of ['request', 'decline', 'payOut', 'refund'] as const) {
    await Promise.all(STEPS[name](0));
  }
  await Promise.all(STEPS.mark(1));
});

const roundArbitrary = fc.record({
  steps: fc.array(
    fc.tuple(fc.constantFrom(...(Object.keys(STEPS) as (keyof typeof STEPS)[])), fc.nat(9999)),
    {
      minLength: 24,
      maxLength: 32,
    },
  ),
  /** Time passes during the round, so that expiries and no-shows race the steps. */
  wait: fc.constantFrom(0, HOUR, HOUR, DAY, 3 * DAY),
});

it(
  `keeps the books balanced under concurrent traffic (seed ${SEED})`,
  { timeout: ROUNDS * 10_000 },
  async () => {
    const opening = await server.ctx.db.$count(ledgerEntries);
    await fc.assert(
      fc.asyncProperty(roundArbitrary, async ({ steps, wait }) => {
        const traffic = steps.flatMap(([name, pick]) => STEPS[name](pick));
        const outcomes = await Promise.allSettled([...traffic, server.advance(wait)]);
        const failures = outcomes
          .flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason as unknown] : []))
          .filter(
            (error) => !(error instanceof RefusedError && [402, 404, 409].includes(error.status)),
          );
        expect(failures).toEqual([]);
        expect((await auditBooks(server.ctx.db)).faults).toEqual([]);
      }),
      // Each round builds on the last, so a failing one cannot be shrunk by itself.
      { seed: SEED, numRuns: ROUNDS, endOnFailure: true, unbiased: true },
    );
    const seen = await server.ctx.db
      .selectDistinct({ type: ledgerEntries.type })
      .from(ledgerEntries)
      .where(gt(ledgerEntries.id, opening));
    // Which of two racing steps wins is not seeded, so only a long run is sure to make every kind.
    const expected = process.env.SOAK ? LEDGER_TYPES : ['topup', 'hold', 'release'];
    expect(seen.map(({ type }) => type)).toEqual(expect.arrayContaining([...expected]));
  },
);

describe('a planted error', () => {
  const first = (type: string): string =>
    `id = (select min(id) from ledger_entries where type = '${type}')`;

  it.each([
    ['A wallet differs', 'update wallets set available = available + 1'],
    [
      "An item's entries",
      `update ledger_entries set credits = credits + 1 where ${first('earning')}`,
    ],
    [
      "An item's entries",
      `update ledger_entries set user_id = '${operator.id}' where ${first('earning')}`,
    ],
    ["An item's entries", `delete from ledger_entries where ${first('release')}`],
    [
      "An item's entries",
      `update ledger_entries set ref_id = '${randomUUID()}' where ${first('hold')}`,
    ],
    ["An item's entries", `update critique_requests set status = 'delivered'`],
    ['A payout differs', `update payouts set status = 'sent'`],
    ['A payout differs', 'update payouts set amount_minor = amount_minor + 1'],
  ])('%# is found: %s', async (fault, tampering) => {
    expect(await faultsAfter(tampering)).toContainEqual(expect.stringContaining(fault));
  });
});

/** The faults that a change made behind the ledger's guards would cause. It is then rolled back. */
async function faultsAfter(tampering: string): Promise<string[]> {
  let faults: string[] = [];
  const undo = new Error('undo');
  const attempt = server.ctx.db.transaction(async (tx) => {
    await tx.execute(sql.raw(`set local session_replication_role = replica; ${tampering}`));
    ({ faults } = await auditBooks(tx));
    throw undo;
  });
  await expect(attempt).rejects.toBe(undo);
  return faults;
}
