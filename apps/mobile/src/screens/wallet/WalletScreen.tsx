import type { ReactElement } from 'react';
import { useWallet } from '../../api/wallet';
import { QueryView, Screen } from '../../components';
import { useTranslation } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { TopUp } from './buying';
import { LedgerPage } from './LedgerPage';
import { Totals } from './parts';

function Credits({ onBought }: { onBought?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView compact query={useWallet()}>
      {({ available, held, balance }) => (
        <>
          <Totals
            label={t('wallet.available')}
            credits={available}
            lines={[
              { label: t('wallet.held'), value: formatNumber(held) },
              { label: t('wallet.balance'), value: formatNumber(balance) },
            ]}
          />
          <TopUp onBought={onBought} />
        </>
      )}
    </QueryView>
  );
}

export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LedgerPage
      title={t('common.tabs.Wallet')}
      history={{
        title: t('wallet.history'),
        empty: t('wallet.empty'),
        emptyHint: t('wallet.emptyHint'),
      }}
    >
      <Credits />
    </LedgerPage>
  );
}

/** A top-up in the middle of a request or booking, which is still there on the way back. */
export function BuyCreditsScreen({ navigation }: ScreenProps<'BuyCredits'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('wallet.buy')}>
      <Credits onBought={navigation.goBack} />
    </Screen>
  );
}
