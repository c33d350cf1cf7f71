import { expect, type Page } from '@playwright/test';
import { shows, type Point, type Size } from '@railside/follow';
import { farClip, type FarClip } from '../../apps/server/src/testing/farClip.ts';
import type { Booked } from '../../apps/server/src/testing/rooms.ts';
import { roomPath, SIDEWAYS } from './call.ts';
import { installCallProbe } from './callProbe.ts';
import type { Open } from './fixtures.ts';
import { glance, installHorseCamera } from './horseCamera.ts';

export const LAP_SECONDS = 12;
export const SMALL_PICTURE = { width: 640, height: 360 };

export function oneHorse(): Promise<FarClip> {
  return farClip({ ...SMALL_PICTURE, seconds: LAP_SECONDS });
}

/** A stand phone whose camera sees `clip`. */
export function openStand(
  open: Open,
  booked: Booked,
  clip: FarClip,
  size: Size = SMALL_PICTURE,
): Promise<Page> {
  return open(booked.rider, roomPath(booked, 'camera'), {
    viewport: SIDEWAYS,
    async prepare(page) {
      await installCallProbe(page);
      await installHorseCamera(page, clip.path, size);
    },
  });
}

/** The moment of the clip at which its first horse, the bay, is nearest to `coat`. */
export function momentOf({ x, y }: Point, clip: FarClip): number {
  const moments = Array.from({ length: LAP_SECONDS * 30 }, (_, frame) => frame / 30);
  const distances = moments.map((t) => {
    const horse = clip.horseAt(t);
    return Math.hypot(horse.x + horse.w / 2 - x, horse.y + horse.h / 2 - y);
  });
  return moments[distances.indexOf(Math.min(...distances))] ?? NaN;
}

/** Waits until a close view has panned a quarter of the picture without once cutting the horse off. */
export async function expectFollowed(coach: Page, clip: FarClip, actor = 0): Promise<void> {
  let middles: number[] = [];
  async function distancePanned(): Promise<number> {
    const { coat, view } = await glance(coach);
    const followed = view.w <= 0.55 && shows(view, clip.horseAt(momentOf(coat, clip), actor));
    middles = followed ? [...middles, view.x + view.w / 2] : [];
    return middles.length < 5 ? 0 : Math.max(...middles) - Math.min(...middles);
  }
  await expect.poll(distancePanned, { intervals: [100], timeout: 90_000 }).toBeGreaterThan(0.25);
}
