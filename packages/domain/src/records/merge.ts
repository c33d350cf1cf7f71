import { Refusal } from '../core/index.ts';
import type { Change, StampedRecord } from './api.ts';
import { RIDER_FIELD_SCHEMAS, type AnyFields, type KeptText, type RecordKind } from './fields.ts';
import { assertRoomForKept, keptKey, keptValues, ownValue, setKept, writeLatest } from './kept.ts';
import { isListField, writeItems } from './lists.ts';
import { hasDetails, withScore, type RideResult } from './results.ts';
import {
  editOf,
  keptOf,
  nextVersion,
  notableStamps,
  sameValue,
  stampOf,
  tombstone,
  wasSeen,
  withFields,
  type Edit,
} from './stamps.ts';

const EDIT_SCHEMAS = {
  horse: RIDER_FIELD_SCHEMAS.horse.partial(),
  ride: RIDER_FIELD_SCHEMAS.ride.partial(),
  care: RIDER_FIELD_SCHEMAS.care.partial(),
  checklist: RIDER_FIELD_SCHEMAS.checklist.partial(),
  bookmark: RIDER_FIELD_SCHEMAS.bookmark.partial(),
  plan: RIDER_FIELD_SCHEMAS.plan.partial(),
  attachment: RIDER_FIELD_SCHEMAS.attachment.partial(),
};

/** Checks what a phone wrote: a whole new record, or the changed fields of one that exists. */
export function checkedFields(kind: RecordKind, fields: unknown, isNew: boolean): AnyFields {
  const parsed = (isNew ? RIDER_FIELD_SCHEMAS : EDIT_SCHEMAS)[kind].safeParse(fields);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path.join('.') || 'fields';
  throw new Refusal(422, 'invalid_record', `${field}: ${issue?.message.slice(0, 200)}`, { field });
}

/** Two sound versions can merge into one that is past a limit. */
export function assertWithinLimits(record: StampedRecord): void {
  assertRoomForKept(record);
  const lists = Object.entries(record.fields).filter(([name]) => isListField(name));
  checkedFields(record.kind, Object.fromEntries(lists), false);
}

/**
 * When a change was made. Whatever a clock says, that is after each edit that its sender had seen,
 * and a change that gives no time comes after them all.
 */
function editBy(change: Change, record: StampedRecord, now: Date): Edit {
  const stamps = notableStamps(record);
  const earlier = stamps.filter((stamp) => !change.madeAt || wasSeen(stamp, change));
  const stated = change.madeAt ? Date.parse(change.madeAt) : now.getTime();
  let madeAt = Math.max(stated, ...earlier.map((stamp) => editOf(stamp).madeAt + 1));
  // A tie goes to the later arrival.
  while (stamps.some((stamp) => editOf(stamp).madeAt === madeAt)) madeAt += 1;
  return { id: change.id, madeAt };
}

/** A change names what it lets go, or sends as `keptText` what is to stay of those that it has seen. */
function isDismissed(kept: KeptText, change: Change, staying?: KeptText[]): boolean {
  if (change.dismissed?.includes(keptKey(kept))) return true;
  if (!staying || kept.version > (change.baseVersion ?? 0)) return false;
  return !staying.some(({ field, version }) => field === kept.field && version === kept.version);
}

function writeValue(
  draft: StampedRecord,
  field: string,
  value: unknown,
  change: Change,
  edit: Edit,
): void {
  const seen = wasSeen(stampOf(draft, field), change);
  if (seen && field in draft.fields && sameValue(value, draft.fields[field])) return;
  writeLatest(draft, field, [
    { ...edit, value },
    ...(seen ? [] : ownValue(draft, field)),
    // The sender's own earlier value may have lost a clash. This edit replaces it all the same.
    ...keptValues(draft, field).filter(({ id }) => !change.after?.includes(id)),
  ]);
}

/**
 * A sender that does not say what it has `seen`, as the 0.1.0 app does not, may never have shown a
 * result's venue or placing. Its bare score leaves them be, or else the whole result is kept.
 */
function writeResult(
  draft: StampedRecord,
  field: string,
  value: unknown,
  change: Change,
  edit: Edit,
): void {
  const [stored, score] = [draft.fields[field] as RideResult | null, value as RideResult | null];
  if (change.seen || !hasDetails(stored) || hasDetails(score))
    return writeValue(draft, field, value, change, edit);
  const merged = withScore(stored, score);
  if (merged === stored) return;
  writeValue(draft, field, merged ?? value, merged ? change : { ...change, seen: [] }, edit);
}

/** On one field the edit that was made later wins, and a value that its sender never saw is kept. */
export function mergeEdit(record: StampedRecord, change: Change, now: Date): StampedRecord {
  const isNew = record.version === 0;
  const { keptText, ...fields } = checkedFields(record.kind, change.fields, isNew);
  const edit = editBy(change, record, now);
  if (isNew) return withFields(record, { createdAt: now.toISOString(), ...fields }, edit);

  const draft = nextVersion(record, [edit.id]);
  const staying = keptText as KeptText[] | undefined;
  setKept(
    draft,
    keptOf(record).filter((kept) => !isDismissed(kept, change, staying)),
  );
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    const write = isListField(field) ? writeItems : field === 'result' ? writeResult : writeValue;
    write(draft, field, value, change, edit);
  }
  assertWithinLimits(draft);
  return draft;
}

/**
 * Refuses to delete a ride that holds anything its deleter has not seen. A change with `seen` asks
 * for the same care with any kind of record.
 */
export function mergeDelete(record: StampedRecord, change: Change): StampedRecord {
  const isRide = record.kind === 'ride';
  if ((isRide || change.seen) && !notableStamps(record).every((stamp) => wasSeen(stamp, change))) {
    throw isRide
      ? new Refusal(409, 'ride_changed', 'This ride has changed since you last saw it.')
      : new Refusal(409, 'record_changed', 'This record has changed since you last saw it.');
  }
  return tombstone({ ...record, history: [...record.history, ...(change.copy?.history ?? [])] });
}
