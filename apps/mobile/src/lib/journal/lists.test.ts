import { expect, test } from 'vitest';
import { compareEntries, SortedLists } from './lists';
import type { RideEntry } from './types';

function ride(id: number, version: number): RideEntry {
  const rideDate = `2027-01-1${(id * version * 7) % 10}`;
  return { kind: 'ride', id: String(id), version, unsynced: [], rideDate };
}

test('a page that adds, moves, keeps and removes rides leaves the list in order', () => {
  const lists = new SortedLists();
  const known = Array.from({ length: 60 }, (_, id) => ride(id, 1));
  lists.replace([], known);

  const [untouched, changed, deleted] = [known.slice(0, 20), known.slice(20, 50), known.slice(50)];
  const page = [
    ...changed.map(({ id }) => ride(Number(id), 3)),
    ...Array.from({ length: 25 }, (_, id) => ride(100 + id, 1)),
  ];
  lists.replace([...changed, ...deleted], page);
  expect(lists.get('ride')).toEqual([...untouched, ...page].sort(compareEntries));
});
