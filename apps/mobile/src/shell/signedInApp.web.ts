import { lazy } from 'react';

const firstAddress = location.href;

/** A separate script, so that Welcome does not wait for the rest of the app. */
export const SignedIn = lazy(async () => {
  const { SignedIn: app } = await import('./SignedIn');
  // A link followed while signed out still leads to its screen after signing in.
  history.replaceState(null, '', firstAddress);
  return { default: app };
});
