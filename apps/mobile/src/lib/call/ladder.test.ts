import { MINUTE, SECOND } from '@railside/domain/core';
import type { Picture } from '@railside/domain/rooms';
import { expect, test } from 'vitest';
import { Governor, RIDER_LADDER } from './ladder';
import { TICK_MS } from './policy';

/** Each picture that a link leads to, with the second at which it began. */
function ride(
  duration: number,
  link: (at: number) => { kbps: number; loss?: number; sentKbps?: number; otherEnd?: 'weak' },
): [Picture, number][] {
  const governor = new Governor(RIDER_LADDER);
  const sample = {
    voiceReceived: 0,
    voiceLost: 0,
    bytesReceived: 0,
    bytesSent: 0,
    roundTripMs: 80,
    microphoneLevel: 0,
  };
  const pictures: [Picture, number][] = [];
  for (let at = 0; at < duration; at += TICK_MS) {
    const { kbps, loss = 0, sentKbps = kbps, otherEnd } = link(at);
    sample.bytesSent += (sentKbps * TICK_MS) / 8;
    sample.voiceReceived += 10 * (1 - loss);
    sample.voiceLost += 10 * loss;
    governor.observe({ ...sample, uplinkKbps: kbps }, at, otherEnd);
    const { picture } = governor.rung;
    if (pictures.at(-1)?.[0] !== picture) pictures.push([picture, at / SECOND]);
  }
  return pictures;
}

const names = (pictures: [Picture, number][]): Picture[] => pictures.map(([picture]) => picture);

test('an estimate that starts low and grows costs no picture', () => {
  expect(names(ride(MINUTE, (at) => ({ kbps: 300 * 1.08 ** (at / SECOND) })))).toEqual(['full']);
});

test('an estimate that stays low only because the scene is still costs no picture', () => {
  expect(names(ride(MINUTE, () => ({ kbps: 300, sentKbps: 150 })))).toEqual(['full']);
});

test('a dip shorter than a second costs no picture', () => {
  const dip = (at: number): { kbps: number } => ({ kbps: at >= 5000 && at < 5600 ? 100 : 2000 });
  expect(names(ride(MINUTE, dip))).toEqual(['full']);
});

test('a collapse goes straight to voice only, and the way back is a rung at a time', () => {
  const pictures = ride(2 * MINUTE, (at) => ({ kbps: at >= 5000 && at < 15_000 ? 90 : 2000 }));
  expect(names(pictures)).toEqual(['full', 'off', 'small', 'soft', 'sharp', 'full']);
  expect(pictures[1]?.[1]).toBeLessThan(6.5);
});

test('an uplink that collapses by itself loses its picture as soon as the other end bears that out', () => {
  const pictures = ride(10 * SECOND, (at) =>
    at < 5000 ? { kbps: 2000 } : { kbps: 90, otherEnd: 'weak' },
  );
  expect(pictures.at(-1)).toEqual(['off', 5]);
  expect(names(ride(MINUTE, () => ({ kbps: 2000, otherEnd: 'weak' })))).toEqual(['full']);
});

test('a link that wavers about a floor comes to rest below it', () => {
  const wavering = (at: number): { kbps: number } => ({
    kbps: Math.floor(at / 4000) % 2 ? 400 : 520,
  });
  expect(names(ride(10 * MINUTE, wavering))).toEqual(['full', 'sharp', 'soft']);
});

test('voice that is being crowded out sheds picture even while the estimate looks well', () => {
  const pictures = ride(10 * SECOND, (at) => ({ kbps: 2000, loss: at >= 5000 ? 0.6 : 0 }));
  expect(names(pictures)).toEqual(['full', 'sharp', 'soft', 'small', 'off']);
});

test('each failed try at a picture doubles the wait for the next, up to a limit', () => {
  const tries = ride(10 * MINUTE, () => ({ kbps: 90 })).filter(([picture]) => picture === 'small');
  const waits = tries
    .slice(1)
    .map(([, at], index) => Math.floor((at - (tries[index]?.[1] ?? 0)) / 10) * 10);
  expect(waits).toEqual([40, 80, 160, 160]);
});
