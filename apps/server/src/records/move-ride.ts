import type { Context } from '../platform/context.ts';
import { emit } from '../platform/events.ts';
import { recordsEdited } from './events.ts';
import { findRecord } from './read.ts';
import { writeRecords } from './write.ts';

/** Puts a ride on another horse as its rider would, so that all that follows the ride moves too. */
export async function moveRide(
  tx: Context,
  ownerId: string,
  recordId: string,
  horseId: string | null,
): Promise<void> {
  const before = await findRecord(tx, ownerId, 'ride', recordId);
  if (!before || before.horseId === horseId) return;
  await writeRecords(tx, ownerId, [{ kind: 'ride', recordId, fields: { horseId } }]);
  const edit = { kind: 'ride' as const, recordId, before, after: { ...before, horseId } };
  await emit(tx, recordsEdited, { ownerId, edits: [edit] });
}
