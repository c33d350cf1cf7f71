import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Context } from '../context.ts';
import { only } from '../db/database.ts';
import { busMessages } from '../tables.ts';

const CHANNEL = 'railside';
const STORED_CHANNEL = 'railside_stored';
const MAX_NOTIFY_BYTES = 7900;
const RECONNECT_MS = 500;

/** Raised in this process after its listener reconnects: messages may have been missed. */
export const BUS_RESUMED = 'bus-resumed';

/** Carries messages to every server process, this one included, in the order they were committed. */
export interface Bus {
  /** Returns the function that unsubscribes. */
  subscribe<Message>(topic: string, listener: (message: Message) => void): () => void;
  close(): Promise<void>;
}

/** Sent when the transaction of `ctx` commits, and never if it rolls back. */
export async function publish(ctx: Context, topic: string, message: unknown = null): Promise<void> {
  const payload = JSON.stringify([topic, message]);
  if (Buffer.byteLength(payload) <= MAX_NOTIFY_BYTES) {
    await ctx.db.execute(sql`select pg_notify(${CHANNEL}, ${payload})`);
    return;
  }
  const { id } = only(
    await ctx.db.insert(busMessages).values({ payload }).returning({ id: busMessages.id }),
  );
  await ctx.db.execute(sql`select pg_notify(${STORED_CHANNEL}, ${id})`);
}

export async function openBus(url: string, log: Logger): Promise<Bus> {
  const topics = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let closed = false;
  const inOrder = pLimit(1);

  async function deliver({ channel, payload = '' }: pg.Notification): Promise<void> {
    if (channel === STORED_CHANNEL) {
      const stored = await client.query<{ payload: string }>(
        'select payload from bus_messages where id = $1',
        [payload],
      );
      payload = only(stored.rows).payload;
    }
    const [topic, message] = JSON.parse(payload) as [string, unknown];
    topics.emit(topic, message);
  }

  async function listen(): Promise<void> {
    client = new pg.Client({ connectionString: url, keepAlive: true });
    client.on('error', (error) => log.warn({ err: error }, 'the bus lost its connection'));
    client.on('notification', (notification) => {
      inOrder(deliver, notification).catch((error: unknown) =>
        log.error({ err: error }, 'a bus message was not delivered'),
      );
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}; listen ${STORED_CHANNEL}`);
    client.once('end', () => void resume());
  }

  async function resume(): Promise<void> {
    while (!closed) {
      try {
        await listen();
        topics.emit(BUS_RESUMED);
        return;
      } catch {
        await sleep(RECONNECT_MS);
      }
    }
  }

  await listen();
  return {
    subscribe(topic, listener) {
      topics.on(topic, listener);
      return () => topics.off(topic, listener);
    },
    async close() {
      closed = true;
      await client.end();
    },
  };
}
