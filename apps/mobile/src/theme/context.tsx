import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';
import { theme, type Theme } from './tokens';

const ThemeContext = createContext(theme);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Makes a file's `useStyles` hook. The sheet is built once a theme, not once a component. */
export function makeStyles<const S extends Styles>(factory: (theme: Theme) => S): () => S {
  const sheets = new WeakMap<Theme, S>();
  return function useStyles() {
    const current = useTheme();
    const sheet = sheets.get(current) ?? (StyleSheet.create(factory(current)) as S);
    sheets.set(current, sheet);
    return sheet;
  };
}
