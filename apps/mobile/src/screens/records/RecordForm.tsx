import type { AnyFields } from '@railside/domain/records';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import {
  Button,
  Column,
  Dialog,
  Screen,
  Text,
  useDiscardGuard,
  useFormDraft,
} from '../../components';
import { useWrite } from '../../components/records/useWrite';
import { useTranslation } from '../../i18n';
import { editBasis } from '../../lib/journal/editBasis';
import type { Journal } from '../../lib/journal/journal';
import type { Entry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';

export interface Deletion {
  entry: Entry;
  label: string;
  title: string;
  message: string;
  onDeleted: () => void;
}

export function DeleteButton({ entry, label, title, message, onDeleted }: Deletion): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { busy, write } = useWrite();
  async function remove(journal: Journal): Promise<void> {
    await journal.remove(entry);
    setAsking(false);
    onDeleted();
  }
  return (
    <>
      <Button
        variant="plainDanger"
        icon="trash-outline"
        label={label}
        onPress={() => setAsking(true)}
      />
      <Dialog
        destructive
        visible={asking}
        title={title}
        message={message}
        confirmLabel={t('common.delete')}
        busy={busy}
        onConfirm={() => write(remove)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

interface Props<In extends FieldValues, Out, E extends Entry> extends PropsWithChildren {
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
  deletion?: Deletion;
}

/** A form's frame: Save under the thumb, a draft, a question before it is discarded, and Delete. */
export function RecordForm<In extends FieldValues, Out extends AnyFields, E extends Entry>(
  props: Props<In, Out, E>,
): ReactElement {
  const { title, saveLabel, form, entry, dirty = false, onSave, deletion, children } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isDirty, errors } = form.formState;
  const draft = useFormDraft(props.draftName, form, {
    original: entry,
    alsoKeep: entry ? [] : props.movingDefaults,
    describe: props.describeDraft,
  });
  const guard = useDiscardGuard(isDirty || dirty, draft);
  const { busy, write } = useWrite();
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
        {deletion && (
          <DeleteButton
            {...deletion}
            onDeleted={() => {
              guard.release();
              deletion.onDeleted();
            }}
          />
        )}
      </Column>
      {guard.dialog}
    </Screen>
  );
}
