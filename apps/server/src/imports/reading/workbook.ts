import { Refusal } from '@railside/domain/core';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@railside/domain/imports';
import { numberText, readNumberKinds, type NumberKind } from './numberCells.ts';
import { tooManyRows, tooMuchText, unreadable } from './refusals.ts';
import { tidy, type Sheet, type SheetRow } from './sheet.ts';
import { WorkbookParts, type XmlListener } from './workbookParts.ts';

/** A, B, … IV. No log is wider, and a stray cell far beyond must not make every row as wide. */
const MAX_COLUMNS = 256;
/** Of all sheets together, with room for those that hold no rides. */
const MAX_FILLED_ROWS = 4 * MAX_IMPORT_ROWS;

/** What a sheet needs from the rest of its workbook. */
interface Workbook {
  parts: WorkbookParts;
  sharedTexts: string[];
  numberKinds: NumberKind[];
  countsFrom1904: boolean;
  /** What the sheets still to be read may hold. A shared text counts in every cell that shows it. */
  room: { rows: number; characters: number };
}

/** `_x000D_` is how a workbook writes a character that XML cannot hold. */
const unescaped = (text: string): string =>
  text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** Hands over the text of each `container` element: its runs joined, without pronunciation guides. */
function textsOf(container: string, onText: (text: string) => void): Required<XmlListener> {
  let [runs, inGuide] = ['', false];
  return {
    open(tag) {
      // Some writers give a cell both a value and its own text, `is`. The text is what shows.
      if (tag === container || tag === 'is') runs = '';
      if (tag === 'rPh') inGuide = true;
    },
    close(tag, text) {
      if (tag === 'rPh') inGuide = false;
      if (!inGuide && (tag === 't' || tag === 'v')) runs += text;
      if (tag === container) onText(tidy(unescaped(runs)));
    },
  };
}

function cellText(book: Workbook, stored: string, type = 'n', style = '0'): string {
  // A formula that failed, as `#N/A`, shows no value.
  if (!stored || type === 'e') return '';
  if (type === 's') return book.sharedTexts[Number(stored)] ?? '';
  if (type === 'b') return String(stored === '1');
  if (type !== 'n' || !Number.isFinite(Number(stored))) return stored;
  const kind = book.numberKinds[Number(style)] ?? 'plain';
  return numberText(Number(stored), kind, book.countsFrom1904);
}

/** 0 for A1, 27 for AB1. */
function columnOf(address: string): number {
  const letters = address.replace(/[^A-Z]/g, '').split('');
  return letters.reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

function readRows(book: Workbook, path: string): SheetRow[] {
  const { room } = book;
  const rows: SheetRow[] = [];
  let current: SheetRow = { row: 0, cells: [] };
  let cell: { column: number; type?: string; style?: string } = { column: -1 };

  const texts = textsOf('c', (stored) => {
    const text = cellText(book, stored, cell.type, cell.style);
    if (!text || cell.column < 0 || cell.column >= MAX_COLUMNS) return;
    const { cells } = current;
    if (cells.length === 0) {
      if (--room.rows < 0) throw tooManyRows();
      rows.push(current);
    }
    // Each empty cell before it counts too, as its comma would in a CSV file.
    room.characters -= text.length + Math.max(1, cell.column + 1 - cells.length);
    if (room.characters < 0) throw tooMuchText();
    while (cells.length < cell.column) cells.push('');
    cells[cell.column] = text;
  });

  book.parts.read(path, {
    // A row or cell that gives no address follows the one before it.
    open(tag, attributes) {
      const { r: address, t: type, s: style } = attributes;
      texts.open(tag, attributes);
      if (tag === 'c')
        cell = { column: address ? columnOf(address) : cell.column + 1, type, style };
      if (tag !== 'row') return;
      current = {
        row: /^\d{1,7}$/.test(address ?? '') ? Number(address) : current.row + 1,
        cells: [],
      };
      cell = { column: -1 };
    },
    close: texts.close,
  });
  return rows;
}

function readSheets(parts: WorkbookParts): Sheet[] {
  const main = parts.linksOf('').find(({ type }) => type === 'officeDocument');
  if (!main) throw unreadable();
  const links = parts.linksOf(main.path);
  const room = { rows: MAX_FILLED_ROWS, characters: MAX_IMPORT_BYTES };
  const book: Workbook = { parts, sharedTexts: [], numberKinds: [], countsFrom1904: false, room };
  const pathOf = (wanted: string) => links.find(({ type }) => type === wanted)?.path;
  const [stylesPath, textsPath] = [pathOf('styles'), pathOf('sharedStrings')];
  if (stylesPath) book.numberKinds = readNumberKinds(parts, stylesPath);
  if (textsPath)
    parts.read(
      textsPath,
      textsOf('si', (text) => book.sharedTexts.push(text)),
    );

  const sheetPaths = new Map(links.map(({ id, path }) => [id, path]));
  const names = new Map<string, string>();
  parts.read(main.path, {
    open(tag, attributes) {
      if (tag === 'workbookPr') book.countsFrom1904 = /^(1|true)$/.test(attributes.date1904 ?? '');
      if (tag !== 'sheet') return;
      const [, id] = Object.entries(attributes).find(([name]) => name.endsWith(':id')) ?? [];
      const path = sheetPaths.get(id ?? '');
      if (!path) throw unreadable();
      names.set(path, tidy(attributes.name ?? ''));
    },
  });
  return [...names].map(([path, name]) => ({ name, rows: readRows(book, path) }));
}

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.subarray(0, 4).toString('latin1') === 'PK\x03\x04';
}

/** An .xlsx file's cells as text. Time and memory follow what the cells hold, not where they stand. */
export function readWorkbook(bytes: Buffer): Sheet[] {
  try {
    return readSheets(new WorkbookParts(bytes));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
