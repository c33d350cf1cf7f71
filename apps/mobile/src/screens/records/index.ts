import type { Area } from '../../navigation/routes';
import { CareFormScreen } from './CareFormScreen';
import { ChecklistScreen } from './ChecklistScreen';
import { withJournal } from './gates';
import { HorseFormScreen } from './HorseFormScreen';
import { HorseScreen } from './HorseScreen';
import { HorsesScreen } from './HorsesScreen';
import { RideFormScreen } from './RideFormScreen';
import { RideScreen } from './RideScreen';
import { RideSearchScreen } from './RideSearchScreen';
import { SyncProblemsScreen } from './SyncProblemsScreen';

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
    SyncProblems: { component: withJournal(SyncProblemsScreen), only: 'rider' },
  },
};
