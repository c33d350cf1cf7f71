import { isItemKind, type Charge } from '@railside/domain/wallet';
import { and, eq } from 'drizzle-orm';
import { userById } from '../accounts/users.ts';
import { notify, worded } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import type { Caller } from '../platform/subject.ts';
import { findEntry } from '../wallet/ledger.ts';
import { operatorActions } from './tables.ts';

type FoundCharge = Answer<Charge>;

async function refundReason(ctx: Context, riderId: string, itemId: string): Promise<string | null> {
  const { note, subjectId, action, refId } = operatorActions;
  const [logged] = await ctx.db
    .select({ note })
    .from(operatorActions)
    .where(and(eq(subjectId, riderId), eq(action, 'refund'), eq(refId, itemId)));
  return logged?.note ?? null;
}

export async function findCharge(ctx: Context, itemId: string): Promise<FoundCharge | null> {
  const capture = await findEntry(ctx, itemId, 'capture');
  const earning = await findEntry(ctx, itemId, 'earning');
  if (!capture || !earning || !isItemKind(capture.refKind)) return null;
  const refund = await findEntry(ctx, itemId, 'refund');
  return {
    kind: capture.refKind,
    itemId,
    credits: capture.credits,
    chargedAt: capture.createdAt,
    rider: await userById(ctx, capture.userId),
    provider: await userById(ctx, earning.userId),
    refund: refund
      ? { reason: await refundReason(ctx, capture.userId, itemId), refundedAt: refund.createdAt }
      : null,
  };
}

/** A refund's reason is written to the rider, so the provider is not shown the charge. */
export async function chargeFor(
  ctx: Context,
  caller: Caller,
  itemId: string,
): Promise<FoundCharge | null> {
  const charge = await findCharge(ctx, itemId);
  return caller.role === 'admin' || charge?.rider.id === caller.id ? charge : null;
}

export async function tellOfRefund(
  tx: Context,
  { kind, itemId, credits, rider, provider }: FoundCharge,
  reason: string,
): Promise<void> {
  const data = { kind, id: itemId };
  await notify(tx, rider.id, {
    data,
    text: worded(`money.${kind}.refunded`, { provider: provider.displayName, credits, reason }),
  });
  await notify(tx, provider.id, {
    data,
    text: worded(`money.${kind}.reversed`, { rider: rider.displayName }),
  });
}
