import {
  DEFAULT_NOTICE_MIN,
  sortWindows,
  type Availability,
  type AvailabilityChange,
} from '@railside/domain/lessons';
import { eq } from 'drizzle-orm';
import { lockAccounts } from '../accounts/locking.ts';
import { userById } from '../accounts/users.ts';
import type { Context } from '../platform/context.ts';
import { only, transact } from '../platform/db/database.ts';
import { emit } from '../platform/events.ts';
import { announce } from '../platform/realtime/announce.ts';
import { availabilityChanged } from './events.ts';
import { availabilities } from './tables.ts';

const DEFAULTS = { slots: [], noticeMin: DEFAULT_NOTICE_MIN, gapMin: 0, daysOff: [] };

/**
 * With `lock`, bookings with one provider take turns. The exclusion constraints stop overlaps, but
 * know nothing of the provider's gap.
 */
export async function availabilityOf(
  ctx: Context,
  providerId: string,
  { lock = false } = {},
): Promise<Availability> {
  const query = ctx.db
    .select()
    .from(availabilities)
    .where(eq(availabilities.providerId, providerId));
  const [saved] = await (lock ? query.for('update') : query);
  return saved ?? { ...DEFAULTS, timezone: (await userById(ctx, providerId)).timezone };
}

export function setAvailability(
  ctx: Context,
  providerId: string,
  change: AvailabilityChange,
): Promise<Availability> {
  const set = {
    ...change,
    slots: sortWindows(change.slots),
    ...(change.daysOff && { daysOff: [...new Set(change.daysOff)].sort() }),
  };
  return transact(ctx, async (tx) => {
    await lockAccounts(tx, providerId);
    const saved = await tx.db
      .insert(availabilities)
      .values({ providerId, ...DEFAULTS, ...set })
      .onConflictDoUpdate({ target: availabilities.providerId, set })
      .returning();
    await emit(tx, availabilityChanged, providerId);
    await announce(tx, [providerId], 'lessons');
    return only(saved);
  });
}
