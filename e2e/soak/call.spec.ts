import { MIB, MINUTE } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { bookedPair } from '../../apps/server/src/testing/rooms.ts';
import {
  expectDevicesReleased,
  expectVoiceAndPicture,
  holdToEnd,
  openSeat,
} from '../support/call.ts';
import { expect } from '../support/fixtures.ts';
import { expectSteadyCall } from '../support/longCall.ts';
import { test } from '../support/relayed.ts';

const MINUTES = Number(process.env.CALL_MINUTES ?? 45);
const ROUNDS = 9;

test(`a call of ${MINUTES} minutes does not grow, and leaves nothing open`, async ({
  server,
  open,
  arena,
}) => {
  test.setTimeout((MINUTES + 5) * MINUTE);
  arena.link.set({ roundTripMs: 80 });
  const booked = await bookedPair(server, { startsInMin: 1, durationMin: 45 });
  const pages = await Promise.all([
    openSeat(open, booked, 'camera', { arena }),
    openSeat(open, booked, 'coach'),
  ]);
  await expectVoiceAndPicture(...pages);

  await expectSteadyCall({
    pages,
    link: arena.link,
    rounds: ROUNDS,
    roundMs: (MINUTES * MINUTE) / ROUNDS,
    report(footprints) {
      const sizes = footprints.map(
        ({ heapBytes, nodes }) => `${(heapBytes / MIB).toFixed(2)} MiB, ${nodes} nodes`,
      );
      console.log(`rider and coach: ${sizes.join('; ')}`);
    },
  });

  for (const page of pages) await holdToEnd(page);
  await Promise.all(pages.map(expectDevicesReleased));
  const params = { id: booked.lesson.id };
  await expect
    .poll(() => booked.rider.call(lessonsApi.get, { params }))
    .toMatchObject({ status: 'completed' });
});
