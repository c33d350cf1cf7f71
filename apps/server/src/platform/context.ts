import type { Logger } from 'pino';
import type { Adapters } from './adapters.ts';
import type { BlobStore } from './blobs/store.ts';
import type { Bus } from './realtime/bus.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { PushSender } from './push-sender.ts';
import { type Subject, type Caller } from './subject.ts';

/** What every service is handed. Inside `transact`, `db` is the open transaction. */
export interface Context {
  config: Config;
  db: Database;
  /** Connections that only the job queues use, so that busy requests delay no deadline or lease. */
  jobsDb: Database;
  blobs: BlobStore;
  clock: Clock;
  bus: Bus;
  log: Logger;
  /** Signs tokens and links. Made at first start. */
  secret: string;
  /** What the operator has supplied. */
  adapters: Adapters;
  /** The operator's, or else the local one. */
  pushSender: PushSender;
  /** The caller behind an access token. It refuses any other token. */
  authenticate(ctx: Context, token: string): Promise<Caller>;
  /** The account whose request is being handled, if any. */
  accountId?: string;
  subjects: readonly Subject[];
}
