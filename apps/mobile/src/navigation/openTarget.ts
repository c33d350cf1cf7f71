import type { NotificationTarget } from '@railside/domain/notifications';
import { openTab, type AppNavigation } from './routes';

/** Opens the item that a notification or a ledger entry is about. */
export function openTarget(
  navigation: Pick<AppNavigation, 'navigate'>,
  { kind, id = '' }: NotificationTarget,
): void {
  switch (kind) {
    case 'ride':
      return navigation.navigate('Ride', { rideId: id });
    case 'horse':
      return navigation.navigate('Horse', { horseId: id });
    case 'critique':
      return navigation.navigate('Critique', { critiqueId: id });
    case 'lesson':
      return navigation.navigate('Lesson', { lessonId: id });
    case 'series':
      return navigation.navigate('Series', { seriesId: id });
    case 'proposal':
      return navigation.navigate('Proposal', { proposalId: id });
    case 'wallet':
      return openTab(navigation, 'Wallet');
    case 'earnings':
      return openTab(navigation, 'Earnings');
    case 'provider_status':
    case 'reviews':
      return openTab(navigation, 'You');
    case 'reported_review':
      return navigation.navigate('Report', { kind: 'review', id });
    case 'thread':
      return navigation.navigate('Thread', { userId: id });
    case 'reported_message':
      return navigation.navigate('Report', { kind: 'message', id });
    case 'reported_profile':
      return navigation.navigate('Report', { kind: 'profile', id });
  }
}
