import { Refusal } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { seriesApi, type Week } from '@railside/domain/series';
import {
  calendarFeedApi,
  studentsApi,
  type PrivateNote,
  type Student,
} from '@railside/domain/students';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { invalidate } from '../../src/api/queryClient';
import { CalendarFeedScreen } from '../../src/screens/students/CalendarFeedScreen';
import { PrivateNotes } from '../../src/screens/students/student/PrivateNotes';
import { WeekScreen } from '../../src/screens/students/week/WeekScreen';
import { PrivateNotesProvider } from '../../src/services/students/PrivateNotesProvider';
import { lessonIn } from '../lessons/lesson';
import { fakeServer, renderScreen } from '../render';

const page = <Item,>(...items: Item[]) => ({ items, nextCursor: null });
const press = async (label: string | RegExp) =>
  fireEvent.press(await screen.findByLabelText(label));

it('lays out a week of lessons, kept weeks and days off, without what was cancelled', async () => {
  const on = (day: number, hour: number) => ({
    id: `${day}/${hour}`,
    startAt: new Date(2031, 2, day, hour).toISOString(),
  });
  const kept = (when: object) =>
    ({ ...lessonIn(0), ...when, seriesId: 'series' }) as unknown as Week;
  const cancelled = { status: 'cancelled', reason: 'rider_cancelled' } as const;
  fakeServer.on(
    lessonsApi.list,
    page(lessonIn(0, on(3, 16)), lessonIn(0, { ...on(4, 9), ...cancelled })),
  );
  fakeServer.on(seriesApi.keptWeeks, page(kept(on(3, 9)), kept(on(3, 16))));
  const hours = { timezone: 'UTC', slots: [], noticeMin: 0, gapMin: 0 };
  fakeServer.on(lessonsApi.availability, { ...hours, daysOff: ['2031-03-09'] });
  const params = { date: '2031-03-05' };
  const { navigated } = await renderScreen(WeekScreen, { name: 'Week', params, role: 'provider' });

  expect(await screen.findByText('2 lessons · 1 h · 1 not booked yet')).toBeOnTheScreen();
  const day = (date: string) => within(screen.getByTestId(`day-${date}`));
  expect(day('2031-03-04').getByText('No lessons')).toBeOnTheScreen();
  expect(await day('2031-03-09').findByText('Day off')).toBeOnTheScreen();
  for (const entry of day('2031-03-03').getAllByTestId('week-entry')) fireEvent.press(entry);
  expect(navigated).toEqual([
    ['Series', { seriesId: 'series' }],
    ['Lesson', { lessonId: '3/16' }],
  ]);
});

describe('editing a private note', () => {
  const writtenAt = '2027-01-02T10:00:00.000Z';
  const student = { userId: 'rider', displayName: 'Test rider' } as Student;
  let held: PrivateNote[];

  async function startEditing(): Promise<void> {
    held = [{ id: 'old', text: 'Tense in canter', writtenAt }];
    fakeServer.on(studentsApi.notes, () => page(...held));
    fakeServer.on(studentsApi.deleteNote, ({ params }) => {
      held = held.filter(({ id }) => id !== params.noteId);
      return undefined;
    });
    const Notes = () => <PrivateNotes student={student} />;
    await renderScreen(Notes, { role: 'provider', wrapper: PrivateNotesProvider });
    fireEvent.press(await screen.findByText('Tense in canter'));
    fireEvent.changeText(await screen.findByLabelText('Your note'), 'From the phone');
  }

  it('keeps an edit that another device made meanwhile', async () => {
    await startEditing();
    fakeServer.on(studentsApi.addNote, ({ params, body }) => {
      held = [...held, { ...body, id: params.noteId }];
      return undefined;
    });
    held = [{ id: 'other', text: 'From the laptop', writtenAt }];
    await act(() => invalidate('students'));
    await press('Save');
    await waitFor(() => expect(fakeServer.calls(studentsApi.deleteNote)).toHaveLength(1));
    expect(held).toMatchObject([
      { text: 'From the laptop' },
      { text: 'From the phone', writtenAt },
    ]);
    expect(screen.getAllByTestId('private-note')).toHaveLength(2);
  });

  it('keeps on the device an edit that the server refuses', async () => {
    await startEditing();
    fakeServer.on(studentsApi.addNote, () => {
      throw new Refusal(409, 'too_many_private_notes', '', { limit: 1000 });
    });
    await press('Save');
    expect(await screen.findByText(/^Only on this device/)).toBeOnTheScreen();
    expect(screen.getByText('From the phone')).toBeOnTheScreen();
  });
});

it('offers the feed to a calendar that can take it, and asks before revoking it', async () => {
  let url: string | null = '/calendar/lessons.ics?token=secret';
  fakeServer.on(calendarFeedApi.get, () => ({ url }));
  fakeServer.on(calendarFeedApi.revoke, () => void (url = null));
  const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderScreen(CalendarFeedScreen, { name: 'CalendarFeed' });
  await screen.findByLabelText('Copy link');
  if (Platform.OS === 'ios') {
    await press('Open in my calendar app');
    expect(opened).toHaveBeenCalledWith(expect.stringMatching(/^webcal:\/\/.+\?token=secret$/));
  } else {
    expect(screen.queryByLabelText('Open in my calendar app')).toBeNull();
  }

  await press('Turn off this link');
  expect(url).not.toBeNull();
  await press('Turn off');
  expect(await screen.findByLabelText('Make my private link')).toBeOnTheScreen();
});
