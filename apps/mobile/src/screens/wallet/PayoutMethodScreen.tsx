import {
  MAX_PAYOUT_DETAILS,
  PAYOUT_METHOD_KINDS,
  payoutMethodApi,
  payoutMethodChangeSchema,
  type PayoutMethod,
} from '@railside/domain/payouts';
import type { ReactElement } from 'react';
import { useAction } from '../../api/hooks';
import { usePayoutMethod } from '../../api/wallet';
import {
  Button,
  ChoiceField,
  Column,
  ErrorNotice,
  QueryView,
  Screen,
  Text,
  TextField,
  toast,
  useDiscardGuard,
  useZodForm,
} from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { INPUTS } from '../account/parts';

function MethodForm({ method }: { method: PayoutMethod | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, formState, handleSubmit, watch } = useZodForm(payoutMethodChangeSchema, {
    kind: 'bank' as const,
    details: '',
    ...method,
    password: '',
  });
  const kind = watch('kind');
  // No draft, which would leave bank details and a password on the device.
  const guard = useDiscardGuard(formState.isDirty);
  const save = useAction(payoutMethodApi.set, { invalidates: ['wallet'] });
  function onSuccess(): void {
    toast.success(t('common.saved'));
    guard.release();
    navigation.goBack();
  }
  const submit = (): Promise<void> =>
    handleSubmit((body) => save.mutate({ body }, { onSuccess }))();

  return (
    <Column gap="gutter">
      <Text color="secondary">{t('wallet.method.explain')}</Text>
      <ChoiceField
        control={control}
        name="kind"
        label={t('wallet.method.kind')}
        options={PAYOUT_METHOD_KINDS.map((value) => ({
          value,
          label: t(`wallet.method.kinds.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="details"
        label={t('wallet.method.details')}
        hint={t(`wallet.method.hints.${kind}`)}
        multiline
        autoCorrect={false}
        limit={MAX_PAYOUT_DETAILS}
      />
      <TextField
        control={control}
        name="password"
        label={t('wallet.method.password')}
        {...INPUTS.password}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={save.error} onRetry={submit} />
      <Button label={t('common.save')} busy={save.isPending} onPress={submit} />
      {guard.dialog}
    </Column>
  );
}

export function PayoutMethodScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('wallet.method.title')}>
      <QueryView query={usePayoutMethod()}>
        {({ method }) => <MethodForm method={method} />}
      </QueryView>
    </Screen>
  );
}
