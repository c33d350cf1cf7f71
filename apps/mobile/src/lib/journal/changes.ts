// The parts of a change, from an entry as the rider saw it.
import {
  isBlank,
  isListField,
  itemsOf,
  MAX_CHANGES_SEEN,
  riderFieldsOf,
  sameValue,
  type AnyFields,
  type Change,
} from '@railside/domain/records';
import type { Entry, JournalDevices } from './types';

/** Forms hand back untouched fields as blanks. Sent, they would undo another phone's edit. */
export function changedFields(fields: AnyFields, before: AnyFields): AnyFields {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        value !== undefined &&
        !sameValue(value, before[name]) &&
        !(isBlank(value) && isBlank(before[name])),
    ),
  );
}

export function fieldsBefore({ keptText: _kept, ...entry }: Entry): AnyFields {
  return riderFieldsOf(entry.kind, entry);
}

export function listsBefore(changed: AnyFields, before: AnyFields): Change['listsBefore'] {
  const lists = Object.keys(changed).filter(isListField);
  if (lists.length === 0) return undefined;
  return Object.fromEntries(lists.map((name) => [name, itemsOf(before[name])]));
}

/** A change that says what its sender had seen and when, and as yet changes nothing. */
export function changeTo(
  { kind, id, version, seen, unsynced }: Entry,
  { newId, now }: Pick<JournalDevices, 'newId' | 'now'>,
): Change {
  return {
    id: newId(),
    kind,
    recordId: id,
    baseVersion: version,
    seen,
    after: unsynced.slice(-MAX_CHANGES_SEEN),
    madeAt: now().toISOString(),
  };
}
