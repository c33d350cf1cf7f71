import { careDue, nextCareDate, REPEAT_UNITS, scheduleOf } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import {
  Card,
  Column,
  Field,
  NumberField,
  Row,
  Segments,
  SwitchRow,
  Text,
} from '../../../components';
import { useToday } from '../../../components/records/useToday';
import { useTranslation } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import {
  careFormSchema,
  type CareFormResult,
  type CareFormValues,
} from '../../../lib/journal/forms';
import type { CareEntry } from '../../../lib/journal/types';

interface Props {
  control: Control<CareFormValues, unknown, CareFormResult>;
  /** The horse's other care entries. */
  others: CareEntry[];
}

/** Whether a visit repeats, and what that does to the next due date. */
export function RepeatFields({ control, others }: Props): ReactElement {
  const { t } = useTranslation();
  const repeats = useController({ control, name: 'repeats' }).field;
  const unit = useController({ control, name: 'unit' }).field;
  const ends = useController({ control, name: 'endsSchedule' }).field;
  const visit = careFormSchema.safeParse(useWatch({ control })).data;
  const running = careDue(others, useToday()).find(
    ({ entry, booked }) =>
      visit &&
      !booked &&
      scheduleOf(entry) === scheduleOf(visit) &&
      entry.careDate <= visit.careDate,
  );
  const outcome = visit?.repeat
    ? t('records.care.nextDue', { date: formatDate(nextCareDate(visit.careDate, visit.repeat)) })
    : running && !ends.value && t('records.care.oneOff', { date: formatDate(running.dueDate) });

  return (
    <Card>
      <SwitchRow
        label={t('records.fields.repeat')}
        hint={t('records.care.repeatHint')}
        value={repeats.value}
        onChange={repeats.onChange}
      />
      {repeats.value && (
        <Field label={t('records.care.repeatEvery')}>
          <Row align="flex-start">
            <NumberField
              grow
              hideLabel
              control={control}
              name="count"
              label={t('records.care.repeatEvery')}
            />
            <Column>
              <Segments
                label={t('records.care.repeatUnit')}
                options={REPEAT_UNITS.map((value) => ({
                  value,
                  label: t(`records.care.units.${value}`),
                }))}
                value={unit.value}
                onChange={unit.onChange}
              />
            </Column>
          </Row>
        </Field>
      )}
      {!!outcome && (
        <Text variant="label" color="accent">
          {outcome}
        </Text>
      )}
      {!repeats.value && (!!running || !!ends.value) && (
        <SwitchRow
          checkbox
          label={t('records.fields.endsSchedule')}
          hint={t('records.care.endsHint')}
          value={ends.value ?? false}
          onChange={ends.onChange}
        />
      )}
    </Card>
  );
}
