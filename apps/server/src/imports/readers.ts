import { MINUTE, Refusal } from '@railside/domain/core';
import { Piscina } from 'piscina';
import { IMPORT_WORKER } from '../platform/paths.ts';
import type { RideLog } from './reading/log.ts';
import type { Outcome, Task } from './reading/worker.ts';

const TIME_LIMIT = MINUTE;

/** Files are read on other threads, with bounded memory, so that no file can stall a lesson's signals. */
const readers = new Piscina<Task, Outcome>({
  filename: IMPORT_WORKER,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 5 * MINUTE,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

export async function readOffThread(task: Task): Promise<RideLog> {
  const outcome = await readers
    .run(task, { signal: AbortSignal.timeout(TIME_LIMIT) })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.name !== 'AbortError' && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw new Refusal(
        413,
        'import_too_heavy',
        'That file takes too long to read. Save just the ride log as CSV.',
      );
    });
  if ('refusal' in outcome) throw new Refusal(...outcome.refusal);
  return outcome.log;
}
