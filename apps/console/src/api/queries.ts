import { isOffline } from '@railside/client/api';
import type { Page, Route, RouteInput, RouteResponse } from '@railside/domain/core';
import {
  MutationCache,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { call, sessions } from './client.ts';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && isOffline(error),
    },
    mutations: { networkMode: 'always' },
  },
  // One action can change several pages, and a refusal often means that another operator acted.
  mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
});

sessions.subscribe(() => {
  if (!sessions.current()) queryClient.removeQueries();
});

export function useRoute<R extends Route>(
  route: R,
  input: RouteInput<R>,
): UseQueryResult<RouteResponse<R>> {
  return useQuery({ queryKey: [route.path, input], queryFn: () => call(route, input) });
}

export function usePages<T>(
  queryKey: unknown[],
  load: (cursor: string | undefined) => Promise<Page<T>>,
): UseInfiniteQueryResult<T[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => load(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
