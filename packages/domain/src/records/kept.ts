// When edits to one field clash, the latest is the field's value, and the rest are kept to be shown.
import { Refusal } from '../core/index.ts';
import type { StampedRecord } from './api.ts';
import { RECORD_LIMITS, type AnyFields, type KeptText } from './fields.ts';
import {
  editOf,
  isBlank,
  keptOf,
  latestFirst,
  sameValue,
  stampOf,
  stampOfKept,
  stampWith,
  type Edit,
} from './stamps.ts';

/** A value of a field, and the edit that wrote it. */
export interface Written extends Edit {
  value: unknown;
}

export function keptValue({ text, value }: KeptText): unknown {
  return text ?? value ?? null;
}

/** Names one kept value of a record. */
export function keptKey(kept: KeptText): string {
  return `${kept.field}/${editOf(stampOfKept(kept)).id}`;
}

export function equivalent(a: unknown, b: unknown): boolean {
  return sameValue(a, b) || (isBlank(a) && isBlank(b));
}

/** The photos that a record shows or keeps, whose files must stay. */
export function photoKeysOf(fields: AnyFields): string[] {
  const kept = keptOf({ fields }).filter(({ field }) => field === 'photoKey');
  return [fields.photoKey, ...kept.map(keptValue)].filter((key) => typeof key === 'string');
}

type Holder = Pick<StampedRecord, 'fields' | 'stamps'>;

/** The field's own value. There is none if the record was created without it and nobody wrote it. */
export function ownValue(record: Holder, field: string): Written[] {
  const value = record.fields[field] ?? null;
  if (isBlank(value) && !record.stamps[field]) return [];
  return [{ ...editOf(stampOf(record, field)), value }];
}

export function keptValues(record: Holder, field: string): Written[] {
  return keptOf(record)
    .filter((kept) => kept.field === field)
    .map((kept) => ({ ...editOf(stampOfKept(kept)), value: keptValue(kept) }));
}

export function setKept(draft: StampedRecord, kept: KeptText[]): void {
  if (kept.length > 0 || draft.fields.keptText) draft.fields.keptText = kept;
}

/** Makes the latest of `values` the field's value, and keeps each other one that differs. */
export function writeLatest(draft: StampedRecord, field: string, values: Written[]): void {
  const [latest, ...others] = [...values]
    .sort(latestFirst)
    .filter(({ value }, index, all) => all.findIndex((v) => equivalent(v.value, value)) === index);
  if (!latest) return;
  draft.fields[field] = latest.value;
  stampWith(draft, field, latest);
  // Nobody types this one, so there is nothing to choose between.
  if (field === 'createdAt') return;

  const before = keptOf(draft);
  const kept = others.reverse().map(({ id: editId, madeAt, value }): KeptText => {
    const held = typeof value === 'string' ? { text: value } : { value };
    const entry = { field, ...held, version: draft.version, editId, madeAt };
    return before.find((each) => keptKey(each) === keptKey(entry)) ?? entry;
  });
  setKept(draft, [...before.filter((each) => each.field !== field), ...kept]);
}

export function assertRoomForKept(record: StampedRecord): void {
  if (keptOf(record).length > RECORD_LIMITS.keptTexts) {
    throw new Refusal(409, 'too_many_versions', "Review this record's other versions first.");
  }
}
