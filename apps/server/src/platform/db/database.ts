import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { PgTransaction, type PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Context } from '../context.ts';
import { assertReadable, storedFormat } from './format.ts';
import { limitPerKey } from '../limit-per-key.ts';
import { MIGRATIONS } from '../paths.ts';
import { StartupError } from '../startup-error.ts';

export type Database = PgDatabase<NodePgQueryResultHKT>;

const MIGRATION_LOCK = 1;
export const POOL_SIZE = 20;
/** One each for the two queues that run in transactions, and one for the others' leases. */
export const JOBS_POOL_SIZE = 3;
const CONNECT_MS = 15_000;
const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 4;

const over = (client: pg.Pool | pg.PoolClient): Database =>
  drizzle({ client, casing: 'snake_case' });

/** Drizzle's own keeps its connection out of the pool for good if `begin` fails. */
function transactionsOn(pool: pg.Pool): Database['transaction'] {
  const databases = new WeakMap<pg.PoolClient, Database>();
  return async (work, settings) => {
    const client = await pool.connect();
    const db = databases.get(client) ?? over(client);
    databases.set(client, db);
    return db.transaction(work, settings).finally(() => client.release());
  };
}

export function openDatabase(
  url: string,
  log: Logger,
  size: number,
): { db: Database; close(): Promise<void> } {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECT_MS,
  });
  // A dropped connection fails its query. Unheard, its error event would also end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => log.warn({ err: error }, 'lost a database connection'));
  const db = Object.assign(over(pool), { transaction: transactionsOn(pool) });
  return { db, close: () => pool.end() };
}

/** A connection of its own, for work that holds a lock or a snapshot. */
export async function connectOnce(url: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`The database cannot be reached: ${error.message || error.code}`);
  });
  return client;
}

/** Brings the database up to date. Servers that start together take turns. */
export async function migrateDatabase(url: string): Promise<void> {
  const client = await connectOnce(url);
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    assertReadable('database', await storedFormat(client));
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS });
  } finally {
    await client.end();
  }
}

/**
 * An account's transactions often wait for one another's locks, each on a connection. Only this many
 * are open at once, so that one person's long import leaves the pool to everyone else.
 */
const inTurn = limitPerKey(3);

/** PostgreSQL's own error behind a failed query, with its `code` and `constraint`. */
export function databaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/**
 * Runs `work` in a transaction, or in the one that `ctx` already has. The loser of a deadlock runs
 * again, so `work` must have no effect outside the database that it can't repeat.
 */
export async function transact<T>(ctx: Context, work: (tx: Context) => Promise<T>): Promise<T> {
  if (ctx.db instanceof PgTransaction) return work(ctx);
  for (let attempt = 1; ; attempt++) {
    try {
      return await inTurn(ctx.accountId, () => ctx.db.transaction((db) => work({ ...ctx, db })));
    } catch (error) {
      if (databaseError(error)?.code !== DEADLOCK || attempt === DEADLOCK_TRIES) throw error;
    }
  }
}

/** The row of a statement that always yields exactly one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}

/** Builds a prepared statement once for each pool or transaction that runs it. */
export function prepared<Statement>(
  build: (db: Database) => Statement,
): (ctx: Context) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return ({ db }) => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}
