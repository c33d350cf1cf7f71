import { critiquesApi, isOpenCritique } from '@railside/domain/critiques';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useUser } from '../context/session';
import { draftedCritiques, draftFiles } from '../device/draftFiles';
import { Draft } from '../lib/narration/draft';
import { request } from './client';

/** Read once: a second `Draft` over the same files would write over what the first has saved. */
export function useDraft(critiqueId: string, enabled: boolean): UseQueryResult<Draft> {
  const { id: userId } = useUser();
  return useQuery({
    queryKey: ['draft', userId, critiqueId],
    queryFn: () => Draft.open(draftFiles(userId, critiqueId)),
    enabled,
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Frees the drafts of critiques that the server says are closed. In any doubt a draft stays. */
export async function removeClosedDrafts(userId: string): Promise<void> {
  for (const id of await draftedCritiques(userId)) {
    const critique = await request(critiquesApi.get, { params: { id } }).catch(() => null);
    if (critique && !isOpenCritique(critique.status)) await draftFiles(userId, id).removeAll();
  }
}
