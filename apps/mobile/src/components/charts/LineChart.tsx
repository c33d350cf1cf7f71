import type { ReactElement } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-svg';
import type { Scale } from '../../lib/chartScale';
import { tint, useTheme } from '../../theme';
import { ChartFrame, type ChartText } from './ChartFrame';

/** Past this many, dots would hide the line. */
const MOST_DOTS = 20;

interface Props extends ChartText {
  /** At least one. `at` runs from 0 at the left to 1 at the right. */
  points: { at: number; value: number; starred?: boolean }[];
  scale: Scale;
}

export function LineChart({ points, scale, ...text }: Props): ReactElement {
  const { colors, space } = useTheme();
  return (
    <ChartFrame scale={scale} {...text}>
      {({ width, y }) => {
        const x = (at = 0): number => space.sm + at * (width - 2 * space.sm);
        const line = points.map(({ at, value }) => `${x(at)},${y(value)}`).join(' ');
        const [left, right, floor] = [x(points[0]?.at), x(points.at(-1)?.at), y(scale.low)];
        return (
          <>
            <Polygon
              points={`${left},${floor} ${line} ${right},${floor}`}
              fill={tint(colors.frame)}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={colors.accent}
              strokeWidth={space.xxs}
              strokeLinejoin="round"
            />
            {points.map(
              ({ at, value, starred }, index) =>
                (starred || points.length <= MOST_DOTS) && (
                  <Circle
                    key={index}
                    cx={x(at)}
                    cy={y(value)}
                    r={starred ? space.xs + space.xxs : space.xs}
                    fill={starred ? colors.waiting : colors.accent}
                  />
                ),
            )}
          </>
        );
      }}
    </ChartFrame>
  );
}
