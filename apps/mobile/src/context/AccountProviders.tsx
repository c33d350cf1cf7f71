import type { PropsWithChildren, ReactElement } from 'react';
import { JournalProvider } from './JournalContext';
import { useLiveUpdates } from './useLiveUpdates';

/** What runs for as long as one account is signed in. It is mounted afresh for each account. */
export function AccountProviders({ children }: PropsWithChildren): ReactElement {
  useLiveUpdates();
  return <>{children}</>;
}

/** What runs for a rider only, inside `AccountProviders`. */
export function RiderProviders({ children }: PropsWithChildren): ReactElement {
  return <JournalProvider>{children}</JournalProvider>;
}
