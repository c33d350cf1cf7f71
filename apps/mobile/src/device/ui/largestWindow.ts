import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const changes = Dimensions.addEventListener('change', onChange);
  return () => changes.remove();
}

/** The whole screen, held sideways. It changes only when a folding phone opens or shuts. */
export function useLargestWindow(): { width: number; height: number } {
  const { width, height } = useSyncExternalStore(subscribe, () => Dimensions.get('screen'));
  return { width: Math.max(width, height), height: Math.min(width, height) };
}
