import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { changedFields } from '../../../lib/forms/formDrafts';

/**
 * Opens a form on values that can arrive or change after it is on screen. What the user has changed
 * stays as it is. Call it before `useFormDraft`, so that these are not taken for typing.
 */
export function useOpeningValues<In extends FieldValues, Out>(
  { formState, getValues, reset }: UseFormReturn<In, unknown, Out>,
  values: In,
): void {
  const follow = useEffectEvent(() => {
    const changes = changedFields(getValues(), formState.defaultValues ?? {});
    // The fields keep their text meanwhile, so the stored draft is never empty in between.
    reset(values, { keepValues: true });
    reset({ ...values, ...changes }, { keepDefaultValues: true });
  });
  const version = JSON.stringify(values);
  useEffect(() => follow(), [version]);
}
