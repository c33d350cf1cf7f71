import { constants } from 'node:os';
import { MINUTE, Refusal } from '@railside/domain/core';
import pLimit from 'p-limit';
import { IMPORT_WORKER } from '../platform/paths.ts';
import { threadPool } from '../platform/threads.ts';
import type { RideLog } from './reading/log.ts';
import { unpackLog } from './reading/packing.ts';
import type { Outcome, Task } from './reading/worker.ts';

const TIME_LIMIT = MINUTE;
/** One account reads one file at a time (`turns.ts`), so it always leaves a reader free. */
const READERS = 2;

/** Files are read on other threads, with bounded memory, so that no file can stall a lesson's signals. */
const readers = threadPool<Task, Outcome>(constants.priority.PRIORITY_BELOW_NORMAL, {
  filename: IMPORT_WORKER,
  maxThreads: READERS,
  resourceLimits: { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 24 },
});

/** Files wait here and not in the pool, so that waiting does not count against their time. */
const whenFree = pLimit(READERS);

export async function readOffThread(task: Task): Promise<RideLog> {
  const outcome = await whenFree(() =>
    readers.run(task, { signal: AbortSignal.timeout(TIME_LIMIT) }),
  ).catch((error: NodeJS.ErrnoException) => {
    if (error.name !== 'AbortError' && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new Refusal(
      413,
      'import_too_heavy',
      'That file takes too long to read. Save just the ride log as CSV.',
    );
  });
  if ('refusal' in outcome) throw new Refusal(...outcome.refusal);
  return unpackLog(outcome.log);
}
