import { KIB, MINUTE, SECOND } from '@railside/domain/core';
import {
  critiquesApi,
  isOpenCritique,
  type Critique,
  type CritiqueDetail,
  type CritiqueFilter,
  type DeliveredNarration,
} from '@railside/domain/critiques';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DeliveryLine } from '../lib/narration/courier';
import { hasCode, request } from './client';
import { useAction, usePagedQuery, useRouteQuery, type Action, type PagedQuery } from './hooks';
import { queryClient } from './queryClient';

const VIDEO_POLL = 3 * SECOND;
/** An upload slower than this has stalled, and is better begun again. */
const SLOWEST_BYTES_PER_MS = (2 * KIB) / SECOND;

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

function showCritique(critique: CritiqueDetail): void {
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

export function deliveryLine(id: string): DeliveryLine {
  return {
    async heldSegments() {
      const { items } = await request(critiquesApi.voice, { params: { id } });
      return items.map((segment) => segment.id);
    },
    async putSegment(segmentId, file) {
      const timeout = MINUTE + Math.round(file.byteLength / SLOWEST_BYTES_PER_MS);
      try {
        await request(critiquesApi.putVoice, { params: { id, segmentId } }, { file, timeout });
        return true;
      } catch (error) {
        if (hasCode(error, 'voice_unreadable')) return false;
        throw error;
      }
    },
    deleteSegment: (segmentId) => request(critiquesApi.deleteVoice, { params: { id, segmentId } }),
    async deliver(body) {
      const options = { timeout: 5 * MINUTE };
      showCritique(await request(critiquesApi.deliver, { params: { id }, body }, options));
    },
  };
}
