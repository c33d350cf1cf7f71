import { stringify } from 'csv-stringify/sync';
import type { Context } from '../platform/context.ts';
import { recordsOf } from '../records/index.ts';
import { guardFormula } from './formulas.ts';
import { labelHorses } from './identity.ts';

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
];

/** A rider's rides, oldest first, in the columns that the import reads. */
export async function exportRides(ctx: Context, ownerId: string): Promise<string> {
  const horses = labelHorses(await recordsOf(ctx, ownerId, 'horse'));
  const horseNames = new Map([...horses].map(([label, { id }]) => [id, label]));
  const rides = await recordsOf(ctx, ownerId, 'ride');
  const rows = rides
    .sort((a, b) => Date.parse(a.rideDate) - Date.parse(b.rideDate))
    .map(({ rideDate, horseId, type, title, minutes, feel, exercises, result, note }) => [
      rideDate,
      horseNames.get(horseId ?? ''),
      type,
      title,
      minutes,
      feel,
      exercises?.join('; '),
      result?.discipline,
      result?.value,
      result?.penaltySec,
      note,
    ]);
  // The mark makes Excel read UTF-8. Quotes keep a note whole where the local separator is another.
  return stringify([COLUMNS, ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: guardFormula },
  });
}
