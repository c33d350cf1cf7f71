import { proposalsApi, seriesApi } from '@railside/domain/series';
import { eq, type SQL } from 'drizzle-orm';
import { dealingsIn } from '../accounts/dealings.ts';
import { erasureDue, youngRiderNamed } from '../accounts/events.ts';
import { ofPeople, ownedBy } from '../accounts/pairs.ts';
import { availabilityChanged } from '../lessons/events.ts';
import type { Context } from '../platform/context.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { pricesChanged, providerSuspended } from '../providers/events.ts';
import { personBlocked } from '../safety/events.ts';
import { creditsFreed } from '../wallet/events.ts';
import { endAll, endSeries } from './ending.ts';
import { acquaintanceAsked } from './events.ts';
import { seriesJobs } from './falling-due.ts';
import { followAvailability } from './hours.ts';
import { openProposals, proposalOf } from './proposal-reading.ts';
import {
  accept,
  closeProposals,
  hasBooked,
  lowerProposals,
  propose,
  turnDown,
} from './proposals.ts';
import { keptWeeks, listSeries, seriesOf, weekOf } from './reading.ts';
import { stopAskingForReplays } from './replays.ts';
import { previewSeries, startSeries } from './starting.ts';
import { lessonProposals, lessonSeries } from './tables.ts';
import { acceptPrice, changePlan, followCredits, followPrices, planOf } from './terms.ts';
import { moveWeek, skipWeek } from './weeks.ts';

type Table = typeof lessonSeries | typeof lessonProposals;

/** Ends the standing lessons and the open proposals that `which` picks. */
async function part(tx: Context, which: (table: Table) => SQL | undefined): Promise<void> {
  await endAll(tx, which(lessonSeries));
  await closeProposals(tx, which(lessonProposals), { status: 'lapsed' });
}

export const standingLessons: Subject = {
  routes: [
    serve(seriesApi.preview, (ctx, { user, query }) => previewSeries(ctx, user.id, query)),
    serve(seriesApi.start, (ctx, { user, body }) => startSeries(ctx, user, body)),
    serve(seriesApi.list, (ctx, { user, query }) => listSeries(ctx, user, query)),
    serve(seriesApi.get, (ctx, { user, params }) => seriesOf(ctx, user, params.id)),
    serve(seriesApi.plan, (ctx, { user, params }) => planOf(ctx, user, params.id)),
    serve(seriesApi.changePlan, (ctx, { user, params, body }) =>
      changePlan(ctx, user, params.id, body),
    ),
    serve(seriesApi.acceptPrice, (ctx, { user, params, body }) =>
      acceptPrice(ctx, user, params.id, body.priceCredits),
    ),
    serve(seriesApi.end, (ctx, { user, params, body }) =>
      endSeries(ctx, user, params.id, body ?? {}),
    ),
    serve(seriesApi.keptWeeks, (ctx, { user, query }) => keptWeeks(ctx, user, query)),
    serve(seriesApi.week, (ctx, { user, params }) => weekOf(ctx, user, params.id)),
    serve(seriesApi.skipWeek, (ctx, { user, params, body }) =>
      skipWeek(ctx, user, params.id, body ?? {}),
    ),
    serve(seriesApi.moveWeek, (ctx, { user, params, body }) =>
      moveWeek(ctx, user, params.id, new Date(body.startAt)),
    ),

    serve(proposalsApi.propose, (ctx, { user, body }) => propose(ctx, user, body)),
    serve(proposalsApi.list, (ctx, { user, query }) => openProposals(ctx, user, query)),
    serve(proposalsApi.get, (ctx, { user, params }) => proposalOf(ctx, user, params.id)),
    serve(proposalsApi.accept, (ctx, { user, params, body }) =>
      accept(ctx, user, params.id, body?.replay),
    ),
    serve(proposalsApi.decline, (ctx, { user, params }) =>
      turnDown(ctx, user, params.id, 'declined'),
    ),
    serve(proposalsApi.withdraw, (ctx, { user, params }) =>
      turnDown(ctx, user, params.id, 'withdrawn'),
    ),
  ],
  jobs: seriesJobs,
  listeners: [
    dealingsIn(lessonSeries),
    dealingsIn(lessonProposals),
    on(acquaintanceAsked, hasBooked),
    on(availabilityChanged, followAvailability),
    on(youngRiderNamed, stopAskingForReplays),
    on(creditsFreed, followCredits),
    on(pricesChanged, followPrices),
    on(pricesChanged, lowerProposals),
    on(providerSuspended, (tx, id) => part(tx, ({ providerId }) => eq(providerId, id))),
    on(personBlocked, (tx, { blockerId, blockedId }) =>
      part(tx, (table) => ofPeople(table, [blockerId, blockedId])),
    ),
    on(erasureDue, async (tx, account) => {
      await part(tx, (table) => ownedBy(table, account));
      await tx.db
        .update(lessonSeries)
        .set({ endMessage: '' })
        .where(ownedBy(lessonSeries, account));
      await tx.db
        .update(lessonProposals)
        .set({ message: '' })
        .where(ownedBy(lessonProposals, account));
    }),
  ],
};
