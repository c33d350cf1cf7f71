import { createElement, lazy, type ComponentType } from 'react';
import { Crashed } from '../components/feedback/ErrorBoundary';
import { appFiles } from '../device/offline/appFiles';

/** A separate script, so that Welcome does not wait for the rest of the app. */
function lazyPart(name: 'SignedIn' | 'DeleteAccountScreen'): ComponentType {
  return lazy<ComponentType>(() =>
    import('./SignedIn').then(
      (app) => ({ default: app[name] }),
      // React keeps a failed download for good, so only a new page can try again.
      (error: unknown) => {
        console.error(error);
        return { default: () => createElement(Crashed, { onRetry: appFiles.restart }) };
      },
    ),
  );
}

export const SignedIn = lazyPart('SignedIn');
/** An account with no role can be deleted too. */
export const DeleteAccountScreen = lazyPart('DeleteAccountScreen');
