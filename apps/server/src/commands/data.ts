import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { installationValue } from '../platform/db/installation.ts';
import { keepRelease } from '../platform/http/web-releases.ts';
import { StartupError } from '../platform/startup-error.ts';

/** A mistyped folder must not become a new, empty installation that then passes every check. */
export function assertInstalled({ DATABASE_URL, RAILSIDE_DATA }: Config): void {
  if (DATABASE_URL || existsSync(join(RAILSIDE_DATA, 'postgres'))) return;
  throw new StartupError(
    `There is no Railside data in ${RAILSIDE_DATA}. Set RAILSIDE_DATA or DATABASE_URL, or add --demo.`,
  );
}

function placeOfData({ DATABASE_URL, RAILSIDE_DATA }: Config): string {
  return DATABASE_URL ? 'The database of DATABASE_URL' : RAILSIDE_DATA;
}

/** Whether the database holds the demo. A new one becomes whatever first opens it. */
export async function holdsDemo({ db, config }: Context): Promise<boolean> {
  return (await installationValue(db, 'purpose', config.demo ? 'demo' : 'real')) === 'demo';
}

/** The demo lets anyone sign in and mint credits, so it never shares a database with real people. */
export async function assertOwnData(ctx: Context): Promise<void> {
  const demo = await holdsDemo(ctx);
  if (demo === ctx.config.demo) return;
  throw new StartupError(
    `${placeOfData(ctx.config)} holds ${demo ? 'the demo' : 'real data'}, so ` +
      `\`railside ${demo ? 'serve' : 'demo'}\` will not use it. Name another place in ` +
      `${ctx.config.DATABASE_URL ? 'DATABASE_URL' : 'RAILSIDE_DATA'}.`,
  );
}

/** A server whose disk has no room for the copy still serves. */
export async function keepWebRelease({ config, clock, log }: Context): Promise<void> {
  await keepRelease(config.RAILSIDE_DATA, clock.now()).catch((err: unknown) =>
    log.warn(
      { err },
      'The web app was not copied, so open tabs must reload after the next upgrade',
    ),
  );
}
