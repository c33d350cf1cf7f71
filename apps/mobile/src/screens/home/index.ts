import type { Area } from '../../navigation/routes';
import { CoachingScreen } from './CoachingScreen';
import { HomeScreen } from './HomeScreen';

export const homeArea: Area = { tabs: { Home: HomeScreen, Coaching: CoachingScreen } };
