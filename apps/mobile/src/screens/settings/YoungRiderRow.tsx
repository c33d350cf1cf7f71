import { displayNameSchema } from '@railside/domain/accounts';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useSetYoungRider } from '../../api/account';
import { Button, ErrorNotice, ListRow, Sheet, Text, TextField, useZodForm } from '../../components';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';

const formSchema = z.object({ name: displayNameSchema });

function YoungRiderSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { youngRider } = useUser();
  const { control, handleSubmit } = useZodForm(formSchema, { name: youngRider ?? '' });
  const change = useSetYoungRider();
  const save = (name: string | null): void =>
    change.mutate({ body: { name } }, { onSuccess: onClose });
  const submit = (): Promise<void> => handleSubmit(({ name }) => save(name))();
  const removing = change.variables?.body.name === null;
  return (
    <Sheet visible title={t('youngRider.title')} onClose={onClose}>
      <Text color="secondary">{t('youngRider.explain')}</Text>
      <TextField
        control={control}
        name="name"
        label={t('youngRider.name')}
        hint={t('youngRider.nameHint')}
        autoComplete="off"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={change.error} />
      <Button label={t('common.save')} busy={change.isPending && !removing} onPress={submit} />
      {!!youngRider && (
        <Button
          small
          variant="plain"
          label={t('youngRider.remove')}
          busy={change.isPending && removing}
          onPress={() => save(null)}
        />
      )}
    </Sheet>
  );
}

export function YoungRiderRow(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="people-outline"
        title={t('youngRider.title')}
        subtitle={useUser().youngRider ?? t('youngRider.none')}
        onPress={() => setOpen(true)}
      />
      {open && <YoungRiderSheet onClose={() => setOpen(false)} />}
    </>
  );
}
