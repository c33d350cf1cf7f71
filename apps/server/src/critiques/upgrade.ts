import { and, eq, not } from 'drizzle-orm';
import { defineJob } from '../platform/jobs.ts';
import { notBlocked } from '../safety/index.ts';
import { followStatus, lockCritique } from './moves.ts';
import { tellOf } from './notices.ts';
import { endWorkBetween } from './removal.ts';
import { followRide } from './ride.ts';
import { critiqueRequests as requests } from './tables.ts';

/**
 * The migration to format 6 schedules this for each stored critique. It does what SQL can't: it
 * writes to the rider's journal, sends notices, and applies blocks that had left work open.
 */
export const upgradeCritique = defineJob({
  kind: 'upgrade-critique',
  async run(tx, id) {
    const row = await lockCritique(tx, id);
    await followRide(tx, row);
    await followStatus(tx, row);
    if (row.expiryCause === 'duplicate') await tellOf(tx, 'duplicate', row);
    const blocked = and(eq(requests.id, id), not(notBlocked(row.riderId, requests.providerId)));
    if (await tx.db.$count(requests, blocked))
      await endWorkBetween(tx, row.riderId, row.providerId);
  },
});
