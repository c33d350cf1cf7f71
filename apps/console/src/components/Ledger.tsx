import { operatorApi, type AccountEntry } from '@railside/domain/operator';
import type { ReactElement } from 'react';
import { call } from '../api/client.ts';
import { usePages } from '../api/queries.ts';
import { formatInstant, humanize } from '../format.ts';
import { Action } from './Action.tsx';
import { LoadedPages } from './Loaded.tsx';
import { Table } from './Table.tsx';

function RefundCharge({ entry }: { entry: AccountEntry }): ReactElement | null {
  const { refKind: kind, refId: itemId } = entry;
  if (!entry.refundable || (kind !== 'critique' && kind !== 'lesson')) return null;
  return (
    <Action
      label="Refund"
      title={`Refund ${entry.credits} credits for this ${kind}?`}
      effect="The provider's earning is reversed, even if it has been paid out."
      noteLabel="Reason, which the rider may read"
      perform={({ note, key }) => call(operatorApi.refund, { body: { kind, itemId, note } }, key)}
    />
  );
}

export function Ledger({ userId }: { userId: string }): ReactElement {
  const query = usePages(['ledger', userId], (cursor) =>
    call(operatorApi.ledger, { params: { id: userId }, query: { cursor } }),
  );
  return (
    <LoadedPages query={query} empty="No credits have moved yet.">
      {(entries) => (
        <Table
          label="Ledger"
          rows={entries}
          rowKey={({ id }) => id}
          columns={{
            When: ({ createdAt }) => formatInstant(createdAt),
            Entry: ({ type }) => humanize(type),
            For: ({ refKind }) => humanize(refKind),
            Credits: ({ credits }) => credits,
            Action: (entry) => <RefundCharge entry={entry} />,
          }}
        />
      )}
    </LoadedPages>
  );
}
