import { DAY, notFound, Refusal } from '@railside/domain/core';
import { LESSON_DURATIONS, lessonPrice } from '@railside/domain/lessons';
import { canProposeMove, type NewProposal, type ProposalStatus } from '@railside/domain/series';
import { bookableRange, clash, daysOffTouched, spanOf } from '@railside/domain/slots';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { lockAccounts } from '../accounts/locking.ts';
import { ofPair, ownedBy, type Pair } from '../accounts/pairs.ts';
import { userById } from '../accounts/users.ts';
import { availabilityOf } from '../lessons/availability.ts';
import { lastPlan, moveLesson, openLesson } from '../lessons/booking.ts';
import { tellBooked } from '../lessons/notices.ts';
import { lockLesson, readLesson, type Person } from '../lessons/reading.ts';
import { riderBusy, slotUnavailable } from '../lessons/slots.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { only, transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { throttle } from '../platform/http/throttle.ts';
import { assertActiveProvider, bookableProvider } from '../providers/index.ts';
import { profileOf } from '../providers/profiles.ts';
import { eitherHasBlocked } from '../safety/blocks.ts';
import { acquaintanceAsked, proposalChanged } from './events.ts';
import { busyAround } from './keeping.ts';
import { findWeek, lockWeek } from './locking.ts';
import { tellOfProposal } from './notices.ts';
import { proposalOf, type ProposalView } from './proposal-reading.ts';
import { announceToPair } from './store.ts';
import { lessonProposals as proposals, lessonSeries, type ProposalRow } from './tables.ts';
import { putWeek } from './weeks.ts';

const ALLOWANCE = { tries: 200, windowMs: DAY };

type Offer = Pick<ProposalRow, 'riderId' | 'durationMin' | 'lessonId' | 'fromAt'>;

export async function hasBooked(ctx: Context, pair: Pair): Promise<boolean> {
  for (const table of [lessonSeries, lessons]) {
    const shared = ofPair(table, pair);
    const found = await ctx.db.select({ id: table.id }).from(table).where(shared).limit(1);
    if (found.length > 0) return true;
  }
  return false;
}

async function newTimeFor(tx: Context, provider: Person, lessonId: string): Promise<Offer> {
  const week = await findWeek(tx, lessonId, provider);
  const item = week && week.state !== 'booked' ? week : await readLesson(tx, provider, lessonId);
  const isOff = 'state' in item ? ['ended', 'skipped'].includes(item.state) : item.reason !== null;
  if (isOff || !canProposeMove(item, +tx.clock.now())) {
    throw new Refusal(409, 'cannot_move', 'This lesson can no longer be moved.');
  }
  return { riderId: item.riderId, durationMin: item.durationMin, lessonId, fromAt: item.startAt };
}

async function newLessonFor(
  tx: Context,
  provider: Person,
  { riderId, durationMin }: Pick<Offer, 'riderId' | 'durationMin'>,
): Promise<Offer> {
  const replies = await emit(tx, acquaintanceAsked, { riderId, providerId: provider.id });
  if (!replies.includes(true)) throw notFound('student');
  return { riderId, durationMin, lessonId: null, fromAt: null };
}

/** Why a coach cannot teach at a time that they choose. Their hours and notice are for other people. */
async function obstacleTo(
  tx: Context,
  offer: Offer & Pick<ProposalRow, 'providerId' | 'startAt'>,
  { riderToo }: { riderToo: boolean },
): Promise<string | undefined> {
  const availability = await availabilityOf(tx, offer.providerId, { lock: true });
  const span = spanOf(+offer.startAt, offer.durationMin);
  if (daysOffTouched(availability, span)) return 'day_off';
  const busy = await busyAround(tx, offer, [span.from], offer.lessonId ?? undefined);
  return clash(span, riderToo ? busy : { ...busy, rider: [] }, availability.gapMin);
}

/** Closes the open proposals that match. */
export async function closeProposals(
  tx: Context,
  which: SQL | undefined,
  change: Pick<ProposalRow, 'status'> & Partial<ProposalRow>,
): Promise<ProposalRow[]> {
  const closed = await tx.db
    .update(proposals)
    .set(change)
    .where(and(which, eq(proposals.status, 'open')))
    .returning();
  for (const proposal of closed) {
    await announceToPair(tx, proposal);
    await emit(tx, proposalChanged, proposal);
  }
  return closed;
}

/** A proposal keeps no time and moves no credits. It replaces an open one for the same lesson or time. */
export function propose(ctx: Context, provider: Person, asked: NewProposal): Promise<ProposalView> {
  return transact(ctx, async (tx) => {
    await assertActiveProvider(tx, provider.id);
    const offer = await ('lessonId' in asked
      ? newTimeFor(tx, provider, asked.lessonId)
      : newLessonFor(tx, provider, asked));
    const { riderId, durationMin, lessonId, fromAt } = offer;
    await lockAccounts(tx, provider.id, riderId);
    const gone = (await userById(tx, riderId)).deletedAt !== null;
    if (gone || (await eitherHasBlocked(tx, provider.id, riderId))) throw notFound('student');
    const { livePricePer30 } = await bookableProvider(tx, provider.id, riderId);

    const now = tx.clock.now();
    const startAt = new Date(asked.startAt);
    if (startAt <= now || +startAt >= bookableRange(0, +now).to || +startAt === fromAt?.getTime()) {
      throw new Refusal(422, 'bad_time', 'Choose a new time within the next 12 months.');
    }
    const wanted = { ...offer, providerId: provider.id, startAt, message: asked.message };
    // The rider's other lessons are not this coach's to find out about.
    const obstacle = await obstacleTo(tx, wanted, { riderToo: false });
    if (obstacle === 'day_off') throw new Refusal(409, 'day_off', 'That is one of your days off.');
    if (obstacle) throw new Refusal(409, 'provider_busy', 'You have a lesson too near that time.');

    const earlier = and(
      ownedBy(proposals, provider, riderId),
      gt(proposals.startAt, now),
      eq(proposals.status, 'open'),
      lessonId
        ? eq(proposals.lessonId, lessonId)
        : and(isNull(proposals.lessonId), eq(proposals.startAt, startAt)),
    );
    const [last] = await tx.db.select().from(proposals).where(earlier);
    if (last && wordsOf(last) === wordsOf(wanted)) return proposalOf(tx, provider, last.id);
    await throttle(tx, `propose:${provider.id}`, ALLOWANCE);
    await closeProposals(tx, earlier, { status: 'withdrawn' });

    const priceCredits = lessonId ? null : lessonPrice(livePricePer30, durationMin);
    const proposal = only(
      await tx.db
        .insert(proposals)
        .values({ ...wanted, priceCredits, createdAt: now })
        .returning(),
    );
    await tellOfProposal(tx, proposal, lessonId ? 'move' : 'lesson');
    await announceToPair(tx, proposal);
    await emit(tx, proposalChanged, proposal);
    return proposalOf(tx, provider, proposal.id);
  });
}

/** What a proposal says, to tell a repeat from a change of mind. */
function wordsOf(
  said: Pick<ProposalRow, 'startAt' | 'fromAt' | 'durationMin' | 'message'>,
): string {
  return JSON.stringify([said.startAt, said.fromAt, said.durationMin, said.message]);
}

/** The proposal, locked and still open, or null if it already has this answer. */
async function lockForAnswer(
  tx: Context,
  person: Person,
  id: string,
  answer: ProposalStatus,
): Promise<ProposalView | null> {
  const mine = and(eq(proposals.id, id), ownedBy(proposals, person));
  await tx.db.select({ id: proposals.id }).from(proposals).where(mine).for('no key update');
  const proposal = await proposalOf(tx, person, id);
  const { status } = proposal;
  if (status === answer) return null;
  if (status === 'open') return proposal;
  throw new Refusal(409, 'proposal_closed', `This proposal is no longer open: ${status}.`);
}

export function turnDown(
  ctx: Context,
  person: Person,
  id: string,
  status: 'declined' | 'withdrawn',
): Promise<ProposalView> {
  return transact(ctx, async (tx) => {
    if (await lockForAnswer(tx, person, id, status)) {
      const closed = only(await closeProposals(tx, eq(proposals.id, id), { status }));
      await tellOfProposal(tx, closed, status);
    }
    return proposalOf(tx, person, id);
  });
}

/** Books the lesson as the rider's last one was planned, or moves the lesson or week. Answers its id. */
async function carryOut(
  tx: Context,
  rider: Person,
  proposal: ProposalView,
  replay: boolean,
): Promise<string> {
  const { riderId, providerId, startAt, durationMin, lessonId, priceCredits } = proposal;
  if (priceCredits !== null) {
    const wanted = { riderId, providerId, startAt, durationMin, priceCredits, replay };
    const lesson = await openLesson(tx, { ...(await lastPlan(tx, riderId)), ...wanted });
    await tellBooked(tx, lesson);
    return lesson.id;
  }
  if (lessonId === null) throw new Error('A proposal has either a price or a lesson to move.');
  if (proposal.seriesId) await putWeek(tx, await lockWeek(tx, lessonId, rider), startAt);
  else await moveLesson(tx, await lockLesson(tx, lessonId, rider), startAt);
  return lessonId;
}

export function accept(
  ctx: Context,
  rider: Person,
  id: string,
  replay = false,
): Promise<ProposalView> {
  return transact(ctx, async (tx) => {
    const { providerId, lessonId, status } = await proposalOf(tx, rider, id);
    // With these locks, neither the lesson nor the time can change between the check and the deed.
    if (status === 'open') {
      await bookableProvider(tx, providerId, rider.id);
      await availabilityOf(tx, providerId, { lock: true });
      if (lessonId) {
        await tx.db.select().from(lessons).where(eq(lessons.id, lessonId)).for('no key update');
      }
    }
    const proposal = await lockForAnswer(tx, rider, id, 'accepted');
    if (proposal) {
      const obstacle = await obstacleTo(tx, proposal, { riderToo: true });
      if (obstacle) throw obstacle === 'rider_busy' ? riderBusy() : slotUnavailable();
      const bookedId = await carryOut(tx, rider, proposal, replay);
      await closeProposals(tx, eq(proposals.id, id), { status: 'accepted', lessonId: bookedId });
    }
    return proposalOf(tx, rider, id);
  });
}

/** A proposal's price stands if the coach's goes up, and follows it down. */
export async function lowerProposals(tx: Context, providerId: string): Promise<void> {
  const { livePricePer30 } = await profileOf(tx, providerId);
  if (livePricePer30 === null) return;
  for (const durationMin of LESSON_DURATIONS) {
    const priceCredits = lessonPrice(livePricePer30, durationMin);
    const lowered = await tx.db
      .update(proposals)
      .set({ priceCredits })
      .where(
        and(
          eq(proposals.providerId, providerId),
          gt(proposals.startAt, tx.clock.now()),
          eq(proposals.status, 'open'),
          eq(proposals.durationMin, durationMin),
          gt(proposals.priceCredits, priceCredits),
        ),
      )
      .returning();
    for (const proposal of lowered) await announceToPair(tx, proposal);
  }
}
