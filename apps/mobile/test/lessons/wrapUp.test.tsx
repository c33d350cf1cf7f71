import { HOUR } from '@railside/domain/core';
import { lessonsApi, type Lesson } from '@railside/domain/lessons';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useLesson } from '../../src/api/lessons';
import { invalidate } from '../../src/api/queryClient';
import { WrapUpSection } from '../../src/screens/lessons/lesson/WrapUp';
import { fakeServer, renderScreen } from '../render';

const startAt = new Date(Date.now() - HOUR).toISOString();
const taught = {
  ...{ id: '00000000-0000-4000-8000-0000000000aa', riderName: 'Test rider', durationMin: 30 },
  ...{ startAt, metAt: startAt, talkedSec: 1800, status: 'completed', reason: 'given' },
  ...{ refunded: false, accessEnded: false, wrapUp: null },
} as unknown as Lesson;

function Page(): ReactElement | undefined {
  const { data } = useLesson(taught.id);
  return data && <WrapUpSection lesson={data} now={Date.now()} />;
}

async function typeSummary(): Promise<void> {
  fakeServer.on(lessonsApi.get, taught);
  await renderScreen(Page, { name: 'Tabs', role: 'provider' });
  fireEvent.changeText(await screen.findByLabelText('How it went'), 'Much straighter.');
}

test.each<[Partial<Lesson>, string]>([
  [{ reason: 'provider_cancelled', talkedSec: 0 }, 'This lesson ended without being taught'],
  [{ refunded: true }, 'This lesson was refunded'],
  [{ accessEnded: true }, 'Your access to this lesson has ended'],
  [
    { wrapUp: { summary: 'From the laptop', homework: [] } },
    'A different wrap-up was already sent',
  ],
])('a half-written wrap-up stays after %o, with the reason', async (change, reason) => {
  await typeSummary();
  fakeServer.on(lessonsApi.get, { ...taught, ...change });
  await act(() => invalidate('lessons'));
  await screen.findByText(reason);
  expect(screen.getByDisplayValue('Much straighter.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send to Test rider' })).toBeNull();
});

test('a wrap-up whose answer was lost shows as sent, and leaves no draft', async () => {
  await typeSummary();
  // The server takes the wrap-up, but no answer to it is set up, so the request fails as offline.
  fakeServer.on(lessonsApi.get, {
    ...taught,
    wrapUp: { summary: 'Much straighter.', homework: [] },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Send to Test rider' }));
  await screen.findByText('Much straighter.');
  await waitFor(() => expect(screen.queryByLabelText('How it went')).toBeNull());

  screen.unmount();
  fakeServer.on(lessonsApi.get, taught);
  await renderScreen(Page, { name: 'Tabs', role: 'provider' });
  await act(() => invalidate('lessons'));
  expect(await screen.findByLabelText('How it went')).toHaveDisplayValue('');
});
