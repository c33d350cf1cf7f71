import { systemTimers } from '@railside/client/player';
import { chunkCount, type Slice, type UploadStatus } from '@railside/domain/media';
import { vi } from 'vitest';
import { MemoryStorage } from '../journal/testing/memory';
import { NO_ANSWER, UploadError } from './errors';
import { UploadQueue } from './queue';
import { handOverAll, sendInLanes } from './senders';
import type { FailureCause, LocalVideo, Transfer, UploadDevices } from './types';

export const CHUNK = 10;
/** How long one chunk takes to send. */
export const CHUNK_MS = 1000;

export function videoOf(fileId: string, chunks = 4): LocalVideo {
  return { fileId, fileName: fileId, sizeBytes: chunks * CHUNK, shape: null, recorded: false };
}

/** A phone and a server that keeps chunks in a map, on Vitest's fake clock. */
export class UploadWorld {
  readonly uploads = new Map<string, UploadStatus>();
  /** Each try at a chunk, as `<ride>:<chunk>`, and `+<byte>` if it starts within the chunk. */
  readonly tries: string[] = [];
  readonly arrived: string[] = [];
  readonly failed: FailureCause[] = [];
  readonly removed: string[] = [];
  readonly setAside: string[] = [];
  /** The rides whose video the server has not yet made playable. */
  readonly converting = new Set<string>();
  readonly unsentRides = new Set<string>();
  /** The codes that a chunk's next tries fail with, by chunk number. */
  readonly faults = new Map<number, string[]>();
  /**
   * What befalls a chunk's next tries, by chunk number: after so many bytes its connection is reset,
   * goes silent, or is lost and made again by the system, which starts the request afresh.
   */
  readonly cuts = new Map<number, { after: number; how: 'reset' | 'silent' | 'restarted' }[]>();
  journalSync = Promise.resolve();
  reachable = true;
  handsOver = false;
  /** How many more chunks can be copied for the system to send. */
  roomForSlices = Infinity;
  readonly storage = new MemoryStorage();

  /** Starts the app. A second call is the app after a restart. */
  async launch(): Promise<UploadQueue> {
    const queue = new UploadQueue(this.devices());
    queue.setConnection('unmetered');
    await queue.open();
    return queue;
  }

  async pass(milliseconds: number): Promise<void> {
    await vi.advanceTimersByTimeAsync(milliseconds);
  }

  private find(id: string): UploadStatus {
    const upload = this.uploads.get(id);
    if (!this.reachable || !upload) throw new UploadError(this.reachable ? 'not_found' : NO_ANSWER);
    return upload;
  }

  private async put(
    { ticket: { id }, signal, onProgress }: Transfer,
    chunk: Slice,
  ): Promise<UploadStatus> {
    const { index, from } = chunk;
    const takes = (milliseconds?: number): Promise<void> =>
      new Promise((resolve, reject) => {
        if (milliseconds) setTimeout(resolve, milliseconds);
        signal.addEventListener('abort', () => reject(new UploadError(NO_ANSWER)));
      });
    this.tries.push(`${id}:${index}${from ? `+${from}` : ''}`);
    await takes(CHUNK_MS);
    const cut = this.cuts.get(index)?.shift();
    if (cut) {
      onProgress(chunk, cut.after);
      this.find(id).partial = [{ index, bytes: from + cut.after }];
      if (cut.how === 'reset') throw new UploadError(NO_ANSWER);
      if (cut.how === 'restarted') onProgress(chunk, 0);
      await takes(cut.how === 'restarted' ? CHUNK_MS : undefined);
    }
    const upload = this.find(id);
    const fault = this.faults.get(index)?.shift();
    if (fault) throw new UploadError(fault);
    if (upload.chunks.push(index) === chunkCount(upload)) upload.state = 'uploaded';
    return upload;
  }

  private devices(): UploadDevices {
    return {
      storage: this.storage,
      timers: { ...systemTimers, now: () => Date.now() },
      removeVideo: async ({ fileName }) => {
        if (!this.removed.includes(fileName)) this.removed.push(fileName);
      },
      setAside: async ({ fileName }) => void this.setAside.push(fileName),
      ride: (rideId) => {
        const upload = this.uploads.get(rideId);
        if (upload?.state !== 'uploaded') return {};
        return {
          videoKey: rideId,
          sizeBytes: upload.sizeBytes,
          playable: !this.converting.has(rideId),
        };
      },
      rideIsUnsent: async (rideId) => this.unsentRides.has(rideId),
      refreshRides: () => this.journalSync,
      onArrived: async (rideId) => void this.arrived.push(rideId),
      onFailed: (_, cause) => this.failed.push(cause),
      transport: {
        handsOver: this.handsOver,
        send: (transfer) => {
          const put = this.put.bind(this);
          if (!this.handsOver) return sendInLanes({ ...transfer, lanes: () => 1 }, put);
          return handOverAll(transfer, async (task, chunk) => {
            if (this.roomForSlices === 0) throw new UploadError('phone_full');
            this.roomForSlices -= 1;
            return () => put(task, chunk).finally(() => (this.roomForSlices += 1));
          });
        },
      },
      server: {
        open: async ({ rideId: id, video: { sizeBytes } }) => {
          if (!this.reachable) throw new UploadError(NO_ANSWER);
          const plan = { id, rideId: id, sizeBytes, chunkBytes: CHUNK };
          this.uploads.set(id, {
            ...plan,
            chunks: [],
            partial: [],
            state: 'uploading',
            fault: null,
          });
          return { ...structuredClone(this.find(id)), token: id };
        },
        status: async ({ id }) => structuredClone(this.find(id)),
        complete: async ({ id }) => this.find(id),
        cancel: async ({ id }) => void this.uploads.delete(this.find(id).id),
      },
    };
  }
}
