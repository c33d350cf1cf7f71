import { attachmentFieldsSchema } from '@railside/domain/records';
import { useState, type ReactElement } from 'react';
import { Button, Sheet, TextField, useZodForm } from '../../../components';
import { DeleteInSheet } from '../../../components/overlays/DeleteInSheet';
import { useWrite } from '../../../components/records/useWrite';
import { useTranslation } from '../../../i18n';
import type { AttachmentEntry } from '../../../lib/journal/types';

const nameSchema = attachmentFieldsSchema.pick({ name: true });

/** Closing it in any way saves the name. */
export function AttachmentSheet(props: {
  attachment: AttachmentEntry;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [seen] = useState(props.attachment);
  const { control, handleSubmit } = useZodForm(nameSchema, { name: seen.name ?? '' });
  const { write, busy } = useWrite();
  const rename = handleSubmit((fields) =>
    write((journal) => journal.update(seen, fields).then(props.onClose)),
  );
  const save = (): void => void rename();
  return (
    <Sheet visible keepsText title={t(`files.formats.${seen.format}`)} onClose={save}>
      <TextField
        control={control}
        name="name"
        label={t('records.fields.name')}
        placeholder={t('files.nameExample')}
        onSubmitEditing={save}
      />
      <Button label={t('common.done')} busy={busy} onPress={save} />
      <DeleteInSheet
        question={t('files.deleteQuestion')}
        onDelete={() => write((journal) => journal.remove(seen))}
      />
    </Sheet>
  );
}
