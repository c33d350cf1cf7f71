import type { Replay } from '@railside/domain/replays';
import { useMemo, type ReactElement } from 'react';
import { useLesson } from '../../api/lessons';
import { useReplay } from '../../api/replays';
import { EmptyState, QueryView, Text } from '../../components';
import { useRidePlayer, useViewChoice, ViewSwitch } from '../../components/player';
import { HighlightsButton, MarkList } from '../../components/replays/MarkList';
import { playableMarks } from '../../components/replays/marks';
import { useTranslation } from '../../i18n';
import { formatDate, joinDetails } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { PlayerPage } from './PlayerPage';
import { playMarked, RideViewer, useOpeningPlay } from './RideViewer';
import { WithServerFootage, type RideFootage } from './WithFootage';

interface Props {
  replay: Replay;
  rideId: string;
  footage: RideFootage;
  play?: string;
  showPlayer: () => void;
}

function Watching({ replay, rideId, footage, play, showPlayer }: Props): ReactElement {
  // A coach has no record of the ride, so the server is asked at once.
  const view = useViewChoice(rideId, 'none');
  const player = useRidePlayer(footage, { close: view.close });
  const marks = useMemo(() => playableMarks(replay), [replay]);
  useOpeningPlay(player, marks, play);
  function playFromList(chosen: string): void {
    playMarked(player, marks, chosen);
    showPlayer();
  }
  return (
    <>
      <RideViewer {...{ player, footage, view, marks }} />
      <ViewSwitch view={view} />
      <HighlightsButton variant="primary" marks={marks} onPlay={playFromList} />
      <MarkList marks={marks} onPlay={playFromList} />
    </>
  );
}

/** A lesson's replay as its coach sees it. The rider watches it as their own ride. */
export function ReplayScreen({ route }: ScreenProps<'Replay'>): ReactElement {
  const { lessonId, play } = route.params;
  const { t } = useTranslation();
  const lesson = useLesson(lessonId).data;
  const query = useReplay(lessonId);
  return (
    <PlayerPage title={joinDetails(t('player.replay.title'), lesson?.riderName)}>
      {(showPlayer) => (
        <QueryView query={query}>
          {(replay) => {
            const { state, video } = replay;
            if (!video) {
              const why = state === 'ready' ? 'none' : state;
              return (
                <EmptyState icon="videocam-off-outline" title={t(`player.replay.states.${why}`)} />
              );
            }
            return (
              <>
                <WithServerFootage videoKey={video.videoKey}>
                  {(footage) => (
                    <Watching {...{ replay, footage, play, showPlayer }} rideId={video.rideId} />
                  )}
                </WithServerFootage>
                <Text variant="detail" color="secondary" center>
                  {t('player.replay.until', { date: formatDate(video.coachUntil) })}
                </Text>
              </>
            );
          }}
        </QueryView>
      )}
    </PlayerPage>
  );
}
