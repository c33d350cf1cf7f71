import { compareEntries } from './lists';
import type { CareEntry, RideEntry } from './types';

export type TimelineEntry = RideEntry | CareEntry;

export const TIMELINE_PAGE = 40;

/** The newest `count` rides and care entries together. Older history is never touched. */
export function timelineOf(
  rides: readonly RideEntry[],
  care: readonly CareEntry[],
  count: number,
): TimelineEntry[] {
  return [...rides.slice(0, count), ...care.slice(0, count)].sort(compareEntries).slice(0, count);
}
