import { isRefused } from '@railside/client/api';
import { useEffect, useEffectEvent } from 'react';

/**
 * A request can take effect and lose its answer. `arrived` is its item as that request would have
 * left it, if the app has since seen one. The request then counts as answered.
 */
export function useLostAnswer<Item>(
  { error }: { error: unknown },
  arrived: Item | undefined,
  onDone: (item: Item) => void,
): void {
  const done = !!error && !isRefused(error) && !!arrived;
  const finish = useEffectEvent(() => arrived && onDone(arrived));
  useEffect(() => {
    if (done) finish();
  }, [done]);
}
