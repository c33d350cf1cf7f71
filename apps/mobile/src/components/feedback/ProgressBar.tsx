import type { ReactElement } from 'react';
import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useTheme, type ColorName } from '../../theme';

interface Props {
  /** From 0 to 1. Left out, the bar shows work of unknown length. */
  value?: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ value, label, color = 'accent' }: Props): ReactElement {
  const { colors, size } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value === undefined ? undefined : Math.round(value * 100)}
    >
      <Bar
        progress={value}
        indeterminate={value === undefined}
        width={null}
        height={size.bar}
        borderRadius={size.bar}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors.track}
      />
    </View>
  );
}
