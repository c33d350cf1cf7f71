import type { Area } from '../../navigation/routes';
import { MessagesScreen } from './MessagesScreen';
import { SharedRideScreen } from './SharedRideScreen';
import { ThreadScreen } from './ThreadScreen';

export const threadsArea: Area = {
  tabs: { Messages: MessagesScreen },
  screens: {
    Thread: { component: ThreadScreen },
    SharedRide: { component: SharedRideScreen, only: 'provider' },
  },
};
