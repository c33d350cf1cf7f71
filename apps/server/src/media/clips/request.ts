import { Refusal } from '@railside/domain/core';
import { spanToCut, type ClipRequest } from '@railside/domain/media';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { transact } from '../../platform/db/database.ts';
import { schedule } from '../../platform/jobs/jobs.ts';
import { findRecord, ownedRide, writeRecords } from '../../records/index.ts';
import { lockJournal } from '../../records/store.ts';
import { bestCopy, findMedia } from '../library.ts';
import { assertAccountHasRoom } from '../storage.ts';
import { uploads } from '../tables.ts';
import { cutClip } from './cutting.ts';
import { pendingClips, type PendingClip } from './tables.ts';

type Source = Pick<PendingClip, 'sourceBlobKey' | 'videoStream' | 'audioStream'> & {
  sizeBytes: number;
  durationSec: number;
};

/** The sharpest file of a ride whose frames can be copied as they are. */
async function sourceOf(tx: Context, rideId: string): Promise<Source> {
  const [upload] = await tx.db.select().from(uploads).where(eq(uploads.rideId, rideId));
  const facts = upload?.facts;
  const copy = facts && (await bestCopy(tx, upload.videoKey));
  if (!facts || !copy)
    throw new Refusal(409, 'not_playable_yet', 'This ride has no video that plays.');
  const original = facts.plainVideo ? await findMedia(tx, upload.videoKey) : undefined;
  const { blobKey: sourceBlobKey, sizeBytes } = original ?? copy;
  const { videoStream, audioStream } = original
    ? facts
    : { videoStream: 0, audioStream: facts.audioStream === null ? null : 1 };
  return { sourceBlobKey, sizeBytes, videoStream, audioStream, durationSec: facts.durationSec };
}

/** Makes the new ride at once, and leaves its video to a job. A repeat changes nothing. */
export function requestClip(
  ctx: Context,
  ownerId: string,
  fromRideId: string,
  { id: rideId, title, ...wanted }: ClipRequest,
): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockJournal(tx, ownerId);
    const earlier = (await findRecord(tx, ownerId, 'ride', rideId))?.clip;
    if (earlier?.rideId === fromRideId && earlier.startSec === wanted.startSec) return;

    const { rideDate, horseId, type } = await ownedRide(tx, ownerId, fromRideId);
    const { sizeBytes, durationSec, ...source } = await sourceOf(tx, fromRideId);
    const span = spanToCut(wanted, durationSec);
    const expectedBytes = Math.ceil((sizeBytes * (span.endSec - span.startSec)) / durationSec);
    await assertAccountHasRoom(tx, ownerId, expectedBytes);

    const fields = {
      ...{ rideDate, horseId, type: type ?? null, title: title ?? null },
      clip: { rideId: fromRideId, ...span },
      uploadState: 'queued' as const,
    };
    const write = { kind: 'ride' as const, recordId: rideId, fields };
    if ((await writeRecords(tx, ownerId, [write], { skipExisting: true })) === 0) {
      throw new Refusal(409, 'id_taken', 'Another record has this id.');
    }
    await tx.db.insert(pendingClips).values({ rideId, ownerId, expectedBytes, ...source, ...span });
    await schedule(tx, cutClip, { rideId }, { accountId: ownerId });
  });
}
