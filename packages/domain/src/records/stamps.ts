// Which edit wrote each value of a record, and whether the sender of a change had seen it.
import { dequal } from 'dequal/lite';
import {
  MAX_EDITS_KNOWN,
  type Change,
  type Stamp,
  type StampedRecord,
  type SyncedRecord,
} from './api.ts';
import { RIDER_FIELD_SCHEMAS, type AnyFields, type KeptText, type RecordKind } from './fields.ts';

/** One write to a record. `madeAt` is in milliseconds, on the server's clock. */
export interface Edit {
  id: string;
  madeAt: number;
}

/** The key of the stamp that stands for every value not written since the record was created. */
export const CREATION = '*';

/** Progress and thumbnails change by themselves. These are the server's fields that a rider would miss. */
const NOTABLE_SERVER_FIELDS = ['videoKey', 'critiqueId'];

export function sameValue(a: unknown, b: unknown): boolean {
  return dequal(a ?? null, b ?? null);
}

/** Null, false, no text or an empty list: what a form hands back for a field left alone. */
export function isBlank(value: unknown): boolean {
  return Array.isArray(value) ? value.length === 0 : !value && value !== 0;
}

export function isRiderField(kind: RecordKind, name: string): boolean {
  return Object.hasOwn(RIDER_FIELD_SCHEMAS[kind].shape, name);
}

/** A stamp's key is a field's name, or `field/item` for one item of a list. */
function fieldOf(key: string): string {
  return key.replace(/\/.*/, '');
}

export function stampOf({ stamps }: Pick<StampedRecord, 'stamps'>, key: string): Stamp {
  return stamps[key] ?? stamps[fieldOf(key)] ?? stamps[CREATION] ?? [0];
}

/** Release 0.1.0 stored no times, and no ids for the server's own writes. */
export function editOf([version, id = `v${version}`, madeAt = 0]: Stamp): Edit {
  return { id, madeAt };
}

/** The later edit first. Ids break a tie, so that every merge picks the same winner. */
export function latestFirst(a: Edit, b: Edit): number {
  return b.madeAt - a.madeAt || (a.id < b.id ? 1 : -1);
}

export function keptOf({ fields }: Pick<StampedRecord, 'fields'>): KeptText[] {
  return (fields.keptText ?? []) as KeptText[];
}

export function stampOfKept({ version, editId, madeAt }: KeptText): Stamp {
  return [version, editId, madeAt];
}

function isNotable({ kind, fields }: StampedRecord, field: string): boolean {
  // A video or critique that the server has taken off a ride leaves nothing there to miss.
  if (NOTABLE_SERVER_FIELDS.includes(field)) return !isBlank(fields[field]);
  return isRiderField(kind, field) && field !== 'keptText';
}

/** The stamps of all that a rider can see of a record, and would mind losing. */
export function notableStamps(record: StampedRecord): Stamp[] {
  // Plain loops, because a phone runs this for every record as it starts.
  const stamps: Stamp[] = [];
  for (const key in record.stamps) {
    if (key === CREATION || isNotable(record, fieldOf(key))) stamps.push(stampOf(record, key));
  }
  for (const kept of keptOf(record)) stamps.push(stampOfKept(kept));
  return stamps;
}

/** Without repeats, and without the oldest if there are too many. Forgetting one loses no value. */
export function recentEdits(ids: string[]): string[] {
  if (ids.length < 2) return ids;
  return [...new Set(ids.reverse())].slice(0, MAX_EDITS_KNOWN).reverse();
}

/** The edits whose values the record holds. */
export function currentEdits(record: StampedRecord): string[] {
  return recentEdits(notableStamps(record).map((stamp) => editOf(stamp).id));
}

/** Every edit that the record has taken in, those since written over included. */
export function knownEdits(record: StampedRecord): string[] {
  return [...record.history, ...currentEdits(record)];
}

export function wasSeen(stamp: Stamp, { baseVersion, seen, after = [] }: Change): boolean {
  const [version] = stamp;
  const { id } = editOf(stamp);
  if (version === 0 || after.includes(id)) return true;
  return seen ? seen.includes(id) : version <= (baseVersion ?? 0);
}

/** Release 0.1.0 neither sent nor stored a record's stamps and history. */
export function stamped<R extends SyncedRecord>(record: R): R & StampedRecord {
  if (record.stamps && record.history) return record as R & StampedRecord;
  return { stamps: {}, history: [], ...record };
}

export function blankRecord(kind: RecordKind, recordId: string): StampedRecord {
  return { kind, recordId, version: 0, fields: {}, stamps: {}, history: [], deleted: false };
}

/** The record's next version, to be written into. It remembers the edits that it may write over. */
export function nextVersion(record: StampedRecord, takenIn: string[] = []): StampedRecord {
  return {
    ...record,
    version: record.version + 1,
    fields: { ...record.fields },
    stamps: { ...record.stamps },
    history: recentEdits([...knownEdits(record), ...takenIn]),
  };
}

/** Marks a value of `draft`, a record from `nextVersion`, as written by `edit`. */
export function stampWith(draft: StampedRecord, key: string, { id, madeAt }: Edit): void {
  if (editOf(stampOf(draft, key)).id !== id) draft.stamps[key] = [draft.version, id, madeAt];
}

/** The record's next version, with `fields` written over it whatever it held. */
export function withFields(record: StampedRecord, fields: AnyFields, edit: Edit): StampedRecord {
  const draft = nextVersion(record);
  if (record.version === 0) stampWith(draft, CREATION, edit);
  for (const [name, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    if (name in record.fields && sameValue(value, record.fields[name])) continue;
    draft.fields[name] = value;
    stampWith(draft, name, edit);
  }
  return draft;
}

export function tombstone(record: StampedRecord): StampedRecord {
  return { ...nextVersion(record), fields: {}, stamps: {}, deleted: true };
}
