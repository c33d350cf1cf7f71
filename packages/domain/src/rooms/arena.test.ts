import { expect, test } from 'vitest';
import { BATTERY_LOW, gradeConnection, isBatteryBelow } from './arena.ts';

test.each([
  [{ uplinkKbps: 450 }, 'good'],
  [{ uplinkKbps: 449 }, 'weak'],
  [{ uplinkKbps: 130 }, 'weak'],
  [{ uplinkKbps: 129 }, 'voiceOnly'],
  [{ uplinkKbps: 50 }, 'voiceOnly'],
  [{ uplinkKbps: 49 }, 'unusable'],
  [{ roundTripMs: 400, loss: 0.08 }, 'good'],
  [{ roundTripMs: 401 }, 'weak'],
  [{ roundTripMs: 1501 }, 'unusable'],
  [{ loss: 0.35 }, 'weak'],
  [{ loss: 0.36 }, 'unusable'],
])('a connection with %o is %s', (reading, grade) => {
  expect(gradeConnection({ uplinkKbps: 2000, roundTripMs: 80, loss: 0, ...reading })).toBe(grade);
});

test('a battery is low only when it is known, unplugged and under the level', () => {
  expect(isBatteryBelow({ battery: 0.14, charging: false }, BATTERY_LOW)).toBe(true);
  expect(isBatteryBelow({ battery: 0.15, charging: false }, BATTERY_LOW)).toBe(false);
  expect(isBatteryBelow({ battery: 0.01, charging: true }, BATTERY_LOW)).toBe(false);
  expect(isBatteryBelow({ battery: null, charging: false }, BATTERY_LOW)).toBe(false);
});
