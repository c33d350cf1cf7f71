import { open } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

const BETWEEN_FLUSHES_MS = 10;

/**
 * Keeps flushing a file to disk while `write` makes it. A remux writes gigabytes in seconds, and
 * flushing those in one go would make every commit of a database on that disk wait behind them.
 */
export async function flushWhile(path: string, write: () => Promise<unknown>): Promise<void> {
  await using file = await open(path, 'w');
  let writing = true;
  async function keepFlushing(): Promise<void> {
    for (; writing; await sleep(BETWEEN_FLUSHES_MS)) await file.datasync();
  }
  await allEnded([write().finally(() => (writing = false)), keepFlushing()]);
}

/** Like `Promise.all`, but a failure too waits until all the work has ended. */
export async function allEnded(work: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(work);
  await Promise.all(work);
}
