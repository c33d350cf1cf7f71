import {
  LESSON_DURATIONS,
  lessonPlanSchema,
  lessonPrice,
  lessonsApi,
  type LessonDuration,
} from '@railside/domain/lessons';
import { useEffect, useState, type ReactElement } from 'react';
import { useRouteQuery } from '../../../api/hooks';
import { useHorses } from '../../../api/journal';
import { useLesson, useLessonAction } from '../../../api/lessons';
import { askToNotify } from '../../../api/notifications';
import { useProvider } from '../../../api/providers';
import { invalidate } from '../../../api/queryClient';
import {
  Button,
  ErrorNotice,
  Notice,
  QueryView,
  Screen,
  Segments,
  toast,
  useDiscardGuard,
  useZodForm,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDayTime } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { CancelTerms, CostCard } from './CostCard';
import { PlanFields, useHorseSync } from './PlanFields';
import { SlotPicker } from './SlotPicker';
import { useSlotChoice } from './useSlotChoice';

const refresh = (): Promise<void> => invalidate('lessons', 'providers', 'wallet');

const BLANK_PLAN = { horseId: null, goal: '', arenaAddress: '', emergencyContact: '' };

interface ConfirmProps {
  verb: 'confirm' | 'move';
  startAt: string | undefined;
  action: { error: unknown; isPending: boolean };
  busy?: boolean;
  onPress: () => unknown;
}

function Confirm({ verb, startAt, action, busy, onPress }: ConfirmProps): ReactElement {
  const { t } = useTranslation();
  const when = startAt && formatDayTime(startAt);
  return (
    <>
      <ErrorNotice error={action.error} onRetry={onPress} />
      <Button
        label={when ? t(`booking.book.${verb}`, { when }) : t('booking.book.pickTime')}
        disabled={!when}
        busy={action.isPending || busy}
        onPress={onPress}
      />
    </>
  );
}

function NewLesson({ route, navigation }: ScreenProps<'BookLesson'>): ReactElement {
  const { t } = useTranslation();
  const { providerId } = route.params;
  const provider = useProvider(providerId);
  const [durationMin, setDuration] = useState<LessonDuration>(LESSON_DURATIONS[0]);
  const choice = useSlotChoice({ providerId, durationMin }, route.params.startAt);
  const { startAt } = choice;

  const { control, handleSubmit, reset, formState } = useZodForm(lessonPlanSchema, BLANK_PLAN);
  const last = useRouteQuery('lessons', lessonsApi.lastPlan).data;
  const inWork = useHorses().filter((horse) => !horse.retired);
  const onlyHorse = inWork.length === 1 ? inWork[0]?.id : undefined;
  useEffect(() => {
    const horseId = last?.horseId ?? onlyHorse ?? null;
    reset({ ...BLANK_PLAN, ...last, horseId }, { keepDirtyValues: true });
  }, [last, onlyHorse, reset]);

  const guard = useDiscardGuard(
    Object.keys(formState.dirtyFields).some((key) => key !== 'horseId'),
  );
  const syncHorse = useHorseSync();
  const book = useLessonAction(lessonsApi.book, ({ id }) => {
    guard.release();
    toast.success(t('booking.book.booked'));
    // A reminder to come is the plainest reason to ask.
    void askToNotify();
    navigation.replace('Lesson', { lessonId: id });
  });
  const price = provider.data && lessonPrice(provider.data.livePricePer30, durationMin);
  const submit = handleSubmit(async (plan) => {
    if (!startAt) return;
    await syncHorse(plan.horseId);
    book.mutate({ body: { ...plan, providerId, startAt, durationMin, priceCredits: price } });
  });

  const footer = (
    <>
      {!!startAt && !!price && (
        <CostCard price={price} startAt={startAt} durationMin={durationMin} />
      )}
      <Confirm
        verb="confirm"
        startAt={startAt}
        action={book}
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen title={t('booking.book.title')} onRefresh={refresh} footer={provider.data && footer}>
      <QueryView query={provider}>
        {({ displayName, livePricePer30 }) => (
          <>
            <Segments
              label={t('booking.slots.length')}
              options={LESSON_DURATIONS.map((minutes) => ({
                value: minutes,
                label: t('booking.slots.lengthPrice', {
                  minutes,
                  price: lessonPrice(livePricePer30, minutes),
                }),
              }))}
              value={durationMin}
              onChange={setDuration}
            />
            <SlotPicker choice={choice} name={displayName} />
            <PlanFields control={control} />
          </>
        )}
      </QueryView>
      {guard.dialog}
    </Screen>
  );
}

function MoveLesson(props: ScreenProps<'BookLesson'> & { lessonId: string }): ReactElement {
  const { t } = useTranslation();
  const { lessonId, route, navigation } = props;
  const query = useLesson(lessonId);
  const durationMin = query.data?.durationMin ?? LESSON_DURATIONS[0];
  const search = { providerId: route.params.providerId, durationMin, lessonId };
  const choice = useSlotChoice(search, query.data?.startAt);
  const startAt = choice.startAt === query.data?.startAt ? undefined : choice.startAt;
  const move = useLessonAction(lessonsApi.reschedule, () => {
    toast.success(t('booking.book.moved'));
    navigation.popTo('Lesson', { lessonId });
  });
  const submit = (): void => {
    if (startAt) move.mutate({ params: { id: lessonId }, body: { startAt } });
  };
  const footer = <Confirm verb="move" startAt={startAt} action={move} onPress={submit} />;
  return (
    <Screen title={t('booking.book.moveTitle')} onRefresh={refresh} footer={query.data && footer}>
      <QueryView query={query}>
        {(lesson) => (
          <>
            <Notice
              icon="time-outline"
              title={t('booking.book.moving', { when: formatDayTime(lesson.startAt) })}
              message={t('booking.book.moveFree')}
            />
            <SlotPicker choice={choice} name={lesson.providerName} />
            {!!startAt && <CancelTerms startAt={startAt} durationMin={durationMin} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function BookLessonScreen(props: ScreenProps<'BookLesson'>): ReactElement {
  const { lessonId } = props.route.params;
  return lessonId ? <MoveLesson {...props} lessonId={lessonId} /> : <NewLesson {...props} />;
}
