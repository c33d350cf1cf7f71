import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { scaleOver, type Scale } from '../../lib/chartScale';
import { useTheme, type ColorName } from '../../theme';
import { ChartFrame, type ChartText } from './ChartFrame';

const BAR_SHARE = 0.62;

type Stack = { value: number; color: ColorName }[];

const totalOf = (stack: Stack): number => stack.reduce((total, part) => total + part.value, 0);

interface Props extends ChartText {
  bars: Stack[];
  scale?: Scale;
}

/** Each bar is a stack of parts, from the ground up. */
export function BarChart({ bars, scale, ...text }: Props): ReactElement {
  const { colors, size, space } = useTheme();
  return (
    <ChartFrame scale={scale ?? scaleOver([0, ...bars.map(totalOf)])} {...text}>
      {({ width, y }) => {
        const slot = width / bars.length;
        const barWidth = Math.min(slot * BAR_SHARE, size.iconLarge);
        return bars.flatMap((stack, bar) =>
          stack.map(
            ({ value, color }, part) =>
              value > 0 && (
                <Rect
                  key={`${bar}/${part}`}
                  x={bar * slot + (slot - barWidth) / 2}
                  y={y(totalOf(stack.slice(0, part + 1)))}
                  width={barWidth}
                  height={Math.max(size.hairline, y(0) - y(value) - size.hairline)}
                  rx={space.xxs}
                  fill={colors[color]}
                />
              ),
          ),
        );
      }}
    </ChartFrame>
  );
}
