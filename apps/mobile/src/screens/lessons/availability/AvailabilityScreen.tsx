import { lessonsApi, type Availability } from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../../api/hooks';
import { askToNotify } from '../../../api/notifications';
import { useAvailability } from '../../../api/slots';
import {
  Button,
  ChipGroup,
  ErrorNotice,
  Field,
  MonthCalendar,
  Notice,
  QueryView,
  Screen,
  Section,
  Text,
  toast,
  useDiscardGuard,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { calendarDate, deviceTimeZone, formatDate, formatMinutes } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { lastBookableDay } from '../booking/SlotPicker';
import { zoneName } from '../parts/labels';
import { WeeklyHours } from './WeeklyHours';
import { ZoneField } from './ZoneField';

const NOTICES = [0, 60, 120, 1440, 2880];
const GAPS = [0, 5, 10, 15, 30];

interface MinutesProps {
  label: string;
  hint?: string;
  offered: number[];
  value: number;
  onChange: (minutes: number) => void;
}

function MinutesField({ label, hint, offered, value, onChange }: MinutesProps): ReactElement {
  const { t } = useTranslation();
  const options = [...new Set([...offered, value])]
    .sort((a, b) => a - b)
    .map((minutes) => ({
      value: minutes,
      label: minutes === 0 ? t('booking.availability.none') : formatMinutes(minutes),
    }));
  return (
    <Field label={label} hint={hint}>
      <ChipGroup label={label} options={options} selected={value} onPress={onChange} />
    </Field>
  );
}

function DaysOff(props: { days: string[]; onChange: (days: string[]) => void }): ReactElement {
  const { t } = useTranslation();
  const today = calendarDate();
  const [month, setMonth] = useState(today);
  const days = props.days.filter((day) => day >= today).sort();
  const toggle = (day: string): void =>
    props.onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day]);
  return (
    <Section title={t('booking.availability.daysOff')}>
      <Text variant="detail" color="secondary">
        {t('booking.availability.daysOffHint')}
      </Text>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        min={today}
        max={lastBookableDay()}
        selected={days}
        onSelect={toggle}
      />
      {days.length > 0 && (
        <Text variant="detail" color="secondary">
          {t('booking.availability.daysOffList', { days: days.map(formatDate).join(' · ') })}
        </Text>
      )}
    </Section>
  );
}

interface EditorProps {
  value: Availability;
  onChange: (change: Partial<Availability>) => void;
}

function Editor({ value, onChange }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const timezone = deviceTimeZone();
  const zone = zoneName(timezone);
  return (
    <>
      {timezone !== value.timezone && (
        <Notice icon="globe-outline" title={t('booking.availability.otherZone', { zone })}>
          <Button
            small
            variant="secondary"
            label={t('booking.availability.useZone', { zone })}
            onPress={() => onChange({ timezone })}
          />
        </Notice>
      )}
      <Section title={t('booking.availability.hours')}>
        <WeeklyHours windows={value.slots} onChange={(slots) => onChange({ slots })} />
        <ZoneField value={value.timezone} onChange={(chosen) => onChange({ timezone: chosen })} />
      </Section>
      <MinutesField
        label={t('booking.availability.notice')}
        hint={t('booking.availability.noticeHint')}
        offered={NOTICES}
        value={value.noticeMin}
        onChange={(noticeMin) => onChange({ noticeMin })}
      />
      <MinutesField
        label={t('booking.availability.gap')}
        offered={GAPS}
        value={value.gapMin}
        onChange={(gapMin) => onChange({ gapMin })}
      />
      <DaysOff days={value.daysOff} onChange={(daysOff) => onChange({ daysOff })} />
    </>
  );
}

export function AvailabilityScreen({ navigation }: ScreenProps<'Availability'>): ReactElement {
  const { t } = useTranslation();
  const query = useAvailability();
  const [draft, setDraft] = useState<Availability>();
  const guard = useDiscardGuard(!!draft);
  const save = useAction(lessonsApi.setAvailability, {
    invalidates: ['lessons'],
    onSuccess() {
      guard.release();
      toast.success(t('common.saved'));
      void askToNotify();
      navigation.goBack();
    },
  });
  const submit = (): void => draft && save.mutate({ body: draft });
  const footer = (
    <>
      <ErrorNotice error={save.error} onRetry={submit} />
      <Button label={t('common.save')} disabled={!draft} busy={save.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('booking.availability.title')} footer={query.data && footer}>
      <QueryView query={query}>
        {(saved) => {
          // A first week is set on this phone's clock, whatever zone the account was made in.
          const first = saved.slots.length === 0 && { timezone: deviceTimeZone() };
          const value = draft ?? { ...saved, ...first };
          return <Editor value={value} onChange={(change) => setDraft({ ...value, ...change })} />;
        }}
      </QueryView>
      {guard.dialog}
    </Screen>
  );
}
