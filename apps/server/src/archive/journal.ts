import { Readable } from 'node:stream';
import { careStatus, type FieldsByKind, type RecordKind } from '@railside/domain/records';
import { and, eq, not, sql } from 'drizzle-orm';
import { exportParts, exportRides, horseNamer } from '../imports/export.ts';
import type { Context } from '../platform/context.ts';
import { records } from '../records/tables.ts';
import { rowsOf } from './rows.ts';
import { sheet, type Entries, type Holder } from './sheets.ts';

export async function* recordsBy<K extends RecordKind>(
  ctx: Context,
  ownerId: string,
  kind: K,
  field: keyof FieldsByKind[K] & string,
): AsyncGenerator<FieldsByKind[K] & { id: string }> {
  const where = and(eq(records.ownerId, ownerId), eq(records.kind, kind), not(records.deleted));
  const by = [sql`${records.fields} ->> ${field}::text`];
  for await (const { id, fields } of rowsOf(ctx, records, { where, by })) {
    yield { ...(fields as FieldsByKind[K]), id };
  }
}

async function* wholeJournal(ctx: Context, ownerId: string): AsyncGenerator<string> {
  const where = and(eq(records.ownerId, ownerId), not(records.deleted));
  let separator = '';
  yield '[';
  for await (const { kind, id, fields } of rowsOf(ctx, records, { where, by: [records.kind] })) {
    yield `${separator}\n${JSON.stringify({ kind, id, ...fields })}`;
    separator = ',';
  }
  yield '\n]\n';
}

export async function* journalFiles(ctx: Context, holder: Holder): Entries {
  const { id: ownerId } = holder;
  const parts = await exportParts(ctx, ownerId);
  for (const [index, { range }] of parts.entries()) {
    const name = parts.length > 1 ? `Rides ${index + 1}.csv` : 'Rides.csv';
    yield { name, content: await exportRides(ctx, ownerId, range) };
  }
  const horseName = await horseNamer(ctx, ownerId);
  yield* sheet(holder, 'Horses', recordsBy(ctx, ownerId, 'horse', 'name'), (horse) => ({
    Horse: horseName(horse.id),
    Breed: horse.breed,
    Born: horse.birthYear,
    Sex: horse.sex,
    'Height (cm)': horse.heightCm,
    Discipline: horse.discipline,
    Level: horse.level,
    Cautions: horse.cautions,
    Notes: horse.notes,
    Retired: horse.retired,
  }));
  yield* sheet(holder, 'Care', recordsBy(ctx, ownerId, 'care', 'careDate'), (care) => ({
    Date: care.careDate,
    Horse: horseName(care.horseId),
    Type: care.type,
    Title: care.title,
    Status: careStatus(care),
    'Repeats every': care.repeat && `${care.repeat.count} ${care.repeat.unit}(s)`,
    Cost: care.cost,
    Dose: care.course?.dose,
    Days: care.course?.days,
    Times: care.course?.times.join('; '),
    Notes: care.note,
    'Railside ID': care.id,
  }));
  yield* sheet(holder, 'Plans', recordsBy(ctx, ownerId, 'plan', 'planDate'), (plan) => ({
    Date: plan.planDate,
    Horse: horseName(plan.horseId),
    Type: plan.type,
    Title: plan.title,
    // Or an import would take a plan whose day has passed for a ride.
    Status: 'planned',
    Minutes: plan.minutes,
    Venue: plan.venue,
    Notes: plan.note,
  }));
  yield* sheet(
    holder,
    'Work on next',
    recordsBy(ctx, ownerId, 'checklist', 'createdAt'),
    (item) => ({
      Horse: horseName(item.horseId),
      Item: item.text,
      'Set by': item.coachName,
      Done: item.done,
      Shared: item.shared,
    }),
  );
  yield* sheet(holder, 'Bookmarks', recordsBy(ctx, ownerId, 'bookmark', 'rideId'), (mark) => ({
    'Railside ID': mark.rideId,
    Seconds: mark.atSec,
    Note: mark.note,
  }));
  yield {
    name: 'Journal.json',
    content: Readable.from(wholeJournal(ctx, ownerId), { objectMode: false }),
  };
}
