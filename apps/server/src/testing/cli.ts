import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { bundleServer } from '../../../../scripts/lib/bundle.ts';

export interface Command {
  /** Resolves when the command ends, with all that it printed. */
  ended: Promise<{ code: number | null; output: string }>;
  /** Waits for output that matches, and returns the pattern's first group. */
  printed(pattern: RegExp): Promise<string>;
  /** Sends a signal, and waits for the end. */
  stop(signal?: NodeJS.Signals): Command['ended'];
}

const THIS_CHECKOUT = [process.execPath, await bundleServer('shipped')];

/** Runs the `railside` command as an operator would, with only these settings. */
export function railside(
  args: string[],
  settings: NodeJS.ProcessEnv,
  { program = THIS_CHECKOUT, input = '' } = {},
): Command {
  const [file = '', ...first] = program;
  const child = spawn(file, [...first, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  child.stdin.end(input);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      child.emit('printed');
    });
  }
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
  return {
    ended,
    async printed(pattern) {
      for (let running = true; ;) {
        const match = pattern.exec(output);
        if (match) return match[1] ?? match[0];
        if (!running) throw new Error(`It ended without printing ${pattern}:\n${output}`);
        running = await Promise.race([
          once(child, 'printed').then(Boolean),
          ended.then(() => false),
        ]);
      }
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
