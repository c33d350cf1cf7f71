import type { AnyFields } from '@railside/domain/records';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button, Column, Screen, Text, useDiscardGuard, useFormDraft } from '../../components';
import { useWrite } from '../../components/records/useWrite';
import { useTranslation } from '../../i18n';
import { editBasis } from '../../lib/journal/editBasis';
import type { Journal } from '../../lib/journal/journal';
import { useAppNavigation } from '../../navigation/routes';
import { DeleteButton, type Deletable } from './DeleteButton';

interface Props<In extends FieldValues, Out, E extends Deletable> extends PropsWithChildren {
  draftName: string;
  /** The record being edited, as it was when the form opened. */
  entry: E | undefined;
  /** Fields of a new record whose defaults may differ by the time its draft is restored. */
  movingDefaults?: readonly (keyof In & string)[];
  describeDraft?: (values: In) => string;
  title: string;
  saveLabel: string;
  form: UseFormReturn<In, unknown, Out>;
  /** Something unsaved that the form's fields don't hold. */
  dirty?: boolean;
  /** `seen` is what to save an edit against. A new record has none. */
  onSave: (journal: Journal, values: Out, seen: E | undefined) => Promise<unknown>;
  onDiscard?: (journal: Journal) => Promise<unknown>;
  /** Offers to delete `entry`. */
  onDeleted?: () => void;
}

/** A form's frame: Save under the thumb, a draft, a question before it is discarded, and Delete. */
export function RecordForm<In extends FieldValues, Out extends AnyFields, E extends Deletable>(
  props: Props<In, Out, E>,
): ReactElement {
  const {
    title,
    saveLabel,
    form,
    entry,
    dirty = false,
    onSave,
    onDiscard,
    onDeleted,
    children,
  } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isDirty, errors } = form.formState;
  const draft = useFormDraft(props.draftName, form, {
    original: entry,
    alsoKeep: entry ? [] : props.movingDefaults,
    describe: props.describeDraft,
  });
  const { busy, write } = useWrite();
  const guard = useDiscardGuard(
    isDirty || dirty,
    draft,
    onDiscard && (() => void write(onDiscard)),
  );
  const [saved, setSaved] = useState(false);

  const save = form.handleSubmit((values) =>
    write(async (journal) => {
      await onSave(journal, values, entry && editBasis(draft.original ?? entry, entry, values));
      // The screen takes a moment to slide away, and a second tap would save a second record.
      setSaved(true);
      guard.release();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Text variant="detail" color="faultInk" center>
              {t('records.checkFields')}
            </Text>
          )}
          <Button label={saveLabel} busy={busy || saved} onPress={save} />
        </>
      }
    >
      <Column gap="gutter">
        {children}
        {entry && onDeleted && (
          <DeleteButton
            entry={entry}
            onDeleted={() => {
              guard.release();
              onDeleted();
            }}
          />
        )}
      </Column>
      {guard.dialog}
    </Screen>
  );
}
