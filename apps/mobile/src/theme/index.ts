export { makeStyles, ThemeProvider, useTheme } from './context';
export { tint, type ColorName, type TextVariant, type Theme } from './tokens';
