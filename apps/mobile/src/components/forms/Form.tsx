import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { issueMessage } from '../../i18n/errors';
import { ChipGroup, type Option } from '../controls/Chips';
import { DateInput, type DateInputProps } from './DateInput';
import { Field, Input, type FieldProps, type InputProps } from './Field';
import { useUnsavedText } from './unsavedText';

/** A form checked by one of the domain's schemas, with its messages in the user's language. */
export function useZodForm<In extends FieldValues, Out extends FieldValues>(
  schema: z.ZodType<Out, In>,
  defaultValues: DefaultValues<In>,
): UseFormReturn<In, unknown, Out> {
  return useForm<In, unknown, Out>({
    resolver: zodResolver(schema, { error: issueMessage }),
    defaultValues,
  });
}

interface Bound<In extends FieldValues, Out> {
  control: Control<In, unknown, Out>;
  name: FieldPath<In>;
}

export function TextField<In extends FieldValues, Out>({
  control,
  name,
  ...props
}: Bound<In, Out> & InputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState,
  } = useController({ control, name });
  useUnsavedText(formState.isDirty);
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

function parseNumber(text: string): number | null {
  return text.trim() === '' ? null : Number(text.replace(',', '.'));
}

/** Holds a number, or null while it is blank. */
export function NumberField<In extends FieldValues, Out>({
  control,
  name,
  decimal,
  ...props
}: Bound<In, Out> & InputProps & { decimal?: boolean }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState,
  } = useController({ control, name });
  useUnsavedText(formState.isDirty);
  // "70." is kept as typed for as long as it means the form's value.
  const [typed, setTyped] = useState('');
  return (
    <Input
      ref={ref}
      inputMode={decimal ? 'decimal' : 'numeric'}
      value={Object.is(parseNumber(typed), value) ? typed : String(value ?? '')}
      onChangeText={(text) => {
        setTyped(text);
        onChange(parseNumber(text));
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function DateField<In extends FieldValues, Out>({
  control,
  name,
  ...props
}: Bound<In, Out> & Omit<DateInputProps, 'value' | 'onChange'>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateInput value={value} onChange={onChange} error={fieldState.error?.message} {...props} />
  );
}

/** Picks several if the form holds a list, else one. An `optional` choice can be undone, to null. */
export function ChoiceField<In extends FieldValues, Out>({
  control,
  name,
  options,
  ...props
}: Bound<In, Out> & FieldProps & { options: readonly Option<string | number>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const chosen = field.value as string | number | (string | number)[] | null | undefined;
  function toggle(value: string | number): void {
    if (!Array.isArray(chosen)) field.onChange(props.optional && chosen === value ? null : value);
    else if (chosen.includes(value)) field.onChange(chosen.filter((other) => other !== value));
    else field.onChange([...chosen, value]);
  }
  return (
    <Field error={fieldState.error?.message} {...props}>
      <ChipGroup label={props.label} options={options} selected={chosen} onPress={toggle} />
    </Field>
  );
}
