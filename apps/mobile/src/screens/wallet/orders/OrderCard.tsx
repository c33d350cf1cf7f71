import { inLanguage } from '@railside/domain/core';
import { ordersApi, printedReference, type Shop } from '@railside/domain/orders';
import { setStringAsync } from 'expo-clipboard';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useAction } from '../../../api/hooks';
import {
  Button,
  Card,
  Column,
  Dialog,
  IconButton,
  Notice,
  Pill,
  Row,
  Text,
  toast,
} from '../../../components';
import { currentLanguage, useTranslation } from '../../../i18n';
import { formatMoney } from '../money';

function Labelled({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Column gap="xxs">
      <Text variant="detail" color="secondary">
        {label}
      </Text>
      {children}
    </Column>
  );
}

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

/** What to pay and how, or why the operator cancelled the order. */
export function OrderCard({ order }: { order: Shop['orders'][number] }): ReactElement {
  const { t } = useTranslation();
  const reference = printedReference(order.reference);
  const instructions = inLanguage(order.instructions, currentLanguage());
  if (order.reason !== null) {
    return <Notice title={t('orders.cancelled', { reference })} message={order.reason} />;
  }

  async function copy(): Promise<void> {
    if (await setStringAsync(order.reference)) toast.success(t('orders.copied'));
  }

  return (
    <Card testID="order">
      <Column>
        <Row wrap justify="space-between">
          <Text variant="section">{t('common.credits', { count: order.credits })}</Text>
          <Pill tone="waiting" label={t('orders.waiting')} />
        </Row>
        <Labelled label={t('orders.amount')}>
          <Text selectable variant="headline">
            {formatMoney(order)}
          </Text>
        </Labelled>
        <Row justify="space-between">
          <Labelled label={t('orders.reference')}>
            <Text selectable variant="headline" color="accent">
              {reference}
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
      </Column>
    </Card>
  );
}
