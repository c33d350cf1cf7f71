import { MINUTE } from '@railside/domain/core';
import { OUTCOMES, type Lesson } from '@railside/domain/lessons';
import { providersApi, type ListedProvider } from '@railside/domain/providers';
import { screen } from '@testing-library/react-native';
import { fakeServer } from '../render';
import { lessonIn, providerId, showLesson } from './lesson';

function settled(reason: NonNullable<Lesson['reason']>, more: Partial<Lesson> = {}): Lesson {
  return lessonIn(-20 * MINUTE, { reason, status: OUTCOMES[reason].status, ...more });
}

const button = (name: string) => screen.queryByRole('button', { name });

test.each([
  [
    'rider',
    settled('given', { talkedSec: 358, endedEarly: true }),
    'You talked for 6 minutes. You ended the lesson early, so the full price stands.',
  ],
  [
    'provider',
    settled('given', { talkedSec: 420, waitedSec: 540 }),
    'You talked for 7 minutes. You also waited 9 minutes for Test rider. That time counts, so you are paid in full.',
  ],
  ['rider', settled('given', { talkedSec: 1740 }), 'You talked for 29 minutes.'],
  [
    'rider',
    settled('provider_absent', { talkedSec: 70 }),
    'Test provider did not come in the first 10 minutes. You talked for 1 minute.',
  ],
  [
    'rider',
    settled('provider_suspended'),
    'Railside cancelled this lesson, because your coach’s account was suspended.',
  ],
  [
    'rider',
    settled('provider_deleted'),
    'This lesson was cancelled because your coach deleted their account.',
  ],
] as const)('an outcome is told to the %s as it happened (%#)', async (role, lesson, words) => {
  await showLesson(lesson, role);
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('a lesson that its rider ended does not lead with Join', async () => {
  await showLesson(lessonIn(-7 * MINUTE, { status: 'live', talkedSec: 360, endedBy: ['rider'] }));
  await screen.findByText('You ended this lesson');
  expect(button('Join')).toBeNull();
  expect(button('Back to the room')).toBeOnTheScreen();
});

test('a rider who is charged as a no-show is still led to Join', async () => {
  await showLesson(settled('rider_absent'));
  expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
});

test('a coach who was suspended and reinstated can be booked again', async () => {
  fakeServer.on(providersApi.get, { userId: providerId } as ListedProvider);
  await showLesson(settled('provider_suspended', { accessEnded: true }));
  expect(await screen.findByRole('button', { name: 'Book again' })).toBeOnTheScreen();
});

test.each([
  [0, true],
  [1, false],
])('a coach who has talked for %d s is offered Cancel: %s', async (talkedSec, offered) => {
  await showLesson(lessonIn(-7 * MINUTE, { status: 'live', talkedSec }), 'provider');
  await screen.findByRole('button', { name: 'Join' });
  expect(button('Cancel lesson') !== null).toBe(offered);
});
