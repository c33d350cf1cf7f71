import { operatorApi } from '@railside/domain/operator';
import type { ReactElement } from 'react';
import { request } from '../api/client.ts';
import { usePages } from '../api/queries.ts';
import { LoadedPages } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { PersonLink } from '../components/PersonLink.tsx';
import { Table } from '../components/Table.tsx';
import { formatInstant, humanize } from '../format.ts';

export function ActionLog(): ReactElement {
  const query = usePages(['actions'], (cursor) =>
    request(operatorApi.actions, { query: { cursor } }),
  );
  return (
    <Page title="Log">
      <LoadedPages query={query} empty="Every operator action will be listed here.">
        {(actions) => (
          <Table
            label="Operator actions"
            rows={actions}
            rowKey={({ id }) => id}
            columns={{
              When: ({ createdAt }) => formatInstant(createdAt),
              Operator: ({ operator }) => operator.displayName,
              Action: ({ action }) => humanize(action),
              Person: ({ subject }) => subject && <PersonLink person={subject} />,
              Credits: ({ credits }) => credits,
              Note: ({ note }) => note,
            }}
          />
        )}
      </LoadedPages>
    </Page>
  );
}
