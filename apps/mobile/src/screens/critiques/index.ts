import type { Area } from '../../navigation/routes';
import { CritiqueScreen } from './CritiqueScreen';
import { QueueScreen } from './QueueScreen';
import { RequestCritiqueScreen } from './RequestCritiqueScreen';
import { StudioScreen, StudioSendScreen } from './studio/StudioScreen';

export const critiquesArea: Area = {
  tabs: { Queue: QueueScreen },
  screens: {
    RequestCritique: { component: RequestCritiqueScreen, only: 'rider' },
    // A drag along the timeline, or a stroke from the edge, must not swipe the screen away.
    Critique: { component: CritiqueScreen, options: { fullScreenGestureEnabled: false } },
    Studio: { component: StudioScreen, only: 'provider', options: { gestureEnabled: false } },
    StudioSend: {
      component: StudioSendScreen,
      only: 'provider',
      options: { fullScreenGestureEnabled: false },
    },
  },
};
