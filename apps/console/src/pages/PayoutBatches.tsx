import { operatorApi } from '@railside/domain/operator';
import { MIN_PAYOUT_CREDITS } from '@railside/domain/payouts';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'wouter';
import { request } from '../api/client.ts';
import { usePages } from '../api/queries.ts';
import { Action } from '../components/Action.tsx';
import { LoadedPages } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { Table } from '../components/Table.tsx';
import { formatWeek } from '../format.ts';

export function PayoutBatches(): ReactElement {
  const [, navigate] = useLocation();
  const query = usePages(['batches'], (cursor) =>
    request(operatorApi.batches, { query: { cursor } }),
  );

  return (
    <Page
      title="Payouts"
      tools={
        <Action
          label="Run batch"
          tone="primary"
          title="Run this week's batch?"
          effect={`It lists a payout for each provider who is owed ${MIN_PAYOUT_CREDITS} credits or more, leaving out reported items, and tells them that it is on its way. If this week's batch has been run, it opens that one.`}
          perform={async ({ send }) => {
            const { week } = await send(operatorApi.runBatch, {});
            navigate(`/payouts/${week}`);
          }}
        />
      }
    >
      <LoadedPages query={query} empty="No batches yet. Run one each week.">
        {(batches) => (
          <Table
            label="Batches"
            rows={batches}
            rowKey={({ week }) => week}
            columns={{
              Batch: ({ week }) => <Link href={`/payouts/${week}`}>{formatWeek(week)}</Link>,
              Payouts: ({ payouts }) => payouts,
              Credits: ({ credits }) => credits,
              'Still to send': ({ pending }) => pending,
            }}
          />
        )}
      </LoadedPages>
    </Page>
  );
}
