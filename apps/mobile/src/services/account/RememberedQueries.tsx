import { DAY } from '@railside/domain/core';
import {
  dehydrate,
  hydrate,
  IsRestoringProvider,
  type DehydratedState,
  type Query,
} from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { queryClient, REMEMBERED_QUERIES } from '../../api/queryClient';
import type { KeyValueStore } from '../../lib/keyValueStore';
import { useAccountStorage } from '../../context/session';

const KEEP_MS = 30 * DAY;

/** What is worth seeing with no signal. Signed links and emergency details are never written down. */
const PATHS: unknown[] = [
  '/wallet',
  '/earnings',
  '/me/provider',
  '/lessons',
  '/lessons/:id',
  '/critiques',
  '/critiques/:id',
  '/notifications',
];

function isRemembered({ queryKey, state }: Pick<Query, 'queryKey' | 'state'>): boolean {
  return PATHS.includes(queryKey[1]) && state.dataUpdatedAt > Date.now() - KEEP_MS;
}

function save(store: KeyValueStore): Promise<void> {
  const saved = dehydrate(queryClient, { shouldDehydrateQuery: isRemembered });
  // An answer outlasts a failed refetch, but the failure is not kept.
  for (const query of saved.queries)
    query.state = { ...query.state, status: 'success', error: null };
  return store.set(REMEMBERED_QUERIES, JSON.stringify(saved));
}

async function restore(store: KeyValueStore, wanted: AbortSignal): Promise<void> {
  const saved = await store.get(REMEMBERED_QUERIES);
  if (saved !== null && !wanted.aborted) hydrate(queryClient, JSON.parse(saved) as DehydratedState);
}

/**
 * Lets a cold start with no signal still show the next lesson, critiques and the balance. These are
 * only copies, so storage that fails costs nothing but that.
 */
export function RememberedQueries({ children }: PropsWithChildren): ReactElement {
  const store = useAccountStorage();
  const [restoring, setRestoring] = useState(true);

  useEffect(() => {
    const mounted = new AbortController();
    void Promise.allSettled([restore(store, mounted.signal)]).then(() => setRestoring(false));
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      const answered = event.type === 'updated' && event.action.type === 'success';
      if (answered && isRemembered(event.query)) void Promise.allSettled([save(store)]);
    });
    return () => {
      mounted.abort();
      unsubscribe();
    };
  }, [store]);

  return <IsRestoringProvider value={restoring}>{children}</IsRestoringProvider>;
}
