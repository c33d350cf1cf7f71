import { expect, test } from 'vitest';
import { NO_ZOOM } from '../zoom';
import { dragZoom, gripOf, MAX_ZOOM, nextZoom } from './zoom';

const size = { width: 800, height: 400 };
const fingers = (x: number, span: number) =>
  gripOf(
    [
      { x: x - span / 2, y: 200 },
      { x: x + span / 2, y: 200 },
    ],
    size,
  );

test('a pinch keeps the horse under the fingers', () => {
  expect(dragZoom(NO_ZOOM, fingers(600, 100), fingers(600, 200), size)).toEqual({
    scale: 2,
    x: -200,
    y: 0,
  });
});

test('zoom and pan stop at their limits', () => {
  expect(dragZoom(NO_ZOOM, fingers(400, 10), fingers(400, 700), size).scale).toBe(MAX_ZOOM);
  const [from, to] = [gripOf([{ x: 0, y: 0 }], size), gripOf([{ x: 800, y: 400 }], size)];
  expect(dragZoom({ scale: 2, x: 0, y: 0 }, from, to, size)).toEqual({ scale: 2, x: 400, y: 200 });
  expect(dragZoom(NO_ZOOM, from, to, size)).toEqual(NO_ZOOM);
});

test('the zoom button goes to 2×, 3× and back', () => {
  const twice = nextZoom(NO_ZOOM, size);
  const thrice = nextZoom(twice, size);
  expect([twice.scale, thrice.scale, nextZoom(thrice, size).scale]).toEqual([2, 3, 1]);
});
