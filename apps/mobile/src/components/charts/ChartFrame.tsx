import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { formatNumber } from '../../i18n/format';
import type { Scale } from '../../lib/chartScale';
import { makeStyles, useTheme } from '../../theme';
import { Column, Row } from '../layout/Layout';
import { Text } from '../display/Text';

export interface Plot {
  width: number;
  /** The height on the canvas of a value. */
  y: (value: number) => number;
}

export interface ChartText {
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** Spread evenly under the chart, from its first point to its last. */
  labels: string[];
}

interface Props extends ChartText {
  scale: Scale;
  children: (plot: Plot) => ReactNode;
}

/** Three ruled values, labels beneath, and a canvas as wide as there is room for. */
export function ChartFrame({ scale, summary, labels, children }: Props): ReactElement {
  const { colors, size, space } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { low, high } = scale;
  const ticks = [high, (low + high) / 2, low];
  const y = (value: number): number =>
    space.sm + ((high - value) / (high - low)) * (size.chart - 2 * space.sm);
  const caption = (text: string, index: number): ReactElement => (
    <Text key={index} variant="caption" color="secondary" allowFontScaling={false}>
      {text}
    </Text>
  );
  return (
    <Row accessible role="img" aria-label={summary} gap="sm" align="flex-start">
      <Column justify="space-between" align="flex-end" style={styles.canvas}>
        {ticks.map((tick) => formatNumber(tick)).map(caption)}
      </Column>
      <Column grow gap="xs">
        <View style={styles.canvas} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg width={width} height={size.chart} style={styles.drawing}>
              {ticks.map((tick) => (
                <Line
                  key={tick}
                  x1={0}
                  x2={width}
                  y1={y(tick)}
                  y2={y(tick)}
                  stroke={colors.hairline}
                />
              ))}
              {children({ width, y })}
            </Svg>
          )}
        </View>
        <Row justify={labels.length > 1 ? 'space-between' : 'center'}>{labels.map(caption)}</Row>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ size }) => ({
  canvas: { height: size.chart },
  drawing: { position: 'absolute' },
}));
