import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while the calling component is mounted. */
export function useScreenAwake(): void {
  // A browser may have refused the lock or dropped it, and then there is nothing to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
