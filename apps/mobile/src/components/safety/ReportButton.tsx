import { isReportable } from '@railside/domain/safety';
import type { ReactElement } from 'react';
import { useOwnReport } from '../../api/safety';
import { useCharge } from '../../api/wallet';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../controls/Button';
import { RefundNotice } from './RefundNotice';

interface Props {
  kind: 'critique' | 'lesson';
  id: string;
  chargedAt: string;
}

/**
 * For the rider of a charged item: reports it while that is allowed, or opens their report. A
 * refund ends the matter, and is shown in its place.
 */
export function ReportButton({ kind, id, chargedAt }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const report = useOwnReport(id).data?.report;
  const charge = useCharge(id);
  const refund = charge.data?.charge?.refund;
  if (refund) return <RefundNotice refund={refund} />;
  if (charge.isPending) return null;
  if (!report && !isReportable(new Date(chargedAt), new Date())) return null;
  return (
    <Button
      small
      variant="plain"
      icon="flag-outline"
      label={t(report ? 'safety.report.see' : `safety.report.titles.${kind}`)}
      onPress={() => navigation.navigate('Report', { kind, id })}
    />
  );
}
