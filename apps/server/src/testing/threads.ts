import { randomUUID } from 'node:crypto';
import { threadsApi, type Attachment, type Message } from '@railside/domain/threads';
import type { Client } from './client.ts';

export function write(
  from: Client,
  to: { id: string },
  text: string,
  attachment?: Attachment,
): Promise<Message> {
  const body = { id: randomUUID(), text, attachment };
  return from.call(threadsApi.send, { params: { userId: to.id }, body });
}

/** The newest 100 entries of a thread, oldest first. */
export async function readThread(reader: Client, other: { id: string }): Promise<Message[]> {
  const input = { params: { userId: other.id }, query: { limit: 100 } };
  return (await reader.call(threadsApi.messages, input)).items.toReversed();
}
