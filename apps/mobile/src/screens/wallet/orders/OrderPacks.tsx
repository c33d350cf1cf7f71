import { ordersApi, type Shop } from '@railside/domain/orders';
import { useState, type ReactElement } from 'react';
import { isRefused } from '../../../api/client';
import { useAction } from '../../../api/hooks';
import { Dialog, ErrorNotice, Row, Section, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatMoney } from '../money';
import { PackCard } from '../PackCard';

type PricedPack = Shop['packs'][number];

function termsOf(pack: PricedPack): { count: number; price: string } {
  return { count: pack.credits, price: formatMoney(pack) };
}

export function OrderPacks({ packs, orders }: Shop): ReactElement {
  const { t } = useTranslation();
  // The dialog keeps the pack as it was pressed, so its price never changes under a finger.
  const [chosen, setChosen] = useState<PricedPack>();
  const close = (): void => setChosen(undefined);
  const place = useAction(ordersApi.place, {
    invalidates: ['wallet'],
    onSuccess: close,
    onError: (error) => isRefused(error) && close(),
  });
  const isOrdered = ({ id }: PricedPack): boolean =>
    orders.some(({ packId, status }) => packId === id && status === 'waiting');
  // The order can show up before its answer does, or without it.
  if (chosen && isOrdered(chosen)) close();

  return (
    <Section title={t('orders.title')}>
      <Row gap="sm" align="stretch">
        {packs.map((pack) => (
          <PackCard
            key={pack.id}
            credits={pack.credits}
            caption={formatMoney(pack)}
            label={t('orders.order', termsOf(pack))}
            disabled={isOrdered(pack)}
            onPress={() => {
              place.reset();
              setChosen(pack);
            }}
          />
        ))}
      </Row>
      {isRefused(place.error) && <ErrorNotice error={place.error} />}
      <Text variant="detail" color="secondary">
        {t('orders.explain')}
      </Text>
      {chosen && (
        <Dialog
          visible
          title={t('orders.confirm.title', termsOf(chosen))}
          message={t('orders.confirm.message')}
          confirmLabel={t('orders.confirm.place')}
          busy={place.isPending}
          error={place.error}
          onConfirm={() => {
            const { id: packId, amountMinor, currency } = chosen;
            place.mutate({ body: { packId, amountMinor, currency } });
          }}
          onClose={close}
        />
      )}
    </Section>
  );
}
