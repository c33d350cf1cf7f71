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
} satisfies Partial<Record<TabName, ScreenName[]>>;

/** These take all the room beside the rail, from wherever they are opened. */
const PAGES: readonly ScreenName[] = ['Settings', 'Notifications', 'Availability', 'Week'];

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
  let panes: Omit<Arrangement, 'rail'> = { list: isList(tab) ? tab : undefined };
  for (const [place, screen] of screens.entries()) {
    const { list, selection } = panes;
    // A horse's ride needs its way back to the horse. Another horse is only the next choice.
    const first = (selection?.name ?? screen.name) === screen.name ? screen : undefined;
    if (list && isAmong(LISTS[list], screen)) panes = { list, selection: screen, first };
    else if (isAmong(PAGES, screen)) panes = {};
    // What a selection leads to opens in its place, and the list stays.
    else if (!selection) {
      const home = tabs.filter(isList).find((name) => isAmong(LISTS[name], screen));
      panes = home
        ? { list: home, selection: screen, first: place === 0 ? screen : undefined }
        : {};
    }
  }
  return isAmong(FULL_WINDOW, screens.at(-1)) ? { rail: false } : { rail: true, ...panes };
}
