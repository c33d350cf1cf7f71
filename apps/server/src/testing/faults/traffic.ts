import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, MINUTE } from '@railside/domain/core';
import { critiquesApi } from '@railside/domain/critiques';
import { lessonsApi } from '@railside/domain/lessons';
import { mediaApi, missingChunks, uploadsApi } from '@railside/domain/media';
import { notificationsApi } from '@railside/domain/notifications';
import { recordsApi, type Change } from '@railside/domain/records';
import { walletApi } from '@railside/domain/wallet';
import { RefusedError, type Client } from '../client.ts';
import type { Dice } from '../dice.ts';
import { openAllHours } from '../lessons.ts';
import { withKey } from '../market.ts';
import { playableRide } from '../media.ts';
import type { ServerProcess } from '../process.ts';
import { testProvider } from '../providers.ts';

export interface Tally {
  records: number;
  chunks: number;
  payments: number;
  /** Requests sent again, by why: `offline`, or the status. */
  retries: Record<string, number>;
}

/** One rider and their provider, who remember everything that the server has acknowledged. */
export interface Pair {
  act(): Promise<void>;
  /** Fails unless the server holds exactly what it acknowledged. */
  verify(): Promise<void>;
}

const RETRY_MS = 100;
const GIVE_UP_MS = 3 * MINUTE;
const TEMPORARY = [503, 507];
const VIDEOS_KEPT = 2;

/** Repeats a request as the app does. Any other failure, a 500 among them, fails the run. */
async function persist<T>(tally: Tally, attempt: () => Promise<T>): Promise<T> {
  for (const deadline = Date.now() + GIVE_UP_MS; ; await sleep(RETRY_MS)) {
    try {
      return await attempt();
    } catch (error) {
      const temporary =
        error instanceof RefusedError
          ? TEMPORARY.includes(error.status)
          : error instanceof TypeError;
      if (!temporary || Date.now() > deadline) throw error;
      const why = error instanceof RefusedError ? error.status : 'offline';
      tally.retries[why] = (tally.retries[why] ?? 0) + 1;
    }
  }
}

/** The item of each notification in an inbox. */
async function notifiedItems(call: Client['call'], cursor?: string): Promise<unknown[]> {
  const { items, nextCursor } = await call(notificationsApi.list, { query: { cursor } });
  const rest = nextCursor ? await notifiedItems(call, nextCursor) : [];
  return [...items.map(({ target }) => target.id), ...rest];
}

export async function startPair(
  server: ServerProcess,
  dice: Dice,
  video: Buffer<ArrayBuffer>,
  tally: Tally,
): Promise<Pair> {
  const users = { rider: await server.user('rider'), provider: await testProvider(server) };
  const providerId = users.provider.id;
  await openAllHours(users.provider);
  const filmed = await playableRide(server, users.rider);
  const persistent =
    (client: Client): Client['call'] =>
    (route, input) =>
      persist(tally, () => client.call(route, input));
  const [asRider, asProvider] = [persistent(users.rider), persistent(users.provider)];

  const wallet = { available: 0, held: 0 };
  const notes = new Map<string, { note: string; version: number }>();
  const videos: string[] = [];
  /** How many notifications the rider and the provider should have of each critique and lesson. */
  const notices = new Map<string, [rider: number, provider: number]>();

  async function push(change: Omit<Change, 'id' | 'kind'>): Promise<number> {
    const changes = [{ id: randomUUID(), kind: 'ride' as const, ...change }];
    const { results, records } = await asRider(recordsApi.push, { body: { changes } });
    assert.equal(results[0]?.status, 'applied');
    tally.records++;
    return records[0]?.version ?? 0;
  }

  const newRide = (recordId: string, note = ''): Promise<number> =>
    push({ recordId, fields: { rideDate: '2026-05-04', note } });

  async function writeRide(): Promise<void> {
    const recordId = notes.size > 0 && dice.oneIn(2) ? dice.pick([...notes.keys()]) : randomUUID();
    const [note, baseVersion] = [randomUUID(), notes.get(recordId)?.version];
    const written = baseVersion
      ? push({ recordId, baseVersion, fields: { note } })
      : newRide(recordId, note);
    notes.set(recordId, { note, version: await written });
  }

  async function topUp(): Promise<void> {
    await asRider(walletApi.topUp, {
      body: { receipt: `credits_50:${randomUUID()}` },
      ...withKey(),
    });
    wallet.available += 50;
    tally.payments++;
  }

  async function requestCritique(): Promise<void> {
    await topUp();
    const body = { providerId, rideId: filmed.id };
    const { id } = await asRider(critiquesApi.request, { body, ...withKey() });
    await asProvider(critiquesApi.decline, {
      params: { id },
      body: { reason: 'Away' },
      ...withKey(),
    });
    notices.set(id, [1, 1]);
    tally.payments += 2;
  }

  let lessonsKept = 0;
  async function bookLesson(): Promise<void> {
    await topUp();
    const fate = dice.pick(['kept', 'released', 'captured'] as const);
    const ahead = { kept: 10 * DAY + lessonsKept * HOUR, released: 3 * DAY, captured: 5 * HOUR }[
      fate
    ];
    const startAt = new Date(Math.ceil(Date.now() / HOUR) * HOUR + ahead).toISOString();
    const body = { providerId, startAt, durationMin: 30 as const };
    const { id, priceCredits } = await asRider(lessonsApi.book, { body, ...withKey() });
    if (fate === 'kept') {
      lessonsKept++;
      wallet.held += priceCredits;
    } else {
      const costCredits = fate === 'captured' ? priceCredits : 0;
      await asRider(lessonsApi.cancel, { params: { id }, body: { costCredits }, ...withKey() });
    }
    if (fate !== 'released') wallet.available -= priceCredits;
    notices.set(id, fate === 'kept' ? [0, 1] : [1, 2]);
    tally.payments += fate === 'kept' ? 1 : 2;
  }

  async function verifyVideo(id: string): Promise<number> {
    const { videoKey, version } = await asRider(recordsApi.ride, { params: { id } });
    const params = { key: videoKey ?? 'none' };
    const { url } = await asRider(mediaApi.link, { params, query: { copy: 'original' } });
    const stored = await persist(tally, async () => {
      const response = await fetch(new URL(url, server.url));
      if (!response.ok) throw new RefusedError(response.status, (await response.json()) as never);
      return response.bytes();
    });
    assert.equal(hash('sha256', stored), hash('sha256', video), 'a video changed');
    return version;
  }

  async function upload(): Promise<void> {
    const id = randomUUID();
    await newRide(id);
    const body = { sizeBytes: video.length, fileId: randomUUID() };
    const ticket = await asRider(uploadsApi.open, { params: { id }, body });
    const params = { id: ticket.id };
    for (const { index, offset, length } of missingChunks({ ...ticket, ...body }, [])) {
      const file = video.subarray(offset, offset + length);
      await asRider(uploadsApi.putChunk, { params: { ...params, n: index }, file });
      tally.chunks++;
      const { chunks } = await asRider(uploadsApi.status, { params });
      assert.equal(chunks.length, index + 1, 'an acknowledged chunk was lost');
    }
    await asRider(uploadsApi.complete, { params });

    // The oldest goes, once checked, so that the run needs only a small disk.
    const recordId = videos.push(id) > VIDEOS_KEPT ? videos.shift() : undefined;
    if (!recordId) return;
    await push({ recordId, baseVersion: await verifyVideo(recordId), deleted: true });
  }

  async function verify(): Promise<void> {
    const balance = wallet.available + wallet.held;
    assert.deepEqual(await asRider(walletApi.wallet), { ...wallet, balance });
    for (const [id, { note }] of notes) {
      assert.equal((await asRider(recordsApi.ride, { params: { id } })).note, note);
    }
    for (const id of videos) await verifyVideo(id);
    const inboxes = [await notifiedItems(asRider), await notifiedItems(asProvider)];
    for (const [id, expected] of notices) {
      const counts = inboxes.map((items) => items.filter((item) => item === id).length);
      assert.deepEqual(counts, expected, 'a notification was lost or doubled');
    }
  }

  const everyday = [writeRide, writeRide, writeRide, topUp, requestCritique, bookLesson];
  await upload();
  return { act: () => (dice.oneIn(20) ? upload : dice.pick(everyday))(), verify };
}
