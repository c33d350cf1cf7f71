import { SECOND } from '@railside/domain/core';
import { UPLOAD_RETRY_DELAYS } from '@railside/domain/media';
import { UNREACHABLE } from './attempt';
import { finalCause } from './errors';
import type { FailureCause } from './types';

/**
 * How long to wait before looking again for a server that is out of reach. Most drops are over in
 * a moment, so the wait is as long as the outage has been, within these bounds.
 */
const UNREACHABLE_DELAY = { least: SECOND / 10, most: 10 * SECOND };

/** Where an upload stands since it last made progress. */
export interface Setback {
  retriesUsed: number;
  unreachable: boolean;
  /** When the server went out of reach, or else when the last try failed. */
  since: number;
  notBefore: number;
}

export function afterError(
  code: string,
  earlier: Setback | undefined,
  now: number,
): Setback | { failed: FailureCause } {
  const retriesUsed = earlier?.retriesUsed ?? 0;
  if (code === UNREACHABLE) {
    const since = earlier?.unreachable ? earlier.since : now;
    const wait = Math.min(Math.max(now - since, UNREACHABLE_DELAY.least), UNREACHABLE_DELAY.most);
    return { retriesUsed, unreachable: true, since, notBefore: now + wait };
  }
  const cause = finalCause(code);
  const delay = UPLOAD_RETRY_DELAYS[retriesUsed];
  if (cause || delay === undefined) return { failed: cause ?? 'retries_spent' };
  return { retriesUsed: retriesUsed + 1, unreachable: false, since: now, notBefore: now + delay };
}
