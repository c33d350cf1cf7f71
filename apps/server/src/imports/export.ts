import { Readable } from 'node:stream';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  type ExportPart,
  type ExportRange,
} from '@railside/domain/imports';
import { stringify, type Options } from 'csv-stringify/sync';
import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { guardFormula } from '../platform/formulas.ts';
import { recordsOf } from '../records/index.ts';
import { records } from '../records/tables.ts';
import { labelHorses, REMOVED_HORSE } from './identity.ts';
import { oldestFirst, rideDate, rideIds, ridePages, ridesOf, type JournalRide } from './rides.ts';

const COLUMNS = [
  'Date',
  'Horse',
  'Type',
  'Title',
  'Minutes',
  'Feel',
  'Exercises',
  'Discipline',
  'Result',
  'Penalty',
  'Notes',
  'Venue',
  'Test',
  'Placing',
  'Winning time',
  'Division',
  'Division splits',
  'Stopwatch',
  'Railside ID',
];

export const CSV_FORMAT: Options = {
  record_delimiter: 'windows',
  // Quotes keep a note whole where the local separator is another.
  quoted_match: /[;\t\r\n]/,
  cast: { string: guardFormula },
};

/** The mark makes Excel read UTF-8. */
const HEADER = stringify([COLUMNS], { ...CSV_FORMAT, bom: true });

/** A ride's row is shorter than its stored JSON, apart from its id and the horse's name. */
const EXTRA_BYTES = 160;

function rowOf(ride: JournalRide, horseName: string): unknown[] {
  const { type, title, minutes, feel, exercises, result, timing, note } = ride;
  return [
    ride.rideDate,
    horseName,
    type,
    title,
    minutes,
    feel,
    exercises?.join('; '),
    result?.discipline,
    result?.noTime ? 'NT' : result?.value,
    result?.penaltySec,
    note,
    result?.venue,
    result?.test,
    result?.placing,
    result?.winningSec,
    result?.division && `${result.division}D`,
    result?.divisionGapsSec?.join('; '),
    timing && `${timing.marksSec.join('; ')} @ ${timing.fps} fps`,
    ride.id,
  ];
}

/** A place in the export's order is a ride's date and id. */
function placeAt(cursor: string) {
  const [date, id] = cursor.split('_');
  return sql`(${date}::text, ${id}::uuid)`;
}

/** Names a horse as the ride log does, which tells namesakes apart. */
export async function horseNamer(
  ctx: Context,
  ownerId: string,
): Promise<(id?: string | null) => string> {
  const labelled = labelHorses(await recordsOf(ctx, ownerId, 'horse'));
  const names = new Map([...labelled].map(([label, { id }]) => [id, label]));
  return (id) => (id ? (names.get(id) ?? REMOVED_HORSE) : '');
}

/** A rider's rides, oldest first, in the columns that the import reads. */
export async function exportRides(
  ctx: Context,
  ownerId: string,
  { from, before }: ExportRange,
): Promise<Readable> {
  const horseName = await horseNamer(ctx, ownerId);
  const place = sql`(${rideDate}, ${records.id})`;
  const ids = await rideIds(
    ctx,
    ridesOf(
      ownerId,
      from ? sql`${place} >= ${placeAt(from)}` : undefined,
      before ? sql`${place} < ${placeAt(before)}` : undefined,
    ),
  );
  async function* lines(): AsyncGenerator<string> {
    yield HEADER;
    for await (const rides of ridePages(ctx, ids)) {
      yield stringify(
        rides.map((ride) => rowOf(ride, horseName(ride.horseId))),
        CSV_FORMAT,
      );
    }
  }
  return Readable.from(lines(), { objectMode: false });
}

interface SizedRide {
  id: string;
  date: string;
  bytes: number;
}

/**
 * Cuts between days where it can: of two identical rides in different files, the import would take
 * the second for the first again.
 */
function cutIntoFiles(rides: SizedRide[]): SizedRide[][] {
  const files: SizedRide[][] = [];
  for (let start = 0; start < rides.length;) {
    let [end, dayStart, bytes] = [start, start, Buffer.byteLength(HEADER)];
    for (let ride = rides[end]; ride; ride = rides[++end]) {
      if (ride.date !== rides[dayStart]?.date) dayStart = end;
      bytes += ride.bytes + EXTRA_BYTES;
      if (end > start && (bytes > MAX_IMPORT_BYTES || end - start >= MAX_IMPORT_ROWS)) break;
    }
    if (end < rides.length && dayStart > start) end = dayStart;
    files.push(rides.slice(start, end));
    start = end;
  }
  return files;
}

/** Ranges that cover a rider's rides with no gap, each small enough to be imported again. */
export async function exportParts(ctx: Context, ownerId: string): Promise<ExportPart[]> {
  const rides = await ctx.db
    .select({
      id: records.id,
      date: rideDate,
      bytes: sql<number>`octet_length(${records.fields}::text)`,
    })
    .from(records)
    .where(ridesOf(ownerId))
    .orderBy(...oldestFirst);
  const files = cutIntoFiles(rides);
  const cuts = files.map(([first], index) =>
    first && index > 0 ? `${first.date}_${first.id}` : undefined,
  );
  return files.map((file, index) => ({
    range: { from: cuts[index], before: cuts[index + 1] },
    rides: file.length,
    firstDate: file[0]?.date ?? '',
    lastDate: file.at(-1)?.date ?? '',
  }));
}
