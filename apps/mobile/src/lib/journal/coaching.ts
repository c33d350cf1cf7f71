import { OPEN_CRITIQUE_STATUSES } from '@railside/domain/critiques';
import type { ChecklistEntry, RideEntry } from './types';

export function isUnderCritique(ride: RideEntry): boolean {
  return OPEN_CRITIQUE_STATUSES.some((status) => status === ride.critiqueStatus);
}

/** A horse's open items, with those that were set for no horse in particular. */
export function openItems(
  items: readonly ChecklistEntry[],
  horseId?: string | null,
): ChecklistEntry[] {
  return items.filter((item) => !item.done && (!item.horseId || item.horseId === horseId));
}

/** How many rides practised each checklist item. */
export function practiceCounts(rides: readonly RideEntry[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const itemId of rides.flatMap((ride) => ride.workedOn ?? [])) {
    counts.set(itemId, (counts.get(itemId) ?? 0) + 1);
  }
  return counts;
}
