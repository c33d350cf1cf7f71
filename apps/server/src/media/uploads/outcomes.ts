import { arrivalKey, NOT_CONVERTED, type VideoFault } from '@railside/domain/media';
import type { RideFields } from '@railside/domain/records';
import { notify, worded } from '../../notifications/notify.ts';
import type { Context } from '../../platform/context.ts';
import { emit } from '../../platform/events.ts';
import { videoPlayable } from '../events.ts';
import type { UploadRow } from '../tables.ts';
import { changeUpload, writeRide } from './rows.ts';

/** What a ride says of a video whose original the server holds. */
export function uploadedFields({ videoKey, sizeBytes }: UploadRow): Partial<RideFields> {
  return { uploadState: 'uploaded', uploadFault: null, videoKey, uploadedBytes: sizeBytes };
}

export function notifyArrival(tx: Context, { ownerId, rideId }: UploadRow): Promise<void> {
  return notify(tx, ownerId, {
    data: { kind: 'ride', id: rideId, once: arrivalKey(rideId) },
    text: worded('video.arrived'),
  });
}

/** Fails an upload for its cause. The ride stays, and can take another video. */
export async function refuseVideo(
  tx: Context,
  upload: UploadRow,
  fault: VideoFault,
): Promise<UploadRow> {
  await writeRide(tx, upload, { uploadState: 'failed', uploadFault: fault, videoKey: null });
  await notify(tx, upload.ownerId, {
    data: { kind: 'ride', id: upload.rideId },
    text: worded(`video.refused.${fault}`),
  });
  return changeUpload(tx, upload, { state: 'failed', fault });
}

/** Says, once, that a video is safe but doesn't play. The fault may be the server's, so it is not refused. */
export async function markStalled(tx: Context, upload: UploadRow): Promise<void> {
  if (upload.stalledAt) return;
  await writeRide(tx, upload, { ...uploadedFields(upload), uploadFault: NOT_CONVERTED });
  await notify(tx, upload.ownerId, {
    data: { kind: 'ride', id: upload.rideId },
    text: worded('video.stalled'),
  });
  await changeUpload(tx, upload, { stalledAt: tx.clock.now() });
}

/** Says that a video plays. A rider who had been told that it didn't is told so too. */
export async function markPlayable(tx: Context, upload: UploadRow): Promise<void> {
  await writeRide(tx, upload, { ...uploadedFields(upload), playable: true });
  await emit(tx, videoPlayable, upload);
  if (!upload.stalledAt) return;
  await notify(tx, upload.ownerId, {
    data: { kind: 'ride', id: upload.rideId },
    text: worded('video.converted'),
  });
  await changeUpload(tx, upload, { stalledAt: null });
}
