import { randomUUID } from 'node:crypto';
import { accountsApi } from '@railside/domain/accounts';
import { archiveApi } from '@railside/domain/archive';
import { importsApi } from '@railside/domain/imports';
import { lessonsApi } from '@railside/domain/lessons';
import { mediaApi } from '@railside/domain/media';
import { journalSharesApi, studentsApi } from '@railside/domain/students';
import { threadsApi } from '@railside/domain/threads';
import { expect, test } from 'vitest';
import { demoPdf } from '../demo/papers.ts';
import { providerProfiles } from '../providers/tables.ts';
import { archiveUrl, openArchive } from '../testing/archive.ts';
import type { Client } from '../testing/client.ts';
import { TEST_SUMMARY, testCritique } from '../testing/critiques.ts';
import { deepPng } from '../testing/images.ts';
import { testLesson } from '../testing/lessons.ts';
import { AWKWARD_TEXT } from '../testing/market.ts';
import { download, playableRide, sha256, storedHash } from '../testing/media.ts';
import { testProvider } from '../testing/providers.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer();
const rider = await server.user('rider', { credits: 100 });
const coach = await testProvider(server);
await rider.call(accountsApi.changeProfile, { body: { timezone: 'Asia/Tokyo' } });
const addPhoto = async (user: Client) =>
  (await user.call(mediaApi.addPhoto, { query: {}, file: deepPng(8, 8) })).key;

const horseId = await createRecord(rider, 'horse', {
  name: 'Señor: "Q"?',
  photoKey: await addPhoto(rider),
});
await createRecord(rider, 'horse', { name: 'Borrowed', photoKey: await addPhoto(coach) });
const care = {
  horseId,
  type: 'vet',
  careDate: '2026-03-01',
  note: AWKWARD_TEXT,
  cost: 85.5,
} as const;
const careId = await createRecord(rider, 'care', care);
const ride = await playableRide(server, rider, {
  horseId,
  title: '../../x',
});
const pdf = demoPdf(['Coggins']);
const attachmentIds: string[] = [];
for (const [name, to] of [
  ['Coggins', { careId }],
  ['COGGINS', { careId }],
  ['Sheet', { rideId: ride.id }],
] as const) {
  await server.advance(1);
  const key = await createRecord(rider, 'attachment', { ...to, horseId, format: 'pdf', name });
  await rider.call(mediaApi.addDocument, { query: { key }, file: pdf });
  attachmentIds.push(key);
}

const certificate = await coach.call(mediaApi.addDocument, { query: {}, file: pdf });
await server.ctx.db
  .update(providerProfiles)
  .set({ certificates: [{ ...certificate, name: 'NRHA.pdf' }], checks: 'Phoned a referee' });
await testCritique({ rider, provider: coach, rideId: ride.id }, 'delivered');
const lesson = await testLesson(server, rider, coach, { horseId, arenaAddress: '12 Secret Lane' });
await coach.call(lessonsApi.saveNote, {
  params: { id: lesson.id, noteId: randomUUID() },
  body: { atSec: 60, kind: 'fix', text: 'Not sent yet' },
});
await coach.call(studentsApi.addNote, {
  params: { userId: rider.id, noteId: randomUUID() },
  body: { text: 'Nervous at shows', writtenAt: '2026-05-04T10:00:00.000Z' },
});
await rider.call(journalSharesApi.share, { params: { horseId, providerId: coach.id } });
await coach.call(threadsApi.send, {
  params: { userId: rider.id },
  body: { id: randomUUID(), text: '@SUM(A1)' },
});

const archiveOf = async (user: Client, videos?: string) =>
  openArchive(await (await fetch(await archiveUrl(server, user, videos))).bytes());
const [own, coachs] = [await archiveOf(rider), await archiveOf(coach)];
const VIDEO = 'Videos/Señor Q/2026-05-04 .. .. x.mp4';

test("a rider's files have names that are safe and differ, and their own bytes", async () => {
  expect(own.sheet('Files').map(({ File }) => File)).toEqual([
    'Photos/Señor Q.jpg',
    'Attachments/Señor Q/2026-03-01 Coggins.pdf',
    'Attachments/Señor Q/2026-03-01 COGGINS (2).pdf',
    'Attachments/Señor Q/2026-05-04 Sheet.pdf',
    expect.stringMatching(/^Critique voices.2026-05-04 .+\.m4a$/),
    VIDEO,
  ]);
  expect(own.files['Attachments/Señor Q/2026-03-01 Coggins.pdf']).toEqual(pdf);
  expect(sha256(own.files[VIDEO] ?? pdf)).toBe(await storedHash(rider, ride.id));
});

test('its spreadsheets hold the records, run no formula, and keep their owner’s time', () => {
  expect(own.sheet('Care')).toMatchObject([{ Cost: '85.5', Notes: `'${AWKWARD_TEXT}` }]);
  expect(own.sheet('Critiques')).toMatchObject([{ Summary: TEST_SUMMARY, 'Railside ID': ride.id }]);
  expect(own.sheet('Lessons')).toMatchObject([{ Arena: '12 Secret Lane' }]);
  const inTokyo = new Date(+server.clock.now() + 9 * 3_600_000)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
  expect(own.sheet('Messages')).toMatchObject([{ Message: "'@SUM(A1)", Sent: inTokyo }]);
  expect(
    own.sheet('Credits').map(({ Entry, Available, Held }) => [Entry, Available, Held].join()),
  ).toEqual(['topup,100,0', 'hold,80,20', 'capture,80,0', 'hold,40,40']);
  expect(JSON.parse(new TextDecoder().decode(own.files['Journal.json']))).toContainEqual(
    expect.objectContaining({ kind: 'care', id: careId, ...care }),
  );
});

test('its ride log is the export that an import reads back', async () => {
  const exported = await rider.send(importsApi.exportRides, { query: {} });
  expect(own.files['Rides.csv']).toEqual(await exported.bytes());
});

test("neither side gets what is the other's, or any secret", () => {
  for (const theirs of ['Nervous at shows', 'Not sent yet', coach.session.user.email]) {
    expect([coachs.allText.includes(theirs), own.allText.includes(theirs)]).toEqual([true, false]);
  }
  for (const theirs of ['Secret Lane', 'Coggins', 'leaning forward', rider.session.user.email]) {
    expect([own.allText.includes(theirs), coachs.allText.includes(theirs)]).toEqual([true, false]);
  }
  expect(coachs.sheet('Files')).toMatchObject([
    { File: 'Certificates/NRHA.pdf' },
    { File: 'Other files/photo.jpg' },
  ]);
  for (const secret of [
    'argon2',
    'Phoned a referee',
    lesson.roomName,
    rider.session.refreshToken,
  ]) {
    expect(own.allText + coachs.allText).not.toContain(secret);
  }
});

test('a coach with the critique, the lesson and the journal can open no attachment', async () => {
  for (const key of attachmentIds)
    await expect(download(coach, key)).rejects.toMatchObject({ status: 404 });
});

test('videos can be left out, or taken by year', async () => {
  const holdsVideo = async (videos: string) => VIDEO in (await archiveOf(rider, videos)).files;
  expect([await holdsVideo('none'), await holdsVideo('2025'), await holdsVideo('2026')]).toEqual([
    false,
    false,
    true,
  ]);
  expect((await rider.call(archiveApi.size)).videoYears).toEqual([
    { year: '2026', bytes: own.files[VIDEO]?.length },
  ]);
});
