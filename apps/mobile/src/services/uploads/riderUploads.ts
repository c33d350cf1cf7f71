import { systemTimers, type Timers } from '@railside/client/player';
import { MINUTE, Refusal } from '@railside/domain/core';
import { arrivalKey } from '@railside/domain/media';
import { request, sessions } from '../../api/client';
import { holdForeground, releaseForeground } from '../../device/background/foregroundService';
import { newId } from '../../device/system/ids';
import { localFiles } from '../../device/storage/localFiles';
import { network } from '../../device/system/network';
import { notifications } from '../../device/system/notifications';
import { claimAmongTabs } from '../../device/system/tabs';
import { wantRecovery } from '../../device/background/recoveryTask';
import { removeSlices, transport } from '../../device/background/uploadTransport';
import { freeBytes } from '../../device/storage/scratchFiles';
import { i18n } from '../../i18n';
import { failureText, uploadText } from '../../i18n/uploadText';
import type { Journal } from '../../lib/journal/journal';
import { takeInVideo, type LooseFile } from '../../lib/uploads/intake';
import {
  keepRunning,
  needingTheApp,
  underWay,
  type AppKeeper,
} from '../../lib/uploads/keepRunning';
import { keptVideos } from '../../lib/uploads/kept';
import { UploadQueue } from '../../lib/uploads/queue';
import { uploadServer } from '../../lib/uploads/server';
import { tabShare } from '../../lib/uploads/tabShare';
import { MAX_CLIPS_TOGETHER, VideoTray } from '../../lib/uploads/tray';
import { Trimmer } from '../../lib/uploads/trimming';
import type { Connection, LocalVideo } from '../../lib/uploads/types';
import { keepFinishNotice } from './finishNotice';
import { cutLocalVideo, intakeDevices, newVideoName } from './localVideos';
import { journalOf } from '../journal/JournalProvider';
import { accountStorage } from '../../context/session';

/** Android ends a background task after ten minutes. */
const RECOVERY_TIME = 9 * MINUTE;

/** The wall clock, which goes on while the phone sleeps. */
const timers: Timers = { ...systemTimers, now: () => Date.now() };

const appKeeper: AppKeeper = {
  hold(upload) {
    const progress = upload.sentBytes / upload.video.sizeBytes;
    const notice = { title: i18n.t('media.upload.service'), body: uploadText(upload), progress };
    holdForeground('upload', notice).catch(console.warn);
  },
  release: () => void releaseForeground('upload').catch(console.warn),
};

function connection(): Connection {
  if (!network.isOnline()) return 'none';
  return network.isCellular() ? 'metered' : 'unmetered';
}

function tell(id: string, rideId: string, title: string, body: string): Promise<void> {
  return notifications.show({ id, title, body, data: { kind: 'ride', id: rideId } });
}

async function removeVideo(video: LocalVideo): Promise<void> {
  removeSlices(video);
  await localFiles.remove(video.fileName);
}

/** One rider's queue on this device's real parts. It runs with or without a screen. */
export class RiderUploads {
  readonly userId: string;
  readonly queue: UploadQueue;
  readonly tray: VideoTray;
  readonly trimmer: Trimmer;
  readonly opened: Promise<unknown>;
  /** A saved form is waiting for the pick that is under way. */
  attaching = false;
  /** The screens' journal, while there are screens. */
  private journal: Journal | undefined;
  private picking: Promise<unknown> | undefined;
  private readonly stops: (() => void)[];

  constructor(userId: string) {
    const storage = tabShare(accountStorage(userId), (share) =>
      claimAmongTabs(`uploads/${userId}/${share}`),
    );
    const { t } = i18n;
    this.userId = userId;
    this.tray = new VideoTray(storage, removeVideo);
    this.queue = new UploadQueue({
      storage,
      transport,
      timers,
      removeVideo,
      setAside: (video) => this.tray.put(video),
      ride: (rideId) => this.journal?.get('ride', rideId),
      server: uploadServer(request),
      rideIsUnsent: (rideId) => this.rideIsUnsent(rideId),
      refreshRides: async () => this.journal?.sync(),
      onArrived: (id) => tell(arrivalKey(id), id, t('media.arrived'), t('media.arrivedHint')),
      onFailed: (id, cause) =>
        void tell(`upload-failed:${id}`, id, t('media.upload.failed'), failureText(cause)).catch(
          console.warn,
        ),
    });
    const connect = (): void => this.queue.setConnection(connection());
    connect();
    this.stops = [network.subscribe(connect), this.stayAlive(), storage.release];
    if (transport.handsOver) this.stops.push(keepFinishNotice(this.queue));
    const queued = (): LocalVideo[] => keptVideos(this.queue.get()).map(({ video }) => video);
    this.trimmer = new Trimmer({
      storage,
      freeBytes,
      cut: cutLocalVideo,
      videos: () => [...queued(), ...this.tray.all()],
      replace: (fileId, next) => this.replace(fileId, next),
      newName: () => newVideoName(userId),
      removeFile: (name) => localFiles.remove(name),
    });
    this.opened = this.queue
      .open()
      .then(() => this.tray.open(queued()))
      .then(() => this.trimmer.open().catch(console.warn));
  }

  close(): void {
    for (const stop of this.stops) stop();
    this.queue.close();
  }

  shareJournal(journal: Journal | undefined): void {
    this.journal = journal;
  }

  /** Checks a video and keeps it: in the queue if its ride is known, else in the tray. */
  async take(
    file: LooseFile,
    { rideId, recorded }: { recorded: boolean; rideId?: string },
  ): Promise<LocalVideo> {
    const video = await this.takeIn(file, { recorded });
    await (rideId ? this.send(rideId, video) : this.tray.put(video));
    return video;
  }

  /** Puts videos that were picked together in the tray. One that is turned down costs no other. */
  async takeTogether(files: readonly LooseFile[]): Promise<void> {
    if (files.length > MAX_CLIPS_TOGETHER) {
      for (const { uri } of files) localFiles.drop(uri);
      throw new Refusal(400, 'too_many_clips', 'Too many videos.', { limit: MAX_CLIPS_TOGETHER });
    }
    const pickId = newId();
    const videos: LocalVideo[] = [];
    const refusals: unknown[] = [];
    for (const file of files) {
      await this.takeIn(file, { recorded: false, pickId }).then(
        (video) => {
          videos.push(video);
          return this.tray.reserve(video);
        },
        (error: unknown) => refusals.push(error),
      );
    }
    if (videos.length > 0) await this.tray.put(...videos);
    if (refusals.length > 0) throw refusals[0];
  }

  /** Notes a pick that is under way. It resolves with why its file was turned down, if it was. */
  expect(pick: Promise<unknown>): void {
    this.picking = pick.finally(() => (this.picking = undefined));
  }

  /**
   * Starts sending each video that the tray offers, as that of the ride which `rideFor` gives it.
   * It waits for those that are still being picked, and resolves with why one was turned down.
   */
  async attach(rideFor: (video: LocalVideo, index: number) => Promise<string>): Promise<unknown> {
    this.attaching = true;
    const refusal = await this.picking;
    this.attaching = false;
    const { offered } = this.tray.state.get();
    await this.tray.give(offered, async (video) =>
      this.send(await rideFor(video, offered.indexOf(video)), video),
    );
    return refusal;
  }

  private async takeIn(
    file: LooseFile,
    origin: Pick<LocalVideo, 'recorded' | 'pickId'>,
  ): Promise<LocalVideo> {
    await this.opened;
    const name = newVideoName(this.userId, file.uri);
    return takeInVideo(file, name, intakeDevices, origin).catch((error: unknown) => {
      localFiles.drop(file.uri);
      throw error;
    });
  }

  private async replace(fileId: string, next: LocalVideo): Promise<void> {
    const queued = keptVideos(this.queue.get()).find(({ video }) => video.fileId === fileId);
    await (queued ? this.send(queued.rideId, next) : this.tray.replace(fileId, next));
  }

  private async send(rideId: string, video: LocalVideo): Promise<void> {
    await this.queue.add(rideId, video);
    notifications.requestPermission().catch(console.warn);
  }

  private async rideIsUnsent(rideId: string): Promise<boolean> {
    const journal = this.journal ?? journalOf(this.userId);
    const borrowed = journal === this.journal;
    if (!borrowed) await journal.open();
    // Even a ride that looks synced may be missing from a server that has been restored.
    await journal.sync();
    if (!borrowed) journal.close();
    return journal.status.restoring || journal.get('ride', rideId)?.version === 0;
  }

  private stayAlive(): () => void {
    const follow = keepRunning(appKeeper, transport.handsOver, timers);
    let recovering: boolean | undefined;
    const stop = this.queue.subscribe(() => {
      const { uploads } = this.queue.get();
      const unfinished = underWay(uploads).length > 0;
      if (unfinished !== recovering) wantRecovery(unfinished).catch(console.warn);
      recovering = unfinished;
      follow(uploads);
    });
    return () => {
      stop();
      follow([]);
    };
  }
}

let current: RiderUploads | undefined;

sessions.subscribe(() => {
  if (sessions.current()?.user.id === current?.userId) return;
  current?.close();
  current = undefined;
});

/** The screens and the recovery task share one queue, which ends when its rider signs out. */
export function uploadsOf(userId: string): RiderUploads {
  if (current?.userId !== userId) {
    current?.close();
    current = new RiderUploads(userId);
  }
  return current;
}

/** Carries on with whatever a killed or sleeping app left, for as long as the system allows. */
export async function recoverUploads(): Promise<void> {
  const user = (await sessions.restore())?.user;
  if (user?.role !== 'rider') return wantRecovery(false);
  const { queue, opened } = uploadsOf(user.id);
  // A sleeping app has not heard that the signal is back.
  await Promise.all([opened, network.refresh()]);
  queue.wake();
  await new Promise<void>((resolve) => {
    const check = (): void => {
      if (!queue.probing && !needingTheApp(queue.get().uploads, transport.handsOver)) finish();
    };
    const stops = [queue.subscribe(check), timers.after(RECOVERY_TIME, finish)];
    function finish(): void {
      for (const stop of stops) stop();
      resolve();
    }
    check();
  });
}
