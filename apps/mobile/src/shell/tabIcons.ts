import type { IconName } from '../components';
import type { TabName } from '../navigation/routes';

export const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'home-outline',
  Horses: 'horse',
  Find: 'search-outline',
  Coaching: 'calendar-outline',
  Wallet: 'wallet-outline',
  Queue: 'film-outline',
  Lessons: 'calendar-outline',
  Students: 'people-outline',
  Messages: 'chatbubbles-outline',
  Earnings: 'stats-chart-outline',
  You: 'person-outline',
};
