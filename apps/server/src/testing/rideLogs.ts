// Ride logs and journals that strain the import and export, for tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { MAX_IMPORT_ROWS, importsApi } from '@railside/domain/imports';
import { RECORD_LIMITS, shiftDate } from '@railside/domain/records';
import { strToU8, zipSync } from 'fflate';
import type { Client } from './client.ts';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';

const links = (...targets: [type: string, path: string][]): string =>
  `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${targets
    .map(
      ([type, path]) =>
        `<Relationship Id="${type}" Type="${RELATIONSHIPS}/${type}" Target="${path}"/>`,
    )
    .join('')}</Relationships>`;

type RawParts = Partial<Record<'rows' | 'sharedTexts' | 'styles' | 'settings', string>>;

/** A one-sheet workbook from the XML inside each of its parts, for shapes that no writer makes. */
export function rawWorkbook({
  rows = '',
  sharedTexts = '',
  styles = '',
  settings = '',
}: RawParts): Buffer {
  const parts = {
    '_rels/.rels': links(['officeDocument', 'xl/workbook.xml']),
    'xl/_rels/workbook.xml.rels': links(
      ['worksheet', 'worksheets/sheet1.xml'],
      ['sharedStrings', 'sharedStrings.xml'],
      ['styles', '/xl/styles.xml'],
    ),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONSHIPS}">${settings}<sheets><sheet name="Sheet1" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
    'xl/worksheets/sheet1.xml': `<worksheet ${MAIN}><sheetData>${rows}</sheetData></worksheet>`,
    'xl/sharedStrings.xml': `<sst ${MAIN}>${sharedTexts}</sst>`,
    'xl/styles.xml': `<styleSheet ${MAIN}>${styles}</styleSheet>`,
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))),
  );
}

export const textRow = (...cells: string[]): string =>
  `<row>${cells.map((cell) => `<c t="inlineStr"><is><t>${cell}</t></is></c>`).join('')}</row>`;

const TYPES = ['Schooling', 'Trail', 'Lesson', 'Groundwork'];

/** An ordinary CSV log, three rides a day. */
export function rideLogOf(rides: number): string {
  const rows = Array.from({ length: rides }, (_, n) => {
    const date = shiftDate('2026-12-31', -Math.floor(n / 3), 'day');
    return `${date},Horse ${n % 3},${TYPES[n % TYPES.length]},${20 + (n % 60)},"Ride ${n}, más suave on the left rein"`;
  });
  return ['Date,Horse,Type,Minutes,Notes', ...rows].join('\r\n');
}

const LONG_NOTE = 'Steady in the contact, "late" behind. '
  .repeat(300)
  .slice(0, RECORD_LIMITS.note - 20);

/** A small file whose rows all show one long note: half a gigabyte of text in all. */
export function sharedNoteWorkbook(rides = MAX_IMPORT_ROWS): Buffer {
  return rawWorkbook({
    sharedTexts: `<si><t>${LONG_NOTE}</t></si>`,
    rows:
      textRow('Date', 'Notes') +
      '<row><c><v>46095</v></c><c t="s"><v>0</v></c></row>'.repeat(rides),
  });
}

/** One ride, and a stray cell in the last corner of the sheet. */
export function strayCellWorkbook(): Buffer {
  const stray = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  return rawWorkbook({ rows: textRow('Date', 'Minutes') + textRow('2026-03-14', '45') + stray });
}

/** The most rides with such notes that one import takes, with a margin. */
const LONG_RIDES_A_FILE = 1500;

/** Fills a rider's journal with rides whose notes are nearly as long as a note can be, three a day. */
export async function addLongRides(rider: Client, rides: number): Promise<void> {
  const note = `${LONG_NOTE.replaceAll('"', '""')} ${randomUUID().slice(0, 8)}`;
  for (let start = 0; start < rides; start += LONG_RIDES_A_FILE) {
    const rows = Array.from({ length: Math.min(LONG_RIDES_A_FILE, rides - start) }, (_, n) => {
      return `${shiftDate('2000-01-01', Math.floor((start + n) / 3), 'day')},Juniper,"${note}"`;
    });
    const file = ['Date,Horse,Notes', ...rows].join('\n');
    await rider.call(importsApi.importRides, { query: { limit: 0 }, file });
  }
}
