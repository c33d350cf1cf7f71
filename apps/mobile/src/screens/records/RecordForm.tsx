import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button, Column, Dialog, Screen, Text, useDiscardGuard } from '../../components';
import { useWrite } from '../../components/records/useWrite';
import { useTranslation } from '../../i18n';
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

interface Props<In extends FieldValues, Out> extends PropsWithChildren {
  title: string;
  saveLabel: string;
  form: UseFormReturn<In, unknown, Out>;
  /** Something unsaved that the form's fields don't hold. */
  dirty?: boolean;
  /** May return where to go next, in place of going back. */
  onSave: (journal: Journal, values: Out) => Promise<(() => void) | undefined | void>;
  deletion?: Deletion;
}

/** A form's frame: Save under the thumb, a question before anything typed is lost, and Delete. */
export function RecordForm<In extends FieldValues, Out>(props: Props<In, Out>): ReactElement {
  const { title, saveLabel, form, dirty = false, onSave, deletion, children } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isDirty, errors } = form.formState;
  const guard = useDiscardGuard(isDirty || dirty);
  const { busy, write } = useWrite();
  const [saved, setSaved] = useState(false);

  const save = form.handleSubmit((values) =>
    write(async (journal) => {
      const next = await onSave(journal, values);
      // The screen takes a moment to slide away, and a second tap would save a second record.
      setSaved(true);
      guard.release();
      if (next) next();
      else navigation.goBack();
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
