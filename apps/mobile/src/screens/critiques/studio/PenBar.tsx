import {
  SHAPES,
  strokePath,
  type Point,
  type Shape,
  type Stroke,
} from '@railside/domain/critiques';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';

export type Pen = Omit<Stroke, 'points'>;

const PEN_COLORS = ['good', 'fault', 'highlight'] as const;

/** Each tool's icon is a small drawing made with it. */
const SAMPLES: Record<Shape, Point[]> = {
  line: [
    [0.15, 0.85],
    [0.85, 0.15],
  ],
  arrow: [
    [0.1, 0.5],
    [0.9, 0.5],
  ],
  circle: [
    [0.5, 0.5],
    [0.9, 0.5],
  ],
  freehand: [
    [0.08, 0.7],
    [0.3, 0.05],
    [0.5, 0.5],
    [0.7, 0.95],
    [0.92, 0.3],
  ],
};

export function PenBar({
  pen,
  onChange,
}: {
  pen: Pen;
  onChange: (pen: Pen) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors, size, space } = useTheme();
  const styles = useStyles();
  const icon = { width: size.icon, height: size.icon };
  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label={t('studio.shape')} style={[styles.group, styles.shapes]}>
        {SHAPES.map((shape) => {
          const chosen = shape === pen.shape;
          return (
            <Touchable
              key={shape}
              repeatable
              role="radio"
              aria-checked={chosen}
              aria-label={t(`studio.shapes.${shape}`)}
              style={[styles.tool, chosen && styles.chosenTool]}
              onPress={() => onChange({ ...pen, shape })}
            >
              <Svg {...icon}>
                <Path
                  d={strokePath({ ...pen, shape, points: SAMPLES[shape] }, icon)}
                  fill="none"
                  stroke={chosen ? colors.inkOnLight : colors.accent}
                  strokeWidth={space.xxs}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </Svg>
            </Touchable>
          );
        })}
      </View>
      <View role="radiogroup" aria-label={t('studio.color')} style={styles.group}>
        {PEN_COLORS.map((name) => {
          const color = colors[name];
          return (
            <Touchable
              key={name}
              repeatable
              role="radio"
              aria-checked={color === pen.color}
              aria-label={t(`studio.colors.${name}`)}
              style={styles.tool}
              onPress={() => onChange({ ...pen, color })}
            >
              <View style={[styles.ring, color === pen.color && styles.chosenRing]}>
                <View style={[styles.swatch, { backgroundColor: color }]} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  // With no gap across, all seven fit on one line of a phone 375 points wide.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: space.xs,
    rowGap: space.xs,
    marginHorizontal: -space.xxs,
  },
  group: { flexDirection: 'row', flexGrow: 1 },
  shapes: { borderRadius: radius.field, backgroundColor: colors.field },
  tool: { flexGrow: 1, alignItems: 'center', borderRadius: radius.field },
  chosenTool: { backgroundColor: colors.ink },
  ring: {
    padding: space.xxs,
    borderWidth: space.xxs,
    borderRadius: radius.round,
    borderColor: colors.clear,
  },
  chosenRing: { borderColor: colors.ink },
  swatch: { width: size.iconLarge, height: size.iconLarge, borderRadius: radius.round },
}));
