import '../../i18n/orderTexts';
import type { ReactElement } from 'react';
import { useServerInfo } from '../../api/account';
import { useShop } from '../../api/orders';
import { Notice, QueryView, Section } from '../../components';
import { useTranslation } from '../../i18n';
import { Orders } from './orders/Orders';
import { Packs } from './Packs';

/** A browser has no store, so only the demo shows the store's packs. */
export function TopUp({ onBought }: { onBought?: () => void }): ReactElement {
  const { t } = useTranslation();
  const info = useServerInfo().data;
  const shop = useShop();
  return (
    <>
      {info?.demo && (
        <Section title={t('wallet.packs')}>
          <Packs onBought={onBought} />
        </Section>
      )}
      <QueryView compact query={shop}>
        {({ packs, orders }) =>
          packs.length + orders.length > 0 ? (
            <Orders packs={packs} orders={orders} />
          ) : (
            info?.demo === false && (
              <Notice
                message={t(info.billing ? 'orders.inPhoneApp' : 'wallet.errors.billing_off')}
              />
            )
          )
        }
      </QueryView>
    </>
  );
}

export function PaymentsAtStake(): ReactElement | null {
  const { t } = useTranslation();
  if (!useShop().data?.orders.some(({ status }) => status === 'waiting')) return null;
  return <Notice tone="waiting" icon="time-outline" message={t('orders.beforeDeleting')} />;
}
