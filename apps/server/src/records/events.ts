import type { AnyFields, RecordKind } from '@railside/domain/records';
import { defineEvent } from '../platform/events.ts';

/** A record that its rider changed or deleted. */
export interface RecordEdit {
  kind: RecordKind;
  recordId: string;
  before: AnyFields;
  /** Null if it was deleted. */
  after: AnyFields | null;
}

/** Comes after the edits are stored. New records are not among them. */
export const recordsEdited = defineEvent<{ ownerId: string; edits: readonly RecordEdit[] }>(
  'records.edited',
);

/** Carries a ride's id. If any subject replies that its open work needs the ride, it cannot be deleted. */
export const rideUseAsked = defineEvent<string, boolean>('records.ride-use-asked');

/** Carries a rider's id. Something in their journal was added, changed or deleted, by anyone. */
export const journalChanged = defineEvent<string>('records.journal-changed');
