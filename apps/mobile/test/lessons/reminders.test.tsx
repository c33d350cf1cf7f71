import { DAY, MINUTE } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NotificationPermission } from '../../src/screens/settings/NotificationPermission';
import { LessonsProvider } from '../../src/services/lessons/LessonsProvider';
import { notificationCentre } from '../fakes/notifications';
import { fakeServer, renderScreen } from '../render';
import { lessonIn } from './lesson';

/** Shows Settings' notice with a lesson booked. Returns how many minutes ahead its reminder may come. */
async function withLessonIn(
  milliseconds: number,
): Promise<() => { earliest: number; latest: number }> {
  const lesson = lessonIn(milliseconds);
  fakeServer.on(lessonsApi.list, { items: [lesson], nextCursor: null });
  await renderScreen(NotificationPermission, { wrapper: LessonsProvider });
  await waitFor(() => expect(notificationCentre.scheduled.size).toBe(1));
  const ahead = (at: Date | number = NaN): number =>
    (Date.parse(lesson.startAt) - Number(at)) / MINUTE;
  return () => {
    const [reminder] = notificationCentre.scheduled.values();
    return { earliest: ahead(reminder?.trigger?.date), latest: ahead(reminder?.latest) };
  };
}

test.each([7 * 24 * 60, 120, 60, 30, 20])(
  'on a new install, the reminder of a lesson %d minutes away comes before the room opens',
  async (minutes) => {
    const { earliest, latest } = (await withLessonIn(minutes * MINUTE))();
    expect(latest).toBeGreaterThanOrEqual(5);
    expect(earliest).toBeLessThanOrEqual(Platform.OS === 'ios' ? 15 : 65);
  },
);

test('the reminder comes 15 minutes before, on Android once alarms are allowed', async () => {
  const reminder = await withLessonIn(DAY);
  if (Platform.OS === 'android')
    fireEvent.press(await screen.findByRole('button', { name: 'Allow alarms' }));
  await waitFor(() => expect(reminder()).toEqual({ earliest: 15, latest: 15 }));
  expect(screen.queryByText('Lesson reminders may come early')).toBeNull();
});
