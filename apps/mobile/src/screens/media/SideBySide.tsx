import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useHorse } from '../../api/journal';
import { Column, GradientFrame, IconButton, Row, Text } from '../../components';
import {
  Timeline,
  Transport,
  useRidePlayer,
  useViewChoice,
  ViewPill,
  type Pictured,
  type RideViewChoice,
} from '../../components/player';
import { usePlayheadLife } from '../../components/player/hooks';
import { resultText } from '../../components/records/resultLabels';
import { useTranslation } from '../../i18n';
import { formatDay, joinDetails } from '../../i18n/format';
import type { RideEntry } from '../../lib/journal/types';
import { RidePair } from '../../lib/player/ridePair';
import type { RidePlayer } from '../../lib/player/ridePlayer';
import { makeStyles, useTheme } from '../../theme';
import { RunComparison } from '../stopwatch/RunComparison';
import { useBookmarkMarks } from './Bookmarks';
import { closeUpOf, type RideFootage } from './WithFootage';
import { ZoomableVideo } from './ZoomableVideo';

export interface Shown {
  ride: RideEntry;
  footage: RideFootage;
}

interface SideProps extends Shown {
  name: string;
  pair: RidePair;
  view: RideViewChoice;
  player: Pictured<RidePlayer>;
}

function useRideName({ title, horseId, rideDate, result }: RideEntry): string {
  const horse = useHorse(horseId);
  return joinDetails(result && resultText(result), title ?? horse?.name, formatDay(rideDate));
}

/** Two rides of one horse and day are told apart by which was logged first. */
function useNames(first: RideEntry, second: RideEntry): [string, string] {
  const { t } = useTranslation();
  const [name, otherName] = [useRideName(first), useRideName(second)];
  if (name !== otherName) return [name, otherName];
  const earlier = joinDetails(t('media.compare.earlierRide'), name);
  const later = joinDetails(t('media.compare.laterRide'), name);
  return (first.createdAt ?? '') <= (second.createdAt ?? '') ? [earlier, later] : [later, earlier];
}

function Side({ ride, footage, name, pair, view, player }: SideProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const marks = useBookmarkMarks(ride.id);
  const side = useMemo(() => pair.side(player), [pair, player]);
  return (
    <View role="group" aria-label={name} style={styles.side}>
      <View style={styles.picture}>
        <ZoomableVideo player={player} video={footage}>
          <ViewPill view={view} />
        </ZoomableVideo>
        <View style={styles.name}>
          <Text variant="caption" numberOfLines={1}>
            {name}
          </Text>
        </View>
      </View>
      <Row gap="xxs">
        <IconButton
          repeatable
          icon="chevron-back"
          label={t('media.compare.earlier', { ride: name })}
          onPress={() => side.step(-1)}
        />
        <Column grow>
          <Timeline source={side} marks={marks} />
        </Column>
        <IconButton
          repeatable
          icon="chevron-forward"
          label={t('media.compare.later', { ride: name })}
          onPress={() => side.step(1)}
        />
      </Row>
    </View>
  );
}

/** Two rides under one transport: stacked on an upright phone, and abreast on a wide screen. */
export function SideBySide({ first, second }: { first: Shown; second: Shown }): ReactElement {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { width, height } = useWindowDimensions();
  const styles = useStyles();
  const view = useViewChoice(first.ride.id, closeUpOf(first.ride));
  const otherView = useViewChoice(second.ride.id, closeUpOf(second.ride));
  const one = useRidePlayer(first.footage, { muted: true, close: view.close });
  const other = useRidePlayer(second.footage, { muted: true, close: otherView.close });
  const pair = useMemo(() => new RidePair([one, other]), [one, other]);
  usePlayheadLife(pair);
  const names = useNames(first.ride, second.ride);
  const wide = width > height;
  const [timing, otherTiming] = [first.ride.timing, second.ride.timing];

  function lineUp(sec: number, otherSec: number): void {
    pair.side(one).seek(sec);
    pair.side(other).seek(otherSec);
  }

  return (
    <Column grow gap="sm" style={{ padding: wide ? space.sm : space.gap }}>
      <GradientFrame flush style={styles.frame} contentStyle={styles.inside}>
        <View style={[styles.sides, wide && styles.abreast]}>
          <Side {...first} name={names[0]} pair={pair} view={view} player={one} />
          <Side {...second} name={names[1]} pair={pair} view={otherView} player={other} />
        </View>
        <View style={styles.transport}>
          <Transport player={pair}>
            <IconButton
              icon="refresh"
              label={t('media.compare.restart')}
              onPress={() => pair.seek(0)}
            />
          </Transport>
        </View>
      </GradientFrame>
      {timing && otherTiming && (
        <RunComparison ride={first.ride} timings={[timing, otherTiming]} onLineUp={lineUp} />
      )}
      {!wide && !(timing && otherTiming) && (
        <Text variant="detail" color="secondary" center>
          {t('media.compare.hint')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  frame: { flex: 1 },
  inside: { backgroundColor: colors.panel },
  sides: { flex: 1 },
  abreast: { flexDirection: 'row', gap: space.xxs },
  side: { flex: 1 },
  picture: { flex: 1 },
  name: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    maxWidth: '65%',
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  transport: {
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    paddingHorizontal: space.gap,
    paddingBottom: space.sm,
  },
}));
