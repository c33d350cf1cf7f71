import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { MINUTE, Refusal } from '@railside/domain/core';
import { MAX_IMPORT_ROWS } from '@railside/domain/imports';
import Decoder from 'autodetect-decoder-stream';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { unguardFormula } from '../formulas.ts';
import { HEADER_SEARCH_ROWS, findHeader, knownColumns } from './columns.ts';
import { SERIAL_EPOCH } from './dates.ts';

export interface Sheet {
  name?: string;
  separator?: string;
  rows: string[][];
}

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_UNPACKED_BYTES = 60_000_000;
/** Room for as many empty rows as a spreadsheet has, which some save to the last. */
const MAX_LINES = 1_048_576;
/** A cell formatted as a time or a length of time arrives as a date in the epoch's first days. */
const LAST_DURATION = Date.UTC(1900, 0, 31);

export function tooManyRows(): Refusal {
  const message = `A ride log takes at most ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Split the file.`;
  return new Refusal(413, 'import_too_many_rows', message, { rows: MAX_IMPORT_ROWS });
}

function unreadable(): Refusal {
  return new Refusal(
    415,
    'import_unreadable',
    'That file is damaged, locked or of another kind. Save it as CSV or .xlsx.',
  );
}

const tidy = (cell: string): string =>
  cell.toWellFormed().replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();

function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return tidy(`${(cell ?? '') as string}`);
  if (Number.isNaN(cell.getTime())) return '#';
  if (cell.getTime() > LAST_DURATION) return cell.toISOString().slice(0, 10);
  const minutes = Math.round((cell.getTime() - SERIAL_EPOCH) / MINUTE);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Packed again from parts of a known size, since a small file can unpack to gigabytes. */
function boundedWorkbook(bytes: Buffer): Buffer {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += originalSize;
      if (unpacked > MAX_UNPACKED_BYTES) throw tooManyRows();
      return true;
    },
  });
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbook(boundedWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(cellText)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}

function splitRows(content: string, delimiter: string, options: Options): string[][] {
  return parse(content, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ...options,
  });
}

/** The separator under which the header names the most columns. Title rows say nothing of it. */
function separatorOf(content: string): string {
  const opening = content.slice(0, 100_000);
  const scores = SEPARATORS.map((separator) => {
    const header = findHeader(
      splitRows(opening, separator, { to: HEADER_SEARCH_ROWS, quote: false }),
    );
    return header ? knownColumns(header) : 0;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

async function readCsv(bytes: Buffer): Promise<Sheet> {
  const content = await text(
    Readable.from([bytes]).pipe(
      new Decoder({
        defaultEncoding: 'windows-1252',
        minConfidence: 0.98,
        consumeSize: bytes.length,
      }),
    ),
  );
  if (content.slice(0, 1000).includes('\0')) throw unreadable();
  const separator = separatorOf(content);
  const rows: string[][] = [];
  let filled = 0;
  try {
    splitRows(content, separator, {
      on_record(cells) {
        const row = cells.map((cell) => unguardFormula(tidy(cell)));
        if (row.some(Boolean)) filled++;
        if (rows.push(row) > MAX_LINES || filled > MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS)
          throw tooManyRows();
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = rows.length + 1;
    throw new Refusal(
      422,
      'import_open_quote',
      `Row ${row} opens a quotation mark (") that never closes.`,
      { row },
    );
  }
  return { separator, rows };
}

/** A file's cells as text, whichever kind of file it is. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  return bytes.subarray(0, 4).toString('latin1') === 'PK\x03\x04'
    ? readXlsx(bytes)
    : [await readCsv(bytes)];
}
