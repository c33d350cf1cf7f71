import getPort, { portNumbers } from 'get-port';

/** Below the range from which the system picks, so that no other test's socket takes one first. */
export function freePort(): Promise<number> {
  const first = 20_000 + Math.floor(Math.random() * 10_000);
  return getPort({ host: '127.0.0.1', port: portNumbers(first, first + 100) });
}
