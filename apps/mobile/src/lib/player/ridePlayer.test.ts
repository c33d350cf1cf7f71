import { FakeMedia, FakeTimers } from '@railside/client/testing';
import { expect, test } from 'vitest';
import { highlightsOf, marksAt } from './highlights';
import { RidePair } from './ridePair';
import { RidePlayer } from './ridePlayer';

const FOOTAGE = { fps: 30, durationSec: 3600 };
const closeUp = async () => 'close';
const mark = (atSec: number) => ({ fromSec: Math.max(0, atSec - 10), atSec, toSec: atSec + 5 });

async function openPlayer(timers = new FakeTimers()) {
  const video = new FakeMedia(timers, { ...FOOTAGE, seekMs: 300, startMs: 40 });
  const player = new RidePlayer(video, async () => 'wide', FOOTAGE, timers);
  await timers.pass(1000);
  return { timers, video, player };
}

test('another copy carries on at the same place and speed, playing or on the same frame', async () => {
  const { timers, video, player } = await openPlayer();
  player.seek(100);
  player.setRate(0.5);
  player.play();
  await timers.pass(2340);
  const left = player.position();
  player.switchTo(closeUp);
  await timers.pass(2000, () =>
    expect(player.state.get().positionSec).toBeGreaterThanOrEqual(left),
  );
  const resumed = video.position();
  await timers.pass(2000);
  expect(video.urls).toEqual(['wide', 'close']);
  expect(resumed - left).toBeLessThan(1);
  expect(video.position() - resumed).toBeCloseTo(1);

  player.pause();
  const frame = player.position();
  player.switchTo(async () => 'wide');
  await timers.pass(2000);
  expect([video.position(), video.playing, video.urls.at(-1)]).toEqual([frame, false, 'wide']);
});

test('two rides stay in step when one of them changes copy', async () => {
  const { timers, ...one } = await openPlayer();
  const other = await openPlayer(timers);
  const pair = new RidePair([one.player, other.player]);
  pair.side(other.player).seek(20);
  pair.play();
  await timers.pass(3000);
  one.player.switchTo(closeUp);
  await timers.pass(3000);
  expect([one.video.playing, other.video.playing]).toEqual([true, true]);
  expect(other.video.position() - one.video.position()).toBeCloseTo(20, 1);
});

test('highlights that overlap are one', () => {
  expect(highlightsOf([300, 4, 105, 119, 134].map(mark))).toEqual([
    { startSec: 0, endSec: 9 },
    { startSec: 95, endSec: 124 },
    { startSec: 124, endSec: 139 },
    { startSec: 290, endSec: 305 },
  ]);
});

test('a mark’s words show from its lead to its tail, with at most one other', () => {
  const marks = [100, 103, 106].map(mark);
  const shownAt = (sec: number) => marksAt(marks, sec).map(({ atSec }) => atSec);
  expect([89, 90, 97, 104.6, 110, 111].map(shownAt)).toEqual([
    [],
    [100],
    [100, 103],
    [103, 106],
    [106],
    [],
  ]);
});

test('highlights play in turn, show nothing between, and stop after the last', async () => {
  const { timers, video, player } = await openPlayer();
  const seen = new Set<number>();
  player.playSpans(highlightsOf([105, 1800, 3599].map(mark)));
  await timers.pass(50_000, () => seen.add(Math.floor(video.position() / 5) * 5));
  expect([...seen].filter((sec) => sec < 3600)).toEqual([
    95, 100, 105, 110, 1790, 1795, 1800, 1805, 3585, 3590, 3595,
  ]);
  expect(player.state.get()).toMatchObject({ playing: false, spanIndex: undefined });
});

test('a pause or another copy keeps the highlights going, and a seek leaves them', async () => {
  const { timers, player } = await openPlayer();
  player.playSpans(highlightsOf([105, 1800, 2400].map(mark)));
  await timers.pass(5000);
  player.pause();
  player.switchTo(closeUp);
  await timers.pass(2000);
  player.play();
  await timers.pass(12_000);
  expect(player.state.get()).toMatchObject({ playing: true, spanIndex: 1 });
  player.seek(2000);
  await timers.pass(1340);
  expect(player.position()).toBeCloseTo(2001, 0);
});
