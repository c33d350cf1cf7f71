import { Children, use, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { PageWidthContext } from './pageWidth';
import { useTwoColumns } from './panes';

/** Whether the screen around this has asked for two columns, and has room for them. */
export function useWidePage(): boolean {
  const asked = use(PageWidthContext) !== 'column';
  return useTwoColumns() && asked;
}

/**
 * Its children side by side where there is room, and otherwise one under the other. It goes in a
 * `<Screen width="wide">`.
 */
export function Columns({ children }: PropsWithChildren): ReactElement {
  const beside = useWidePage();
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
