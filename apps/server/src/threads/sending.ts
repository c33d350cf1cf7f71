import { DAY, MINUTE, notFound, Refusal } from '@railside/domain/core';
import { otherSide } from '@railside/domain/lessons';
import {
  assertCanWrite,
  ENQUIRIES_A_DAY,
  MESSAGES_A_DAY,
  MESSAGES_A_MINUTE,
  type Attachment,
  type Message,
  type MessageArrived,
  type NewMessage,
} from '@railside/domain/threads';
import { and, eq, sql } from 'drizzle-orm';
import { lockAccounts } from '../accounts/locking.ts';
import { ofPair, ownSide, pairOf, type Pair } from '../accounts/pairs.ts';
import { critiqueRequests } from '../critiques/tables.ts';
import type { Person } from '../lessons/reading.ts';
import { lessons } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { only, transact } from '../platform/db/database.ts';
import type { Answer } from '../platform/http/endpoint.ts';
import { throttle, type Allowance } from '../platform/http/throttle.ts';
import { userTopic } from '../platform/realtime/announce.ts';
import { publish } from '../platform/realtime/bus.ts';
import { providerProfiles } from '../providers/tables.ts';
import { withCards } from './cards.ts';
import { append } from './entries.ts';
import { assertFreshId, refuseTakenId } from './ids.ts';
import { tellOfMessage } from './notices.ts';
import { messagesWith, threadWith } from './reading.ts';
import { shareRide } from './rides.ts';
import { messages } from './tables.ts';

function allowance(code: string, tries: number, windowMs: number, what: string): Allowance {
  const refusal = (minutes: number): Refusal =>
    new Refusal(429, code, `You can send ${tries} ${what}. Try again in ${minutes} min.`, {
      limit: tries,
      minutes,
    });
  return { tries, windowMs, refusal };
}

const A_MINUTE = allowance('too_many_messages', MESSAGES_A_MINUTE, MINUTE, 'messages a minute');
const A_DAY = allowance('too_many_messages_today', MESSAGES_A_DAY, DAY, 'messages a day');
const ENQUIRIES = allowance('too_many_enquiries', ENQUIRIES_A_DAY, DAY, 'enquiries a day');

/**
 * Makes one person's messages take turns, so that of two sent at once the second sees the first.
 * A block, a deletion or a suspension is either over before this returns, or waits for the message.
 */
async function takeTurn(tx: Context, sender: Person, pair: Pair): Promise<void> {
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${sender.id}, 0))`);
  await lockAccounts(tx, sender.id, pair.riderId, pair.providerId);
  const { userId } = providerProfiles;
  await tx.db
    .select({ userId })
    .from(providerProfiles)
    .where(eq(userId, pair.providerId))
    .for('share');
}

async function attach(
  tx: Context,
  sender: Person,
  pair: Pair,
  { kind, id }: Attachment,
): Promise<void> {
  if (kind === 'ride') {
    if (sender.id !== pair.riderId) throw notFound(kind);
    return shareRide(tx, pair, id);
  }
  const work = kind === 'lesson' ? lessons : critiqueRequests;
  const theirs = ofPair(work, pair);
  if ((await tx.db.$count(work, and(eq(work.id, id), theirs))) === 0) throw notFound(kind);
}

async function deliver(tx: Context, pair: Pair, message: Answer<Message>): Promise<void> {
  for (const side of ['rider', 'provider'] as const) {
    const userId = pair[`${otherSide(side)}Id`];
    const event: Answer<MessageArrived> = { type: 'message', userId, message };
    await publish(tx, userTopic(pair[`${side}Id`]), event);
  }
}

export function sendMessage(
  ctx: Context,
  sender: Person,
  otherId: string,
  { id, text, attachment }: NewMessage,
): Promise<Answer<Message>> {
  const pair = pairOf(sender, otherId);
  const senderId = sender.id;
  return transact(ctx, async (tx) => {
    await takeTurn(tx, sender, pair);
    const repeated = await tx.db
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.id, id),
          eq(messages.senderId, senderId),
          messagesWith(tx, sender, otherId),
        ),
      );
    if (repeated.length > 0) return only(await withCards(tx, pair, repeated));

    const { standing } = await threadWith(tx, sender, otherId);
    assertCanWrite(standing);
    if (standing === 'enquiry') await throttle(tx, `enquiries:${senderId}`, ENQUIRIES);
    await throttle(tx, `messages-a-day:${senderId}`, A_DAY);
    await throttle(tx, `messages:${senderId}`, A_MINUTE);
    await assertFreshId(tx, id);
    if (attachment) await attach(tx, sender, pair, attachment);

    const { thread, row } = await append(tx, pair, {
      ...{ id, kind: 'message', senderId, text },
      cardKind: attachment?.kind,
      cardId: attachment?.id,
      atSec: attachment?.kind === 'critique' ? attachment.atSec : null,
    }).catch(refuseTakenId);
    const message = only(await withCards(tx, pair, [row]));
    await deliver(tx, pair, message);
    const unread = thread[`${otherSide(ownSide(sender))}Unread`];
    await tellOfMessage(tx, { readerId: otherId, senderId, unread }, row);
    return message;
  });
}
