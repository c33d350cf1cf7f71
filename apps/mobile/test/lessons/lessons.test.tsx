import { DAY, HOUR, MINUTE, Refusal, type Page } from '@railside/domain/core';
import { lessonsApi, type Lesson } from '@railside/domain/lessons';
import { providersApi, type ListedProvider } from '@railside/domain/providers';
import { reviewsApi } from '@railside/domain/reviews';
import { walletApi } from '@railside/domain/wallet';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Linking } from 'react-native';
import { invalidate } from '../../src/api/queryClient';
import { JournalProvider } from '../../src/services/journal/JournalProvider';
import { LessonsProvider } from '../../src/services/lessons/LessonsProvider';
import { i18n } from '../../src/i18n';
import { formatTime } from '../../src/i18n/format';
import { navigationRef } from '../../src/shell/Navigation';
import { AvailabilityScreen } from '../../src/screens/lessons/availability/AvailabilityScreen';
import { BookLessonScreen } from '../../src/screens/lessons/booking/BookLessonScreen';
import { LessonsScreen } from '../../src/screens/lessons/LessonsScreen';
import { setNetwork } from '../fakes/network';
import { notificationCentre } from '../fakes/notifications';
import { fakeServer, renderScreen, SERVER_URL } from '../render';
import { LESSON_ID, lessonIn, providerId, showLesson } from './lesson';

const pageOf = <Item,>(...items: Item[]): Page<Item> => ({ items, nextCursor: null });

function RiderParts({ children }: PropsWithChildren): ReactElement {
  return (
    <LessonsProvider>
      <JournalProvider>{children}</JournalProvider>
    </LessonsProvider>
  );
}

const press = async (name: string | RegExp, role = 'button'): Promise<void> =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('a booking sends the price seen and the remembered arena, and outlasts no signal', async () => {
  const lesson = lessonIn(3 * DAY);
  const arena = { arenaAddress: 'North arena', emergencyContact: 'Barn office' };
  const provider = { displayName: 'Test provider', livePricePer30: 41 } as ListedProvider;
  fakeServer.on(providersApi.get, provider);
  fakeServer.on(lessonsApi.slots, { ...pageOf(lesson.startAt), timezone: 'Asia/Kathmandu' });
  fakeServer.on(lessonsApi.lastPlan, { ...arena, horseId: null });
  fakeServer.on(walletApi.wallet, { balance: 100, held: 0, available: 100 });
  fakeServer.on(lessonsApi.book, lesson);
  const { navigated } = await renderScreen(BookLessonScreen, {
    name: 'BookLesson',
    params: { providerId },
    wrapper: RiderParts,
  });
  await press('45 min · 62', 'radio');
  await press(formatTime(lesson.startAt), 'radio');
  await screen.findByText('38 left after');
  await screen.findByText('North arena · Barn office');
  fireEvent.changeText(screen.getByLabelText('What do you want to work on?'), 'Spins');

  act(() => setNetwork('NONE'));
  await press(/^Book /);
  await screen.findByText("You're offline");
  act(() => setNetwork('CELLULAR'));
  await press('Retry');

  await waitFor(() => expect(navigated).toEqual([['Lesson', { lessonId: LESSON_ID }]]));
  expect(fakeServer.calls(lessonsApi.book)).toMatchObject([
    {
      body: { ...arena, goal: 'Spins', durationMin: 45, priceCredits: 62, startAt: lesson.startAt },
    },
  ]);
});

test('the phone’s own reminder moves and cancels with the lesson', async () => {
  notificationCentre.alarmsAllowed = true;
  const scheduled = (): unknown[] =>
    [...notificationCentre.scheduled.values()].map(({ trigger }) => trigger?.date?.getTime());
  async function serverLists(...lessons: Lesson[]): Promise<void> {
    fakeServer.on(lessonsApi.list, pageOf(...lessons));
    await act(() => invalidate('lessons'));
    const times = lessons.map(({ startAt }) => Date.parse(startAt) - 15 * MINUTE);
    await waitFor(() => expect(scheduled()).toEqual(times));
  }
  await renderScreen(LessonsScreen, {
    name: 'Lessons',
    role: 'provider',
    wrapper: LessonsProvider,
  });
  await serverLists(lessonIn(2 * DAY));
  await serverLists(lessonIn(3 * DAY));
  await serverLists();
  await screen.findByText('No lessons booked');
});

test('Join counts down until the room opens, then leads each side to its check', async () => {
  await showLesson(lessonIn(30 * MINUTE));
  expect(await screen.findByRole('button', { name: /^Join in 2\d:\d\d$/ })).toBeDisabled();
  for (const role of ['rider', 'provider'] as const) {
    screen.unmount();
    const { navigated } = await showLesson(lessonIn(4 * MINUTE), role);
    await act(() => invalidate('lessons'));
    await press(/^Join$/);
    expect(navigated).toEqual([['ArenaCheck', { lessonId: LESSON_ID }]]);
  }
});

test('a cancellation that turns out to cost is stated before it is charged', async () => {
  const lesson = lessonIn(25 * HOUR);
  fakeServer.on(lessonsApi.cancel, ({ body }) => {
    if (!body?.costCredits) throw new Refusal(409, 'cancel_costs', '', { cost: 40 });
    const cancelled = { ...lesson, status: 'cancelled', reason: 'rider_cancelled_late' } as const;
    fakeServer.on(lessonsApi.get, cancelled);
    return cancelled;
  });
  await showLesson(lesson);
  await press('Cancel lesson');
  await screen.findByText('Cancelling is free: 40 credits will come back to you.');
  for (const confirm of screen.getAllByRole('button', { name: 'Cancel lesson' }).slice(-1)) {
    fireEvent.press(confirm);
  }
  await press('Cancel and pay 40 credits');
  await screen.findByText('40 credits charged');
  expect(fakeServer.calls(lessonsApi.cancel).map(({ body }) => body?.costCredits)).toEqual([0, 40]);
});

test('the calendar file is opened by the system', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  fakeServer.on(lessonsApi.calendarLink, { url: '/signed.ics' });
  await showLesson(lessonIn(2 * DAY, { providerTimezone: 'Unknown/To_this_phone' }));
  await press('Add to calendar');
  await waitFor(() => expect(openURL).toHaveBeenCalledWith(`${SERVER_URL}/signed.ics`));
});

test('a provider edits hours, the zone and the gap, and saves them together', async () => {
  const slots = [{ weekday: 1, startTime: '09:00', endTime: '12:00' }];
  const saved = { timezone: 'America/Denver', slots, noticeMin: 120, gapMin: 0, daysOff: [] };
  fakeServer.on(lessonsApi.availability, saved);
  fakeServer.on(lessonsApi.setAvailability, saved);
  const timezone = 'America/Sao_Paulo';
  fakeServer.on(
    lessonsApi.timeZones,
    pageOf({ id: saved.timezone, name: 'Mountain Time' }, { id: timezone, name: 'Brasilia Time' }),
  );
  await renderScreen(AvailabilityScreen, { name: 'Availability', role: 'provider' });
  await press(/^Monday, 9:00/);
  await press('Until: 15 min later');
  await press('Sun', 'checkbox');
  await press('Done');
  await press(/^Time zone/);
  fireEvent.changeText(await screen.findByLabelText('City or time zone'), 'são p');
  expect(screen.queryByText('Mountain Time')).toBeNull();
  await press(/^Sao Paulo/);
  await press('10 min', 'radio');
  await press('Save');
  await screen.findByText('Saved');
  const hours = { startTime: '09:00', endTime: '12:15' };
  expect(fakeServer.calls(lessonsApi.setAvailability)).toMatchObject([
    {
      body: {
        ...saved,
        timezone,
        gapMin: 10,
        slots: [0, 1].map((weekday) => ({ weekday, ...hours })),
      },
    },
  ]);
});

test('an arena check in the last hour leads on into the room', async () => {
  const { navigated } = await showLesson(lessonIn(20 * MINUTE));
  await press('Arena check');
  expect(navigated).toEqual([['ArenaCheck', { lessonId: LESSON_ID }]]);
});

test('a review that is half written is not left without a question', async () => {
  fakeServer.on(reviewsApi.ofItem, pageOf());
  await showLesson(lessonIn(-DAY, { status: 'completed', reason: 'given' }));
  fireEvent.changeText(await screen.findByLabelText(i18n.t('reviews.text')), 'A patient coach');
  await act(async () => undefined);
  act(() => navigationRef.reset({ routes: [{ name: 'Lesson', params: { lessonId: LESSON_ID } }] }));
  await screen.findByText(i18n.t('common.discard.title'));
});
