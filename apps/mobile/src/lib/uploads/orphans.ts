import type { Journal } from '../journal/journal';
import { keptVideos } from './kept';
import type { UploadQueue } from './queue';
import type { VideoTray } from './tray';

/**
 * Ends the uploads whose ride has gone. A recording has no other copy, so it goes back to the tray,
 * unless the rider deleted its ride on this phone, where they were warned.
 */
export async function endOrphanedUploads(
  { queue, tray }: { queue: UploadQueue; tray: VideoTray },
  journal: Journal,
): Promise<void> {
  const { phase, caughtUp, problems } = journal.status;
  if (phase !== 'ready') return;
  // A ride that the server turned down is kept as a problem, and so is its video.
  const orphans = keptVideos(queue.get())
    .filter(({ rideId }) => !journal.get('ride', rideId))
    // Until the journal has been downloaded, a ride that it lacks may still be on the server.
    .filter(({ rideId }) => caughtUp || journal.isRemoving(rideId))
    .filter(({ rideId }) => !problems.some(({ change }) => change.recordId === rideId));
  await Promise.all(
    orphans.map(({ rideId, video }) =>
      video.recorded && !journal.isRemoving(rideId)
        ? queue.giveBack(rideId, () => tray.put(video))
        : queue.cancel(rideId),
    ),
  );
}
