// Keeps the web app's own files, so that it opens with no signal. It never touches the API.
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import type { FetchAhead } from '../src/device/offline/protocol.ts';
import type { AppFiles } from './appFiles.ts';
import { idleSpell } from './idle.ts';

declare const self: ServiceWorkerGlobalScope;
/** The build writes this in. */
declare const APP_FILES: AppFiles;

const { page, first, later, whenUsed } = APP_FILES;
const NAMED_BY_DIGEST = /^\/app\/(_expo\/static|assets)\//;

const precache = new PrecacheController({
  plugins: [
    {
      // A first install copies from the browser's cache, but an update downloads, so it gives way.
      // One that is cut short keeps its whole files, and a page starts it again.
      async requestWillFetch({ request, event }) {
        if (event.type !== 'install' || !self.registration.active) return request;
        return new Request(request, { signal: await idleSpell() });
      },
    },
  ],
});
const lazyFiles = new CacheFirst({ cacheName: 'railside-lazy-files' });

/** A page of an earlier release may still want its own files, so they stay while one may be open. */
async function dropEarlierFiles({ outdated }: FetchAhead): Promise<void> {
  if (outdated || (await self.clients.matchAll()).length > 1) return;
  const cache = await caches.open(lazyFiles.cacheName);
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (!later.includes(pathname) && !whenUsed.includes(pathname)) await cache.delete(request);
  }
}

async function fetchAhead(event: ExtendableMessageEvent): Promise<void> {
  await dropEarlierFiles(event.data as FetchAhead);
  for (const url of later) {
    const request = new Request(url, { signal: await idleSpell() });
    await Promise.all(lazyFiles.handleAll({ event, request }));
  }
}

precache.precache([...first.map((url) => ({ url, revision: null })), page]);
registerRoute(new PrecacheRoute(precache));
registerRoute(({ url, sameOrigin }) => sameOrigin && NAMED_BY_DIGEST.test(url.pathname), lazyFiles);
// As on the server, any path with no extension is one of the app's screens.
registerRoute(
  new NavigationRoute(precache.createHandlerBoundToURL(page.url), {
    allowlist: [/^\/app(\/[^.?]*)?(\?|$)/],
  }),
);
registerRoute(new NavigationRoute(async () => Response.redirect('/app/'), { allowlist: [/^\/$/] }));

// Taking over reloads nothing: an open page carries on as the release that it began with.
self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) =>
  event.waitUntil(navigator.locks.request('railside.fetch-ahead', () => fetchAhead(event))),
);
