import { clipsApi, type Span } from '@railside/domain/media';
import { RECORD_LIMITS } from '@railside/domain/records';
import { useEffect, useState, type ReactElement } from 'react';
import { useAction } from '../../api/hooks';
import { useRide } from '../../api/journal';
import { Button, ErrorNotice, Screen } from '../../components';
import { rideTitle } from '../../components/records/labels';
import { useReplayMarks } from '../../components/replays/useReplayMarks';
import { useJournal } from '../../context/journal';
import { newId } from '../../device/system/ids';
import { useTranslation } from '../../i18n';
import { formatClock, joinDetails } from '../../i18n/format';
import type { RideEntry } from '../../lib/journal/types';
import { firstSpan } from '../../lib/player/span';
import type { ScreenProps } from '../../navigation/routes';
import { MissingRecord } from '../records/gates';
import { SpanChooser } from './SpanChooser';
import { WithFootage, type RideFootage } from './WithFootage';

/** A span with the id of the ride that it would become, so that a second try cuts it only once. */
type Chosen = Span & { id: string };

interface ChoosingProps {
  ride: RideEntry;
  footage: RideFootage;
  atSec: number;
  span: Span | undefined;
  onChange: (span: Span) => void;
}

function Choosing({ ride, footage, atSec, span, onChange }: ChoosingProps): ReactElement | null {
  const marks = useReplayMarks(ride);
  const { durationSec } = footage;
  useEffect(() => {
    if (!span) onChange(firstSpan(atSec, durationSec));
  }, [span, atSec, durationSec, onChange]);
  return span ? <SpanChooser {...{ footage, marks, span, onChange }} /> : null;
}

/** "Lesson with Ana · 12:30–14:30" */
function clipTitle(ride: RideEntry, { startSec, endSec }: Span): string {
  const times = `${formatClock(startSec)}–${formatClock(endSec)}`;
  const room = RECORD_LIMITS.label - joinDetails('.', times).length;
  const name = [...rideTitle(ride)].reduce((kept, letter) =>
    kept.length < room ? kept + letter : kept,
  );
  return joinDetails(name, times);
}

export function CutRideScreen({ route, navigation }: ScreenProps<'CutRide'>): ReactElement {
  const { rideId, atSec = 0 } = route.params;
  const { t } = useTranslation();
  const journal = useJournal();
  const ride = useRide(rideId);
  const [chosen, setChosen] = useState<Chosen>();
  const cut = useAction(clipsApi.cut, {
    async onSuccess({ rideId: clipId }) {
      await journal.sync();
      if (!navigation.isFocused()) return;
      const fromRequest = navigation.getState().routes.at(-2)?.name === 'RequestCritique';
      if (fromRequest) navigation.popTo('RequestCritique', { clipId }, { merge: true });
      else navigation.replace('Ride', { rideId: clipId });
    },
  });
  if (!ride) return <MissingRecord />;

  const save = (): void => {
    if (chosen)
      cut.mutate({ params: { id: rideId }, body: { ...chosen, title: clipTitle(ride, chosen) } });
  };
  const footer = ride.playable && (
    <>
      <ErrorNotice error={cut.error} />
      <Button label={t('player.cut.save')} disabled={!chosen} busy={cut.isPending} onPress={save} />
    </>
  );
  return (
    <Screen title={t('player.cut.action')} footer={footer}>
      <WithFootage ride={ride}>
        {(footage) => (
          <Choosing
            {...{ ride, footage, atSec }}
            span={chosen}
            onChange={(span) => setChosen({ ...span, id: newId() })}
          />
        )}
      </WithFootage>
    </Screen>
  );
}
