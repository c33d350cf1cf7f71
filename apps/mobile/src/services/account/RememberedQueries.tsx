import { DAY } from '@railside/domain/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { sessions } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { accountStorage, useUser } from '../../context/session';
import { REMEMBERED_QUERIES } from '../../lib/account/copies';

/** Raise this when a remembered answer changes shape. Answers of another shape are discarded. */
const SHAPE = '2';
const KEEP_MS = 30 * DAY;

/** What is worth seeing with no signal. Signed links and emergency details are never written down. */
const PATHS: unknown[] = [
  '/wallet',
  '/earnings',
  '/me/provider',
  '/lessons',
  '/lessons/:id',
  '/lesson-series',
  '/lesson-series/:id',
  '/critiques',
  '/critiques/:id',
  '/notifications',
  '/lessons/:id/last-wrap-up',
  '/me/coaches',
  '/me/students',
  '/me/students/:userId',
  '/me/students/:userId/notes',
  '/threads',
  '/threads/unread',
  '/threads/:userId',
];

function isRemembered({ queryKey, state }: Pick<Query, 'queryKey' | 'state'>): boolean {
  return PATHS.includes(queryKey[1]) && state.dataUpdatedAt > Date.now() - KEEP_MS;
}

/** An answer outlasts a failed refetch, but the failure is not kept. */
function withoutFailures(saved: PersistedClient): string {
  const queries = saved.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...saved, clientState: { queries, mutations: [] } });
}

function persisterOf(userId: string): Persister {
  const store = accountStorage(userId);
  // All accounts share one query client, and a read or write may land after its account has left.
  const signedIn = (): boolean => sessions.current()?.user.id === userId;
  return createAsyncStoragePersister({
    key: REMEMBERED_QUERIES,
    serialize: withoutFailures,
    // The app may be closed at any moment. Changes made during a write still share the next one.
    throttleTime: 0,
    storage: {
      getItem: (key) => store.get(key).then((saved) => (signedIn() ? saved : null)),
      setItem: (key, saved) => (signedIn() ? store.set(key, saved) : undefined),
      removeItem: store.remove,
    },
  });
}

/**
 * Lets a cold start with no signal still show the next lesson, critiques and the balance. These are
 * only copies, so storage that fails costs nothing but that.
 */
export function RememberedQueries({ children }: PropsWithChildren): ReactElement {
  const { id } = useUser();
  const persister = useMemo(() => persisterOf(id), [id]);
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        buster: SHAPE,
        maxAge: KEEP_MS,
        dehydrateOptions: { shouldDehydrateQuery: isRemembered },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
