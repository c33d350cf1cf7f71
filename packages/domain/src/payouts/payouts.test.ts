import { expect, it } from 'vitest';
import { creditsToNextPayout, majorUnits, payableCredits, payoutWeek } from './index.ts';

it.each([
  { pending: 49, disputed: 0, accountDeleted: false, paid: 0 },
  { pending: 50, disputed: 0, accountDeleted: false, paid: 50 },
  { pending: 65, disputed: 16, accountDeleted: false, paid: 0 },
  { pending: 66, disputed: 16, accountDeleted: false, paid: 50 },
  { pending: 1, disputed: 0, accountDeleted: true, paid: 1 },
  { pending: 16, disputed: 16, accountDeleted: true, paid: 0 },
  { pending: -16, disputed: 0, accountDeleted: true, paid: 0 },
])('pays $paid of $pending with $disputed disputed (deleted: $accountDeleted)', (owed) => {
  expect(payableCredits(owed)).toBe(owed.paid);
});

it.each([
  { pending: 50, disputed: 0, needed: 0 },
  { pending: 49, disputed: 0, needed: 1 },
  { pending: 64, disputed: 32, needed: 18 },
  { pending: -32, disputed: 0, needed: 82 },
])('needs $needed more on $pending with $disputed disputed', (owed) => {
  expect(creditsToNextPayout(owed)).toBe(owed.needed);
});

it('starts a week at midnight UTC on Monday', () => {
  expect(payoutWeek(new Date('2027-01-03T23:59:59.999Z'))).toBe('2026-12-28');
  expect(payoutWeek(new Date('2027-01-04T00:00:00Z'))).toBe('2027-01-04');
});

it("writes an amount with its currency's decimals", () => {
  expect(majorUnits(1250, 'USD')).toBe('12.50');
  expect(majorUnits(1250, 'JPY')).toBe('1250');
});
