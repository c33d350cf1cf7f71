import { RECORD_LIMITS } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Card, ChoiceField, NumberField, TextField } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatTime } from '../../../i18n/format';
import type { CareFormResult, CareFormValues } from '../../../lib/journal/forms';

/** The hours at which horses are fed and checked. */
const BARN_TIMES = [
  '06:00',
  '07:00',
  '08:00',
  '12:00',
  '14:00',
  '17:00',
  '18:00',
  '19:00',
  '20:00',
  '22:00',
];

/** A medication's dose, how many days it runs, and when to be reminded. */
export function CourseFields({
  control,
}: {
  control: Control<CareFormValues, unknown, CareFormResult>;
}): ReactElement {
  const { t } = useTranslation();
  const times = [...new Set([...BARN_TIMES, ...useWatch({ control, name: 'times' })])].sort();
  return (
    <Card>
      <TextField
        control={control}
        name="dose"
        label={t('records.care.course.dose')}
        placeholder={t('records.care.course.doseExample')}
      />
      <NumberField control={control} name="days" label={t('records.care.course.days')} />
      <ChoiceField
        optional
        control={control}
        name="times"
        label={t('records.care.course.times')}
        hint={t('records.care.course.timesHint', { most: RECORD_LIMITS.dosesADay })}
        options={times.map((value) => ({ value, label: formatTime(`2001-01-15T${value}`) }))}
      />
    </Card>
  );
}
