import { defineJob, UPKEEP } from '../platform/jobs/jobs.ts';
import { eitherHasBlocked } from '../safety/index.ts';
import { followStatus, lockCritique, ofCritique } from './moves.ts';
import { tellOf } from './notices.ts';
import { endWorkBetween } from './removal.ts';
import { followRide } from './ride.ts';

/**
 * The migration to format 6 schedules this for each stored critique. It does what SQL can't: it
 * writes to the rider's journal, sends notices, and applies blocks that had left work open.
 */
export const upgradeCritique = defineJob({
  kind: 'upgrade-critique',
  queue: UPKEEP,
  payload: ofCritique,
  async run(tx, { critiqueId: id }) {
    const row = await lockCritique(tx, id);
    await followRide(tx, row);
    await followStatus(tx, row);
    if (row.expiryCause === 'duplicate') await tellOf(tx, 'duplicate', row);
    const { riderId, providerId } = row;
    if (await eitherHasBlocked(tx, riderId, providerId))
      await endWorkBetween(tx, riderId, providerId);
  },
});
