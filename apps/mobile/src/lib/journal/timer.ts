// The ride timer holds moments and not a running count, so a locked phone or a killed app loses nothing.
import { HOUR, MINUTE } from '@railside/domain/core';
import { RECORD_LIMITS } from '@railside/domain/records';
import { z } from 'zod';
import type { KeyValueStore } from '../keyValueStore';

const KEY = 'ride-timer/1';

/** After running this long untouched, the timer asks whether it was forgotten. */
export const LEFT_RUNNING_MS = 3 * HOUR;

const rideTimerSchema = z.object({
  horseId: z.string().nullable(),
  startedAt: z.number(),
  /** Null while it is paused. */
  runningSince: z.number().nullable(),
  /** The time ridden before `runningSince`. */
  earlierMs: z.number(),
  /** It was left running, so its time says nothing about the ride. */
  forgotten: z.boolean(),
  /** The checklist items ticked during the ride. */
  workedOn: z.array(z.string()),
});
export type RideTimer = z.infer<typeof rideTimerSchema>;

export function startTimer(horseId: string | null, now: number): RideTimer {
  return {
    horseId,
    startedAt: now,
    runningSince: now,
    earlierMs: 0,
    forgotten: false,
    workedOn: [],
  };
}

function sinceTouched({ runningSince }: RideTimer, now: number): number {
  return Math.max(0, now - (runningSince ?? now));
}

export const elapsedMs = (timer: RideTimer, now: number): number =>
  timer.earlierMs + sinceTouched(timer, now);

export function pauseTimer(timer: RideTimer, now: number): RideTimer {
  return { ...timer, earlierMs: elapsedMs(timer, now), runningSince: null };
}

/** For a timer that is running, this is the rider saying that the ride goes on. */
export function resumeTimer(timer: RideTimer, now: number): RideTimer {
  return { ...pauseTimer(timer, now), runningSince: now, forgotten: false };
}

export function withItem(timer: RideTimer, itemId: string, ticked: boolean): RideTimer {
  const others = timer.workedOn.filter((id) => id !== itemId);
  return { ...timer, workedOn: ticked ? [...others, itemId] : others };
}

export const isLeftRunning = (timer: RideTimer, now: number): boolean =>
  sinceTouched(timer, now) >= LEFT_RUNNING_MS;

/** What the ride form is filled in with. Null if the timer can't say. */
export function timedMinutes(timer: RideTimer, now: number): number | null {
  const minutes = Math.max(1, Math.round(elapsedMs(timer, now) / MINUTE));
  return timer.forgotten || minutes > RECORD_LIMITS.minutes ? null : minutes;
}

export async function readTimer(store: KeyValueStore): Promise<RideTimer | null> {
  return rideTimerSchema.safeParse(JSON.parse((await store.get(KEY)) ?? 'null')).data ?? null;
}

export type TimerChange<Seen> = (stored: Seen) => RideTimer | null;

/**
 * Changes the stored timer, and resolves with it. Nothing changes if that is no longer the one that
 * the rider has `seen`, as when another tab has saved its ride or started a timer.
 */
export async function changeStoredTimer<Seen extends RideTimer | null>(
  store: KeyValueStore,
  seen: Seen,
  change: TimerChange<Seen>,
): Promise<RideTimer | null> {
  const stored = await readTimer(store);
  if (stored?.startedAt !== seen?.startedAt) return stored;
  const timer = change(stored as Seen);
  await (timer ? store.set(KEY, JSON.stringify(timer)) : store.remove(KEY));
  return timer;
}
