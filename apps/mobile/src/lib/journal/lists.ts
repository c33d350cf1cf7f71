import { countLeading, parentOf, type RecordKind } from '@railside/domain/records';
import type { Entry } from './types';

const NONE: readonly Entry[] = [];

function descending(a = '', b = ''): number {
  return a === b ? 0 : a > b ? -1 : 1;
}

export function dateOfEntry(entry: Entry): string | undefined {
  if (entry.kind === 'ride') return entry.rideDate;
  if (entry.kind === 'plan') return entry.planDate;
  return entry.kind === 'care' ? entry.careDate : undefined;
}

/** Horses by name, bookmarks by time, and everything else newest first. */
export function compareEntries(a: Entry, b: Entry): number {
  let order: number;
  if (a.kind === 'horse' && b.kind === 'horse') order = a.name.localeCompare(b.name);
  else if (a.kind === 'bookmark' && b.kind === 'bookmark') order = a.atSec - b.atSec;
  else order = descending(dateOfEntry(a), dateOfEntry(b)) || descending(a.createdAt, b.createdAt);
  return order || descending(a.id, b.id);
}

function listKey(kind: RecordKind, parentId?: string | null): string {
  return parentId ? `${kind}/${parentId}` : kind;
}

function groupBy(entries: Entry[], keyOf: (entry: Entry) => string | null): Map<string, Entry[]> {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const key = keyOf(entry);
    if (!key) continue;
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return groups;
}

/** The entries that belong in each list, in that list's order. */
function byList(entries: Entry[]): Map<string, Entry[]> {
  const groups = groupBy(entries, (entry) => entry.kind);
  for (const [kind, ofKind] of [...groups]) {
    for (const [parentId, children] of groupBy(ofKind.sort(compareEntries), parentOf)) {
      groups.set(listKey(kind as RecordKind, parentId), children);
    }
  }
  return groups;
}

function placeOf(list: readonly Entry[], entry: Entry): number {
  return countLeading(list, (other) => compareEntries(other, entry) < 0);
}

/** A splice is the quickest way to make one edit, but it moves the whole list each time. */
const MOST_SPLICES = 8;

function spliced(list: Entry[], leaving: Entry[], arriving: Entry[]): Entry[] {
  for (const entry of leaving) list.splice(placeOf(list, entry), 1);
  for (const entry of arriving) list.splice(placeOf(list, entry), 0, entry);
  return list;
}

function merged(list: readonly Entry[], leaving: Entry[], arriving: Entry[]): Entry[] {
  if (list.length === 0) return arriving;
  if (leaving.length + arriving.length <= MOST_SPLICES)
    return spliced([...list], leaving, arriving);
  const gone = new Set(leaving.map((entry) => placeOf(list, entry)));
  const result: Entry[] = [];
  let next = 0;
  function copyUpTo(place: number): void {
    for (; next < place; next++) if (!gone.has(next)) result.push(list[next] as Entry);
  }
  for (const entry of arriving) {
    copyUpTo(placeOf(list, entry));
    result.push(entry);
  }
  copyUpTo(list.length);
  return result;
}

/**
 * Every kind's entries, and every horse's or ride's, kept in order. A list keeps its identity until
 * one of its entries changes, so a screen redraws only for what it shows.
 */
export class SortedLists {
  private readonly lists = new Map<string, readonly Entry[]>();

  get<K extends RecordKind>(kind: K, parentId?: string): readonly Entry<K>[] {
    return (this.lists.get(listKey(kind, parentId)) ?? NONE) as readonly Entry<K>[];
  }

  replace(removed: Entry[], added: Entry[]): void {
    const [leaving, arriving] = [byList(removed), byList(added)];
    for (const key of new Set([...leaving.keys(), ...arriving.keys()])) {
      const list = this.lists.get(key) ?? NONE;
      this.lists.set(key, merged(list, leaving.get(key) ?? [], arriving.get(key) ?? []));
    }
  }
}
