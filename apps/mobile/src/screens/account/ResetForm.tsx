import { accountsApi, passwordResetSchema } from '@railside/domain/accounts';
import type { PropsWithChildren, ReactElement } from 'react';
import { useSetPasswordBy } from '../../api/account';
import { Button, ErrorNotice, TextField, useZodForm } from '../../components';
import { useTranslation } from '../../i18n';
import { EmailField, INPUTS } from './parts';

interface Props extends PropsWithChildren {
  email?: string;
  code?: string;
  onSuccess?: () => void;
}

/** Sets a new password with a reset code, and signs in. Children go above its button. */
export function ResetForm({ email = '', code = '', onSuccess, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(passwordResetSchema, {
    email,
    code,
    newPassword: '',
  });
  const reset = useSetPasswordBy(accountsApi.resetPassword);
  const submit = (): Promise<void> =>
    handleSubmit((body) => reset.mutate({ body }, { onSuccess }))();
  return (
    <>
      <EmailField control={control} name="email" editable={!(email && code)} />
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
      {children}
      <ErrorNotice error={reset.error} onRetry={submit} />
      <Button label={t('account.reset.submit')} busy={reset.isPending} onPress={submit} />
    </>
  );
}
