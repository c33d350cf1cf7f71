import { Store } from '@railside/client/state';
import type { AppFileKeeper } from './appFiles';
import { NETWORK_IN_USE, type FetchAhead } from './protocol';

// Browsers keep workers and locks from plain HTTP on a LAN, and Metro builds no worker.
const workers = isSecureContext && !__DEV__ ? navigator.serviceWorker : undefined;

const release = new Store({ outdated: false });

function askForTheRest(worker: ServiceWorker | null): void {
  worker?.postMessage(release.get() satisfies FetchAhead);
}

let controlled = !!workers?.controller;
workers?.addEventListener('controllerchange', () => {
  release.patch({ outdated: controlled });
  if (controlled) askForTheRest(workers.controller);
  controlled = true;
});

async function keep(): Promise<void> {
  // The whole site, so that its bare address opens with no signal too.
  await workers?.register('/app/service-worker.js', { scope: '/' });
}

export const appFiles: AppFileKeeper = {
  release,
  restart: () => location.reload(),
  keep,
  async fetchAhead() {
    if (!workers) return;
    await navigator.locks.request(NETWORK_IN_USE, () => undefined);
    await keep();
    const registration = await workers.ready;
    await registration.update();
    // A message would wake a worker that is being replaced, and keep the new one waiting.
    if (!registration.installing && !registration.waiting) askForTheRest(registration.active);
  },
  holdNetwork() {
    if (!workers) return () => undefined;
    let letGo = (): void => undefined;
    const held = new Promise<void>((resolve) => (letGo = resolve));
    void navigator.locks.request(NETWORK_IN_USE, { mode: 'shared' }, () => {
      const channel = new BroadcastChannel(NETWORK_IN_USE);
      channel.postMessage(null);
      channel.close();
      return held;
    });
    return letGo;
  },
};
