import { LESSON_LIMITS, type LessonPlan } from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { Icon, ListRow, TextField } from '../../../components';
import { HorsePicker } from '../../../components/records';
import { useJournal } from '../../../context/journal';
import { useTranslation } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';

/** A horse added with no signal must reach the server before a lesson can name it. */
export function useHorseSync(): (horseId: string | null) => Promise<void> {
  const journal = useJournal();
  return async (horseId) => {
    if (horseId && journal.get('horse', horseId)?.version === 0) await journal.sync();
  };
}

export function PlanFields({ control }: { control: Control<LessonPlan> }): ReactElement {
  const { t } = useTranslation();
  const { field: horse } = useController({ control, name: 'horseId' });
  const safety = joinDetails(...useWatch({ control, name: ['arenaAddress', 'emergencyContact'] }));
  const { errors } = useFormState({ control });
  const [unfolded, setUnfolded] = useState(false);
  const open = unfolded || !!(errors.arenaAddress ?? errors.emergencyContact);
  return (
    <>
      <HorsePicker optional value={horse.value} onChange={horse.onChange} />
      <TextField
        multiline
        control={control}
        name="goal"
        label={t('booking.book.goal')}
        limit={LESSON_LIMITS.goal}
      />
      <ListRow
        icon="medkit-outline"
        iconColor="faultInk"
        title={t('booking.book.safety')}
        subtitle={open ? t('booking.book.safetyHint') : safety || t('booking.book.safetyAdd')}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} color="secondary" />}
        onPress={() => setUnfolded(!open)}
      />
      {open && (
        <>
          <TextField
            optional
            control={control}
            name="arenaAddress"
            autoComplete="street-address"
            label={t('booking.book.arenaAddress')}
          />
          <TextField
            optional
            control={control}
            name="emergencyContact"
            label={t('booking.book.emergencyContact')}
            hint={t('booking.book.emergencyContactHint')}
          />
        </>
      )}
    </>
  );
}
