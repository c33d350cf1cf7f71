import { replaysApi } from '@railside/domain/replays';
import { useMemo } from 'react';
import { useRouteQuery } from '../../api/hooks';
import type { RideEntry } from '../../lib/journal/types';
import { playableMarks, type PlayableMark } from './marks';

/** The coach's marks in a ride's video. Only a replay has any. */
export function useReplayMarks({ replay, lessonId, videoKey }: RideEntry): PlayableMark[] {
  const params = { id: lessonId ?? '' };
  const { data } = useRouteQuery('lessons', replaysApi.get, { params }, { enabled: !!replay });
  // Pieces that arrive late make a new video, in which the marks are elsewhere.
  const current = replay && data?.video?.videoKey === videoKey ? data : undefined;
  return useMemo(() => playableMarks(current), [current]);
}
