import { randomUUID } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import { Refusal } from '@railside/domain/core';
import type { ImportReport, LoggedRide } from '@railside/domain/imports';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { recordsOf, writeRecords, type RecordWrite, type Stored } from '../records/index.ts';
import { isAnyOf, lockJournal } from '../records/store.ts';
import { records } from '../records/tables.ts';
import { fingerprint, horseKey, importedRideId, labelHorses } from './identity.ts';
import type { RideLog } from './reading/log.ts';
import { rideDate, rideIds, ridePages, ridesOf } from './rides.ts';

/** How many rides are hashed before other requests get a turn. */
const RIDES_AT_ONCE = 100;

interface Planned {
  ride: LoggedRide;
  /** The fingerprint under the horse's own name, as a namesake's number may since have moved. */
  likeness: string;
  id: string;
  duplicate: boolean;
}

async function deletedIds(ctx: Context, ownerId: string): Promise<Set<string>> {
  const rows = await ctx.db
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.ownerId, ownerId), eq(records.deleted, true)));
  return new Set(rows.map(({ id }) => id));
}

/**
 * Finds which of a file's rides the journal has: first those imported before, then those that match
 * a ride logged some other way. Each journal ride answers for one row, so true repeats all count.
 */
async function planRides(
  ctx: Context,
  ownerId: string,
  rides: LoggedRide[],
  horses: Map<string, Stored<'horse'>>,
): Promise<Planned[]> {
  const horseNames = new Map([...horses.values()].map(({ id, name }) => [id, name]));
  const deleted = await deletedIds(ctx, ownerId);
  const idsUsed = new Map<string, number>();
  const plan: Planned[] = [];
  for (const ride of rides) {
    const print = fingerprint(ride, ride.horseName);
    let nth = idsUsed.get(print) ?? 0;
    let id: string;
    do id = importedRideId(ownerId, print, nth++);
    while (deleted.has(id));
    idsUsed.set(print, nth);
    const horse = horses.get(horseKey(ride.horseName));
    const likeness = horse ? fingerprint(ride, horse.name) : print;
    if (plan.push({ ride, likeness, id, duplicate: false }) % RIDES_AT_ONCE === 0) await breathe();
  }

  const plannedIds = plan.map(({ id }) => id);
  const imported = new Set(await rideIds(ctx, ridesOf(ownerId, isAnyOf(records.id, plannedIds))));
  for (const planned of plan) planned.duplicate = imported.has(planned.id);

  // Only a ride of the same day can be alike, so the rest of the journal is never read.
  const unmatched = plan.filter(({ duplicate }) => !duplicate).reverse();
  const days = [...new Set(unmatched.map(({ ride }) => ride.rideDate))];
  const onThoseDays = await rideIds(
    ctx,
    ridesOf(ownerId, sql`${rideDate} = any(${sql.param(days)}::text[])`),
  );
  const waiting = Map.groupBy(unmatched, ({ likeness }) => likeness);
  for await (const page of ridePages(
    ctx,
    onThoseDays.filter((id) => !imported.has(id)),
  )) {
    for (const ride of page) {
      const alike = waiting.get(fingerprint(ride, horseNames.get(ride.horseId ?? '')))?.pop();
      if (alike) alike.duplicate = true;
    }
  }
  return plan;
}

async function planImport(
  ctx: Context,
  ownerId: string,
  log: RideLog,
): Promise<{ report: ImportReport; writes: RecordWrite[] }> {
  const labelled = labelHorses(await recordsOf(ctx, ownerId, 'horse'));
  const horses = new Map([...labelled].map(([label, horse]) => [horseKey(label), horse]));
  const plan = await planRides(ctx, ownerId, log.rides, horses);
  const horseIds = new Map([...horses].map(([key, { id }]) => [key, id]));
  const newHorses: string[] = [];
  const writes: RecordWrite[] = [];

  function horseIdOf(name: string): string {
    const known = horseIds.get(horseKey(name));
    if (known) return known;
    const recordId = randomUUID();
    horseIds.set(horseKey(name), recordId);
    newHorses.push(name);
    writes.push({ kind: 'horse', recordId, fields: { name } });
    return recordId;
  }

  const fresh = plan.filter(({ duplicate }) => !duplicate);
  for (const { id, ride } of fresh) {
    const { horseName, type, title, minutes, feel, note, exercises, result } = ride;
    const horseId = horseName ? horseIdOf(horseName) : null;
    writes.push({
      kind: 'ride',
      recordId: id,
      fields: {
        rideDate: ride.rideDate,
        horseId,
        type,
        title,
        minutes,
        feel,
        note,
        exercises,
        result,
      },
    });
  }
  const report = {
    ...log,
    rides: plan.map(({ ride, duplicate }) => ({ ...ride, duplicate })),
    newRides: fresh.length,
    duplicates: plan.length - fresh.length,
    problemRows: log.problems.length,
    newHorses,
  };
  return { report, writes };
}

export async function previewImport(
  ctx: Context,
  ownerId: string,
  log: RideLog,
): Promise<ImportReport> {
  return (await planImport(ctx, ownerId, log)).report;
}

/** Adds a log's new rides, and the horses that they name, all together or not at all. */
export function importRides(ctx: Context, ownerId: string, log: RideLog): Promise<ImportReport> {
  const open = log.problems.find(({ code }) => code === 'ambiguous_date');
  if (open) throw new Refusal(422, 'import_ambiguous_dates', open.message, { value: open.value });
  return transact(ctx, async (tx) => {
    await lockJournal(tx, ownerId);
    const { report, writes } = await planImport(tx, ownerId, log);
    await writeRecords(tx, ownerId, writes);
    return report;
  });
}
