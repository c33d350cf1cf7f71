import { HOUR, MINUTE } from '@railside/domain/core';
import { expect, test } from 'vitest';
import { firstOverdue } from './overdue';
import { videoOf } from './testing';
import type { UploadPhase, UploadView } from './types';

/** An hour's worth at 2 Mbit/s is left of it. */
function ride(rideId: string, phase: UploadPhase): UploadView {
  return { rideId, phase, video: { ...videoOf(rideId), sizeBytes: 1e9 }, sentBytes: 1e8 };
}

const uploading = { name: 'uploading', secondsLeft: null } as const;

test.each<[UploadPhase, number]>([
  [uploading, 90 * MINUTE],
  [{ name: 'preparing' }, 30 * MINUTE],
  [{ name: 'waiting', on: 'signal' }, 30 * MINUTE],
  [{ name: 'waiting', on: 'wifi' }, 12 * HOUR],
])('a ride that is %j is overdue after %d ms', (phase, after) => {
  expect(firstOverdue([ride('a', phase)])).toEqual({ rideId: 'a', after });
});

test('rides that share the link are given the time of all of them', () => {
  expect(firstOverdue([ride('a', uploading), ride('b', uploading)])?.after).toBe(150 * MINUTE);
});

test('a ride that needs the app comes before one that the system is sending', () => {
  expect(firstOverdue([ride('a', uploading), ride('b', { name: 'queued' })])?.rideId).toBe('b');
});

test('a ride that the rider has paused, or has been told about, is never overdue', () => {
  const failed = { name: 'failed', cause: 'phone_full' } as const;
  expect(firstOverdue([ride('a', { name: 'paused' }), ride('b', failed)])).toBeNull();
});
