import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { reports } from '../safety/tables.ts';
import type { LedgerEntry } from './ledger.ts';
import { ledgerEntries } from './tables.ts';

type Earning = Pick<LedgerEntry, 'id' | 'userId' | 'credits'>;

/** The earnings of items with an open report: one provider's, or everyone's. */
export function disputedEarnings({ db }: Context, providerId?: string): Promise<Earning[]> {
  const { id, userId, credits, refId, type } = ledgerEntries;
  return db
    .select({ id, userId, credits })
    .from(reports)
    .innerJoin(ledgerEntries, eq(refId, sql`${reports.targetId}::text`))
    .where(
      and(
        eq(reports.status, 'open'),
        eq(type, 'earning'),
        providerId ? eq(reports.subjectId, providerId) : undefined,
      ),
    );
}

export function totalCredits(entries: readonly { credits: number }[]): number {
  return entries.reduce((sum, { credits }) => sum + credits, 0);
}
