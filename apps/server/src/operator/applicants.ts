import type { Page, PageQuery } from '@railside/domain/core';
import { DECISIONS, type Applicant } from '@railside/domain/operator';
import type { ProviderDecision, ProviderStatus } from '@railside/domain/providers';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { pageBy } from '../platform/db/paging.ts';
import { profileColumns, profileOf, type Profile } from '../providers/profiles.ts';
import { providerProfiles } from '../providers/tables.ts';
import { operatorActions } from './tables.ts';

/** A new application replaces the old one and its rejection, so past decisions come from the log. */
async function withDecisions(ctx: Context, profiles: Profile[]): Promise<Answer<Applicant>[]> {
  const { id, subjectId, action, note, createdAt, operatorId } = operatorActions;
  const ids = profiles.map(({ userId }) => userId);
  const decisions = await ctx.db
    .select({
      subjectId,
      decision: sql<ProviderDecision>`${action}`,
      note,
      operatorName: users.displayName,
      createdAt,
    })
    .from(operatorActions)
    .innerJoin(users, eq(users.id, operatorId))
    .where(and(inArray(subjectId, ids), inArray(action, DECISIONS)))
    .orderBy(desc(id));
  return profiles.map((profile) => ({
    ...profile,
    decisions: decisions.filter((decision) => decision.subjectId === profile.userId),
  }));
}

export async function applicantOf(ctx: Context, id: string): Promise<Answer<Applicant>> {
  return only(await withDecisions(ctx, [await profileOf(ctx, id)]));
}

export async function listApplicants(
  ctx: Context,
  query: PageQuery & { status: ProviderStatus },
): Promise<Page<Answer<Applicant>>> {
  const pager = pageBy(query, 'asc', providerProfiles.appliedAt, providerProfiles.userId);
  const rows = await ctx.db
    .select(profileColumns)
    .from(providerProfiles)
    .innerJoin(users, eq(users.id, providerProfiles.userId))
    .where(and(eq(providerProfiles.status, query.status), pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  const { items, nextCursor } = pager.page(rows, (row) => [row.appliedAt, row.userId]);
  return { items: await withDecisions(ctx, items), nextCursor };
}
