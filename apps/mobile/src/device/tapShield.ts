import type { Tap } from '../lib/doubleTap';

/** Every control on a phone is the app's own, and drops a second tap by itself. */
export const shieldAfter: (tap: Tap) => void = () => undefined;
