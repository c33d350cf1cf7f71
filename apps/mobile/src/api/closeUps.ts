import { SECOND } from '@railside/domain/core';
import { followApi, type CloseUp } from '@railside/domain/media';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from './client';
import { useAction, type Action } from './hooks';
import { queryClient } from './queryClient';

/** Only a ride's owner is told when its close-up is ready. */
const PENDING_POLL = 3 * SECOND;

/**
 * Asking starts the work on a ride that has had none, so this waits until it is `wanted`. It asks
 * again when `known`, which is the state as last heard from elsewhere, changes.
 */
export function useCloseUpQuery(
  rideId: string,
  known: string,
  wanted: boolean,
): UseQueryResult<CloseUp> {
  return useQuery({
    queryKey: ['close-up', rideId, known],
    queryFn: ({ signal }) =>
      request(followApi.closeUp, { params: { id: rideId }, query: { views: 'false' } }, { signal }),
    enabled: wanted,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data?.state === 'pending' ? PENDING_POLL : false),
  });
}

export function useChooseHorse(onDone: () => void): Action<typeof followApi.choose> {
  return useAction(followApi.choose, {
    onSuccess(closeUp, { params }) {
      queryClient.setQueriesData({ queryKey: ['close-up', params.id] }, closeUp);
      onDone();
    },
  });
}
