import type { Area } from '../../navigation/routes';
import { AvailabilityScreen } from './availability/AvailabilityScreen';
import { BookLessonScreen } from './booking/BookLessonScreen';
import { LessonScreen } from './lesson/LessonScreen';
import { LessonsScreen } from './LessonsScreen';
import { ProposalScreen } from './proposals/ProposalScreen';
import { ProposeScreen } from './proposals/ProposeScreen';
import { MoveWeekScreen } from './series/MoveWeekScreen';
import { SeriesScreen } from './series/SeriesScreen';

export { LessonList } from './LessonList';
export { NextLessonSection } from './NextLessonSection';
export { NextSlots } from './NextSlots';
export { ProposalCard } from './proposals/ProposalCard';

export const lessonsArea: Area = {
  tabs: { Lessons: LessonsScreen },
  screens: {
    BookLesson: { component: BookLessonScreen, only: 'rider' },
    Lesson: { component: LessonScreen },
    Series: { component: SeriesScreen },
    MoveWeek: { component: MoveWeekScreen, only: 'rider' },
    Propose: { component: ProposeScreen, only: 'provider' },
    Proposal: { component: ProposalScreen },
    Availability: { component: AvailabilityScreen, only: 'provider' },
  },
};
