import { createContext, use } from 'react';
import type { DimensionValue } from 'react-native';
import { useTheme } from '../../theme';
import { useTwoColumns } from './panes';

/** `column` suits reading and forms, `wide` holds two `Columns`, and `full` has no limit. */
export type PageWidth = 'column' | 'wide' | 'full';

export const PageWidthContext = createContext<PageWidth>('column');

/** The widest that the content of the screen around this may grow. */
export function usePageWidth(): DimensionValue {
  const { size } = useTheme();
  const wide = useTwoColumns() ? size.widePage : size.column;
  return { column: size.column, wide, full: '100%' as const }[use(PageWidthContext)];
}
