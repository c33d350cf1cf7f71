import { careDue } from '@railside/domain/records';
import { expect, test } from 'vitest';
import { planCareReminders } from './reminders';
import type { CareEntry } from './types';

function ringsAt(now: string, fields: Partial<CareEntry> & { careDate: string }): Date[] {
  const record = { kind: 'care', id: 'visit', version: 1, unsynced: [] } as const;
  const entry: CareEntry = { ...record, horseId: 'juniper', type: 'farrier', ...fields };
  return planCareReminders(careDue([entry], now.slice(0, 10)), new Date(now)).map(({ at }) => at);
}

test("an appointment's reminder is still set after midnight on its day", () => {
  expect(ringsAt('2027-01-08T00:01', { careDate: '2027-01-08', status: 'booked' })).toEqual([
    new Date('2027-01-08T08:00'),
  ]);
});

test('weekly care done at dawn rings on its next day, and not that same morning', () => {
  const repeat = { count: 1, unit: 'week' } as const;
  expect(ringsAt('2027-01-08T06:30', { careDate: '2027-01-08', status: 'done', repeat })).toEqual([
    new Date('2027-01-15T08:00'),
  ]);
});

test('a course rings at each dose that is left, and a long one only as far as the phone has room', () => {
  const ringing = (days: number): Date[] => {
    const course = { dose: '1 g', days, times: ['07:00', '18:00'] };
    const bute = { id: 'bute', type: 'medication', careDate: '2027-01-07', course } as CareEntry;
    return planCareReminders([], new Date('2027-01-08T12:00'), [bute]).map(({ at }) => at);
  };
  expect(ringing(3)).toEqual(['08T18', '09T07', '09T18'].map((at) => new Date(`2027-01-${at}:00`)));
  expect(ringing(1)).toEqual([]);
  expect(ringing(366)).toHaveLength(40);
});

test('a long course leaves room for the farrier, and its last day of reminders says to open the app', () => {
  const course = { dose: '', days: 60, times: ['06:00', '12:00', '18:00', '22:00'] };
  const drops = { id: 'drops', type: 'medication', careDate: '2027-01-08', course } as CareEntry;
  const shoes = { id: 'shoes', type: 'farrier', careDate: '2027-02-10', status: 'booked' };
  const dues = careDue([shoes as CareEntry], '2027-01-08');
  const plan = planCareReminders(dues, new Date('2027-01-08T05:00'), [drops]);
  expect(plan).toHaveLength(40);
  expect(plan.slice(-7).map((each) => ('due' in each ? each.daysAhead : each.runningOut))).toEqual([
    ...[false, true, true, true, true],
    ...[7, 0],
  ]);
});
