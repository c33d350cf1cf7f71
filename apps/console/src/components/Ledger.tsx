import { operatorApi, type AccountEntry } from '@railside/domain/operator';
import type { LedgerRefKind, LedgerType } from '@railside/domain/wallet';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'wouter';
import { request } from '../api/client.ts';
import { usePages } from '../api/queries.ts';
import { formatInstant } from '../format.ts';
import { LoadedPages } from './Loaded.tsx';
import { PersonLink } from './PersonLink.tsx';
import { Table } from './Table.tsx';

const ENTRY_NAMES: Record<LedgerType, string> = {
  topup: 'Added',
  hold: 'Held',
  release: 'Released',
  capture: 'Charged',
  earning: 'Earned',
  refund: 'Refunded',
  reversal: 'Earning reversed',
  payout: 'Paid out',
  payout_returned: 'Payout returned',
};

const PURPOSES: Record<LedgerRefKind, string> = {
  receipt: 'Purchase',
  order: 'Order',
  grant: 'Grant',
  critique: 'Critique requested',
  lesson: 'Lesson of',
  payout: 'Weekly payout',
};

function purpose({ refKind, refId, item }: AccountEntry): ReactNode {
  if (refKind === 'order') return <Link href={`/orders/${refId}`}>{PURPOSES.order}</Link>;
  if (!item) return PURPOSES[refKind];
  return (
    <Link href={`/${refKind}s/${refId}`}>
      {PURPOSES[refKind]} {formatInstant(item.at)}
    </Link>
  );
}

export function Ledger({ userId }: { userId: string }): ReactElement {
  const query = usePages(['ledger', userId], (cursor) =>
    request(operatorApi.ledger, { params: { id: userId }, query: { cursor } }),
  );
  return (
    <LoadedPages query={query} empty="No credits have moved yet.">
      {(entries) => (
        <>
          {entries.some(({ refundable }) => refundable) && (
            <p className="quiet">To refund a charge, open its critique or lesson.</p>
          )}
          <Table
            label="Ledger"
            rows={entries}
            rowKey={({ id }) => id}
            columns={{
              When: ({ createdAt }) => formatInstant(createdAt),
              Entry: ({ type }) => ENTRY_NAMES[type],
              For: purpose,
              With: ({ item }) => item && <PersonLink person={item.other} />,
              Credits: ({ credits }) => credits,
            }}
          />
        </>
      )}
    </LoadedPages>
  );
}
