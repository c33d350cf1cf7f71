import type { Config } from '../platform/config.ts';
import { openContext } from '../server.ts';
import { auditBooks } from '../wallet/audit.ts';
import { assertInstalled } from './data.ts';

export async function audit(config: Config): Promise<void> {
  assertInstalled(config);
  await using cleanup = new AsyncDisposableStack();
  const { entries, faults } = await auditBooks((await openContext(config, cleanup)).db);
  for (const fault of faults) console.log(fault);
  const verdict = faults.length === 0 ? 'The books balance' : 'The books do not balance';
  console.log(`${verdict}: ${entries} ledger entries, ${faults.length} faults.`);
  if (faults.length > 0) process.exitCode = 1;
}
