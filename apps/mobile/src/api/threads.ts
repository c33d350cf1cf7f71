import { hasCode, isRefused } from '@railside/client/api';
import { MINUTE, type Page } from '@railside/domain/core';
import { threadsApi, type Message, type SharedRide, type Thread } from '@railside/domain/threads';
import { useInfiniteQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useEffect, useSyncExternalStore } from 'react';
import { accountStorage, useAccountStorage } from '../context/session';
import { forgetSeen, keepSeen, recallSeen } from '../lib/threads/kept';
import type { MessageOutbox } from '../lib/threads/outbox';
import { request, sessions } from './client';
import { pagedQueryOptions, useAction, useRouteQuery, type Action, type PagedQuery } from './hooks';
import { queryClient } from './queryClient';

const PAGE = 40;

type Pages<Item> = InfiniteData<Page<Item>>;

const listQuery = pagedQueryOptions('threads', threadsApi.list, { query: { limit: 50 } });

function messagesQuery(userId: string) {
  const input = { params: { userId }, query: { limit: PAGE } };
  return {
    ...pagedQueryOptions('messages', threadsApi.messages, input),
    staleTime: 0,
    // Every page in memory is fetched again on a change, so a thread that was left lets them go.
    gcTime: MINUTE,
    // Sharing goes by place in the list, so one new message would have every row drawn again.
    structuralSharing: false,
  };
}

export function useThreads(): PagedQuery<Thread> {
  return useInfiniteQuery(listQuery);
}

/** The list decides which copies this device keeps, so it is fetched while out of sight too. */
export function refreshThreads(): Promise<void> {
  return queryClient.prefetchInfiniteQuery({ ...listQuery, staleTime: 0 });
}

export function useUnreadMessages(): number {
  return useRouteQuery('threads', threadsApi.unread).data?.count ?? 0;
}

/** It opens at once from the list's copy, even with no signal. */
export function useThread(userId: string): UseQueryResult<Thread> {
  return useRouteQuery(
    'threads',
    threadsApi.get,
    { params: { userId } },
    {
      staleTime: 0,
      initialData: () =>
        queryClient
          .getQueryData<Pages<Thread>>(listQuery.queryKey)
          ?.pages.flatMap((page) => page.items)
          .find((thread) => thread.userId === userId),
      initialDataUpdatedAt: () => queryClient.getQueryState(listQuery.queryKey)?.dataUpdatedAt,
    },
  );
}

/** Newest first. This device's copy shows until the server has answered. */
export function useMessages(userId: string): PagedQuery<Message> {
  const store = useAccountStorage();
  useEffect(() => {
    const { queryKey } = messagesQuery(userId);
    let open = true;
    recallSeen(store, userId).then((page) => {
      const state = queryClient.getQueryState(queryKey);
      if (!open || !page || state?.data || isRefused(state?.error)) return;
      queryClient.setQueryData(queryKey, { pages: [page], pageParams: [null] });
    }, console.warn);
    return () => void (open = false);
  }, [store, userId]);
  return useInfiniteQuery(messagesQuery(userId));
}

/** A thread's own answer quotes its last message, and is kept on the device too. */
function forgetPreviews(except: string[]): void {
  queryClient.removeQueries({
    queryKey: ['threads', threadsApi.get.path],
    type: 'inactive',
    predicate({ state }) {
      const thread = state.data as Thread | undefined;
      return !!thread?.last && !except.includes(thread.userId);
    },
  });
}

/** Keeps this device's copy of each thread as it changes. Returns how to stop. */
export function keepThreadsSeen(ownerId: string): () => void {
  const store = accountStorage(ownerId);
  const keep = (userId: string, page: Page<Message> | null): void =>
    void keepSeen(store, userId, page).catch(console.warn);
  let lastGoingOn: string | undefined;
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || sessions.current()?.user.id !== ownerId) return;
    const [, path, input] = event.query.queryKey as [
      string,
      string,
      { params: { userId: string } },
    ];
    const { action } = event;
    if (path === threadsApi.messages.path) {
      const { userId } = input.params;
      if (action.type === 'success') keep(userId, (action.data as Pages<Message>).pages[0] ?? null);
      if (action.type === 'error' && hasCode(action.error, 'not_found')) keep(userId, null);
    }
    // The copy of a thread that has ended, or left the list, may hold a deleted account's words.
    if (path === threadsApi.list.path && action.type === 'success') {
      const listed = (action.data as Pages<Thread>).pages.flatMap((page) => page.items);
      const goingOn = listed
        .flatMap(({ userId, standing }) => (standing === 'ended' ? [] : userId))
        .sort();
      if (goingOn.join() !== lastGoingOn) {
        forgetSeen(store, goingOn).catch(console.warn);
        forgetPreviews(goingOn);
      }
      lastGoingOn = goingOn.join();
    }
  });
}

/** Puts a message into its thread with no request, unless others may be missing before it. */
export async function showMessage(userId: string, message: Message): Promise<void> {
  const query = messagesQuery(userId);
  const { queryKey } = query;
  const state = queryClient.getQueryState<Pages<Message>>(queryKey);
  const [newest, ...older] = state?.data?.pages ?? [];
  if (newest) {
    if (newest.items.some(({ id }) => id === message.id)) return;
    const items = [message, ...newest.items].sort((a, b) => b.position - a.position);
    queryClient.setQueryData(queryKey, { ...state?.data, pages: [{ ...newest, items }, ...older] });
    const follows = message.position === (newest.items[0]?.position ?? 0) + 1;
    // An answer that is on its way may be older than the message, and would take it out again.
    if (follows && state?.fetchStatus === 'idle') return;
  }
  await queryClient.cancelQueries({ queryKey }, { revert: false, silent: true });
  await queryClient.prefetchInfiniteQuery(query);
}

export function markThreadRead(userId: string, position: number): Promise<void> {
  return request(threadsApi.markRead, { params: { userId }, body: { position } });
}

export function useSharedRide(userId: string, rideId: string): UseQueryResult<SharedRide> {
  return useRouteQuery('messages', threadsApi.ride, { params: { userId, rideId } }, { gcTime: 0 });
}

export function useTakeBackRide(
  onError: (error: Error) => void,
): Action<typeof threadsApi.takeBackRide> {
  return useAction(threadsApi.takeBackRide, { invalidates: ['messages'], onError });
}

export const MessageOutboxContext = createContext<MessageOutbox | null>(null);

export function useMessageOutbox(): MessageOutbox {
  const outbox = use(MessageOutboxContext);
  if (!outbox) throw new Error('useMessageOutbox needs a MessagesProvider above it.');
  return outbox;
}

export function useUnsent(): ReturnType<MessageOutbox['state']['get']> {
  const { state } = useMessageOutbox();
  return useSyncExternalStore(state.subscribe, state.get);
}
