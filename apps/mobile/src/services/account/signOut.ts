import { accountsApi } from '@railside/domain/accounts';
import { SECOND } from '@railside/domain/core';
import { useEffect } from 'react';
import { eraseCaches } from '../../device/storage/caches';
import { newId } from '../../device/system/ids';
import { network } from '../../device/system/network';
import { serverAddress } from '../../device/system/serverAddress';
import { signInScope } from '../../device/storage/sessionVault';
import { storage } from '../../device/storage/storage';
import { otherTabs } from '../../device/system/tabs';
import { vaultFor } from '../../device/storage/vault';
import { eraseSynced } from '../../lib/journal/disk';
import { storeOfAccount } from '../../lib/keyValueStore';
import { forgetSeen } from '../../lib/threads/kept';
import { REMEMBERED_QUERIES } from '../../lib/account/copies';
import { createSignOuts } from '../../lib/account/signOuts';
import { http, sessions } from '../../api/client';
import { eraseSeenFiles } from '../../api/media';
import { copiesInMemory } from '../../context/session';
import { journalPeers } from '../journal/journalPeers';

/** Holds a key for each account whose copy is being erased, in case the app is closed meanwhile. */
const ERASING = 'erasing/';

const tabs = otherTabs('sign-out');

const signOuts = createSignOuts(vaultFor('signOuts'), ({ origin, refreshToken }) =>
  http.post(origin + accountsApi.signOut.path, { refreshToken }, { timeout: 10 * SECOND }),
);

/** Erases this device's copy of what the server has. All else in its storage is unsent work. */
async function eraseCopy(userId: string): Promise<void> {
  const store = storeOfAccount(storage, userId);
  copiesInMemory.delete(userId);
  await storage.set(ERASING + userId, userId);
  await store.remove(REMEMBERED_QUERIES);
  await forgetSeen(store);
  await journalPeers(userId).exclusive(() => eraseSynced(store, newId()));
  await eraseSeenFiles(userId);
  await eraseCaches();
  await storage.remove(ERASING + userId);
}

async function signOutOfThisTab(): Promise<void> {
  const session = sessions.current();
  if (!session) return;
  await sessions.set(null);
  const ended = { origin: serverAddress.get(), refreshToken: session.refreshToken };
  await Promise.all([signOuts.keep(ended).then(signOuts.deliver), eraseCopy(session.user.id)]);
}

/** The user's own choice to leave. In a browser it reaches every tab of theirs, as those share a copy. */
export async function signOut(): Promise<void> {
  const userId = sessions.current()?.user.id;
  if (userId) tabs.tell([userId]);
  await signOutOfThisTab();
}

/** The session may have gone from this tab already, but what it stored since must still be erased. */
function followSignOut(userId: string): Promise<void> {
  return sessions.current()?.user.id === userId ? signOutOfThisTab() : eraseCopy(userId);
}

/** Returns this tab to Welcome, and leaves the browser's other tabs signed in. */
export function leaveInThisTab(): Promise<void> {
  signInScope.standApart();
  return sessions.set(null);
}

async function finishErasing(): Promise<void> {
  for (const [, userId] of await storage.entries(ERASING)) await eraseCopy(userId);
}

/** Follows other tabs' sign-outs, and finishes any that lacked signal or was cut short. */
export function useSignOuts(): void {
  useEffect(() => {
    const deliver = (): void => void signOuts.deliver().catch(console.warn);
    deliver();
    finishErasing().catch(console.warn);
    const stops = [
      network.subscribe(deliver),
      tabs.listen(([userId]) => {
        if (userId) followSignOut(userId).catch(console.warn);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
