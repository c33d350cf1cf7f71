import { hasCode } from '@railside/client/api';
import {
  BLANK_PLAN,
  LESSON_DURATIONS,
  lessonPlanSchema,
  lessonPrice,
  lessonsApi,
  type Lesson,
} from '@railside/domain/lessons';
import type { Series, SeriesBooking } from '@railside/domain/series';
import { useState, type ReactElement } from 'react';
import { useRouteQuery } from '../../../api/hooks';
import { useHorses } from '../../../api/journal';
import { useLessonAction, useLessons } from '../../../api/lessons';
import { askToNotify } from '../../../api/notifications';
import { useProvider } from '../../../api/providers';
import {
  Button,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  toast,
  useDiscardGuard,
  useFormDraft,
  useZodForm,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDayTime } from '../../../i18n/format';
import { openTab, type ScreenProps } from '../../../navigation/routes';
import { AskForReplayField } from '../../recording';
import { useOpeningValues } from '../parts/useOpeningValues';
import { StartSheet } from '../series/StartSheet';
import { Confirm, refreshBooking } from './Confirm';
import { CostCard } from './CostCard';
import { LengthField } from './LengthField';
import { MoveLesson } from './MoveLesson';
import { PlanFields, useHorseSync } from './PlanFields';
import { RepeatField, type Repetition } from './RepeatField';
import { SlotPicker } from './SlotPicker';
import { useLostAnswer } from './useLostAnswer';
import { useSlotChoice } from './useSlotChoice';

function NewLesson({ route, navigation }: ScreenProps<'BookLesson'>): ReactElement {
  const { t } = useTranslation();
  const { providerId } = route.params;
  const provider = useProvider(providerId);
  const [durationMin, setDuration] = useState(
    LESSON_DURATIONS.find((minutes) => `${minutes}` === route.params.minutes) ??
      LESSON_DURATIONS[0],
  );
  const [everyWeeks, setRepetition] = useState<Repetition>(0);
  const choice = useSlotChoice({ providerId, durationMin }, route.params.startAt);
  const { startAt } = choice;

  const form = useZodForm(lessonPlanSchema, BLANK_PLAN);
  const { control, handleSubmit, formState } = form;
  const last = useRouteQuery('lessons', lessonsApi.lastPlan).data;
  const inWork = useHorses().filter((horse) => !horse.retired);
  const onlyHorse = inWork.length === 1 ? inWork[0]?.id : undefined;
  useOpeningValues(form, { ...BLANK_PLAN, ...last, horseId: last?.horseId ?? onlyHorse ?? null });
  const guard = useDiscardGuard(
    Object.keys(formState.dirtyFields).some((key) => key !== 'horseId'),
    useFormDraft(`booking/${providerId}`, form),
  );

  function celebrate(news: string): void {
    guard.release();
    toast.success(news);
    // A reminder to come is the plainest reason to ask.
    void askToNotify();
  }
  function finish({ id }: Lesson): void {
    celebrate(t('booking.book.booked'));
    navigation.replace('Lesson', { lessonId: id });
  }
  const book = useLessonAction(lessonsApi.book, finish);
  const booked = useLessons().data?.filter(
    (one) => one.providerId === providerId && one.reason === null,
  );
  useLostAnswer(
    book,
    booked?.find((one) => one.startAt === book.variables?.body.startAt),
    finish,
  );

  const [standing, setStanding] = useState<SeriesBooking>();
  function finishSeries({ id }: Series): void {
    setStanding(undefined);
    celebrate(t('series.started'));
    navigation.replace('Series', { seriesId: id });
  }

  const syncHorse = useHorseSync();
  const price = provider.data && lessonPrice(provider.data.livePricePer30, durationMin);
  const submit = handleSubmit(async (plan) => {
    if (!startAt) return;
    await syncHorse(plan.horseId);
    const body = { ...plan, providerId, startAt, durationMin, priceCredits: price };
    if (everyWeeks === 0) book.mutate({ body });
    else setStanding({ ...body, everyWeeks });
  });

  if (hasCode(provider.error, 'not_found')) {
    return (
      <Screen title={t('booking.book.title')} onRefresh={refreshBooking}>
        <EmptyState icon="calendar-outline" title={t('providers.errors.provider_unavailable')}>
          <Button
            variant="secondary"
            label={t('lessons.list.findCoach')}
            onPress={() => openTab(navigation, 'Find')}
          />
        </EmptyState>
        {guard.dialog}
      </Screen>
    );
  }

  const footer = (
    <>
      {!!startAt && !!price && (
        <CostCard
          standing={everyWeeks !== 0}
          price={price}
          startAt={startAt}
          durationMin={durationMin}
        />
      )}
      <Confirm
        verb={everyWeeks ? 'preview' : 'confirm'}
        startAt={startAt}
        action={book}
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen
      title={t('booking.book.title')}
      onRefresh={refreshBooking}
      footer={provider.data && footer}
    >
      <QueryView query={provider}>
        {({ displayName, livePricePer30 }) => (
          <>
            {booked?.[0] && (
              <Notice
                icon="calendar-outline"
                message={t('booking.book.already', {
                  name: displayName,
                  when: formatDayTime(booked[0].startAt),
                })}
              />
            )}
            <LengthField pricePer30={livePricePer30} value={durationMin} onChange={setDuration} />
            <RepeatField value={everyWeeks} onChange={setRepetition} />
            <SlotPicker choice={choice} name={displayName} />
            {standing && (
              <StartSheet
                booking={standing}
                coach={displayName}
                onStarted={finishSeries}
                onClose={() => setStanding(undefined)}
              />
            )}
            <PlanFields control={control} />
            <AskForReplayField
              control={control}
              providerId={providerId}
              standing={everyWeeks !== 0}
            />
          </>
        )}
      </QueryView>
      {guard.dialog}
    </Screen>
  );
}

export function BookLessonScreen(props: ScreenProps<'BookLesson'>): ReactElement {
  const { lessonId } = props.route.params;
  return lessonId ? <MoveLesson {...props} lessonId={lessonId} /> : <NewLesson {...props} />;
}
