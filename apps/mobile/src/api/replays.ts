import {
  replaysApi,
  type Replay,
  type ReplayOutlook,
  type ReplaySettings,
} from '@railside/domain/replays';
import type { UseQueryResult } from '@tanstack/react-query';
import type { KeptPiece } from '../lib/replay/ports';
import type { Stop } from '../lib/replay/stopOutbox';
import { hasCode, request } from './client';
import { useRouteQuery } from './hooks';
import { queryClient, refetchFrom } from './queryClient';

const replayKey = (id: string) => ['lessons', replaysApi.get.path, { params: { id } }];

export function useReplay(lessonId: string): UseQueryResult<Replay> {
  return useRouteQuery('lessons', replaysApi.get, { params: { id: lessonId } });
}

/** Shows the answer to a change at once. */
export function showReplay(lessonId: string, replay: Replay): void {
  queryClient.setQueryData(replayKey(lessonId), replay);
}

export function useReplayOutlook(providerId: string): UseQueryResult<{ outlook: ReplayOutlook }> {
  return useRouteQuery('lessons', replaysApi.outlook, { params: { id: providerId } });
}

export function useReplaySettings(): UseQueryResult<ReplaySettings> {
  return useRouteQuery('lessons', replaysApi.settings);
}

export async function sendStop({ lessonId, ...body }: Stop): Promise<void> {
  showReplay(lessonId, await request(replaysApi.stop, { params: { id: lessonId }, body }));
}

export async function sendPiece(
  { lessonId, id, from, to, last }: KeptPiece,
  file: ArrayBuffer,
  timeout: number,
): Promise<void> {
  const params = { id: lessonId, pieceId: id };
  try {
    await request(
      replaysApi.putPiece,
      { params, query: { from, to, last: `${last}` } },
      { file, timeout },
    );
  } catch (error) {
    // The recorder may have missed the news that it should stop.
    if (hasCode(error, 'piece_not_kept')) void refetchFrom(replayKey(lessonId));
    throw error;
  }
}
