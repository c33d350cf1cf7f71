import type { Area } from '../../navigation/routes';
import { AvailabilityScreen } from './availability/AvailabilityScreen';
import { BookLessonScreen } from './booking/BookLessonScreen';
import { LessonScreen } from './lesson/LessonScreen';
import { LessonsScreen } from './LessonsScreen';

export { LessonList } from './LessonList';
export { NextLessonSection } from './NextLessonSection';
export { NextSlots } from './NextSlots';

export const lessonsArea: Area = {
  tabs: { Lessons: LessonsScreen },
  screens: {
    BookLesson: { component: BookLessonScreen, only: 'rider' },
    Lesson: { component: LessonScreen },
    Availability: { component: AvailabilityScreen, only: 'provider' },
  },
};
