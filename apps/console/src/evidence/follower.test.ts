import { expect, test } from 'vitest';
import { createFollower } from './follower.ts';

test.each([
  ['has buffered', { readyState: 4 }],
  ['has failed', { error: {} }],
])('the voice waits for a stalled picture, and goes on at its own speed once that %s', (_, end) => {
  const follow = createFollower([{ t: 0, rideSec: 0, rate: 1 }], { fps: 30, durationSec: 60 });
  const voice = { currentTime: 1, paused: false, playbackRate: 1.5 };
  const picture = {
    ...voice,
    src: 'ride',
    error: null,
    seeking: false,
    readyState: 2,
    play: async () => undefined,
    pause: () => undefined,
  };
  function rateAt(nowMs: number): number {
    follow(picture, voice, nowMs);
    return voice.playbackRate;
  }
  expect([0, 200, 201, 5000].map(rateAt)).toEqual([1.5, 1.5, 0, 0]);
  Object.assign(picture, end);
  expect(rateAt(5016)).toBe(1.5);
});
