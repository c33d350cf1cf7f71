import { lazy } from 'react';

/** A separate script, so that Welcome does not wait for the rest of the app. */
export const SignedIn = lazy(async () => ({ default: (await import('./SignedIn')).SignedIn }));
