import { getPriority } from 'node:os';
import { Piscina } from 'piscina';

type PoolOptions = ConstructorParameters<typeof Piscina>[0];

/** Threads for heavy work, at a `priority` from `os.constants.priority`. Each ends with its task. */
export function threadPool<Task, Result>(
  priority: number,
  options: PoolOptions,
): Piscina<Task, Result> {
  return new Piscina<Task, Result>({
    minThreads: 0,
    // An idle thread collects no garbage, and would keep the 200 MB that a large task took.
    idleTimeout: 0,
    niceIncrement: Math.max(0, priority - getPriority()),
    ...options,
  });
}
