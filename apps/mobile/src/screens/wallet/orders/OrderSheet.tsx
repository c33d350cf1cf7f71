import { inLanguage } from '@railside/domain/core';
import { ordersApi, printedReference, type Shop } from '@railside/domain/orders';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../../api/hooks';
import { Button, Dialog, IconButton, Row, Sheet, Text, toast } from '../../../components';
import { currentLanguage, useTranslation } from '../../../i18n';
import { Labelled } from '../../call/room/Labelled';
import { formatMoney } from '../money';

function CancelOrder({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const cancel = useAction(ordersApi.cancel, { invalidates: ['wallet'] });
  const label = t('orders.cancel.action');
  return (
    <>
      <Button small variant="plainDanger" label={label} onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        destructive
        title={t('orders.cancel.title')}
        message={t('orders.cancel.message')}
        confirmLabel={label}
        cancelLabel={t('orders.cancel.keep')}
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() => cancel.mutate({ params: { id } })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

interface Props {
  order: Shop['orders'][number];
  onClose: () => void;
}

/** What to pay, and how. */
export function OrderSheet({ order, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const instructions = inLanguage(order.instructions, currentLanguage());

  async function copy(): Promise<void> {
    if (await setStringAsync(order.reference)) toast.success(t('orders.copied'));
  }

  return (
    <Sheet visible title={t('orders.payFor', { count: order.credits })} onClose={onClose}>
      <Labelled label={t('orders.amount')}>
        <Text selectable variant="headline">
          {formatMoney(order)}
        </Text>
      </Labelled>
      <Row justify="space-between">
        <Labelled label={t('orders.reference')}>
          <Text selectable variant="headline" color="accent">
            {printedReference(order.reference)}
          </Text>
        </Labelled>
        <IconButton icon="copy-outline" label={t('orders.copy')} onPress={copy} />
      </Row>
      {!!instructions && (
        <Labelled label={t('orders.howToPay')}>
          <Text selectable>{instructions}</Text>
        </Labelled>
      )}
      <Text variant="detail" color="secondary">
        {t('orders.quote')}
      </Text>
      <CancelOrder id={order.id} />
    </Sheet>
  );
}
