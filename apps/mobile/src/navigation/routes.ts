import type { ReportKind } from '@railside/domain/safety';
import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** In the rail's order. A phone's bar holds five, and its header leads to Messages. */
export const RIDER_TABS = ['Home', 'Horses', 'Find', 'Coaching', 'Messages', 'Wallet'] as const;
export const PROVIDER_TABS = [
  'Queue',
  'Lessons',
  'Students',
  'Messages',
  'Earnings',
  'You',
] as const;

export type TabName = (typeof RIDER_TABS)[number] | (typeof PROVIDER_TABS)[number];
export type TabParams = Record<Exclude<TabName, 'Coaching'>, undefined> & {
  Coaching: { view: 'lessons' | 'critiques' } | undefined;
};

export type StackParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  /** `token` is the reset code, under the name that proxies are told not to log. */
  ResetLink: { email?: string; token?: string } | undefined;
  ResetPassword: { email?: string; token?: string; sent?: 'yes' } | undefined;
  ServerAddress: undefined;
  Terms: { part?: 'terms' | 'privacy' } | undefined;
  ChooseRole: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  ChangePassword: undefined;
  Email: undefined;
  ConfirmEmail: undefined;
  ChangeEmail: undefined;
  DownloadData: undefined;
  DeleteAccount: undefined;
  Notifications: undefined;
  BuyCredits: undefined;
  PayoutMethod: undefined;

  Horse: { horseId: string; tab?: 'timeline' | 'calendar' | 'trends' | 'care' };
  HorseForm: { horseId?: string } | undefined;
  Ride: { rideId: string };
  /** `timed` takes the ride from the timer, and `afterId` makes it another run at that ride's outing. */
  RideForm:
    | {
        rideId?: string;
        horseId?: string;
        date?: string;
        withVideo?: boolean;
        timed?: 'yes';
        afterId?: string;
      }
    | undefined;
  Calendar: undefined;
  PlanForm: { planId?: string; horseId?: string; date?: string } | undefined;
  RideTimer: undefined;
  Stopwatch: { rideId: string };
  RideSearch: { horseId?: string } | undefined;
  Checklist: { horseId?: string } | undefined;
  CareForm: { horseId: string; careId?: string };
  SyncProblems: undefined;
  ImportRides: undefined;

  /** In a replay, `play` is the id of the note to start playing, or `highlights`. */
  RidePlayer: { rideId: string; play?: string };
  Replay: { lessonId: string; play?: string };
  TrimVideo: { fileId: string };
  CutRide: { rideId: string; atSec?: number };
  CompareRides: { rideId: string };
  RecordRide: { rideId?: string } | undefined;

  Thread: { userId: string };
  SharedRide: { userId: string; rideId: string };

  Provider: { providerId: string };
  Application: undefined;
  PublicPage: undefined;
  Pricing: undefined;
  Report: { kind: ReportKind; id: string };
  BlockedPeople: undefined;

  /**
   * `insteadOf` is a critique that ended undelivered, whose ride and questions go to someone else.
   * `clipId` is a part of a replay that has just been cut for this request.
   */
  RequestCritique:
    { providerId?: string; rideId?: string; insteadOf?: string; clipId?: string } | undefined;
  /** `atSec` is the moment of its narration to open at. */
  Critique: { critiqueId: string; atSec?: string };
  Studio: { critiqueId: string };
  StudioSend: { critiqueId: string; microphone?: 'denied' };

  BookLesson: { providerId: string; lessonId?: string; startAt?: string; minutes?: string };
  Lesson: { lessonId: string };
  Availability: undefined;
  Series: { seriesId: string };
  MoveWeek: { weekId: string };
  /** With `lessonId`, which may name a week of a series, it proposes a new time for that. */
  Propose: { riderId: string; lessonId?: string };
  Proposal: { proposalId: string };

  Student: { userId: string };
  Week: { date?: string } | undefined;
  CalendarFeed: undefined;
  ShareJournal: { horseId: string };
  /** What one coach sees of the rider's journals. */
  SharedJournal: { userId: string };
  /** `userId` is the other person: the rider, or the coach with whom the ride is shared. */
  JournalRide: { userId: string; rideId: string };

  ArenaCheck: { lessonId?: string; joined?: 'yes'; ended?: string } | undefined;
  Room: { lessonId: string; seat?: string; ended?: string };
};

export type AppNavigation = NativeStackNavigationProp<StackParams>;

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
  navigation: NativeStackNavigationProp<StackParams, Name>;
}

/** The screens that an area adds to the app. `only` keeps one from the other role. */
export interface Area {
  tabs?: Partial<Record<TabName, ComponentType>>;
  screens?: {
    [Name in keyof StackParams]?: {
      component: ComponentType<ScreenProps<Name>>;
      only?: 'rider' | 'provider';
      options?: NativeStackNavigationOptions;
    };
  };
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes whatever is open over the tabs, and shows one of them. */
export function openTab<Name extends TabName>(
  navigation: Pick<AppNavigation, 'navigate'>,
  screen: Name,
  params?: TabParams[Name],
): void {
  navigation.navigate('Tabs', { screen, params } as StackParams['Tabs'], { pop: true });
}
