import { MAX_ZOOM } from '@railside/domain/critiques';
import { expect, test } from 'vitest';
import { keptInView, NO_ZOOM } from '../zoom';
import { followFingers, nextZoom } from './zoom';

const fingers = (...xs: number[]) => xs.map((x) => ({ x, y: 0 }));

test('a pinch keeps what is between the fingers in place, up to the limit', () => {
  expect(followFingers(NO_ZOOM, fingers(40, 60), fingers(20, 80))).toEqual({
    scale: 3,
    x: -100,
    y: 0,
  });
  expect(followFingers(NO_ZOOM, fingers(-1, 1), fingers(-99, 99)).scale).toBe(MAX_ZOOM);
});

test('a finger that lands or lifts moves nothing', () => {
  expect(followFingers(NO_ZOOM, fingers(0), fingers(0, 90))).toBe(NO_ZOOM);
});

test('the picture cannot be dragged out of view, and a letterboxed side stays centred', () => {
  const [upright, box] = [
    { width: 100, height: 200 },
    { width: 400, height: 200 },
  ];
  expect(keptInView({ scale: 2, x: 50, y: -999 }, upright, box)).toEqual({
    scale: 2,
    x: 0,
    y: -100,
  });
});

test('the button steps to 2×, 4× and back, about the same spot', () => {
  const closer = nextZoom({ ...nextZoom(NO_ZOOM), x: 10 });
  expect(closer).toEqual({ scale: 4, x: 20, y: 0 });
  expect(nextZoom(closer)).toEqual(NO_ZOOM);
});
