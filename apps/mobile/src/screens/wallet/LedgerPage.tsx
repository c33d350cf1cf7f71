import type { PropsWithChildren, ReactElement } from 'react';
import { invalidate } from '../../api/queryClient';
import { useLedger } from '../../api/wallet';
import { EmptyState, PagedList, PageTitle, Screen, Section } from '../../components';
import { LedgerRow } from './parts';

interface Props extends PropsWithChildren {
  title: string;
  history: { title: string; empty: string; emptyHint: string };
}

/** A tab of totals over the user's ledger entries. */
export function LedgerPage({ title, history, children }: Props): ReactElement {
  return (
    <Screen scroll={false}>
      <PagedList
        ruled
        query={useLedger()}
        keyOf={({ id }) => String(id)}
        renderItem={(line) => <LedgerRow line={line} />}
        onRefresh={() => invalidate('wallet')}
        empty={
          <EmptyState
            compact
            icon="receipt-outline"
            title={history.empty}
            message={history.emptyHint}
          />
        }
        header={
          <>
            <PageTitle title={title} />
            {children}
            <Section title={history.title} />
          </>
        }
      />
    </Screen>
  );
}
