import type { Chunk, UploadOutcome } from '@railside/domain/media';
import { codeOf, UploadError } from './errors';
import type { Transfer } from './types';

/** A browser opens six connections to a server, and the app's own requests need one. */
export const BROWSER_LANES = 5;

/** Sends one chunk. It rejects with an `UploadError`, and soon after `transfer.signal` aborts. */
export type PutChunk = (transfer: Transfer, chunk: Chunk) => Promise<UploadOutcome>;

/** Copies a chunk to a file of its own, and returns the call that gives that file to the system. */
export type StageChunk = (
  transfer: Transfer,
  chunk: Chunk,
) => Promise<() => Promise<UploadOutcome>>;

function throwIfStopped(failures: unknown[], { aborted }: AbortSignal): void {
  if (failures.length > 0) throw failures[0];
  if (aborted) throw new Error('The transfer was stopped.');
}

/**
 * Keeps `lanes` chunks in flight, for as long as JavaScript runs. After a failure the other lanes
 * finish their chunks and take no more.
 */
export async function sendInLanes(transfer: Transfer, lanes: number, put: PutChunk): Promise<void> {
  const waiting = [...transfer.chunks].reverse();
  const failures: unknown[] = [];
  const lane = async (): Promise<void> => {
    while (failures.length === 0 && !transfer.signal.aborted) {
      const chunk = waiting.pop();
      if (!chunk) return;
      try {
        transfer.onStored(chunk, await put(transfer, chunk));
      } catch (error) {
        failures.push(error);
      }
    }
  };
  await Promise.all(Array.from({ length: lanes }, lane));
  throwIfStopped(failures, transfer.signal);
}

/**
 * Gives every chunk to the system without waiting for any to be sent. iOS stops JavaScript when the
 * phone locks, so a chunk that waits for an earlier one would never start.
 */
export async function handOverAll(transfer: Transfer, stage: StageChunk): Promise<void> {
  const failures: unknown[] = [];
  const sending: Promise<unknown>[] = [];
  let outOfRoom: UploadError | undefined;
  try {
    for (const chunk of transfer.chunks) {
      if (transfer.signal.aborted) break;
      const start = await stage(transfer, chunk);
      sending.push(
        start().then(
          (outcome) => transfer.onStored(chunk, outcome),
          (error: unknown) => failures.push(error),
        ),
      );
    }
  } catch (error) {
    // The slices that were handed over free their space as they go, so a retry has room for more.
    const roomWillCome = codeOf(error) === 'phone_full' && sending.length > 0;
    if (roomWillCome) outOfRoom = new UploadError('waiting_for_room', error);
    else failures.unshift(error);
  }
  transfer.onHandedOver();
  await Promise.all(sending);
  throwIfStopped(failures, transfer.signal);
  if (outOfRoom) throw outOfRoom;
}
