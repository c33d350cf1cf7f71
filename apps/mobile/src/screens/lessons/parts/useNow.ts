import { MINUTE, SECOND } from '@railside/domain/core';
import { useCallback, useSyncExternalStore } from 'react';

/** The time, rounded down to a multiple of `grainMs`, so that a screen redraws only that often. */
export function useNow(grainMs = MINUTE): number {
  const watch = useCallback((check: () => void) => {
    const timer = setInterval(check, SECOND);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(watch, () => Math.floor(Date.now() / grainMs) * grainMs);
}
