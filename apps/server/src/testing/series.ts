import { DAY, HOUR } from '@railside/domain/core';
import { proposalsApi, seriesApi } from '@railside/domain/series';
import { chargedLesson } from './market.ts';
import type { TestServer, TestUser } from './server.ts';

export interface Standing {
  seriesId: string;
  /** Kept, and not yet booked. */
  weekId: string;
  /** Three open ones. */
  proposalIds: string[];
  /** A lesson that the rider cancelled late. */
  lateId: string;
}

/** A standing lesson and proposals between two people, from 30 days ahead. The coach's hours are open. */
export async function standingWork(
  server: TestServer,
  rider: TestUser,
  coach: TestUser,
  text: string,
): Promise<Standing> {
  const noonIn = (days: number): string =>
    new Date((Math.floor(+server.clock.now() / DAY) + days) * DAY + 12 * HOUR).toISOString();
  const series = await rider.call(seriesApi.start, {
    body: { providerId: coach.id, startAt: noonIn(30), durationMin: 30, arenaAddress: text },
  });
  const proposalIds: string[] = [];
  for (const days of [31, 32, 33]) {
    const body = {
      riderId: rider.id,
      startAt: noonIn(days),
      durationMin: 30,
      message: text,
    } as const;
    proposalIds.push((await coach.call(proposalsApi.propose, { body })).id);
  }
  const lateId = await chargedLesson(server, rider, coach);
  return { seriesId: series.id, weekId: series.weeks[0]?.id ?? '', proposalIds, lateId };
}
