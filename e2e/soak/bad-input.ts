import assert from 'node:assert/strict';
import { sendBadInput } from '../../apps/server/src/testing/bad-input/run.ts';
import { launchServer } from '../../apps/server/src/testing/process.ts';
import { auditBooks } from '../../apps/server/src/wallet/audit.ts';

const TRIES_PER_ROUTE = 200;
const seed = Number(process.env.SEED ?? 1);

await using server = await launchServer();
const findings = await sendBadInput(server, seed, TRIES_PER_ROUTE);
console.log(`Seed ${seed}:`, findings);
assert.equal(findings.faults.length, 0, `The server's log:\n${server.output()}`);
assert.deepEqual((await auditBooks(server.ctx.db)).faults, []);
