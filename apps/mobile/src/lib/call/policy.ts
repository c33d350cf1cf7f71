import { SECOND } from '@railside/domain/core';

/** How often a call looks at its connections. */
export const TICK_MS = 200;

/** A drop is shown and spoken only after this long: most are reconnected sooner, unnoticed. */
export const ADMIT_DROP_AFTER_MS = 2 * SECOND;

export const SLOWEST_ALARM_MS = 1500;

/** A path that brings other packets and no voice is crowded. After this long it counts as dead. */
export const CROWDED_FOR_MS = 3 * SECOND;

/**
 * Voice arrives 50 times a second, muted or not, so this long with no packet of any kind is a dead
 * path and not loss. The old path stays in use until a new one works, but each alarm puts an offer
 * on the link, so one that has just cried wolf is given longer.
 */
export function deadAfterMs(roundTripMs: number, sinceLastAlarmMs: number): number {
  if (sinceLastAlarmMs < 10 * SECOND) return SLOWEST_ALARM_MS;
  return Math.min(Math.max(2 * TICK_MS - 20, 3 * roundTripMs), SLOWEST_ALARM_MS);
}

/** How long a negotiation gets to bring the voice back, after `failures` that did not. */
export function negotiationPatienceMs(failures: number, roundTripMs: number): number {
  return Math.min((3 * SECOND + 8 * roundTripMs) * 1.5 ** failures, 15 * SECOND);
}

/**
 * When the server is next pinged while it is out of reach, and how long this ping may take. Pings
 * overlap, so that the link's return is noticed at once, and every eighth waits long enough for a
 * slow link. That keeps at most five open, which is all that Android allows to one host. They thin
 * out as the outage lasts, and while the voice is unharmed.
 */
export function pingPlan(
  pingsSoFar: number,
  outageMs: number,
  voiceLost: boolean,
): { nextInMs: number; timeoutMs: number } {
  const [atFirst, later] = voiceLost ? [250, SECOND] : [SECOND, 4 * SECOND];
  const nextInMs = outageMs < 45 * SECOND ? atFirst : later;
  return { nextInMs, timeoutMs: pingsSoFar % 8 === 0 ? 4 * SECOND : 3 * nextInMs };
}
