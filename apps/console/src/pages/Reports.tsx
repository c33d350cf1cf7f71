import { operatorApi } from '@railside/domain/operator';
import { useState, type ReactElement } from 'react';
import { Link } from 'wouter';
import { request } from '../api/client.ts';
import { usePages } from '../api/queries.ts';
import { LoadedPages } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { PersonLink } from '../components/PersonLink.tsx';
import { Segments } from '../components/Segments.tsx';
import { Status } from '../components/Status.tsx';
import { Table } from '../components/Table.tsx';
import { formatInstant, humanize } from '../format.ts';

const STATES = ['open', 'closed'] as const;

export function Reports(): ReactElement {
  const [state, setState] = useState<(typeof STATES)[number]>('open');
  const query = usePages(['reports', state], (cursor) =>
    request(operatorApi.reports, { query: { state, cursor } }),
  );

  return (
    <Page
      title="Reports"
      tools={<Segments label="State" options={STATES} value={state} onChange={setState} />}
    >
      <LoadedPages query={query} empty={`No ${state} reports.`}>
        {(reports) => (
          <Table
            label="Reports"
            rows={reports}
            rowKey={({ id }) => id}
            columns={{
              Report: ({ id, kind }) => <Link href={`/reports/${id}`}>{humanize(kind)}</Link>,
              From: ({ reporter }) => <PersonLink person={reporter} />,
              About: ({ subject }) => <PersonLink person={subject} />,
              Reason: ({ reason }) => <span className="clamp">{reason}</span>,
              Filed: ({ createdAt }) => formatInstant(createdAt),
              Status: ({ status }) => <Status status={status} />,
            }}
          />
        )}
      </LoadedPages>
    </Page>
  );
}
