import type { Charge } from '@railside/domain/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { Notice } from '../feedback/Notice';

/** Tells a rider when an item was refunded, and why. */
export function RefundNotice({ refund }: { refund: NonNullable<Charge['refund']> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="good"
      icon="return-down-back-outline"
      title={t('safety.refunded', { date: formatDate(refund.refundedAt) })}
      message={refund.reason ?? undefined}
    />
  );
}
