import { randomUUID } from 'node:crypto';
import { Refusal, notFound, type Page, type PageQuery } from '@railside/domain/core';
import type { Account, AccountEntry, Grant } from '@railside/domain/operator';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { issueResetCode } from '../accounts/reset-codes.ts';
import { users } from '../accounts/tables.ts';
import { notify, worded } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { pageBy } from '../platform/db/paging.ts';
import { findProfile } from '../providers/profiles.ts';
import { itemsOf } from '../wallet/items.ts';
import { appendEntry, balancesOf } from '../wallet/ledger.ts';
import { ledgerEntries } from '../wallet/tables.ts';
import type { Deed } from './log.ts';

export async function accountOf(ctx: Context, id: string): Promise<Answer<Account>> {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, id));
  if (!user) throw notFound('user');
  return {
    ...user,
    ...(await balancesOf(ctx, id)),
    applied: (await findProfile(ctx, id)) !== null,
    deleted: user.deletedAt !== null,
  };
}

export async function ledgerOf(
  ctx: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<Answer<AccountEntry>>> {
  const pager = pageBy(query, 'desc', ledgerEntries.id);
  const refunds = alias(ledgerEntries, 'refunds');
  const rows = await ctx.db
    .select({
      ...getTableColumns(ledgerEntries),
      refundable: sql<boolean>`${ledgerEntries.type} = 'capture' and ${refunds.id} is null`,
    })
    .from(ledgerEntries)
    .leftJoin(refunds, and(eq(refunds.refId, ledgerEntries.refId), eq(refunds.type, 'refund')))
    .where(and(eq(ledgerEntries.userId, userId), pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  const work = await itemsOf(ctx, userId, rows);
  const entries = rows.map((row) => ({ ...row, item: work.get(row.refId) ?? null }));
  return pager.page(entries, ({ id }) => [id]);
}

export async function grantCredits(tx: Context, id: string, grant: Grant): Promise<Deed> {
  const { role, deleted } = await accountOf(tx, id);
  if (role !== 'rider' || deleted) {
    throw new Refusal(422, 'not_a_rider', 'Only a rider can be given credits.');
  }
  const { credits } = grant;
  const refId = randomUUID();
  await appendEntry(tx, { userId: id, type: 'topup', credits, refKind: 'grant', refId });
  await notify(tx, id, {
    data: { kind: 'wallet' },
    text: worded('money.granted', { credits }),
  });
  return { action: 'grant_credits', subjectId: id, refId, ...grant };
}

/** Not for another operator: holding their code would let one operator act in another's name. */
export async function resetCodeFor(
  tx: Context,
  id: string,
): Promise<{ code: string; expiresAt: Date }> {
  const { role, deleted } = await accountOf(tx, id);
  if (role === 'admin' || deleted) {
    throw new Refusal(422, 'no_reset', 'Operators and deleted accounts get no reset codes.');
  }
  return issueResetCode(tx, id);
}
