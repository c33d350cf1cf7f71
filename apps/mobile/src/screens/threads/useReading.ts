import type { Message } from '@railside/domain/threads';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import type { PagedQuery } from '../../api/hooks';
import { markThreadRead } from '../../api/threads';
import { openThreads } from '../../lib/threads/openThreads';

const watchApp = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** While a thread is in front of its reader, what arrives in it is marked as read and raises no banner. */
export function useReading(userId: string, { data, dataUpdatedAt }: PagedQuery<Message>): void {
  const inFront = useSyncExternalStore(watchApp, () => focusManager.isFocused());
  const reading = useIsFocused() && inFront;
  const position = data?.[0]?.position ?? 0;
  const reported = useRef(0);

  useEffect(() => {
    if (!reading) return undefined;
    openThreads.add(userId);
    return () => void openThreads.delete(userId);
  }, [reading, userId]);

  // A report that found no signal is made again when the thread is next fetched.
  useEffect(() => {
    if (!reading || position <= reported.current) return;
    markThreadRead(userId, position).then(
      () => (reported.current = Math.max(reported.current, position)),
      () => undefined,
    );
  }, [reading, userId, position, dataUpdatedAt]);
}
