import type { Area } from '../../navigation/routes';
import { ImportRidesScreen } from './ImportRidesScreen';

export const importsArea: Area = {
  screens: { ImportRides: { component: ImportRidesScreen, only: 'rider' } },
};
