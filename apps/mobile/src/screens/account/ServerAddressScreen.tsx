import type { ReactElement } from 'react';
import { z } from 'zod';
import { connectTo } from '../../api/account';
import { Button, TextField, useZodForm } from '../../components';
import { serverAddress } from '../../device/system/serverAddress';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AccountPage } from './parts';

const formSchema = z.object({
  address: z.url({ protocol: /^https?$/, error: 'account.server.invalid' }),
});

export function ServerAddressScreen({ navigation }: ScreenProps<'ServerAddress'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useZodForm(formSchema, {
    address: serverAddress.get(),
  });
  const submit = (): Promise<void> =>
    handleSubmit(({ address }) =>
      connectTo(address).then(
        () => navigation.goBack(),
        () => setError('address', { message: 'account.server.unreachable' }),
      ),
    )();
  return (
    <AccountPage title={t('account.server.title')} explanation={t('account.server.explain')}>
      <TextField
        control={control}
        name="address"
        hideLabel
        label={t('account.server.title')}
        placeholder="https://railside.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label={t('account.server.connect')} busy={formState.isSubmitting} onPress={submit} />
    </AccountPage>
  );
}
