import type { Tap } from '@railside/client/taps';

/** Every control on a phone is the app's own, and drops a second tap by itself. */
export const shieldAfter: (tap: Tap) => void = () => undefined;
