// Each item of a list has a stamp of its own, so that two phones that tick different items both win.
import type { Change, StampedRecord } from './api.ts';
import { RECORD_KINDS, RIDER_FIELD_SCHEMAS } from './fields.ts';
import { editOf, latestFirst, stampOf, stampWith, wasSeen, type Edit } from './stamps.ts';

const LIST_FIELDS = new Set(
  RECORD_KINDS.flatMap((kind) => Object.entries(RIDER_FIELD_SCHEMAS[kind].shape))
    .filter(([name, schema]) => name !== 'keptText' && schema.safeParse([]).success)
    .map(([name]) => name),
);

export function isListField(name: string): boolean {
  return LIST_FIELDS.has(name);
}

export function itemsOf(list: unknown): string[] {
  return (list ?? []) as string[];
}

export function itemKey(field: string, item: string): string {
  return `${field}/${item}`;
}

/** The items that have been added or removed since the record was created. */
export function stampedItems({ stamps }: Pick<StampedRecord, 'stamps'>, field: string): string[] {
  const prefix = itemKey(field, '');
  return Object.keys(stamps).flatMap((key) =>
    key.startsWith(prefix) ? [key.slice(prefix.length)] : [],
  );
}

/** For a sender that does not say what it had: the list, with each step that it never saw undone. */
function listSeenBy(change: Change, record: StampedRecord, field: string): string[] {
  const listed = itemsOf(record.fields[field]);
  return [...new Set([...listed, ...stampedItems(record, field)])].filter(
    (item) => listed.includes(item) === wasSeen(stampOf(record, itemKey(field, item)), change),
  );
}

/** Adds and removes the items that the sender did, unless a later edit has the last word on one. */
export function writeItems(
  draft: StampedRecord,
  field: string,
  list: unknown,
  change: Change,
  edit: Edit,
): void {
  const [wanted, listed] = [itemsOf(list), new Set(itemsOf(draft.fields[field]))];
  const before = change.listsBefore?.[field] ?? listSeenBy(change, draft, field);
  for (const item of new Set([...wanted, ...listed, ...stampedItems(draft, field)])) {
    if (wanted.includes(item) === before.includes(item)) continue;
    const key = itemKey(field, item);
    if (latestFirst(edit, editOf(stampOf(draft, key))) > 0) continue;
    if (wanted.includes(item)) listed.add(item);
    else listed.delete(item);
    stampWith(draft, key, edit);
  }
  // In the sender's order, then whatever others added.
  const items = [...new Set([...wanted, ...listed])].filter((item) => listed.has(item));
  draft.fields[field] = items.length > 0 ? items : list && [];
}
