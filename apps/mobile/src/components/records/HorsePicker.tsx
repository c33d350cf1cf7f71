import type { ReactElement } from 'react';
import { useHorses } from '../../api/journal';
import { useTranslation } from '../../i18n';
import { ChipGroup } from '../controls/Chips';
import { Field } from '../forms/Field';

interface Props {
  value: string | null | undefined;
  onChange: (horseId: string | null) => void;
  /** Pressing the chosen horse again chooses none. */
  optional?: boolean;
}

/** The horses in work. Draws nothing for a rider who has none. */
export function HorsePicker({ value, onChange, optional }: Props): ReactElement | null {
  const { t } = useTranslation();
  const options = useHorses()
    .filter((horse) => !horse.retired || horse.id === value)
    .map((horse) => ({ value: horse.id, label: horse.name }));
  if (value && !options.some((option) => option.value === value)) {
    options.push({ value, label: t('records.horseRemoved') });
  }
  if (options.length === 0) return null;
  const label = t('records.fields.horseId');
  return (
    <Field label={label} optional={optional}>
      <ChipGroup
        label={label}
        options={options}
        selected={value}
        onPress={(horseId) => onChange(optional && horseId === value ? null : horseId)}
      />
    </Field>
  );
}
