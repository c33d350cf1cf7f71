import { careDue, type CareDue, type RecordKind, dayOfCourse } from '@railside/domain/records';
import { useMemo, useSyncExternalStore } from 'react';
import { useJournal } from '../context/journal';
import type { Journal } from '../lib/journal/journal';
import { openPlans } from '../lib/journal/plans';
import type {
  AttachmentEntry,
  BookmarkEntry,
  CareEntry,
  ChecklistEntry,
  Entry,
  HorseEntry,
  JournalStatus,
  PlanEntry,
  RideEntry,
} from '../lib/journal/types';

/** Redraws when `select` returns something else, so it must not build a new object each time. */
export function useJournalValue<T>(select: (journal: Journal) => T): T {
  const journal = useJournal();
  return useSyncExternalStore(journal.subscribe, () => select(journal));
}

export const useJournalStatus = (): JournalStatus => useJournalValue((journal) => journal.status);

/** False until an empty list can be believed: the server has been heard from, or can't be. */
export function useJournalLoaded(): boolean {
  return useJournalValue(
    ({ status }) => status.phase === 'ready' && (status.caughtUp || status.stalled),
  );
}

export function useEntry<K extends RecordKind>(kind: K, id?: string | null): Entry<K> | undefined {
  return useJournalValue((journal) => (id ? journal.get(kind, id) : undefined));
}

function useList<K extends RecordKind>(kind: K, parentId?: string): readonly Entry<K>[] {
  return useJournalValue((journal) => journal.list(kind, parentId));
}

export const useHorse = (id?: string | null): HorseEntry | undefined => useEntry('horse', id);
export const useRide = (id?: string | null): RideEntry | undefined => useEntry('ride', id);

/** By name, retired horses included. */
export const useHorses = (): readonly HorseEntry[] => useList('horse');

/** Newest first. */
export const useRides = (horseId?: string): readonly RideEntry[] => useList('ride', horseId);
export const useCare = (horseId?: string): readonly CareEntry[] => useList('care', horseId);

export function useChecklist(horseId?: string): readonly ChecklistEntry[] {
  return useList('checklist', horseId);
}

export function useBookmarks(rideId: string): readonly BookmarkEntry[] {
  return useList('bookmark', rideId);
}

/** Newest first. `parentId` is a care entry's or a ride's, or a horse's for those of neither. */
export function useAttachments(parentId?: string): readonly AttachmentEntry[] {
  return useList('attachment', parentId);
}

/** How many rides belong to horses that have been deleted. */
export function useRemovedHorseRideCount(): number {
  const [horses, rides] = [useHorses(), useRides()];
  return useMemo(() => {
    const owned = new Set(horses.map((horse) => horse.id));
    return rides.filter(({ horseId }) => horseId && !owned.has(horseId)).length;
  }, [horses, rides]);
}

/** Soonest first. A retired horse still needs the farrier; a deleted one does not. */
export function useCareDue(today: string, horseId?: string): CareDue<CareEntry>[] {
  const [care, horses] = [useCare(horseId), useHorses()];
  return useMemo(() => {
    const owned = new Set(horses.map((horse) => horse.id));
    return careDue(care, today).filter(({ entry }) => owned.has(entry.horseId));
  }, [care, horses, today]);
}

/** Medication whose course has not ended. */
export function useCourses(today: string, horseId?: string): CareEntry[] {
  const [care, horses] = [useCare(horseId), useHorses()];
  return useMemo(() => {
    const owned = new Set(horses.map((horse) => horse.id));
    return care.filter(
      (entry) =>
        entry.course &&
        owned.has(entry.horseId) &&
        (entry.careDate > today || dayOfCourse(entry, today)),
    );
  }, [care, horses, today]);
}

/** The plans that are not yet ridden, oldest first. */
export function usePlans(horseId?: string): PlanEntry[] {
  const journal = useJournal();
  // Read so that a change to any of the three redraws.
  useList('plan');
  useHorses();
  useRides();
  return openPlans(journal, horseId);
}
