import { forgotPasswordSchema, mailApi } from '@railside/domain/mail';
import type { ReactElement } from 'react';
import { useAction } from '../../api/hooks';
import { Button, ErrorNotice, useZodForm } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AccountPage, EmailField } from './parts';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues } = useZodForm(forgotPasswordSchema, {
    email: route.params?.email ?? '',
  });
  const toCode = (sent?: 'yes'): void =>
    navigation.navigate('ResetPassword', { email: getValues('email').trim(), sent });
  const ask = useAction(mailApi.forgotPassword);
  const submit = (): Promise<void> =>
    handleSubmit((body) => ask.mutate({ body }, { onSuccess: () => toCode('yes') }))();
  return (
    <AccountPage title={t('account.signIn.forgot')} explanation={t('account.forgot.explain')}>
      <EmailField control={control} name="email" onSubmitEditing={submit} />
      <ErrorNotice error={ask.error} onRetry={submit} />
      <Button label={t('account.forgot.submit')} busy={ask.isPending} onPress={submit} />
      <Button small variant="plain" label={t('account.forgot.haveCode')} onPress={() => toCode()} />
    </AccountPage>
  );
}
