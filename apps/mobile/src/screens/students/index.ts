import type { Area } from '../../navigation/routes';
import { CalendarFeedScreen } from './CalendarFeedScreen';
import { JournalRideScreen } from './journal/JournalRideScreen';
import { SharedJournalScreen } from './journal/SharedJournalScreen';
import { ShareJournalScreen } from './journal/ShareJournalScreen';
import { StudentScreen } from './student/StudentScreen';
import { StudentsScreen } from './StudentsScreen';
import { WeekScreen } from './week/WeekScreen';

export const studentsArea: Area = {
  tabs: { Students: StudentsScreen },
  screens: {
    Student: { component: StudentScreen, only: 'provider' },
    Week: { component: WeekScreen, only: 'provider' },
    CalendarFeed: { component: CalendarFeedScreen },
    ShareJournal: { component: ShareJournalScreen, only: 'rider' },
    SharedJournal: { component: SharedJournalScreen, only: 'rider' },
    JournalRide: { component: JournalRideScreen },
  },
};
