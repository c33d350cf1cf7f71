import { ordersApi, printedReference, type Shop } from '@railside/domain/orders';
import type { Money } from '@railside/domain/payouts';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { isRefused } from '../../../api/client';
import { useAction } from '../../../api/hooks';
import { Dialog, ErrorNotice, ListRow, Notice, Pill, Section, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatMoney } from '../money';
import { OrderSheet } from './OrderSheet';

interface RowProps extends PropsWithChildren {
  pack: Money & { credits: number };
  onPress: () => void;
}

function PackRow({ pack, ...row }: RowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      {...row}
      title={t('common.credits', { count: pack.credits })}
      trailing={
        <Text variant="button" color="accent">
          {formatMoney(pack)}
        </Text>
      }
    />
  );
}

export function Orders({ packs, orders }: Shop): ReactElement {
  const { t } = useTranslation();
  // The dialog keeps the pack as it was pressed, so its price never changes under a finger.
  const [chosen, setChosen] = useState<Shop['packs'][number]>();
  const [openId, setOpenId] = useState<string>();
  function show({ id }: { id: string }): void {
    setChosen(undefined);
    setOpenId(id);
  }
  const place = useAction(ordersApi.place, {
    invalidates: ['wallet'],
    onSuccess: show,
    onError: (error) => isRefused(error) && setChosen(undefined),
  });

  const waiting = orders.filter(({ status }) => status === 'waiting');
  const orderFor = (id?: string) => waiting.find(({ packId }) => packId === id);
  const open = waiting.find(({ id }) => id === openId);
  // The order can show up before its answer does, or without it.
  const placed = orderFor(chosen?.id);
  if (placed) show(placed);

  return (
    <Section title={t('orders.title')}>
      {isRefused(place.error) && <ErrorNotice error={place.error} />}
      {orders.map((order) =>
        order.reason === null ? (
          <PackRow key={order.id} pack={order} onPress={() => show(order)}>
            <Pill tone="waiting" label={t('orders.waiting')} />
          </PackRow>
        ) : (
          <Notice
            key={order.id}
            title={t('orders.cancelled', { reference: printedReference(order.reference) })}
            message={order.reason}
          />
        ),
      )}
      {packs
        .filter(({ id }) => !orderFor(id))
        .map((pack) => (
          <PackRow
            key={pack.id}
            pack={pack}
            onPress={() => {
              place.reset();
              setChosen(pack);
            }}
          />
        ))}
      {chosen && (
        <Dialog
          visible
          title={t('orders.confirm.title', { count: chosen.credits, price: formatMoney(chosen) })}
          message={t('orders.confirm.message')}
          confirmLabel={t('orders.confirm.place')}
          busy={place.isPending}
          error={place.error}
          onConfirm={() => {
            const { id: packId, amountMinor, currency } = chosen;
            place.mutate({ body: { packId, amountMinor, currency } });
          }}
          onClose={() => setChosen(undefined)}
        />
      )}
      {open && <OrderSheet order={open} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}
