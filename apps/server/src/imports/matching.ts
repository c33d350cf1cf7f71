// Finds which of a file's rides the journal has. Each journal ride answers for one row, so true
// repeats all count. The surest ways of knowing a ride come first.
import { setImmediate as breathe } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { isAnyOf } from '../records/store.ts';
import { records } from '../records/tables.ts';
import { ridesOfSameFile } from './history.ts';
import { fingerprint, horseKey, REMOVED_HORSE, wasImported } from './identity.ts';
import { detailsOf, keyOf, traitsOf, type Trait, type Traits } from './likeness.ts';
import type { FileRide } from './reading/sorting.ts';
import { rideDate, rideIds, ridePages, ridesOf } from './rides.ts';
import type { Stable } from './stable.ts';

/** How many rides are compared before other requests get a turn. */
const RIDES_AT_ONCE = 200;

export interface Row {
  ride: FileRide;
  /** The id that the ride gets if it is added. */
  id: string;
  /** The journal's ride. One that is not `sure` differs from the row, and the rider decides. */
  match?: { id: string; sure: boolean };
}

interface Side {
  traits: Traits;
  /** Of a journal ride. */
  id?: string;
  exportedId?: string;
  unknownHorse?: boolean;
}

/** Two sides match if a rule gives both the same key. */
interface Rule {
  sure?: true;
  key: (side: Side) => string | false | undefined;
}

function rulesFor(sameFile: Set<string>): Rule[] {
  const but = (...traits: Trait[]): Rule => ({ key: (side) => keyOf(side.traits, ...traits) });
  const only = (test: (side: Side) => unknown, { key }: Rule): Rule => ({
    key: (side) => !!test(side) && key(side),
  });
  /** A test that only the journal's side has to pass. */
  const inJournal = (test: (id: string, traits: Traits) => boolean) => (side: Side) =>
    !side.id || test(side.id, side.traits);
  const byId = ({ id, exportedId }: Side): string | undefined => id ?? exportedId;
  const corrected = inJournal((id) => sameFile.has(id));
  const removed = horseKey(REMOVED_HORSE);
  return [
    {
      sure: true,
      key: (side) => byId(side) && byId(side) + keyOf(side.traits, 'horse') + side.traits.details,
    },
    { key: byId },
    { sure: true, ...but() },
    ...(['note', 'title', 'type', 'result', 'minutes'] as const).map((trait) => but(trait)),
    only(({ traits }) => traits.minutes, but('type', 'title', 'note', 'result')),
    // A horse that has been renamed or deleted, or whose name was misspelt.
    only(
      ({ id, traits, unknownHorse }) => (id ?? unknownHorse) && (traits.note || traits.result),
      but('horse'),
    ),
    only(
      ({ id, traits, unknownHorse }) => (id ? traits.horse === removed : unknownHorse),
      but('horse'),
    ),
    only(corrected, but('horse')),
    only(corrected, but('date')),
    // The same row, imported before its columns were matched.
    only(
      inJournal((id, traits) => wasImported(id) && !traits.minutes && !traits.result),
      but('type', 'title', 'minutes', 'note', 'result'),
    ),
  ];
}

async function eachInTurn<T>(items: Iterable<T>, visit: (item: T) => void): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % RIDES_AT_ONCE === 0) await breathe();
  }
}

/** Only the rides that could be in the file are read, never the whole journal. */
async function candidatesFor(
  ctx: Context,
  ownerId: string,
  rows: Row[],
  sameFile: Set<string>,
): Promise<string[]> {
  const days = [...new Set(rows.map(({ ride }) => ride.rideDate))];
  const named = [...rows.flatMap(({ ride }) => ride.exportedId ?? []), ...sameFile];
  const onThoseDays = sql`${rideDate} = any(${sql.param(days)}::text[])`;
  return [
    ...new Set([
      ...(await rideIds(ctx, ridesOf(ownerId, onThoseDays))),
      ...(await rideIds(ctx, ridesOf(ownerId, isAnyOf(records.id, named)))),
    ]),
  ];
}

/**
 * A row's id leaves out its venue, placing and feel. If those differ from a ride that nobody has
 * edited since its import, it is the file that was corrected.
 */
async function doubtCorrected(ctx: Context, rows: Row[]): Promise<void> {
  const detailed = rows.filter(
    ({ match, ride }) => match && (ride.result ?? ride.feel ?? ride.exercises),
  );
  const byId = new Map(detailed.map((row) => [row.id, row]));
  for await (const page of ridePages(ctx, [...byId.keys()])) {
    for (const ride of page.filter(({ version }) => version === 1)) {
      const row = byId.get(ride.id) as Row;
      row.match = { id: ride.id, sure: detailsOf(ride) === detailsOf(row.ride) };
    }
  }
}

export async function matchRides(
  ctx: Context,
  ownerId: string,
  rides: FileRide[],
  { stable, nextId }: { stable: Stable; nextId: (print: string) => string },
): Promise<Row[]> {
  const rows: Row[] = [];
  await eachInTurn(rides, (ride) => {
    rows.push({ ride, id: nextId(ride.exportedId ?? fingerprint(ride, ride.horseName)) });
  });
  const plannedIds = rows.map(({ id }) => id);
  const imported = new Set(await rideIds(ctx, ridesOf(ownerId, isAnyOf(records.id, plannedIds))));
  for (const row of rows) if (imported.has(row.id)) row.match = { id: row.id, sure: true };
  await doubtCorrected(ctx, rows);

  const open = rows.filter(({ match }) => !match);
  if (open.length === 0) return rows;
  const sameFile = await ridesOfSameFile(ctx, ownerId, imported);
  const ids = (await candidatesFor(ctx, ownerId, open, sameFile)).filter((id) => !imported.has(id));
  if (ids.length === 0) return rows;

  const exportedAs = new Map(open.map(({ ride }) => [ride.exportedId, ride.horseName]));
  const journal = new Map<string, Side>();
  for await (const page of ridePages(ctx, ids)) {
    for (const { id, ...ride } of page) {
      stable.alias(exportedAs.get(id) ?? null, ride.horseId);
      journal.set(id, { id, traits: traitsOf(ride, stable.nameOf(ride.horseId)) });
    }
  }
  const waiting = new Map<Row, Side>();
  await eachInTurn(open, (row) => {
    const { horseName, exportedId } = row.ride;
    const traits = traitsOf(row.ride, stable.ownName(horseName));
    waiting.set(row, { traits, exportedId, unknownHorse: !!horseName && !stable.find(horseName) });
  });

  for (const { key, sure = false } of rulesFor(sameFile)) {
    const free = new Map<string, string[]>();
    await eachInTurn(journal, ([id, side]) => {
      const name = key(side);
      if (name && !free.get(name)?.push(id)) free.set(name, [id]);
    });
    if (free.size === 0) continue;
    await eachInTurn(waiting, ([row, side]) => {
      const id = free.get(key(side) || '')?.pop();
      if (!id) return;
      row.match = { id, sure };
      journal.delete(id);
      waiting.delete(row);
    });
  }
  return rows;
}
