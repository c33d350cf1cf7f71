import { pointUnder, WHOLE_PICTURE } from '@railside/domain/critiques';
import { expect, test } from 'vitest';
import { dragBy, growAt, panBy, zoomIn, zoomOut } from './framing';

const PICTURE = { width: 400, height: 200 };
const fingers = (...xs: number[]) => xs.map((x) => ({ x, y: 50 }));

test('a pinch and a wheel keep the same spot of the picture under the hand', () => {
  const pinched = dragBy(fingers(90, 110), fingers(80, 120), PICTURE)(WHOLE_PICTURE);
  expect(pinched).toEqual({ x: 0.375, y: 0.375, scale: 2 });
  const wheeled = growAt({ x: 100, y: 50 }, 2, PICTURE)(pinched);
  expect([wheeled.scale, pointUnder([0.25, 0.25], wheeled)]).toEqual([4, [0.25, 0.25]]);
});

test('one finger pans, and a finger that lands or lifts moves nothing', () => {
  const doubled = zoomIn(WHOLE_PICTURE);
  expect(dragBy(fingers(100), fingers(300), PICTURE)(doubled)).toEqual({ ...doubled, x: 0.25 });
  expect(dragBy(fingers(100), fingers(100, 300), PICTURE)(doubled)).toBe(doubled);
});

test('buttons step to whole zooms, and keys pan by a tenth of what shows', () => {
  const between = { x: 0.4, y: 0.5, scale: 2.5 };
  expect([zoomIn(between).scale, zoomOut(between).scale]).toEqual([3, 2]);
  expect(panBy(1, 0)(between).x).toBeCloseTo(0.44);
});
