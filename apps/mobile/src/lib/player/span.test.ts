import { spanToCut } from '@railside/domain/media';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstSpan, moveEdge, type Edge } from './span';

const HOUR = 3600;
const span = (startSec: number, endSec: number) => ({ startSec, endSec });

test('the first choice is two minutes from where the rider was watching', () => {
  expect(firstSpan(750.6, HOUR)).toEqual(span(750, 870));
  expect(firstSpan(3590, HOUR)).toEqual(span(3480, HOUR));
  expect(firstSpan(20, 45.5)).toEqual(span(0, 45.5));
});

test.each([
  ['startSec', 130, span(130, 220)],
  ['startSec', 2000, span(2000, 2120)],
  ['endSec', 700, span(100, 700)],
  ['endSec', 701, span(101, 701)],
  ['endSec', 50, span(0, 50)],
] as const)('putting %s at %i', (edge, sec, expected) => {
  expect(moveEdge(span(100, 220), edge, sec, HOUR)).toEqual(expected);
});

test('whatever is pressed, the server takes the span as it is shown', () => {
  const press = fc.tuple(
    fc.constantFrom<Edge>('startSec', 'endSec'),
    fc.integer({ min: -50, max: 1050 }),
  );
  const lengths = fc.integer({ min: 2000, max: 4_000_000 }).map((ms) => ms / 1000);
  fc.assert(
    fc.property(lengths, fc.array(press), (duration, presses) => {
      let chosen = firstSpan(0, duration);
      for (const [edge, thousandths] of presses) {
        chosen = moveEdge(chosen, edge, (thousandths / 1000) * duration, duration);
        expect(spanToCut(chosen, duration)).toEqual(chosen);
      }
    }),
    { seed: 3, numRuns: 300 },
  );
});
