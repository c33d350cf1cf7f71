import { operatorApi, type DeadJobs } from '@railside/domain/operator';
import type { ReactElement } from 'react';
import { Action } from '../../components/Action.tsx';
import { Table } from '../../components/Table.tsx';
import { formatCount } from '../../format.ts';

export function FailedJobs({ kinds }: { kinds: DeadJobs[] }): ReactElement {
  return (
    <Table
      label="Failed jobs"
      rows={kinds}
      rowKey={({ kind }) => kind}
      columns={{
        Job: ({ kind }) => kind,
        Failed: ({ jobs }) => formatCount(jobs),
        Error: ({ error }) => error,
        Action: ({ kind }) => (
          <Action
            label="Run again"
            title={`Run ${kind} again?`}
            effect="The server gave up on this work after many tries. Mend the cause first, or it will fail again."
            perform={({ send }) => send(operatorApi.retryJobs, { body: { kind } })}
          />
        ),
      }}
    />
  );
}
