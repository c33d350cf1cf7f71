import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAccountStorage } from '../../context/session';
import { i18n } from '../../i18n';
import {
  changedFields,
  NO_DRAFT,
  readDraft,
  writeDraft,
  type Fields,
} from '../../lib/forms/formDrafts';
import { toast } from '../../device/ui/toast';

interface Options<In, Original> {
  /** Fields that join any draft even if left alone, as their default will move: today's date. */
  alsoKeep?: readonly (keyof In & string)[];
  /** The thing being edited, as JSON, where saving has to say which version the user saw. */
  original?: Original;
  /** Says what a restored draft is about, where that may not be what the form was opened for. */
  describe?: (values: In) => string;
}

export interface FormDraft<Original = unknown> {
  /** Call once the form is saved or discarded. `useDiscardGuard` does both for a screen. */
  clear: () => void;
  /** The `original` that a restored draft began from, or else the one given now. */
  original: Original | undefined;
}

function reportFailure(): void {
  toast.error(i18n.t('common.draft.failed'));
}

/**
 * Keeps what is entered in a form on this device, and puts it back when the form next opens: after
 * a restart, a sign-out, or its screen closing under it. `name` tells the form and its item from
 * all others, as `review/<item id>` does.
 */
export function useFormDraft<In extends FieldValues, Out, Original = undefined>(
  name: string,
  { subscribe, getValues, reset }: UseFormReturn<In, unknown, Out>,
  options: Options<In, Original> = {},
): FormDraft<Original> {
  const store = useAccountStorage();
  const [restoredOriginal, setRestoredOriginal] = useState<Original>();
  const original = restoredOriginal ?? options.original;

  const keep = useEffectEvent((values: Fields, opened: Fields, began: unknown): void => {
    const fields = changedFields(values, opened);
    if (Object.keys(fields).length > 0) {
      for (const field of options.alsoKeep ?? []) fields[field] = values[field];
    }
    writeDraft(store, name, { fields, original: began ?? options.original }).catch(reportFailure);
  });

  const announce = useEffectEvent((): void =>
    toast.info(i18n.t('common.draft.restored'), options.describe?.(getValues())),
  );

  useEffect(() => {
    let open = true;
    let unsubscribe: (() => void) | undefined;
    const before = getValues();
    void readDraft(store, name)
      .catch(() => NO_DRAFT)
      .then((draft) => {
        if (!open) return;
        unsubscribe = subscribe({
          formState: { values: true },
          callback: ({ values, defaultValues }) =>
            keep(values, defaultValues ?? {}, draft.original),
        });
        setRestoredOriginal(draft.original as Original | undefined);
        const now = getValues();
        // What was typed while the draft was being read is newer than the draft.
        const changes = { ...draft.fields, ...changedFields(now, before) };
        if (Object.keys(changes).length === 0) return;
        reset({ ...now, ...changes }, { keepDefaultValues: true });
        if (Object.keys(changedFields(changes, now)).length > 0) announce();
      });
    return () => {
      open = false;
      unsubscribe?.();
    };
  }, [store, name, subscribe, getValues, reset]);

  return { original, clear: () => void writeDraft(store, name, NO_DRAFT).catch(reportFailure) };
}
