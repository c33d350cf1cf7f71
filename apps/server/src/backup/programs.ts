import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { StartupError } from '../platform/startup-error.ts';

/** Runs one of PostgreSQL's clients on a database. `use` is given what it prints. */
export async function runClient<T>(
  program: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  args: string[],
  use: (output: AsyncIterable<Uint8Array>) => Promise<T>,
): Promise<T> {
  // Arguments show in the process list, so the password goes in the environment.
  const [, start = '', password, rest = ''] =
    /^([^/]*\/\/[^:/]*):([^/]*)(@.*)$/.exec(databaseUrl) ?? [];
  const [url, secret] = password
    ? [start + rest, { PGPASSWORD: decodeURIComponent(password) }]
    : [databaseUrl, {}];
  const child = spawn(program, ['--no-password', '--dbname', url, ...args], {
    env: { ...process.env, ...secret },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  try {
    const [[code], result, complaints] = await Promise.all([
      once(child, 'close'),
      use(child.stdout),
      text(child.stderr),
    ]);
    if (code !== 0) throw new StartupError(`${program} failed:\n${complaints}`);
    return result;
  } finally {
    child.kill();
  }
}
