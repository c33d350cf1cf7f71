import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { refundCapture } from '../wallet/ledger.ts';
import { changeLesson, lockLesson } from './reading.ts';

/** The ledger refuses a lesson that was never charged, or is already refunded. */
export function refundLesson(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const lesson = await lockLesson(tx, id);
    await refundCapture(tx, id);
    await changeLesson(tx, lesson, { refunded: true });
  });
}
