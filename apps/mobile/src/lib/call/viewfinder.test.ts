import type { View } from '@railside/follow';
import { beforeEach, expect, test, vi } from 'vitest';
import { Viewfinder } from './viewfinder';
import { gripOf, MAX_ZOOM, visiblePart } from './zoom';

const stage = { width: 800, height: 400 };
const HORSE: View = { x: 0.6, y: 0.5, w: 0.25, h: 0.25 };

const near = (numbers: object): object =>
  Object.fromEntries(Object.entries(numbers).map(([key, value]) => [key, expect.closeTo(value)]));
const fingers = (x: number, span = 0) =>
  gripOf(
    [-1, 1].map((side) => ({ x: x + (side * span) / 2, y: 200 })),
    stage,
  );

let finder: Viewfinder;
const zoom = () => finder.state.get().zoom;
const visible = () => visiblePart(zoom(), finder.state.get());

beforeEach(() => {
  finder = new Viewfinder();
  finder.setStage(stage);
});

function following() {
  const follower = {
    status: { following: true, horses: [] },
    view: () => HORSE,
    choose: vi.fn(),
    startFrom: vi.fn(),
  };
  finder.follow();
  finder.setFollower(follower);
  finder.advance();
  return follower;
}

test('a pinch keeps the horse under the fingers', () => {
  finder.drag(fingers(600, 100), fingers(600, 200));
  expect(zoom()).toEqual(near({ scale: 2, x: -200, y: 0 }));
});

test('zoom and pan stop at their limits', () => {
  finder.drag(fingers(0), fingers(800));
  expect(zoom()).toEqual(near({ scale: 1, x: 0, y: 0 }));
  finder.zoomBy(2);
  finder.drag(fingers(0), fingers(800));
  expect(zoom()).toEqual(near({ scale: 2, x: 400, y: 0 }));
  finder.zoomBy(70);
  expect(zoom().scale).toBe(MAX_ZOOM);
});

test('the zoom button goes to 2×, 3× and back', () => {
  const scales = [1, 2, 3].map(() => (finder.stepZoom(), zoom().scale));
  expect(scales).toEqual([2, 3, 1]);
});

test("Follow's whole view shows, on a stage of any shape", () => {
  following();
  expect(visible()).toEqual(near(HORSE));
  finder.setPicture({ width: 1280, height: 720 });
  finder.setStage({ width: 640, height: 720 });
  expect(visible()).toEqual(near({ ...HORSE, y: 0.375, h: 0.5 }));
});

test('a drag or a key takes over from where Follow was, and Follow goes on from there', () => {
  const follower = following();
  finder.nudge(1, 0);
  finder.advance();
  const moved = near({ ...HORSE, x: 0.625 });
  expect([finder.state.get().mode, visible()]).toEqual(['held', moved]);

  finder.follow();
  expect(follower.startFrom).toHaveBeenLastCalledWith(moved);
  finder.advance();
  expect(visible()).toEqual(near(HORSE));
  finder.stopFollowing();
  finder.advance();
  expect([finder.state.get().mode, zoom().scale]).toEqual(['byHand', 1]);
});

test('a tap is passed on as a point of the whole picture, and takes nothing over', () => {
  const follower = following();
  finder.tapStage({ x: 400, y: -200 });
  finder.tapOverview({ x: 0.1, y: 0.2 });
  expect(follower.choose.mock.calls).toEqual([[near({ x: 0.85, y: 0.5 })], [{ x: 0.1, y: 0.2 }]]);
  expect(finder.state.get().mode).toBe('following');
});

test('a view set by hand outlasts a change of resolution, but not a turned phone', () => {
  finder.setPicture({ width: 1280, height: 640 });
  finder.zoomBy(4);
  finder.tapOverview({ x: 0.725, y: 0.625 });
  finder.setPicture({ width: 1920, height: 960 });
  expect(visible()).toEqual(near(HORSE));
  finder.setPicture({ width: 960, height: 1920 });
  expect(zoom().scale).toBe(1);
});
