import type { Context } from '../platform/context.ts';
import { runBatch, settlePayout } from '../wallet/payouts/batches.ts';
import type { Deed } from './log.ts';

/** `refId` is the batch's week. */
export async function runPayouts(tx: Context): Promise<Deed & { refId: string }> {
  const { week, credits } = await runBatch(tx);
  return { action: 'run_payouts', refId: week, credits };
}

export async function markPayout(
  tx: Context,
  id: string,
  status: 'sent' | 'failed',
): Promise<Deed> {
  const { providerId, credits } = await settlePayout(tx, id, status);
  return { action: `payout_${status}`, subjectId: providerId, refId: id, credits };
}
