import { describe, expect, test } from 'vitest';
import { analysisSize, LiveCamera, RideFollower, viewAt, Watcher, WHOLE } from './index.ts';
import type { View } from './index.ts';
import { BAY, boxOf, circling, frameTimes, GREY, paint, RED_COAT } from './testing/index.ts';
import { score, through, type Arena, type Figure } from './testing/index.ts';

const horse = (at: Figure['at'], colour = BAY): Figure => ({ kind: 'horse', colour, at });
const person = (at: Figure['at']): Figure => ({ kind: 'person', colour: RED_COAT, at });
const ACROSS = horse(through([0, 0.15, 0.7, 0.15], [10, 0.85, 0.7, 0.15]));
const BY_THE_TREES = horse(through([0, 0.15, 0.55, 0.15], [10, 0.85, 0.55, 0.15]));
const maxZoom = 4;

/** Shows a scene to both cameras. The first figure is the rider's horse. */
function film(arena: Arena, seconds = 10, during?: (live: LiveCamera, t: number) => void) {
  const [ride, live] = [new RideFollower(), new LiveCamera()];
  live.maxZoom = maxZoom;
  const liveViews = frameTimes(0, seconds).map((t, frame) => {
    if (frame % 5 === 0) {
      live.aim(ride.see(paint({ noise: 3, ...arena }, t)));
      during?.(live, t);
    }
    return live.viewAt(t);
  });
  const plan = ride.plan({ maxZoom });
  const cameras = {
    recorded: (t: number): View => viewAt(plan.views, t),
    live: (t: number): View => liveViews[Math.round(t * 30)],
  };
  const scored = (camera: (t: number) => View, from = 0, figure = 0) =>
    score(frameTimes(from, seconds), camera, (t) => boxOf(arena, arena.figures[figure], t));
  return { ride, plan, scored, ...cameras };
}

/** The live camera has `liveFrom` seconds to find the horse and close in. */
function expectFollowed({ scored, recorded, live }: ReturnType<typeof film>, liveFrom = 4) {
  expect([scored(recorded).miss, scored(live).miss]).toEqual([0, 0]);
  expect(scored(recorded).size).toBeGreaterThan(2.5);
  expect(scored(live, liveFrom).size).toBeGreaterThan(2.5);
}

describe('keeps a small horse whole and at least 2.5 times as large', () => {
  const cloud = (t: number, x: number, y: number) =>
    1 - 0.45 / (1 + Math.exp(30 * (Math.hypot(1.2 - t / 6 - x, y - 0.7) - 0.3)));

  test.each<[string, Arena]>([
    ['far away', { figures: [horse(circling(20, 0.08, 0.1))] }],
    ['at nearly a fifth of the picture', { figures: [horse(circling(14, 0.19))] }],
    ['if it is grey, in a noisy picture', { figures: [{ ...ACROSS, colour: GREY }], noise: 14 }],
    ['in portrait', { figures: [horse(circling(20, 0.08))], size: { width: 180, height: 320 } }],
    ['under a cloud', { figures: [ACROSS], light: cloud }],
    ['as the exposure jumps', { figures: [ACROSS], light: (t) => [1, 1.3, 0.7, 1][(t / 3) | 0] }],
    ['as a call blurs and sharpens', { figures: [ACROSS], blurred: (t) => t > 4 && t < 6 }],
    ['against trees in wind', { figures: [BY_THE_TREES], wind: 1.5 }],
    [
      'from a swaying stand',
      {
        figures: [ACROSS],
        camera: (t) => ({ x: Math.sin(5 * t) / 100, y: Math.sin(3 * t) / 120 }),
      },
    ],
    ['behind a jump', { figures: [ACROSS], obstacles: [{ x: 0.55, y: 0.5, w: 0.11, h: 0.25 }] }],
    [
      'as someone nearer walks across it',
      { figures: [ACROSS, person(through([0, 0.95, 0.8, 0.3], [10, 0.2, 0.8, 0.3]))] },
    ],
    [
      'as another horse passes through',
      { figures: [ACROSS, horse(through([4, 1.1, 0.72, 0.15], [9, -0.1, 0.72, 0.15]), GREY)] },
    ],
  ])('%s', (_, arena) => expectFollowed(film(arena)));
});

test.each<[string, Arena]>([
  ['a gale', { figures: [BY_THE_TREES], wind: 3 }],
  ['a call that starts blurred', { figures: [ACROSS], blurred: (t) => t < 1.5 }],
])('stays wide until it has learnt the arena, and then closes in: %s', (_, arena) => {
  const { scored, recorded, live } = film(arena);
  for (const camera of [recorded, live]) {
    expect(scored(camera).miss).toBe(0);
    expect(scored(camera, 8).size).toBeGreaterThan(2.5);
  }
});

describe('moves like a camera operator', () => {
  const arena = { figures: [horse(circling(16, 0.13, 0.14))] };
  let filmed: ReturnType<typeof film>;
  const viewsOf = (camera: 'recorded' | 'live') =>
    frameTimes(6, 15.5).map((filmed ??= film(arena, 16))[camera]);

  test.each(['recorded', 'live'] as const)('with no jitter or pumping zoom: %s', (camera) => {
    const views = viewsOf(camera);
    const spans = views.map(({ w }) => w);
    expect(Math.max(...spans) / Math.min(...spans)).toBeLessThan(1.15);
    for (const axis of ['x', 'y'] as const) {
      const steps = views.slice(1).map((view, at) => (view[axis] - views[at][axis]) / view.w);
      const jolts = steps.slice(1).map((step, at) => Math.abs(step - steps[at]));
      expect(Math.max(...jolts)).toBeLessThan(0.003);
      const ways = steps.filter((step) => Math.abs(step) > 0.0005).map(Math.sign);
      expect(ways.filter((way, at) => at > 0 && way !== ways[at - 1]).length).toBeLessThan(3);
    }
  });

  test.each(['recorded', 'live'] as const)('with room ahead of the horse: %s', (camera) => {
    // At 8 seconds it is riding to the left.
    const [view, box] = [viewsOf(camera)[60], boxOf(arena, arena.figures[0], 8)];
    expect(box.x - view.x).toBeGreaterThan(1.2 * (view.x + view.w - box.x - box.w));
  });
});

describe('a halt', () => {
  const halting = horse(through([0, 0.2, 0.7, 0.15], [4, 0.5, 0.7, 0.15]));

  test('is held, with the camera still, while someone walks by', () => {
    const passer = person(through([5, 0.9, 0.9, 0.15], [14, 0.1, 0.9, 0.15]));
    const filmed = film({ figures: [halting, passer] }, 14);
    expectFollowed(filmed);
    for (const camera of [filmed.recorded, filmed.live]) {
      const lefts = frameTimes(8, 14).map((t) => camera(t).x);
      expect(Math.max(...lefts) - Math.min(...lefts)).toBeLessThan(0.02);
    }
  });

  test('of two minutes is held as the light fades', () => {
    const arena = { figures: [halting], noise: 4, light: (t: number) => 1 - t / 400 };
    const [watcher, live] = [new Watcher(), new LiveCamera()];
    for (let t = 0; t <= 120; t += t < 5 ? 1 / 6 : 1) {
      live.aim(watcher.see(paint(arena, t), t));
      live.viewAt(t);
    }
    const held = score(
      [120],
      (t) => live.viewAt(t),
      (t) => boxOf(arena, halting, t),
    );
    expect(held).toMatchObject({ miss: 0, size: expect.closeTo(3, 1) });
  });

  test('from the first frame is close in a recording, and wide until the horse moves if live', () => {
    const waiting = horse(through([6, 0.3, 0.7, 0.15], [14, 0.8, 0.7, 0.15]));
    const passer = person(through([0, 0.9, 0.95, 0.17], [8, 0.1, 0.95, 0.17]));
    const filmed = film({ figures: [waiting, passer] }, 14);
    expectFollowed(filmed, 10);
    expect(filmed.recorded(0).w).toBeLessThan(0.4);
    expect(filmed.live(6)).toEqual(WHOLE);
  });
});

test('eases out when the horse leaves, and in again when it is back', () => {
  const away = through(
    [0, 0.5, 0.7, 0.15],
    [6, 1.1, 0.7, 0.15],
    [10, 1.1, 0.7, 0.15],
    [17, 0.4, 0.7, 0.15],
  );
  const filmed = film({ figures: [horse(away)] }, 17);
  expect([filmed.scored(filmed.recorded).miss, filmed.scored(filmed.live).miss]).toEqual([0, 0]);
  for (const camera of [filmed.recorded, filmed.live]) {
    expect(camera(9.5).w).toBeGreaterThan(0.98);
    expect(camera(16.5).w).toBeLessThan(0.4);
    const zooms = frameTimes(0, 16.9).map((t) => Math.log(camera(t).w));
    expect(Math.max(...zooms.slice(1).map((zoom, at) => Math.abs(zoom - zooms[at])))).toBeLessThan(
      0.06,
    );
  }
  expect(filmed.plan.severalHorses).toBe(false);
});

describe('leaves the picture alone', () => {
  const shaky = (t: number) => ({ x: Math.sin(3 * t) / 60, y: Math.sin(2 * t) / 60 });
  const walkers = [0.6, 0.75, 0.9].flatMap((y, row) =>
    [0.1, 0.7].map((x) => person(through([0, x + row / 20, y, 0.1], [6, x + 0.2, y, 0.1]))),
  );

  test.each<[string, Arena]>([
    [
      'if the horse is near',
      { figures: [horse(through([0, 0.4, 0.9, 0.5], [6, 0.55, 0.9, 0.5]))] },
    ],
    ['if there is only a passer-by', { figures: [{ ...ACROSS, kind: 'person' }], wind: 3 }],
    [
      'in a crowd',
      { figures: [horse(through([0, 0.4, 0.7, 0.1], [6, 0.6, 0.7, 0.1])), ...walkers] },
    ],
    [
      'if someone pans with the horse',
      {
        figures: [horse((t) => ({ x: 0.5 + t / 20, y: 0.75, h: 0.3 }))],
        camera: (t) => ({ x: t / 20 + shaky(t).x, y: shaky(t).y }),
      },
    ],
    [
      'if someone frames it by hand',
      { figures: [horse(through([0, 0.3, 0.8, 0.3], [6, 0.7, 0.8, 0.3]))], camera: shaky },
    ],
  ])('%s', (_, arena) => {
    const { plan, live } = film(arena, 6);
    expect(plan.views).toEqual([]);
    expect(Math.min(...frameTimes(0, 6).map((t) => live(t).w))).toBeGreaterThan(0.9);
  });
});

test('keeps two like horses in view until a tap chooses one, and stays with it as they cross', () => {
  const figures = [ACROSS, horse(through([0, 0.85, 0.72, 0.15], [10, 0.15, 0.72, 0.15]), GREY)];
  const tap = { t: 3, x: 0.64, y: 0.65 };
  const answers: boolean[] = [];
  const { ride, plan, scored, recorded, live } = film({ figures }, 10, (camera, t) => {
    if (t === tap.t) answers.push(camera.choose({ x: 0.1, y: 0.1 }), camera.choose(tap));
  });
  expect(plan.severalHorses).toBe(true);
  expect([scored(recorded, 0, 0).miss, scored(recorded, 0, 1).miss]).toEqual([0, 0]);
  expect(answers).toEqual([false, true]);

  const { views } = ride.plan({ maxZoom, choice: tap });
  for (const chosen of [scored((t) => viewAt(views, t), 0, 1), scored(live, 7, 1)]) {
    expect(chosen.miss).toBe(0);
    expect(chosen.size).toBeGreaterThan(2.5);
  }
});

test('starts afresh when the phone is turned, or the picture goes black', () => {
  const watcher = new Watcher();
  const upright = paint({ figures: [], size: { width: 180, height: 320 } }, 0);
  const black = { ...upright, data: new Uint8Array(upright.data.length) };
  const frames = [paint({ figures: [] }, 0), upright, upright, black, black, upright];
  expect(frames.map((frame, t) => watcher.see(frame, t).sceneStart)).toEqual([0, 1, 1, 3, 3, 5]);
});

test('takes frames of one size whatever the resolution, and refuses others', () => {
  const sizes = [
    [3840, 2160],
    [1280, 720],
    [426, 240],
  ].map(([width, height]) => analysisSize({ width, height }));
  expect(sizes).toEqual(Array(3).fill({ width: 480, height: 270 }));
  expect(analysisSize({ width: 1080, height: 1920 })).toEqual({ width: 270, height: 480 });
  const odd = { width: 33, height: 20, data: new Uint8Array(33 * 20 * 4) };
  expect(() => new Watcher().see(odd, 0)).toThrow('analysisSize');
});
