import type { Area } from '../../navigation/routes';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { ReportScreen } from './ReportScreen';

export const safetyArea: Area = {
  screens: {
    Report: { component: ReportScreen },
    BlockedPeople: { component: BlockedPeopleScreen },
  },
};
