import type { Area } from '../../navigation/routes';
import { withJournal } from '../records/gates';
import { CompareRidesScreen } from './CompareRidesScreen';
import { RecordRideScreen } from './RecordRideScreen';
import { RidePlayerScreen } from './RidePlayerScreen';

export const mediaArea: Area = {
  screens: {
    RidePlayer: { component: withJournal(RidePlayerScreen), only: 'rider' },
    CompareRides: { component: withJournal(CompareRidesScreen), only: 'rider' },
    RecordRide: { component: RecordRideScreen, only: 'rider', options: { gestureEnabled: false } },
  },
};
