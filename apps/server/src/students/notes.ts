import { HOUR, Refusal, type Page, type PageQuery } from '@railside/domain/core';
import { STUDENT_LIMITS, type PrivateNote } from '@railside/domain/students';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { lockAccounts } from '../accounts/locking.ts';
import { ofPair, type Pair } from '../accounts/pairs.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { pageBy } from '../platform/db/paging.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { throttle } from '../platform/http/throttle.ts';
import { announce } from '../platform/realtime/announce.ts';
import { assertCoaching } from './coachings.ts';
import { privateNotes as notes } from './tables.ts';

const NOTE_ALLOWANCE = { tries: 600, windowMs: HOUR };

const kept = (pair: Pair) => and(ofPair(notes, pair), isNotNull(notes.text));

export async function listNotes(
  ctx: Context,
  pair: Pair,
  query: PageQuery,
): Promise<Page<Answer<PrivateNote>>> {
  await assertCoaching(ctx, pair);
  const pager = pageBy(query, 'desc', notes.writtenAt, notes.id);
  const rows = await ctx.db
    .select({ id: notes.id, text: sql<string>`${notes.text}`, writtenAt: notes.writtenAt })
    .from(notes)
    .where(and(kept(pair), pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(rows, (row) => [row.writtenAt, row.id]);
}

export async function addNote(ctx: Context, pair: Pair, note: PrivateNote): Promise<void> {
  await throttle(ctx, `private-notes:${pair.providerId}`, NOTE_ALLOWANCE);
  await transact(ctx, async (tx) => {
    await lockAccounts(tx, pair.providerId, pair.riderId);
    await assertCoaching(tx, pair);
    const { rowCount } = await tx.db
      .insert(notes)
      .values({ ...pair, ...note, writtenAt: new Date(note.writtenAt) })
      .onConflictDoNothing();
    if (rowCount === 0) return;
    const limit = STUDENT_LIMITS.notes;
    if ((await tx.db.$count(notes, kept(pair))) > limit) {
      const message = `You can keep ${limit} notes on one student.`;
      throw new Refusal(409, 'too_many_private_notes', message, { limit });
    }
    await announce(tx, [pair.providerId], 'students');
  });
}

export async function deleteNote(ctx: Context, pair: Pair, id: string): Promise<void> {
  await assertCoaching(ctx, pair);
  await ctx.db
    .update(notes)
    .set({ text: null })
    .where(and(ofPair(notes, pair), eq(notes.id, id)));
  await announce(ctx, [pair.providerId], 'students');
}
