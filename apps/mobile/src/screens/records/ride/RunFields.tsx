// The fields that only a timed run has.
import { BARREL_PENALTY_SEC, MAX_DIVISION } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceField, Field, NumberField, SwitchRow } from '../../../components';
import { standingText } from '../../../components/records/resultLabels';
import { useTranslation } from '../../../i18n';
import { resultOf, type ResultValues } from '../../../lib/journal/resultForm';
import type { RideControl } from './controls';

const BARRELS = [0, 1, 2, 3];
const DIVISIONS = Array.from({ length: MAX_DIVISION }, (_, index) => index + 1);

interface Props extends RideControl {
  values: ResultValues;
}

export function BarrelsField(
  props: RideControl & { name: 'penaltySec' | `runs.${number}.penaltySec` },
): ReactElement {
  const { t } = useTranslation();
  const options = BARRELS.map((count) => ({
    value: count * BARREL_PENALTY_SEC,
    label: String(count),
  }));
  return <ChoiceField {...props} label={t('records.rideForm.barrels')} options={options} />;
}

export function RunFields({ control, values }: Props): ReactElement {
  const { t } = useTranslation();
  const noTime = useController({ control, name: 'noTime' }).field;
  const result = resultOf(values, true);
  const standing = result && !('field' in result) && standingText(result);
  return (
    <>
      <SwitchRow
        checkbox
        label={t('results.noTime')}
        value={noTime.value}
        onChange={noTime.onChange}
      />
      {!noTime.value && <BarrelsField control={control} name="penaltySec" />}
      <NumberField
        decimal
        control={control}
        name="winningSec"
        label={t('results.winningTime')}
        hint={standing || t('results.winningHint')}
      />
    </>
  );
}

/** The splits where the winning time is known, and otherwise the division itself. */
export function DivisionFields({ control, values }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {values.winningSec === null && (
        <ChoiceField
          optional
          control={control}
          name="division"
          label={t('results.division')}
          options={DIVISIONS.map((value) => ({ value, label: `${value}D` }))}
        />
      )}
      <Field label={t('results.splits')} hint={t('results.splitsHint')}>
        {values.divisionGapsSec.map((_, index) => (
          <NumberField
            key={index}
            decimal
            control={control}
            name={`divisionGapsSec.${index}`}
            label={t('results.splitOf', { division: index + 2 })}
          />
        ))}
      </Field>
    </>
  );
}
