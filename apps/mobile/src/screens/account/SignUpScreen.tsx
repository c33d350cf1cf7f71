import { accountsApi, signUpSchema } from '@railside/domain/accounts';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useServerInfo, useSetPasswordBy } from '../../api/account';
import { Button, ErrorNotice, Field, SwitchRow, TextField, useZodForm } from '../../components';
import { currentLanguage, useTranslation } from '../../i18n';
import { deviceTimeZone } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { AccountPage, EmailField, INPUTS } from './parts';
import { SharedComputerField } from './SharedComputerField';

const formSchema = signUpSchema.extend({
  acceptsTerms: z.boolean().refine(Boolean, 'account.signUp.mustAccept'),
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus, setValue } = useZodForm(formSchema, {
    displayName: '',
    email: '',
    password: '',
    acceptsTerms: false,
  });
  const terms = useController({ control, name: 'acceptsTerms' });
  const latestTerms = useServerInfo().data?.termsVersion;
  function tick(accepted: boolean): void {
    terms.field.onChange(accepted);
    // The version as it was at the tick. The signed-in app asks about any later one.
    setValue('termsVersion', latestTerms);
  }
  const signUp = useSetPasswordBy(accountsApi.signUp);
  const submit = (): Promise<void> =>
    handleSubmit((details) =>
      signUp.mutate({
        body: { ...details, adult: true, language: currentLanguage(), timezone: deviceTimeZone() },
      }),
    )();
  return (
    <AccountPage long title={t('account.signUp.title')}>
      <TextField
        control={control}
        name="displayName"
        label={t('account.name')}
        {...INPUTS.name}
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <TextField
        control={control}
        name="password"
        label={t('account.password')}
        hint={t('account.passwordHint')}
        {...INPUTS.newPassword}
      />
      <Field hideLabel label={t('account.terms.title')} error={terms.fieldState.error?.message}>
        <SwitchRow
          checkbox
          label={t('account.signUp.accept')}
          hint={t('account.confirm.adultHint')}
          value={terms.field.value}
          onChange={tick}
        />
      </Field>
      <SharedComputerField />
      <ErrorNotice error={signUp.error} onRetry={submit} />
      <Button label={t('account.signUp.submit')} busy={signUp.isPending} onPress={submit} />
      <Button
        small
        variant="plain"
        label={t('account.signUp.read')}
        onPress={() => navigation.navigate('Terms')}
      />
    </AccountPage>
  );
}
