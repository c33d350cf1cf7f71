import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { useEntry, useHorse, useRide } from '../../api/journal';
import { Button, IconButton, Row, Screen } from '../../components';
import {
  FullScreenButton,
  PlayerFrame,
  Timeline,
  Transport,
  useRidePlayer,
} from '../../components/player';
import { rideTitle } from '../../components/records/labels';
import { useWrite } from '../../components/records/useWrite';
import { useTranslation } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import type { BookmarkEntry } from '../../lib/journal/types';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { MissingRecord } from '../records/gates';
import { BookmarkList, BookmarkSheet, useBookmarkMarks } from './Bookmarks';
import { WithFootage, type RideFootage } from './WithFootage';
import { ZoomableVideo } from './ZoomableVideo';

interface WatchingProps {
  rideId: string;
  footage: RideFootage;
  positionRef: RefObject<number>;
  onEdit: (bookmarkId: string) => void;
}

function Watching({ rideId, footage, positionRef, onEdit }: WatchingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { write } = useWrite();
  const player = useRidePlayer(footage);
  const marks = useBookmarkMarks(rideId);
  const [fullScreen, setFullScreen] = useState(false);

  useEffect(() => {
    player.seek(positionRef.current);
    return player.state.subscribe(() => (positionRef.current = player.state.get().positionSec));
  }, [player, positionRef]);

  function addBookmark(): Promise<void> {
    // In full screen a tap only marks the moment, and the ride plays on.
    if (!fullScreen) player.pause();
    return write(async (journal) => {
      const id = await journal.create('bookmark', { rideId, atSec: player.position() });
      if (!fullScreen) onEdit(id);
    });
  }

  function show({ atSec }: BookmarkEntry): void {
    player.pause();
    player.seek(atSec);
  }

  return (
    <>
      <PlayerFrame
        video={footage}
        picture={<ZoomableVideo player={player} video={footage} />}
        timeline={<Timeline source={player} marks={marks} />}
        transport={
          <Transport player={player}>
            <Row gap="xxs">
              {fullScreen && (
                <IconButton
                  icon="bookmark-outline"
                  label={t('media.player.bookmark')}
                  onPress={() => void addBookmark()}
                />
              )}
              <FullScreenButton active={fullScreen} onChange={setFullScreen} />
            </Row>
          </Transport>
        }
        fullScreen={fullScreen}
        onExitFullScreen={() => setFullScreen(false)}
      />
      <Row wrap gap="sm" align="stretch">
        <Button
          grow
          icon="bookmark-outline"
          label={t('media.player.bookmark')}
          onPress={addBookmark}
        />
        <Button
          grow
          variant="secondary"
          icon="copy-outline"
          label={t('media.compare.action')}
          onPress={() => navigation.navigate('CompareRides', { rideId })}
        />
      </Row>
      <BookmarkList rideId={rideId} onShow={show} onEdit={({ id }) => onEdit(id)} />
    </>
  );
}

export function RidePlayerScreen({ route }: ScreenProps<'RidePlayer'>): ReactElement {
  const ride = useRide(route.params.rideId);
  const horse = useHorse(ride?.horseId);
  // Held here because the player is replaced when an upload ends while its ride is being watched.
  const positionRef = useRef(0);
  const [editedId, setEditedId] = useState<string>();
  const edited = useEntry('bookmark', editedId);
  if (!ride) return <MissingRecord />;
  return (
    <Screen title={joinDetails(horse?.name, rideTitle(ride))}>
      <WithFootage ride={ride}>
        {(footage) => (
          <Watching
            rideId={ride.id}
            footage={footage}
            positionRef={positionRef}
            onEdit={setEditedId}
          />
        )}
      </WithFootage>
      {edited && <BookmarkSheet bookmark={edited} onClose={() => setEditedId(undefined)} />}
    </Screen>
  );
}
