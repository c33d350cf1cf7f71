import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Row } from '../layout/Layout';

/** How far along a row of panels the user is. `step` counts from 1. */
export function StepBars({ step, of }: { step: number; of: number }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" aria-hidden>
      {Array.from({ length: of }, (_, index) => (
        <View key={index} style={[styles.bar, index < step && styles.done]} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bar: { flex: 1, height: space.xs, borderRadius: radius.round, backgroundColor: colors.track },
  done: { backgroundColor: colors.accent },
}));
