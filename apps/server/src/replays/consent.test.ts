import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { MINUTE, SECOND } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { mediaApi } from '@railside/domain/media';
import { readPiece, writePiece } from '@railside/domain/pieces';
import { replaysApi } from '@railside/domain/replays';
import { safetyApi } from '@railside/domain/safety';
import { beforeAll, expect, test } from 'vitest';
import { testClip } from '../testing/clips.ts';
import { openAllHours } from '../testing/lessons.ts';
import { agreedLesson, PIECE_MS, sendPieces, testPieces } from '../testing/replays.ts';
import { bookedPair, knock, type Booked } from '../testing/rooms.ts';
import { startTestServer, type TestServer } from '../testing/server.ts';
import { piecesOf } from './rows.ts';

let server: TestServer;
let piece: Uint8Array<ArrayBuffer>;
beforeAll(async () => {
  server = await startTestServer();
  [piece = new Uint8Array()] = await testPieces(2);
});

const NOT_KEPT = { status: 409, code: 'piece_not_kept' };
const ALLOWED = { body: { allowed: true, canRecord: true } };
const of = ({ lesson }: Booked) => ({ params: { id: lesson.id } });
const seenBy = (booked: Booked) => booked.rider.call(replaysApi.get, of(booked));
const secondsKept = async ({ lesson }: Booked) =>
  (await piecesOf(server.ctx, lesson.id)).map(({ from }) => (from - +lesson.startAt) / SECOND);

/** Lets ten seconds pass, and sends a piece of them. */
async function recordNow(booked: Booked): Promise<void> {
  const sec = (+server.clock.now() - +booked.lesson.startAt) / SECOND + 1;
  await server.advance(10 * SECOND);
  await sendPieces(booked, sec, [piece]);
}

test('nothing is kept until both have agreed, nor from before they did', async () => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const { rider, provider } = booked;
  expect(await provider.call(replaysApi.settings)).toMatchObject({ allowed: false });
  await expect(recordNow(booked)).rejects.toMatchObject(NOT_KEPT);

  const asked = await rider.call(replaysApi.agree, of(booked));
  expect(asked).toMatchObject({ asked: true, outlook: 'not_allowed', agreedSince: null });
  await provider.call(replaysApi.agree, of(booked));
  await expect(recordNow(booked)).rejects.toMatchObject(NOT_KEPT);

  await provider.call(replaysApi.setSettings, ALLOWED);
  const agreedSince = +server.clock.now();
  expect(await seenBy(booked)).toMatchObject({ outlook: 'expected', agreedSince, state: 'none' });
  await recordNow(booked);
  await expect(sendPieces(booked, 5, [piece])).rejects.toMatchObject(NOT_KEPT);
  expect(await secondsKept(booked)).toEqual([21]);
  expect(await seenBy(booked)).toMatchObject({ state: 'recording' });
});

test('a rider asks when booking, and is told what to expect', async () => {
  const { rider, provider } = await bookedPair(server);
  const outlook = async () =>
    (await rider.call(replaysApi.outlook, { params: { id: provider.id } })).outlook;
  expect(await outlook()).toBe('not_allowed');
  await provider.call(replaysApi.setSettings, { body: { allowed: true, canRecord: false } });
  expect(await outlook()).toBe('no_recorder');

  await openAllHours(provider);
  const query = { limit: 1 };
  const { items } = await rider.call(lessonsApi.slots, { params: { id: provider.id }, query });
  const body = { providerId: provider.id, startAt: items[0] ?? '', durationMin: 30 as const };
  const { id } = await rider.call(lessonsApi.book, { body: { ...body, replay: true } });
  expect(await provider.call(replaysApi.get, { params: { id } })).toMatchObject({ asked: true });
  const withdrawn = await rider.call(replaysApi.stop, { params: { id }, body: {} });
  expect(withdrawn).toMatchObject({ asked: false, agreedSince: null });
});

test('the device that a coach joins from decides what riders expect', async () => {
  const booked = await agreedLesson(server, 1);
  const { roomName } = booked.lesson;
  for (const [replay, outlook] of [
    ['shows', 'no_recorder'],
    ['records', 'expected'],
  ] as const) {
    await (await knock(server.url, booked.provider, { roomName, replay })).next('joined');
    expect(await seenBy(booked)).toMatchObject({ outlook });
  }
});

test.each(['rider', 'provider'] as const)('the %s can stop it, and start it again', async (who) => {
  const booked = await agreedLesson(server, 1);
  await booked[who].call(replaysApi.stop, { ...of(booked), body: {} });
  await server.advance(1);
  await booked[who === 'rider' ? 'provider' : 'rider'].call(replaysApi.agree, of(booked));
  await expect(recordNow(booked)).rejects.toMatchObject(NOT_KEPT);
  const stopped = who === 'rider' ? { asked: false } : { asked: true, outlook: 'coach_stopped' };
  expect(await seenBy(booked)).toMatchObject({ ...stopped, agreedSince: null });

  await booked[who].call(replaysApi.agree, of(booked));
  await recordNow(booked);
});

test('a coach who stops allowing replays stops the one under way', async () => {
  const booked = await agreedLesson(server, 1);
  await booked.provider.call(replaysApi.setSettings, { body: { allowed: false, canRecord: true } });
  await expect(recordNow(booked)).rejects.toMatchObject(NOT_KEPT);
  await sendPieces(booked, 0, [piece]);
});

test('a stop that arrives late deletes what was sent after it was pressed', async () => {
  const booked = await agreedLesson(server, 1);
  await sendPieces(booked, 0, [piece, piece, piece]);
  const at = +booked.lesson.startAt + 5 * SECOND;
  await booked.rider.call(replaysApi.stop, { ...of(booked), body: { at } });
  expect(await secondsKept(booked)).toEqual([0]);
  expect(await booked.rider.call(mediaApi.storage)).toMatchObject({ usedBytes: piece.length });
});

test("a coach can pass on the rider's stop, which then only the rider can undo", async () => {
  const booked = await agreedLesson(server, 1);
  await booked.provider.call(replaysApi.stop, { ...of(booked), body: { side: 'rider' } });
  await server.advance(1);
  const after = await booked.provider.call(replaysApi.agree, of(booked));
  expect(after).toMatchObject({ asked: false, agreedSince: null });
});

test('a rider whose app cannot show a recording is not recorded', async () => {
  const booked = await agreedLesson(server, 1);
  const { roomName } = booked.lesson;
  await (await knock(server.url, booked.rider, { roomName, replay: 'shows' })).next('joined');
  await recordNow(booked);
  await (await knock(server.url, booked.rider, { roomName, seat: 'pocket' })).next('joined');
  await expect(recordNow(booked)).rejects.toMatchObject(NOT_KEPT);
  expect(await seenBy(booked)).toMatchObject({ asked: false });
});

test('a block ends the recording', async () => {
  const booked = await agreedLesson(server, 1);
  await booked.rider.call(safetyApi.block, { params: { id: booked.provider.id } });
  await expect(recordNow(booked)).rejects.toMatchObject(NOT_KEPT);
  expect(await seenBy(booked)).toMatchObject({ outlook: 'not_allowed', agreedSince: null });
});

test('a repeated piece is kept once, and a second tab cannot record the same time', async () => {
  const booked = await agreedLesson(server, 1);
  const from = +booked.lesson.startAt;
  const params = { id: booked.lesson.id, pieceId: randomUUID() };
  const send = () =>
    booked.provider.call(replaysApi.putPiece, {
      ...{ params, query: { from, to: from + PIECE_MS } },
      file: piece,
    });
  await Promise.all([send(), send()]);
  await expect(sendPieces(booked, 3, [piece])).rejects.toMatchObject(NOT_KEPT);
  expect(await secondsKept(booked)).toEqual([0]);
});

test('a file that is not a piece is refused, and nothing of it is kept', async () => {
  const booked = await agreedLesson(server, 1);
  const good = await readPiece(piece);
  const frames = good.frames.slice(1).map((frame) => ({ ...frame, key: true }));
  const files = [
    new Uint8Array(),
    piece.slice(0, 200),
    new Uint8Array(await readFile(await testClip({ seconds: 1 }))),
    new Uint8Array(await readFile(await testClip({ seconds: 1, extension: 'mkv' }))),
    await writePiece({ ...good, sound: [...good.sound, ...good.sound] }),
    await writePiece({ ...good, frames }),
  ];
  for (const file of files) {
    await expect(sendPieces(booked, 0, [file])).rejects.toMatchObject({ code: 'bad_piece' });
  }
  await expect(sendPieces(booked, 120, [piece])).rejects.toMatchObject({ code: 'bad_piece' });
  await expect(sendPieces(booked, -1, [piece])).rejects.toMatchObject(NOT_KEPT);
  expect(await booked.rider.call(mediaApi.storage)).toMatchObject({ usedBytes: 0 });
});

test("pieces count against the rider's storage, who is told beforehand", async () => {
  const gigabytes = String((1.5 * piece.length) / 2 ** 30);
  const environment = {
    RAILSIDE_STORAGE_GB: gigabytes,
    RAILSIDE_STORAGE_WITH_CREDITS_GB: gigabytes,
  };
  const small = await startTestServer({ environment });
  const booked = await agreedLesson(small, 1);
  expect(await seenBy(booked)).toMatchObject({ outlook: 'no_room' });
  const sending = sendPieces(booked, 0, [piece, piece]);
  await expect(sending).rejects.toMatchObject({ code: 'storage_full' });
  expect(await piecesOf(small.ctx, booked.lesson.id)).toHaveLength(1);
});

test('nobody can ask once the room has closed', async () => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  await server.advance(30 * MINUTE);
  const asking = booked.rider.call(replaysApi.agree, of(booked));
  await expect(asking).rejects.toMatchObject({ code: 'lesson_over' });
});
