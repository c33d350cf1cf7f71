import { arrivalKey } from '@railside/domain/media';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { sendPhotosSoon } from './photos';
import { appSocket } from '../../api/socket';
import { toast } from '../../device/ui/toast';
import { videosPickedWhileAway } from '../../device/media/library';
import { loadVideoTools } from '../../device/media/videoTools';
import { eraseTemporaryFiles } from '../../device/storage/caches';
import { network } from '../../device/system/network';
import { keptVideoOf } from '../../lib/uploads/kept';
import { endOrphanedUploads } from '../../lib/uploads/orphans';
import type { LocalVideo, UploadsSnapshot, UploadView } from '../../lib/uploads/types';
import { useJournal } from '../../context/journal';
import { uploadsOf, type RiderUploads } from './riderUploads';
import { useUser } from '../../context/session';

export function useRiderUploads(): RiderUploads {
  const { id } = useUser();
  return useMemo(() => uploadsOf(id), [id]);
}

/** Redraws when `select` returns something else, so it must not build a new object each time. */
export function useUploads<T>(select: (snapshot: UploadsSnapshot) => T): T {
  const { queue } = useRiderUploads();
  return useSyncExternalStore(queue.subscribe, () => select(queue.get()));
}

export function uploadOf({ uploads }: UploadsSnapshot, rideId: string): UploadView | undefined {
  return uploads.find((upload) => upload.rideId === rideId);
}

/** The ride's video, for as long as it is on this device. */
export function useKeptVideo(rideId: string): LocalVideo | undefined {
  return useUploads((snapshot) => keptVideoOf(snapshot, rideId));
}

/** The videos that the next ride to be logged will take. */
export function useOfferedVideos(): readonly LocalVideo[] {
  const { state } = useRiderUploads().tray;
  return useSyncExternalStore(state.subscribe, () => state.get().offered);
}

/** False until the tray and the queue have been read from storage. */
export function useUploadsOpened(): boolean {
  const { state } = useRiderUploads().tray;
  return useSyncExternalStore(state.subscribe, () => state.get().opened);
}

/** Ties the rider's uploads to the journal, the socket and the app's comings and goings. */
export function UploadUpkeep(): null {
  const uploads = useRiderUploads();
  const journal = useJournal();

  useEffect(() => {
    eraseTemporaryFiles();
    // A browser fetches these while it has signal, as it may have none when a video is picked.
    loadVideoTools().catch(console.warn);
  }, []);

  useEffect(() => {
    const { queue, userId } = uploads;
    const wake = (): void => {
      queue.wake();
      sendPhotosSoon(userId);
    };
    const followJournal = (): void => {
      uploads.opened
        .then(() => Promise.all([endOrphanedUploads(uploads, journal), queue.followRides()]))
        .catch(console.warn);
    };
    uploads.shareJournal(journal);
    followJournal();
    videosPickedWhileAway()
      .then((files) => uploads.takeTogether(files))
      .catch(toast.error);

    const appState = AppState.addEventListener('change', wake);
    const stops = [
      () => appState.remove(),
      () => uploads.shareJournal(undefined),
      network.subscribe(wake),
      journal.subscribe(followJournal),
      appSocket.onEvent((event) => {
        if (event.type === 'ready') wake();
        if (event.type !== 'push') return;
        const { id = '', once } = event.data;
        if (once === arrivalKey(id)) queue.announce(id).catch(console.warn);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [uploads, journal]);

  return null;
}
