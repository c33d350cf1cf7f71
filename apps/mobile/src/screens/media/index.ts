import type { Area } from '../../navigation/routes';
import { withJournal } from '../records/gates';
import { StopwatchScreen } from '../stopwatch/StopwatchScreen';
import { CompareRidesScreen } from './CompareRidesScreen';
import { CutRideScreen } from './CutRideScreen';
import { RecordRideScreen } from './RecordRideScreen';
import { ReplayScreen } from './ReplayScreen';
import { RidePlayerScreen } from './RidePlayerScreen';
import { TrimVideoScreen } from './TrimVideoScreen';

/** A drag along a timeline must not swipe the screen away. */
const options = { fullScreenGestureEnabled: false };

export const mediaArea: Area = {
  screens: {
    RidePlayer: { component: withJournal(RidePlayerScreen), only: 'rider', options },
    Stopwatch: { component: withJournal(StopwatchScreen), only: 'rider' },
    CompareRides: { component: withJournal(CompareRidesScreen), only: 'rider', options },
    CutRide: { component: withJournal(CutRideScreen), only: 'rider', options },
    TrimVideo: { component: TrimVideoScreen, only: 'rider', options },
    Replay: { component: ReplayScreen, only: 'provider', options },
    RecordRide: { component: RecordRideScreen, only: 'rider', options: { gestureEnabled: false } },
  },
};
