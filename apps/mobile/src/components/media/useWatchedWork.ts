import { clamp } from '@railside/domain/core';
import { useEffect, useRef, useState } from 'react';
import type { Watched } from '../../lib/videoFiles/types';

export interface WatchedWork {
  /** Undefined unless work is running. */
  percent: number | undefined;
  /** Why the last work failed. Being cancelled is no failure. */
  error: unknown;
  run: (work: (watched: Watched) => Promise<void>) => void;
  cancel: () => void;
}

/** Runs one long piece of work at a time. It is cancelled when its component goes. */
export function useWatchedWork(): WatchedWork {
  const [percent, setPercent] = useState<number>();
  const [error, setError] = useState<unknown>();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function run(work: (watched: Watched) => Promise<void>): void {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    setError(undefined);
    setPercent(0);
    void work({ signal, onProgress: (share) => setPercent(Math.floor(100 * clamp(share, 0, 1))) })
      .catch((failure: unknown) => setError(signal.aborted ? undefined : failure))
      .finally(() => {
        running.current = null;
        setPercent(undefined);
      });
  }

  return { percent, error, run, cancel: () => running.current?.abort() };
}
