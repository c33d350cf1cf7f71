import type { Page } from '@playwright/test';
import { REJOIN_WINDOW_MS } from '@railside/domain/lessons';
import { bookedPair } from '../../apps/server/src/testing/rooms.ts';
import {
  expectDevicesReleased,
  expectSpoken,
  expectCoaching,
  openSeat,
  SIDEWAYS,
} from '../support/call.ts';
import { expect, screenshot } from '../support/fixtures.ts';
import { expectSteadyCall } from '../support/longCall.ts';
import { test } from '../support/relayed.ts';

/** The kinds of candidate that a page's connections have to choose from. */
function candidateKinds(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const kinds = new Set<string>();
    for (const peer of callProbe.peers) {
      (await peer.getStats()).forEach((entry: { type: string; candidateType: string }) => {
        if (entry.type === 'local-candidate') kinds.add(entry.candidateType);
      });
    }
    return [...kinds];
  });
}

const connectionsMade = (page: Page): Promise<number> => page.evaluate(() => callProbe.built);

test('a relayed call comes through every kind of break', async ({ server, open, arena }) => {
  const booked = await bookedPair(server, { startsInMin: 0 });
  const path = `/app/arena-check?lessonId=${booked.lesson.id}`;
  const [rider, coach] = await Promise.all([
    openSeat(open, booked, 'camera', { arena, path, viewport: SIDEWAYS }),
    openSeat(open, booked, 'coach', { path }),
  ]);
  const both: [Page, Page] = [rider, coach];

  await test.step('the arena check calls itself through the relay', async () => {
    await expect(rider.getByRole('button', { name: 'Test the connection again' })).toBeVisible();
    await expect(rider.getByText('This network may block calls')).toBeHidden();
  });

  await test.step('both join at the same instant, and media is relayed', async () => {
    await Promise.all(
      both.map((page) => page.getByRole('button', { name: 'Join lesson' }).dispatchEvent('click')),
    );
    await expectSpoken(rider, 'Your coach has joined.');
    await expectCoaching(...both);
    expect(await Promise.all(both.map(candidateKinds))).toEqual([['relay'], ['relay']]);
  });

  await test.step('a server restart does not interrupt it', async () => {
    const before = await connectionsMade(rider);
    await server.kill();
    await rider.getByRole('button', { name: 'Mute' }).click();
    await expect(coach.getByText('Rider muted')).toBeVisible();
    await rider.getByRole('button', { name: 'Unmute' }).click();
    await expectCoaching(...both);
    await server.start();
    await expectCoaching(...both);
    expect(await connectionsMade(rider)).toBe(before);
  });

  await test.step('handovers kill the path and the socket, and leave nothing behind', async () => {
    await expectSteadyCall({ pages: both, link: arena.link, rounds: 3, roundMs: 0 });
  });

  await test.step('an outage past 2 minutes ends it aloud, and Rejoin brings it back', async () => {
    arena.link.cut();
    await expect(rider.getByText('Reconnecting')).toBeVisible();
    await expectSpoken(rider, 'Link lost. Keep riding, reconnecting.');
    await screenshot(rider, 'call-rider-reconnecting');
    await rider.evaluate((ms) => (callProbe.skippedMs += ms), REJOIN_WINDOW_MS);
    await expectSpoken(rider, 'The call has ended. Tap Rejoin when you can.');
    await expectDevicesReleased(rider);
    await screenshot(rider, 'call-rejoin');
    arena.link.restore();
    await rider.getByRole('button', { name: 'Rejoin' }).click();
    await expectCoaching(...both);
  });

  await test.step('a reload in mid-lesson goes straight back into the call', async () => {
    await Promise.all(both.map((page) => page.reload()));
    await expectSpoken(rider, 'Your coach has joined.');
    await expectCoaching(...both);
  });
});
