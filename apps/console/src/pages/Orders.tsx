import { operatorApi } from '@railside/domain/operator';
import { ORDER_STATUSES, printedReference, type OrderStatus } from '@railside/domain/orders';
import { moneyText } from '@railside/domain/payouts';
import { useState, type ReactElement } from 'react';
import { Link } from 'wouter';
import { request } from '../api/client.ts';
import { usePages, useRoute } from '../api/queries.ts';
import { LoadedPages } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { PersonLink } from '../components/PersonLink.tsx';
import { Search } from '../components/Search.tsx';
import { Segments } from '../components/Segments.tsx';
import { Status } from '../components/Status.tsx';
import { Table } from '../components/Table.tsx';
import { formatInstant } from '../format.ts';

export function Orders(): ReactElement {
  const [status, setStatus] = useState<OrderStatus>('waiting');
  const [q, setQ] = useState('');
  const unpriced = useRoute(operatorApi.priceList, {}).data?.prices.length === 0;
  const query = usePages(['orders', status, q], (cursor) =>
    request(operatorApi.orders, { query: { status, q, cursor } }),
  );
  const empty = q
    ? `No ${status} order matches. Try a few digits of the reference, or the rider's name.`
    : `No ${status} orders.`;

  return (
    <Page
      title="Orders"
      tools={
        <Segments label="Status" options={ORDER_STATUSES} value={status} onChange={setStatus} />
      }
    >
      {unpriced && (
        <p className="card">
          Riders can order credits once you <Link href="/settings/prices">set pack prices</Link>.
        </p>
      )}
      <Search label="Reference, statement line, name or email" onSearch={setQ} />
      <LoadedPages query={query} empty={empty}>
        {(orders) => (
          <Table
            label="Orders"
            rows={orders}
            rowKey={({ id }) => id}
            columns={{
              Reference: ({ id, reference }) => (
                <Link href={`/orders/${id}`}>{printedReference(reference)}</Link>
              ),
              Rider: ({ rider }) => <PersonLink person={rider} />,
              Amount: moneyText,
              Credits: ({ credits }) => credits,
              Placed: ({ createdAt }) => formatInstant(createdAt),
              Status: (order) => <Status status={order.status} />,
            }}
          />
        )}
      </LoadedPages>
    </Page>
  );
}
