import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS, importsApi } from '@railside/domain/imports';
import { CHUNK_BYTES, uploadsApi } from '@railside/domain/media';
import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { transact } from '../platform/db/database.ts';
import { lockJournal } from '../records/store.ts';
import { clientFor } from '../testing/client.ts';
import { openEmptyUpload } from '../testing/media.ts';
import { createRecord } from '../testing/records.ts';
import {
  addLongRides,
  rideLogOf,
  sharedNoteWorkbook,
  strayCellWorkbook,
} from '../testing/rideLogs.ts';
import { startTestServer } from '../testing/server.ts';
import { exportRides } from './export.ts';

const server = await startTestServer();
const ONE_ROW = 'Date,Horse\n2000-01-02,Juniper';
const LONG_RIDES = 2400;

const send = (rider, file, query = {}) => rider.call(importsApi.importRides, { query, file });
const prolific = await server.user('rider');
await addLongRides(prolific, LONG_RIDES);

/** Counts the rides with notes that the database hands to the server from now on. */
function countRides(): () => Promise<number> {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  const pooled = vi.spyOn(pg.Pool.prototype, 'query');
  onTestFinished(() => void vi.restoreAllMocks());
  return async () => {
    const calls = [...query.mock.results, ...pooled.mock.results];
    const answers = await Promise.all(calls.map(({ value }) => value));
    return answers.flatMap((answer) => answer?.rows ?? []).filter(holdsNote).length;
  };
}

async function waitingForLocks(): Promise<number> {
  const { rows } = await server.ctx.db.execute(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.length;
}

const holdsNote = (row: object): boolean => Object.values(row).some((value) => value?.note);

it('refuses the shared-note workbook by name, and reads a stray cell twice beside another rider', async () => {
  const [rider, other] = [await server.user('rider'), await server.user('rider')];
  await expect(send(rider, sharedNoteWorkbook(), { preview: true })).rejects.toMatchObject({
    status: 413,
    code: 'import_too_much_text',
  });
  const reports = await Promise.all([
    send(rider, strayCellWorkbook(), { preview: true }),
    send(rider, strayCellWorkbook(), { preview: true }),
    send(other, ONE_ROW),
  ]);
  expect(reports.map(({ newRides }) => newRides)).toEqual([1, 1, 1]);
});

it("one rider's imports wait for each other, a fourth is refused, and others go ahead", async () => {
  const [rider, other] = [await server.user('rider'), await server.user('rider')];
  const [locked, release] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
  const holding = transact(server.ctx, async (tx) => {
    await lockJournal(tx, rider.id);
    locked.resolve();
    await release.promise;
  });
  await locked.promise;
  onTestFinished(() => release.resolve());

  const imports = [1, 2, 3, 4].map(() => send(rider, ONE_ROW).catch((error) => error));
  expect(await Promise.race(imports)).toMatchObject({ status: 429, code: 'import_busy' });
  expect(await send(other, ONE_ROW)).toMatchObject({ newRides: 1 });
  await expect.poll(waitingForLocks).toBe(1);

  release.resolve();
  await holding;
  const added = (await Promise.all(imports)).flatMap(({ newRides }) => newRides ?? []);
  expect(added.sort()).toEqual([0, 0, 1]);
  expect(await send(rider, ONE_ROW)).toMatchObject({ duplicates: 1 });
});

it("twenty chunks during one's own 50,000-row import leave the pool to others", async () => {
  const [rider, other] = [await server.user('rider'), await server.user('rider')];
  const { id, token } = await openEmptyUpload(rider, 21 * CHUNK_BYTES);
  const phone = clientFor(server.url, token);
  const file = new Uint8Array(CHUNK_BYTES);
  const patiently = { timeout: 60_000 };

  let importing, cancels;
  // The import takes this lock for as long as it runs. Taking it first keeps the import under way.
  await transact(server.ctx, async (tx) => {
    await lockJournal(tx, rider.id);
    importing = send(rider, rideLogOf(MAX_IMPORT_ROWS), { limit: 0 });
    await expect.poll(waitingForLocks, patiently).toBe(1);
    await Promise.all(
      Array.from({ length: 20 }, (_, n) =>
        phone.call(uploadsApi.putChunk, { params: { id, n }, file }),
      ),
    );
    expect((await phone.call(uploadsApi.status, { params: { id } })).chunks).toHaveLength(20);

    // What does need the journal waits in the account's turns, though it comes with the upload's token.
    cancels = Array.from({ length: 20 }, () => phone.send(uploadsApi.cancel, { params: { id } }));
    await expect.poll(waitingForLocks, patiently).toBe(3);
    await createRecord(other, 'horse', { name: 'Juniper' });
    expect(await waitingForLocks()).toBe(3);
  });
  expect(await importing).toMatchObject({ newRides: MAX_IMPORT_ROWS });
  await Promise.all(cancels);
}, 120_000);

it("a one-row preview reads only that day's rides", async () => {
  const ridesRead = countRides();
  const otherHorse = ONE_ROW.replace('Juniper', 'Atlas');
  expect(await send(prolific, otherHorse, { preview: true })).toMatchObject({ newRides: 1 });
  expect(await ridesRead()).toBe(3);
});

it('an export reads rides only as fast as they are taken', async () => {
  const ridesRead = countRides();
  const csv = await exportRides(server.ctx, prolific.id, {});
  for await (const chunk of csv) if (chunk.includes('Juniper')) break;
  expect(await ridesRead()).toBeGreaterThan(0);
  expect(await ridesRead()).toBeLessThanOrEqual(1000);
});

it('a journal too large for one import comes in parts that import back whole', async () => {
  const download = async (rider, query = {}) =>
    Buffer.from(await (await rider.send(importsApi.exportRides, { query })).arrayBuffer());
  const other = await server.user('rider');
  const { parts } = await prolific.call(importsApi.exportParts);
  expect(parts).toHaveLength(2);
  for (const { range, rides } of parts) {
    const report = await send(other, await download(prolific, range), { limit: 0 });
    expect(report).toMatchObject({ newRides: rides, duplicates: 0, problemRows: 0 });
  }
  const whole = await download(prolific);
  expect(whole.length).toBeGreaterThan(MAX_IMPORT_BYTES);
  const withoutIds = (csv) => String(csv).replace(/,[\w-]{36}\r\n/g, '\n');
  expect(withoutIds(whole) === withoutIds(await download(other))).toBe(true);
}, 120_000);
