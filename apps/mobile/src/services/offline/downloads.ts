// When the web app may download its own files: never against a first load, a sync or a call.
import { HOUR, SECOND } from '@railside/domain/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onceRequestsSettle } from '../../api/traffic';
import { appFiles } from '../../device/offline/appFiles';
import { network } from '../../device/system/network';

const SETTLED_AFTER = 3 * SECOND;

function fetchAhead(): void {
  if (network.isOnline()) appFiles.fetchAhead().catch(console.warn);
}

/** Holds the network until the requests that open a screen have settled, and then calls back. */
function afterOpening(then: () => void): () => void {
  const letGo = appFiles.holdNetwork();
  const stopWaiting = onceRequestsSettle(SETTLED_AFTER, () => {
    letGo();
    then();
  });
  return () => {
    stopWaiting();
    letGo();
  };
}

/** Fetches the signed-in app while its user is still typing. */
export function useDownloadsSignedOut(): void {
  useEffect(() => afterOpening(() => void appFiles.keep().catch(console.warn)), []);
}

/** An installed app may stay open for weeks, so this keeps looking for a newer release. */
export function useDownloadsSignedIn(): void {
  useEffect(() => {
    const stops = [afterOpening(fetchAhead), network.subscribe(fetchAhead)];
    appFiles.keep().catch(console.warn);
    const hourly = setInterval(fetchAhead, HOUR);
    const returns = AppState.addEventListener('change', (to) => to === 'active' && fetchAhead());
    return () => {
      returns.remove();
      clearInterval(hourly);
      stops.forEach((stop) => stop());
    };
  }, []);
}

/** For a screen that needs all the signal there is. */
export function useNoDownloads(): void {
  useEffect(() => {
    const letGo = appFiles.holdNetwork();
    return () => {
      letGo();
      fetchAhead();
    };
  }, []);
}
