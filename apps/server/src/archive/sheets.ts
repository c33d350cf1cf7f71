import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { users } from '../accounts/tables.ts';
import { CSV_FORMAT } from '../imports/export.ts';
import type { ArchiveEntry } from './zip.ts';

/** The account whose archive it is. */
export type Holder = typeof users.$inferSelect;
export type Entries = AsyncGenerator<ArchiveEntry>;

/** A line of a spreadsheet, by its headings. Only what is named here leaves the server. */
export type Line = Record<string, string | number | boolean | Date | null | undefined>;

/** A CSV file with a line for each row, and times on the holder's clock. No rows make no file. */
export async function* sheet<Row>(
  { timezone: timeZone }: Holder,
  name: string,
  rows: AsyncIterable<Row> | Iterable<Row>,
  lineOf: (row: Row) => Line,
): Entries {
  // Sweden writes dates as ISO does, which every spreadsheet reads.
  const clock = new Intl.DateTimeFormat('sv', { dateStyle: 'short', timeStyle: 'short', timeZone });
  const cast = {
    ...CSV_FORMAT.cast,
    date: (instant: Date) => clock.format(instant),
    boolean: (yes: boolean) => (yes ? 'yes' : ''),
  };
  async function* lines(): AsyncGenerator<string, void> {
    let first = true;
    for await (const row of rows) {
      yield stringify([lineOf(row)], { ...CSV_FORMAT, cast, header: first, bom: first });
      first = false;
    }
  }
  const rest = lines();
  const { value: start } = await rest.next();
  if (!start) return;
  const content = Readable.from(rest, { objectMode: false });
  content.unshift(start);
  yield { name: `${name}.csv`, content };
}
