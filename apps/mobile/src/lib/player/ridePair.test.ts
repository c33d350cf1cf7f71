import { systemTimers, type MediaDevice } from '@railside/client/player';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MAX_DRIFT_SEC, RidePair } from './ridePair';
import { RidePlayer } from './ridePlayer';

const TICK = 10;

/** A player whose picture moves only while it is playing and not stalled. */
function ride(durationSec: number, fps = 30) {
  const film = { at: 0, playing: false, stalled: false };
  setInterval(() => {
    if (film.playing && !film.stalled) film.at = Math.min(durationSec, film.at + TICK / 1000);
  }, TICK);
  const device: MediaDevice = {
    load: () => undefined,
    play: () => void (film.playing = true),
    pause: () => void (film.playing = false),
    seek: (sec) => void (film.at = sec),
    setRate: () => undefined,
    position: () => film.at,
    state: () => (film.stalled ? 'loading' : film.at >= durationSec ? 'ended' : 'ready'),
    release: () => undefined,
  };
  const link = (): Promise<string> => Promise.resolve('ride.mp4');
  return { film, player: new RidePlayer(device, link, { fps, durationSec }, systemTimers) };
}

async function lineUp(secondFps = 30) {
  const [first, second] = [ride(20), ride(20, secondFps)];
  const pair = new RidePair([first.player, second.player]);
  await vi.advanceTimersByTimeAsync(100);
  pair.side(second.player).seek(12);
  return { pair, first, second, lead: () => second.film.at - first.film.at };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('both play from their starting points, and stop when either ends', async () => {
  const { pair, first, lead } = await lineUp();
  pair.play();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(pair.state.get().playing).toBe(false);
  expect(first.film.at).toBeCloseTo(8, 0);
  pair.seek(0);
  expect([first.film.at, lead()]).toEqual([expect.closeTo(0, 1), expect.closeTo(12, 1)]);
});

test('one waits for the other while it buffers', async () => {
  const { pair, first, second, lead } = await lineUp();
  pair.play();
  await vi.advanceTimersByTimeAsync(1000);
  second.film.stalled = true;
  await vi.advanceTimersByTimeAsync(3000);
  expect([first.film.playing, pair.state.get().playing]).toEqual([false, true]);
  second.film.stalled = false;
  await vi.advanceTimersByTimeAsync(1000);
  expect(first.film.at).toBeGreaterThan(1.5);
  expect(Math.abs(lead() - 12)).toBeLessThan(MAX_DRIFT_SEC);
});

test('frame steps keep rides of different rates together', async () => {
  const { pair, first, lead } = await lineUp(60);
  for (let step = 0; step < 30; step += 1) pair.step(1);
  expect([first.film.at, lead()]).toEqual([expect.closeTo(1, 1), expect.closeTo(12, 1)]);
});
