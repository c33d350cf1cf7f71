import { hasCode } from '@railside/client/api';
import {
  LESSON_DURATIONS,
  lessonPlanSchema,
  lessonPrice,
  lessonsApi,
  type Lesson,
  type LessonDuration,
  type LessonPlan,
} from '@railside/domain/lessons';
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
  Segments,
  toast,
  useDiscardGuard,
  useFormDraft,
  useZodForm,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDayTime } from '../../../i18n/format';
import { openTab, type ScreenProps } from '../../../navigation/routes';
import { useOpeningValues } from '../parts/useOpeningValues';
import { Confirm, refreshBooking } from './Confirm';
import { CostCard } from './CostCard';
import { MoveLesson } from './MoveLesson';
import { PlanFields, useHorseSync } from './PlanFields';
import { SlotPicker } from './SlotPicker';
import { useLostAnswer } from './useLostAnswer';
import { useSlotChoice } from './useSlotChoice';

const BLANK_PLAN: LessonPlan = { horseId: null, goal: '', arenaAddress: '', emergencyContact: '' };

function NewLesson({ route, navigation }: ScreenProps<'BookLesson'>): ReactElement {
  const { t } = useTranslation();
  const { providerId } = route.params;
  const provider = useProvider(providerId);
  const [durationMin, setDuration] = useState<LessonDuration>(LESSON_DURATIONS[0]);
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

  function finish({ id }: Lesson): void {
    guard.release();
    toast.success(t('booking.book.booked'));
    // A reminder to come is the plainest reason to ask.
    void askToNotify();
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

  const syncHorse = useHorseSync();
  const price = provider.data && lessonPrice(provider.data.livePricePer30, durationMin);
  const submit = handleSubmit(async (plan) => {
    if (!startAt) return;
    await syncHorse(plan.horseId);
    book.mutate({ body: { ...plan, providerId, startAt, durationMin, priceCredits: price } });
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

export function BookLessonScreen(props: ScreenProps<'BookLesson'>): ReactElement {
  const { lessonId } = props.route.params;
  return lessonId ? <MoveLesson {...props} lessonId={lessonId} /> : <NewLesson {...props} />;
}
