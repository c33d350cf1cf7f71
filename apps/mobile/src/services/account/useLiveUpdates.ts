import { SECOND, type ServerEvent } from '@railside/domain/core';
import { arrivalKey } from '@railside/domain/media';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { invalidate, refetchFrom } from '../../api/queryClient';
import { appSocket } from '../../api/socket';
import { network } from '../../device/system/network';
import { notifications } from '../../device/system/notifications';
import { openRooms } from '../../lib/call/openRooms';
import { openThreads } from '../../lib/threads/openThreads';

const CALL_CONNECTS_WITHIN_MS = 2 * SECOND;

/**
 * A lesson changes, and the socket returns, just as its call is connecting. Requests and the renders
 * that follow them would hold that up, so in a room they wait a moment.
 */
function yieldingToCall(refetch: () => Promise<void>): void {
  if (openRooms.size === 0) void refetch();
  else setTimeout(() => void refetch(), CALL_CONNECTS_WITHIN_MS);
}

function showPush({ title, body, data }: Extract<ServerEvent, { type: 'push' }>): void {
  // The upload queue announces a finished ride itself, so that it shows once.
  if (data.id && data.once === arrivalKey(data.id)) return;
  // A banner would cover the words that a rider is reading from across the arena.
  if (data.id && openRooms.has(data.id)) return;
  if (data.kind === 'thread' && (openRooms.size > 0 || openThreads.has(data.id ?? ''))) return;
  void notifications.show({ id: data.once ?? data.notificationId ?? title, title, body, data });
}

/** Keeps the socket up while someone is signed in, and refetches what the server says has changed. */
export function useLiveUpdates(): void {
  useEffect(() => {
    const stopEvents = appSocket.onEvent((event) => {
      // Whatever changed while the socket was down was never announced.
      if (event.type === 'ready') yieldingToCall(() => refetchFrom([]));
      if (event.type === 'changed') yieldingToCall(() => invalidate(...event.topics));
      if (event.type === 'message') yieldingToCall(() => invalidate('threads'));
      if (event.type === 'push') showPush(event);
    });
    const stopNetwork = network.subscribe(() => appSocket.wake());
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') appSocket.wake();
    });
    appSocket.start();
    return () => {
      appSocket.stop();
      foreground.remove();
      stopNetwork();
      stopEvents();
    };
  }, []);
}
