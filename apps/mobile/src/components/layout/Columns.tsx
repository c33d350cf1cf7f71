import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { usePane } from './panes';

/** Whether this screen has room for two columns. */
export function useTwoColumns(): boolean {
  const { width, fontScale, wide } = usePane();
  const { size } = useTheme();
  return wide && width / fontScale >= size.twoColumns;
}

/**
 * Its children side by side where there is room, and otherwise one under the other. It goes in a
 * `<Screen width="wide">`.
 */
export function Columns({ children }: PropsWithChildren): ReactElement {
  const beside = useTwoColumns();
  const styles = useStyles();
  return (
    <View style={beside ? styles.row : styles.stack}>
      {Children.map(children, (child) => (
        <View style={beside && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  stack: { gap: space.gap },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  column: { flex: 1 },
}));
