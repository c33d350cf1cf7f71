import { isDeliveredCritique, isOpenCritique } from '@railside/domain/critiques';
import type { RideCritique } from '@railside/domain/records';
import type { ChecklistEntry, RideEntry } from './types';

type LinkedCritique = Pick<RideCritique, 'id' | 'status'> & { providerName?: string | null };

/** A ride's open and delivered critiques. One last synced with release 0.1.0 names only its latest. */
export function critiquesOf(ride: RideEntry): LinkedCritique[] {
  const { critiques, critiqueId: id, critiqueStatus: status, coachName: providerName } = ride;
  if (critiques) return critiques;
  const linked = id && status && (isOpenCritique(status) || isDeliveredCritique(status));
  return linked ? [{ id, status, providerName }] : [];
}

export function isUnderCritique(ride: RideEntry): boolean {
  return critiquesOf(ride).some(({ status }) => isOpenCritique(status));
}

export function hasCritiqueReady(ride: RideEntry): boolean {
  return critiquesOf(ride).some(({ status }) => isDeliveredCritique(status));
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
