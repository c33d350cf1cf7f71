import { operatorApi } from '@railside/domain/operator';
import { useState, type ReactElement } from 'react';
import { request } from '../api/client.ts';
import { usePages } from '../api/queries.ts';
import { LoadedPages } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { PersonLink } from '../components/PersonLink.tsx';
import { Search } from '../components/Search.tsx';
import { Table } from '../components/Table.tsx';
import { formatInstant, roleName } from '../format.ts';

export function Users(): ReactElement {
  const [q, setQ] = useState('');
  const query = usePages(['users', q], (cursor) =>
    request(operatorApi.findUsers, { query: { q, cursor } }),
  );

  return (
    <Page title="Users">
      <Search label="Start of an email or name" onSearch={setQ} />
      <LoadedPages query={query} empty="Nobody matches. Try fewer letters.">
        {(users) => (
          <Table
            label="Users"
            rows={users}
            rowKey={({ id }) => id}
            columns={{
              Name: (user) => <PersonLink person={user} />,
              Email: ({ email }) => email,
              Role: ({ role }) => roleName(role),
              Joined: ({ createdAt }) => formatInstant(createdAt),
            }}
          />
        )}
      </LoadedPages>
    </Page>
  );
}
