import { SECOND } from '@railside/domain/core';
import type { Seat } from '@railside/domain/lessons';
import { expect, vi } from 'vitest';
import type { LoopbackRoom } from './loopbackRoom';
import { Phone, type Kept } from './phone';

export const pass = (milliseconds: number): Promise<unknown> =>
  vi.advanceTimersByTimeAsync(milliseconds);

export const phases = (...phones: Phone[]): string[] => phones.map(({ call }) => call.view.phase);

export function enter(room: LoopbackRoom, seat: Seat, kept?: Kept): Phone {
  const phone = new Phone(room, seat, kept);
  phone.call.join();
  return phone;
}

/** A coach and a stand phone in a working call. */
export async function lesson(
  room: LoopbackRoom,
  riderKept?: Kept,
): Promise<Record<'coach' | 'rider', Phone>> {
  const [coach, rider] = [enter(room, 'coach'), enter(room, 'camera', riderKept)];
  await pass(3 * SECOND);
  expect(phases(coach, rider)).toEqual(['live', 'live']);
  expect(rider.spoken.splice(0)).toEqual(['coachJoined']);
  return { coach, rider };
}

export async function withPocket(
  room: LoopbackRoom,
): Promise<Record<'coach' | 'rider' | 'pocket', Phone>> {
  const phones = await lesson(room);
  const pocket = enter(room, 'pocket');
  await pass(3 * SECOND);
  expect(pocket.spoken.splice(0)).toEqual(['coachJoined', 'voiceOnPocket']);
  return { ...phones, pocket };
}
