import { mustBeCut } from '@railside/domain/media';
import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { useEntry, useHorse, useRide } from '../../api/journal';
import { Button, IconButton, Row } from '../../components';
import { useRidePlayer, useViewChoice, ViewSwitch } from '../../components/player';
import { rideTitle } from '../../components/records/labels';
import { useWrite } from '../../components/records/useWrite';
import { HighlightsButton, MarkList } from '../../components/replays/MarkList';
import { useReplayMarks } from '../../components/replays/useReplayMarks';
import { useTranslation } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import type { BookmarkEntry, RideEntry } from '../../lib/journal/types';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { MissingRecord } from '../records/gates';
import { BookmarkList, BookmarkSheet, useBookmarkMarks } from './Bookmarks';
import { HorseChooser } from './HorseChooser';
import { PlayerPage } from './PlayerPage';
import { playMarked, RideViewer, useOpeningPlay } from './RideViewer';
import { closeUpOf, WithFootage, type RideFootage } from './WithFootage';

interface WatchingProps {
  ride: RideEntry;
  footage: RideFootage;
  play?: string;
  positionRef: RefObject<number>;
  showPlayer: () => void;
  onEdit: (bookmarkId: string) => void;
}

function Watching({
  ride,
  footage,
  play,
  positionRef,
  showPlayer,
  onEdit,
}: WatchingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { write } = useWrite();
  const { id: rideId } = ride;
  const [choosing, setChoosing] = useState(false);
  const view = useViewChoice(rideId, closeUpOf(ride));
  const player = useRidePlayer(footage, { close: view.close && !choosing });
  const bookmarks = useBookmarkMarks(rideId);
  const marks = useReplayMarks(ride);

  useEffect(() => {
    player.seek(positionRef.current);
    return player.state.subscribe(() => (positionRef.current = player.state.get().positionSec));
  }, [player, positionRef]);
  useOpeningPlay(player, marks, play);

  function addBookmark(then?: (id: string) => void): Promise<void> {
    return write(async (journal) => {
      const id = await journal.create('bookmark', { rideId, atSec: player.position() });
      then?.(id);
    });
  }

  function show({ atSec }: BookmarkEntry): void {
    player.pause();
    player.seek(atSec);
    showPlayer();
  }

  function playFromList(chosen: string): void {
    playMarked(player, marks, chosen);
    showPlayer();
  }

  function choose(): void {
    player.pause();
    setChoosing(true);
  }

  if (choosing) {
    return (
      <HorseChooser
        rideId={rideId}
        player={player}
        video={footage}
        onCancel={() => setChoosing(false)}
        onChosen={() => {
          view.setClose(true);
          setChoosing(false);
        }}
      />
    );
  }
  return (
    <>
      <RideViewer
        {...{ player, footage, view, marks, bookmarks }}
        fullScreenTools={
          // In full screen a tap only marks the moment, and the ride plays on.
          <IconButton
            icon="bookmark-outline"
            label={t('media.player.bookmark')}
            onPress={() => void addBookmark()}
          />
        }
      />
      <ViewSwitch view={view}>
        {!view.severalHorses && (
          <IconButton
            icon="locate-outline"
            fill="panel"
            label={t('player.closeUp.choose')}
            onPress={choose}
          />
        )}
      </ViewSwitch>
      {view.severalHorses && view.state !== 'pending' && (
        <Button
          small
          variant="plain"
          icon="locate-outline"
          label={t('player.closeUp.choose')}
          onPress={choose}
        />
      )}
      <HighlightsButton variant="primary" marks={marks} onPlay={playFromList} />
      <Row wrap gap="sm" align="stretch">
        <Button
          grow
          variant={marks.length > 0 ? 'secondary' : 'primary'}
          icon="bookmark-outline"
          label={t('media.player.bookmark')}
          onPress={() => {
            player.pause();
            return addBookmark(onEdit);
          }}
        />
        <Button
          grow
          variant="secondary"
          icon="copy-outline"
          label={t('media.compare.action')}
          onPress={() => navigation.navigate('CompareRides', { rideId })}
        />
        {mustBeCut(ride) ? (
          <Button
            grow
            variant="secondary"
            icon="cut-outline"
            label={t('player.cut.action')}
            onPress={() =>
              navigation.navigate('CutRide', { rideId, atSec: Math.floor(player.position()) })
            }
          />
        ) : (
          <Button
            grow
            variant="secondary"
            icon="stopwatch-outline"
            label={t('stopwatch.title')}
            onPress={() => navigation.navigate('Stopwatch', { rideId })}
          />
        )}
      </Row>
      <MarkList marks={marks} onPlay={playFromList} />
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
    <PlayerPage title={joinDetails(horse?.name, rideTitle(ride))}>
      {(showPlayer) => (
        <>
          <WithFootage ride={ride}>
            {(footage) => (
              <Watching
                ride={ride}
                footage={footage}
                play={route.params.play}
                positionRef={positionRef}
                showPlayer={showPlayer}
                onEdit={setEditedId}
              />
            )}
          </WithFootage>
          {edited && <BookmarkSheet bookmark={edited} onClose={() => setEditedId(undefined)} />}
        </>
      )}
    </PlayerPage>
  );
}
