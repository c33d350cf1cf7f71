import { randomUUID } from 'node:crypto';
import { importsApi } from '@railside/domain/imports';
import { mediaApi } from '@railside/domain/media';
import { recordsApi, type AttachmentFields } from '@railside/domain/records';
import { expect, test } from 'vitest';
import { demoPdf } from '../demo/papers.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer();
const file = demoPdf(['Coggins']);

async function stable() {
  const rider = await server.user('rider');
  const horseId = await createRecord(rider, 'horse', { name: 'Atlas' });
  const repeat = { count: 12, unit: 'month' } as const;
  const visit = { horseId, type: 'vet', careDate: '2026-03-01', status: 'done', repeat } as const;
  const careId = await createRecord(rider, 'care', visit);
  const rideId = await createRecord(rider, 'ride', { horseId, rideDate: '2026-03-02' });
  const all = async () => (await rider.call(recordsApi.pull, { query: {} })).items;
  const record = async (id: string) => (await all()).find(({ recordId }) => recordId === id);
  const send = (key: string) => rider.call(mediaApi.addDocument, { query: { key }, file });
  return {
    ...{ rider, horseId, careId, rideId, visit, all, record, send },
    async attach(to: Partial<AttachmentFields>) {
      const id = await createRecord(rider, 'attachment', { format: 'pdf', horseId, ...to });
      await send(id);
      return id;
    },
    async remove(recordId: string, attachmentIds?: string[]) {
      const { kind = 'ride', version: baseVersion } = (await record(recordId)) ?? {};
      const changes = [
        { id: randomUUID(), kind, recordId, baseVersion, deleted: true, attachmentIds },
      ];
      await rider.call(recordsApi.push, { body: { changes } });
    },
    storedFiles: async () => (await rider.call(mediaApi.storage)).usedBytes / file.length,
  };
}

test.each([
  ['coggins', ['score']],
  ['careId', ['score']],
  ['horseId', ['score']],
  ['rideId', ['coggins']],
] as const)('deleting %s leaves %j, and frees the other file', async (target, left) => {
  const barn = await stable();
  const attached = {
    coggins: await barn.attach({ careId: barn.careId }),
    score: await barn.attach({ rideId: barn.rideId }),
  };
  await barn.remove({ ...barn, ...attached }[target], Object.values(attached));
  const live = (await barn.all()).filter(({ kind, deleted }) => kind === 'attachment' && !deleted);
  expect(live.map(({ recordId }) => recordId)).toEqual(left.map((name) => attached[name]));
  expect(await barn.storedFiles()).toBe(1);
});

test.each(['careId', 'rideId'] as const)(
  "deleting by %s keeps another phone's attachment for the horse",
  async (parent) => {
    const barn = await stable();
    const to = { [parent]: barn[parent] };
    const [seen, unseen] = [await barn.attach(to), await barn.attach(to)];
    await barn.remove(barn[parent], [seen]);
    expect(await barn.record(seen)).toMatchObject({ deleted: true });
    expect((await barn.record(unseen))?.fields).toMatchObject({
      horseId: barn.horseId,
      [parent]: null,
    });
    expect(await barn.storedFiles()).toBe(1);
  },
);

test("a deleted horse takes all its care's attachments", async () => {
  const { horseId, careId, attach, remove, storedFiles } = await stable();
  await attach({ careId });
  await remove(horseId);
  expect(await storedFiles()).toBe(0);
});

test('a file that arrives after its attachment was deleted is not kept', async () => {
  const { rider, careId, remove, send, storedFiles } = await stable();
  const id = await createRecord(rider, 'attachment', { format: 'pdf', careId });
  await remove(id);
  await send(id);
  expect(await storedFiles()).toBe(0);
});

test("an attachment to an entry that was deleted elsewhere becomes the horse's, and goes with it", async () => {
  const { horseId, careId, attach, remove, record, storedFiles } = await stable();
  await remove(careId);
  expect((await record(await attach({ careId })))?.fields).toMatchObject({ horseId, careId: null });
  expect(await storedFiles()).toBe(1);
  await remove(horseId);
  expect(await record(await attach({ careId }))).toMatchObject({ deleted: true });
  expect(await storedFiles()).toBe(0);
});

test('a visit with an attachment is not dropped as the repeat of another', async () => {
  const { rider, visit, attach, record } = await stable();
  const recordId = randomUUID();
  await attach({ careId: recordId });
  const changes = [{ id: randomUUID(), kind: 'care' as const, recordId, fields: visit }];
  await rider.call(recordsApi.push, { body: { changes } });
  expect(await record(recordId)).toMatchObject({ deleted: false });
});

test('undoing an import keeps a ride that has gained an attachment', async () => {
  const { rider, all, attach } = await stable();
  const log = 'Date,Horse\n2025-05-01,Atlas\n2025-05-02,Atlas\n';
  await rider.call(importsApi.importRides, { query: {}, file: log });
  await attach({ rideId: (await all()).at(-1)?.recordId });
  const [{ id = '' } = {}] = (await rider.call(importsApi.pastImports)).items;
  expect(await rider.call(importsApi.undoImport, { params: { id } })).toEqual({
    undone: 1,
    kept: 1,
  });
});
