import { isDeepStrictEqual } from 'node:util';
import { HOUR, later, notFound, Refusal } from '@railside/domain/core';
import type { CloseUp, HorseChoice } from '@railside/domain/media';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { throttle } from '../../platform/http/throttle.ts';
import type { Caller } from '../../platform/subject.ts';
import { ownedRide } from '../../records/index.ts';
import { maySee } from '../grants.ts';
import { bestCopy } from '../library.ts';
import { media, uploads, type CloseUpRow, type UploadRow } from '../tables.ts';
import { scheduleFor } from '../uploads/jobs.ts';
import { withUpload } from '../uploads/rows.ts';
import type { CopyKind } from '../video/recipes.ts';
import { makeCloseUp } from './making.ts';
import { findCloseUp, hasRoomForCloseUp, saveCloseUp } from './rows.ts';

/** A video with fewer lines has little detail to show, so it gets a close-up only when asked. */
const UNASKED_FROM_LINES = 720;
/** Asking again this long after a failure tries again. Sooner, a player's polling would never stop. */
const RETRY_AFTER = HOUR;
const CHOICES = { tries: 20, windowMs: HOUR };

const NOTHING = { views: [], key: null, reason: null, severalHorses: false };

/** The work waits until the video plays, so that it never competes with the first copy. */
async function start(tx: Context, upload: UploadRow, change?: Partial<CloseUpRow>): Promise<void> {
  await saveCloseUp(tx, upload, { ...change, state: 'pending', reason: null });
  if (await bestCopy(tx, upload.videoKey)) await scheduleFor(tx, makeCloseUp, upload);
}

async function isDue(ctx: Context, upload: UploadRow, row?: CloseUpRow): Promise<boolean> {
  if (row?.reason === 'failed') return later(row.changedAt, RETRY_AFTER) <= ctx.clock.now();
  return !row || (row.reason === 'storage_full' && (await hasRoomForCloseUp(ctx, upload)));
}

/** Starts work on a video's close-up, unless that has been done. */
export async function requestCloseUp(ctx: Context, upload: UploadRow): Promise<void> {
  await withUpload(ctx, upload, async (tx) => {
    if (await isDue(tx, upload, await findCloseUp(tx, upload.videoKey))) await start(tx, upload);
  });
}

/** Runs in the transaction that lists a playback copy. */
export async function afterCopy(tx: Context, upload: UploadRow, kind: CopyKind): Promise<void> {
  const { width = 0, height = 0 } = upload.facts ?? {};
  if (kind === 'lean') {
    if (Math.min(width, height) >= UNASKED_FROM_LINES) await requestCloseUp(tx, upload);
  } else if ((await findCloseUp(tx, upload.videoKey))?.state === 'pending') {
    await scheduleFor(tx, makeCloseUp, upload);
  }
}

/** A ride's video, for someone who may watch it. Undefined if the ride is theirs and has none. */
async function watchedVideo(
  ctx: Context,
  viewer: Caller,
  rideId: string,
): Promise<UploadRow | undefined> {
  const [found] = await ctx.db
    .select()
    .from(uploads)
    .innerJoin(media, eq(media.key, uploads.videoKey))
    .where(and(eq(uploads.rideId, rideId), eq(uploads.state, 'uploaded')));
  if (found && (await maySee(ctx, viewer, found.media))) return found.uploads;
  await ownedRide(ctx, viewer.id, rideId);
  return undefined;
}

function described({ state, views, copyKey, reason, severalHorses }: CloseUpRow): CloseUp {
  const shown = state === 'ready' ? { views, key: copyKey } : {};
  return { ...NOTHING, ...shown, state, reason, severalHorses };
}

export async function askForCloseUp(
  ctx: Context,
  viewer: Caller,
  rideId: string,
): Promise<CloseUp> {
  const upload = await watchedVideo(ctx, viewer, rideId);
  if (!upload) return { ...NOTHING, state: 'none' };
  if (upload.stalledAt) return { ...NOTHING, state: 'none', reason: 'failed' };
  const row = await findCloseUp(ctx, upload.videoKey);
  if (row && !(await isDue(ctx, upload, row))) return described(row);
  await requestCloseUp(ctx, upload);
  return { ...NOTHING, state: 'pending', severalHorses: row?.severalHorses ?? false };
}

/** Makes the close-up again, of the horse that its owner tapped. The same tap twice does it once. */
export async function chooseHorse(
  ctx: Context,
  owner: Caller,
  rideId: string,
  choice: HorseChoice,
): Promise<CloseUp> {
  const upload = await watchedVideo(ctx, owner, rideId);
  if (upload && upload.ownerId !== owner.id) throw notFound('ride');
  if (!upload?.facts) throw new Refusal(409, 'not_playable_yet', 'This ride has no video yet.');
  if (choice.t > upload.facts.durationSec + 1) {
    throw new Refusal(400, 'invalid', 't: is past the end of the video.');
  }
  await throttle(ctx, `horse-choices:${owner.id}`, CHOICES);
  await withUpload(ctx, upload, async (tx) => {
    const row = await findCloseUp(tx, upload.videoKey);
    if (isDeepStrictEqual(row?.choice, choice)) return;
    await start(tx, upload, { choice, revision: (row?.revision ?? 0) + 1 });
  });
  return askForCloseUp(ctx, owner, rideId);
}
