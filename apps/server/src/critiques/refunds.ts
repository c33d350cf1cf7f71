import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { refundCapture } from '../wallet/ledger.ts';
import { lockCritique, move } from './moves.ts';

/** The operator's move. The rider keeps the critique, and the provider's access ends. */
export function refundCritique(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    await move(tx, await lockCritique(tx, id), 'refund', { closedAt: tx.clock.now() });
    await refundCapture(tx, id);
  });
}
