import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useHorse } from '../../api/journal';
import {
  Button,
  DeleteInSheet,
  Sheet,
  SwitchRow,
  TextField,
  useFormDraft,
  useZodForm,
} from '../../components';
import { HorsePicker } from '../../components/records';
import { KeptTextNotice } from '../../components/records/KeptTextNotice';
import { useWrite } from '../../components/records/useWrite';
import { useTranslation } from '../../i18n';
import { editBasis } from '../../lib/journal/editBasis';
import { checklistFormSchema } from '../../lib/journal/forms';
import type { ChecklistEntry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';

export function ChecklistItemSheet({
  item,
  onClose,
}: {
  item: ChecklistEntry;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { busy, write } = useWrite();
  const form = useZodForm(checklistFormSchema, {
    text: item.text,
    shared: item.shared ?? false,
    horseId: item.horseId ?? null,
  });
  const draft = useFormDraft(`checklist/${item.id}`, form, { original: item });
  const close = (): void => {
    draft.clear();
    onClose();
  };
  const horse = useHorse(item.horseId);
  const { lessonId, critiqueId } = item;
  const saveThen = (next: () => void): void =>
    void form.handleSubmit((fields) => {
      const seen = editBasis(draft.original ?? item, item, fields);
      return write((journal) => journal.update(seen, fields).then(next));
    })();
  const save = (): void => saveThen(close);

  function openSource(): void {
    close();
    if (lessonId) navigation.navigate('Lesson', { lessonId });
    else if (critiqueId) navigation.navigate('Critique', { critiqueId });
  }

  return (
    // Leaving in any way saves, and text that can't be saved keeps the sheet open.
    <Sheet visible keepsText title={t('records.checklist.editTitle')} onClose={save}>
      <KeptTextNotice entry={item} onChanged={onClose} />
      <TextField multiline control={form.control} name="text" label={t('records.fields.text')} />
      {!horse && (
        <Controller
          control={form.control}
          name="horseId"
          render={({ field }) => <HorsePicker value={field.value} onChange={field.onChange} />}
        />
      )}
      {horse && (
        <Controller
          control={form.control}
          name="shared"
          render={({ field }) => (
            <SwitchRow
              label={t('records.checklist.share')}
              hint={t('records.checklist.shareHint')}
              value={field.value ?? false}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Button label={t('common.save')} busy={busy} onPress={save} />
      {!!(lessonId ?? critiqueId) && (
        <Button
          variant="secondary"
          label={t(lessonId ? 'records.checklist.openLesson' : 'records.checklist.openCritique')}
          onPress={() => saveThen(openSource)}
        />
      )}
      <DeleteInSheet
        question={t('records.checklist.deleteTitle')}
        onDelete={() => write((journal) => journal.remove(item).then(close))}
      />
    </Sheet>
  );
}
