import type { CardKind, Message, MessageCard } from '@railside/domain/threads';
import { inArray, isNull } from 'drizzle-orm';
import type { Pair } from '../accounts/pairs.ts';
import { critiqueRequests } from '../critiques/tables.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { proposalViews } from '../series/proposal-reading.ts';
import { nextUsualStart } from '../series/reading.ts';
import { lessonSeries } from '../series/tables.ts';
import { rideCards } from './rides.ts';
import type { MessageRow } from './tables.ts';

/** A card holds its schema's fields and no others, since an answer's writer tells the kinds apart by that. */
type Card = Answer<MessageCard>;

async function lessonCards(ctx: Context, ids: string[]): Promise<Card[]> {
  const { id, startAt, durationMin, status, refunded, waived, horseName, wrapUp } = lessons;
  const rows = await ctx.db
    .select({ id, startAt, durationMin, status, refunded, waived, horseName, wrapUp })
    .from(lessons)
    .where(inArray(id, ids));
  return rows.map((row) => ({ kind: 'lesson', ...row }));
}

async function critiqueCards(ctx: Context, ids: string[]): Promise<Card[]> {
  const { id, rideDate, horseName, status, expiryCause, videoKey } = critiqueRequests;
  const rideDeleted = isNull(videoKey).mapWith(Boolean);
  const rows = await ctx.db
    .select({ id, rideDate, horseName, status, expiryCause, rideDeleted })
    .from(critiqueRequests)
    .where(inArray(id, ids));
  return rows.map((row) => ({ kind: 'critique', ...row }));
}

async function seriesCards(ctx: Context, ids: string[]): Promise<Card[]> {
  const rows = await ctx.db.select().from(lessonSeries).where(inArray(lessonSeries.id, ids));
  return rows.map((series) => {
    const { id, everyWeeks, durationMin, endedBy } = series;
    const usualAt = nextUsualStart(series, ctx.clock.now());
    return { kind: 'series', id, usualAt, everyWeeks, durationMin, endedBy };
  });
}

async function proposalCards(ctx: Context, ids: string[]): Promise<Card[]> {
  return (await proposalViews(ctx, ids)).map((proposal) => ({ kind: 'proposal', ...proposal }));
}

const READERS: Record<CardKind, (ctx: Context, ids: string[], pair: Pair) => Promise<Card[]>> = {
  ride: rideCards,
  lesson: lessonCards,
  critique: critiqueCards,
  series: seriesCards,
  proposal: proposalCards,
};

/** A thread's entries as both people see them. It makes one query for each kind of card. */
export async function withCards(
  ctx: Context,
  pair: Pair,
  rows: MessageRow[],
): Promise<Answer<Message>[]> {
  const cards = new Map<string, Card>();
  for (const [kind, read] of Object.entries(READERS)) {
    const ids = rows.flatMap((row) => (row.cardKind === kind && row.cardId ? [row.cardId] : []));
    if (ids.length === 0) continue;
    for (const card of await read(ctx, ids, pair)) cards.set(kind + card.id, card);
  }
  return rows.map(({ threadId, cardKind, cardId, ...entry }) => ({
    ...entry,
    card: cards.get(`${cardKind}${cardId}`),
  }));
}
