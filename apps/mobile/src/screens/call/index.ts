import type { Area } from '../../navigation/routes';
import { ArenaCheckScreen } from './ArenaCheckScreen';
import { RoomScreen } from './RoomScreen';

export const callArea: Area = {
  screens: {
    // A stray swipe must not hang up on a lesson.
    ArenaCheck: { component: ArenaCheckScreen, options: { gestureEnabled: false } },
    Room: { component: RoomScreen, options: { gestureEnabled: false } },
  },
};
