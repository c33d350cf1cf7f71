import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Row } from '../../components';
import {
  FullScreenButton,
  PlayerFrame,
  skip,
  SKIP_SEC,
  Timeline,
  Transport,
  useEngineState,
  ViewPill,
  type Pictured,
  type RideViewChoice,
  type Steps,
  type TimelineMark,
} from '../../components/player';
import { HIGHLIGHTS, NOTE_COLORS, type PlayableMark } from '../../components/replays/marks';
import { MarkWords } from '../../components/replays/MarkWords';
import { useShortcuts } from '../../device/ui/shortcuts';
import { useTranslation } from '../../i18n';
import { highlightsOf } from '../../lib/player/highlights';
import type { RidePlayer } from '../../lib/player/ridePlayer';
import { useTheme } from '../../theme';
import type { RideFootage } from './WithFootage';
import { ZoomableVideo } from './ZoomableVideo';

/** Plays the highlights, or on from the lead of the note with this id. */
export function playMarked(player: RidePlayer, marks: PlayableMark[], play: string): void {
  if (play === HIGHLIGHTS) return player.playSpans(highlightsOf(marks));
  const mark = marks.find(({ note }) => note.id === play);
  if (!mark) return;
  player.seek(mark.fromSec);
  player.play();
}

/** Plays what the screen was opened for, once its marks are here. */
export function useOpeningPlay(player: RidePlayer, marks: PlayableMark[], play?: string): void {
  const played = useRef<string>(undefined);
  useEffect(() => {
    if (!play || played.current === play || marks.length === 0) return;
    played.current = play;
    playMarked(player, marks, play);
  }, [player, marks, play]);
}

/** The coach's marks as dots on a timeline. A tap on one goes to its lead. */
export function useMarkDots(marks: PlayableMark[]): (TimelineMark & { fromSec: number })[] {
  const { colors } = useTheme();
  return useMemo(
    () =>
      marks.map(({ atSec, fromSec, note }) => ({
        sec: atSec,
        fromSec,
        color: colors[NOTE_COLORS[note.kind]],
      })),
    [marks, colors],
  );
}

interface Props {
  player: Pictured<RidePlayer>;
  footage: RideFootage;
  view: RideViewChoice;
  marks: PlayableMark[];
  bookmarks?: TimelineMark[];
  /** Beside the button that leaves the full screen. */
  fullScreenTools?: ReactNode;
}

/** The player of a ride or a replay, in a page or over the whole screen. */
export function RideViewer(props: Props): ReactElement {
  const { player, footage, view, marks, bookmarks, fullScreenTools } = props;
  const { t } = useTranslation();
  const [fullScreen, setFullScreen] = useState(false);
  const markDots = useMarkDots(marks);
  const dots = useMemo(
    () => [...markDots, ...(bookmarks ?? []).map((dot) => ({ ...dot, fromSec: dot.sec }))],
    [markDots, bookmarks],
  );
  const highlights = useMemo(() => highlightsOf(marks), [marks]);
  const index = useEngineState(player.state, ({ playing, spanIndex }) =>
    playing ? spanIndex : undefined,
  );
  useShortcuts(
    useIsFocused()
      ? {
          k: () => (player.state.get().playing ? player.pause() : player.play()),
          j: () => skip(player, -SKIP_SEC),
          l: () => skip(player, SKIP_SEC),
        }
      : {},
  );

  function highlightSteps(at: number): Steps {
    const go = (to: number) => () => player.playSpans(highlights, to);
    return {
      back: { label: t('player.replay.previous'), onPress: go(Math.max(0, at - 1)) },
      forward: { label: t('player.replay.next'), onPress: go(at + 1) },
    };
  }

  return (
    <PlayerFrame
      video={footage}
      picture={
        <ZoomableVideo player={player} video={footage}>
          <MarkWords player={player} marks={marks} highlights={highlights.length} />
          {fullScreen && view.state === 'ready' && <ViewPill view={view} />}
        </ZoomableVideo>
      }
      timeline={
        <Timeline
          source={player}
          marks={dots}
          onMarkPress={({ fromSec }) => player.seek(fromSec)}
        />
      }
      transport={
        <Transport player={player} steps={index === undefined ? undefined : highlightSteps(index)}>
          <Row gap="xxs">
            {fullScreen && fullScreenTools}
            <FullScreenButton active={fullScreen} onChange={setFullScreen} />
          </Row>
        </Transport>
      }
      fullScreen={fullScreen}
      onExitFullScreen={() => setFullScreen(false)}
    />
  );
}
