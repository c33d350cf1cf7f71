import { HOUR, MINUTE, SECOND } from '@railside/domain/core';
import { underWay } from './keepRunning';
import type { UploadView } from './types';

/** Long enough for the system's recovery task to have had its turn. */
const GRACE = 30 * MINUTE;
/** A rider who waits for Wi-Fi expects the video to go that evening. */
const WAIT_FOR_WIFI = 12 * HOUR;
/** About one bar of signal: 2 Mbit/s. */
const SLOW_BYTES_PER_SECOND = 250_000;

/**
 * The ride that will be overdue first, and in how many milliseconds, if a sleeping app hears no more
 * of it. Null if nothing is on its way.
 */
export function firstOverdue(
  uploads: readonly UploadView[],
): { rideId: string; after: number } | null {
  const going = underWay(uploads);
  // Rides share the link, so any of them may take as long as all together.
  const bytesLeft = going.reduce((sum, each) => sum + each.video.sizeBytes - each.sentBytes, 0);
  const due = going.map(({ rideId, phase }) => {
    if (phase.name === 'waiting' && phase.on === 'wifi') return { rideId, after: WAIT_FOR_WIFI };
    const sending = phase.name === 'uploading' ? (bytesLeft / SLOW_BYTES_PER_SECOND) * SECOND : 0;
    return { rideId, after: GRACE + sending };
  });
  return due.sort((a, b) => a.after - b.after)[0] ?? null;
}
