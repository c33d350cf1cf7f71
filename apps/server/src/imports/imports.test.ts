import { randomUUID } from 'node:crypto';
import { MAX_IMPORT_BYTES, importsApi } from '@railside/domain/imports';
import { recordsApi } from '@railside/domain/records';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { recordsOf } from '../records/index.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer();
const LOG =
  'Date,Horse,Minutes\n2026-03-14,Juniper,45\n2026-03-14,juniper,45\n2026-03-15,Biscuit,30\nnever,Biscuit,30';

const send = (rider, file, query = {}) => rider.call(importsApi.importRides, { query, file });
const ridesOf = (rider) => recordsOf(server.ctx, rider.id, 'ride');
const change = (rider, ...changes) =>
  rider.call(recordsApi.push, {
    body: {
      changes: changes.map((each) => ({ id: randomUUID(), recordId: randomUUID(), ...each })),
    },
  });
const exported = async (rider) =>
  Buffer.from(await (await rider.send(importsApi.exportRides, { query: {} })).arrayBuffer());

it('previews without saving, then adds the rides to known and new horses', async () => {
  const rider = await server.user('rider');
  const recordId = randomUUID();
  await change(rider, { kind: 'horse', recordId, fields: { name: 'JUNIPER' } });
  const preview = await send(rider, LOG, { preview: true });
  expect(preview).toMatchObject({ newRides: 3, newHorses: ['Biscuit'], problems: [{ row: 5 }] });
  expect(await ridesOf(rider)).toEqual([]);
  expect(await send(rider, LOG)).toEqual(preview);
  expect((await ridesOf(rider)).filter((ride) => ride.horseId === recordId)).toHaveLength(2);
});

it('adds nothing the second time, even at once or after an edit, but brings back a deleted ride', async () => {
  const rider = await server.user('rider');
  const both = await Promise.all([send(rider, LOG), send(rider, LOG)]);
  expect(both.map((report) => report.newRides).sort()).toEqual([0, 3]);
  const [edited, removed] = await ridesOf(rider);
  await change(rider, {
    kind: 'ride',
    recordId: edited.id,
    baseVersion: 1,
    fields: { note: 'Edited' },
  });
  expect(await send(rider, LOG)).toMatchObject({ newRides: 0, duplicates: 3, newHorses: [] });
  await change(rider, { kind: 'ride', recordId: removed.id, baseVersion: 1, deleted: true });
  expect(await send(rider, LOG)).toMatchObject({ newRides: 1 });
  expect(await send(rider, LOG)).toMatchObject({ newRides: 0 });
  expect(await ridesOf(rider)).toHaveLength(3);
});

it('saves nothing until the order of an ambiguous date is chosen', async () => {
  const rider = await server.user('rider');
  const log = 'Date\n2026-03-14\n01/02/2026';
  await expect(send(rider, log)).rejects.toMatchObject({
    status: 422,
    code: 'import_ambiguous_dates',
  });
  expect(await ridesOf(rider)).toEqual([]);
  expect((await send(rider, log, { dateOrder: 'dmy' })).rides[1].rideDate).toBe('2026-02-01');
});

it('exports rides that stay text in a spreadsheet and import back whole', async () => {
  const [rider, other] = [await server.user('rider'), await server.user('rider')];
  const horseId = randomUUID();
  const full = {
    rideDate: '2026-01-02',
    type: 'show',
    title: '+1 clear',
    minutes: 3,
    feel: 5,
    exercises: ['rate', 'full_runs'],
    result: { discipline: 'barrel_racing', value: 15.423, penaltySec: 5 },
  };
  const notes = [
    '=SUM(A1)',
    "'=quoted",
    '@home; "wet", 🐴\n- two lines',
    '"Whoa"\na,b,c,d,e,f,g,h,i,j,k',
    'Total',
  ];
  await change(
    rider,
    { kind: 'horse', recordId: horseId, fields: { name: '=Señor' } },
    ...notes.map((note, n) => ({
      kind: 'ride',
      fields: { ...full, rideDate: `2026-01-0${n + 1}`, horseId, note },
    })),
    { kind: 'ride', fields: { rideDate: '2026-02-01' } },
  );
  const csv = await exported(rider);
  expect(
    parse(csv, { bom: true })
      .flat()
      .filter((cell) => /^[=+\-@]/.test(cell)),
  ).toEqual([]);
  expect(await send(rider, csv)).toMatchObject({ newRides: 0, problems: [] });
  const { rides } = await send(other, csv);
  expect(rides[1]).toMatchObject({ ...full, horseName: '=Señor' });
  expect(rides.map((ride) => ride.note)).toEqual([...notes, '']);
  expect(await exported(other)).toEqual(csv);
});

it('keeps horses that share a name apart, in the export and back', async () => {
  const [rider, other] = [await server.user('rider'), await server.user('rider')];
  const long = 'L'.repeat(40);
  const horses = [
    { name: 'Juniper' },
    { name: 'juniper', retired: true },
    { name: 'Juniper (2)' },
    { name: long },
    { name: long, retired: true },
  ].map((fields) => ({ kind: 'horse', recordId: randomUUID(), fields }));
  const rides = horses.map(({ recordId: horseId }, n) => ({
    kind: 'ride',
    fields: { horseId, rideDate: `2026-01-0${n + 1}` },
  }));
  await change(rider, ...horses, ...rides);
  const csv = await exported(rider);
  expect(await send(other, csv)).toMatchObject({
    newHorses: ['Juniper', 'juniper (3)', 'Juniper (2)', long, `${long.slice(4)} (2)`],
    problems: [],
  });
  expect(await exported(other)).toEqual(csv);
  expect(await send(rider, csv)).toMatchObject({ newRides: 0, newHorses: [] });

  // The namesakes change places, and with that their numbers.
  await change(
    rider,
    { ...horses[0], baseVersion: 1, fields: { retired: true } },
    { ...horses[1], baseVersion: 1, fields: { retired: false } },
  );
  expect(await send(rider, csv)).toMatchObject({ newRides: 0, newHorses: [] });
});

it('refuses a file over the limit by name', async () => {
  const rider = await server.user('rider');
  await expect(send(rider, new Uint8Array(MAX_IMPORT_BYTES + 1))).rejects.toMatchObject({
    status: 413,
    details: { megabytes: 20 },
  });
});
