// The program behind `launchServer`: the real server, plus a clock that its parent can move.
import { readFileSync } from 'node:fs';
import { KIB } from '@railside/domain/core';
import { seedDemo } from '../demo/seed.ts';
import { readConfig } from '../platform/config.ts';
import { sweepNow } from '../platform/jobs/sweep.ts';
import { jobsOfServer, startServer } from '../server.ts';

export interface Launch {
  demo: boolean;
  demoData: boolean;
  clockOffset: number;
}

export type Question = 'peak-memory' | Pick<Launch, 'clockOffset'>;

const launch = JSON.parse(process.argv[2] ?? '') as Launch;
const server = await startServer(readConfig(process.env, { demo: launch.demo }), {
  clock: { now: () => new Date(Date.now() + launch.clockOffset) },
  prepare: launch.demoData ? seedDemo : undefined,
});

/** On Linux, `maxRSS` starts from the size of the parent process. */
function peakKibibytes(): number {
  if (process.platform !== 'linux') return process.resourceUsage().maxRSS;
  return Number(/VmHWM:\s*(\d+)/.exec(readFileSync('/proc/self/status', 'utf8'))?.[1]);
}

process.on('message', async (question: Question) => {
  if (question === 'peak-memory') return process.send?.(peakKibibytes() * KIB);
  launch.clockOffset = question.clockOffset;
  await sweepNow(server.ctx, jobsOfServer(server.ctx));
  return process.send?.('swept');
});
// Losing the parent stops the server too, so that a killed test run leaves none behind.
const stop = (): Promise<never> => server.stop().then(() => process.exit());
process.once('disconnect', stop).once('SIGTERM', stop);
if (process.connected) process.send?.(server.url);
else await stop();
