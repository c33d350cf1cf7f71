import {
  bytesIn,
  missingChunks,
  type Chunk,
  type UploadStatus,
  type UploadTicket,
} from '@railside/domain/media';
import { codeOf, NO_ANSWER, UploadError } from './errors';
import { Pace } from './pace';
import type { StoredUpload, Transfer, UploadDevices, UploadPhase } from './types';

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

/** One try at an upload: ask the server what it lacks, send that, and confirm. */
export class Attempt {
  readonly rideId: string;
  private readonly upload: StoredUpload;
  private readonly devices: UploadDevices;
  private readonly events: AttemptEvents;
  private readonly stopper = new AbortController();
  private readonly inFlight = new Map<number, number>();
  private readonly pace = new Pace();
  private inFlightBytes = 0;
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
    const { ticket, status } = await reachable(this.locate());
    if (status.state === 'uploaded') return;
    try {
      if (status.state === 'uploading') await this.send(ticket, status, wifiOnly);
      await server.complete(ticket, signal);
    } catch (error) {
      // A chunk also dies when the signal goes. Only a server that still answers makes it a failure.
      if (codeOf(error) !== NO_ANSWER) throw error;
      if ((await reachable(server.status(ticket, signal))).state !== 'uploaded') throw error;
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
    const ticket = await this.open();
    await this.events.onTicket(ticket);
    return { ticket, status: await server.status(ticket, signal) };
  }

  private async open(): Promise<UploadTicket> {
    if (await this.devices.rideIsUnsent(this.rideId)) throw new UploadError(UNREACHABLE);
    try {
      return await this.devices.server.open(this.upload, this.stopper.signal);
    } catch (error) {
      throw codeOf(error) === 'not_found' ? new UploadError('ride_missing', error) : error;
    }
  }

  private async send(ticket: UploadTicket, status: UploadStatus, wifiOnly: boolean): Promise<void> {
    this.storedBytes = bytesIn(status, status.chunks);
    this.events.onStoredBytes(this.storedBytes);
    await this.devices.transport.send({
      video: this.upload.video,
      ticket,
      wifiOnly,
      chunks: missingChunks(status, status.chunks),
      signal: this.stopper.signal,
      onProgress: (chunk, sentBytes) => this.count(chunk, sentBytes),
      onStored: (chunk, outcome) => {
        if (outcome.state === 'uploaded') this.events.onArrived();
        this.storedBytes += chunk.length;
        this.count(chunk, 0);
        this.events.onStoredBytes(this.storedBytes);
      },
      onHandedOver: () => {
        this.preparing = false;
        this.events.onHandedOver();
      },
    });
  }

  private count({ index }: Chunk, sentBytes: number): void {
    this.inFlightBytes += sentBytes - (this.inFlight.get(index) ?? 0);
    this.inFlight.set(index, sentBytes);
    this.pace.record(this.devices.timers.now(), this.sentBytes);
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
