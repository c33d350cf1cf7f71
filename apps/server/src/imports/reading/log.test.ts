import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import {
  rawWorkbook,
  sharedNoteWorkbook,
  strayCellWorkbook,
  textRow,
} from '../../testing/rideLogs.ts';
import { readRideLog } from './log.ts';

const read = async (text, order?) =>
  readRideLog(Buffer.from(text), { dateOrder: order, today: '2027-01-06' });
const column = async (label, cell) => {
  const { rides, problems } = await read(`Date;${label}\n2026-03-14;${cell}`);
  return problems[0]?.code ?? rides[0].minutes;
};
const dates = async (cells, order?) => {
  const { rides, problems } = await read(
    `Date;Horse\n${cells.map((cell) => `${cell};J`).join('\n')}`,
    order,
  );
  return [...rides.map((ride) => ride.rideDate), ...problems.map((problem) => problem.code)];
};

const CLEAN =
  'Date,Horse,Type,Minutes,Notes\n2026-03-14,Canción,Trail,45,"Windy, ‘fresh’"\n2026-03-02,Juniper,Lesson,60,\n';
const RIDES = [
  {
    rideDate: '2026-03-14',
    horseName: 'Canción',
    type: 'trail',
    minutes: 45,
    note: 'Windy, ‘fresh’',
  },
  { rideDate: '2026-03-02', horseName: 'Juniper', type: 'lesson', minutes: 60, note: '' },
];

describe('the same log, however it is saved', () => {
  it.each([
    ['as it is', CLEAN],
    ['with a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['as UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
    ['as Windows-1252', Buffer.from(CLEAN.replace('‘', '\x91').replace('’', '\x92'), 'latin1')],
    [
      'with tabs and empty cells',
      'Date\tFeel\tHorse\tType\tMinutes\tNotes\n2026-03-14\t\tCanción\tTrail\t45\tWindy, ‘fresh’\n2026-03-02\t\tJuniper\tLesson\t60',
    ],
    ['with spaces after commas', CLEAN.replace(/,(?! )/g, ', ')],
    ['with an unquoted comma in a note', CLEAN.replaceAll('"', '')],
    [
      'with quoted semicolons',
      '"Date";"Horse";"Type";"Minutes";"Notes"\n"2026-03-14";"Canción";"Trail";"45";"Windy, ‘fresh’"\n"2026-03-02";"Juniper";"Lesson";"60";""',
    ],
    [
      'in Spanish, with titles, gaps, a repeated header and a total',
      'sep=;\nMi diario, 2026\n\nNOTAS;Duración;tipo;CABALLO;Fecha\n;;;;\nWindy, ‘fresh’;45 min;paseo;Canción;14/03/2026\nNOTAS;Duración;tipo;CABALLO;Fecha\n;1h;clase;Juniper;02/03/2026\nTotal;105;;;\n',
    ],
  ])('%s', async (_name, file) => {
    expect(await read(file)).toMatchObject({ rides: RIDES, problems: [], dateQuestion: null });
  });

  it('as a workbook with date and time cells, and a sheet for each horse', async () => {
    const sheet = (name, date, type, minutes, note) => ({
      sheet: name,
      data: [
        ['My rides'],
        [],
        ['Date', 'Type', 'Duration', 'Notes'],
        [
          { value: new Date(date), format: 'dd/mm/yyyy' },
          type,
          { value: minutes / 1440, format: 'h:mm' },
          note,
        ],
      ],
    });
    const file = await writeWorkbook([
      sheet('Canción', '2026-03-14', 'Trail', 45, 'Windy, ‘fresh’'),
      sheet('Juniper', '2026-03-02', 'Lesson', 60, null),
    ]).toBuffer();
    expect(await read(file)).toMatchObject({ rides: RIDES, problems: [] });
  });
});

describe('text', () => {
  const plainRows = (count) => '2026-03-14,Juniper\n'.repeat(count);
  const encoders = {
    'UTF-8': (text) => Buffer.from(text),
    'UTF-8 with a mark': (text) => Buffer.from(`\uFEFF${text}`),
    'UTF-16': (text) => Buffer.from(text, 'utf16le'),
    'UTF-16, big-endian with a mark': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
    'Windows-1252': (text) => Buffer.from(text.replace('€', '\x80').replace('Œ', '\x8c'), 'latin1'),
  };
  describe.each(Object.entries(encoders))('in %s', (_name, encode) => {
    it.each([
      [0, 'Fürst Löwenherz schön, Größe'],
      [0, 'Œillet à 5 €'],
      [0, 'José'],
      [3000, 'Zoë'],
      [20_000, 'Zoë'],
    ])('after %d plain rows, reads %s', async (count, name) => {
      const { rides } = await read(encode(`Date,Horse\n${plainRows(count)}2026-03-15,"${name}"`));
      expect(rides.at(-1).horseName).toBe(name);
    });
  });
});

describe('a workbook', () => {
  it.each(['0.00%', '0.0%', '0.0 %;[Red]-0.0 %'])(
    'reads a cell formatted %s as a percentage',
    async (format) => {
      const row = (value) => ['2026-03-14', 'Dressage', { value, format }];
      const file = await writeWorkbook([
        ['Date', 'Discipline', 'Score'],
        row(0.685),
        row(0.57),
      ]).toBuffer();
      expect((await read(file)).rides.map(({ result }) => result.value)).toEqual([68.5, 57]);
    },
  );

  it('knows built-in formats, and a percent sign that is only text', async () => {
    const row = (style, score) =>
      `<row><c s="1"><v>46095.5</v></c><c t="str"><f>"Dres"&amp;"sage"</f><v>Dressage</v></c><c s="${style}"><v>${score}</v></c></row>`;
    const file = rawWorkbook({
      styles:
        '<numFmts><numFmt numFmtId="164" formatCode="0.0&quot;%&quot;"/><numFmt numFmtId="165" formatCode="[odd"/></numFmts>' +
        '<cellStyleXfs><xf numFmtId="9"/></cellStyleXfs>' +
        '<cellXfs><xf numFmtId="165"/><xf numFmtId="14"/><xf numFmtId="10"/><xf numFmtId="164"/></cellXfs>',
      rows: textRow('Date', 'Discipline', 'Score') + row(2, 0.685) + row(3, 68.5) + row(0, 68.5),
    });
    const ride = { rideDate: '2026-03-14', result: { discipline: 'dressage', value: 68.5 } };
    expect((await read(file)).rides).toMatchObject([ride, ride, ride]);
  });

  it("reads an old Mac's dates, styled text, and rows and cells with gaps", async () => {
    const file = rawWorkbook({
      settings: '<workbookPr date1904="1"/>',
      styles: '<cellXfs><xf/><xf numFmtId="14"/></cellXfs>',
      sharedTexts:
        '<si><t/></si><si><r><t xml:space="preserve">Very </t></r><r><t>good_x000D_day</t></r><rPh><t>guide</t></rPh></si>',
      rows: `${textRow('Date', 'Minutes', 'Notes')}<row r="7"><c r="A7" s="1"><v>44633</v></c><c r="C7" t="s"><v>1</v></c></row>`,
    });
    expect((await read(file)).rides).toMatchObject([
      { row: 7, rideDate: '2026-03-14', minutes: null, note: 'Very good\nday' },
    ]);
  });

  it('reads a cell that has both a value and its own text once', async () => {
    const both = (value, text) => `<c t="inlineStr"><v>${value}</v><is><t>${text}</t></is></c>`;
    const rows = `${textRow('Date', 'Minutes')}<row>${both(46095, '2026-03-14')}${both(4, 4)}</row>`;
    expect((await read(rawWorkbook({ rows }))).rides).toMatchObject([
      { rideDate: '2026-03-14', minutes: 4 },
    ]);
  });

  it('is not made huge by a stray cell', async () => {
    expect(await read(strayCellWorkbook())).toMatchObject({
      rides: [{ minutes: 45 }],
      problems: [],
    });
  });

  it('counts a shared note in every row that shows it', async () => {
    expect((await read(sharedNoteWorkbook(1900))).rides).toHaveLength(1900);
    await expect(read(sharedNoteWorkbook())).rejects.toMatchObject({
      code: 'import_too_much_text',
      details: { megabytes: 20 },
    });
  });
});

describe('dates', () => {
  it.each([
    '2026/3/14',
    '20260314',
    '2026-03-14T23:30:00-08:00',
    '14.03.2026',
    '3/14/26 4:30 PM',
    '14-Mar-26',
    'March 14th, 2026',
    'Sat 14 Mar 2026',
    'sábado, 14 de marzo de 2026',
    '46095',
  ])('reads %s', async (cell) => {
    expect(await dates([cell])).toEqual(['2026-03-14']);
  });

  it('takes the order from any date that proves it, or from the header', async () => {
    expect(await dates(['1/2/2026', '13/2/2026'])).toEqual(['2026-02-01', '2026-02-13']);
    expect(await dates(['1/2/2026', '2/13/2026'])).toEqual(['2026-01-02', '2026-02-13']);
    expect((await read('Date (dd/mm/yyyy)\n1/2/2026')).rides[0].rideDate).toBe('2026-02-01');
  });

  it('asks only where day and month could be swapped', async () => {
    expect(await dates(['2/2/2026'])).toEqual(['2026-02-02']);
    expect(await dates(['1/2/2026'], 'mdy')).toEqual(['2026-01-02']);
    expect(await dates(['13/2/2026', '2/13/2026', '1/2/2026'])).toEqual([
      '2026-02-13',
      '2026-02-13',
      'ambiguous_date',
    ]);
    expect((await read('Date\n1/2/2026')).dateQuestion).toEqual({
      value: '1/2/2026',
      dmy: '2026-02-01',
      mdy: '2026-01-02',
    });
  });

  it('names what is wrong with the rest', async () => {
    expect(await dates(['2026-02-30', 'soon', 'March 2026', '14 March', ''])).toEqual([
      'bad_date',
      'bad_date',
      'bad_date',
      'no_year',
      'no_date',
    ]);
  });
});

it.each([
  ['Minutes', '45.0', 45],
  ['Minutes', '4.50E+01', 45],
  ['Minutes', '４５．０', 45],
  ['Minutes', '', null],
  ['Minutes', '1440', 1440],
  ['Minutes', '1441', 'bad_duration'],
  ['Minutes', '-5', 'bad_duration'],
  ['Minutes', '1,200', 'bad_duration'],
  ['Duration', '1:30', 90],
  ['Duration', '0:45:00', 45],
  ['Duration', '45:00', 45],
  ['Duration', '1h30', 90],
  ['Duration', '1 hour and 5 mins', 65],
  ['Duration', '1,5 h', 90],
  ['Duration', '1.5', 90],
  ['Duration', '2', 'no_unit'],
  ['Duration', 'a while', 'bad_duration'],
  ['Duration (hours)', '1.5', 90],
  ['Ride time (in hrs)', '6', 360],
  ['Duration', '480', 480],
  ['Elapsed time', '1200', 20],
  ['Elapsed time', '540', 'no_unit'],
  ['Duration (s)', '300', 5],
  ['duration_seconds', '2,712', 45],
  ['Duration', '16:00-16:45', 45],
  ['Length (km)', '12', null],
  ['Time (min)', '3', 3],
  ['Time (h:mm)', '1:30', 90],
  ['Time (UTC)', '16:30', null],
  ['Time', '0900', null],
  ['Time', '45', 45],
  ['Time', '16:30', null],
  ['Hours;Minutes', '1;30', 90],
  ['Hours;Minutes', '1.5;90', 90],
])('reads %s of "%s" as %s', async (label, cell, minutes) => {
  expect(await column(label, cell)).toBe(minutes);
});

it.each([
  ['Dressage', '0.685', 68.5],
  ['Dressage', '0,57', 57],
  ['Dressage', '68.5 %', 68.5],
  ['Dressage', '0', 0],
  ['Reining', '0.5', 0.5],
])('reads a %s score of "%s" as %d', async (discipline, cell, value) => {
  const { rides } = await read(`Date;Discipline;Score\n2026-03-14;${discipline};${cell}`);
  expect(rides[0].result.value).toBe(value);
});

it("cleans a horse's name of what cannot be seen", async () => {
  const { rides } = await read(
    'Date,Horse\n2026-03-14,"\u202EJuni\u200Bper\nMoon"\n2026-03-15,\u200B',
  );
  expect(rides.map(({ horseName }) => horseName)).toEqual(['Juniper Moon', null]);
});

it('keeps what fits no field, and says which columns it left', async () => {
  const log = await read('Day,Date,Type,Feel,Weather\nSat,2026-03-14,Beach gallop,great,dry');
  expect(log.rides).toMatchObject([{ type: null, title: 'Beach gallop', note: 'Feel: great' }]);
  expect(log.notedColumns).toEqual(['Feel']);
  expect(log.ignoredColumns).toEqual(['Day', 'Weather']);
});

it('names each bad row by its place in the file, and reads the others', async () => {
  const log = await read(
    `Log\n\nDate,Notes,Horse\n2026-03-14,"two\nlines",J\nnever,,J\n2026-03-15,a,b,J\n2026-03-16,,${'x'.repeat(41)}\n2026-03-17,"open,J\n2026-03-18,"then" good,J`,
  );
  expect(log.rides).toMatchObject([{ row: 4, note: 'two\nlines' }]);
  expect(log.problems.map(({ row, code }) => [row, code])).toEqual([
    [5, 'bad_date'],
    [6, 'extra_cells'],
    [7, 'long_horse_name'],
    [8, 'open_quote'],
  ]);
  expect(log.problems[0].message).toBe('Row 5: "never" is not a date. Write it like 2026-01-31.');
});

it.each([
  ['an empty file', '', 'import_no_header'],
  ['a table with no dates', 'Horse,Minutes\nJuniper,45', 'import_no_header'],
  ['a quote that never closes', 'Date,Notes\n2026-03-14,"open\n2026-03-15,', 'import_open_quote'],
  ['a picture', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'import_unreadable'],
  ['a cut-off workbook', 'PK\x03\x04 and no more', 'import_unreadable'],
  [
    'a workbook that unpacks hugely',
    zipSync({ 'xl/a.xml': new Uint8Array(61e6) }, { level: 1 }),
    'import_too_many_rows',
  ],
  ['50,001 rows', `Date\n${'2026-03-14\n'.repeat(50_001)}`, 'import_too_many_rows'],
])('refuses %s', async (_name, file, code) => {
  await expect(read(file)).rejects.toMatchObject({ code });
});
