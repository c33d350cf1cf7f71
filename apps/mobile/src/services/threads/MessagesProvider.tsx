import { hasCode } from '@railside/client/api';
import { THREAD_NOTICE_PREFIX, threadsApi } from '@railside/domain/threads';
import { use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { callAs, request, sessions } from '../../api/client';
import { invalidate } from '../../api/queryClient';
import { appSocket } from '../../api/socket';
import {
  keepThreadsSeen,
  refreshThreads,
  MessageOutboxContext,
  showMessage,
} from '../../api/threads';
import { JournalContext } from '../../context/journal';
import { accountStorage, useUser } from '../../context/session';
import { newId } from '../../device/system/ids';
import { network } from '../../device/system/network';
import { notifications } from '../../device/system/notifications';
import { otherTabs } from '../../device/system/tabs';
import type { Journal } from '../../lib/journal/journal';
import { startTimer } from '../../lib/journal/syncLoop';
import { MessageOutbox } from '../../lib/threads/outbox';

/** A ride that was logged with no signal has to reach the server before a message can name it. */
async function syncRide(journal: Journal | null, rideId: string): Promise<void> {
  if (!journal || journal.get('ride', rideId)?.version) return;
  await journal.sync();
  if (journal.status.stalled) throw new Error('The ride has not reached the server yet.');
}

function outboxOf(ownerId: string, journal: Journal | null): MessageOutbox {
  return new MessageOutbox({
    storage: accountStorage(ownerId),
    peers: otherTabs(`messages/${ownerId}`),
    newId,
    now: () => new Date(),
    setTimer: startTimer,
    async send({ id, userId, text, attached: attachment }) {
      if (attachment?.kind === 'ride') await syncRide(journal, attachment.id);
      const input = { params: { userId }, body: { id, text, attachment } };
      const message = await callAs(ownerId)(threadsApi.send, input);
      if (sessions.current()?.user.id !== ownerId) return;
      void showMessage(userId, message);
      void invalidate('threads');
    },
  });
}

/** Takes a thread's banner off this phone once it has been read anywhere, or its sender has gone. */
async function dismissReadNotices(): Promise<void> {
  for (const id of await notifications.shownIds()) {
    if (!id.startsWith(THREAD_NOTICE_PREFIX)) continue;
    const params = { userId: id.slice(THREAD_NOTICE_PREFIX.length) };
    const read = await request(threadsApi.get, { params }).then(
      ({ unread }) => unread === 0,
      (error: unknown) => hasCode(error, 'not_found'),
    );
    if (read) await notifications.dismiss(id);
  }
}

/** Sends the account's waiting messages, and takes in new ones, whichever screen is open. */
export function MessagesProvider({ children }: PropsWithChildren): ReactElement {
  const { id } = useUser();
  const journal = use(JournalContext);
  const [outbox] = useState(() => outboxOf(id, journal));

  useEffect(() => {
    const flush = (): void => void outbox.flush();
    const appState = AppState.addEventListener('change', flush);
    const stops = [
      keepThreadsSeen(id),
      network.subscribe(flush),
      appSocket.onEvent((event) => {
        if (event.type === 'message') void showMessage(event.userId, event.message);
        if (event.type === 'ready') flush();
        if (
          event.type === 'ready' ||
          (event.type === 'changed' && event.topics.includes('threads'))
        ) {
          void refreshThreads();
          dismissReadNotices().catch(console.warn);
        }
      }),
    ];
    void outbox.open();
    return () => {
      outbox.close();
      appState.remove();
      stops.forEach((stop) => stop());
    };
  }, [id, outbox]);

  return <MessageOutboxContext value={outbox}>{children}</MessageOutboxContext>;
}
