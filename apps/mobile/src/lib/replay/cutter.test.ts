import { PACKET_SEC } from '@railside/domain/replays';
import { expect, test } from 'vitest';
import { Cutter, type Cut } from './cutter';

const START = 1_800_000_000_000;

/** A take whose encoders answer at once. `clock` gives the server's time for a second of sound. */
function take(clock = (sec: number) => START + sec * 1000) {
  const cuts: Cut[] = [];
  const cutter = new Cutter(START, (cut) => cuts.push(cut));
  let packets = 0;
  return {
    cuts,
    run(seconds: number, { picture = true, ticking = true, lose = -1 } = {}) {
      for (let left = Math.round(seconds / PACKET_SEC); left > 0; left--) {
        cutter.addSound(new Uint8Array([packets++ % 256]));
        const sec = packets * PACKET_SEC;
        for (const shot of ticking ? cutter.tick(sec, clock(sec), picture) : []) {
          if (shot.slot !== lose) cutter.addFrame({ ...shot, data: new Uint8Array([1]) });
        }
      }
    },
    finish: () => cutter.finish(clock(packets * PACKET_SEC)),
  };
}

const times = (cuts: Cut[]) => cuts.map(({ from, to }) => [from - START, to - START]);
const keys = ({ frames }: Cut) => frames.filter(({ key }) => key).map(({ slot }) => slot);

test('a take is cut every 3.2 seconds, with no gap in its sound or its times', () => {
  const { cuts, run, finish } = take();
  run(3.3);
  expect(cuts).toHaveLength(1);
  run(4.7);
  finish();
  expect(times(cuts)).toEqual([
    [1, 3200],
    [3200, 6400],
    [6400, 8000],
  ]);
  expect(cuts.map(({ sound }) => sound.length)).toEqual([150, 150, 75]);
  expect(cuts.map(({ sound }) => sound[0]?.[0])).toEqual([0, 150, 300 % 256]);
  expect(cuts.map(({ last }) => last)).toEqual([false, false, true]);
  expect(cuts[1]?.frames.map(({ slot }) => slot)).toEqual([...Array(96).keys()]);
  expect(cuts.slice(0, 2).map(keys)).toEqual([
    [0, 48],
    [0, 48],
  ]);
});

test('a sound clock that runs slow never moves a piece off its moment in the lesson', () => {
  const { cuts, run } = take((sec) => START + sec * 1010);
  run(1800);
  expect(cuts[500]?.from).toBeCloseTo(START + 500 * 3200 * 1.01, -1);
});

test('every piece opens on a keyframe, with no picture and after a page has stood still', () => {
  const { cuts, run, finish } = take();
  run(4, { picture: false });
  run(7, { ticking: false });
  run(1);
  finish();
  expect(times(cuts).map(([, to]) => to)).toEqual([3200, 6400, 9600, 12_011]);
  expect(cuts.map((cut) => keys(cut)[0])).toEqual([0, 0, 0, 0]);
  expect(cuts[0]?.frames).toHaveLength(1);
});

test('frames that depend on a lost keyframe are left out', () => {
  const { cuts, run } = take();
  run(7, { lose: 96 });
  expect(cuts[1]?.frames.slice(0, 2)).toMatchObject([{ key: true, slot: 0 }, { slot: 49 }]);
});

test.each([150, 151, 152])('a take of %i packets marks its last piece', (packets) => {
  const { cuts, run, finish } = take();
  run(packets * PACKET_SEC);
  finish();
  expect(cuts.map(({ last }) => last)).toEqual(packets < 152 ? [true] : [false, true]);
});
