import type { LinkingOptions } from '@react-navigation/native';
import { linkRoot } from '../device/system/links';
import type { StackParams } from '../navigation/routes';

/** Every screen's address. Parameters that a path does not name go in the query string. */
const screens = {
  Welcome: 'welcome',
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  ForgotPassword: 'forgot-password',
  ResetLink: 'reset',
  ResetPassword: 'reset-password',
  ServerAddress: 'server',
  Terms: 'terms/:part?',
  ChooseRole: 'role',

  Tabs: {
    screens: {
      Home: 'home',
      Horses: 'horses',
      Find: 'find',
      Coaching: 'coaching',
      Wallet: 'wallet',
      Queue: 'queue',
      Lessons: 'lessons',
      Students: 'students',
      Messages: 'messages',
      Earnings: 'earnings',
      You: 'you',
    },
  },
  Settings: 'settings',
  ChangePassword: 'settings/password',
  Email: 'settings/email',
  ConfirmEmail: 'settings/email/confirm',
  ChangeEmail: 'settings/email/change',
  DownloadData: 'settings/data',
  DeleteAccount: 'delete-account',
  Notifications: 'notifications',
  BuyCredits: 'buy-credits',
  PayoutMethod: 'payout-method',

  Horse: 'horses/:horseId',
  HorseForm: 'horse-form',
  Ride: 'rides/:rideId',
  RideForm: { path: 'ride-form', parse: { withVideo: (text: string) => text === 'true' } },
  Calendar: 'calendar',
  PlanForm: 'plan-form',
  RideTimer: 'ride-timer',
  Stopwatch: 'rides/:rideId/stopwatch',
  RideSearch: 'ride-search',
  Checklist: 'checklist',
  CareForm: 'horses/:horseId/care',
  SyncProblems: 'sync-problems',
  ImportRides: 'import',

  RidePlayer: 'rides/:rideId/play',
  Replay: 'lessons/:lessonId/replay',
  TrimVideo: 'videos/:fileId/trim',
  CutRide: { path: 'rides/:rideId/cut', parse: { atSec: (text: string) => Number(text) || 0 } },
  CompareRides: 'rides/:rideId/compare',
  RecordRide: 'record',

  Thread: 'messages/:userId',
  SharedRide: 'messages/:userId/rides/:rideId',

  Provider: 'providers/:providerId',
  Application: 'application',
  PublicPage: 'public-page',
  Pricing: 'pricing',
  Report: 'report/:kind/:id',
  BlockedPeople: 'blocked',

  RequestCritique: 'request-critique',
  Critique: 'critiques/:critiqueId',
  Studio: 'critiques/:critiqueId/studio',
  StudioSend: 'critiques/:critiqueId/studio/send',

  BookLesson: 'providers/:providerId/book',
  Lesson: 'lessons/:lessonId',
  Availability: 'availability',
  Series: 'standing/:seriesId',
  MoveWeek: 'weeks/:weekId/move',
  Propose: 'students/:riderId/propose',
  Proposal: 'proposals/:proposalId',

  Student: 'students/:userId',
  Week: 'week',
  CalendarFeed: 'settings/calendar',
  ShareJournal: 'horses/:horseId/share',
  SharedJournal: 'shared/:userId',
  JournalRide: 'shared/:userId/rides/:rideId',

  ArenaCheck: 'arena-check',
  Room: 'lessons/:lessonId/room',
} satisfies Record<keyof StackParams, unknown>;

/** `first` goes under a screen opened by its address, so that Back leads somewhere. */
export function linkingFrom(first: keyof StackParams): LinkingOptions<StackParams> {
  return {
    prefixes: ['railside://'],
    config: { path: linkRoot, initialRouteName: first, screens },
  };
}
