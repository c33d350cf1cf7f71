import pLimit, { type LimitFunction } from 'p-limit';

type Limited = <T>(key: string | undefined, work: () => Promise<T>) => Promise<T>;

/** Runs at most `concurrency` pieces of work at once for each key. Work with no key never waits. */
export function limitPerKey(concurrency: number): Limited {
  const lines = new Map<string, { limit: LimitFunction; length: number }>();
  return async (key, work) => {
    if (key === undefined) return work();
    const line = lines.get(key) ?? { limit: pLimit(concurrency), length: 0 };
    lines.set(key, line);
    line.length++;
    try {
      return await line.limit(work);
    } finally {
      if (--line.length === 0) lines.delete(key);
    }
  };
}
