// After a restore, a phone's copy of a record may hold edits that the server lost, while the server
// holds edits made since. Each side knows which edits it has taken in, so the two can be merged: a
// value stays unless the other side has taken in its edit and gone on to something else.
import { z } from 'zod';
import { Refusal } from '../core/index.ts';
import { editIdSchema, editTimeSchema, type Change, type StampedRecord } from './api.ts';
import type { AnyFields, KeptText, RecordKind } from './fields.ts';
import { equivalent, keptValue, keptValues, ownValue, writeLatest, type Written } from './kept.ts';
import { isListField, itemKey, itemsOf, stampedItems } from './lists.ts';
import { assertWithinLimits, checkedFields } from './merge.ts';
import {
  CREATION,
  editOf,
  isRiderField,
  keptOf,
  knownEdits,
  latestFirst,
  nextVersion,
  recentEdits,
  stampOf,
  stampWith,
} from './stamps.ts';

const keptEditSchema = z.object({
  editId: editIdSchema.optional(),
  madeAt: editTimeSchema.optional(),
});

export function riderFieldsOf(kind: RecordKind, fields: AnyFields): AnyFields {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => isRiderField(kind, name)));
}

/** Whether a phone's copy holds anything that the server's record, if it has one, lacks. */
export function serverLacks(copy: StampedRecord, onServer: StampedRecord | undefined): boolean {
  if (!onServer) return true;
  if (copy.deleted) return !onServer.deleted;
  const edits = knownEdits(copy);
  // A copy stored by release 0.1.0 has no stamps, so only its version can tell.
  if (edits.length === 0) return copy.version > onServer.version;
  const known = new Set(knownEdits(onServer));
  return edits.some((id) => !known.has(id));
}

/** The change that gives a phone's copy, or its deletion, back to the server. */
export function changeFromCopy(copy: StampedRecord, id: string, baseVersion = 0): Change {
  const { kind, recordId, fields, history } = copy;
  const change = { id, kind, recordId, baseVersion };
  if (copy.deleted) {
    return { ...change, deleted: true, seen: history, copy: { stamps: {}, history } };
  }
  // A copy with no stamps counts as one edit: after any of release 0.1.0, and before all since.
  const hasStamps = Object.keys(copy.stamps).length > 0;
  const stamps: StampedRecord['stamps'] = hasStamps ? copy.stamps : { [CREATION]: [1, id, 1] };
  return {
    ...change,
    seen: recentEdits(knownEdits({ ...copy, stamps })),
    fields: riderFieldsOf(kind, fields),
    copy: { stamps, history, hadVideo: Boolean(fields.videoKey ?? fields.videoLost) },
  };
}

/** A kept value can become the field's own, so it meets the same rules. */
function checkKept(kind: RecordKind, kept: KeptText): void {
  const { field } = kept;
  if (isListField(field) || field === 'keptText' || !keptEditSchema.safeParse(kept).success) {
    throw new Refusal(422, 'invalid_record', 'keptText: not a kept value', { field: 'keptText' });
  }
  checkedFields(kind, { [field]: keptValue(kept) }, false);
}

/** The values that outlive a merge, given how to read them from either side. */
function survivors(
  [ours, theirs]: [StampedRecord, StampedRecord],
  read: (record: StampedRecord) => Written[],
): Written[] {
  const outliving = (side: StampedRecord, other: StampedRecord): Written[] => {
    const [known, held] = [knownEdits(other), read(other)];
    return read(side).filter(
      ({ id, value }) => !known.includes(id) || held.some((each) => equivalent(each.value, value)),
    );
  };
  return [...outliving(ours, theirs), ...outliving(theirs, ours)];
}

function mergeItems(
  draft: StampedRecord,
  field: string,
  sides: [StampedRecord, StampedRecord],
): void {
  const listed = new Set(itemsOf(draft.fields[field]));
  const items = sides.flatMap((side) => [
    ...itemsOf(side.fields[field]),
    ...stampedItems(side, field),
  ]);
  for (const item of new Set(items)) {
    const key = itemKey(field, item);
    const [latest] = survivors(sides, (side) => {
      const value = itemsOf(side.fields[field]).includes(item);
      return value || side.stamps[key] ? [{ ...editOf(stampOf(side, key)), value }] : [];
    }).sort(latestFirst);
    if (latest?.value) listed.add(item);
    else listed.delete(item);
    if (latest) stampWith(draft, key, latest);
  }
  draft.fields[field] = [...listed];
}

/** Takes back what a phone's copy holds and the server lost, and undoes nothing done since. */
export function mergeCopy(record: StampedRecord, change: Change): StampedRecord {
  const { stamps = {}, history = [], hadVideo } = change.copy ?? {};
  const fields = checkedFields(record.kind, change.fields, true);
  const copy = { ...record, fields, stamps, history };
  for (const kept of keptOf(copy)) checkKept(record.kind, kept);

  const sides: [StampedRecord, StampedRecord] = [record, copy];
  const draft = nextVersion(record, knownEdits(copy));
  if (record.version === 0) stampWith(draft, CREATION, editOf(stampOf(copy, CREATION)));
  const names = [...Object.keys(fields), ...keptOf(copy).map(({ field }) => field)];
  for (const field of new Set(names)) {
    if (field === 'keptText') continue;
    const read = (side: StampedRecord): Written[] => [
      ...ownValue(side, field),
      ...keptValues(side, field),
    ];
    if (isListField(field)) mergeItems(draft, field, sides);
    else writeLatest(draft, field, survivors(sides, read));
  }
  if (hadVideo && record.kind === 'ride' && !record.fields.videoKey) draft.fields.videoLost = true;
  assertWithinLimits(draft);
  return draft;
}
