import type { Attachment, Message } from '@railside/domain/threads';
import { useState, type ReactElement } from 'react';
import type { PagedQuery } from '../../api/hooks';
import { useRides } from '../../api/journal';
import { Button, EmptyState, Segments, Sheet } from '../../components';
import { critiqueTitle } from '../../components/critiques/labels';
import { rideTitle } from '../../components/records/labels';
import { RideRow } from '../../components/records/RideRow';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { formatDate, formatTime, joinDetails } from '../../i18n/format';
import type { Composed } from '../../lib/threads/outbox';
import { CritiqueItem, LessonItem } from './ItemCard';
import { ATTACHMENT_ICONS } from './labels';
import { OlderButton } from './OlderButton';

const RIDES_AT_ONCE = 20;

type Kind = Attachment['kind'];
type OnPick = (attached: NonNullable<Composed['attached']>) => void;

function Nothing({ kind }: { kind: Kind }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState compact icon={ATTACHMENT_ICONS[kind]} title={t(`threads.attach.none.${kind}`)} />
  );
}

function Rides({ onPick }: { onPick: OnPick }): ReactElement {
  const { t } = useTranslation();
  const rides = useRides();
  const [shown, setShown] = useState(RIDES_AT_ONCE);
  if (rides.length === 0) return <Nothing kind="ride" />;
  return (
    <>
      {rides.slice(0, shown).map((ride) => {
        const title = joinDetails(rideTitle(ride), formatDate(ride.rideDate));
        return (
          <RideRow
            key={ride.id}
            ride={ride}
            onPress={() => onPick({ kind: 'ride', id: ride.id, title })}
          />
        );
      })}
      {rides.length > shown && (
        <Button
          variant="plain"
          label={t('common.showMore')}
          onPress={() => setShown(shown + RIDES_AT_ONCE)}
        />
      )}
    </>
  );
}

interface WorkProps {
  kind: Exclude<Kind, 'ride'>;
  messages: PagedQuery<Message>;
  onPick: OnPick;
}

/** Every lesson and critique between the two is in their thread, so this works with no signal. */
function Work({ kind, messages, onPick }: WorkProps): ReactElement {
  const found = messages.data?.flatMap(({ card }) => (card?.kind === kind ? [card] : [])) ?? [];
  const cards = [...new Map(found.map((card) => [card.id, card])).values()];
  return (
    <>
      {cards.map((card) => {
        const pick = (title: string) => (): void => onPick({ kind, id: card.id, title });
        return card.kind === 'lesson' ? (
          <LessonItem
            key={card.id}
            card={card}
            onPress={pick(joinDetails(formatDate(card.startAt), formatTime(card.startAt)))}
          />
        ) : (
          <CritiqueItem key={card.id} card={card} onPress={pick(critiqueTitle(card))} />
        );
      })}
      {cards.length === 0 && !messages.hasNextPage && <Nothing kind={kind} />}
      <OlderButton messages={messages} />
    </>
  );
}

export function AttachSheet({
  onClose,
  ...props
}: Omit<WorkProps, 'kind'> & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const rider = useUser().role === 'rider';
  const kinds: Kind[] = rider ? ['ride', 'lesson', 'critique'] : ['lesson', 'critique'];
  const [kind, setKind] = useState<Kind>(rider ? 'ride' : 'lesson');
  return (
    <Sheet visible title={t('threads.attach.open')} onClose={onClose}>
      <Segments
        label={t('threads.attach.open')}
        options={kinds.map((value) => ({ value, label: t(`threads.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'ride' ? <Rides onPick={props.onPick} /> : <Work kind={kind} {...props} />}
    </Sheet>
  );
}
