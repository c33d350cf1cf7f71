import type { Area } from '../../navigation/routes';
import { HomeScreen } from './HomeScreen';

export const homeArea: Area = { tabs: { Home: HomeScreen } };
