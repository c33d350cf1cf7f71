import { isItemKind, LEDGER_EFFECTS, type LedgerLine } from '@railside/domain/wallet';
import type { PropsWithChildren, ReactElement } from 'react';
import { Column, GradientFrame, ListRow, Pill, Row, Text, type IconName } from '../../components';
import { useTranslation } from '../../i18n';
import { formatDayTime, formatNumber, joinDetails } from '../../i18n/format';
import { openTarget } from '../../navigation/openTarget';
import { useAppNavigation } from '../../navigation/routes';
import { makeStyles } from '../../theme';

interface TotalsProps extends PropsWithChildren {
  label: string;
  credits: number;
  /** Said after the unit: what the credits are worth. */
  worth?: string;
  lines: { label: string; value: string }[];
}

/** One large figure over the smaller ones that explain it. */
export function Totals({ label, credits, worth, lines, children }: TotalsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <GradientFrame>
      <Column gap="xxs" accessible>
        <Text variant="row" color="secondary">
          {label}
        </Text>
        <Row wrap gap="sm" align="baseline">
          <Text variant="figure" color="accent" testID="headline-credits">
            {formatNumber(credits)}
          </Text>
          <Text color="secondary">{joinDetails(t('wallet.unit', { count: credits }), worth)}</Text>
        </Row>
      </Column>
      <Column gap="sm" style={styles.lines}>
        {lines.map((line) => (
          <Row key={line.label} accessible wrap gap="xs" justify="space-between">
            <Text color="secondary">{line.label}</Text>
            <Text variant="row">{line.value}</Text>
          </Row>
        ))}
      </Column>
      {children}
    </GradientFrame>
  );
}

const ICONS: Record<LedgerLine['refKind'], IconName> = {
  receipt: 'add-circle-outline',
  order: 'add-circle-outline',
  grant: 'gift-outline',
  critique: 'videocam-outline',
  lesson: 'headset-outline',
  payout: 'cash-outline',
};

export function LedgerRow({ line }: { line: LedgerLine }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { type, refKind, refId, credits, withName, ending, disputed } = line;
  const item = isItemKind(refKind) ? refKind : undefined;
  const event = refKind === 'grant' ? t('wallet.grant') : t(`wallet.types.${type}`);
  // A capture spends credits that had already left the available figure, so it has no sign.
  const change = (LEDGER_EFFECTS[type].available + LEDGER_EFFECTS[type].pending) * credits;
  const sign = ['−', '', '+'][Math.sign(change) + 1];
  return (
    <ListRow
      variant="ruled"
      icon={ICONS[refKind]}
      title={item ? joinDetails(t(`wallet.items.${item}`), withName) : event}
      subtitle={joinDetails(
        item && event,
        ending && t(`critiques.endings.${ending}.wallet`),
        formatDayTime(line.createdAt),
      )}
      onPress={item && (() => openTarget(navigation, { kind: item, id: refId }))}
      trailing={
        <Text variant="button" color={change > 0 ? 'good' : change < 0 ? 'ink' : 'secondary'}>
          {`${sign}${formatNumber(credits)}`}
        </Text>
      }
    >
      {disputed && (
        <Row>
          <Pill tone="waiting" label={t('wallet.earnings.reported')} />
        </Row>
      )}
    </ListRow>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  lines: { borderTopWidth: size.hairline, borderTopColor: colors.hairline, paddingTop: space.gap },
}));
