import { Store } from '@railside/client/state';
import type { InstallOffer } from './install';

// Only Safari has `standalone`. It has no prompt that a page can open.
const inSafariTab = 'standalone' in navigator && !navigator.standalone;

export const installing = new Store<{ offer: InstallOffer }>({
  offer: inSafariTab ? 'shareMenu' : null,
});

addEventListener('beforeinstallprompt', (event) => {
  function offer(): Promise<unknown> {
    // A prompt opens once. If it is dismissed, the browser sends another.
    installing.patch({ offer: null });
    return (event as Event & { prompt: () => Promise<unknown> }).prompt();
  }
  installing.patch({ offer });
});
addEventListener('appinstalled', () => installing.patch({ offer: null }));

// An installed app is granted this with no question. A full disk then costs it no unsent ride.
if (matchMedia('(display-mode: standalone)').matches && isSecureContext) {
  navigator.storage.persist().catch(console.warn);
}
