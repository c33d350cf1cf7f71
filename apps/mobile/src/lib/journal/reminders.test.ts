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
