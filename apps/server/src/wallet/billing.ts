import { hash } from 'node:crypto';
import { Refusal } from '@railside/domain/core';
import { CREDIT_PACKS } from '@railside/domain/wallet';
import type { Config } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { appendEntry, findEntry } from './ledger.ts';

export interface Purchase {
  /** The store's own id for the purchase: the same for every receipt that proves it. */
  id: string;
  packId: string;
}

/** Asks an app store what a receipt proves. Null if it proves nothing. */
export type ReceiptVerifier = (receipt: string) => Promise<Purchase | null>;

/** Approves any receipt that reads `<packId>:<anything>`. */
const standIn: ReceiptVerifier = async (receipt) => ({
  id: receipt,
  packId: receipt.split(':', 1).join(),
});

/** Null where buying is not set up. A store's adapter plugs in here. */
export function receiptVerifier(config: Config): ReceiptVerifier | null {
  return config.demo ? standIn : null;
}

/** Credits a receipt's pack, once. Its buyer may send it again; anyone else is refused. */
export async function redeemReceipt(ctx: Context, userId: string, receipt: string): Promise<void> {
  const verify = receiptVerifier(ctx.config);
  if (!verify) {
    throw new Refusal(
      409,
      'billing_off',
      'Buying credits is not set up. The operator can grant them.',
    );
  }
  const purchase = await verify(receipt);
  const pack = CREDIT_PACKS.find(({ id }) => id === purchase?.packId);
  if (!purchase || !pack)
    throw new Refusal(422, 'bad_receipt', 'That receipt is not for a credit pack.');

  const refId = `receipt:${hash('sha256', purchase.id)}`;
  const topUp = {
    userId,
    type: 'topup',
    credits: pack.credits,
    refKind: 'receipt',
    refId,
  } as const;
  if (await appendEntry(ctx, topUp)) return;
  if ((await findEntry(ctx, refId, 'topup'))?.userId !== userId) {
    throw new Refusal(409, 'receipt_used', 'That receipt was credited to another account.');
  }
}
