import { canReschedule, LESSON_DURATIONS, lessonsApi, type Lesson } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useLesson, useLessonAction } from '../../../api/lessons';
import { EmptyState, Notice, QueryView, Screen, toast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDayTime } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { useNow } from '../parts/useNow';
import { Confirm, refreshBooking } from './Confirm';
import { CancelTerms } from './CostCard';
import { SlotPicker } from './SlotPicker';
import { useLostAnswer } from './useLostAnswer';
import { useSlotChoice } from './useSlotChoice';

/** Why a lesson can't be moved, if it can't. That can come about while the screen is open. */
function obstacle(lesson: Lesson, now: number) {
  if (lesson.reason !== null) return 'booking.book.moveOver';
  if (lesson.accessEnded) return 'providers.errors.provider_unavailable';
  return canReschedule(lesson, now) ? undefined : 'booking.errors.too_late_to_move';
}

export function MoveLesson(props: ScreenProps<'BookLesson'> & { lessonId: string }): ReactElement {
  const { t } = useTranslation();
  const { lessonId, route, navigation } = props;
  const query = useLesson(lessonId);
  const now = useNow();
  const durationMin = query.data?.durationMin ?? LESSON_DURATIONS[0];
  const search = { providerId: route.params.providerId, durationMin, lessonId };
  const choice = useSlotChoice(search, query.data?.startAt);
  const startAt = choice.startAt === query.data?.startAt ? undefined : choice.startAt;
  function finish(): void {
    toast.success(t('booking.book.moved'));
    navigation.popTo('Lesson', { lessonId });
  }
  const move = useLessonAction(lessonsApi.reschedule, finish);
  const moved = query.data?.startAt === move.variables?.body.startAt;
  useLostAnswer(move, moved ? query.data : undefined, finish);
  const submit = (): void => {
    if (startAt) move.mutate({ params: { id: lessonId }, body: { startAt } });
  };
  const why = query.data && obstacle(query.data, now);
  const footer = <Confirm verb="move" startAt={startAt} action={move} onPress={submit} />;
  return (
    <Screen
      title={t('booking.book.moveTitle')}
      onRefresh={refreshBooking}
      footer={query.data && !why && footer}
    >
      <QueryView query={query}>
        {(lesson) =>
          why ? (
            <EmptyState icon="time-outline" title={t('booking.book.cannotMove')} message={t(why)} />
          ) : (
            <>
              <Notice
                icon="time-outline"
                title={t('booking.book.moving', { when: formatDayTime(lesson.startAt) })}
                message={t('booking.book.moveFree')}
              />
              <SlotPicker choice={choice} name={lesson.providerName} />
              {!!startAt && <CancelTerms startAt={startAt} durationMin={durationMin} />}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
