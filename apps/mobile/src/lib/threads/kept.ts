import type { Page } from '@railside/domain/core';
import type { Message } from '@railside/domain/threads';
import { readDraft, writeDraft } from '../forms/formDrafts';
import type { KeyValueStore } from '../keyValueStore';
import type { Composed } from './outbox';

/** Each thread has its own key, so that a new message rewrites one small value. */
export const SEEN = 'threads/seen/';

/** Keeps a thread's newest page, to read with no signal. Null forgets it. */
export function keepSeen(
  store: KeyValueStore,
  userId: string,
  page: Page<Message> | null,
): Promise<void> {
  return page ? store.set(SEEN + userId, JSON.stringify(page)) : store.remove(SEEN + userId);
}

export async function recallSeen(
  store: KeyValueStore,
  userId: string,
): Promise<Page<Message> | null> {
  return JSON.parse((await store.get(SEEN + userId)) ?? 'null') as Page<Message> | null;
}

/** Forgets every thread but those with these people. */
export async function forgetSeen(store: KeyValueStore, except: string[] = []): Promise<void> {
  const keys = (await store.entries(SEEN)).map(([key]) => key);
  await store.removeMany(keys.filter((key) => !except.includes(key.slice(SEEN.length))));
}

export function isBlank({ text, attached }: Composed): boolean {
  return text.trim() === '' && !attached;
}

export async function recallDraft(store: KeyValueStore, userId: string): Promise<Composed> {
  return { text: '', ...(await readDraft(store, `thread/${userId}`)).fields };
}

export function keepDraft(store: KeyValueStore, userId: string, draft: Composed): Promise<void> {
  return writeDraft(store, `thread/${userId}`, { fields: isBlank(draft) ? {} : { ...draft } });
}

/** A message put back into the composer, ahead of whatever has been typed since. */
export function joined(returned: Composed, draft: Composed): Composed {
  const text = [returned.text, draft.text].filter(Boolean).join('\n');
  return { text, attached: returned.attached ?? draft.attached };
}
