import { accountsApi, signInSchema } from '@railside/domain/accounts';
import type { ReactElement } from 'react';
import { useServerInfo, useSignInBy } from '../../api/account';
import { Button, ErrorNotice, TextField, useZodForm } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AccountPage, EmailField, INPUTS } from './parts';
import { SharedComputerField } from './SharedComputerField';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus, getValues } = useZodForm(signInSchema, {
    email: '',
    password: '',
  });
  const mail = useServerInfo().data?.mail;
  const signIn = useSignInBy(accountsApi.signIn);
  const submit = (): Promise<void> => handleSubmit((body) => signIn.mutate({ body }))();
  return (
    <AccountPage title={t('account.signIn.title')}>
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <TextField
        control={control}
        name="password"
        label={t('account.password')}
        {...INPUTS.password}
        onSubmitEditing={submit}
      />
      <SharedComputerField />
      <ErrorNotice error={signIn.error} onRetry={submit} />
      <Button label={t('account.signIn.submit')} busy={signIn.isPending} onPress={submit} />
      <Button
        small
        variant="plain"
        label={t('account.signIn.forgot')}
        onPress={() =>
          mail
            ? navigation.navigate('ForgotPassword', { email: getValues('email') || undefined })
            : navigation.navigate('ResetPassword')
        }
      />
    </AccountPage>
  );
}
