import type { RecordKind } from '@railside/domain/records';
import type { RecordEdit } from './events.ts';

/** The ids of the records of one kind that these edits deleted. */
export function deletedIds(edits: readonly RecordEdit[], kind: RecordKind): string[] {
  return edits.filter((edit) => edit.kind === kind && !edit.after).map((edit) => edit.recordId);
}

/** The rides that these edits put on another horse, or on none. */
export function ridesWithNewHorse(
  edits: readonly RecordEdit[],
): { rideId: string; horseId: string | null }[] {
  return edits.flatMap(({ kind, recordId, before, after }) => {
    if (kind !== 'ride' || !after) return [];
    const horseId = typeof after.horseId === 'string' ? after.horseId : null;
    return horseId === (before.horseId ?? null) ? [] : [{ rideId: recordId, horseId }];
  });
}
