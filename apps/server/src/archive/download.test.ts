import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { archiveApi } from '@railside/domain/archive';
import { MIB } from '@railside/domain/core';
import { MEDIA_LINK_LIFE, mediaApi } from '@railside/domain/media';
import { expect, onTestFinished, test, vi } from 'vitest';
import { removeAccount } from '../accounts/deletion.ts';
import { demoPdf } from '../demo/papers.ts';
import { BlobMissing } from '../platform/blobs/store.ts';
import { writeRecords } from '../records/index.ts';
import { archiveUrl, openArchive } from '../testing/archive.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });

async function riderWithFile() {
  const rider = await server.user('rider');
  await rider.call(mediaApi.addDocument, { query: {}, file: demoPdf([]) });
  return { rider, url: await archiveUrl(server, rider) };
}

function storeReads(read: () => Promise<Readable>) {
  const spy = vi.spyOn(server.ctx.blobs, 'read').mockImplementation(read);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

test('a link opens only what it names, for ten minutes', async () => {
  const { url } = await riderWithFile();
  const reads = storeReads(() => Promise.reject(new Error('HEAD reads nothing')));
  const status = async (target: string) => (await fetch(target, { method: 'HEAD' })).status;
  await server.advance(MEDIA_LINK_LIFE - 1);
  expect([await status(url), await status(url.replace('=all', '=none'))]).toEqual([200, 403]);
  await server.advance(1);
  expect([await status(url), reads.mock.calls]).toEqual([403, []]);
});

test('readers who stall hold up nobody, are not read ahead of, and leave no file open', async () => {
  const files: Readable[] = [];
  let megabytesRead = 0;
  const megabyte = Buffer.alloc(MIB);
  storeReads(async () => {
    const endless = new Readable({ read: () => void endless.push((megabytesRead++, megabyte)) });
    files.push(endless);
    return endless;
  });
  const cut = new AbortController();
  // More downloads than the pool has connections.
  const readers = await Promise.all(Array.from({ length: 11 }, riderWithFile));
  const answers = await Promise.all(
    [...readers, ...readers].map(({ url }) => fetch(url, { signal: cut.signal })),
  );
  await expect.poll(() => files.length, { timeout: 20_000 }).toBe(answers.length);

  const other = await server.user('rider');
  const { files: theirs } = openArchive(
    await (await fetch(await archiveUrl(server, other))).bytes(),
  );
  expect(Object.keys(theirs)).toEqual(['Read me.txt', 'Profile.csv', 'Journal.json']);
  const third = async () => (await readers[0]?.rider.send(archiveApi.link, { query: {} }))?.status;
  expect(await third()).toBe(429);
  expect(megabytesRead / files.length).toBeLessThan(32);

  cut.abort();
  await expect
    .poll(() => files.filter(({ destroyed }) => !destroyed).length, { timeout: 20_000 })
    .toBe(0);
  expect(await third()).toBe(200);
});

test('a file that never arrived, or that the store lacks, is listed as missing', async () => {
  const { rider, url } = await riderWithFile();
  await createRecord(rider, 'attachment', { format: 'pdf', name: 'Coggins' });
  storeReads(() => Promise.reject(new BlobMissing()));
  expect(openArchive(await (await fetch(url)).bytes()).sheet('Files')).toMatchObject([
    { File: 'Attachments/Coggins', Missing: 'yes' },
    { File: 'Other files/document', Missing: 'yes' },
  ]);
});

test('a download fails if the store does, or if its account is deleted meanwhile', async () => {
  const { rider, url } = await riderWithFile();
  const whole = async () => (await fetch(url)).bytes();
  const reads = storeReads(
    async () =>
      new Readable({
        read() {
          this.destroy(new Error('down'));
        },
      }),
  );
  await expect(whole()).rejects.toThrow('terminated');
  reads.mockImplementation(async () => {
    await removeAccount(server.ctx, { id: rider.id, role: 'rider' });
    return Readable.from([]);
  });
  await expect(whole()).rejects.toThrow('terminated');
});

test('a sheet of several pages has each row once, in order', async () => {
  const { rider, url } = await riderWithFile();
  const days = Array.from({ length: 250 }, (_, n) =>
    new Date(Date.UTC(2030, 0, n)).toISOString().slice(0, 10),
  );
  const plans = days.map((planDate) => ({
    kind: 'plan' as const,
    recordId: randomUUID(),
    fields: { planDate },
  }));
  await writeRecords(server.ctx, rider.id, plans.reverse());
  expect(
    openArchive(await (await fetch(url)).bytes())
      .sheet('Plans')
      .map((plan) => plan.Date),
  ).toEqual(days);
});
