// Logs in the shapes that trackers, watches, forms and diaries give them. The rows are made up.
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readRideLog } from './log.ts';

const read = (lines, options = {}) =>
  readRideLog(Buffer.isBuffer(lines) ? lines : Buffer.from([lines].flat().join('\n')), {
    today: '2027-01-06',
    ...options,
  });
/** One row for each cell, each on a day of its own. */
const column = (heading, cells, options?) =>
  read(
    [`Date;Horse;${heading}`, ...cells.map((cell, n) => `2026-03-${10 + 2 * n};Moss;${cell}`)],
    options,
  );
const roles = ({ columns }) => Object.fromEntries(columns.map(({ name, role }) => [name, role]));

describe('headings', () => {
  const TRACKER = [
    'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Max Heart Rate,Activity Gear,Elapsed Time,Moving Time',
    '7,"Oct 3, 2026, 5:10:09 PM",Round the lake,Workout,"Calm\nall the way",3605,140,Moss,3605.0,3300.0',
    '8,"Oct 5, 2026, 8:00:00 AM",Poles,Workout,,1500,122,Moss,1500.0,1420.0',
  ];

  it("reads a tracker's words and its seconds", () => {
    expect(read(TRACKER)).toMatchObject({
      rides: [
        { rideDate: '2026-10-03', title: 'Round the lake', minutes: 60, note: 'Calm\nall the way' },
        { rideDate: '2026-10-05', title: 'Poles', minutes: 25, note: '', horseName: null },
      ],
      columnQuestion: false,
    });
  });

  it('takes the word of the rider over its own', () => {
    const columns = {
      'Activity Gear': 'horse',
      'Moving Time': 'seconds',
      'Elapsed Time': 'ignore',
      'Elapsed Time (2)': 'ignore',
    };
    expect(read(TRACKER, { columns }).rides[0]).toMatchObject({ horseName: 'Moss', minutes: 55 });
  });

  it("reads a form's questions, and prefers the ride's date to the answer's", () => {
    const log = read([
      'Timestamp,Rider name,Which horse?,When was the ride? (date),How long did you ride?,How did it go?,Anything to remember?',
      '10/14/2026 9:04:11,A rider,Moss,10/13/2026,40,Slow to warm up today,Wider turns',
    ]);
    expect(roles(log)).toMatchObject({ 'Rider name': 'ignore', Timestamp: 'ignore' });
    expect(log.rides).toMatchObject([
      {
        rideDate: '2026-10-13',
        horseName: 'Moss',
        minutes: 40,
        note: 'Slow to warm up today\nWider turns',
      },
    ]);
  });

  it('reads German in Windows-1252', () => {
    const file = Buffer.from(
      'Datum;Pferd;Dauer;Notizen\n3. März 2026;Größe;45;Schön, ruhig',
      'latin1',
    );
    expect(read(file).rides).toMatchObject([
      { rideDate: '2026-03-03', horseName: 'Größe', minutes: 45, note: 'Schön, ruhig' },
    ]);
  });

  it.each([
    [
      'unknown words',
      ['乗馬記録', '日付,馬,時間', '2026年9月13日,さくら,45'],
      ['日付', '馬', '時間'],
    ],
    ['no headings', ['Min logg', '2026-09-13;さくら;45'], ['A', 'B', 'C']],
  ])('asks about a table with %s, and reads it once told', (_name, lines, names) => {
    const asked = read(lines);
    expect(asked.columnQuestion).toBe(true);
    expect(asked.columns).toEqual([
      { name: names[0], role: 'date', samples: [expect.stringContaining('2026')] },
      { name: names[1], role: 'ignore', samples: ['さくら'] },
      { name: names[2], role: 'ignore', samples: ['45'] },
    ]);
    expect(read(lines, { columns: { [names[1]]: 'horse', [names[2]]: 'minutes' } })).toMatchObject({
      columnQuestion: false,
      rides: [{ rideDate: '2026-09-13', horseName: 'さくら', minutes: 45 }],
    });
  });

  it('is not misled by a title or a note that speaks of dates', () => {
    const log = read([
      'Rides to date',
      'When,Notes',
      '2026-03-14,Date',
      '2026-03-15,vet date moved',
    ]);
    expect(log.rides.map(({ note }) => note)).toEqual(['Date', 'vet date moved']);
  });
});

it.each([
  ['Time', ['0:45', '1:30'], [45, 90]],
  ['Time', ['1:00', '2:15'], [60, 135]],
  ['Time', ['00:45:12', '01:02:40'], [45, 63]],
  ['Time', ['45:12', '8:30'], [45, 9]],
  ['Ride time', ['4:10', '6:45', '18:32'], [250, 405, 1112]],
  ['Time', ['9:30', '1:30'], [null, null]],
  ['Time', ['16.30', '17.15'], [null, null]],
  ['Time', ['2:00 PM'], [null]],
  ['Duration', ['2712', '300'], [45, 5]],
  ['Duration', ['2,712', '1\u00a0800', '900'], [45, 30, 15]],
  ['Duration', ['2.712', '3.600'], ['no_unit', 'no_unit']],
  ['Duration', ['0.750', '1.500'], [45, 90]],
  ['Duration', ['0.75', '2'], [45, 120]],
  ['Duration', ['45', '60', '1.5', '2700', '30'], [45, 60, 30, 'no_unit', 'no_unit']],
  ['Start;End', ['16:00;16:45', '11:30;1:00', '23:40;0:25', '4:00;4:45 pm'], [45, 90, 45, 45]],
  ['Time;Finish time', ['9.15;10.00', '0930;1030', '4pm;5:10pm'], [45, 60, 70]],
  ['startTime;endTime', ['2026-03-10T23:50:00Z;2026-03-11T00:20:00Z'], [30]],
  ['Start;End', ['17:00;16:00'], ['bad_duration']],
  ['Start;End;Minutes', ['16:00;17:00;40'], [40]],
  ['Time', ['1600', '930'], [null, null]],
  ['Time', ['1500', '1800'], [25, 30]],
  ['Hours', ['0.45', '1.30', '1'], [45, 90, 60]],
  ['Hours', ['0.75', '1.3'], [45, 78]],
  ['Duration', ['1/2 hr', '1 1/2 hours', '1½ h', "45'", 'PT1H5M'], [30, 90, 90, 45, 65]],
  ['Walk (min);Trot (min);Total (min)', ['20;15;45'], [45]],
  ['Trot (min);Elapsed time (s)', ['15;2700'], [45]],
  ['Start;End;Canter (min)', ['16:00;17:00;10'], [60]],
  ['Warm-up minutes;Work minutes;Cool-down minutes', ['10;30;10'], [50]],
  ['Time;Total time', ['45;45', '30;75'], [45, 30]],
  ['Lesson time (min);Total minutes', ['45;45', '30;75'], [45, 30]],
  ['Time;Total minutes', ['16:00;30', '17:00;45'], [30, 45]],
  ['Minutes;Feed;Tomorrow', ['45;Hay;Day off', '30;Grain;Hack'], [45, 30]],
  ['Hours;Total hours', ['1;1', '1;2'], [60, 60]],
  ['Test;Ride time', ['First 1;9:42', 'First 2;14:16'], [null, null]],
  ['Ride time', ['9:42 AM'], [null]],
  ['1st barrel time;Final time', ['4.12;17.482'], [null]],
])('reads the whole of %s %j as %j', (heading, cells, minutes) => {
  const { rides, problems } = column(heading, cells);
  expect([...rides.map((ride) => ride.minutes), ...problems.map(({ code }) => code)]).toEqual(
    minutes,
  );
});

it("reads a workbook's times of day and stopwatch times", async () => {
  const at = (time) => ({ value: new Date(`2026-03-14T${time}Z`), format: 'dd/mm/yyyy hh:mm' });
  const file = await writeWorkbook([
    ['Start', 'End', 'Run time'],
    [at('16:00:00'), at('16:45:00'), { value: 17.482 / 86_400, format: 'mm:ss.000' }],
  ]).toBuffer();
  expect(read(file).rides).toMatchObject([
    { rideDate: '2026-03-14', minutes: 45, result: { value: 17.482 } },
  ]);
});

it('carries a date down to the next horse, but not to a total', () => {
  const log = read(['Date,Horse,Minutes', '2026-09-13,Moss,45', ',Fern,30', ',,75']);
  expect(log.rides).toMatchObject([
    {},
    { rideDate: '2026-09-13', horseName: 'Fern', dateCarried: true },
  ]);
  expect(log.problems).toMatchObject([{ row: 4, code: 'no_date' }]);
});

it('makes no horse of a total, a dash or a ditto mark, and carries one down merged cells', () => {
  const log = read([
    'Date,Horse,Class,Minutes',
    '2026-09-13,Moss,Open,45',
    ',,Youth,5',
    '2026-09-14,"""",same,30',
    ',September total,,80',
    '2026-10-01,-,,30',
  ]);
  expect(log.rides.map(({ horseName }) => horseName)).toEqual(['Moss', 'Moss', 'Moss', null]);
  expect(log.problems).toMatchObject([{ row: 5, code: 'no_date' }]);
});

it("finds the rider's horses under any heading", () => {
  const disciplines = new Map([['moss', undefined]]);
  for (const heading of ['Name', 'Gear']) {
    const { rides } = read([`Date,${heading}`, '2026-09-13,Moss'], { disciplines });
    expect(rides).toMatchObject([{ horseName: 'Moss', title: null }]);
  }
});

it("makes no show of a horse's level and the rider's own mark", () => {
  expect(column('Level;Score', ['First;7']).rides).toMatchObject([{ type: null, title: null }]);
});

it('does not take 4 out of 10 for 4 out of 5', () => {
  const rides = [...column('Rating', ['4', '8']).rides, ...column('Rating (1-10)', ['4']).rides];
  expect(rides.map(({ feel }) => feel)).toEqual([null, null, null]);
});

it.each([
  [['26-09-13', '26-09-14', '26-09-28'], '2026-09-13'],
  [['26-09-24', '26-09-25', '26-09-26'], '2024-09-26'],
])('finds the year in %j', (dates, first) => {
  expect(read(['Date', ...dates]).rides[0].rideDate).toBe(first);
});

it('reads Cyrillic as Windows saves it, and asks about a table of which it knows only the date', () => {
  const russian = read(iconv.encode('Дата;Лошадь\n2026-09-13;Звезда', 'windows-1251'));
  expect(russian.columns[1]).toMatchObject({ name: 'Лошадь', samples: ['Звезда'] });
  expect(read(['Data;Koń;Czas', '2026-09-13;Łatka;45']).columnQuestion).toBe(true);
});

describe('results', () => {
  const discipline = 'barrel_racing';

  it('reads runs, with their placing, penalty and no-time', () => {
    const { rides } = column('Event;Arena;Time;Place;Winning time', [
      'Open 4D;Expo;16.204;2nd 2D;15.6',
      'Rodeo;;NT;;',
      'Youth;;15,9+5;;',
    ]);
    expect(rides).toMatchObject([
      { type: 'show', title: 'Open 4D', note: '', minutes: null },
      { type: 'show', title: 'Rodeo', note: '' },
      { type: 'show', title: 'Youth', note: '' },
    ]);
    expect(rides.map(({ result }) => result)).toEqual([
      { discipline, value: 16.204, venue: 'Expo', placing: 2, division: 2, winningSec: 15.6 },
      { discipline, value: null, noTime: true },
      { discipline, value: 15.9, penaltySec: 5 },
    ]);
  });

  it.each([
    ['1D Time;Our Time', '15.102;16.204', { value: 16.204, winningSec: 15.102 }],
    ['Time;Knocked', '16.204;2', { value: 16.204, penaltySec: 10 }],
    ['Time;Penalty', '16.204;yes', { value: 16.204, penaltySec: 5 }],
    ['Total time;Penalty', '21.204;5', { value: 16.204, penaltySec: 5 }],
    ['Run time', '916.004', { value: null, noTime: true }],
    ['Time;Result', '16.204;3D 2nd', { value: 16.204, placing: 2, division: 3 }],
  ])('reads a run under %s', (heading, cell, result) => {
    expect(column(heading, [cell]).rides[0].result).toEqual({ discipline, ...result });
  });

  it.each([
    ['Show name;Level;Test;Points;Percentage', 'Classic;First;3;245.5;68.194', 'First 3', 68.194],
    ['Show;Class;Test;Score;%', 'Classic;12;Intro A;98;61.25', 'Intro A', 61.25],
    ['Concurso;Prueba;Porcentaje', 'Classic;San Jorge;68,5', 'San Jorge', 68.5],
  ])('finds the test and its percentage under %s', (heading, cell, title, value) => {
    const { rides } = column(heading, [cell], { disciplines: new Map([['moss', 'dressage']]) });
    expect(rides).toMatchObject([
      { title, result: { value }, note: expect.stringContaining('Classic') },
    ]);
  });

  it.each([
    [discipline, 'Event;Time;Place', 'Keyhole;8.504;1', null],
    [discipline, 'Event;Time;Place', 'Poles;22.504;1', null],
    ['hunters', 'Class;Time;Place', '1.00m Jump-off;31.2;1', null],
    ['dressage', 'XC Time;Final Score', '0.4;36.9', null],
    ['reining', 'Score', '70 1/2', { discipline: 'reining', value: 70.5 }],
    ['dressage', 'Score', '68.5', { discipline: 'dressage', value: 68.5 }],
    ['reining', 'Score', '71.5', { discipline: 'reining', value: 71.5 }],
    ['hunters', 'Result', '2nd', { discipline: 'hunters', value: null, placing: 2 }],
    [discipline, 'Result', '17.2', { discipline, value: 17.2 }],
    [undefined, 'Score', '68.5%', { discipline: 'dressage', value: 68.5 }],
    [undefined, 'Score', '68.5', null],
    ['dressage', 'Score', '8', null],
    [discipline, 'Score', '72', null],
    ['dressage', 'Discipline;Score', 'Show jumping;4', null],
    ['hunters', 'Time;Place', '62.35;', null],
  ])('for a horse in %s, reads %s %s as %j', (ofHorse, heading, cell, result) => {
    const [ride] = column(heading, [cell], { disciplines: new Map([['moss', ofHorse]]) }).rides;
    expect(ride.result).toEqual(result);
    expect(!!ride.note).toBe(!result);
  });
});

describe('rows that are not rides', () => {
  it('sorts a diary into rides, rest, care and plans', () => {
    const log = read([
      'Date,Horse,Type,Time,Cost,Venue',
      '2026-09-13,Moss,Jump lesson,0:45',
      '2026-09-15,Moss,Day off',
      '2026-09-16,Moss,Farrier,,"$1,120.50"',
      '2026-09-17,,Vet check',
      '2027-01-06,Moss,Hack,1:30',
      '2027-01-07,Moss,Show,,,Expo',
      '2027-02-01,Moss,Teeth',
    ]);
    expect(log).toMatchObject({
      rides: [
        { type: 'lesson', title: 'Jump lesson', minutes: 45 },
        { type: 'trail', title: null, minutes: 90 },
      ],
      care: [
        { type: 'farrier', title: null, status: 'done', cost: 1120.5, note: '' },
        { type: 'dental', title: 'Teeth', status: 'booked' },
      ],
      plans: [{ planDate: '2027-01-07', type: 'show', venue: 'Expo' }],
      skipped: [
        { row: 3, reason: 'rest' },
        { row: 5, reason: 'no_horse' },
      ],
    });
  });

  const WATCH = [
    'Activity Type,Date,Title,Calories,Time,Moving Time',
    'Horseback Riding,2026-09-12 15:02:23,Hack,312,00:45:12,00:45:00',
    'Trail Running,2026-09-14 07:02:23,Hills,--,00:28:12,00:28:00',
    'Walk,2026-09-15 07:02:23,In hand,--,00:20:00,00:20:00',
  ];

  it("leaves out a watch's other sports, unless the rider wants them", () => {
    expect(read(WATCH)).toMatchObject({
      rides: [{ title: 'Hack', minutes: 45, note: '' }],
      skipped: [{ reason: 'other_sport', value: 'Trail Running' }, { value: 'Walk' }],
      types: [{ imported: true }, { imported: false }, { name: 'Walk', rows: 1, imported: false }],
    });
    const { rides } = read(WATCH, { types: { Walk: true, 'Horseback Riding': false } });
    expect(rides.map(({ title }) => title)).toEqual(['In hand']);
  });

  it.each([
    ['Type,Energy (kcal)', ['Equestrian Sports', 'Core Training', 'Squash', 'Other']],
    ['Tipo de actividad,Calorías', ['Hípica', 'Carrera', 'Remo']],
    [
      'workoutActivityType',
      ['HKWorkoutActivityTypeEquestrianSports', 'HKWorkoutActivityTypeSquash'],
    ],
  ])('takes only the riding from a watch that has a word for it: %s', (heading, types) => {
    const log = read([`Date,${heading}`, ...types.map((type) => `2026-09-13,${type}`)]);
    expect(log.rides).toMatchObject([{ row: 2, title: null }]);
    expect(log.skipped).toHaveLength(types.length - 1);
  });

  it.each([
    ['Type', ['No ride - rain', 'Rest (sore)', "Didn't ride", 'Groomed only'], 'rest'],
    ['Work', ['Day off'], 'rest'],
    ['Exercise', ['Day off'], 'rest'],
    ['Type', ['Lesson cancelled', 'Rained out'], 'not_ridden'],
    ['Minutes;Status', ['45;Cancelled'], 'not_ridden'],
    ['Rode?', ['No'], 'not_ridden'],
  ])('makes no ride of %s %j', (heading, cells, reason) => {
    expect(column(heading, cells).skipped).toMatchObject(cells.map(() => ({ reason })));
  });

  it('keeps the plan, the care and the groundwork that say "No" under "Ridden?"', () => {
    const rows = ['2026-09-13,Farrier', '2026-09-14,Lunge', '2027-02-01,Show'];
    const log = read(['Date,Type,Horse,Ridden?', ...rows.map((row) => `${row},Moss,No`)]);
    expect(log).toMatchObject({ care: [{}], rides: [{}], plans: [{}] });
  });

  it("makes no rides of the archive's sheets of care and plans", () => {
    const id = '5f0c6c1e-52f5-4f0e-9d0c-0d5a3f1b7a11';
    const care = ['saddle_fit', 'other'].map((type) => `2026-09-13,Moss,${type},done,80,${id}`);
    expect(read(['Date,Horse,Type,Status,Cost,Railside ID', ...care])).toMatchObject({
      rides: [],
      care: [{ type: 'saddle_fit', cost: 80 }, { type: 'other' }],
    });
    const plans = ['2026-09-13', '2027-09-13'].map((date) => `${date},show,planned`);
    expect(read(['Date,Type,Status', ...plans])).toMatchObject({ rides: [], plans: [{}] });
  });

  it('reads a list of bills as care', () => {
    expect(
      column('Service;Cost', ['Spring shots;210', 'Reset fronts;120', 'Board;800']),
    ).toMatchObject({
      rides: [],
      care: [{ type: 'vaccination' }, { type: 'farrier' }, { type: 'other', cost: 800 }],
    });
  });

  it('takes a run or a swim beside a horse for the horse', () => {
    expect(column('Type', ['Run', 'Swimming', 'Walk']).rides).toHaveLength(3);
  });

  it('passes over the blank days of a diary that prints every date', () => {
    const days = ['45,', ',', ',rest', '30,rest', ','].map((rest, n) => `2026-09-1${n},${rest}`);
    const log = read(['Date,Minutes,Notes', ...days]);
    expect(log.rides.map(({ minutes }) => minutes)).toEqual([45, 30]);
    expect(log.skipped.map(({ reason }) => reason)).toEqual(['empty_day', 'rest', 'empty_day']);
  });
});
