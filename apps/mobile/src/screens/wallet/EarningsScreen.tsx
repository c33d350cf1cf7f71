import { creditsToNextPayout, MIN_PAYOUT_CREDITS, payableCredits } from '@railside/domain/payouts';
import type { Earnings } from '@railside/domain/wallet';
import type { ReactElement } from 'react';
import { useEarnings } from '../../api/wallet';
import { Notice, QueryView, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { LedgerPage } from './LedgerPage';
import { inMoney } from './money';
import { Totals } from './parts';
import { PayoutMethodRow } from './PayoutMethodRow';

function EarningTotals({ earnings }: { earnings: Earnings }): ReactElement {
  const { t } = useTranslation();
  const { pending, disputed, onTheWay, paidOut } = earnings;
  const payable = payableCredits({ pending, disputed, accountDeleted: false });
  const credits = (count: number): string => t('common.credits', { count });
  return (
    <>
      <Totals
        label={t('wallet.earnings.pending')}
        credits={pending}
        worth={inMoney(pending, earnings)}
        lines={[
          { label: t('wallet.earnings.onTheWay'), value: credits(onTheWay) },
          { label: t('wallet.earnings.paidOut'), value: credits(paidOut) },
        ]}
      >
        <Text variant="detail" color="secondary">
          {payable > 0
            ? t('wallet.earnings.due', { count: payable })
            : t('wallet.earnings.notDue', {
                count: creditsToNextPayout(earnings),
                minimum: MIN_PAYOUT_CREDITS,
              })}
        </Text>
      </Totals>
      {pending < 0 && (
        <Notice
          title={t('wallet.earnings.belowZero')}
          message={t('wallet.earnings.belowZeroHint', { count: -pending })}
        />
      )}
      {disputed > 0 && (
        <Notice
          tone="waiting"
          icon="flag-outline"
          title={t('wallet.earnings.disputed', { count: disputed })}
          message={t('wallet.earnings.disputedHint')}
        />
      )}
    </>
  );
}

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LedgerPage
      title={t('common.tabs.Earnings')}
      history={{
        title: t('wallet.earnings.history'),
        empty: t('wallet.earnings.empty'),
        emptyHint: t('wallet.earnings.emptyHint'),
      }}
    >
      <QueryView compact query={useEarnings()}>
        {(earnings) => <EarningTotals earnings={earnings} />}
      </QueryView>
      <PayoutMethodRow />
    </LedgerPage>
  );
}
