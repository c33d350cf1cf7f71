import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  framedStroke,
  framingAt,
  narrationSchema,
  pointUnder,
  retimeNarration,
  WHOLE_PICTURE,
  withinPicture,
  type Point,
} from './index.ts';

const CORNER = { x: 0.25, y: 0.75, scale: 2 };
const STILL = { annotations: [], playback: [{ t: 0, rideSec: 0, rate: 0 }] };

it('shows the whole picture until the first zoom, glides into it, and holds it', () => {
  const zoom = [{ t: 4, ...CORNER }];
  expect(framingAt([], 4)).toEqual(WHOLE_PICTURE);
  expect(framingAt(zoom, 3.75)).toEqual(WHOLE_PICTURE);
  expect(framingAt(zoom, 3.875)).toEqual({ x: 0.3751, y: 0.6249, scale: 1.333 });
  expect(framingAt(zoom, 4)).toEqual(CORNER);
  expect(framingAt(zoom, 900)).toEqual(CORNER);
  expect(framingAt([{ t: 0, ...CORNER }], 0)).toEqual(CORNER);
});

it('pans evenly between events that are close together', () => {
  const zoom = [
    { t: 1, ...CORNER },
    { t: 1.1, ...CORNER, x: 0.45 },
  ];
  expect(framingAt(zoom, 1.05)).toEqual({ ...CORNER, x: 0.35 });
});

it('never shows past the edge of the picture', () => {
  expect(framingAt([{ t: 0, x: 0, y: 1, scale: 2 }], 1)).toEqual(CORNER);
  expect(withinPicture({ x: 0.9, y: 0.1, scale: 0.2 })).toEqual(WHOLE_PICTURE);
});

it('puts a drawing back under the finger that made it, at any zoom', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const scale = fc.double({ min: 1, max: 6, noNaN: true });
  const framings = fc.record({ x: fraction, y: fraction, scale }).map(withinPicture);
  fc.assert(
    fc.property(framings, fc.tuple(fraction, fraction), (framing, finger: Point) => {
      const points = [pointUnder(finger, framing)];
      expect(framedStroke({ shape: 'line', color: '', points }, framing).points).toEqual([
        finger.map((value) => expect.closeTo(value, 9)),
      ]);
    }),
    { seed: 1 },
  );
  expect(pointUnder([1, 0], CORNER)).toEqual([0.5, 0.5]);
});

it('moves the zoom to the decoded voice along with everything else', () => {
  const narration = { ...STILL, zoom: [{ t: 5, ...CORNER }] };
  expect(retimeNarration(narration, [{ clockSec: 10, decodedSec: 8 }]).zoom).toEqual([
    { t: 4, ...CORNER },
  ]);
});

it.each([
  [[{ t: 0, ...CORNER, scale: 6 }], true],
  [[{ t: 0, ...CORNER, scale: 6.01 }], false],
  [[{ t: 0, ...CORNER, scale: 0.5 }], false],
  [[2, 1].map((t) => ({ t, ...CORNER })), false],
  [undefined, true],
])('a zoom track of %j: %s', (zoom, valid) => {
  expect(narrationSchema.safeParse({ ...STILL, zoom }).success).toBe(valid);
});
