import type { Lesson } from '@railside/domain/lessons';
import { useAppNavigation } from '../../../navigation/routes';

/** The way in is by the rider's arena check, or the coach's check of their devices. */
export function useEnterRoom({ id: lessonId }: Lesson): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('ArenaCheck', { lessonId });
}
