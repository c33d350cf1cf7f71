import {
  replaysApi,
  type Replay,
  type ReplayOutlook,
  type ReplaySettings,
} from '@railside/domain/replays';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from './hooks';
import { queryClient } from './queryClient';

export function useReplay(lessonId: string): UseQueryResult<Replay> {
  return useRouteQuery('lessons', replaysApi.get, { params: { id: lessonId } });
}

/** Shows the answer to a change at once. */
export function showReplay(lessonId: string, replay: Replay): void {
  queryClient.setQueryData(['lessons', replaysApi.get.path, { params: { id: lessonId } }], replay);
}

export function useReplayOutlook(providerId: string): UseQueryResult<{ outlook: ReplayOutlook }> {
  return useRouteQuery('lessons', replaysApi.outlook, { params: { id: providerId } });
}

export function useReplaySettings(): UseQueryResult<ReplaySettings> {
  return useRouteQuery('lessons', replaysApi.settings);
}
