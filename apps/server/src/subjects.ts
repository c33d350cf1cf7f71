import { accounts } from './accounts/routes.ts';
import { dataArchive } from './archive/routes.ts';
import { critiqueFlow } from './critiques/routes.ts';
import { demo } from './demo/routes.ts';
import { liveLessons } from './lessons/routes.ts';
import { rideLogs } from './imports/routes.ts';
import { rideCloseUps } from './media/closeups/routes.ts';
import { rideClips } from './media/clips/routes.ts';
import { mail } from './mail/routes.ts';
import { mediaLibrary } from './media/routes.ts';
import { rideUploads } from './media/uploads/routes.ts';
import { notificationList } from './notifications/routes.ts';
import { safety } from './safety/routes.ts';
import { creditOrders } from './wallet/orders/routes.ts';
import { finalPayouts } from './wallet/payouts/payees.ts';
import { operator } from './operator/routes.ts';
import { housekeeping } from './platform/jobs/housekeeping.ts';
import { status } from './status/routes.ts';
import { students } from './students/routes.ts';
import type { Subject } from './platform/subject.ts';
import { journal } from './records/routes.ts';
import { providers } from './providers/routes.ts';
import { providerReviews } from './reviews/routes.ts';
import { lessonReplays } from './replays/routes.ts';
import { rooms } from './rooms/routes.ts';
import { messageThreads } from './threads/routes.ts';
import { standingLessons } from './series/routes.ts';
import { wallet } from './wallet/routes.ts';

/**
 * Listeners run in this order. It suits the deletion of an account: first the account, so that
 * nothing later copies its name, then open work, then what that rests on.
 */
export const SUBJECTS: readonly Subject[] = [
  status,
  accounts,
  providers,
  standingLessons,
  liveLessons,
  rooms,
  lessonReplays,
  providerReviews,
  critiqueFlow,
  messageThreads,
  students,
  rideClips,
  rideUploads,
  rideCloseUps,
  journal,
  rideLogs,
  mediaLibrary,
  wallet,
  creditOrders,
  safety,
  dataArchive,
  operator,
  finalPayouts,
  notificationList,
  mail,
  housekeeping,
  demo,
];
