import { isRefused } from '@railside/client/api';
import { DAY, SECOND, type Topic } from '@railside/domain/core';
import { focusManager, onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { network } from '../device/system/network';
import { sessions } from './client';

onlineManager.setEventListener((setOnline) =>
  network.subscribe(() => setOnline(network.isOnline())),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export const queryClient = new QueryClient({
  defaultOptions: {
    // 'always' makes a request fail with "You're offline" at once, where the default would hang.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 15 * SECOND,
      gcTime: DAY,
      retry: (failures, error) => failures < 1 && !isRefused(error) && network.isOnline(),
    },
    mutations: { networkMode: 'always' },
  },
});

// One account never sees another's answers on a shared phone.
let cachedFor: string | undefined;
sessions.subscribe(() => {
  const userId = sessions.current()?.user.id;
  if (cachedFor && cachedFor !== userId) queryClient.clear();
  cachedFor = userId;
});

/** Refetches the queries whose keys start this way. */
export async function refetchFrom(queryKey: QueryKey): Promise<void> {
  // A first fetch still in flight would otherwise be left to bring an answer from before the change.
  await queryClient.cancelQueries({
    queryKey,
    type: 'active',
    // A static query is never fetched again, so its only fetch must finish.
    predicate: (query) => query.state.data === undefined && !query.isStatic(),
  });
  await queryClient.invalidateQueries({ queryKey });
}

/** Where else a kind of data shows: the lists of students sum it up, and a thread has cards of it. */
const ALSO_SHOWN_IN: Partial<Record<Topic, Topic[]>> = {
  lessons: ['students', 'messages'],
  critiques: ['students', 'messages'],
  threads: ['students'],
  providers: ['students'],
};

/** Refetches whatever is on screen of these kinds of data, and marks the rest as stale. */
export async function invalidate(...topics: Topic[]): Promise<void> {
  const changed = new Set(topics.flatMap((topic) => [topic, ...(ALSO_SHOWN_IN[topic] ?? [])]));
  await Promise.all([...changed].map((topic) => refetchFrom([topic])));
}
