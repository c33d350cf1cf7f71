import type { Span } from '@railside/domain/media';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { SpanPicker, Timeline, Transport, useRidePlayer } from '../../components/player';
import { MarkWords } from '../../components/replays/MarkWords';
import type { useReplayMarks } from '../../components/replays/useReplayMarks';
import { PlayerAndTools } from './PlayerAndTools';
import { useMarkDots } from './RideViewer';
import type { RideFootage } from './WithFootage';
import { ZoomableVideo } from './ZoomableVideo';

type Marks = ReturnType<typeof useReplayMarks>;
const NO_MARKS: Marks = [];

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
  return (
    <PlayerAndTools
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
    >
      <SpanPicker
        player={player}
        durationSec={player.durationSec}
        span={span}
        onChange={onChange}
      />
      {children}
    </PlayerAndTools>
  );
}
