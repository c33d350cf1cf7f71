import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { reports } from './tables.ts';

/** While this holds, the item's evidence is kept and its earning stays out of payouts. */
export async function hasOpenReport(ctx: Context, itemId: string): Promise<boolean> {
  const open = and(eq(reports.targetId, itemId), eq(reports.status, 'open'));
  return (await ctx.db.$count(reports, open)) > 0;
}
