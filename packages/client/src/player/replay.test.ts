import {
  eventIndexAt,
  rideSecAt,
  type Annotation,
  type PlaybackEvent,
} from '@railside/domain/critiques';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { frameAt } from './frames.ts';
import { Replay } from './replay.ts';
import { FakeMedia, FakeTimers, type Habits } from '../testing/index.ts';

const FOOTAGE = { fps: 30, durationSec: 600 };
const RUNNING = [{ t: 0, rideSec: 10, rate: 1 }];

interface Options {
  habits?: Partial<Habits>;
  partsSec?: number[];
  annotations?: Annotation[];
}

async function openReplay(
  playback: PlaybackEvent[],
  { habits, partsSec = [900], annotations = [] }: Options = {},
) {
  const timers = new FakeTimers();
  const video = new FakeMedia(timers, { ...FOOTAGE, seekMs: 50, ...habits });
  const voice = new FakeMedia(timers, { durationSec: Math.max(...partsSec), startMs: 40 });
  const network = { up: true };
  const link = async (): Promise<string> => {
    if (!network.up) throw new Error('offline');
    return `link at ${timers.now()}`;
  };
  const replay = new Replay({
    narration: { playback, annotations },
    video: { device: video, link, footage: FOOTAGE },
    voice: { device: voice, parts: partsSec.map((durationSec) => ({ durationSec, link })) },
    timers,
  });
  await timers.pass(300);
  const gap = (): number => Math.abs(video.position() - rideSecAt(playback, voice.position()));
  return { timers, video, voice, network, replay, gap };
}

it('keeps the picture within 100 ms of the voice, and on the exact frame at every pause', async () => {
  const stretch = fc.record({
    seconds: fc.integer({ min: 1, max: 4 }),
    rate: fc.constantFrom(0, 0, 0.25, 0.5, 1),
    jumpTo: fc.option(fc.integer({ min: 0, max: 500 }), { freq: 2 }),
  });
  const habits = fc.record({
    seekMs: fc.constantFrom(10, 60, 400),
    startMs: fc.constantFrom(0, 60),
    speed: fc.constantFrom(0.98, 1, 1.02),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(stretch, { minLength: 4, maxLength: 12 }),
      habits,
      async (stretches, habits) => {
        const playback: PlaybackEvent[] = [];
        let end = 0;
        for (const { seconds, rate, jumpTo } of stretches) {
          playback.push({ t: end, rideSec: jumpTo ?? rideSecAt(playback, end), rate });
          end += seconds;
        }
        const { timers, video, voice, replay, gap } = await openReplay(playback, {
          habits,
          partsSec: [end],
        });
        let [worstSec, wrongFrames] = [0, 0];
        replay.play();
        await timers.pass(end * 1000 + stretches.length * 600, () => {
          const t = voice.position();
          const event = playback[eventIndexAt(playback, t - 0.1)];
          const steady =
            voice.playing && t > 0.1 && event === playback[eventIndexAt(playback, t + 0.1)];
          if (!event || !steady) return;
          if (video.state() === 'loading') wrongFrames += 1;
          // In slow motion one frame lasts longer than the whole allowance.
          const offFrame = gap() - (event.rate < 1 ? 1 / FOOTAGE.fps : 0);
          if (event.rate > 0) worstSec = Math.max(worstSec, offFrame / event.rate);
          else if (frameAt(video.position(), FOOTAGE) !== frameAt(event.rideSec, FOOTAGE))
            wrongFrames += 1;
        });
        expect(worstSec).toBeLessThan(0.1);
        expect(wrongFrames).toBe(0);
        expect(replay.state.get()).toMatchObject({ playing: false, positionSec: end });
      },
    ),
    { seed: 7, numRuns: 60 },
  );
});

it.each(['video', 'voice'] as const)('holds both tracks while the %s buffers', async (track) => {
  const { timers, replay, gap, ...devices } = await openReplay(RUNNING);
  replay.play();
  await timers.pass(2000);
  devices[track].buffer(5000);
  await timers.pass(4900);
  expect(replay.state.get()).toMatchObject({ status: 'loading', playing: true });
  expect([devices.voice.position() < 2.2, devices.video.position() < 12.2]).toEqual([true, true]);
  await timers.pass(2000);
  expect([devices.voice.position() > 3.5, gap() < 0.05]).toEqual([true, true]);
});

it.each(['an error', 'a silent stall'])(
  'renews an expired link after %s, and carries on in place',
  async (sign) => {
    const { timers, video, voice, replay, gap } = await openReplay(RUNNING);
    replay.seek(30);
    await timers.pass(600_000);
    replay.play();
    for (const device of [video, voice]) {
      if (sign === 'an error') device.failed = true;
      else device.buffer(60_000);
    }
    await timers.pass(3000, () => expect(replay.state.get().status).not.toBe('failed'));
    expect([video.urls.length, voice.urls.length]).toEqual([2, 2]);
    expect([voice.position() > 31, gap() < 0.05]).toEqual([true, true]);
  },
);

it('gives up with no signal, and picks up where it was on Retry', async () => {
  const { timers, video, network, replay } = await openReplay(RUNNING);
  replay.play();
  await timers.pass(2000);
  network.up = false;
  video.failed = true;
  await timers.pass(20_000);
  expect(replay.state.get()).toMatchObject({ status: 'failed', playing: false });
  network.up = true;
  replay.retry();
  await timers.pass(500);
  expect(replay.state.get().status).toBe('ready');
  expect(video.position()).toBeCloseTo(12, 0);
});

it('stops when the system pauses the voice, as it does when earbuds come out', async () => {
  const { timers, video, voice, replay, gap } = await openReplay(RUNNING);
  replay.play();
  await timers.pass(1000);
  voice.pause();
  await timers.pass(4000);
  expect([replay.state.get().playing, video.playing, gap() < 0.05]).toEqual([false, false, true]);
  replay.play();
  await timers.pass(1000);
  expect(voice.position()).toBeGreaterThan(1.5);
});

it('plays a draft’s segments as one voice, and jumps between marked moments', async () => {
  const mark = (tStart: number): Annotation => ({
    tStart,
    tEnd: tStart + 1,
    pausedAtSec: 10,
    shape: 'line',
    color: '#00FFC3',
    points: [
      [0, 0],
      [1, 1],
    ],
  });
  const { timers, voice, replay } = await openReplay(RUNNING, {
    partsSec: [3, 2, 3],
    annotations: [mark(1), mark(6)],
  });
  const stops = ([1, 1, -1, -1] as const).map((direction) => {
    replay.skip(direction);
    return replay.state.get().positionSec;
  });
  expect(stops).toEqual([1.1, 6.1, 1.1, 0]);
  replay.play();
  await timers.pass(9000);
  expect(replay.state.get()).toMatchObject({ playing: false, positionSec: 8 });
  expect(voice.urls).toHaveLength(4);
});
