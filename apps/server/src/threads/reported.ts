import { notFound } from '@railside/domain/core';
import { REPORT_CONTEXT, type QuotedMessage } from '@railside/domain/threads';
import { and, asc, desc, eq, gt, lte, ne, not, or, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { announce } from '../platform/realtime/announce.ts';
import type { Reporting, ReportTarget } from '../safety/events.ts';
import { clearNotice } from './notices.ts';
import { messages, threads } from './tables.ts';

const isWritten = eq(messages.kind, 'message');

/** Only the person who received a message can report it. */
export async function reportedMessage(
  tx: Context,
  { kind, targetId, reporterId }: Reporting,
): Promise<ReportTarget | null> {
  if (kind !== 'message') return null;
  const [message] = await tx.db
    .select({ senderId: messages.senderId, text: messages.text })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(
      and(
        ...[eq(messages.id, targetId), isWritten, not(messages.removed)],
        or(eq(threads.riderId, reporterId), eq(threads.providerId, reporterId)),
        ne(messages.senderId, reporterId),
      ),
    );
  if (!message?.senderId) throw notFound('message');
  return { subjectId: message.senderId, excerpt: message.text };
}

/** A reported message among the few around it, oldest first. None is newer than the report. */
export async function messageInContext(
  ctx: Context,
  { targetId, createdAt: reportedAt }: { targetId: string; createdAt: Date },
): Promise<Answer<QuotedMessage>[]> {
  const [reported] = await ctx.db.select().from(messages).where(eq(messages.id, targetId));
  if (!reported) return [];
  const { id, text, removed, cardKind, createdAt, position } = messages;
  const nearest = (where: SQL | undefined, order: SQL, count: number) =>
    ctx.db
      .select({ id, text, removed, cardKind, createdAt, senderName: users.displayName })
      .from(messages)
      .innerJoin(users, eq(users.id, messages.senderId))
      .where(and(eq(messages.threadId, reported.threadId), isWritten, where))
      .orderBy(order)
      .limit(count);
  const upTo = lte(position, reported.position);
  const after = and(gt(position, reported.position), lte(createdAt, reportedAt));
  return [
    ...(await nearest(upTo, desc(position), REPORT_CONTEXT.before + 1)).reverse(),
    ...(await nearest(after, asc(position), REPORT_CONTEXT.after)),
  ];
}

/** Takes a message's words out of its thread. The report keeps them. */
export async function removeMessage(
  tx: Context,
  { targetId, reporterId, subjectId }: Record<'targetId' | 'reporterId' | 'subjectId', string>,
): Promise<void> {
  await tx.db.update(messages).set({ removed: true, text: '' }).where(eq(messages.id, targetId));
  await clearNotice(tx, reporterId, subjectId);
  await announce(tx, [reporterId, subjectId], 'threads', 'messages');
}
