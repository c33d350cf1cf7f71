// A phone buys through its store, which allows no other way. The web twin adds orders.
import type { ReactElement } from 'react';
import { Section } from '../../components';
import { useTranslation } from '../../i18n';
import { Packs } from './Packs';

export function TopUp({ onBought }: { onBought?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('wallet.packs')}>
      <Packs onBought={onBought} />
    </Section>
  );
}

/** Warns a rider who is about to delete their account of payments that are under way. */
export function PaymentsAtStake(): ReactElement | null {
  return null;
}
