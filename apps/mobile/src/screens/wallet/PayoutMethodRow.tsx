import type { ReactElement } from 'react';
import { usePayoutMethod } from '../../api/wallet';
import { ListRow, Pill } from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

export function PayoutMethodRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const method = usePayoutMethod().data?.method;
  return (
    <ListRow
      icon="card-outline"
      title={t('wallet.method.title')}
      subtitle={method && t(`wallet.method.kinds.${method.kind}`)}
      onPress={() => navigation.navigate('PayoutMethod')}
    >
      {method === null && <Pill tone="waiting" label={t('wallet.method.missing')} />}
    </ListRow>
  );
}
