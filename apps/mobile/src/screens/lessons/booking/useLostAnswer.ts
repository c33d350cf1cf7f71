import { isRefused } from '@railside/client/api';
import type { Lesson } from '@railside/domain/lessons';
import { useEffect, useEffectEvent } from 'react';

/**
 * A request can take effect and lose its answer. `arrived` is the lesson as that request would have
 * left it, if the app has since seen one. The request then counts as answered.
 */
export function useLostAnswer(
  { error }: { error: unknown },
  arrived: Lesson | undefined,
  onDone: (lesson: Lesson) => void,
): void {
  const done = !!error && !isRefused(error) && !!arrived;
  const finish = useEffectEvent(() => arrived && onDone(arrived));
  useEffect(() => {
    if (done) finish();
  }, [done]);
}
