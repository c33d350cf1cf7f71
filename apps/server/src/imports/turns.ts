import { Refusal } from '@railside/domain/core';
import { MAX_IMPORTS_AT_ONCE } from '@railside/domain/imports';
import pLimit, { type LimitFunction } from 'p-limit';

/** Each account's imports in this process: how many are arriving, waiting or running. */
const lines = new Map<string, { count: number; inTurn: LimitFunction }>();

/**
 * Runs one account's imports one after another, so that they hold one reader and one database
 * connection between them. A file arrives before its turn, so a stalled upload holds up no other.
 */
export async function takeTurn<Result>(
  ownerId: string,
  receive: () => Promise<void>,
  work: () => Promise<Result>,
): Promise<Result> {
  const line = lines.get(ownerId) ?? { count: 0, inTurn: pLimit(1) };
  if (line.count >= MAX_IMPORTS_AT_ONCE) {
    const message = `You have ${MAX_IMPORTS_AT_ONCE} imports under way. Try again when one has finished.`;
    throw new Refusal(429, 'import_busy', message, { imports: MAX_IMPORTS_AT_ONCE });
  }
  lines.set(ownerId, line);
  line.count++;
  try {
    await receive();
    return await line.inTurn(work);
  } finally {
    if (--line.count === 0) lines.delete(ownerId);
  }
}
