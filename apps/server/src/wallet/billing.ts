import { hash } from 'node:crypto';
import { Refusal } from '@railside/domain/core';
import { CREDIT_PACKS } from '@railside/domain/wallet';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { ADAPTER_LIMIT, type Purchase, type ReceiptVerifier } from '../platform/adapters.ts';
import type { Context } from '../platform/context.ts';
import { appendEntry, findEntry } from './ledger.ts';

const purchaseSchema = z.object({
  id: z.string().min(1),
  packId: z.enum(CREDIT_PACKS.map(({ id }) => id)),
});

/** Approves any receipt that reads `<packId>:<anything>`. */
const standIn: ReceiptVerifier = async (receipt) =>
  purchaseSchema.safeParse({ id: receipt, packId: receipt.split(':', 1).join() }).data ?? null;

/** Null where buying from a store is not set up. */
export function receiptVerifier({ config, adapters }: Context): ReceiptVerifier | null {
  return config.demo ? standIn : (adapters.verifyReceipt ?? null);
}

/** A phone discards a refused receipt, so a verifier that fails or talks nonsense refuses nothing. */
async function purchaseOf(ctx: Context, ask: () => Promise<unknown>): Promise<Purchase | null> {
  try {
    const answer = await pTimeout(Promise.resolve(ask()), { milliseconds: ADAPTER_LIMIT });
    return purchaseSchema.nullable().parse(answer);
  } catch (error) {
    ctx.log.error({ err: error }, 'a receipt could not be checked');
    throw new Refusal(503, 'unavailable', 'The store could not be asked. Try again shortly.');
  }
}

/** Credits a receipt's pack, once. Its buyer may send it again; anyone else is refused. */
export async function redeemReceipt(ctx: Context, userId: string, receipt: string): Promise<void> {
  const verify = receiptVerifier(ctx);
  if (!verify) {
    throw new Refusal(
      409,
      'billing_off',
      'Buying credits is not set up. The operator can grant them.',
    );
  }
  const purchase = await purchaseOf(ctx, () => verify(receipt, userId));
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
