import { MIB, Refusal, type ErrorBody } from '@railside/domain/core';
import { DrizzleQueryError } from 'drizzle-orm';
import { z } from 'zod';
import { BlobStoreDown, BlobStoreFull } from '../blobs/store.ts';
import { databaseError } from '../db/database.ts';

const DATA_EXCEPTION = '22';
const DISK_FULL = '53100';
/** Lost connections, too many connections, and a database that is stopping or starting. */
const UNAVAILABLE = /^(08|53300|57P0)/;
/** The driver gives its own connection failures no code. */
const CONNECTION_LOST = /^Connection terminated|is not queryable$|^timeout exceeded when trying to/;

function isOutage(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return false;
  const { code = '', syscall } = cause as NodeJS.ErrnoException;
  return (
    cause instanceof BlobStoreDown ||
    syscall === 'connect' ||
    syscall === 'getaddrinfo' ||
    ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'].includes(code) ||
    UNAVAILABLE.test(code) ||
    CONNECTION_LOST.test(cause.message)
  );
}

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  return path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message;
}

/** Checks input from outside, refusing it with the first few faults named by field. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new Refusal(400, 'invalid', result.error.issues.slice(0, 3).map(describeIssue).join('; '));
}

export function tooLarge(limitBytes: number): Refusal {
  const megabytes = Math.floor(limitBytes / (limitBytes % MIB === 0 ? MIB : 1_000_000));
  return new Refusal(413, 'too_large', `That is over the limit of ${megabytes} MB.`, { megabytes });
}

/** The answer for a failure that has a cause to name. Undefined for a fault of the server's own. */
export function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const code = databaseError(error)?.code ?? (error as NodeJS.ErrnoException | undefined)?.code;
  if (code === DISK_FULL || code === 'ENOSPC' || error instanceof BlobStoreFull) {
    return new Refusal(
      507,
      'server_full',
      'The server has no space left. Nothing was saved; try again later.',
    );
  }
  if (databaseError(error)?.code?.startsWith(DATA_EXCEPTION)) {
    return new Refusal(
      400,
      'invalid',
      'A value is out of range, or holds a character that cannot be stored.',
    );
  }
  if (isOutage(error)) {
    return new Refusal(
      503,
      'unavailable',
      'The server cannot reach its storage. Try again shortly.',
    );
  }
  return undefined;
}

export function errorBody(refusal: Refusal | undefined): ErrorBody {
  if (!refusal)
    return { error: { code: 'server_error', message: 'Something went wrong on our side.' } };
  const { code, message, details } = refusal;
  return { error: { code, message, details } };
}
