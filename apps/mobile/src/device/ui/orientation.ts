import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect } from 'react';

/** Holds the screen sideways, either way up, while `active` and the calling component is mounted. */
export function useLandscape(active = true): void {
  useEffect(() => {
    if (!active) return;
    lockAsync(OrientationLock.LANDSCAPE).catch(console.warn);
    return () => void unlockAsync().catch(console.warn);
  }, [active]);
}
