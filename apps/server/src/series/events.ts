import type { Side } from '@railside/domain/lessons';
import { defineEvent } from '../platform/events.ts';
import type { ProposalRow, SeriesRow, WeekRow } from './tables.ts';

/** A standing lesson was agreed, or has ended. `endedBy` says which. */
export const seriesChanged = defineEvent<SeriesRow>('series.changed');

export interface WeekChange {
  week: WeekRow;
  by: Side;
  /** The start that it had. Only for a move. */
  from?: Date;
}

/** Someone skipped or moved a week that is not yet a booking. A booked week is a lesson like any other. */
export const weekChanged = defineEvent<WeekChange>('series.week-changed');

/** A proposal was made, answered or withdrawn. Its `status` says which. */
export const proposalChanged = defineEvent<ProposalRow>('series.proposal-changed');

/** Whether the rider has come to this provider, who may then propose lessons. One yes is enough. */
export const acquaintanceAsked = defineEvent<{ riderId: string; providerId: string }, boolean>(
  'series.acquaintance-asked',
);
