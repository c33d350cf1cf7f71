import type { Slice, UploadOutcome } from '@railside/domain/media';
import pLimit from 'p-limit';
import { codeOf, UploadError } from './errors';
import type { Transfer } from './types';

/** Sends one chunk. It rejects with an `UploadError`, and soon after `transfer.signal` aborts. */
export type PutChunk = (transfer: Transfer, chunk: Slice) => Promise<UploadOutcome>;

/** Copies a chunk to a file of its own, and returns the call that gives that file to the system. */
export type StageChunk = (
  transfer: Transfer,
  chunk: Slice,
) => Promise<() => Promise<UploadOutcome>>;

function throwIfStopped(failures: unknown[], { aborted }: AbortSignal): void {
  if (failures.length > 0) throw failures[0];
  if (aborted) throw new Error('The transfer was stopped.');
}

/**
 * Keeps as many chunks in flight as the transfer has lanes, for as long as JavaScript runs. After a
 * failure the other lanes finish their chunks and take no more.
 */
export async function sendInLanes(transfer: Transfer, put: PutChunk): Promise<void> {
  const waiting = [...transfer.chunks].reverse();
  const failures: unknown[] = [];
  const running = new Set<Promise<unknown>>();
  const watched: Transfer = {
    ...transfer,
    onProgress(chunk, sentBytes) {
      transfer.onProgress(chunk, sentBytes);
      fillLanes();
    },
  };

  function fillLanes(): void {
    while (running.size < transfer.lanes() && failures.length === 0 && !transfer.signal.aborted) {
      const chunk = waiting.pop();
      if (!chunk) return;
      const sending: Promise<unknown> = put(watched, chunk)
        .then((outcome) => transfer.onStored(chunk, outcome))
        .catch((error: unknown) => failures.push(error))
        .finally(() => {
          running.delete(sending);
          fillLanes();
        });
      running.add(sending);
    }
  }

  fillLanes();
  while (running.size > 0) await Promise.all(running);
  throwIfStopped(failures, transfer.signal);
}

/**
 * When a connection is lost, iOS sends the same file again from its first byte, and all that the app
 * sees is progress going backwards. If the server has kept more than that, the rest of the chunk is
 * handed over in its place. The old task goes only then, since JavaScript may stop at any moment.
 */
async function stageResumably(
  stage: StageChunk,
  transfer: Transfer,
  chunk: Slice,
): ReturnType<StageChunk> {
  const replaced = new AbortController();
  let sent = 0;
  const inTurn = pLimit(1);
  let successor: Promise<UploadOutcome> | undefined;

  async function skipAhead(): Promise<void> {
    const rest = successor ? undefined : await transfer.restOf(chunk);
    if (!rest || rest.from <= chunk.from + sent) return;
    const startRest = await stageResumably(stage, transfer, rest);
    successor = startRest();
    replaced.abort();
    await successor;
  }

  function onProgress(_: Slice, sentBytes: number): void {
    if (successor) return;
    // If the check fails, the old task simply carries on.
    if (sentBytes < sent) inTurn(skipAhead).catch(() => undefined);
    sent = sentBytes;
    transfer.onProgress(chunk, sentBytes);
  }

  const signal = AbortSignal.any([transfer.signal, replaced.signal]);
  const start = await stage({ ...transfer, signal, onProgress }, chunk);
  return async () => {
    const first = start();
    await Promise.allSettled([first]);
    // A check that is under way may yet start a successor.
    await inTurn(() => undefined);
    return successor ?? first;
  };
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
      const start = await stageResumably(stage, transfer, chunk);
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
