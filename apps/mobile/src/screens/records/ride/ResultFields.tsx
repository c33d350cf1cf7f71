import { BARREL_PENALTY_SEC, isTimed, RESULT_SCALES } from '@railside/domain/records';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Card, ChoiceField, NumberField, TextField } from '../../../components';
import { disciplineOptions } from '../../../components/records/labels';
import { useTranslation } from '../../../i18n';
import type { RideControl } from './controls';

const BARRELS = [0, 1, 2, 3];

/** Open for a show, and a tap away for any other ride. */
export function ResultFields({ control }: RideControl): ReactElement {
  const { t } = useTranslation();
  const [type, discipline, value] = useWatch({
    control,
    name: ['type', 'resultDiscipline', 'resultValue'],
  });
  const [wanted, setWanted] = useState(value !== null);
  if (!wanted && type !== 'show' && value === null) {
    return (
      <Button
        variant="secondary"
        icon="trophy-outline"
        label={t('records.rideForm.addResult')}
        onPress={() => setWanted(true)}
      />
    );
  }
  const unit = discipline ? RESULT_SCALES[discipline].unit : 'score';
  return (
    <Card>
      {type === 'show' && (
        <TextField control={control} name="showClass" label={t('records.rideForm.showTitle')} />
      )}
      <NumberField
        decimal
        control={control}
        name="resultValue"
        label={t(`records.rideForm.value.${unit}`)}
        onFocus={() => setWanted(true)}
      />
      {discipline && isTimed(discipline) && (
        <ChoiceField
          control={control}
          name="penaltySec"
          label={t('records.rideForm.barrels')}
          options={BARRELS.map((count) => ({
            value: count * BARREL_PENALTY_SEC,
            label: String(count),
          }))}
        />
      )}
      <ChoiceField
        control={control}
        name="resultDiscipline"
        label={t('records.rideForm.resultDiscipline')}
        options={disciplineOptions()}
      />
    </Card>
  );
}
