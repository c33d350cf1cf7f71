import { test as base } from './fixtures.ts';
import { openArena, type Arena } from './network/arena.ts';
import { startCoturn, type Coturn } from './network/coturn.ts';

/** A server whose calls all go through a loopback coturn, and a network for the rider to lose. */
export const test = base.extend<{ coturn: Coturn; arena: Arena }>({
  async coturn({}, use) {
    await using coturn = await startCoturn();
    await use(coturn);
  },
  ownServer: ({ coturn }, use) => use({ environment: coturn.environment }),
  async arena({ server, coturn }, use) {
    await using arena = await openArena(server.url, coturn.port);
    await use(arena);
  },
});
