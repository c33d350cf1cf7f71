import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';
import type { Config } from './config.ts';

/** Only the cause and the place: a query's error also carries its values, which may be secret. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...describeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    message: error.message,
    code: (error as NodeJS.ErrnoException).code,
    stack: error.stack,
  };
}

export function createLog(config: Config): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { err: describeError } });
}
