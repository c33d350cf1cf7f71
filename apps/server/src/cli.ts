import { readFileSync } from 'node:fs';
import { Refusal, SECOND } from '@railside/domain/core';
import { Command } from 'commander';
import { audit } from './commands/audit.ts';
import { backup, restore } from './commands/backup.ts';
import { demo } from './commands/demo.ts';
import { discardJobs, listDeadJobs, retryJobs } from './commands/jobs.ts';
import { tell } from './commands/lifetime.ts';
import { operator } from './commands/operator.ts';
import { serve, worker } from './commands/serve.ts';
import { readConfig, type Config } from './platform/config.ts';
import { PACKAGE_FILE } from './platform/paths.ts';
import { StartupError } from './platform/startup-error.ts';

const { version } = JSON.parse(readFileSync(PACKAGE_FILE, 'utf8')) as { version: string };

const program = new Command('railside')
  .description(
    'Remote riding coaching. Settings come from the environment: see docs/deployment.md.',
  )
  .version(version)
  .showHelpAfterError();

/** A command that works on existing data: the real installation's, unless told otherwise. */
function dataCommand(parent: Command, usage: string, description: string): Command {
  return parent
    .command(usage)
    .description(description)
    .option('--demo', "use the demo's data folder, if RAILSIDE_DATA is not set");
}

function configOf(options: { demo?: boolean }): Config {
  return readConfig(process.env, { demo: options.demo ?? false });
}

program
  .command('demo')
  .description('run with made-up data and free credits')
  .option('--lan', 'let phones on this network reach it')
  .action(demo);

program.command('serve').description('run a real deployment').action(serve);

dataCommand(program, 'worker', 'do video work for servers, and nothing else').action((options) =>
  worker(configOf(options)),
);

const operators = program.command('operator').description("manage the console's users");
const OPERATOR_ACTIONS = {
  add: 'create an operator, and print their password',
  reset: 'give an operator a new password, and sign them out',
};
for (const action of ['add', 'reset'] as const) {
  const command = dataCommand(operators, `${action} <email>`, OPERATOR_ACTIONS[action])
    .option('--password-stdin', 'read the password from standard input')
    .action((email: string, options) => operator(configOf(options), action, email, options));
  if (action === 'add') command.option('--name <name>', 'the name shown in the action log');
}

dataCommand(
  program,
  'backup <folder>',
  'copy the database and media; the server can keep running',
).action((folder: string, options) => backup(configOf(options), folder));

dataCommand(program, 'restore <folder>', 'make a new installation from a backup').action(
  (folder: string, options) => restore(configOf(options), folder),
);

dataCommand(program, 'audit', 'check that the books balance').action((options) =>
  audit(configOf(options)),
);

const jobs = program.command('jobs').description('manage background work that keeps failing');
dataCommand(jobs, 'dead', 'list the jobs that have failed all their tries').action((options) =>
  listDeadJobs(configOf(options)),
);
dataCommand(jobs, 'retry [kind]', 'run dead jobs again').action(
  (kind: string | undefined, options) => retryJobs(configOf(options), kind),
);
dataCommand(jobs, 'discard <kind>', 'give up on the dead jobs of one kind').action(
  (kind: string, options) => discardJobs(configOf(options), kind),
);

function explain(error: unknown): string | undefined {
  if (error instanceof StartupError || error instanceof Refusal) return error.message;
  const { code, syscall, port, message } = error as NodeJS.ErrnoException & { port?: number };
  if (code === 'EADDRINUSE')
    return `Port ${port} is in use. Stop what uses it, or set PORT to another.`;
  return syscall ? message : undefined;
}

try {
  await program.parseAsync();
} catch (error) {
  const explanation = explain(error);
  if (!explanation) throw error;
  tell(explanation);
  process.exitCode = 1;
}
// An operator's adapter may keep a connection or a timer, which would keep the process alive.
setTimeout(() => process.exit(), SECOND).unref();
