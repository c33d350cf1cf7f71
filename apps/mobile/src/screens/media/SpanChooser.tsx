import type { Span } from '@railside/domain/media';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePane } from '../../components';
import {
  PlayerFrame,
  SpanPicker,
  Timeline,
  Transport,
  useRidePlayer,
} from '../../components/player';
import { MarkWords } from '../../components/replays/MarkWords';
import type { useReplayMarks } from '../../components/replays/useReplayMarks';
import { makeStyles } from '../../theme';
import { useMarkDots } from './RideViewer';
import type { RideFootage } from './WithFootage';
import { ZoomableVideo } from './ZoomableVideo';

type Marks = ReturnType<typeof useReplayMarks>;
const NO_MARKS: Marks = [];

/** What the header leaves of a sideways phone's height. */
const SIDEWAYS_SHARE = 0.72;

/** A phone held sideways has room for the controls only beside the player. */
export function useSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return !usePane().wide && width > height;
}

interface Props extends PropsWithChildren {
  footage: RideFootage;
  marks?: Marks;
  span: Span;
  onChange: (span: Span) => void;
}

/** A player that opens at the span's start, over the controls that move its edges. */
export function SpanChooser({
  footage,
  marks = NO_MARKS,
  span,
  onChange,
  children,
}: Props): ReactElement {
  const player = useRidePlayer(footage);
  const dots = useMarkDots(marks);
  const [opensAtSec] = useState(span.startSec);
  useEffect(() => player.seek(opensAtSec), [player, opensAtSec]);
  const sideways = useSideways();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const frame = (
    <PlayerFrame
      maxHeight={sideways ? height * SIDEWAYS_SHARE : undefined}
      video={footage}
      picture={
        <ZoomableVideo player={player} video={footage}>
          <MarkWords player={player} marks={marks} />
        </ZoomableVideo>
      }
      timeline={
        <Timeline
          source={player}
          span={span}
          marks={dots}
          onMarkPress={({ fromSec }) => player.seek(fromSec)}
        />
      }
      transport={<Transport player={player} />}
    />
  );
  const controls = (
    <SpanPicker player={player} durationSec={player.durationSec} span={span} onChange={onChange} />
  );
  // One tree for both ways up, so that turning the phone keeps the picture.
  return (
    <View style={[styles.parts, sideways && styles.sideBySide]}>
      <View style={sideways && styles.half}>{frame}</View>
      <View style={[styles.parts, sideways && styles.half]}>
        {controls}
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  parts: { gap: space.gap },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
}));
