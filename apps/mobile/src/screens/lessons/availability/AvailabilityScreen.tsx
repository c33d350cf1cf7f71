import { availabilitySchema, lessonsApi, type Availability } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useAction } from '../../../api/hooks';
import { askToNotify } from '../../../api/notifications';
import { useSeriesList } from '../../../api/series';
import { useAvailability } from '../../../api/slots';
import {
  Button,
  ChipGroup,
  Column,
  Columns,
  ErrorNotice,
  Field,
  Notice,
  QueryView,
  Screen,
  Section,
  toast,
  useDiscardGuard,
  useFormDraft,
  useZodForm,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { deviceTimeZone, formatMinutes } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { zoneName } from '../parts/labels';
import { useOpeningValues } from '../parts/useOpeningValues';
import { ClashNotice, DaysOff, useBookedDays } from './DaysOff';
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

interface EditorProps {
  value: Availability;
  onChange: (change: Partial<Availability>) => void;
}

function Editor({ value, onChange }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const timezone = deviceTimeZone();
  const zone = zoneName(timezone);
  const hasSeries = !!useSeriesList().data?.length;
  return (
    <>
      {timezone !== value.timezone && (
        <Notice
          icon="globe-outline"
          title={t('booking.availability.otherZone', { zone })}
          message={t('booking.availability.hoursZone', { zone: zoneName(value.timezone) })}
        >
          <Button
            small
            variant="secondary"
            label={t('booking.availability.useZone', { zone })}
            onPress={() => onChange({ timezone })}
          />
        </Notice>
      )}
      {hasSeries && <Notice icon="repeat-outline" message={t('series.availabilityHint')} />}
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
    </>
  );
}

function AvailabilityForm({ saved }: { saved: Availability }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // A first week is set on this phone's clock, whatever zone the account was made in.
  const first = saved.slots.length === 0;
  const opening = first ? { ...saved, timezone: deviceTimeZone() } : saved;
  const form = useZodForm(availabilitySchema, opening);
  useOpeningValues(form, opening);
  const value = form.watch();
  const { isDirty } = form.formState;
  const guard = useDiscardGuard(isDirty, useFormDraft('availability', form));
  const change = (part: Partial<Availability>): void =>
    form.reset({ ...value, ...part }, { keepDefaultValues: true });
  const booked = useBookedDays(value);
  const save = useAction(lessonsApi.setAvailability, {
    invalidates: ['lessons'],
    onSuccess() {
      guard.release();
      toast.success(t('common.saved'));
      void askToNotify();
      navigation.goBack();
    },
  });
  const submit = (): void => save.mutate({ body: value });
  const footer = (
    <>
      {isDirty && <ClashNotice count={booked.clashes.length} />}
      <ErrorNotice error={save.error} onRetry={submit} />
      <Button label={t('common.save')} disabled={!isDirty} busy={save.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('booking.availability.title')} width="wide" footer={footer}>
      {first && (
        <Notice
          icon="calendar-outline"
          title={t('lessons.list.setHours')}
          message={t('booking.availability.firstHint')}
        >
          <Button
            small
            variant="secondary"
            label={t('booking.availability.notNow')}
            onPress={() => navigation.goBack()}
          />
        </Notice>
      )}
      <Columns>
        <Column>
          <Editor value={value} onChange={change} />
        </Column>
        <DaysOff days={value.daysOff} booked={booked} onChange={(daysOff) => change({ daysOff })} />
      </Columns>
      {guard.dialog}
    </Screen>
  );
}

export function AvailabilityScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAvailability();
  if (query.data) return <AvailabilityForm saved={query.data} />;
  return (
    <Screen title={t('booking.availability.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
