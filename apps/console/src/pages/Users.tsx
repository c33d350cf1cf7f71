import { MAX_USER_QUERY, operatorApi } from '@railside/domain/operator';
import { useState, type ReactElement } from 'react';
import { request } from '../api/client.ts';
import { usePages } from '../api/queries.ts';
import { LoadedPages } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { PersonLink } from '../components/PersonLink.tsx';
import { Table } from '../components/Table.tsx';
import { fieldText, formatInstant, roleName } from '../format.ts';

export function Users(): ReactElement {
  const [q, setQ] = useState('');
  const query = usePages(['users', q], (cursor) =>
    request(operatorApi.findUsers, { query: { q, cursor } }),
  );

  return (
    <Page title="Users">
      <form
        role="search"
        className="row search"
        onSubmit={(event) => {
          event.preventDefault();
          setQ(fieldText(new FormData(event.currentTarget), 'q'));
        }}
      >
        <label>
          Start of an email or name
          <input name="q" type="search" maxLength={MAX_USER_QUERY} />
        </label>
        <button className="primary">Find</button>
      </form>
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
