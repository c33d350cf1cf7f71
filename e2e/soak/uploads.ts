// Chunks that are cut, stall, overlap and are cancelled, on two servers over one bucket.
import assert from 'node:assert/strict';
import { randomFillSync } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { KIB, MIB, SECOND } from '@railside/domain/core';
import {
  contentRange,
  missingSlices,
  uploadsApi,
  type Slice,
  type UploadTicket,
} from '@railside/domain/media';
import { uploadPieces } from '../../apps/server/src/media/tables.ts';
import { writePaddedClip } from '../../apps/server/src/testing/clips.ts';
import { temporaryFolder } from '../../apps/server/src/testing/cluster.ts';
import { seededDice, type Dice } from '../../apps/server/src/testing/dice.ts';
import {
  openEmptyUpload,
  rawChunk,
  sha256,
  storedHash,
} from '../../apps/server/src/testing/media.ts';
import { launchServer } from '../../apps/server/src/testing/process.ts';
import { startS3 } from '../../apps/server/src/testing/s3.ts';

const RIDERS = 3;
const UPLOADS_EACH = 3;
const MOST_ROUNDS = 100;
const KILLED_AFTER_MS = 3 * SECOND;
const CLEANUP_SECONDS = 60;
const seed = Number(process.env.SEED ?? 1);

await using cleanup = new AsyncDisposableStack();
const steady = cleanup.use(await launchServer({ environment: await startS3(cleanup) }));
const { RAILSIDE_DATA: _ownFolder, ...shared } = steady.environment;
const dying = cleanup.use(
  await launchServer({ environment: { ...shared, RAILSIDE_VIDEO_WORK: 'off' } }),
);
const path = join(await temporaryFolder(cleanup), 'ride.mp4');
const video = await readFile(await writePaddedClip(path, 18 * MIB));
// The padding is nearly all alike, and would hide bytes that were written in the wrong place.
randomFillSync(video, MIB);

/** Sends the start of a slice and loses the connection. A stalled one comes back to life in `late`. */
async function sendBadly(
  dice: Dice,
  ticket: UploadTicket,
  slice: Slice,
  late: (() => Promise<unknown>)[],
): Promise<void> {
  const repeated = dice.oneIn(4) ? dice.between(0, slice.from) : 0;
  const body = video.subarray(slice.offset - repeated, slice.offset + slice.length);
  const { sending, status } = rawChunk(dice.pick([steady, dying]).url, ticket, slice.index, {
    'content-length': body.length,
    'content-range': contentRange({ from: slice.from - repeated, length: body.length }),
  });
  const anywhere = dice.between(1, 8 * MIB);
  const cut = dice.pick([1, dice.between(1, 64 * KIB), body.length - 1, anywhere, anywhere]);
  const finish = (from: number): Promise<unknown> => {
    sending.end(body.subarray(from));
    return status.finally(() => sending.destroy());
  };
  if (cut >= body.length) return void (await finish(0));
  await Promise.race([status, new Promise((sent) => sending.write(body.subarray(0, cut), sent))]);
  dice.pick([
    () => sending.destroy(),
    () => sending.socket?.end(),
    () => late.push(() => finish(cut)),
  ])();
  await sleep(dice.between(0, SECOND));
}

async function upload(dice: Dice, { cancelled }: { cancelled: boolean }): Promise<void> {
  const rider = await steady.user('rider');
  const ticket = await openEmptyUpload(rider, video.length);
  const about = { params: { id: ticket.id } };
  const late: (() => Promise<unknown>)[] = [];
  const endLate = (): Promise<unknown> => Promise.all(late.map((end) => end()));
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    if (cancelled && round === 1) {
      return void (await Promise.all([endLate(), rider.call(uploadsApi.cancel, about)]));
    }
    const slices = missingSlices(await rider.call(uploadsApi.status, about));
    if (slices.length === 0) {
      const { rideId } = await rider.call(uploadsApi.complete, about);
      await endLate();
      return assert.equal(await storedHash(rider, rideId), sha256(video), 'A video was changed.');
    }
    await Promise.all(slices.map((slice) => sendBadly(dice, ticket, slice, late)));
    if (dice.oneIn(4)) await late.shift()?.();
  }
  assert.fail('An upload never finished.');
}

async function ride(dice: Dice): Promise<void> {
  for (let count = 0; count < UPLOADS_EACH; count += 1) {
    await upload(dice, { cancelled: count === 1 });
  }
}

const riding = Promise.all(
  Array.from({ length: RIDERS }, (_, rider) => ride(seededDice(seed * RIDERS + rider))),
);
let kills = 0;
while (!(await Promise.race([riding, sleep(KILLED_AFTER_MS)]))) {
  await dying.kill();
  await dying.start();
  kills += 1;
}
for (let waited = 0; (await steady.ctx.db.$count(uploadPieces)) > 0; waited += 1) {
  assert.ok(waited < CLEANUP_SECONDS, 'Pieces of cut chunks were left behind.');
  await sleep(SECOND);
}
console.log(
  `Seed ${seed}: every video arrived whole through ${kills} kills, and no piece is left.`,
);
