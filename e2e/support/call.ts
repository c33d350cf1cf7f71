import { expect, type Page } from '@playwright/test';
import type { Seat } from '@railside/domain/lessons';
import type { Booked } from '../../apps/server/src/testing/rooms.ts';
import { installCallProbe, received, type Received } from './callProbe.ts';
import { button } from './controls.ts';
import type { Open } from './fixtures.ts';
import type { Arena } from './network/arena.ts';

export const SIDEWAYS = { width: 844, height: 390 };

export function roomPath({ lesson }: Booked, seat: Seat): string {
  return `/app/lessons/${lesson.id}/room${seat === 'pocket' ? '?seat=pocket' : ''}`;
}

interface Way {
  path?: string;
  /** The phone's own network, where it is not the machine's. */
  arena?: Arena;
  viewport?: { width: number; height: number };
}

/** Opens the phone that belongs in `seat`, which goes straight into the room unless given a path. */
export function openSeat(open: Open, booked: Booked, seat: Seat, way: Way = {}): Promise<Page> {
  const { path = roomPath(booked, seat), arena, viewport } = way;
  return open(seat === 'coach' ? booked.provider : booked.rider, path, {
    ...(arena && { baseURL: arena.baseURL }),
    ...(viewport && { viewport }),
    prepare: (page) => installCallProbe(page, { turnUrl: arena?.turnUrl, smallPicture: true }),
  });
}

/** Whether a page's microphone is open, and whether it plays each voice that it is sent. */
export function sound(page: Page): Promise<{ speaks: boolean; hears: boolean[] }> {
  return page.evaluate(() => ({
    speaks: callProbe.tracks.some(({ kind, enabled }) => kind === 'audio' && enabled),
    hears: [...callProbe.peers]
      .flatMap((peer) => peer.getReceivers())
      .filter(({ track }) => track.kind === 'audio')
      .map(({ track }) => track.enabled),
  }));
}

async function expectMore(page: Page, counts: (keyof Received)[]): Promise<void> {
  const before = await received(page);
  const stillWaiting = async (): Promise<string[]> => {
    const now = await received(page);
    return counts.filter((count) => now[count] <= before[count]);
  };
  await expect.poll(stillWaiting, { intervals: [100], timeout: 60_000 }).toEqual([]);
}

/** From now, each page takes in more sound, and not just packets. */
export async function expectVoice(...pages: Page[]): Promise<void> {
  await Promise.all(pages.map((page) => expectMore(page, ['packetsReceived', 'totalAudioEnergy'])));
}

export async function expectVoiceAndPicture(...pages: Page[]): Promise<void> {
  await Promise.all([
    expectVoice(...pages),
    ...pages.map((page) => expectMore(page, ['framesDecoded'])),
  ]);
}

/** Voice both ways and the rider's picture. A busy machine may rightly cost the coach's picture. */
export async function expectCoaching(rider: Page, coach: Page): Promise<void> {
  await Promise.all([expectVoice(rider), expectVoiceAndPicture(coach)]);
}

export async function expectSpoken(page: Page, phrase: string): Promise<void> {
  await expect.poll(() => page.evaluate(() => callProbe.spoken)).toContain(phrase);
}

export async function expectDevicesReleased(page: Page): Promise<void> {
  const held = (): Promise<number> =>
    page.evaluate(
      () =>
        callProbe.peers.size +
        callProbe.tracks.filter((track) => track.readyState === 'live').length,
    );
  await expect.poll(held).toBe(0);
}

export async function holdToEnd(page: Page): Promise<void> {
  const end = button(page, 'Hold to end');
  await end.hover();
  await page.mouse.down();
  await expect(end).toBeHidden();
  await page.mouse.up();
}
