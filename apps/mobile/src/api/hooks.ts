import { repeatSafely, type AnyInput, type RequestArguments } from '@railside/client/api';
import type { Page, Route, RouteInput, RouteResponse, Topic } from '@railside/domain/core';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type keepPreviousData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { newId } from '../device/system/ids';
import { network } from '../device/system/network';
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

type PagedOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  Item[],
  QueryKey,
  string | null
>;

export function pagedQueryOptions<R extends Route>(
  topic: Topic,
  route: R,
  input: RouteInput<R>,
): PagedOptions<ItemOf<R>> {
  const given = input as AnyInput;
  return {
    queryKey: [topic, route.path, given, 'pages'],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = { ...given.query, cursor: cursor ?? undefined };
      return (await call(route, { ...given, query }, { signal })) as Page<ItemOf<R>>;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
  };
}

export function usePagedQuery<R extends Route>(
  topic: Topic,
  route: R,
  input: RouteInput<R>,
  options?: { enabled?: boolean; gcTime?: number; placeholderData?: typeof keepPreviousData },
): PagedQuery<ItemOf<R>> {
  return useInfiniteQuery({ ...pagedQueryOptions(topic, route, input), ...options });
}

/** Loads one page after another, to the list's end. */
export function useEveryPage<Item>(query: PagedQuery<Item>): PagedQuery<Item> {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

export type Action<R extends Route> = UseMutationResult<RouteResponse<R>, Error, RouteInput<R>>;

interface ActionOptions<R extends Route> {
  invalidates?: Topic[];
  onSuccess?: (answer: RouteResponse<R>, input: RouteInput<R>) => unknown;
  onError?: (error: Error) => void;
}

/** A route that changes something. Trying again after a lost answer never charges twice. */
export function useAction<R extends Route>(route: R, options: ActionOptions<R> = {}): Action<R> {
  const [send] = useState(() => repeatSafely(call, newId));
  return useMutation({
    mutationFn: (input: RouteInput<R>) => send(route, input as AnyInput),
    onSuccess: options.onSuccess,
    onError: options.onError,
    // A refusal often means that the screen was out of date, so it refetches too.
    onSettled: () => void invalidate(...(options.invalidates ?? [])),
  });
}

export function useOnline(): boolean {
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
