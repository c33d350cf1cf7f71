import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { MINUTE, SECOND } from '@railside/domain/core';
import { readPiece, writePiece } from '@railside/domain/pieces';
import { PIECE_SEC, replaysApi, type Replay } from '@railside/domain/replays';
import { AS_RECORDED, cutIntoPieces } from '../demo/replayPieces.ts';
import { at } from '../demo/time.ts';
import { only } from '../platform/db/database.ts';
import { agree, setSettings } from '../replays/consent.ts';
import { testClip, type ClipOptions } from './clips.ts';
import { attend } from './lessons.ts';
import { bookedPair, type Booked } from './rooms.ts';

export const PIECE_MS = Math.round(PIECE_SEC * SECOND);

type Server = Parameters<typeof bookedPair>[0] & { advance(milliseconds: number): Promise<void> };

/** Pieces of a test clip, 96 numbered frames in each. */
export async function testPieces(
  count: number,
  options: ClipOptions = {},
): Promise<Uint8Array<ArrayBuffer>[]> {
  const seconds = count * PIECE_SEC + 0.1;
  return cutIntoPieces(
    await testClip({ seconds, width: 1280, height: 720, encode: AS_RECORDED, ...options }),
  );
}

/** One piece of half a second, for a test that needs no more and should not wait for more to be copied. */
export async function briefPieces(options?: ClipOptions): Promise<Uint8Array<ArrayBuffer>[]> {
  const footage = await readPiece(only(await testPieces(1, options)));
  return [await writePiece({ ...footage, sound: footage.sound.slice(0, 24) })];
}

/** A lesson that started some minutes ago, to whose recording both had agreed by then. */
export async function agreedLesson(
  server: Server,
  startedMinAgo = 16,
  plan: Parameters<typeof bookedPair>[1] = {},
): Promise<Booked> {
  const before = at(server.ctx, server.ctx.clock.now().getTime() - (startedMinAgo + 1) * MINUTE);
  const booked = await bookedPair(server, { ...plan, startsInMin: -startedMinAgo });
  await setSettings(before, booked.provider.id, { allowed: true, canRecord: true });
  await agree(before, { id: booked.rider.id, role: 'rider' }, booked.lesson.id);
  return booked;
}

/** Sends pieces that were recorded one after another, from this second of the lesson. */
export async function sendPieces(
  { provider, lesson }: Booked,
  fromSec: number,
  pieces: Uint8Array<ArrayBuffer>[],
  { last = true } = {},
): Promise<void> {
  for (const [index, file] of pieces.entries()) {
    const from = +lesson.startAt + Math.round(fromSec * SECOND) + index * PIECE_MS;
    await provider.call(replaysApi.putPiece, {
      params: { id: lesson.id, pieceId: randomUUID() },
      query: { from, to: from + PIECE_MS, last: `${last && index === pieces.length - 1}` },
      file,
    });
  }
}

/** Both hang up after talking for 16 minutes, which settles an `agreedLesson`. */
export function hangUp(server: Server, { lesson }: Booked): Promise<void> {
  const seats = ['camera', 'coach'] as const;
  return attend(server, lesson, { seats: [...seats], from: 0, to: 16, voice: true, exit: 'end' });
}

/** Runs due work until the replay plays, in a video other than `replacing`. */
export async function replayReady(
  server: Server,
  { rider, lesson }: Booked,
  replacing?: string,
): Promise<Replay & { video: NonNullable<Replay['video']> }> {
  for (;;) {
    await server.advance(0);
    const { video, ...rest } = await rider.call(replaysApi.get, { params: { id: lesson.id } });
    if (video && video.videoKey !== replacing) return { ...rest, video };
    await setTimeout(50);
  }
}

/** A completed lesson whose replay plays. It is so many pieces of a test clip, from the lesson's start. */
export async function readyReplay(
  server: Server,
  pieces?: number,
): Promise<Booked & { replay: Awaited<ReturnType<typeof replayReady>> }> {
  const booked = await agreedLesson(server);
  await sendPieces(booked, 0, await (pieces ? testPieces(pieces) : briefPieces()));
  await hangUp(server, booked);
  return { ...booked, replay: await replayReady(server, booked) };
}
