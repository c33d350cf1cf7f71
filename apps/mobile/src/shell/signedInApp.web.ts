import { createElement, lazy, type ComponentType } from 'react';
import { Crashed } from '../components/feedback/ErrorBoundary';
import { appFiles } from '../device/offline/appFiles';

/** A separate script, so that Welcome does not wait for the rest of the app. */
export const SignedIn = lazy<ComponentType>(() =>
  import('./SignedIn').then(
    (app) => ({ default: app.SignedIn }),
    // React keeps a failed download for good, so only a new page can try again.
    (error: unknown) => {
      console.error(error);
      return { default: () => createElement(Crashed, { onRetry: appFiles.restart }) };
    },
  ),
);
