import { type Playhead } from '@railside/client/player';
import { clamp } from '@railside/domain/core';
import type { Span } from '@railside/domain/media';
import { memo, useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useTranslation } from '../../i18n';
import { formatClock } from '../../i18n/format';
import { makeStyles, useTheme } from '../../theme';
import { Row } from '../layout/Layout';
import { Text } from '../display/Text';
import { useEngineState } from './hooks';

/** How far a screen reader's swipe moves. */
const NUDGE_SEC = 5;

export interface TimelineMark {
  sec: number;
  color: string;
}

interface Props<Mark> {
  source: Playhead;
  marks?: readonly Mark[];
  /** A part that is being chosen, shown in place of what has been played. */
  span?: Span;
  /** A tap on a mark seeks to it, unless this is given. */
  onMarkPress?: (mark: Mark) => void;
}

interface MarksProps {
  marks: readonly TimelineMark[];
  pointsPerSec: number;
}

const Marks = memo(function Marks({ marks, pointsPerSec }: MarksProps): ReactElement[] {
  const styles = useStyles();
  // Marks that share a point would only hide one another.
  const colors = new Map(marks.map(({ sec, color }) => [Math.round(sec * pointsPerSec), color]));
  return [...colors].map(([left, backgroundColor]) => (
    <View key={left} testID="timeline-mark" style={[styles.mark, { left, backgroundColor }]} />
  ));
});

export function Timeline<Mark extends TimelineMark>({
  source,
  marks,
  span,
  onMarkPress = ({ sec }) => source.seek(sec),
}: Props<Mark>): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const touch = useRef({ left: 0, firstX: 0, dragged: false });
  const { durationSec } = source;
  const pointsPerSec = width / durationSec;
  const second = useEngineState(source.state, (state) => Math.floor(state.positionSec));
  const x = useEngineState(source.state, (state) => Math.round(state.positionSec * pointsPerSec));
  const [position, duration] = [formatClock(second), formatClock(Math.round(durationSec))];

  const secUnder = ({ nativeEvent }: GestureResponderEvent): number =>
    clamp((nativeEvent.pageX - touch.current.left) / pointsPerSec, 0, durationSec);

  function grab({ nativeEvent: { pageX, locationX } }: GestureResponderEvent): true {
    touch.current = { left: pageX - locationX, firstX: pageX, dragged: false };
    // On Android this keeps the page from scrolling away with the drag.
    return true;
  }

  function drag(event: GestureResponderEvent): void {
    touch.current.dragged ||= Math.abs(event.nativeEvent.pageX - touch.current.firstX) > size.bar;
    if (touch.current.dragged) source.scrub(secUnder(event));
  }

  function letGo(event: GestureResponderEvent): void {
    const sec = secUnder(event);
    const reach = (mark: Mark): number => Math.abs(mark.sec - sec) * pointsPerSec;
    const [tapped] = (marks ?? [])
      .filter((mark) => !touch.current.dragged && reach(mark) <= size.mark)
      .sort((a, b) => reach(a) - reach(b));
    if (tapped) onMarkPress(tapped);
    else source.seek(sec);
  }

  return (
    <Row>
      <Text variant="row" style={styles.clock} maxFontSizeMultiplier={1.3} aria-hidden>
        {position}
      </Text>
      <View
        accessible
        role="slider"
        aria-label={t('player.timeline')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationSec)}
        aria-valuenow={second}
        aria-valuetext={t('player.position', { position, duration })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          source.seek(second + (actionName === 'increment' ? NUDGE_SEC : -NUDGE_SEC))
        }
        style={styles.slider}
        onLayout={({ nativeEvent: { layout } }) => setWidth(Math.max(1, layout.width))}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={drag}
        onResponderRelease={letGo}
        onResponderTerminate={() => source.seek(source.state.get().positionSec)}
      >
        <View style={styles.track}>
          {span ? (
            <View
              style={[
                styles.span,
                {
                  left: span.startSec * pointsPerSec,
                  width: (span.endSec - span.startSec) * pointsPerSec,
                },
              ]}
            />
          ) : (
            <View style={[styles.played, { width: x }]} />
          )}
          {marks && <Marks marks={marks} pointsPerSec={pointsPerSec} />}
          <View style={[styles.thumb, { left: x }]} />
        </View>
      </View>
      <Text variant="label" color="secondary" maxFontSizeMultiplier={1.3} aria-hidden>
        {duration}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  clock: { minWidth: size.avatarSmall, fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: size.touch, justifyContent: 'center', userSelect: 'none' },
  track: {
    height: size.bar,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.track,
    pointerEvents: 'none',
  },
  played: { height: size.bar, borderRadius: radius.round, backgroundColor: colors.accent },
  span: {
    position: 'absolute',
    minWidth: size.bar,
    height: size.icon,
    borderRadius: space.xs,
    backgroundColor: colors.primary,
  },
  mark: {
    position: 'absolute',
    width: size.mark,
    height: size.mark,
    marginLeft: -size.mark / 2,
    borderRadius: radius.round,
    borderWidth: size.frame,
    borderColor: colors.panel,
  },
  thumb: {
    position: 'absolute',
    width: space.xs,
    height: size.icon,
    marginLeft: -space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.ink,
  },
}));
