import { threadNoticeId } from '@railside/domain/threads';
import { userById } from '../accounts/users.ts';
import { notify, withdrawNotice } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import type { MessageRow } from './tables.ts';

const PREVIEW_LENGTH = 140;

/** The start of a text, cut between characters. */
export function previewOf(text: string): string {
  const characters = [...text];
  if (characters.length <= PREVIEW_LENGTH) return text;
  return `${characters.slice(0, PREVIEW_LENGTH).join('').trimEnd()}…`;
}

export function clearNotice(tx: Context, readerId: string, senderId: string): Promise<void> {
  return withdrawNotice(tx, readerId, threadNoticeId(senderId));
}

/** A thread has one place in the notification list, which its newest message takes. */
export async function tellOfMessage(
  tx: Context,
  { readerId, senderId, unread }: { readerId: string; senderId: string; unread: number },
  { text, cardKind }: MessageRow,
): Promise<void> {
  const { displayName: name } = await userById(tx, senderId);
  await notify(tx, readerId, {
    data: { kind: 'thread', id: senderId, once: threadNoticeId(senderId) },
    replaces: true,
    text: (t) => [
      unread > 1 ? t('threads.severalFrom', { name, unread }) : name,
      previewOf(text) || t(cardKind === 'ride' ? 'threads.sentRide' : 'threads.sentCard'),
    ],
  });
}
