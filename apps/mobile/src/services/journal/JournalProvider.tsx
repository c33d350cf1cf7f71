import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { callAs } from '../../api/client';
import { journalPeers } from './journalPeers';
import { appSocket } from '../../api/socket';
import { newId } from '../../device/system/ids';
import { network } from '../../device/system/network';
import { Journal } from '../../lib/journal/journal';
import { journalServer } from '../../lib/journal/server';
import { startTimer } from '../../lib/journal/syncLoop';
import { JournalContext } from '../../context/journal';
import { accountStorage, useUser } from '../../context/session';

export function journalOf(userId: string): Journal {
  return new Journal({
    storage: accountStorage(userId),
    server: journalServer(callAs(userId)),
    peers: journalPeers(userId),
    newId,
    now: () => new Date(),
    setTimer: startTimer,
  });
}

/** Opens the rider's journal, and syncs it whenever there may be news or signal. */
export function JournalProvider({ children }: PropsWithChildren): ReactElement {
  const { id } = useUser();
  const [journal] = useState(() => journalOf(id));

  useEffect(() => {
    const sync = (): void => void journal.sync();
    void journal.open().then(sync);
    const stopEvents = appSocket.onEvent((event) => {
      if (event.type === 'ready') sync();
      if (event.type === 'changed' && event.topics.includes('records')) sync();
    });
    const stopNetwork = network.subscribe(sync);
    // Leaving the app is the last chance to send a ride before the phone goes in a pocket.
    const appState = AppState.addEventListener('change', sync);
    return () => {
      appState.remove();
      stopNetwork();
      stopEvents();
      journal.close();
    };
  }, [journal]);

  return <JournalContext value={journal}>{children}</JournalContext>;
}
