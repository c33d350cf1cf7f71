import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, tint, useTheme, type ColorName } from '../../theme';
import { Text } from './Text';

export type Tone = 'accent' | 'good' | 'waiting' | 'fault' | 'neutral';

export const TONE_COLORS: Record<Tone, ColorName> = {
  accent: 'accent',
  good: 'good',
  waiting: 'waiting',
  fault: 'faultInk',
  neutral: 'secondary',
};

export function Pill({ label, tone = 'accent' }: { label: string; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = TONE_COLORS[tone];
  return (
    <View style={styles.line}>
      <View style={[styles.pill, { backgroundColor: tint(colors[color]) }]}>
        <Text variant="caption" color={color}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  // Keeps the pill at its text's width in a column, and centred in a row.
  line: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    borderRadius: radius.field,
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs,
  },
}));
