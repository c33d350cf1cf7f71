import { lessonsApi, type Lesson } from '@railside/domain/lessons';
import { LessonsProvider } from '../../src/services/lessons/LessonsProvider';
import { LessonScreen } from '../../src/screens/lessons/lesson/LessonScreen';
import { fakeServer, renderScreen, testSession } from '../render';

export const LESSON_ID = '00000000-0000-4000-8000-0000000000aa';
export const providerId = testSession('provider').user.id;

export function lessonIn(milliseconds: number, more: Partial<Lesson> = {}): Lesson {
  return {
    ...{ id: LESSON_ID, roomName: 'room', status: 'booked', durationMin: 30, priceCredits: 40 },
    ...{ riderId: testSession('rider').user.id, riderName: 'Test rider', riderTimezone: 'UTC' },
    ...{ providerId, providerName: 'Test provider', providerTimezone: 'UTC' },
    ...{ horseId: null, horseName: null, goal: '', cancelMessage: '', refunded: false },
    ...{ endedBy: [], talkedSec: 0, togetherSec: 0, waitedSec: 0, endedEarly: false },
    ...{ metAt: null, reason: null, givenSec: null, settledAt: null, rideId: null, wrapUp: null },
    waived: false,
    seriesId: null,
    accessEnded: false,
    startAt: new Date(Date.now() + milliseconds).toISOString(),
    ...more,
  };
}

export function showLesson(
  lesson: Lesson,
  role: 'rider' | 'provider' = 'rider',
): ReturnType<typeof renderScreen> {
  fakeServer.on(lessonsApi.get, lesson);
  const params = { lessonId: LESSON_ID };
  return renderScreen(LessonScreen, { name: 'Lesson', params, role, wrapper: LessonsProvider });
}
