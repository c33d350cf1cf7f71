import { majorUnits, MIN_PAYOUT_CREDITS } from '@railside/domain/payouts';
import type { ReactElement } from 'react';
import { useEarnings } from '../../api/wallet';
import { QueryView, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { LedgerPage } from './LedgerPage';
import { Totals } from './parts';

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
        {({ pending, onTheWay, paidOut, creditValueMinor, currency }) => (
          <Totals
            label={t('wallet.earnings.pending')}
            credits={pending}
            worth={formatNumber(Number(majorUnits(pending * creditValueMinor, currency)), {
              style: 'currency',
              currency,
            })}
            lines={[
              {
                label: t('wallet.earnings.onTheWay'),
                value: t('common.credits', { count: onTheWay }),
              },
              {
                label: t('wallet.earnings.paidOut'),
                value: t('common.credits', { count: paidOut }),
              },
            ]}
          >
            <Text variant="detail" color="secondary">
              {t('wallet.earnings.schedule', { count: MIN_PAYOUT_CREDITS })}
            </Text>
          </Totals>
        )}
      </QueryView>
    </LedgerPage>
  );
}
