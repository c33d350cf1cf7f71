import { calendarDateSchema } from '@railside/domain/core';
import { operatorApi } from '@railside/domain/operator';
import { moneyText, type PayeePayout } from '@railside/domain/payouts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { download, request } from '../api/client.ts';
import { usePages } from '../api/queries.ts';
import { Action } from '../components/Action.tsx';
import { LoadedPages } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { PersonLink } from '../components/PersonLink.tsx';
import { Problem } from '../components/Problem.tsx';
import { Status } from '../components/Status.tsx';
import { Table } from '../components/Table.tsx';
import { formatInstant, formatWeek } from '../format.ts';

const OUTCOMES = [
  { status: 'sent', effect: 'Confirm that the money has left your account. This is final.' },
  { status: 'failed', effect: "The credits go back into the provider's earnings. This is final." },
] as const;

function PayTo({
  payout: { status, payTo, payToChangedAt },
}: {
  payout: PayeePayout;
}): ReactElement {
  return (
    <>
      <p>{payTo ?? (status === 'pending' && 'They have not said')}</p>
      {payToChangedAt && <small className="quiet">Set {formatInstant(payToChangedAt)}</small>}
    </>
  );
}

function Outcome({ payout }: { payout: PayeePayout }): ReactElement {
  if (payout.status !== 'pending') return <Status status={payout.status} />;
  return (
    <div className="row">
      {OUTCOMES.map(({ status, effect }) => (
        <Action
          key={status}
          label={`Mark ${status}`}
          title={`Mark ${moneyText(payout)} to ${payout.displayName} as ${status}?`}
          effect={effect}
          perform={({ send }) =>
            send(operatorApi.settlePayout, { params: { id: payout.id }, body: { status } })
          }
        />
      ))}
    </div>
  );
}

export function PayoutBatchPage({ week }: { week: string }): ReactElement {
  const params = { week };
  const query = usePages(['payouts', week], (cursor) =>
    request(operatorApi.payouts, { params, query: { cursor } }),
  );
  const csv = useMutation({
    mutationFn: () => download(operatorApi.exportBatch, { params }, `payouts-${week}.csv`),
  });

  return (
    <Page
      title={calendarDateSchema.safeParse(week).success ? formatWeek(week) : 'Payouts'}
      tools={
        <button aria-disabled={csv.isPending} onClick={() => csv.isPending || csv.mutate()}>
          Export CSV
        </button>
      }
    >
      <Problem error={csv.error} attempt="load" />
      <LoadedPages query={query} empty="There is no batch for this week.">
        {(payouts) => (
          <Table
            label="Payouts"
            rows={payouts}
            rowKey={({ id }) => id}
            columns={{
              Provider: ({ providerId, displayName, email }) => (
                <>
                  <PersonLink person={{ id: providerId, displayName }} />
                  <p className="quiet">{email}</p>
                </>
              ),
              'Pay to': (payout) => <PayTo payout={payout} />,
              Credits: ({ credits }) => credits,
              Amount: moneyText,
              Status: (payout) => <Outcome payout={payout} />,
            }}
          />
        )}
      </LoadedPages>
    </Page>
  );
}
