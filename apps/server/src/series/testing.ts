import { DAY } from '@railside/domain/core';
import { lessonsApi, type AvailabilityChange } from '@railside/domain/lessons';
import { notificationsApi } from '@railside/domain/notifications';
import { providersApi } from '@railside/domain/providers';
import { seriesApi, type Series, type SeriesBooking } from '@railside/domain/series';
import { walletApi } from '@railside/domain/wallet';
import { sessions } from '../accounts/tables.ts';
import { openAllHours } from '../testing/lessons.ts';
import { testProvider } from '../testing/providers.ts';
import type { TestServer, TestUser } from '../testing/server.ts';

/** A Monday. Denver's clocks go forward on 14 March, and Madrid's on 28 March. */
export const MONDAY = '2027-02-22T12:00:00.000Z';
/** The Friday after it, at 9 in Denver. */
export const FRIDAY = '2027-02-26T16:00:00.000Z';

export const daysAfter = (instant: string, days: number): string =>
  new Date(Date.parse(instant) + days * DAY).toISOString();

export interface Pair {
  rider: TestUser;
  coach: TestUser;
  start(booking?: Partial<SeriesBooking>, by?: TestUser): Promise<Series>;
  read(series: { id: string }): Promise<Series>;
  states(series: { id: string }): Promise<string[]>;
  setHours(settings: Partial<AvailabilityChange>): Promise<void>;
  setPrice(livePricePer30: number): Promise<unknown>;
  book(startAt: string, by?: TestUser): Promise<{ id: string }>;
  isFree(startAt: string): Promise<boolean>;
  held(): Promise<number>;
  /** Moves the clock there, and runs what has fallen due. */
  goTo(instant: string): Promise<void>;
  /** A rider with credits and no lessons. */
  stranger: TestUser;
}

/** Sets the clock to `MONDAY`, and makes a rider and a coach in Denver whose whole week is open. */
export async function newPair(server: TestServer, credits = 400): Promise<Pair> {
  server.clock.set(MONDAY);
  const rider = await server.user('rider', { credits, displayName: 'Rider' });
  const stranger = await server.user('rider', { credits: 400 });
  const coach = await testProvider(server, { displayName: 'Coach' });
  await server.ctx.db.update(sessions).set({ expiresAt: new Date('2200-01-01') });
  const lesson = { providerId: coach.id, durationMin: 30 } as const;
  const read: Pair['read'] = ({ id }) => coach.call(seriesApi.get, { params: { id } });
  const setHours: Pair['setHours'] = (settings) =>
    openAllHours(coach, { timezone: 'America/Denver', ...settings });
  await setHours({});
  return {
    ...{ rider, coach, stranger, read, setHours },
    start: (booking, by = rider) =>
      by.call(seriesApi.start, { body: { ...lesson, startAt: FRIDAY, ...booking } }),
    states: async (series) => (await read(series)).weeks.map(({ state }) => state),
    setPrice: (livePricePer30) =>
      coach.call(providersApi.setPrices, { body: { critiquePrice: 20, livePricePer30 } }),
    book: (startAt, by = stranger) => by.call(lessonsApi.book, { body: { ...lesson, startAt } }),
    async isFree(from) {
      const input = { params: { id: coach.id }, query: { from, limit: 1 } };
      return (await stranger.call(lessonsApi.slots, input)).items[0] === from;
    },
    held: async () => (await rider.call(walletApi.wallet)).held,
    goTo: (instant) => server.advance(Date.parse(instant) - +server.clock.now()),
  };
}

export async function titlesFor(user: TestUser): Promise<string[]> {
  const { items } = await user.call(notificationsApi.list, { query: { limit: 100 } });
  return items.map(({ title }) => title);
}
