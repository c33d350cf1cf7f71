import type { Area } from '../../navigation/routes';
import { CareFormScreen } from './CareFormScreen';
import { ChecklistScreen } from './ChecklistScreen';
import { CalendarScreen } from './calendar/CalendarScreen';
import { PlanFormScreen } from './calendar/PlanFormScreen';
import { withJournal } from './gates';
import { HorseFormScreen } from './HorseFormScreen';
import { HorseScreen } from './HorseScreen';
import { HorsesScreen } from './HorsesScreen';
import { RideFormScreen } from './RideFormScreen';
import { RideScreen } from './RideScreen';
import { RideSearchScreen } from './RideSearchScreen';
import { SyncProblemsScreen } from './SyncProblemsScreen';
import { RideTimerScreen } from './timer/RideTimerScreen';

export const recordsArea: Area = {
  tabs: { Horses: withJournal(HorsesScreen) },
  screens: {
    Horse: { component: withJournal(HorseScreen), only: 'rider' },
    HorseForm: { component: withJournal(HorseFormScreen), only: 'rider' },
    Ride: { component: withJournal(RideScreen), only: 'rider' },
    RideForm: { component: withJournal(RideFormScreen), only: 'rider' },
    RideSearch: { component: withJournal(RideSearchScreen), only: 'rider' },
    CareForm: { component: withJournal(CareFormScreen), only: 'rider' },
    Checklist: { component: withJournal(ChecklistScreen), only: 'rider' },
    Calendar: { component: withJournal(CalendarScreen), only: 'rider' },
    PlanForm: { component: withJournal(PlanFormScreen), only: 'rider' },
    RideTimer: { component: withJournal(RideTimerScreen), only: 'rider' },
    SyncProblems: { component: withJournal(SyncProblemsScreen), only: 'rider' },
  },
};
