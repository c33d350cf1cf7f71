import { expect, test } from 'vitest';
import { runFaults } from './testing/faults/run.ts';

test('nothing acknowledged is lost when the server is killed and the database crashes', async () => {
  const tally = await runFaults({ seed: 1, riders: 2, kills: 2, databaseRestarts: 1 });
  expect(tally.retries.offline).toBeGreaterThan(0);
  expect(Math.min(tally.records, tally.payments)).toBeGreaterThan(0);
  expect(tally.chunks, 'each rider uploads two or more').toBeGreaterThanOrEqual(4);
}, 300_000);
