import { accountsApi, passwordChangeSchema } from '@railside/domain/accounts';
import type { ReactElement } from 'react';
import { useAction } from '../../api/hooks';
import { Button, ErrorNotice, Screen, Text, TextField, toast, useZodForm } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { INPUTS } from '../account/parts';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const change = useAction(accountsApi.changePassword);
  function onSuccess(): void {
    toast.success(t('account.changePassword.done'));
    navigation.goBack();
  }
  const submit = (): Promise<void> =>
    handleSubmit((body) => change.mutate({ body }, { onSuccess }))();
  return (
    <Screen title={t('account.settings.changePassword')}>
      <Text color="secondary">{t('account.changePassword.explain')}</Text>
      <TextField
        control={control}
        name="currentPassword"
        label={t('account.changePassword.current')}
        {...INPUTS.password}
      />
      <TextField
        control={control}
        name="newPassword"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        {...INPUTS.newPassword}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={change.error} onRetry={submit} />
      <Button label={t('common.save')} busy={change.isPending} onPress={submit} />
    </Screen>
  );
}
