import type { KeptVideo, LocalVideo, StoredUpload, UploadsSnapshot } from './types';

/** Every ride's video that is on this phone, sent or not. */
export function keptVideos({ uploads, sent }: UploadsSnapshot): KeptVideo[] {
  return [...uploads, ...sent];
}

export function keptVideoOf(snapshot: UploadsSnapshot, rideId: string): LocalVideo | undefined {
  return keptVideos(snapshot).find((kept) => kept.rideId === rideId)?.video;
}

/** A recording that the rider has not given up, and that is still on the phone. */
export function isOnlyCopy({ video, standing }: StoredUpload): boolean {
  const gone = typeof standing === 'object' && standing.failed === 'file_missing';
  return video.recorded && standing !== 'cancelled' && !gone;
}
