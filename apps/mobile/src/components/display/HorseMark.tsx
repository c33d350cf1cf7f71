import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';
import { HORSE_PATH } from '@railside/domain/core';

export function HorseMark({
  size,
  color = 'accent',
}: {
  size: number;
  color?: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path d={HORSE_PATH} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
