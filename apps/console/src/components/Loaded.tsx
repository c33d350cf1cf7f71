import { isRefused } from '@railside/client/api';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Problem } from './Problem.tsx';

interface LoadedProps<T> {
  query: { data: T | undefined; error: Error | null; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

export function Loaded<T>({ query, children }: LoadedProps<T>): ReactElement {
  return (
    <>
      {query.error && (
        <div className="card row spread">
          <Problem error={query.error} attempt="load" />
          {!isRefused(query.error) && <button onClick={() => query.refetch()}>Retry</button>}
        </div>
      )}
      {query.data !== undefined && children(query.data)}
      {query.data === undefined && !query.error && (
        <p role="status" className="empty">
          Loading…
        </p>
      )}
    </>
  );
}

interface LoadedPagesProps<T> {
  query: UseInfiniteQueryResult<T[]>;
  empty: string;
  children: (items: T[]) => ReactNode;
}

export function LoadedPages<T>({ query, empty, children }: LoadedPagesProps<T>): ReactElement {
  return (
    <Loaded query={query}>
      {(items) => (
        <>
          {items.length === 0 ? <p className="empty">{empty}</p> : children(items)}
          {query.hasNextPage && (
            <button onClick={() => void query.fetchNextPage({ cancelRefetch: false })}>
              Show more
            </button>
          )}
        </>
      )}
    </Loaded>
  );
}
