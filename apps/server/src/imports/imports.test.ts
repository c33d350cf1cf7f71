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
/** Ids differ from one account to another. */
const withoutIds = (csv) => parse(csv, { bom: true }).map((row) => row.slice(0, -1));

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
    result: {
      discipline: 'barrel_racing',
      value: 15.423,
      penaltySec: 5,
      venue: '=Expo',
      placing: 3,
      winningSec: 15.1,
      divisionGapsSec: [0.5, 1, 2],
    },
    timing: { marksSec: [1.2, 5.36, 16.64], fps: 29.97 },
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
    ...[
      {},
      { title: 'Farrier', horseId: randomUUID() },
      {
        rideDate: '2099-01-01',
        result: { discipline: 'barrel_racing', value: null, noTime: true },
      },
      { result: { discipline: 'dressage', value: 7, test: 'First 1', placing: 1 } },
      { result: { discipline: 'barrel_racing', value: null, venue: 'Expo', division: 2 } },
    ].map((fields, n) => ({ kind: 'ride', fields: { rideDate: `2026-02-0${n + 1}`, ...fields } })),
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
  expect(rides.map((ride) => ride.note)).toEqual([...notes, '', '', '', '', '']);
  expect(await recordsOf(server.ctx, other.id, 'horse')).toHaveLength(1);
  expect(await send(other, csv)).toMatchObject({ newRides: 0, similarRows: 0 });
  expect(withoutIds(await exported(other))).toEqual(withoutIds(csv));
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
  expect(withoutIds(await exported(other))).toEqual(withoutIds(csv));
  expect(await send(rider, csv)).toMatchObject({ newRides: 0, newHorses: [] });

  // The namesakes change places, and with that their numbers.
  await change(
    rider,
    { ...horses[0], baseVersion: 1, fields: { retired: true } },
    { ...horses[1], baseVersion: 1, fields: { retired: false } },
  );
  expect(await send(rider, csv)).toMatchObject({ newRides: 0, newHorses: [] });
});

it('knows its own export after a horse is renamed or deleted', async () => {
  const rider = await server.user('rider');
  await send(rider, LOG);
  const csv = await exported(rider);
  const horses = await recordsOf(server.ctx, rider.id, 'horse');
  const [biscuit, juniper] = horses.sort((a, b) => a.name.localeCompare(b.name));
  const lost = (await ridesOf(rider)).find((ride) => ride.horseId === juniper.id);
  await change(
    rider,
    { kind: 'horse', recordId: juniper.id, baseVersion: 1, fields: { name: 'June' } },
    { kind: 'horse', recordId: biscuit.id, baseVersion: 1, deleted: true },
    { kind: 'ride', recordId: lost.id, baseVersion: 1, deleted: true },
  );
  expect(await send(rider, csv)).toMatchObject({ newRides: 1, similarRows: 0, newHorses: [] });
  expect((await ridesOf(rider)).filter((ride) => ride.horseId === juniper.id)).toHaveLength(2);
  expect(await send(rider, csv)).toMatchObject({ newRides: 0 });
});

const DIARY = [
  'Date,Horse,Type,Minutes,Notes',
  '2026-03-01,Juniper,Trail,45,Windy',
  '2026-03-03,Juniper,Lesson,60,',
  '2026-03-04,Juniper,Farrier,,',
  '2099-03-04,Biscuit,Show,,',
].join('\n');
const RIDES = DIARY.split('\n', 3).join('\n');

it.each([
  ['Windy', 'Windy day', { note: 'Windy day' }],
  [',60', ',50', { minutes: 50 }],
  ['03-03', '03-02', { rideDate: '2026-03-02' }],
  ['Juniper,Lesson', 'Jupiter,Lesson', { horseId: expect.any(String), type: 'lesson' }],
])('shows a row in which %s became %s for a decision', async (typo, fixed, fields) => {
  const rider = await server.user('rider');
  await send(rider, RIDES);
  const file = RIDES.replace(typo, fixed);
  const { similar, ...counts } = await send(rider, file);
  expect(counts).toMatchObject({ newRides: 0, duplicates: 2, similarRows: 1, newHorses: [] });
  expect(await send(rider, file, { similar: 'add', preview: true })).toMatchObject({ newRides: 1 });

  const choices = JSON.stringify({ [similar[0].key]: 'update' });
  expect(await send(rider, file, { choices })).toMatchObject({ newRides: 0, updatedRides: 1 });
  const rides = await ridesOf(rider);
  expect(rides.filter(({ version }) => version === 2)).toMatchObject([fields]);
  expect(await send(rider, file)).toMatchObject({ newRides: 0, similarRows: 0 });
});

it('offers a corrected venue, and keeps what the rider added to a result that it updates', async () => {
  const rider = await server.user('rider');
  const log = (run) => `Date,Horse,Venue,Run time\n2026-03-01,Dash,${run}`;
  await send(rider, log('Exop,17.482'));
  expect(await send(rider, log('Exop,17.482'))).toMatchObject({ similarRows: 0 });
  const update = { similar: 'update' };
  expect(await send(rider, log('Expo,17.482'), update)).toMatchObject({ updatedRides: 1 });
  const [{ id: recordId, result }] = await ridesOf(rider);
  const fields = { result: { ...result, placing: 2 } };
  await change(rider, { kind: 'ride', recordId, baseVersion: 2, fields });
  await send(rider, log('Expo,17.428'), update);
  expect(await ridesOf(rider)).toMatchObject([
    { result: { value: 17.428, venue: 'Expo', placing: 2 } },
  ]);
});

it("does not take a second horse's log, or the next month's, for the first", async () => {
  const rider = await server.user('rider');
  const log = (horse, ...days) =>
    `Date,Horse,Minutes\n${days.map((day) => `2026-03-${day},${horse},45`).join('\n')}`;
  await send(rider, log('Juniper', 10, 11, 12, 13));
  expect(await send(rider, log('Biscuit', 10, 11))).toMatchObject({ newRides: 2 });
  expect(await send(rider, log('Juniper', 12, 13, 14, 15))).toMatchObject({ newRides: 2 });
});

it('saves nothing from unknown headings until the columns are matched', async () => {
  const rider = await server.user('rider');
  const log = 'Päivä;Hevonen\n2026-03-14;Tähti';
  await expect(send(rider, log)).rejects.toMatchObject({ code: 'import_match_columns' });
  await expect(send(rider, log, { columns: '{' })).rejects.toMatchObject({ status: 400 });
  const columns = JSON.stringify({ Hevonen: 'horse' });
  expect(await send(rider, log, { columns })).toMatchObject({ newRides: 1, newHorses: ['Tähti'] });
});

it('undoes an import, apart from what has changed since', async () => {
  const [rider, other] = [await server.user('rider'), await server.user('rider')];
  const past = async () => (await rider.call(importsApi.pastImports)).items;
  const undo = ({ id }, who = rider) => who.call(importsApi.undoImport, { params: { id } });
  const all = (kind) => recordsOf(server.ctx, rider.id, kind);
  expect(await send(rider, DIARY, { fileName: 'diary.csv' })).toMatchObject({
    newCare: 1,
    newPlans: 1,
  });
  expect(await send(rider, DIARY)).toMatchObject({ newRides: 0, newCare: 0, newPlans: 0 });
  await send(rider, DIARY.replace('Windy', 'Calm'), { similar: 'update' });
  const [second, first] = await past();
  expect([second, first]).toMatchObject([
    { added: 0, updated: 1 },
    { added: 4, fileName: 'diary.csv' },
  ]);

  await expect(undo(first, other)).rejects.toMatchObject({ status: 404 });
  expect(await undo(second)).toEqual({ undone: 1, kept: 0 });
  expect(await undo(first)).toEqual({ undone: 3, kept: 1 });
  await expect(undo(first)).rejects.toMatchObject({ status: 404 });
  expect(await all('ride')).toMatchObject([{ note: 'Windy' }]);
  expect(await all('horse')).toMatchObject([{ name: 'Juniper' }]);
  expect([...(await all('care')), ...(await all('plan')), ...(await past())]).toEqual([]);
  expect(await send(rider, DIARY)).toMatchObject({ newRides: 1, newCare: 1, newPlans: 1 });
});

it('refuses a file over the limit by name', async () => {
  const rider = await server.user('rider');
  await expect(send(rider, new Uint8Array(MAX_IMPORT_BYTES + 1))).rejects.toMatchObject({
    status: 413,
    details: { megabytes: 20 },
  });
});
