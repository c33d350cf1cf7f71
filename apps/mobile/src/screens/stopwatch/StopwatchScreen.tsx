import { frameMiddle } from '@railside/client/player';
import { MAX_STOPWATCH_MARKS, splitsOf, withMark, type Timing } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useRide } from '../../api/journal';
import { Button, IconButton, Screen, Text } from '../../components';
import { Timeline, Transport, useRidePlayer } from '../../components/player';
import { ActionRow } from '../../components/records/ActionRow';
import { KeptTextNotice } from '../../components/records/KeptTextNotice';
import { secondsText } from '../../components/records/resultLabels';
import { useWrite } from '../../components/records/useWrite';
import { useTranslation } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import type { RideEntry } from '../../lib/journal/types';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { PlayerAndTools } from '../media/PlayerAndTools';
import { WithFootage, type RideFootage } from '../media/WithFootage';
import { ZoomableVideo } from '../media/ZoomableVideo';
import { MissingRecord } from '../records/gates';
import { useMarkNames } from './markNames';
import { Accuracy } from './Splits';

function Marking({ ride, footage }: { ride: RideEntry; footage: RideFootage }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { write } = useWrite();
  const player = useRidePlayer(footage);
  const nameOf = useMarkNames(ride);
  // Marks made on a coarser copy stay only as exact as that was.
  const fps = Math.min(footage.fps, ride.timing?.fps ?? Infinity);
  const timing: Timing = { fps, marksSec: ride.timing?.marksSec ?? [] };
  const { marksSec } = timing;
  const splits = splitsOf(timing);

  const save = (next: Timing): Promise<void> =>
    write((journal) => journal.update(ride, { timing: next.marksSec.length > 0 ? next : null }));

  function show(sec: number): void {
    player.pause();
    player.seek(sec);
  }

  return (
    <PlayerAndTools
      video={footage}
      picture={<ZoomableVideo player={player} video={footage} />}
      timeline={
        <Timeline
          source={player}
          marks={marksSec.map((sec) => ({ sec, color: colors.highlight }))}
        />
      }
      transport={<Transport player={player} />}
    >
      <Button
        icon="stopwatch-outline"
        label={t(marksSec.length === 0 ? 'stopwatch.markStart' : 'stopwatch.markNext')}
        disabled={marksSec.length >= MAX_STOPWATCH_MARKS}
        onPress={() =>
          save(withMark(timing, Number(frameMiddle(player.position(), footage).toFixed(4))))
        }
      />
      <KeptTextNotice entry={ride} />
      {marksSec.length < 2 && <Text color="secondary">{t('stopwatch.hint')}</Text>}
      {marksSec.map((sec, index) => {
        const split = splits[index - 1];
        return (
          <ActionRow
            key={sec}
            title={joinDetails(nameOf(index), split && secondsText(split.totalSec, 2))}
            subtitle={split ? t('stopwatch.leg', { time: secondsText(split.legSec, 2) }) : ''}
            onPress={() => show(sec)}
            after={
              <IconButton
                icon="close"
                color="secondary"
                label={t('stopwatch.remove', { mark: nameOf(index) })}
                onPress={() => {
                  // Shown first, so that a slip is one tap from being marked again.
                  show(sec);
                  void save({ fps, marksSec: marksSec.filter((other) => other !== sec) });
                }}
              />
            }
          />
        );
      })}
      <Accuracy fps={fps} />
    </PlayerAndTools>
  );
}

export function StopwatchScreen({ route }: ScreenProps<'Stopwatch'>): ReactElement {
  const { t } = useTranslation();
  const ride = useRide(route.params.rideId);
  if (!ride) return <MissingRecord />;
  return (
    <Screen title={t('stopwatch.title')}>
      <WithFootage ride={ride}>
        {(footage) => <Marking ride={ride} footage={footage} />}
      </WithFootage>
    </Screen>
  );
}
