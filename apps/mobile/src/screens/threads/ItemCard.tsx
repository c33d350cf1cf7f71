import {
  rideShareState,
  type CritiqueCard,
  type LessonCard,
  type Message,
  type RideCard,
  type SeriesCard,
} from '@railside/domain/threads';
import type { ReactElement } from 'react';
import { useTakeBackRide } from '../../api/threads';
import { Button, Column, ListRow, Pill, Text, toast } from '../../components';
import { critiqueTitle, statusPill } from '../../components/critiques/labels';
import { RideThumbnail } from '../../components/media/RideThumbnail';
import { rideTitle } from '../../components/records/labels';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import {
  formatDate,
  formatDay,
  formatDayTime,
  formatMinutes,
  joinDetails,
} from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { ProposalCard } from '../lessons';
import { settledPill } from '../lessons/parts/labels';
import { useNow } from '../lessons/parts/useNow';
import { rhythm } from '../lessons/series/labels';
import { ATTACHMENT_ICONS, momentLabel } from './labels';

function Ride({ card, userId }: { card: RideCard; userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rider = useUser().role === 'rider';
  const takeBack = useTakeBackRide(toast.error);
  const state = rideShareState(card, useNow());
  const { id: rideId, ride } = card;
  const openOwn = (): void => navigation.navigate('Ride', { rideId });
  if (state !== 'shared' || !ride) {
    return (
      <ListRow
        icon="horse"
        iconColor="secondary"
        title={t('threads.kinds.ride')}
        subtitle={t(`threads.ride.${state === 'shared' ? 'expired' : state}`)}
        onPress={rider && state !== 'deleted' ? openOwn : undefined}
      />
    );
  }
  return (
    <Column gap="xxs">
      <ListRow
        icon={ride.thumbnailKey ? undefined : 'horse'}
        thumbnail={ride.thumbnailKey && <RideThumbnail thumbnailKey={ride.thumbnailKey} />}
        title={rideTitle(ride)}
        subtitle={joinDetails(ride.horseName, formatDay(ride.rideDate))}
        onPress={rider ? openOwn : () => navigation.navigate('SharedRide', { userId, rideId })}
      >
        <Text variant="caption" color="accent">
          {t('threads.ride.shared', { date: formatDate(card.expiresAt) })}
        </Text>
      </ListRow>
      {rider && (
        <Button
          small
          variant="plain"
          label={t('threads.ride.takeBack')}
          busy={takeBack.isPending}
          onPress={() => takeBack.mutate({ params: { userId, rideId } })}
        />
      )}
    </Column>
  );
}

interface RowProps<Card> {
  card: Card;
  /** Replaces opening the item. */
  onPress?: () => void;
}

export function LessonItem({
  card,
  onPress,
  withWrapUp,
}: RowProps<LessonCard> & { withWrapUp?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const wrapUp = withWrapUp ? card.wrapUp : null;
  const pill = settledPill(card) ?? { label: t('threads.booked'), tone: 'accent' };
  return (
    <ListRow
      icon={wrapUp ? undefined : ATTACHMENT_ICONS.lesson}
      title={formatDayTime(card.startAt)}
      subtitle={joinDetails(card.horseName, formatMinutes(card.durationMin))}
      onPress={onPress ?? (() => navigation.navigate('Lesson', { lessonId: card.id }))}
    >
      {wrapUp ? (
        <>
          {!!wrapUp.summary && <Text numberOfLines={6}>{wrapUp.summary}</Text>}
          {wrapUp.homework.map((item, index) => (
            <Text key={index} variant="detail" color="good" numberOfLines={2}>
              → {item}
            </Text>
          ))}
        </>
      ) : (
        <Pill {...pill} />
      )}
    </ListRow>
  );
}

export function CritiqueItem({
  card,
  onPress,
  atSec,
}: RowProps<CritiqueCard> & { atSec?: number | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const moment = momentLabel(atSec);
  const params = { critiqueId: card.id, atSec: atSec?.toString() };
  return (
    <ListRow
      icon={ATTACHMENT_ICONS.critique}
      title={critiqueTitle(card)}
      subtitle={card.rideDeleted ? t('threads.ride.deleted') : null}
      onPress={onPress ?? (() => navigation.navigate('Critique', params))}
    >
      {moment && !card.rideDeleted ? <Pill label={moment} /> : <Pill {...statusPill(card)} />}
    </ListRow>
  );
}

function SeriesItem({ card }: { card: SeriesCard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="repeat-outline"
      title={rhythm(card)}
      subtitle={formatMinutes(card.durationMin)}
      onPress={() => navigation.navigate('Series', { seriesId: card.id })}
    >
      {card.endedBy && <Pill tone="neutral" label={t('lessons.status.ended')} />}
    </ListRow>
  );
}

/** What an entry is about, as it stands now. `userId` is the other person. */
export function ItemCard({
  message,
  userId,
}: {
  message: Message;
  userId: string;
}): ReactElement | null {
  const { card, kind, atSec } = message;
  switch (card?.kind) {
    case 'ride':
      return <Ride card={card} userId={userId} />;
    case 'lesson':
      return <LessonItem card={card} withWrapUp={kind === 'lesson_wrapped_up'} />;
    case 'critique':
      return <CritiqueItem card={card} atSec={atSec} />;
    case 'series':
      return <SeriesItem card={card} />;
    case 'proposal':
      return <ProposalCard proposal={card} />;
    case undefined:
      return null;
  }
}
