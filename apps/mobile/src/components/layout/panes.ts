import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Arrangement } from '../../navigation/desk';
import { isSameItem } from '../../navigation/items';
import type { StackParams, TabName } from '../../navigation/routes';
import { useTheme, type Theme } from '../../theme';

export interface Desk extends Arrangement {
  /** The tab whose page is drawn. Beside a detail, it may not be the tab that Back leads to. */
  tab?: TabName;
}

/** The shell's present layout. On a phone it has no rail, list or selection. */
export const DeskContext = createContext<Desk>({ rail: false });

/** The width that the shell gives to the screens inside. */
export const PaneWidth = createContext<number | null>(null);

/** A phone held sideways is as wide as a tablet, but not as tall. */
export function isWide(window: { width: number; height: number }, { size }: Theme): boolean {
  const { width, height } = window;
  return width >= size.widerThanPhones || (width >= size.tablet && height >= size.tabletHeight);
}

interface Pane {
  /** The room that this screen has, which the rail and a list may have narrowed. */
  width: number;
  height: number;
  fontScale: number;
  /** Whether the window is a tablet's or a laptop's. */
  wide: boolean;
}

export function usePane(): Pane {
  const window = useWindowDimensions();
  return { ...window, width: use(PaneWidth) ?? window.width, wide: isWide(window, useTheme()) };
}

/** Whether this screen has room for two columns. */
export function useTwoColumns(): boolean {
  const { width, fontScale, wide } = usePane();
  const { size } = useTheme();
  return wide && width / fontScale >= size.twoColumns;
}

/** Whether a row's screen is the one open beside its list. */
export function useIsSelected<Name extends keyof StackParams>(
  name: Name,
  params: StackParams[Name],
): boolean {
  const { selection } = use(DeskContext);
  return isSameItem(selection, { name, params });
}
