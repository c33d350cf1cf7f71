import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import {
  Fragment,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { sessions } from '../api/client';
import { useSignOuts } from '../services/account/signOut';
import { Crashed } from '../components/feedback/ErrorBoundary';
import { restoreLanguage } from '../services/account/language';
import { JournalProvider } from '../services/journal/JournalProvider';
import { UserContext } from '../context/session';
import { fontFiles } from '../theme/fonts';
import { restoreDestination, watchForLinks } from './destination';
import { SignedIn } from './signedInApp';
import { RoleChoice, SignedOut } from './SignedOut';

void preventAutoHideAsync();

/** Picks the part of the app to show. It reads only the device, so it needs no signal. */
export function Gate(): ReactElement | null {
  const session = useSyncExternalStore(sessions.subscribe, sessions.current);
  const [fontsLoaded, fontFailure] = useFonts(fontFiles);
  const [unreadable, setUnreadable] = useState(false);

  const restore = useCallback(() => {
    Promise.all([restoreLanguage(), restoreDestination()])
      .then(sessions.restore)
      .catch(() => setUnreadable(true));
  }, []);
  useEffect(restore, [restore]);
  useEffect(watchForLinks, []);
  useSignOuts();

  const ready = (fontsLoaded || !!fontFailure) && (session !== undefined || unreadable);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  if (session === undefined) return <Crashed onRetry={restore} />;
  if (session === null) return <SignedOut />;
  const { user } = session;
  // Outside `SignedIn`, so that a long journal is read while the rest of the app loads.
  const WithJournal = user.role === 'rider' ? JournalProvider : Fragment;
  return (
    <UserContext value={user}>
      {user.role === 'rider' || user.role === 'provider' ? (
        <WithJournal key={user.id}>
          <SignedIn />
        </WithJournal>
      ) : (
        <RoleChoice />
      )}
    </UserContext>
  );
}
