import { replaysApi, type Replay } from '@railside/domain/replays';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '../../api/client';
import { showReplay } from '../../api/replays';
import { useReplayOutboxes } from '../../services/replays/ReplaysProvider';

/** Says yes or no to the recording of a lesson, as of now. It needs the server. */
export function useAgreement(lessonId: string): UseMutationResult<Replay, Error, boolean> {
  const { stops } = useReplayOutboxes();
  return useMutation({
    async mutationFn(agrees: boolean) {
      const params = { id: lessonId };
      await stops.flush();
      return agrees
        ? request(replaysApi.agree, { params })
        : request(replaysApi.stop, { params, body: {} });
    },
    onSuccess: (replay) => showReplay(lessonId, replay),
  });
}
