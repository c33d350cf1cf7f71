import { accountDeletionSchema, accountsApi } from '@railside/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../api/hooks';
import { useEarnings, useWallet } from '../../api/wallet';
import {
  Button,
  Dialog,
  ErrorNotice,
  ListRow,
  Notice,
  QueryView,
  Screen,
  Text,
  TextField,
  toast,
  useZodForm,
} from '../../components';
import { eraseAccount } from '../../services/account/eraseAccount';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { INPUTS } from '../account/parts';
import { PaymentsAtStake } from '../wallet/buying';

/** Shown only once the credits at stake are known. */
function DeletionForm({ stake }: { stake: string | false }): ReactElement {
  const { t } = useTranslation();
  const { id, role } = useUser();
  const navigation = useAppNavigation();
  const { control, handleSubmit, getValues } = useZodForm(accountDeletionSchema, { password: '' });
  const [asking, setAsking] = useState(false);
  const deletion = useAction(accountsApi.deleteAccount, {
    onError: () => setAsking(false),
    async onSuccess() {
      toast.success(t('account.deletion.done'));
      await eraseAccount(id);
    },
  });
  return (
    <>
      {stake && <Notice tone="waiting" icon="wallet-outline" title={stake} />}
      <Text>
        {t(`account.deletion.${role === 'rider' || role === 'provider' ? role : 'noRole'}`)}
      </Text>
      {role && <Text color="secondary">{t('account.deletion.ledger')}</Text>}
      {role && (
        <ListRow
          icon="download-outline"
          title={t('files.archive.title')}
          subtitle={t('files.archive.beforeDeleting')}
          onPress={() => navigation.navigate('DownloadData')}
        />
      )}
      <TextField
        control={control}
        name="password"
        label={t('account.password')}
        {...INPUTS.password}
      />
      <ErrorNotice error={deletion.error} />
      <Button
        variant="danger"
        label={t('account.deletion.submit')}
        onPress={handleSubmit(() => setAsking(true))}
      />
      <Dialog
        visible={asking}
        destructive
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirm')}
        busy={deletion.isPending}
        onConfirm={() => deletion.mutate({ body: getValues() })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function RiderDeletion(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useWallet()}>
      {({ balance: count }) => (
        <>
          <PaymentsAtStake />
          <DeletionForm stake={count > 0 && t('account.deletion.creditsLost', { count })} />
        </>
      )}
    </QueryView>
  );
}

function ProviderDeletion(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useEarnings()}>
      {({ pending: count }) => (
        <DeletionForm stake={count > 0 && t('account.deletion.earningsPaid', { count })} />
      )}
    </QueryView>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <Screen title={t('account.deletion.title')}>
      {role === 'rider' && <RiderDeletion />}
      {role === 'provider' && <ProviderDeletion />}
      {role === null && <DeletionForm stake={false} />}
    </Screen>
  );
}
