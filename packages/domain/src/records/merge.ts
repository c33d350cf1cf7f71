import { dequal } from 'dequal/lite';
import { Refusal } from '../core/index.ts';
import type { Change, SyncedRecord } from './api.ts';
import {
  RECORD_LIMITS,
  RIDER_FIELD_SCHEMAS,
  type AnyFields,
  type KeptText,
  type RecordKind,
} from './fields.ts';

/** The record's version when a field was last written, and the change that wrote it. */
export type Stamp = [version: number, changeId?: string];

export interface StampedRecord extends SyncedRecord {
  stamps: Record<string, Stamp>;
}

const FREE_TEXT = new Set(['name', 'breed', 'level', 'notes', 'cautions', 'title', 'note', 'text']);

/** Progress and thumbnails change by themselves; only these are news to someone deleting a ride. */
const WORTH_SEEING = new Set([
  ...Object.keys(RIDER_FIELD_SCHEMAS.ride.shape),
  'videoKey',
  'critiqueId',
]);

const EDIT_SCHEMAS = {
  horse: RIDER_FIELD_SCHEMAS.horse.partial(),
  ride: RIDER_FIELD_SCHEMAS.ride.partial(),
  care: RIDER_FIELD_SCHEMAS.care.partial(),
  checklist: RIDER_FIELD_SCHEMAS.checklist.partial(),
  bookmark: RIDER_FIELD_SCHEMAS.bookmark.partial(),
};

/** Checks what a phone wrote: a whole new record, or the changed fields of one that exists. */
export function checkedFields(kind: RecordKind, fields: unknown, isNew: boolean): AnyFields {
  const parsed = (isNew ? RIDER_FIELD_SCHEMAS : EDIT_SCHEMAS)[kind].safeParse(fields);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path.join('.') || 'fields';
  throw new Refusal(422, 'invalid_record', `${field}: ${issue?.message.slice(0, 200)}`, { field });
}

export function sameValue(a: unknown, b: unknown): boolean {
  return dequal(a ?? null, b ?? null);
}

export function blankRecord(kind: RecordKind, recordId: string): StampedRecord {
  return { kind, recordId, version: 0, fields: {}, stamps: {}, deleted: false };
}

/** The record's next version, with `fields` written over it. */
export function withFields(
  record: StampedRecord,
  fields: AnyFields,
  changeId?: string,
): StampedRecord {
  const version = record.version + 1;
  const next = { ...record, version, fields: { ...record.fields }, stamps: { ...record.stamps } };
  const stamp: Stamp = changeId ? [version, changeId] : [version];
  for (const [name, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    if (name in record.fields && sameValue(value, record.fields[name])) continue;
    next.fields[name] = value;
    next.stamps[name] = stamp;
  }
  return next;
}

export function tombstone(record: StampedRecord): StampedRecord {
  return { ...record, version: record.version + 1, fields: {}, stamps: {}, deleted: true };
}

function unseen(record: StampedRecord, field: string, change: Change): boolean {
  const [version = 0, changeId] = record.stamps[field] ?? [];
  return version > (change.baseVersion ?? 0) && !(changeId && change.after?.includes(changeId));
}

function keptTextOf(record: StampedRecord): KeptText[] {
  return (record.fields.keptText ?? []) as KeptText[];
}

/** A phone can dismiss only the kept text that it has seen, and can add none. */
function keptAfter(record: StampedRecord, fields: AnyFields, change: Change): KeptText[] {
  const wanted = fields.keptText as KeptText[] | undefined;
  const kept = keptTextOf(record).filter(
    ({ field, version }) =>
      !wanted ||
      version > (change.baseVersion ?? 0) ||
      wanted.some((entry) => entry.field === field && entry.version === version),
  );
  for (const [field, value] of Object.entries(fields)) {
    const text = record.fields[field];
    if (!FREE_TEXT.has(field) || typeof text !== 'string' || !text.trim()) continue;
    if (text !== value && unseen(record, field, change)) {
      kept.push({ field, text, version: record.version + 1 });
    }
  }
  if (kept.length > RECORD_LIMITS.keptTexts) {
    throw new Refusal(409, 'too_many_versions', "Review this record's other versions first.");
  }
  return kept;
}

/** On one field the later arrival wins, but text that its sender never saw moves to `keptText`. */
export function mergeEdit(record: StampedRecord, change: Change, now: Date): StampedRecord {
  const isNew = record.version === 0;
  const fields = checkedFields(record.kind, change.fields, isNew);
  const kept = keptAfter(record, fields, change);
  return withFields(
    record,
    {
      ...(isNew && { createdAt: now.toISOString() }),
      ...fields,
      keptText: kept.length > 0 || record.fields.keptText ? kept : undefined,
    },
    change.id,
  );
}

/** Refuses to delete a ride that holds anything its deleter has not seen. */
export function mergeDelete(record: StampedRecord, change: Change): StampedRecord {
  const isNews = (field: string): boolean =>
    WORTH_SEEING.has(field) && unseen(record, field, change);
  // Even the deleter's own edit can have set aside text that they never read.
  const unread = keptTextOf(record).some(({ version }) => version > (change.baseVersion ?? 0));
  if (record.kind === 'ride' && (unread || Object.keys(record.stamps).some(isNews))) {
    throw new Refusal(409, 'ride_changed', 'This ride has changed since you last saw it.');
  }
  return tombstone(record);
}
