import type { Logger } from 'pino';
import type { PushSender } from '../notifications/push.ts';
import type { BlobStore } from './blobs/store.ts';
import type { Bus } from './bus.ts';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Database } from './database.ts';
import type { Subject } from './subject.ts';

/** What every service is handed. Inside `transact`, `db` is the open transaction. */
export interface Context {
  config: Config;
  db: Database;
  blobs: BlobStore;
  clock: Clock;
  bus: Bus;
  log: Logger;
  /** Signs tokens and links. Made at first start. */
  secret: string;
  /** Makes the push sender that works within a context, so a rolled-back change sends nothing. */
  pushSender: (ctx: Context) => PushSender;
  /** The account whose request is being handled, if any. */
  accountId?: string;
  subjects: readonly Subject[];
}
