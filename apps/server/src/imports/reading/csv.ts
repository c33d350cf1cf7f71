import { isUtf8 } from 'node:buffer';
import { Refusal } from '@railside/domain/core';
import { MAX_IMPORT_ROWS } from '@railside/domain/imports';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { unguardFormula } from '../../platform/formulas.ts';
import { HEADER_SEARCH_ROWS, findHeader, guessHeader } from './header.ts';
import { tooManyRows, unreadable } from './refusals.ts';
import { tidy, type Sheet, type SheetRow } from './sheet.ts';

const SEPARATORS = [',', ';', '\t', '|'];
/** Room for as many empty rows as a spreadsheet has, which some save to the last. */
const MAX_LINES = 1_048_576;

/** jschardet names the forms with a byte-order mark apart from those without. */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];

/** What spreadsheets save other scripts as. No Western word has five accented letters in a row. */
const OTHER_SCRIPTS = ['windows-1251', 'windows-1253', 'cp932', 'gb18030', 'cp949'];
const OTHER_SCRIPT = /[\x80-\xff]{5}/;

function decode(bytes: Buffer): string {
  const foreign =
    !isUtf8(bytes) &&
    !bytes.includes(0) &&
    OTHER_SCRIPT.test(bytes.toString('latin1', 0, 2000).replace(/(.)\1+/g, '$1'));
  // The short form, `detect` with `detectEncodings`, stops at 200 KB and so misses a late accent.
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: foreign ? [...ENCODINGS, ...OTHER_SCRIPTS] : ENCODINGS,
    maxBytes: bytes.length + 1,
  });
  if (!encoding) throw unreadable();
  return iconv.decode(bytes, encoding.replace(/-sig$/i, ''));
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
  const [best] = SEPARATORS.map((separator) => {
    // The opening may end inside a quotation.
    const options = { to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    const rows = splitRows(opening, separator, options).map((cells) => cells.map(tidy));
    const header = findHeader(rows) ?? guessHeader(rows);
    const width = header ? (rows[Math.max(0, header.index)]?.length ?? 0) : 0;
    return { separator, known: header?.known ?? 0, width };
  }).sort((a, b) => b.known - a.known || b.width - a.width);
  return best?.separator ?? ',';
}

export function readCsv(bytes: Buffer): Sheet {
  const content = decode(bytes);
  const separator = separatorOf(content);
  const rows: SheetRow[] = [];
  let row = 1;
  try {
    splitRows(content, separator, {
      on_record(record) {
        const cells = record.map((cell) => unguardFormula(tidy(cell)));
        if (cells.some(Boolean)) rows.push({ row, cells });
        if (row++ > MAX_LINES || rows.length > MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS)
          throw tooManyRows();
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const message = `Row ${row} opens a quotation mark (") that never closes.`;
    throw new Refusal(422, 'import_open_quote', message, { row });
  }
  return { separator, rows };
}
