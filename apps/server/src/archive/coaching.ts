// Work between two people. A provider gets their own words about it, and nothing that is the rider's alone.
import { and, eq, isNotNull, not } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { critiqueRequests, critiques, type CritiqueRow } from '../critiques/tables.ts';
import { notesShownTo } from '../lessons/notes.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { reviews } from '../reviews/tables.ts';
import { privateNotes } from '../students/tables.ts';
import { messages, threads, type MessageRow } from '../threads/tables.ts';
import { rowsOf, type Selection } from './rows.ts';
import { sheet, type Entries, type Holder } from './sheets.ts';

function sharedBy(
  { id, role }: Holder,
  { riderId, providerId }: Record<'riderId' | 'providerId', PgColumn>,
  by: PgColumn,
): Selection {
  const [own, other] = role === 'provider' ? [providerId, riderId] : [riderId, providerId];
  return { where: eq(own, id), other, by: [by] };
}

type WriteUp = Pick<typeof critiques.$inferSelect, 'summary' | 'homework' | 'audioKey'>;

export async function* critiquesOf(
  ctx: Context,
  holder: Holder,
): AsyncGenerator<CritiqueRow & Partial<WriteUp> & { otherName: string }> {
  const { summary, homework, audioKey, requestId } = critiques;
  const theirs = sharedBy(holder, critiqueRequests, critiqueRequests.requestedAt);
  for await (const request of rowsOf(ctx, critiqueRequests, theirs)) {
    const [writeUp] = await ctx.db
      .select({ summary, homework, audioKey })
      .from(critiques)
      .where(eq(requestId, request.id));
    yield { ...request, ...writeUp };
  }
}

async function* messagesOf(
  ctx: Context,
  holder: Holder,
): AsyncGenerator<MessageRow & { otherName: string }> {
  for await (const { id, otherName } of rowsOf(
    ctx,
    threads,
    sharedBy(holder, threads, threads.lastAt),
  )) {
    const where = and(
      eq(messages.threadId, id),
      eq(messages.kind, 'message'),
      not(messages.removed),
    );
    for await (const message of rowsOf(ctx, messages, { where, by: [messages.position] })) {
      yield { ...message, otherName };
    }
  }
}

export async function* coachingFiles(ctx: Context, holder: Holder): Entries {
  const isRider = holder.role === 'rider';
  yield* sheet(holder, 'Critiques', critiquesOf(ctx, holder), (critique) => ({
    Requested: critique.requestedAt,
    With: critique.otherName,
    Horse: critique.horseName,
    'Ride date': critique.rideDate,
    Status: critique.status,
    Credits: critique.priceCredits,
    Delivered: critique.deliveredAt,
    Summary: critique.summary ?? critique.declineReason,
    Homework: critique.homework?.join('\n'),
    ...(isRider && { Questions: critique.questions, 'Railside ID': critique.rideId }),
  }));
  const booked = rowsOf(ctx, lessons, sharedBy(holder, lessons, lessons.startAt));
  yield* sheet(holder, 'Lessons', booked, (lesson) => ({
    Start: lesson.startAt,
    With: lesson.otherName,
    Horse: lesson.horseName,
    Minutes: lesson.durationMin,
    Status: lesson.status,
    Credits: lesson.priceCredits,
    Refunded: lesson.refunded,
    'Wrap-up': lesson.wrapUp?.summary,
    Homework: lesson.wrapUp?.homework.join('\n'),
    Notes: notesShownTo(holder, lesson)
      .map(({ atSec, kind, text }) => `${Math.floor(atSec / 60)} min, ${kind}: ${text}`)
      .join('\n'),
    ...(isRider && {
      Goal: lesson.goal,
      Arena: lesson.arenaAddress,
      'Emergency contact': lesson.emergencyContact,
    }),
  }));
  yield* sheet(holder, 'Messages', messagesOf(ctx, holder), (message) => ({
    Sent: message.createdAt,
    With: message.otherName,
    From: message.senderId === holder.id ? holder.displayName : message.otherName,
    Message: message.text,
    Attached: message.cardKind,
  }));
  const { where, by } = sharedBy(holder, reviews, reviews.createdAt);
  const shown = {
    where: isRider ? where : and(where, not(reviews.hidden)),
    by,
    other: reviews.providerId,
  };
  yield* sheet(holder, 'Reviews', rowsOf(ctx, reviews, shown), (review) => ({
    Posted: review.createdAt,
    Of: review.otherName,
    For: review.itemKind,
    Stars: review.stars,
    Review: review.text,
  }));
  const notes = rowsOf(ctx, privateNotes, {
    where: and(eq(privateNotes.providerId, holder.id), isNotNull(privateNotes.text)),
    by: [privateNotes.writtenAt],
    other: privateNotes.riderId,
  });
  yield* sheet(holder, 'Notes on students', notes, (note) => ({
    Written: note.writtenAt,
    Student: note.otherName,
    Note: note.text,
  }));
}
