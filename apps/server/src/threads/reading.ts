import { notFound, type Page, type PageQuery } from '@railside/domain/core';
import { threadStanding, type Message, type Thread } from '@railside/domain/threads';
import { and, desc, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { ofPair, otherColumn, ownedBy, ownSide, pairOf, type Pair } from '../accounts/pairs.ts';
import { users } from '../accounts/tables.ts';
import type { Person } from '../lessons/reading.ts';
import type { Context } from '../platform/context.ts';
import { pageBy } from '../platform/db/paging.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { derivedColumns } from '../providers/profiles.ts';
import { listedIn, providerProfiles } from '../providers/tables.ts';
import { blockedWith, youngRiderOf } from '../safety/blocks.ts';
import { withCards } from './cards.ts';
import { previewOf } from './notices.ts';
import { messages, threads } from './tables.ts';

/** Other people, each with the thread that this person has with them, if any. */
function selectPeople(ctx: Context, person: Person) {
  const side = ownSide(person);
  const { kind, senderId, text, removed, cardKind, createdAt } = messages;
  const received = and(eq(kind, 'message'), eq(senderId, users.id));
  const last = ctx.db
    .select({ kind, senderId, text, removed, cardKind, createdAt })
    .from(messages)
    .where(and(eq(messages.threadId, threads.id), or(eq(threads[`${side}Unread`], 0), received)))
    .orderBy(desc(messages.position))
    .limit(1)
    .as('last');
  return ctx.db
    .select({
      userId: users.id,
      displayName: users.displayName,
      youngRider: youngRiderOf(users, person.id),
      photoUrl: side === 'rider' ? derivedColumns.photoUrl : sql<null>`null`,
      thread: threads,
      providerActive: sql<boolean>`coalesce(${listedIn()}, false)`,
      ended: sql<boolean>`${users.deletedAt} is not null or ${users.id} in ${blockedWith(person.id)}`,
      last: {
        kind: last.kind,
        senderId: last.senderId,
        text: last.text,
        removed: last.removed,
        cardKind: last.cardKind,
        createdAt: last.createdAt,
      },
    })
    .from(users)
    .leftJoin(threads, and(ownedBy(threads, person), eq(otherColumn(threads, person), users.id)))
    .leftJoin(
      providerProfiles,
      eq(providerProfiles.userId, side === 'rider' ? users.id : person.id),
    )
    .leftJoinLateral(last, sql`true`);
}
type Found = Awaited<ReturnType<typeof selectPeople>>[number];

function describe(person: Person, { thread, last, ...other }: Found): Answer<Thread> {
  const side = ownSide(person);
  const established = thread?.established ?? false;
  const standing = threadStanding({ ...other, side, established, begun: thread !== null });
  if (!standing) throw notFound('thread');
  return {
    ...other,
    standing,
    photoUrl: other.providerActive && !other.ended ? other.photoUrl : null,
    unread: thread?.[`${side}Unread`] ?? 0,
    readPosition: thread?.[`${side}ReadPosition`] ?? 0,
    last: last && { ...last, text: previewOf(last.text) },
  };
}

/** A rider also has an empty thread with each provider whom they could send an enquiry. An operator has none. */
export async function threadWith(
  ctx: Context,
  person: Person,
  otherId: string,
): Promise<Answer<Thread>> {
  if (person.role !== ownSide(person)) throw notFound('thread');
  const [found] = await selectPeople(ctx, person).where(eq(users.id, otherId));
  if (!found) throw notFound('thread');
  return describe(person, found);
}

export async function listThreads(
  ctx: Context,
  person: Person,
  query: PageQuery,
): Promise<Page<Answer<Thread>>> {
  const pager = pageBy(query, 'desc', threads.lastAt, threads.id);
  const rows = await selectPeople(ctx, person)
    .where(and(isNotNull(threads.id), ownedBy(threads, person), pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  const page = pager.page(rows, ({ thread }) => (thread ? [thread.lastAt, thread.id] : []));
  return { ...page, items: page.items.map((row) => describe(person, row)) };
}

export async function hasThread(ctx: Context, pair: Pair): Promise<boolean> {
  return (await ctx.db.$count(threads, ofPair(threads, pair))) > 0;
}

export function messagesWith(ctx: Context, person: Person, otherId: string): SQL {
  const thread = ctx.db
    .select({ id: threads.id })
    .from(threads)
    .where(ofPair(threads, pairOf(person, otherId)));
  return eq(messages.threadId, thread);
}

export async function listMessages(
  ctx: Context,
  person: Person,
  otherId: string,
  query: PageQuery,
): Promise<Page<Answer<Message>>> {
  const pager = pageBy(query, 'desc', messages.position);
  const rows = await ctx.db
    .select()
    .from(messages)
    .where(and(messagesWith(ctx, person, otherId), pager.after))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  // Refuses a person with whom there is no thread, and none to begin.
  if (rows.length === 0) await threadWith(ctx, person, otherId);
  const page = pager.page(rows, (row) => [row.position]);
  return { ...page, items: await withCards(ctx, pairOf(person, otherId), page.items) };
}
