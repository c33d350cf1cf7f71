import { SECOND } from '@railside/domain/core';
import {
  cancellation,
  canJoin,
  canReschedule,
  isCharged,
  isFinishedFor,
  lessonsApi,
  lessonTimes,
  type Lesson,
} from '@railside/domain/lessons';
import { canProposeMove } from '@railside/domain/series';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { request, serverUrl } from '../../../api/client';
import { useEntry } from '../../../api/journal';
import { useProvider } from '../../../api/providers';
import { Button, Column, ListRow, toast } from '../../../components';
import { BlockButton } from '../../../components/safety/BlockButton';
import { ReportButton } from '../../../components/safety/ReportButton';
import { openInSystem } from '../../../device/system/openInSystem';
import { useTranslation } from '../../../i18n';
import { sameTimeNextWeek } from '../../../lib/lessons/weekly';
import { useAppNavigation } from '../../../navigation/routes';
import { CancelTerms } from '../booking/CostCard';
import { useSide } from '../parts/labels';
import { useEnterRoom } from '../parts/useEnterRoom';
import { useNow } from '../parts/useNow';
import { CancelDialog } from './CancelDialog';
import { Waive } from './Waive';

async function saveToCalendar(id: string): Promise<void> {
  const { url } = await request(lessonsApi.calendarLink, { params: { id } });
  await openInSystem(serverUrl(url));
}

/** A finished lesson does not lead with Join, but its room stays open for a last word. */
export function BackToRoom({ lesson }: { lesson: Lesson }): ReactElement | null {
  const { t } = useTranslation();
  const side = useSide();
  const now = useNow(SECOND);
  const enterRoom = useEnterRoom(lesson);
  if (!isFinishedFor(lesson, side) || !canJoin(lesson, now)) return null;
  return <Button small variant="plain" label={t('lessons.page.backToRoom')} onPress={enterRoom} />;
}

function SeriesLink({ lesson: { seriesId } }: { lesson: Lesson }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!seriesId) return null;
  return (
    <ListRow
      icon="repeat-outline"
      title={t('series.partOf')}
      subtitle={t('series.partOfHint')}
      onPress={() => navigation.navigate('Series', { seriesId }, { pop: true })}
    />
  );
}

/** What can be done with a lesson that has not settled. */
export function OpenActions({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const side = useSide();
  const now = useNow(SECOND);
  const [cancelling, setCancelling] = useState(false);
  const calendar = useMutation({ mutationFn: saveToCalendar, onError: toast.error });
  const { id: lessonId, providerId, riderId } = lesson;
  const ahead = now < lessonTimes(lesson).start;
  return (
    <Column>
      <SeriesLink lesson={lesson} />
      {ahead && (
        <Button
          variant="secondary"
          icon="calendar-outline"
          label={t('lessons.page.addToCalendar')}
          busy={calendar.isPending}
          onPress={() => calendar.mutate(lessonId)}
        />
      )}
      {side === 'rider' && !lesson.accessEnded && canReschedule(lesson, now) && (
        <Button
          variant="secondary"
          icon="time-outline"
          label={t('lessons.page.reschedule')}
          onPress={() => navigation.navigate('BookLesson', { providerId, lessonId })}
        />
      )}
      {side === 'provider' && !lesson.accessEnded && canProposeMove(lesson, now) && (
        <Button
          variant="secondary"
          icon="time-outline"
          label={t('series.propose.newTime')}
          onPress={() => navigation.navigate('Propose', { riderId, lessonId })}
        />
      )}
      {cancellation(lesson, side, now) && (
        <Column gap="xxs" align="center">
          <Button
            small
            variant="plainDanger"
            label={t(lesson.seriesId ? 'series.week.skip' : 'lessons.page.cancel')}
            onPress={() => setCancelling(true)}
          />
          {side === 'rider' && <CancelTerms center {...lesson} />}
        </Column>
      )}
      {cancelling && <CancelDialog lesson={lesson} onClose={() => setCancelling(false)} />}
    </Column>
  );
}

/** Only for a coach who can be booked today, whatever has come between them in the past. */
function BookAgain({ lesson }: { lesson: Lesson }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { providerId, durationMin } = lesson;
  const startAt = sameTimeNextWeek(lesson.startAt, useNow());
  if (!useProvider(providerId).isSuccess) return null;
  return (
    <Button
      variant="secondary"
      label={t('lessons.page.bookAgain')}
      onPress={() =>
        navigation.navigate('BookLesson', { providerId, startAt, minutes: `${durationMin}` })
      }
    />
  );
}

/** Draws nothing once the rider has deleted the ride. */
function RideLink({ rideId }: { rideId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!useEntry('ride', rideId)) return null;
  return (
    <ListRow
      icon="horse"
      title={t('lessons.page.openRide')}
      onPress={() => navigation.navigate('Ride', { rideId })}
    />
  );
}

export function SettledActions({ lesson }: { lesson: Lesson }): ReactElement {
  const { id, rideId, settledAt } = lesson;
  if (useSide() === 'provider') {
    return (
      <Column>
        <Waive lesson={lesson} />
        <SeriesLink lesson={lesson} />
        <BlockButton id={lesson.riderId} name={lesson.riderName} />
      </Column>
    );
  }
  return (
    <Column>
      {!!rideId && <RideLink rideId={rideId} />}
      <SeriesLink lesson={lesson} />
      <BookAgain lesson={lesson} />
      {isCharged(lesson) && !lesson.waived && !!settledAt && (
        <ReportButton kind="lesson" id={id} chargedAt={settledAt} />
      )}
    </Column>
  );
}
