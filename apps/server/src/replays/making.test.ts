import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, MINUTE, SECOND } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { mediaApi } from '@railside/domain/media';
import { notificationsApi } from '@railside/domain/notifications';
import { readPiece, writePiece } from '@railside/domain/pieces';
import { recordsApi } from '@railside/domain/records';
import { replaysApi } from '@railside/domain/replays';
import { safetyApi } from '@railside/domain/safety';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { removeAccount } from '../accounts/deletion.ts';
import { createBackup } from '../backup/create.ts';
import { MEDIA } from '../backup/folder.ts';
import { refundLesson } from '../lessons/index.ts';
import { makeCloseUp } from '../media/closeups/making.ts';
import { runFfmpeg, runFfprobe } from '../media/index.ts';
import { media } from '../media/tables.ts';
import { findRecord } from '../records/index.ts';
import { frameNumber, testClip } from '../testing/clips.ts';
import { attend } from '../testing/lessons.ts';
import { decideOn } from '../testing/market.ts';
import { download, uploadVideo } from '../testing/media.ts';
import { createRecord } from '../testing/records.ts';
import {
  agreedLesson,
  briefPieces,
  hangUp,
  readyReplay,
  replayReady,
  sendPieces,
  testPieces,
} from '../testing/replays.ts';
import type { Booked } from '../testing/rooms.ts';
import { startTestServer, type TestServer } from '../testing/server.ts';
import { piecesOf } from './rows.ts';

let server: TestServer;
let pieces: Uint8Array<ArrayBuffer>[];
let brief: Uint8Array<ArrayBuffer>[];
beforeAll(async () => {
  server = await startTestServer({ skipping: [makeCloseUp] });
  pieces = await testPieces(2);
  brief = await briefPieces();
});

const of = ({ lesson }: Booked) => ({ params: { id: lesson.id } });
const stateFor = async (booked: Booked, who: 'rider' | 'provider' = 'rider') =>
  (await booked[who].call(replaysApi.get, of(booked))).state;
const rideIdOf = async (booked: Booked) =>
  (await booked.rider.call(lessonsApi.get, of(booked))).rideId ?? '';
const filesOf = ({ rider }: Booked) => server.ctx.db.$count(media, eq(media.ownerId, rider.id));
const linkStatus = async (viewer: Booked['rider'], key: string) =>
  (await viewer.send(mediaApi.link, { params: { key }, query: {} })).status;

async function deleteRide({ rider }: Booked, recordId: string): Promise<void> {
  const { version } = await rider.call(recordsApi.ride, { params: { id: recordId } });
  const change = { id: randomUUID(), kind: 'ride', recordId, baseVersion: version } as const;
  await rider.call(recordsApi.push, { body: { changes: [{ ...change, deleted: true }] } });
}

/** The number in each frame of a playback copy, at 30 a second, and what its tracks are. */
function watch({ rider }: Booked, videoKey: string) {
  return server.ctx.blobs.withScratch(async (folder) => {
    const [path, raw] = [join(folder, 'copy.mp4'), join(folder, 'frames')];
    await writeFile(path, await download(rider, videoKey));
    const run = { inputs: [path], timeoutMs: MINUTE };
    const filters = 'fps=30,crop=iw:ih/20:0:0,scale=32:2,format=gray';
    await runFfmpeg({ ...run, args: ['-vf', filters, '-f', 'rawvideo', raw] });
    const pixels = await readFile(raw);
    const entries = ['-show_entries', 'stream=codec_name,start_time,duration', '-of', 'csv=p=0'];
    return {
      frames: Array.from({ length: pixels.length / 64 }, (_, frame) =>
        frameNumber((x) => pixels[frame * 64 + Math.floor(x * 32)] ?? 0),
      ),
      tracks: (await runFfprobe({ ...run, args: entries })).trim().split('\n'),
    };
  });
}

const numbered = (from: number, to: number) =>
  Array.from({ length: to - from }, (_, n) => from + n);

test("the pieces become the video of the lesson's ride, with each mark on its frame", async () => {
  const booked = await agreedLesson(server);
  const { rider, provider, lesson } = booked;
  await sendPieces(booked, 100, pieces.slice(1));
  await sendPieces(booked, 20, pieces.slice(0, 1));
  for (const atSec of [22, 60, 101]) {
    const params = { id: lesson.id, noteId: randomUUID() };
    await provider.call(lessonsApi.saveNote, { params, body: { atSec, kind: 'good', text: '' } });
  }
  await server.advance(MINUTE);
  expect(await stateFor(booked)).toBe('recording');

  await hangUp(server, booked);
  expect(await stateFor(booked)).toBe('preparing');
  const { video, marks } = await replayReady(server, booked);
  expect(marks.map((mark) => mark.video)).toEqual([
    { fromSec: 0, atSec: 2, toSec: 3.2 },
    null,
    { fromSec: 3.2, atSec: 4.2, toSec: 6.4 },
  ]);
  expect(await watch(booked, video.videoKey)).toEqual({
    frames: numbered(0, 192),
    tracks: ['h264,0.000000,6.400000', 'aac,0.000000,6.400000'],
  });
  const ride = await rider.call(recordsApi.ride, { params: { id: await rideIdOf(booked) } });
  expect(ride).toMatchObject({ videoKey: video.videoKey, playable: true, durationSec: 6 });
  expect(ride).toMatchObject({ replay: true, lessonId: lesson.id, minutes: 16 });
  const files = await server.ctx.db.select().from(media).where(eq(media.ownerId, rider.id));
  expect(files.map(({ kind }) => kind)).not.toContain('piece');
});

test('pieces that come late are joined in, a late stop takes some out, and the rider is told once', async () => {
  const booked = await agreedLesson(server);
  const { rider, lesson } = booked;
  await sendPieces(booked, 100, pieces.slice(1));
  await hangUp(server, booked);
  const { video: first } = await replayReady(server, booked);
  const bookmarkId = await createRecord(rider, 'bookmark', { rideId: first.rideId, atSec: 1 });

  await server.advance(2 * DAY);
  await sendPieces(booked, 20, pieces.slice(0, 1));
  const { video: second } = await replayReady(server, booked, first.videoKey);
  expect((await watch(booked, second.videoKey)).frames).toEqual(numbered(0, 192));
  expect(await linkStatus(rider, first.videoKey)).toBe(404);
  const bookmark = await findRecord(server.ctx, rider.id, 'bookmark', bookmarkId);
  expect(bookmark?.atSec).toBeCloseTo(4.2);

  const body = { at: +lesson.startAt + 50 * SECOND };
  await booked.provider.call(replaysApi.stop, { ...of(booked), body: { ...body, side: 'rider' } });
  expect(await piecesOf(server.ctx, lesson.id)).toHaveLength(2);
  await rider.call(replaysApi.stop, { ...of(booked), body });
  const { video: third } = await replayReady(server, booked, second.videoKey);
  expect((await watch(booked, third.videoKey)).frames).toEqual(numbered(0, 96));

  const { items } = await rider.call(notificationsApi.list, { query: {} });
  expect(items.filter(({ title }) => title.includes('replay'))).toHaveLength(1);
});

test('short pieces and dropped frames leave the picture with its sound', async () => {
  const [first, second] = await Promise.all(pieces.map(readPiece));
  if (!first || !second) throw new Error('The clip is too short.');
  // 0.43 s, which is not a whole number of frames, and with only its first frame.
  const still = { ...first, frames: first.frames.slice(0, 1), sound: first.sound.slice(0, 20) };
  const booked = await agreedLesson(server);
  await sendPieces(booked, 0, [...Array(10).fill(await writePiece(still)), pieces[1]]);
  await hangUp(server, booked);
  const { frames } = await watch(booked, (await replayReady(server, booked)).video.videoKey);
  expect(frames).toEqual([...Array(128).fill(0), ...numbered(96, 192)]);
});

test('a coach who changes browsers still leaves one video', async () => {
  const booked = await agreedLesson(server);
  const larger = await briefPieces({ width: 1920, height: 1080 });
  await sendPieces(booked, 0, [...larger, ...pieces.slice(1)]);
  await hangUp(server, booked);
  const { frames } = await watch(booked, (await replayReady(server, booked)).video.videoKey);
  expect(frames.length).toBeGreaterThanOrEqual(15 + 96);
  // ffmpeg repeats a frame where the size changes.
  expect(frames.slice(0, 14)).toEqual(numbered(0, 14));
  expect(frames.slice(-90)).toEqual(numbered(102, 192));
  expect(frames.indexOf(150) - (15 + 150 - 96)).toBeLessThanOrEqual(1);
});

test("the rider's own video stays, and the replay gets a ride beside it", async () => {
  const booked = await agreedLesson(server);
  await hangUp(server, booked);
  const own = await rideIdOf(booked);
  await uploadVideo(booked.rider, own, await testClip({ seconds: 2 }));
  await sendPieces(booked, 0, brief);
  const { video } = await replayReady(server, booked);
  const ride = (id: string) => booked.rider.call(recordsApi.ride, { params: { id } });
  expect(await ride(own)).toMatchObject({ durationSec: 2 });
  expect(await ride(video.rideId)).toMatchObject({ replay: true, lessonId: booked.lesson.id });
  expect((await ride(video.rideId)).minutes).toBeUndefined();
});

test('a short lesson gets a ride for its replay, and one without talk keeps nothing', async () => {
  const [short, silent] = [await agreedLesson(server), await agreedLesson(server)];
  for (const booked of [short, silent]) {
    await sendPieces(booked, 0, brief);
    const stay = { from: 0, to: 3, voice: booked === short, exit: 'leave' } as const;
    await attend(server, booked.lesson, { seats: ['camera', 'coach'], ...stay });
  }
  await server.advance(20 * MINUTE);
  expect((await replayReady(server, short)).video.rideId).toBe(await rideIdOf(short));
  expect(await stateFor(silent)).toBe('none');
  await server.advance(DAY);
  expect([await filesOf(silent), await rideIdOf(silent)]).toEqual([0, '']);
});

test('a lesson that is ended early has its replay at once, and a longer one if they call again', async () => {
  const booked = await agreedLesson(server, 8);
  const { rider, lesson } = booked;
  const talk = (from: number, to: number) =>
    attend(server, lesson, { seats: ['camera', 'coach'], from, to, voice: true, exit: 'end' });
  const notes = async () => (await rider.call(lessonsApi.notes, of(booked))).items;
  await sendPieces(booked, 0, brief);
  await booked.provider.call(lessonsApi.saveNote, {
    params: { id: lesson.id, noteId: randomUUID() },
    body: { atSec: 0, kind: 'good', text: '' },
  });
  await server.advance(0);
  expect(await notes()).toEqual([]);
  await talk(0, 3);
  await server.advance(14 * SECOND);
  expect([await stateFor(booked), await rideIdOf(booked)]).toEqual(['preparing', '']);
  await server.advance(SECOND);
  const { video: first } = await replayReady(server, booked);
  expect(await rider.call(lessonsApi.get, of(booked))).toMatchObject({ reason: null });
  expect(await notes()).toHaveLength(1);

  await sendPieces(booked, 300, brief);
  await talk(4, 8);
  await server.advance(30 * MINUTE);
  const { video } = await replayReady(server, booked, first.videoKey);
  expect(video).toMatchObject({ rideId: await rideIdOf(booked), durationSec: 1.024 });
  const ride = await rider.call(recordsApi.ride, { params: { id: first.rideId } });
  expect(ride).toMatchObject({ videoKey: video.videoKey, minutes: 7 });
});

test('the rider can delete the replay and keep the ride, and late pieces do not bring it back', async () => {
  const booked = await readyReplay(server);
  const { rideId } = booked.replay.video;
  await booked.rider.call(replaysApi.remove, of(booked));
  await booked.rider.call(replaysApi.remove, of(booked));
  await expect(sendPieces(booked, 60, brief)).rejects.toMatchObject({ code: 'piece_not_kept' });
  expect([await stateFor(booked), await filesOf(booked)]).toEqual(['deleted', 0]);
  const ride = await booked.rider.call(recordsApi.ride, { params: { id: rideId } });
  expect(ride).toMatchObject({ videoKey: null, playable: false, replay: false, minutes: 16 });
  await uploadVideo(booked.rider, rideId, await testClip({ seconds: 1 }));
});

test('deleting the ride deletes the replay, before it is made or after', async () => {
  const made = await readyReplay(server);
  const waiting = await agreedLesson(server);
  await sendPieces(waiting, 0, brief);
  await hangUp(server, waiting);
  for (const booked of [made, waiting]) await deleteRide(booked, await rideIdOf(booked));
  await server.advance(0);
  for (const booked of [made, waiting]) {
    expect([await stateFor(booked), await filesOf(booked)]).toEqual(['deleted', 0]);
  }
});

test('the coach can watch for 14 days, and strangers never', async () => {
  const booked = await readyReplay(server);
  const { videoKey, coachUntil } = booked.replay.video;
  for (const role of ['rider', 'provider'] as const) {
    expect(await linkStatus(await server.user(role), videoKey)).toBe(404);
  }
  server.clock.set(new Date(Date.parse(coachUntil) - 1));
  expect(await linkStatus(booked.provider, videoKey)).toBe(200);
  await server.advance(1);
  expect(await linkStatus(booked.provider, videoKey)).toBe(404);
  expect([await stateFor(booked, 'provider'), await stateFor(booked)]).toEqual(['closed', 'ready']);
});

test.each<[string, (booked: Booked) => Promise<unknown>]>([
  ['block', ({ rider, provider }) => rider.call(safetyApi.block, { params: { id: provider.id } })],
  ['suspension', async ({ provider }) => decideOn(await server.user('admin'), provider, 'suspend')],
  ['refund', ({ lesson }) => refundLesson(server.ctx, lesson.id)],
])("a %s ends the coach's access, and the rider keeps the replay", async (_, happen) => {
  const booked = await readyReplay(server);
  await happen(booked);
  expect(await linkStatus(booked.provider, booked.replay.video.videoKey)).toBe(404);
  expect([await stateFor(booked, 'provider'), await stateFor(booked)]).toEqual(['closed', 'ready']);
});

test("a replay and its pieces go with the rider's account, and outlast the coach's", async () => {
  const made = await readyReplay(server);
  await sendPieces(made, 60, brief);
  const leave = (user: Booked['rider']) => removeAccount(server.ctx, user.session.user);
  await leave(made.provider);
  expect((await replayReady(server, made, made.replay.video.videoKey)).video.durationSec).toBe(
    1.024,
  );

  const underWay = await agreedLesson(server);
  await sendPieces(underWay, 0, brief);
  for (const booked of [made, underWay]) {
    await leave(booked.rider);
    expect([await filesOf(booked), await piecesOf(server.ctx, booked.lesson.id)]).toEqual([0, []]);
  }
  await expect(sendPieces(underWay, 60, brief)).rejects.toMatchObject({ code: 'piece_not_kept' });
});

test('a backup holds the pieces that wait', async () => {
  const booked = await agreedLesson(server);
  await sendPieces(booked, 0, brief);
  const { ctx } = server;
  const [file] = await ctx.db.select().from(media).where(eq(media.ownerId, booked.rider.id));
  const saved = await ctx.blobs.withScratch(async (folder) => {
    await createBackup({ databaseUrl: ctx.config.DATABASE_URL ?? '', blobs: ctx.blobs }, folder);
    return readFile(join(folder, MEDIA, file?.blobKey ?? ''));
  });
  expect([new Uint8Array(saved)]).toEqual(brief);
});
