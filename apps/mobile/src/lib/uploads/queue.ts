import { createListeners } from '@railside/client/state';
import { SECOND } from '@railside/domain/core';
import { Attempt, UNREACHABLE } from './attempt';
import { codeOf, NO_ANSWER } from './errors';
import { isOnlyCopy } from './kept';
import { mustBeTrimmed } from './lengths';
import { afterError, type Setback } from './setbacks';
import { UploadShelf } from './shelf';
import type {
  Connection,
  LocalVideo,
  StoredUpload,
  UploadDevices,
  UploadPhase,
  UploadsSnapshot,
} from './types';

/** Progress arrives far more often than a screen needs to hear of it. */
const PROGRESS_GAP = SECOND / 4;

/** What is being done for one ride. A cancellation that is being reported has no attempt. */
interface Work {
  attempt?: Attempt;
  /** The system holds its chunks, so the app is free to start on the next ride. */
  handedOver: boolean;
}

/** One account's videos on their way to the server, oldest first. The app works on one at a time. */
export class UploadQueue {
  private snapshot: UploadsSnapshot = { uploads: [], sent: [], wifiOnly: false };
  private readonly devices: UploadDevices;
  private readonly shelf: UploadShelf;
  private readonly uploads = new Map<string, StoredUpload>();
  private readonly setbacks = new Map<string, Setback>();
  /** Sent since the app started, to rides that have not yet heard of it. */
  private readonly justSent = new Set<string>();
  private readonly working = new Map<string, Work>();
  /** The rides that found the phone full of other rides' slices, and wait for those to go. */
  private readonly crowdedOut = new Set<string>();
  private readonly listeners = createListeners();
  private connection: Connection = 'none';
  private wifiOnly = false;
  private running = false;
  private cancelTimer: (() => void) | undefined;
  private publishedAt = 0;

  constructor(devices: UploadDevices) {
    this.devices = devices;
    this.shelf = new UploadShelf(devices.storage);
  }

  async open(): Promise<void> {
    const { uploads, wifiOnly } = await this.shelf.load();
    for (const upload of uploads) this.uploads.set(upload.rideId, upload);
    this.wifiOnly = wifiOnly;
    this.running = true;
    this.advance();
  }

  /** Stops sending. The queue stays in storage for this account's next sign-in. */
  close(): void {
    this.running = false;
    this.stopAttempts();
    this.cancelTimer?.();
  }

  readonly get = (): UploadsSnapshot => this.snapshot;

  readonly subscribe = this.listeners.add;

  /** An upload that shows as waiting for signal is asking for the server right now. */
  get probing(): boolean {
    return [...this.working].some(
      ([rideId, { attempt }]) => attempt && this.setbacks.get(rideId)?.unreachable,
    );
  }

  /** Resolves once the upload is in storage. It takes the place of the ride's unfinished one. */
  async add(rideId: string, video: LocalVideo): Promise<void> {
    const replaced = this.uploads.get(rideId);
    const displaced = replaced?.video.fileId === video.fileId ? undefined : replaced;
    if (displaced && isOnlyCopy(displaced)) await this.devices.setAside(displaced.video);
    const addedAt = this.devices.timers.now();
    await this.change({ rideId, video, addedAt, ticket: null, storedBytes: 0, standing: 'active' });
    if (displaced && !isOnlyCopy(displaced)) await this.devices.removeVideo(displaced.video);
  }

  pause(rideId: string): Promise<void> {
    return this.restand(rideId, 'paused');
  }

  /** Carries on with a paused upload, or retries a failed one, from the chunks the server has. */
  async resume(rideId: string): Promise<void> {
    const upload = this.uploads.get(rideId);
    if (!upload || upload.standing === 'active' || upload.standing === 'cancelled') return;
    const replaced = typeof upload.standing === 'object' && upload.standing.failed === 'replaced';
    await this.change({ ...upload, standing: 'active', ticket: replaced ? null : upload.ticket });
  }

  async cancel(rideId: string): Promise<void> {
    const upload = this.uploads.get(rideId);
    await this.restand(rideId, 'cancelled');
    if (upload) await this.devices.removeVideo(upload.video);
  }

  /** Drops the upload of a ride that the server no longer has, and leaves its video to `take`. */
  async giveBack(rideId: string, take: () => Promise<void>): Promise<void> {
    if (this.uploads.get(rideId)?.standing === 'cancelled' || !this.uploads.delete(rideId)) return;
    this.attemptAt(rideId)?.stop();
    this.setbacks.delete(rideId);
    this.publish();
    await take();
    await this.shelf.remove(rideId);
  }

  /** Lets go of each sent video that now plays, and sends again any that the server has lost. */
  async followRides(): Promise<void> {
    for (const upload of this.uploads.values()) {
      const { rideId, video, standing } = upload;
      const ride = standing === 'sent' && this.devices.ride(rideId);
      if (!ride) continue;
      if (ride.videoKey && ride.sizeBytes === video.sizeBytes) {
        this.justSent.delete(rideId);
        if (ride.playable) await this.forget(upload);
      } else if (!this.justSent.has(rideId)) {
        await this.change({ ...upload, standing: 'active' });
      }
    }
  }

  async setWifiOnly(wifiOnly: boolean): Promise<void> {
    await this.shelf.saveWifiOnly(wifiOnly);
    // The system keeps to the setting that it was given, so its chunks are handed over again.
    if (wifiOnly !== this.wifiOnly && this.devices.transport.handsOver) this.stopAttempts();
    this.wifiOnly = wifiOnly;
    this.wake();
  }

  setConnection(connection: Connection): void {
    this.connection = connection;
    this.wake();
  }

  /** Looks for the server now, without waiting out a delay that being offline began. */
  wake(): void {
    if (this.blocker() && !this.devices.transport.handsOver) this.stopAttempts();
    for (const setback of this.setbacks.values()) if (setback.unreachable) setback.notBefore = 0;
    this.advance();
  }

  /** Says "Your ride is in", once, whichever path hears of it first. */
  announce(rideId: string): Promise<void> {
    return this.shelf.once(rideId, () => this.devices.onArrived(rideId));
  }

  private blocker(): 'signal' | 'wifi' | null {
    if (this.connection === 'none') return 'signal';
    return this.wifiOnly && this.connection === 'metered' ? 'wifi' : null;
  }

  /** The system waits for Wi-Fi by itself, even after the app has ended, so it is handed rides early. */
  private mayStart(): boolean {
    if (!this.running || [...this.working.values()].some((work) => !work.handedOver)) return false;
    const blocker = this.blocker();
    return !blocker || (blocker === 'wifi' && this.devices.transport.handsOver);
  }

  private stopAttempts(): void {
    for (const { attempt } of this.working.values()) attempt?.stop();
  }

  private async restand(rideId: string, standing: StoredUpload['standing']): Promise<void> {
    const upload = this.uploads.get(rideId);
    if (upload) await this.change({ ...upload, standing });
  }

  private async change(upload: StoredUpload): Promise<void> {
    this.attemptAt(upload.rideId)?.stop();
    this.crowdedOut.delete(upload.rideId);
    this.setbacks.delete(upload.rideId);
    this.uploads.set(upload.rideId, upload);
    try {
      await this.shelf.save(upload);
    } finally {
      this.advance();
    }
  }

  private advance(): void {
    this.cancelTimer?.();
    if (this.mayStart()) this.startNext();
    this.publish();
  }

  private startNext(): void {
    const wait = ({ rideId }: StoredUpload): number =>
      (this.setbacks.get(rideId)?.notBefore ?? 0) - this.devices.timers.now();
    if (this.working.size === 0) this.crowdedOut.clear();
    const due = [...this.uploads.values()]
      .filter(({ standing, video }) =>
        standing === 'active' ? !mustBeTrimmed(video) : standing === 'cancelled',
      )
      .filter(({ rideId }) => !this.working.has(rideId) && !this.crowdedOut.has(rideId));
    const next = due.find((upload) => wait(upload) <= 0);
    if (next) void this.work(next);
    else if (due.length > 0) {
      this.cancelTimer = this.devices.timers.after(Math.min(...due.map(wait)), () =>
        this.advance(),
      );
    }
  }

  private async work(upload: StoredUpload): Promise<void> {
    const work: Work = { handedOver: false };
    this.working.set(upload.rideId, work);
    try {
      await (upload.standing === 'cancelled' ? this.withdraw(upload) : this.send(upload, work));
    } catch (error) {
      if (!work.attempt?.stopped) this.stumble(upload, codeOf(error));
    }
    this.working.delete(upload.rideId);
    this.advance();
  }

  private async withdraw(upload: StoredUpload): Promise<void> {
    try {
      if (upload.ticket) await this.devices.server.cancel(upload.ticket);
    } catch (error) {
      // Any answer will do: the server clears what a refused cancellation leaves behind.
      if (codeOf(error) === NO_ANSWER) return this.stumble(upload, UNREACHABLE);
    }
    await this.forget(upload);
  }

  private async send(upload: StoredUpload, work: Work): Promise<void> {
    const { rideId } = upload;
    const announce = (): Promise<void> => this.announce(rideId).catch(console.warn);
    work.attempt = new Attempt(upload, this.devices, {
      onTicket: (ticket) => this.note(upload, { ticket }),
      onStoredBytes: (storedBytes) => {
        const setback = this.setbacks.get(rideId);
        if (setback) setback.unreachable = false;
        if (storedBytes > (this.current(upload)?.storedBytes ?? 0)) this.setbacks.delete(rideId);
        this.note(upload, { storedBytes }).catch(console.warn);
        this.publish();
      },
      onArrived: () => void announce(),
      onProgress: () => {
        if (Math.abs(this.devices.timers.now() - this.publishedAt) >= PROGRESS_GAP) this.publish();
      },
      onHandedOver: () => {
        work.handedOver = true;
        this.advance();
      },
    });
    await work.attempt.run({ wifiOnly: this.wifiOnly });
    await announce();
    // Until its ride knows of the video, the upload is all that shows there is one.
    await this.devices.refreshRides();
    if (this.current(upload)?.standing === 'cancelled') return;
    this.justSent.add(rideId);
    await this.note(upload, { standing: 'sent' });
    await this.followRides();
  }

  /** The upload as it stands now, unless another video has taken its place. */
  private current({ rideId, video }: StoredUpload): StoredUpload | undefined {
    const upload = this.uploads.get(rideId);
    return upload?.video.fileId === video.fileId ? upload : undefined;
  }

  private async note(upload: StoredUpload, news: Partial<StoredUpload>): Promise<void> {
    const current = this.current(upload);
    if (!current) return;
    const changed = { ...current, ...news };
    this.uploads.set(upload.rideId, changed);
    await this.shelf.save(changed);
  }

  /** The file goes first: if the app is killed in between, the upload is still there to finish. */
  private async forget(upload: StoredUpload): Promise<void> {
    if (this.current(upload)) await this.devices.removeVideo(upload.video);
    if (!this.current(upload)) return;
    this.uploads.delete(upload.rideId);
    this.setbacks.delete(upload.rideId);
    this.publish();
    await this.shelf.remove(upload.rideId);
  }

  private stumble(upload: StoredUpload, code: string): void {
    if (!this.current(upload)) return;
    const { rideId } = upload;
    if (code === 'phone_full' && this.working.size > 1) return void this.crowdedOut.add(rideId);
    const next = afterError(code, this.setbacks.get(rideId), this.devices.timers.now());
    if ('failed' in next) {
      this.note(upload, { standing: next }).catch(console.warn);
      this.devices.onFailed(rideId, next.failed);
    } else {
      this.setbacks.set(rideId, next);
    }
  }

  private phaseOf({ rideId, standing, video }: StoredUpload): UploadPhase {
    if (mustBeTrimmed(video)) return { name: 'untrimmed' };
    if (typeof standing === 'object') return { name: 'failed', cause: standing.failed };
    if (standing === 'paused') return { name: 'paused' };
    const setback = this.setbacks.get(rideId);
    const phase = this.attemptAt(rideId)?.phase;
    const on = this.blocker() ?? (setback?.unreachable ? 'signal' : null);
    // Handing over needs no Wi-Fi, but it does need the app to stay open.
    if (on === 'wifi' && phase?.name === 'preparing' && !setback?.unreachable) return phase;
    if (on) return { name: 'waiting', on };
    return phase ?? { name: setback ? 'retrying' : 'queued' };
  }

  private attemptAt(rideId: string): Attempt | undefined {
    const attempt = this.working.get(rideId)?.attempt;
    return attempt?.stopped ? undefined : attempt;
  }

  private publish(): void {
    const all = [...this.uploads.values()];
    const sent = all.filter(({ standing }) => standing === 'sent');
    const uploads = all
      .filter(({ standing }) => standing !== 'cancelled' && standing !== 'sent')
      .map((upload) => ({
        rideId: upload.rideId,
        video: upload.video,
        sentBytes: this.attemptAt(upload.rideId)?.sentBytes ?? upload.storedBytes,
        phase: this.phaseOf(upload),
      }));
    this.snapshot = { uploads, sent, wifiOnly: this.wifiOnly };
    this.publishedAt = this.devices.timers.now();
    this.listeners.emit();
  }
}
