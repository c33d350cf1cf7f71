import { SECOND } from '@railside/domain/core';
import {
  missingSlices,
  receivedBytes,
  type OpenedUpload,
  type Slice,
  type UploadStatus,
  type UploadTicket,
} from '@railside/domain/media';
import { codeOf, NO_ANSWER, UploadError, wasCut } from './errors';
import { Lanes } from './lanes';
import { Pace } from './pace';
import type { StoredUpload, Transfer, UploadDevices, UploadPhase } from './types';

/** A connection can die without closing. Giving up on a live one costs little, as its bytes are kept. */
export const LONGEST_STALL = 20 * SECOND;

/** The server cannot be reached at all, which is being offline and spends no retry. */
export const UNREACHABLE = 'unreachable';

export interface AttemptEvents {
  onTicket(ticket: UploadTicket): Promise<void>;
  onStoredBytes(bytes: number): void;
  /** The last chunk's answer. iOS may stop the app again before any further request. */
  onArrived(): void;
  onProgress(): void;
  onHandedOver(): void;
}

/** One try at an upload: ask the server what it lacks and send that, for as long as each cut leaves it more. */
export class Attempt {
  readonly rideId: string;
  private readonly upload: StoredUpload;
  private readonly devices: UploadDevices;
  private readonly events: AttemptEvents;
  private readonly stopper = new AbortController();
  /** For each chunk that is on its way, how many of its bytes have gone and how many are left. */
  private readonly inFlight = new Map<number, { sent: number; left: number }>();
  private readonly pace = new Pace();
  private readonly lanes = new Lanes();
  private inFlightBytes = 0;
  private arrived = false;
  private storedBytes: number;
  private preparing: boolean;

  constructor(upload: StoredUpload, devices: UploadDevices, events: AttemptEvents) {
    this.rideId = upload.rideId;
    this.upload = upload;
    this.devices = devices;
    this.events = events;
    this.storedBytes = upload.storedBytes;
    this.preparing = devices.transport.handsOver;
  }

  get stopped(): boolean {
    return this.stopper.signal.aborted;
  }

  get sentBytes(): number {
    return this.storedBytes + this.inFlightBytes;
  }

  get phase(): UploadPhase {
    const { sizeBytes } = this.upload.video;
    if (this.sentBytes >= sizeBytes) return { name: 'finishing' };
    if (this.preparing) return { name: 'preparing' };
    return { name: 'uploading', secondsLeft: this.pace.secondsLeft(sizeBytes) };
  }

  stop(): void {
    this.stopper.abort();
  }

  /** Resolves once the server has the whole video. */
  async run({ wifiOnly }: Pick<Transfer, 'wifiOnly'>): Promise<void> {
    const { server } = this.devices;
    const { signal } = this.stopper;
    const { ticket, status: first } = await reachable(this.locate());
    for (let status = first; status.state !== 'uploaded';) {
      try {
        if (status.state === 'uploading') await this.send(ticket, status, wifiOnly);
        if (!this.arrived) await server.complete(ticket, signal);
        return;
      } catch (error) {
        // A chunk also dies when the signal goes. Only a server that still answers, and has
        // nothing more than before, makes it a failure.
        if (this.stopped || !wasCut(codeOf(error))) throw error;
        const before = receivedBytes(status);
        status = await reachable(server.status(ticket, signal));
        if (status.state !== 'uploaded' && receivedBytes(status) <= before) throw error;
      }
    }
  }

  private async locate(): Promise<{ ticket: UploadTicket; status: UploadStatus }> {
    const { server } = this.devices;
    const { signal } = this.stopper;
    const known = this.upload.ticket;
    try {
      if (known) return { ticket: known, status: await server.status(known, signal) };
    } catch (error) {
      // The server has cleared an upload that sat idle, so this one starts again.
      if (codeOf(error) !== 'not_found') throw error;
    }
    const { token, ...status } = await this.open();
    const ticket = { id: status.id, chunkBytes: status.chunkBytes, token };
    await this.events.onTicket(ticket);
    return { ticket, status };
  }

  private async open(): Promise<OpenedUpload> {
    if (await this.devices.rideIsUnsent(this.rideId)) throw new UploadError(UNREACHABLE);
    try {
      return await this.devices.server.open(this.upload, this.stopper.signal);
    } catch (error) {
      throw codeOf(error) === 'not_found' ? new UploadError('ride_missing', error) : error;
    }
  }

  private async send(ticket: UploadTicket, status: UploadStatus, wifiOnly: boolean): Promise<void> {
    const { server, transport, timers } = this.devices;
    const chunks = missingSlices(status);
    const lacking = new Map(chunks.map(({ index, length }) => [index, length]));
    const stall = new AbortController();
    const signal = AbortSignal.any([this.stopper.signal, stall.signal]);
    let cancelWatch: (() => void) | undefined;

    const onProgress = ({ index, length }: Slice, sentBytes: number): void => {
      const left = length - sentBytes;
      this.count(index, { sent: (lacking.get(index) ?? length) - left, left });
      cancelWatch?.();
      // The system watches what it has been handed, and an answer may be slow with good cause.
      if (!transport.handsOver && [...this.inFlight.values()].some((each) => each.left > 0)) {
        cancelWatch = timers.after(LONGEST_STALL, () => stall.abort());
      }
    };

    this.begin(status);
    try {
      await transport.send({
        video: this.upload.video,
        ticket,
        wifiOnly,
        chunks,
        signal,
        lanes: () => this.lanes.count,
        restOf: async ({ index }) =>
          missingSlices(await server.status(ticket, signal)).find((rest) => rest.index === index),
        onProgress,
        onStored: (chunk, outcome) => {
          this.arrived ||= outcome.state === 'uploaded';
          if (outcome.state === 'uploaded') this.events.onArrived();
          onProgress(chunk, chunk.length);
          this.inFlight.delete(chunk.index);
          this.inFlightBytes -= chunk.length;
          this.storedBytes += chunk.length;
          this.events.onStoredBytes(this.storedBytes);
        },
        onHandedOver: () => {
          this.preparing = false;
          this.events.onHandedOver();
        },
      });
    } catch (error) {
      throw stall.signal.aborted ? new UploadError(NO_ANSWER, error) : error;
    } finally {
      cancelWatch?.();
    }
  }

  /** Counts afresh from what the server says that it holds. */
  private begin(status: UploadStatus): void {
    this.inFlight.clear();
    this.inFlightBytes = 0;
    this.lanes.restart();
    this.preparing = this.devices.transport.handsOver;
    this.storedBytes = receivedBytes(status);
    this.events.onStoredBytes(this.storedBytes);
  }

  private count(index: number, progress: { sent: number; left: number }): void {
    const now = this.devices.timers.now();
    const added = progress.sent - (this.inFlight.get(index)?.sent ?? 0);
    this.inFlight.set(index, progress);
    this.inFlightBytes += added;
    this.lanes.record(now, added, this.inFlight.size);
    this.pace.record(now, this.sentBytes);
    this.events.onProgress();
  }
}

async function reachable<T>(request: Promise<T>): Promise<T> {
  try {
    return await request;
  } catch (error) {
    throw codeOf(error) === NO_ANSWER ? new UploadError(UNREACHABLE, error) : error;
  }
}
