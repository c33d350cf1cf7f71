import {
  picturePoint,
  strokePath,
  strokeWidth,
  type Point,
  type Size,
  type Stroke,
} from '@railside/domain/critiques';
import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { useTheme } from '../../theme';

/** A dark edge keeps a bright line readable over sand and sky. */
const EDGE_WIDTHS = 1.6;
const EDGE_OPACITY = 0.35;
/** In points. A touch that goes no further than this is a tap, not a drawing. */
const SHORTEST_STROKE = 8;

interface LayerProps {
  strokes: readonly Stroke[];
  picture: Size;
}

export function InkLayer({ strokes, picture }: LayerProps): ReactElement {
  const { colors } = useTheme();
  const width = strokeWidth(picture);
  return (
    <View testID="ink" style={styles.layer}>
      <Canvas style={picture}>
        {strokes.map((stroke, index) => {
          const path = strokePath(stroke, picture);
          if (!path) return null;
          return (
            <Group key={index} style="stroke" strokeCap="round" strokeJoin="round">
              <Path
                path={path}
                color={colors.video}
                opacity={EDGE_OPACITY}
                strokeWidth={width * EDGE_WIDTHS}
              />
              <Path path={path} color={stroke.color} strokeWidth={width} />
            </Group>
          );
        })}
      </Canvas>
    </View>
  );
}

interface PadProps extends LayerProps {
  label: string;
  /** No stroke begins while this holds. One that is under way may finish. */
  disabled: boolean;
  pen: Omit<Stroke, 'points'>;
  onTouch: () => void;
  onStroke: (stroke: Stroke) => void;
}

export function DrawingPad({
  strokes,
  picture,
  label,
  disabled,
  pen,
  onTouch,
  onStroke,
}: PadProps): ReactElement {
  const touch = useRef({ points: [] as Point[], long: false });
  const [points, setPoints] = useState<Point[]>([]);

  const pan = usePanGesture({
    testID: 'drawing',
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin({ x, y }) {
      touch.current = { points: disabled ? [] : [picturePoint(x, y, picture)], long: false };
      if (!disabled) onTouch();
    },
    onUpdate({ x, y, translationX, translationY }) {
      const { points: before, long } = touch.current;
      if (before.length === 0) return;
      const kept = pen.shape === 'freehand' ? before : before.slice(0, 1);
      touch.current = {
        points: [...kept, picturePoint(x, y, picture)],
        long: long || Math.hypot(translationX, translationY) > SHORTEST_STROKE,
      };
      setPoints(touch.current.points);
    },
    onFinalize({ canceled }) {
      if (!canceled && touch.current.long) onStroke({ ...pen, points: touch.current.points });
      setPoints([]);
    },
  });

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <InkLayer strokes={[...strokes, { ...pen, points }]} picture={picture} />
      <GestureDetector gesture={pan}>
        <View accessible role="img" aria-label={label} collapsable={false} style={picture} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
