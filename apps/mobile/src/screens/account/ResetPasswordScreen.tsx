import { accountsApi, passwordResetSchema } from '@railside/domain/accounts';
import type { ReactElement } from 'react';
import { useSetPasswordBy } from '../../api/account';
import { Button, ErrorNotice, TextField, useZodForm } from '../../components';
import { useTranslation } from '../../i18n';
import { AccountPage, Contact, EmailField, INPUTS } from './parts';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(passwordResetSchema, {
    email: '',
    code: '',
    newPassword: '',
  });
  const reset = useSetPasswordBy(accountsApi.resetPassword);
  const submit = (): Promise<void> => handleSubmit((body) => reset.mutate({ body }))();
  return (
    <AccountPage title={t('account.reset.title')} explanation={t('account.reset.explain')}>
      <Contact />
      <EmailField control={control} name="email" />
      <TextField
        control={control}
        name="code"
        label={t('account.reset.code')}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="newPassword"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        {...INPUTS.newPassword}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={reset.error} onRetry={submit} />
      <Button label={t('account.reset.submit')} busy={reset.isPending} onPress={submit} />
    </AccountPage>
  );
}
