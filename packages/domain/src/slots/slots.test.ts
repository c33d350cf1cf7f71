import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../core/index.ts';
import { availabilitySchema, minuteOfDay, wallTime, type Availability } from '../lessons/index.ts';
import { freeSlots, type SlotSearch } from './index.ts';

const NOW = Date.parse('2027-01-01T00:00:00Z');

function hours(timezone: string, startTime: string, endTime: string): Availability {
  const slots = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, startTime, endTime }));
  return { timezone, slots, noticeMin: 0, gapMin: 0, daysOff: [] };
}

/** The free starts in the 24 hours from `from`, as UTC times of day. */
function day(availability: Availability, from: string, more: Partial<SlotSearch> = {}): string {
  const range = { from: Date.parse(from), to: Date.parse(from) + DAY };
  const search = { availability, range, now: NOW, durationMin: 30 };
  return freeSlots({ ...search, providerBusy: [], riderBusy: [], ...more })
    .map((start) => new Date(start).toISOString().slice(11, 16))
    .join(' ');
}

describe('free slots', () => {
  const morning = hours('UTC', '09:10', '10:30');

  it('start every 15 minutes from the window’s start, and end inside it', () => {
    expect(day(morning, '2027-02-01')).toBe('09:10 09:25 09:40 09:55');
    expect(day(morning, '2027-02-01', { durationMin: 45 })).toBe('09:10 09:25 09:40');
  });

  it('take weekday 0 as Sunday on the provider’s clock', () => {
    const slots = [{ weekday: 0, startTime: '08:00', endTime: '08:30' }];
    const sunday = { ...hours('Pacific/Auckland', '00:00', '24:00'), slots };
    expect(day(sunday, '2027-01-09')).toBe('19:00');
    expect(day(sunday, '2027-01-10')).toBe('');
  });

  it('keep the notice, days off and the 12-month horizon', () => {
    expect(day({ ...morning, noticeMin: 580 }, '2027-01-01')).toBe('09:40 09:55');
    expect(day({ ...morning, daysOff: ['2027-02-01'] }, '2027-02-01')).toBe('');
    expect(day(hours('UTC', '00:00', '02:00'), '2028-01-01')).toBe('00:00');
  });

  it('keep the gap around the provider’s lessons, but not around the rider’s', () => {
    const busy = [{ from: Date.parse('2027-02-01T10:00Z'), to: Date.parse('2027-02-01T10:30Z') }];
    const gapped = { ...hours('UTC', '09:00', '11:30'), gapMin: 15 };
    expect(day(gapped, '2027-02-01', { providerBusy: busy })).toBe('09:00 09:15 10:45 11:00');
    expect(day(gapped, '2027-02-01', { riderBusy: busy })).toBe(
      '09:00 09:15 09:30 10:30 10:45 11:00',
    );
  });

  it.each([
    ['skip', 'America/Denver', '01:30', '03:30', '2027-03-14', '08:30 08:45 09:00'],
    ['repeat', 'America/Denver', '01:30', '02:30', '2027-11-07', '07:30 07:45 09:00'],
    ['skip', 'Australia/Sydney', '01:30', '03:30', '2027-10-02', '15:30 15:45 16:00'],
    ['repeat', 'Australia/Adelaide', '02:30', '03:30', '2027-04-03', '16:00 16:15 17:30'],
    ['skip', 'Australia/Lord_Howe', '01:45', '03:00', '2027-10-02', '15:15 15:30'],
    ['keep', 'Asia/Kathmandu', '09:00', '09:45', '2027-06-01', '03:15 03:30'],
  ])('where clocks %s, in %s', (_, zone, opens, closes, from, expected) => {
    expect(day(hours(zone, opens, closes), from)).toBe(expected);
  });

  it('never run past closing time because the clocks jumped', () => {
    expect(day(hours('America/Denver', '01:00', '02:30'), '2027-03-14')).toBe('08:00 08:15 08:30');
  });

  it('match a reading of the zone’s clock at every quarter hour around its changes', () => {
    const changes = [
      ['America/Denver', '2027-03-14', '2027-11-07'],
      ['Europe/London', '2027-03-28', '2027-10-31'],
      ['America/St_Johns', '2027-03-14', '2027-11-07'],
      ['America/Santiago', '2027-04-04', '2027-09-05'],
      ['America/Havana', '2027-03-14', '2027-11-07'],
      ['Australia/Lord_Howe', '2027-04-04', '2027-10-03'],
      ['Pacific/Chatham', '2027-04-04', '2027-09-26'],
      ['Asia/Kolkata', '2027-03-28'],
    ].flatMap(([timeZone = '', ...dates]) => {
      const clock = new Intl.DateTimeFormat('sv', {
        timeZone,
        timeStyle: 'short',
        dateStyle: 'short',
      });
      return dates.map((date) => {
        const instants = Array.from(
          { length: 480 },
          (_, n) => Date.parse(date) - 2 * DAY + n * 15 * MINUTE,
        );
        return { timeZone, date, instants, readings: instants.map((at) => clock.format(at)) };
      });
    });

    fc.assert(
      fc.property(
        fc.constantFrom(...changes),
        fc.uniqueArray(fc.integer({ min: 0, max: 96 }), { minLength: 2, maxLength: 2 }),
        fc.constantFrom(30, 45),
        fc.integer({ min: -30, max: 0 }),
        ({ timeZone, date, instants, readings }, quarters, durationMin, fromHour) => {
          const opens = Math.min(...quarters) * 15;
          const closes = Math.max(...quarters) * 15;
          const from = Date.parse(date) + fromHour * HOUR;
          const range = { from, to: from + 2 * DAY };
          const endless = closes - opens === 24 * 60;
          const fits = (reading: string, minutes: number): boolean =>
            endless || minuteOfDay(reading.slice(11)) + minutes <= closes;
          const expected = instants.filter((at, n) => {
            const reading = readings[n] ?? '';
            const lastQuarter = readings[n + durationMin / 15 - 1] ?? '';
            return (
              at >= range.from &&
              at < range.to &&
              readings.indexOf(reading) === n &&
              minuteOfDay(reading.slice(11)) >= opens &&
              fits(reading, durationMin) &&
              (endless || lastQuarter.slice(0, 10) === reading.slice(0, 10)) &&
              fits(lastQuarter, 15)
            );
          });
          const availability = hours(timeZone, wallTime(opens), wallTime(closes));
          const search = { availability, durationMin, range, now: NOW };
          expect(freeSlots({ ...search, providerBusy: [], riderBusy: [] })).toEqual(expected);
        },
      ),
      { seed: 20270106, numRuns: 400 },
    );
  });
});

describe('hours that touch', () => {
  function week(timezone: string, ...windows: [number, string, string][]): Availability {
    const slots = windows.map(([weekday, startTime, endTime]) => ({ weekday, startTime, endTime }));
    return { ...hours(timezone, '00:00', '24:00'), slots };
  }
  const MONDAY_NOON = '2027-02-01T12:00Z';

  it('offer a lesson across the join', () => {
    const joined = week('UTC', [1, '10:00', '11:00'], [1, '09:00', '10:00']);
    expect(day(joined, '2027-02-01')).toBe('09:00 09:15 09:30 09:45 10:00 10:15 10:30');
  });

  it.each([
    ['Monday', 1, MONDAY_NOON],
    ['Saturday', 6, '2027-02-06T12:00Z'],
  ])('run on past %s midnight, in step with their start', (_, weekday, from) => {
    const split = week('UTC', [weekday, '23:10', '24:00'], [(weekday + 1) % 7, '00:00', '01:00']);
    expect(day(split, from)).toBe('23:10 23:25 23:40 23:55 00:10 00:25');
    expect(day(week('UTC', [weekday, '23:10', '01:00']), from)).toBe(day(split, from));
  });

  it('give the same starts to a range that begins after their midnight', () => {
    expect(day(week('UTC', [6, '23:10', '01:00']), '2027-02-07')).toBe('00:10 00:25');
  });

  it('keep a night’s last starts ahead of the next day’s own', () => {
    const both = week('UTC', [6, '23:30', '00:30'], [0, '09:00', '09:30']);
    expect(day(both, '2027-02-07')).toBe('00:00 09:00');
  });

  it('never end when they fill the week', () => {
    const starts = day(hours('UTC', '00:00', '24:00'), '2027-02-06T12:00Z', { durationMin: 45 });
    expect(starts.split(' ')).toHaveLength(96);
  });

  it('put no part of a lesson on a day off', () => {
    const night = week('UTC', [1, '23:15', '00:45']);
    expect(day({ ...night, daysOff: ['2027-02-02'] }, MONDAY_NOON)).toBe('23:15 23:30');
    expect(day({ ...night, daysOff: ['2027-02-01'] }, MONDAY_NOON)).toBe('00:00 00:15');
  });

  it.each([
    ['skip', 'America/Denver', '2027-03-13T12:00Z', '01:30', '03:30', '08:30 08:45 09:00'],
    ['repeat', 'America/Denver', '2027-11-06T12:00Z', '01:30', '02:30', '07:30 07:45 09:00'],
  ])('join where clocks %s', (_, zone, from, opens, closes, expected) => {
    expect(day(week(zone, [0, opens, '02:00'], [0, '02:00', closes]), from)).toBe(expected);
  });

  it('join where clocks change at Saturday midnight', () => {
    const night = week('America/Santiago', [6, '23:30', '01:30']);
    expect(day(night, '2027-09-04T12:00Z')).toBe('03:30 03:45 04:00');
    expect(day(night, '2027-04-03T12:00Z')).toBe('02:30 02:45 04:00 04:15 04:30 04:45 05:00');
  });
});

describe('availability', () => {
  const accepts = (...times: [string, string][]): boolean =>
    availabilitySchema.safeParse({
      ...hours('UTC', '09:00', '10:00'),
      slots: times.map(([startTime, endTime]) => ({ weekday: 1, startTime, endTime })),
    }).success;

  it('takes hours that touch, and hours that run to midnight', () => {
    expect(accepts(['09:00', '12:00'], ['12:00', '24:00'])).toBe(true);
  });

  it('takes a night, but not a day that was written backwards', () => {
    expect(accepts(['22:30', '02:00'])).toBe(true);
    expect(accepts(['20:00', '07:45'])).toBe(true);
    expect(accepts(['20:00', '08:00'])).toBe(false);
  });

  it('refuses a Saturday night that runs into Sunday’s hours', () => {
    const slots = [
      { weekday: 0, startTime: '01:00', endTime: '03:00' },
      { weekday: 6, startTime: '22:30', endTime: '02:00' },
    ];
    const { error } = availabilitySchema.safeParse({ ...hours('UTC', '09:00', '10:00'), slots });
    expect(error?.issues).toMatchObject([{ message: 'Hours must not overlap' }]);
  });

  it('refuses hours that overlap, run backwards or are no time of day', () => {
    expect(accepts(['09:00', '12:00'], ['11:45', '13:00'])).toBe(false);
    expect(accepts(['12:00', '12:00'])).toBe(false);
    expect(accepts(['9:00', '24:15'])).toBe(false);
  });
});
