import { MAX_PROFILE_TEXT } from '@railside/domain/providers';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChoiceField, TextField } from '../../components';
import { PhotoField } from '../../components/media/PhotoField';
import { disciplineOptions } from '../../components/records/labels';
import { useTranslation } from '../../i18n';

interface Bound<In extends FieldValues, Out> {
  control: Control<In, unknown, Out>;
  name: FieldPath<In>;
}

export function DisciplinesField<In extends FieldValues, Out>(props: Bound<In, Out>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField {...props} label={t('providers.disciplines')} options={disciplineOptions()} />
  );
}

export function ProfileTextField<In extends FieldValues, Out>(
  props: Bound<In, Out> & { name: 'background' | 'credentials' },
): ReactElement {
  const { t } = useTranslation();
  const name: 'background' | 'credentials' = props.name;
  return (
    <TextField
      {...props}
      label={t(`providers.${name}`)}
      hint={t(`providers.hints.${name}`)}
      multiline
      limit={MAX_PROFILE_TEXT}
    />
  );
}

export function PortraitField<In extends FieldValues, Out>(props: Bound<In, Out>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  return (
    <PhotoField
      label={t('providers.photo')}
      audience="everyone"
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
