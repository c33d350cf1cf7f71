import type { Page, Route, RouteInput, RouteResponse, Topic } from '@railside/domain/core';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import { newId } from '../device/ids';
import { network } from '../device/network';
import type { AnyInput, RequestArguments } from '../lib/apiClient';
import { call } from './client';
import { invalidate } from './queryClient';

type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** A route's answer, kept under `[topic, path, input]` and refetched when the topic changes. */
export function useRouteQuery<R extends Route>(
  topic: Topic,
  route: R,
  ...[input, options]: RequestArguments<R, QueryOptions<RouteResponse<R>>>
): UseQueryResult<RouteResponse<R>> {
  return useQuery({
    queryKey: [topic, route.path, input ?? {}],
    queryFn: ({ signal }) => call(route, input as AnyInput | undefined, { signal }),
    ...options,
  });
}

/** `data` is the items of every page so far. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type ItemOf<R extends Route> = RouteResponse<R> extends Page<infer Item> ? Item : never;

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<R extends Route>(
  topic: Topic,
  route: R,
  input: RouteInput<R>,
  options?: { enabled?: boolean },
): PagedQuery<ItemOf<R>> {
  const given = input as AnyInput;
  return useInfiniteQuery({
    queryKey: [topic, route.path, given, 'pages'],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = { ...given.query, cursor: cursor ?? undefined };
      return (await call(route, { ...given, query }, { signal })) as Page<ItemOf<R>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    ...options,
  });
}

export type Action<R extends Route> = UseMutationResult<RouteResponse<R>, Error, RouteInput<R>>;

interface ActionOptions<R extends Route> {
  invalidates?: Topic[];
  onSuccess?: (answer: RouteResponse<R>, input: RouteInput<R>) => unknown;
  onError?: (error: Error) => void;
}

/**
 * A route that changes something. Sending the same input again after a lost answer repeats the
 * same `Idempotency-Key`, so a rider on one bar of signal is never charged twice.
 */
export function useAction<R extends Route>(route: R, options: ActionOptions<R> = {}): Action<R> {
  const unanswered = useRef(new Map<string, string>());
  return useMutation({
    async mutationFn(input: RouteInput<R>) {
      const attempt = JSON.stringify(input);
      const idempotencyKey = route.idempotent && (unanswered.current.get(attempt) ?? newId());
      if (idempotencyKey) unanswered.current.set(attempt, idempotencyKey);
      const answer = await call(route, input as AnyInput, { idempotencyKey });
      // Only success retires a key. A refusal leaves it unused, and says nothing of an earlier try.
      unanswered.current.delete(attempt);
      return answer;
    },
    onSuccess: options.onSuccess,
    onError: options.onError,
    // A refusal often means that the screen was out of date, so it refetches too.
    onSettled: () => void invalidate(...(options.invalidates ?? [])),
  });
}

export function useOnline(): boolean {
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
