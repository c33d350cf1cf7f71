import { DAY } from '@railside/domain/core';
import {
  PersistQueryClientProvider,
  type PersistedClient,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { queryClient } from '../api/queryClient';
import type { KeyValueStore } from '../lib/keyValueStore';
import { useAccountStorage } from './session';

const KEY = 'queries';

/** Change this when a remembered answer changes shape: answers saved under another are dropped. */
const FORMAT = '1';

/** What is worth seeing with no signal. Signed links and emergency details are never written down. */
const REMEMBERED: unknown[] = [
  '/wallet',
  '/earnings',
  '/lessons',
  '/lessons/:id',
  '/critiques',
  '/critiques/:id',
  '/notifications',
];

function optionsFor(store: KeyValueStore): PersistQueryClientProviderProps['persistOptions'] {
  let written: string | undefined;
  return {
    buster: FORMAT,
    maxAge: 30 * DAY,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        REMEMBERED.includes(queryKey[1]) && state.data !== undefined,
    },
    persister: {
      async persistClient(client) {
        const { queries } = client.clientState;
        const contents = queries
          .map(({ queryHash, state }) => queryHash + state.dataUpdatedAt)
          .join();
        if (contents === written) return;
        written = contents;
        // An answer is kept through a failed refetch, but the failure is not.
        for (const query of queries)
          query.state = { ...query.state, status: 'success', error: null };
        await (queries.length > 0 ? store.set(KEY, JSON.stringify(client)) : store.remove(KEY));
      },
      async restoreClient() {
        const saved = await store.get(KEY);
        return saved === null ? undefined : (JSON.parse(saved) as PersistedClient);
      },
      removeClient: () => store.remove(KEY),
    },
  };
}

/** Lets a cold start with no signal still show the next lesson, critiques and the balance. */
export function RememberedQueries({ children }: PropsWithChildren): ReactElement {
  const store = useAccountStorage();
  const options = useMemo(() => optionsFor(store), [store]);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={options}>
      {children}
    </PersistQueryClientProvider>
  );
}
