import type { StackParams, TabName } from './routes';

type ScreenName = keyof StackParams;

/** The tabs that are lists, each with the screens that open beside it in a wide window. */
const LISTS = {
  Horses: ['Horse', 'Ride'],
  Find: ['Provider'],
  Coaching: ['Lesson', 'Series', 'Proposal', 'Critique'],
  Queue: ['Critique'],
  Lessons: ['Lesson', 'Series', 'Proposal'],
  Students: ['Student'],
  Messages: ['Thread'],
  You: ['PublicPage', 'Pricing', 'Application', 'Provider'],
} satisfies Partial<Record<TabName, ScreenName[]>>;

/** Other screens that belong to a tab. Its list stands beside them if no other list is on show. */
const RELATED: Partial<Record<TabName, ScreenName[]>> = {
  Horses: [
    'HorseForm',
    'RideForm',
    'RideSearch',
    'RidePlayer',
    'Stopwatch',
    'Calendar',
    'PlanForm',
    'CareForm',
    'Checklist',
    'ImportRides',
    'ShareJournal',
    'SharedJournal',
  ],
  Find: ['BookLesson', 'RequestCritique'],
  Coaching: ['MoveWeek'],
  Lessons: ['Availability', 'Week'],
  Students: ['Propose', 'JournalRide'],
};

/** These take all the room beside the rail, from wherever they are opened. */
const PAGES: readonly ScreenName[] = [
  'Settings',
  'Notifications',
  'Availability',
  'Week',
  'Calendar',
];

/** These take the rail's room too. */
const FULL_WINDOW: readonly ScreenName[] = [
  'ArenaCheck',
  'Room',
  'Studio',
  'StudioSend',
  'RecordRide',
  'CompareRides',
];

export type ListName = keyof typeof LISTS;

export interface OpenScreen {
  key: string;
  name: string;
  params?: object;
}

export interface Arrangement {
  rail: boolean;
  /** What the rail marks: a tab, or one of its own screens. */
  section?: string;
  /** The list on show, beside `selection` or beside an invitation to choose from it. */
  list?: ListName;
  selection?: OpenScreen;
  /** The screen that needs no Back button, since the rail or its list is the way back. */
  first?: OpenScreen;
}

function isList(tab: TabName): tab is ListName {
  return tab in LISTS;
}

function isAmong(names: readonly ScreenName[], screen: OpenScreen | undefined): boolean {
  return names.some((name) => name === screen?.name);
}

/**
 * How a wide window lays out the screens that are open over `tab`, oldest first. It depends on
 * nothing else, so an address, Back and a resized window all arrive at the same layout.
 */
export function arrange(
  tabs: readonly TabName[],
  tab: TabName,
  screens: readonly OpenScreen[],
): Arrangement {
  // You is a whole page until one of its rows is chosen.
  let panes: Omit<Arrangement, 'rail'> = {
    section: tab,
    list: isList(tab) && tab !== 'You' ? tab : undefined,
  };
  for (const [place, screen] of screens.entries()) {
    const { section, list, selection } = panes;
    const lists = tabs.filter(isList);
    const parent = lists.find((name) => isAmong(LISTS[name], screen));
    const home = parent ?? lists.find((name) => isAmong(RELATED[name] ?? [], screen));
    if (isAmong(PAGES, screen)) panes = { section: home ?? screen.name };
    else if (list && isAmong(LISTS[list], screen)) {
      // A horse's ride needs its way back to the horse. Another horse is only the next choice.
      const next = (selection?.name ?? screen.name) === screen.name;
      panes = { section, list, selection: screen, first: next ? screen : undefined };
    }
    // Whatever else a selection leads to opens in its place, and the list stays.
    else if (selection) continue;
    else if (!home) panes = { section };
    else {
      const first = parent && place === 0 ? screen : undefined;
      panes = { section: home, list: home, selection: screen, first };
    }
  }
  return isAmong(FULL_WINDOW, screens.at(-1)) ? { rail: false } : { rail: true, ...panes };
}
