import { SECOND } from '@railside/domain/core';
import { UPLOAD_RETRY_DELAYS } from '@railside/domain/media';
import { UNREACHABLE } from './attempt';
import { finalCause } from './errors';
import type { FailureCause } from './types';

/** How often to look for the server when the phone claims a connection that leads nowhere. */
export const UNREACHABLE_DELAY = 10 * SECOND;

/** Where an upload stands since it last made progress. */
export interface Setback {
  retriesUsed: number;
  unreachable: boolean;
  notBefore: number;
}

export function afterError(
  code: string,
  retriesUsed: number,
  now: number,
): Setback | { failed: FailureCause } {
  if (code === UNREACHABLE) {
    return { retriesUsed, unreachable: true, notBefore: now + UNREACHABLE_DELAY };
  }
  const cause = finalCause(code);
  const delay = UPLOAD_RETRY_DELAYS[retriesUsed];
  if (cause || delay === undefined) return { failed: cause ?? 'retries_spent' };
  return { retriesUsed: retriesUsed + 1, unreachable: false, notBefore: now + delay };
}
