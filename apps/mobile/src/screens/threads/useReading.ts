import type { Message } from '@railside/domain/threads';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import type { PagedQuery } from '../../api/hooks';
import { markThreadRead, useThread } from '../../api/threads';
import { openThreads } from '../../lib/threads/openThreads';

const watchApp = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** How far the reader had got when they opened the thread. It is asked before anything is marked as read. */
function useLeftOffAt(userId: string, loading: boolean): number | undefined {
  const { data: thread, isFetchedAfterMount } = useThread(userId);
  const [position, setPosition] = useState<number>();
  if (position === undefined && isFetchedAfterMount && !loading) {
    setPosition(thread?.unread ? thread.readPosition : Infinity);
  }
  return position;
}

/**
 * While a thread is in front of its reader, what arrives in it is marked as read and raises no
 * banner. Answers the first message that was unread when they opened it.
 */
export function useReading(
  userId: string,
  { data, dataUpdatedAt, isFetching }: PagedQuery<Message>,
): Message | undefined {
  const leftOffAt = useLeftOffAt(userId, isFetching);
  const inFront = useSyncExternalStore(watchApp, () => focusManager.isFocused());
  const reading = useIsFocused() && inFront;
  const position = leftOffAt === undefined ? 0 : (data?.[0]?.position ?? 0);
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

  return data?.findLast(
    (one) =>
      one.kind === 'message' && one.senderId === userId && one.position > (leftOffAt ?? Infinity),
  );
}
