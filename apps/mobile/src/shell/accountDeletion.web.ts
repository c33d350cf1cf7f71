import { lazy } from 'react';

/** It erases the device's copy of an account, so it comes with the signed-in app's script. */
export const DeleteAccountScreen = lazy(async () => ({
  default: (await import('./SignedIn')).DeleteAccountScreen,
}));
