import type { Lesson } from '@railside/domain/lessons';
import { useAppNavigation } from '../../../navigation/routes';
import { useSide } from './labels';

/** A rider goes in by way of the arena check. */
export function useEnterRoom({ id: lessonId }: Lesson): () => void {
  const navigation = useAppNavigation();
  const isRider = useSide() === 'rider';
  return () => navigation.navigate(isRider ? 'ArenaCheck' : 'Room', { lessonId });
}
