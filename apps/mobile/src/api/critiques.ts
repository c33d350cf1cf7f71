import { MINUTE, SECOND } from '@railside/domain/core';
import {
  critiquesApi,
  isOpenCritique,
  type Critique,
  type CritiqueDetail,
  type CritiqueFilter,
  type DeliveredNarration,
} from '@railside/domain/critiques';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from './client';
import { useAction, usePagedQuery, useRouteQuery, type Action, type PagedQuery } from './hooks';
import { queryClient } from './queryClient';

const VIDEO_POLL = 3 * SECOND;

export function useCritiques(query: CritiqueFilter = {}): PagedQuery<Critique> {
  return usePagedQuery('critiques', critiquesApi.list, { query });
}

/** The request that a provider has open for a ride, as far as the server has said. */
export function useOpenCritique(
  rideId: string | undefined,
  providerId: string,
): Critique | undefined {
  const query = { rideId, state: 'open' } as const;
  const open = usePagedQuery('critiques', critiquesApi.list, { query }, { enabled: !!rideId });
  return open.data?.find((critique) => critique.providerId === providerId);
}

export function useQueue(): PagedQuery<Critique> {
  return usePagedQuery('critiques', critiquesApi.queue, { query: {} });
}

export function useCritique(id: string): UseQueryResult<CritiqueDetail> {
  return useRouteQuery(
    'critiques',
    critiquesApi.get,
    { params: { id } },
    {
      // Only a ride's owner is told when its video is ready.
      refetchInterval: ({ state: { data } }) =>
        data && isOpenCritique(data.status) && !data.video ? VIDEO_POLL : false,
    },
  );
}

/** A narration never changes, so it is kept apart from the topic that refetches critiques. */
export function useNarration(id: string): UseQueryResult<DeliveredNarration> {
  return useQuery({
    queryKey: ['narration', id],
    queryFn: ({ signal }) => request(critiquesApi.narration, { params: { id } }, { signal }),
    staleTime: 'static',
    gcTime: 10 * MINUTE,
  });
}

export function showCritique(critique: CritiqueDetail): void {
  const key = ['critiques', critiquesApi.get.path, { params: { id: critique.id } }];
  queryClient.setQueryData(key, critique);
}

type Move = (typeof critiquesApi)[
  'request' | 'accept' | 'decline' | 'withdraw' | 'handBack' | 'open'];

/** The answer is shown at once, without waiting for the refetch. */
export function useCritiqueAction<R extends Move>(
  route: R,
  onDone?: (critique: CritiqueDetail) => void,
): Action<R> {
  return useAction(route, {
    invalidates: ['critiques', 'wallet', 'providers'],
    onSuccess(answer) {
      const critique = answer as CritiqueDetail;
      showCritique(critique);
      onDone?.(critique);
    },
  });
}
