// The demo server, restarted when its sources change, beside Metro with fast refresh.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { lanAddresses } from '../apps/server/src/platform/http/lan.ts';
import { bundleServer } from './lib/bundle.ts';
import { ROOT } from './lib/root.ts';

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const { PORT = '8080', METRO_PORT = '8081' } = process.env;
const host = (lan ? lanAddresses()[0] : undefined) ?? '127.0.0.1';

// The server's threads start from this.
await bundleServer('shipped');
const server = spawn(
  'node',
  [
    '--watch',
    '--watch-preserve-output',
    'apps/server/src/cli.ts',
    'demo',
    ...(lan ? ['--lan'] : []),
  ],
  {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      PORT,
      RAILSIDE_ALLOWED_ORIGINS: ['localhost', host]
        .map((name) => `http://${name}:${METRO_PORT}`)
        .join(),
    },
  },
);
const metro = spawn('expo', ['start', '--dev-client', '--port', METRO_PORT], {
  cwd: join(ROOT, 'apps/mobile'),
  stdio: 'inherit',
  env: {
    // Otherwise Expo downloads a debugger of its own as it starts.
    EXPO_UNSTABLE_HEADLESS: '1',
    ...process.env,
    EXPO_PUBLIC_SERVER_URL: `http://${host}:${PORT}`,
  },
});
console.log(`The app with fast refresh will be at http://localhost:${METRO_PORT}`);

const both = [server, metro];
const stopBoth = (): void => both.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopBoth);
await Promise.all(both.map((child) => once(child, 'exit').finally(stopBoth)));
