import { DAY, HOUR, type Page } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { providersApi, type ListedProvider } from '@railside/domain/providers';
import { replaysApi } from '@railside/domain/replays';
import {
  proposalsApi,
  seriesApi,
  type Proposal,
  type Series,
  type Week,
} from '@railside/domain/series';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { ProposalScreen } from '../../src/screens/lessons/proposals/ProposalScreen';
import { SeriesScreen } from '../../src/screens/lessons/series/SeriesScreen';
import { fakeServer, renderScreen } from '../render';
import { LESSON_ID, lessonIn, providerId, showLesson } from './lesson';

const pageOf = <Item,>(...items: Item[]): Page<Item> => ({ items, nextCursor: null });
const press = async (name: string | RegExp): Promise<void> =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1) as never);

async function showSeries(
  startsIn: number,
  state: Week['state'],
  more?: Partial<Series>,
): Promise<void> {
  const lesson = lessonIn(startsIn);
  const week = {
    ...lesson,
    seriesId: 'series',
    state,
    moved: false,
    hasLesson: state === 'booked',
  };
  const series: Series = {
    ...{ ...lesson, id: 'series', weeks: [week], usualAt: lesson.startAt, askedCredits: 40 },
    ...{ weekday: 5, time: '09:00', timezone: 'UTC', everyWeeks: 1, endedBy: null, endMessage: '' },
    ...more,
  };
  for (const route of [seriesApi.get, seriesApi.end, seriesApi.acceptPrice])
    fakeServer.on(route, series);
  await renderScreen(SeriesScreen, { name: 'Series', params: { seriesId: series.id } });
}

test('a new price is accepted as the very price on the button', async () => {
  await showSeries(6 * DAY, 'needs_price', { askedCredits: 55 });
  await screen.findByText(/is not booked yet\. Accept by/);
  await press('Accept 55 credits a lesson');
  await waitFor(() =>
    expect(fakeServer.calls(seriesApi.acceptPrice)).toMatchObject([{ body: { priceCredits: 55 } }]),
  );
});

test('ending a series leaves booked a lesson that would cost credits to cancel', async () => {
  await showSeries(12 * HOUR, 'booked');
  await press('End standing lesson');
  await screen.findByText(/is under 24 hours away, so it stays booked/);
  await press('End standing lesson');
  await waitFor(() => expect(fakeServer.calls(seriesApi.end)).toHaveLength(1));
  expect(fakeServer.calls(seriesApi.end)[0]?.body).toEqual({ message: '', keepLate: true });
});

test('Book again opens on the same time and length next week', async () => {
  const lesson = lessonIn(-HOUR, { status: 'cancelled', reason: 'never_talked', durationMin: 45 });
  fakeServer.on(providersApi.get, {} as ListedProvider);
  const { navigated } = await showLesson(lesson);
  await press('Book again');
  const startAt = dayjs(lesson.startAt).add(1, 'week').toISOString();
  expect(navigated).toEqual([['BookLesson', { providerId, startAt, minutes: '45' }]]);
});

test('a proposed new time is on its lesson’s page, and one tap accepts it', async () => {
  const lesson = lessonIn(3 * DAY);
  const proposal: Proposal = {
    ...{ ...lessonIn(4 * DAY), id: 'proposal', lessonId: LESSON_ID, fromAt: lesson.startAt },
    status: 'open',
    ...{ priceCredits: null, message: '', createdAt: lesson.startAt },
  };
  fakeServer.on(proposalsApi.list, pageOf(proposal));
  fakeServer.on(proposalsApi.accept, proposal);
  await showLesson(lesson);
  await press('Accept');
  await screen.findByText('Lesson moved');
  expect(fakeServer.calls(proposalsApi.accept)).toMatchObject([{ params: { id: 'proposal' } }]);
});

test('a rider asks for a replay as they accept a proposed lesson', async () => {
  const lesson = lessonIn(4 * DAY);
  const proposal: Proposal = {
    ...{ ...lesson, status: 'open', lessonId: null, fromAt: null },
    ...{ message: '', createdAt: lesson.startAt },
  };
  for (const route of [proposalsApi.get, proposalsApi.accept]) fakeServer.on(route, proposal);
  fakeServer.on(replaysApi.outlook, { outlook: 'no_recorder' });
  await renderScreen(ProposalScreen, { name: 'Proposal', params: { proposalId: proposal.id } });
  await fireEvent.press(await screen.findByRole('switch', { name: 'Record a replay' }));
  await screen.findByText(/^Don’t count on a replay/);
  await press('Accept');
  await waitFor(() =>
    expect(fakeServer.calls(proposalsApi.accept)).toMatchObject([{ body: { replay: true } }]),
  );
});

test('a coach waives a late fee, knowing what she gives up', async () => {
  const lesson = lessonIn(HOUR, { status: 'cancelled', reason: 'rider_cancelled_late' });
  await showLesson(lesson, 'provider');
  await press('Waive the fee');
  await screen.findByText(
    'Test rider gets 40 credits back, and you give up the 32 that you earned.',
  );
  for (const route of [lessonsApi.get, lessonsApi.waive]) {
    fakeServer.on(route, { ...lesson, refunded: true, waived: true });
  }
  await press('Give back 40 credits');
  await screen.findByText('You waived Test rider’s fee for cancelling late.');
});
