import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { signUpSchema } from '@railside/domain/accounts';
import { setPassword } from '../accounts/passwords.ts';
import { createUser, userByEmail } from '../accounts/users.ts';
import type { Config } from '../platform/config.ts';
import { checked } from '../platform/http/errors.ts';
import { StartupError } from '../platform/startup-error.ts';
import { openContext } from '../server.ts';
import { assertInstalled, holdsDemo } from './data.ts';

interface OperatorOptions {
  name?: string;
  passwordStdin?: boolean;
}

/** A password is never an argument: those show in the process list and the shell's history. */
export async function operator(
  config: Config,
  action: 'add' | 'reset',
  email: string,
  { name = 'Operator', passwordStdin }: OperatorOptions,
): Promise<void> {
  if (action === 'reset') assertInstalled(config);
  const password = passwordStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, '')
    : randomBytes(15).toString('base64url');
  const details = checked(signUpSchema, { email, displayName: name, password });

  await using cleanup = new AsyncDisposableStack();
  const ctx = await openContext(config, cleanup);
  if (action === 'add') {
    await createUser(ctx, details, 'admin');
  } else {
    const user = await userByEmail(ctx, details.email);
    if (user?.role !== 'admin') throw new StartupError(`${details.email} is not an operator.`);
    await setPassword(ctx, user.id, password);
  }
  const which = (await holdsDemo(ctx)) ? "the demo's /console" : '/console';
  console.log(`${details.email} can now sign in at ${which}.`);
  if (!passwordStdin) console.log(`Password: ${password}`);
}
