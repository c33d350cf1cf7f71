import { hasCode } from '@railside/client/api';
import {
  cancelSchema,
  LESSON_DURATIONS,
  LESSON_LIMITS,
  lessonsApi,
  MINUTES_A_DAY,
  SLOT_STEP_MIN,
  type LessonDuration,
} from '@railside/domain/lessons';
import { proposalsApi, seriesApi } from '@railside/domain/series';
import { threadsApi } from '@railside/domain/threads';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useAction, useRouteQuery } from '../../../api/hooks';
import { useOwnProfile } from '../../../api/providers';
import {
  DateInput,
  Notice,
  QueryView,
  Screen,
  SwitchRow,
  TextField,
  toast,
  useDiscardGuard,
  useFormDraft,
  useZodForm,
} from '../../../components';
import { useUser } from '../../../context/session';
import { useTranslation } from '../../../i18n';
import { calendarDate, formatDayTime } from '../../../i18n/format';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { TimeStepper } from '../availability/HoursSheet';
import { Confirm, refreshBooking } from '../booking/Confirm';
import { LengthField } from '../booking/LengthField';
import { lastBookableDay, SlotPicker } from '../booking/SlotPicker';
import { useSlotChoice } from '../booking/useSlotChoice';

/** Any day and time, for a lesson outside the coach's weekly hours. */
function AnyTime(props: { value: string; onChange: (startAt: string) => void }): ReactElement {
  const { t } = useTranslation();
  const start = dayjs(props.value);
  const [day, minute] = [calendarDate(props.value), start.hour() * 60 + start.minute()];
  const change = (date: string, time: number): void =>
    props.onChange(
      dayjs(date)
        .hour(Math.floor(time / 60))
        .minute(time % 60)
        .toISOString(),
    );
  return (
    <>
      <DateInput
        label={t('series.propose.day')}
        value={day}
        min={calendarDate()}
        max={lastBookableDay()}
        onChange={(date) => change(date ?? day, minute)}
      />
      <TimeStepper
        label={t('booking.slots.times')}
        value={minute}
        min={0}
        max={MINUTES_A_DAY - SLOT_STEP_MIN}
        onChange={(time) => change(day, time)}
      />
    </>
  );
}

interface Props {
  riderId: string;
  name: string;
  /** The lesson or week that a new time is for. */
  moving?: { id: string; startAt: string; durationMin: LessonDuration };
}

function ProposeForm({ riderId, name, moving }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const coach = useUser();
  const pricePer30 = useOwnProfile().data?.profile?.livePricePer30;
  const [durationMin, setDuration] = useState(moving?.durationMin ?? LESSON_DURATIONS[0]);
  const lessonId = moving?.id;
  const choice = useSlotChoice({ providerId: coach.id, durationMin, lessonId }, moving?.startAt);
  const [ownTime, setOwnTime] = useState<string>();
  const noHours = choice.earliest.data?.items.length === 0;
  const suggested =
    choice.startAt ?? moving?.startAt ?? dayjs().add(1, 'day').startOf('hour').toISOString();
  const anyTime = ownTime ?? (noHours ? suggested : undefined);
  const chosen = anyTime ?? choice.startAt;
  const startAt = chosen === moving?.startAt ? undefined : chosen;

  const form = useZodForm(cancelSchema, { message: '' });
  const draft = useFormDraft(`proposal/${lessonId ?? riderId}`, form);
  const guard = useDiscardGuard(form.formState.isDirty, draft);
  const propose = useAction(proposalsApi.propose, {
    invalidates: ['lessons'],
    onSuccess() {
      guard.release();
      toast.success(t('series.propose.sent', { name }));
      navigation.goBack();
    },
  });
  const submit = form.handleSubmit(({ message }) => {
    const about = lessonId ? { lessonId } : { riderId, durationMin };
    if (startAt) propose.mutate({ body: { ...about, startAt, message } });
  });
  return (
    <Screen
      title={t(moving ? 'series.propose.newTime' : 'series.propose.lesson')}
      onRefresh={refreshBooking}
      footer={<Confirm verb="propose" startAt={startAt} action={propose} onPress={submit} />}
    >
      <Notice
        icon="time-outline"
        title={moving && t('booking.book.moving', { when: formatDayTime(moving.startAt) })}
        message={t(moving ? 'series.propose.newTimeHint' : 'series.propose.lessonHint', { name })}
      />
      {!moving && !!pricePer30 && (
        <LengthField pricePer30={pricePer30} value={durationMin} onChange={setDuration} />
      )}
      {!noHours && (
        <SwitchRow
          label={t('series.propose.anyTime')}
          value={!!ownTime}
          onChange={(on) => setOwnTime(on ? suggested : undefined)}
        />
      )}
      {anyTime ? <AnyTime value={anyTime} onChange={setOwnTime} /> : <SlotPicker choice={choice} />}
      <TextField
        optional
        control={form.control}
        name="message"
        label={t('lessons.cancel.message', { name })}
        limit={LESSON_LIMITS.cancelMessage}
      />
      {guard.dialog}
    </Screen>
  );
}

export function ProposeScreen({ route }: ScreenProps<'Propose'>): ReactElement {
  const { t } = useTranslation();
  const { riderId, lessonId = '' } = route.params;
  const [input, enabled] = [{ params: { id: lessonId } }, !!lessonId];
  // A rider who has only enquired has a thread, and is not a student yet.
  const thread = useRouteQuery(
    'threads',
    threadsApi.get,
    { params: { userId: riderId } },
    { enabled: !enabled },
  );
  const lesson = useRouteQuery('lessons', lessonsApi.get, input, { enabled });
  // The id may be that of a week which has not become a lesson yet.
  const isWeek = hasCode(lesson.error, 'not_found');
  const week = useRouteQuery('lessons', seriesApi.week, input, { enabled: isWeek });
  const moving = lesson.data ?? week.data;
  const name = enabled ? moving?.riderName : thread.data?.displayName;
  if (name !== undefined) return <ProposeForm riderId={riderId} name={name} moving={moving} />;
  return (
    <Screen title={t(enabled ? 'series.propose.newTime' : 'series.propose.lesson')}>
      <QueryView<unknown> query={isWeek ? week : enabled ? lesson : thread}>{() => null}</QueryView>
    </Screen>
  );
}
