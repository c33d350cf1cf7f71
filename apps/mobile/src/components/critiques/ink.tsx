import {
  framedStroke,
  picturePoint,
  pointUnder,
  strokePath,
  strokeWidth,
  type Framing,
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
import { useWheel } from '../../device/ui/wheel';
import { dragBy, growAt, type Move } from '../../lib/player/framing';
import type { Point as Finger } from '../../lib/zoom';
import { useTheme } from '../../theme';

/** A dark edge keeps a bright line readable over sand and sky. */
const EDGE_WIDTHS = 1.6;
const EDGE_OPACITY = 0.35;
/** In points. A touch that goes no further than this is a tap, not a drawing. */
const SHORTEST_STROKE = 8;
/** The two fingers of a pinch land within this many milliseconds of each other. */
const SECOND_FINGER = 100;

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
  framing: Framing;
  /** No stroke begins while this holds. One that is under way may finish. */
  disabled: boolean;
  /** With no pen, one finger pans. Two fingers always pinch and pan. */
  pen: Omit<Stroke, 'points'> | null;
  onTouch: () => void;
  onStroke: (stroke: Stroke) => void;
  onMove: (move: Move) => void;
}

/** A stroke that is being made. */
interface Trace {
  points: Point[];
  long: boolean;
  /** Holds back `onTouch` while this may yet be the first finger of a pinch. */
  wait: ReturnType<typeof setTimeout> | null;
}

export function DrawingPad(props: PadProps): ReactElement {
  const { strokes, picture, label, framing, disabled, pen, onTouch, onStroke, onMove } = props;
  const trace = useRef<Trace | null>(null);
  const fingers = useRef<{ at: Finger[]; pinched: boolean }>({ at: [], pinched: false });
  const [points, setPoints] = useState<Point[]>([]);
  const wheelRef = useWheel((pointer, growth) => onMove(growAt(pointer, growth, picture)));

  function pointAt(x: number, y: number): Point {
    const onScreen = picturePoint(x, y, picture);
    return picturePoint(...pointUnder(onScreen, framing), { width: 1, height: 1 });
  }

  function stopWaiting(): void {
    if (!trace.current?.wait) return;
    clearTimeout(trace.current.wait);
    trace.current.wait = null;
    onTouch();
  }

  function dropTrace(): void {
    if (trace.current?.wait) clearTimeout(trace.current.wait);
    trace.current = null;
    setPoints([]);
  }

  const pan = usePanGesture({
    testID: 'drawing',
    disableReanimated: true,
    minDistance: 0,
    onBegin({ x, y }) {
      if (disabled || !pen || fingers.current.pinched) return;
      const wait = setTimeout(stopWaiting, SECOND_FINGER);
      trace.current = { points: [pointAt(x, y)], long: false, wait };
    },
    onUpdate({ x, y, translationX, translationY, numberOfPointers }) {
      if (!trace.current || numberOfPointers > 1) return;
      const { points: before } = trace.current;
      const kept = pen?.shape === 'freehand' ? before : before.slice(0, 1);
      trace.current.points = [...kept, pointAt(x, y)];
      trace.current.long ||= Math.hypot(translationX, translationY) > SHORTEST_STROKE;
      if (trace.current.long) stopWaiting();
      setPoints(trace.current.points);
    },
    onTouchesDown({ allTouches }) {
      fingers.current = { at: allTouches, pinched: allTouches.length > 1 };
      if (fingers.current.pinched) dropTrace();
    },
    onTouchesMove({ allTouches }) {
      const { at, pinched } = fingers.current;
      fingers.current.at = allTouches;
      if (pinched || !pen) onMove(dragBy(at, allTouches, picture));
    },
    onFinalize({ canceled }) {
      stopWaiting();
      if (pen && !canceled && trace.current?.long)
        onStroke({ ...pen, points: trace.current.points });
      fingers.current = { at: [], pinched: false };
      dropTrace();
    },
  });

  const shown = pen ? [...strokes, { ...pen, points }] : strokes;
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <InkLayer strokes={shown.map((stroke) => framedStroke(stroke, framing))} picture={picture} />
      <View ref={wheelRef}>
        <GestureDetector gesture={pan}>
          <View accessible role="img" aria-label={label} collapsable={false} style={picture} />
        </GestureDetector>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
