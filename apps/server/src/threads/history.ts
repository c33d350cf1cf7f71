import { critiqueEnding, type CritiqueEnding } from '@railside/domain/critiques';
import { isCalledOff, type OutcomeReason, type Side } from '@railside/domain/lessons';
import type { CardKind } from '@railside/domain/threads';
import type { Pair } from '../accounts/pairs.ts';
import type { CritiqueRow } from '../critiques/tables.ts';
import type { LessonChange } from '../lessons/events.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/realtime/announce.ts';
import type { WeekChange } from '../series/events.ts';
import type { ProposalRow, SeriesRow } from '../series/tables.ts';
import { append, type NewEntry } from './entries.ts';

type Happening = Omit<NewEntry, 'senderId'> & { by: Side | undefined };

/** Who chose each ending. The other endings came about by themselves. */
const ENDED_BY: Partial<Record<OutcomeReason | CritiqueEnding, Side>> = {
  provider_cancelled: 'provider',
  rider_cancelled: 'rider',
  rider_cancelled_late: 'rider',
  declined: 'provider',
  handed_back: 'provider',
  withdrawn: 'rider',
};

async function record(
  tx: Context,
  item: Pair & { id: string },
  cardKind: CardKind,
  happening: Happening | null,
): Promise<void> {
  if (!happening) return;
  const { by, ...entry } = happening;
  await append(tx, item, { ...entry, cardKind, cardId: item.id, senderId: by && item[`${by}Id`] });
  await announce(tx, [item.riderId, item.providerId], 'threads', 'messages');
}

function lessonHappening({ lesson, what, from }: LessonChange): Happening | null {
  const { startAt, reason } = lesson;
  switch (what) {
    case 'booked':
      // The weeks of a standing lesson book themselves.
      return { kind: 'lesson_booked', by: lesson.seriesId ? undefined : 'rider', startAt };
    case 'moved':
      return { kind: 'lesson_moved', by: 'rider', startAt, formerStartAt: from };
    case 'settled':
      return reason && isCalledOff(lesson)
        ? { kind: 'lesson_cancelled', by: ENDED_BY[reason] }
        : null;
    case 'wrapped_up':
      return { kind: 'lesson_wrapped_up', by: 'provider' };
    case 'waived':
      return { kind: 'fee_waived', by: 'provider' };
  }
}

export function recordLesson(tx: Context, change: LessonChange): Promise<void> {
  return record(tx, change.lesson, 'lesson', lessonHappening(change));
}

function critiqueHappening(critique: CritiqueRow): Happening | null {
  if (critique.status === 'requested') return { kind: 'critique_requested', by: 'rider' };
  if (critique.status === 'delivered') return { kind: 'critique_delivered', by: 'provider' };
  const ending = critiqueEnding(critique);
  return ending && { kind: 'critique_ended', by: ENDED_BY[ending] };
}

export function recordCritique(tx: Context, critique: CritiqueRow): Promise<void> {
  return record(tx, critique, 'critique', critiqueHappening(critique));
}

export function recordSeries(tx: Context, series: SeriesRow): Promise<void> {
  const { endedBy } = series;
  const happening: Happening = endedBy
    ? { kind: 'series_ended', by: endedBy === 'unavailable' ? undefined : endedBy }
    : { kind: 'series_started', by: 'rider' };
  return record(tx, series, 'series', happening);
}

/** A week that is not booked yet has no page of its own, so its card is its series. */
export function recordWeek(tx: Context, { week, by, from }: WeekChange): Promise<void> {
  const kind = from ? 'lesson_moved' : 'week_skipped';
  const happening = { kind, by, startAt: week.startAt, formerStartAt: from } as const;
  return record(tx, { ...week, id: week.seriesId }, 'series', happening);
}

/** The answer shows on the proposal's own card, and an accepted one also books or moves a lesson. */
export function recordProposal(tx: Context, proposal: ProposalRow): Promise<void> {
  const made = proposal.status === 'open';
  return record(tx, proposal, 'proposal', made ? { kind: 'proposal_made', by: 'provider' } : null);
}
