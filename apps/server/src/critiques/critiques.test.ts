import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { DAY, HOUR, MIB } from '@railside/domain/core';
import { critiquesApi as api, type Delivery } from '@railside/domain/critiques';
import { mediaApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import { safetyApi } from '@railside/domain/safety';
import { walletApi } from '@railside/domain/wallet';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it } from 'vitest';
import { transact } from '../platform/db/database.ts';
import { recordsOf } from '../records/index.ts';
import { clientFor } from '../testing/client.ts';
import { readyDelivery, TEST_SUMMARY, testCritique, testVoice } from '../testing/critiques.ts';
import { decideOn } from '../testing/market.ts';
import { testProvider } from '../testing/providers.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer, type TestUser } from '../testing/server.ts';
import { auditBooks } from '../wallet/audit.ts';
import { balancesOf } from '../wallet/ledger.ts';
import { refundCritique } from './index.ts';
import { eraseCritiquesOf } from './removal.ts';
import { critiques, voiceSegments } from './tables.ts';
import { CAPTURED, critiqueBench, noticesOf, RELEASED, sees } from './testing.ts';

const server = await startTestServer();
const { ctx } = server;

const { filmedRider, critiqueAt, entriesOf, shared } = await critiqueBench(server);

afterEach(async () => expect((await auditBooks(ctx.db)).faults).toEqual([]));

describe('requesting', () => {
  it('refuses a changed price, a ride with no video and a stranger’s ride, and holds nothing', async () => {
    const { id: providerId } = await testProvider(server);
    const stranger = await server.user('rider', { credits: 50 });
    const unfilmed = await createRecord(stranger, 'ride', { rideDate: '2026-05-04' });
    const ask = (rideId: string, priceCredits?: number) =>
      stranger.call(api.request, { body: { providerId, rideId, priceCredits } });
    await expect(ask(unfilmed, 15)).rejects.toMatchObject({
      code: 'price_changed',
      details: { price: 20 },
    });
    await expect(ask(unfilmed)).rejects.toMatchObject({ code: 'ride_not_uploaded' });
    await expect(ask(shared.rideId)).rejects.toMatchObject({ status: 404 });
    expect(await balancesOf(ctx, stranger.id)).toMatchObject({ available: 50, held: 0 });
  });

  it('never overdraws under ten requests at once', async () => {
    const { rider, rideId } = await filmedRider(70);
    const providers = await Promise.all(Array.from({ length: 10 }, () => testProvider(server)));
    const answers = await Promise.all(
      providers.map(({ id }) => rider.send(api.request, { body: { providerId: id, rideId } })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([
      200,
      200,
      200,
      ...Array(7).fill(402),
    ]);
    expect(await balancesOf(ctx, rider.id)).toMatchObject({ available: 10, held: 60 });
  });

  it('queues requests oldest first', async () => {
    const { provider, id } = await critiqueAt('requested');
    await server.advance(HOUR);
    const next = await testCritique({ ...(await filmedRider(20)), provider });
    const { items } = await provider.call(api.queue, { query: {} });
    expect(items.map((item) => item.id)).toEqual([id, next]);
  });

  it('takes a ride once for each provider, however many ask at once, and names the open request', async () => {
    const { rider, rideId } = await filmedRider(20);
    const body = { providerId: (await testProvider(server)).id, rideId };
    const answers = await Promise.all(
      Array.from({ length: 5 }, () => rider.send(api.request, { body })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
    expect(await balancesOf(ctx, rider.id)).toMatchObject({ available: 0, held: 20 });
    const id = (await rider.call(api.list, { query: {} })).items[0]?.id ?? '';
    await expect(rider.call(api.request, { body })).rejects.toMatchObject({
      code: 'already_requested',
      details: { critiqueId: id },
    });

    await rider.call(api.withdraw, { params: { id } });
    expect((await rider.call(api.request, { body })).status).toBe('requested');
  });
});

describe('moves', () => {
  const unsent: Delivery = {
    summary: 'Not the summary that was delivered.',
    homework: [],
    annotations: [],
    playback: [{ t: 0, rideSec: 0, rate: 0 }],
    segments: [{ id: randomUUID(), durationSec: 2 }],
  };
  const MOVES = {
    accept: (provider: TestUser, id: string) => provider.call(api.accept, { params: { id } }),
    decline: (provider: TestUser, id: string) =>
      provider.call(api.decline, { params: { id }, body: { reason: 'Away.' } }),
    open: (provider: TestUser, id: string) => provider.call(api.open, { params: { id } }),
    deliver: (provider: TestUser, id: string) =>
      provider.call(api.deliver, { params: { id }, body: unsent }),
    handBack: (provider: TestUser, id: string) =>
      provider.call(api.handBack, { params: { id }, body: { reason: 'Away.' } }),
    withdraw: (_: TestUser, id: string) => shared.rider.call(api.withdraw, { params: { id } }),
    refund: (_: TestUser, id: string) => refundCritique(ctx, id),
    expire: () => server.advance(72 * HOUR),
  };
  const EVERY = ['accept', 'decline', 'open', 'deliver', 'handBack', 'withdraw', 'refund'] as const;

  it.each([
    ['requested', 'requested', null, ['open', 'deliver', 'handBack', 'refund']],
    ['accepted', 'accepted', null, ['accept', 'decline', 'deliver', 'refund']],
    ['in_review', 'in_review', null, ['accept', 'decline', 'withdraw', 'refund']],
    [
      'delivered',
      'delivered',
      null,
      ['accept', 'decline', 'open', 'deliver', 'handBack', 'withdraw'],
    ],
    ['declined', 'requested', 'decline', EVERY],
    ['expired', 'requested', 'expire', EVERY],
    ['refunded', 'delivered', 'refund', EVERY],
  ] as const)(
    'from %s, refuses every move that the rules do not allow',
    async (status, stage, then, refused) => {
      const { rider, provider, id, params } = await critiqueAt(stage);
      if (then) await MOVES[then](provider, id);
      const before = await entriesOf(id);
      for (const move of refused) {
        await expect(MOVES[move](provider, id), move).rejects.toMatchObject({
          status: 409,
          code: expect.stringMatching(/^critique_/),
        });
      }
      expect((await rider.call(api.get, { params })).status).toBe(status);
      expect(await entriesOf(id)).toEqual(before);
    },
  );

  it('shows a critique to nobody but its two people and operators', async () => {
    const { rider, id, params } = await critiqueAt('delivered');
    const [other, stranger] = [await testProvider(server), await server.user('rider')];
    for (const user of [other, stranger]) {
      expect((await user.send(api.get, { params })).status).toBe(404);
      expect((await user.send(api.narration, { params })).status).toBe(404);
    }
    for (const move of ['accept', 'decline', 'open', 'deliver'] as const) {
      await expect(MOVES[move](other, id)).rejects.toMatchObject({ status: 404 });
      await expect(MOVES[move](rider, id)).rejects.toMatchObject({ status: 403 });
    }
    expect((await (await server.user('admin')).send(api.narration, { params })).ok).toBe(true);
  });

  it.each([
    ['requested', 72 * HOUR],
    ['accepted', 7 * DAY],
    ['in_review', 7 * DAY],
  ] as const)(
    'expires %s on time, releasing the hold and telling both people',
    async (stage, wait) => {
      const { rider, provider, id, videoKey } = await critiqueAt(stage);
      await server.advance(wait - 1);
      expect([await entriesOf(id), await sees(provider, videoKey)]).toEqual([['hold 20'], true]);
      await server.advance(1);
      expect([await entriesOf(id), await sees(provider, videoKey)]).toEqual([RELEASED, false]);
      for (const user of [rider, provider])
        expect((await noticesOf(user, id))[0]).toMatch(/expired$/);
      expect((await rider.call(api.get, { params: { id } })).expiryCause).toBe(
        stage === 'requested' ? 'unanswered' : 'undelivered',
      );
    },
  );
});

describe('giving up', () => {
  it.each(['requested', 'accepted'] as const)(
    'a rider withdraws a critique that is %s, and doing it again changes nothing',
    async (stage) => {
      const { rider, provider, id, params, videoKey } = await critiqueAt(stage);
      const answers = await Promise.all([1, 2].map(() => rider.call(api.withdraw, { params })));
      const withdrawn = { status: 'expired', expiryCause: 'withdrawn' };
      expect(answers).toMatchObject([withdrawn, withdrawn]);
      const { items } = await rider.call(walletApi.history, { query: { limit: 2 } });
      expect(items.map(({ type, ending }) => ending ?? type)).toEqual(['withdrawn', 'hold']);
      expect([await entriesOf(id), await sees(provider, videoKey)]).toEqual([RELEASED, false]);
      expect(
        (await noticesOf(provider, id)).filter((title) => /withdrew/.test(title)),
      ).toHaveLength(1);
    },
  );

  it.each(['accepted', 'in_review'] as const)(
    'a provider hands back a critique that is %s, and doing it again changes nothing',
    async (stage) => {
      const { rider, provider, id, params, videoKey } = await critiqueAt(stage);
      for (const reason of ['I broke my wrist.', 'Said again.']) {
        expect(await provider.call(api.handBack, { params, body: { reason } })).toMatchObject({
          status: 'expired',
          expiryCause: 'handed_back',
          declineReason: 'I broke my wrist.',
        });
      }
      expect([await entriesOf(id), await sees(provider, videoKey)]).toEqual([RELEASED, false]);
      expect((await noticesOf(rider, id)).filter((title) => /back$/.test(title))).toHaveLength(1);
    },
  );

  it('lets only one through when a withdrawal meets the opening of the studio', async () => {
    const { rider, provider, id, params } = await critiqueAt('accepted');
    const [withdrawn, opened] = await Promise.all([
      rider.send(api.withdraw, { params }),
      provider.send(api.open, { params }),
    ]);
    expect([withdrawn.status, opened.status, await entriesOf(id)]).toEqual(
      withdrawn.ok ? [200, 409, RELEASED] : [409, 200, ['hold 20']],
    );
  });
});

describe('delivering', () => {
  it('joins a browser’s and a phone’s segments into AAC with no gap, and retimes the events', async () => {
    const { rider, provider, id, params } = await critiqueAt('in_review');
    const delivery = await readyDelivery(provider, id, [2, 2]);
    const segmentId = randomUUID();
    await provider.call(api.putVoice, {
      params: { id, segmentId },
      query: {},
      file: await testVoice(2, 'm4a'),
    });
    // This recorder's clock ran for a second longer than its sound.
    const segments = [{ id: segmentId, durationSec: 3 }, ...delivery.segments];
    const playback = [...delivery.playback, { t: 4, rideSec: 0.5, rate: 0 }];
    await provider.call(api.deliver, { params, body: { ...delivery, segments, playback } });

    const narration = await rider.call(api.narration, { params });
    expect(narration.playback[1]?.t).toBeCloseTo(3, 1);
    const { url } = await rider.call(mediaApi.link, {
      params: { key: narration.audioKey },
      query: {},
    });
    const input = ['-i', new URL(url, server.url).href];
    const { stdout, stderr } = await promisify(execFile)('ffmpeg', [...input, '-f', 's16le', '-'], {
      encoding: 'buffer',
      maxBuffer: MIB,
    });
    expect(String(stderr)).toMatch(/Audio: aac \(LC\) \(mp4a/);
    const samples = Int16Array.from({ length: stdout.length / 2 }, (_, n) =>
      stdout.readInt16LE(n * 2),
    );
    expect(samples.length / 48_000).toBeCloseTo(narration.durationSec, 2);
    // A gap is heard from about 10 ms, and a decoder fades in over its first frame.
    const peaks = Array.from({ length: samples.length / 480 - 5 }, (_, n) =>
      Math.max(...samples.subarray((n + 4) * 480, (n + 5) * 480)),
    );
    expect(Math.min(...peaks)).toBeGreaterThan(Math.max(...peaks) / 8);
    expect(await ctx.db.$count(voiceSegments, eq(voiceSegments.requestId, id))).toBe(0);
  });

  it('takes a segment twice as once, and refuses what is not sound, is missing or is too short', async () => {
    const { provider, id, params } = await critiqueAt('in_review');
    const body = await readyDelivery(provider, id, [0.5]);
    const put = async (segmentId: string, file: Uint8Array<ArrayBuffer> | string) =>
      provider.call(api.putVoice, { params: { id, segmentId }, query: {}, file });
    await put(body.segments[0]?.id ?? '', await testVoice(0.5));
    await expect(put(randomUUID(), 'not sound')).rejects.toMatchObject({
      code: 'voice_unreadable',
    });
    expect((await provider.call(api.voice, { params })).items).toHaveLength(1);
    await expect(provider.call(api.deliver, { params, body })).rejects.toMatchObject({
      code: 'narration_too_short',
    });
    await expect(
      provider.call(api.deliver, {
        params,
        body: { ...body, segments: [{ id: randomUUID(), durationSec: 2 }] },
      }),
    ).rejects.toMatchObject({ code: 'voice_missing' });
    await ctx.db
      .update(voiceSegments)
      .set({ durationSec: 3660 })
      .where(eq(voiceSegments.requestId, id));
    await expect(put(randomUUID(), await testVoice(0.5))).rejects.toMatchObject({
      code: 'narration_too_long',
    });
    expect(await entriesOf(id)).toEqual(['hold 20']);
  });

  it('captures once and sets homework once, under a double submit to two servers', async () => {
    const { rider, provider, id, params, horseId } = await critiqueAt('in_review');
    const body = { ...(await readyDelivery(provider, id)), homework: ['Eyes up'] };
    const elsewhere = clientFor((await server.another()).url, provider.token);
    const answers = await Promise.all(
      [provider, elsewhere, provider].map((client) => client.call(api.deliver, { params, body })),
    );
    expect(answers.map(({ status }) => status)).toEqual(['delivered', 'delivered', 'delivered']);
    expect(await entriesOf(id)).toEqual(CAPTURED);
    expect(await recordsOf(ctx, rider.id, 'checklist')).toMatchObject([
      { text: 'Eyes up', horseId, critiqueId: id },
    ]);
    expect((await noticesOf(rider, id)).filter((title) => title.endsWith('ready'))).toHaveLength(1);
    const { horse } = await provider.call(api.get, { params });
    expect(horse).toMatchObject({ name: 'Juniper', items: [{ text: 'Eyes up', homework: true }] });
    expect(horse).not.toHaveProperty('notes');
  });

  it.each([0, 15, 60])(
    'resolves the hold once when expiry comes %i ms into a delivery',
    async (lead) => {
      const { rider, provider, id, params } = await critiqueAt('in_review');
      const body = await readyDelivery(provider, id);
      await server.advance(7 * DAY - 1);
      const [answer] = await Promise.all([
        provider.send(api.deliver, { params, body }),
        setTimeout(lead).then(() => server.advance(1)),
      ]);
      const { status } = await rider.call(api.get, { params });
      expect([answer.status, status, await entriesOf(id)]).toEqual(
        answer.ok ? [200, 'delivered', CAPTURED] : [409, 'expired', RELEASED],
      );
    },
  );
});

describe('the provider’s access', () => {
  async function expectEnded({
    provider,
    params,
    videoKey,
  }: Awaited<ReturnType<typeof critiqueAt>>) {
    expect(await sees(provider, videoKey)).toBe(false);
    expect(await provider.call(api.get, { params })).toMatchObject({
      video: null,
      horse: null,
      posterKey: null,
    });
    expect((await provider.send(api.narration, { params })).status).toBe(404);
  }

  it('lasts 14 days after delivery, and the rider’s for good', async () => {
    const critique = await critiqueAt('delivered');
    const { rider, provider, params } = critique;
    const { audioKey } = await provider.call(api.narration, { params });
    const pinnedKey = (await provider.call(api.get, { params })).video?.key ?? '';
    const reach = (user: TestUser) => Promise.all([sees(user, audioKey), sees(user, pinnedKey)]);
    await server.advance(14 * DAY - 1);
    expect(await reach(provider)).toEqual([true, true]);
    await server.advance(1);
    expect([await reach(provider), await reach(rider)]).toEqual([
      [false, false],
      [true, true],
    ]);
    await expectEnded(critique);
  });

  it('ends at a decline, which releases the hold', async () => {
    const critique = await critiqueAt('requested');
    await critique.provider.call(api.decline, {
      params: critique.params,
      body: { reason: 'Away.' },
    });
    await expectEnded(critique);
    expect(await entriesOf(critique.id)).toEqual(RELEASED);
  });

  it('ends at a refund', async () => {
    const critique = await critiqueAt('delivered');
    await refundCritique(ctx, critique.id);
    await expectEnded(critique);
    expect(await entriesOf(critique.id)).toEqual([...CAPTURED, 'refund 20', 'reversal 16']);
  });

  it('ends at a suspension, which expires open work', async () => {
    const critique = await critiqueAt('delivered');
    const open = await testCritique(critique, 'in_review');
    await decideOn(await server.user('admin'), critique.provider, 'suspend');
    await expectEnded(critique);
    expect(await entriesOf(open)).toEqual(RELEASED);
    expect(await critique.rider.call(api.get, { params: { id: open } })).toMatchObject({
      expiryCause: 'suspended',
    });
  });

  it.each([
    ['rider', 'provider'],
    ['provider', 'rider'],
  ] as const)(
    'ends for good when the %s blocks the %s, and open work is free',
    async (who, whom) => {
      const critique = await critiqueAt('delivered');
      const { rider, provider, videoKey } = critique;
      const open = await testCritique(critique, 'in_review');
      const bystander = await critiqueAt('requested');
      const { url } = await provider.call(mediaApi.link, { params: { key: videoKey }, query: {} });
      const params = { id: critique[whom].id };
      await critique[who].call(safetyApi.block, { params });
      await critique[who].call(safetyApi.block, { params });
      await critique[who].call(safetyApi.unblock, { params });

      await expectEnded(critique);
      expect((await fetch(url, { method: 'HEAD' })).status).toBe(404);
      expect([await entriesOf(critique.id), await entriesOf(open)]).toEqual([CAPTURED, RELEASED]);
      expect(await rider.call(api.get, { params: { id: open } })).toMatchObject({
        status: 'expired',
        expiryCause: 'blocked',
      });
      expect(await noticesOf(rider, open)).toContain('Your critique was cancelled');
      expect((await rider.send(api.narration, { params: critique.params })).ok).toBe(true);
      expect(await sees(bystander.provider, videoKey)).toBe(true);
    },
  );
});

describe('removal', () => {
  it('keeps a ride under an open critique; afterwards takes the playback and leaves the summary', async () => {
    const { rider, provider, id, params, rideId } = await critiqueAt(
      'in_review',
      await filmedRider(20),
    );
    async function deleteRide(): Promise<Response> {
      const { items } = await rider.call(recordsApi.pull, { query: {} });
      const baseVersion = items.find(({ recordId }) => recordId === rideId)?.version;
      const change = {
        id: randomUUID(),
        kind: 'ride',
        recordId: rideId,
        baseVersion,
        deleted: true,
      } as const;
      return rider.send(recordsApi.push, { body: { changes: [change] } });
    }
    expect((await deleteRide()).status).toBe(409);
    await provider.call(api.deliver, { params, body: await readyDelivery(provider, id) });
    const { audioKey } = await rider.call(api.narration, { params });
    expect((await deleteRide()).ok).toBe(true);
    expect(await rider.call(api.get, { params })).toMatchObject({
      rideDeleted: true,
      video: null,
      summary: TEST_SUMMARY,
    });
    expect(await sees(rider, audioKey)).toBe(false);
  });

  it('leaves a critique with its rider when the provider goes, and erases it when the rider does', async () => {
    const critique = await critiqueAt('delivered');
    const { rider, provider, id, params } = critique;
    const open = await testCritique(critique);
    await transact(ctx, (tx) => eraseCritiquesOf(tx, { id: provider.id, role: 'provider' }));
    expect(await entriesOf(open)).toEqual(RELEASED);
    expect((await rider.call(api.get, { params: { id: open } })).expiryCause).toBe('provider_left');
    expect(await sees(rider, (await rider.call(api.narration, { params })).audioKey)).toBe(true);

    await transact(ctx, (tx) => eraseCritiquesOf(tx, { id: rider.id, role: 'rider' }));
    expect(await ctx.db.$count(critiques, eq(critiques.requestId, id))).toBe(0);
    expect(await provider.call(api.get, { params })).toMatchObject({
      questions: '',
      horseName: null,
    });
  });
});
