import {
  createElement,
  startTransition,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { Crashed } from '../components/feedback/ErrorBoundary';
import { LoadingState } from '../components/feedback/States';
import { appFiles } from '../device/offline/appFiles';

/**
 * A separate script, so that Welcome does not wait for the rest of the app. `lazy` would do, but
 * React then holds its fallback for 300 ms, even when the script is in the cache.
 */
function lazyPart(name: 'SignedIn' | 'DeleteAccountScreen'): ComponentType {
  return function Part() {
    const [shown, setShown] = useState<ReactElement>(createElement(LoadingState));
    useEffect(() => {
      import('./SignedIn').then(
        // As a transition, the first drawing gives way to the journal's arrival.
        (app) => startTransition(() => setShown(createElement(app[name]))),
        // A failed download may be of an older release's script, so a new page tries again.
        (error: unknown) => {
          console.error(error);
          setShown(createElement(Crashed, { onRetry: appFiles.restart }));
        },
      );
    }, []);
    return shown;
  };
}

export const SignedIn = lazyPart('SignedIn');
/** An account with no role can be deleted too. */
export const DeleteAccountScreen = lazyPart('DeleteAccountScreen');
