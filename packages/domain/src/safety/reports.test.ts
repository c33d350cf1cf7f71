import { expect, it } from 'vitest';
import { DAY, later } from '../core/index.ts';
import { isReportable } from './index.ts';

it('takes a report for exactly 7 days after the charge', () => {
  const capturedAt = new Date('2027-01-04T10:00:00Z');
  expect(isReportable(capturedAt, later(capturedAt, 7 * DAY))).toBe(true);
  expect(isReportable(capturedAt, later(capturedAt, 7 * DAY + 1))).toBe(false);
});
