import { addressChangeSchema, mailApi } from '@railside/domain/mail';
import type { ReactElement } from 'react';
import { useMailAction } from '../../api/mail';
import { Button, ErrorNotice, Screen, Text, TextField, useZodForm } from '../../components';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { EmailField, INPUTS } from '../account/parts';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const { control, handleSubmit, setFocus } = useZodForm(addressChangeSchema, {
    email: '',
    password: '',
  });
  const change = useMailAction(mailApi.changeAddress);
  const onSuccess = (): void => navigation.popTo('ConfirmEmail');
  const submit = (): Promise<void> =>
    handleSubmit((body) => change.mutate({ body }, { onSuccess }))();
  return (
    <Screen title={t('mail.change.title')}>
      <Text color="secondary">{t('mail.change.explain', { email })}</Text>
      <EmailField
        control={control}
        name="email"
        label={t('mail.change.address')}
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label={t('account.changePassword.current')}
        {...INPUTS.password}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={change.error} onRetry={submit} />
      <Button label={t('account.forgot.submit')} busy={change.isPending} onPress={submit} />
    </Screen>
  );
}
