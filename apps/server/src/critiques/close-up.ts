import { Refusal } from '@railside/domain/core';
import { assertCanMove, type CritiqueVideo } from '@railside/domain/critiques';
import { pinCloseUp, pinnedCopy } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { lockOwnWork } from './moves.ts';
import type { CritiqueRow } from './tables.ts';

/**
 * Keeps the ride's close-up as it is now, whichever horse the rider chooses later. The critique
 * moves to it only on delivery, since another of the provider's devices may have a draft of the wide view.
 */
export function holdCloseUp(ctx: Context, providerId: string, id: string): Promise<CritiqueVideo> {
  return transact(ctx, async (tx) => {
    const row = await lockOwnWork(tx, providerId, id);
    assertCanMove(row.status, 'deliver');
    const copy = row.videoKey && (await pinCloseUp(tx, row.videoKey));
    if (!copy) throw new Refusal(409, 'no_close_up', "This ride's close-up is not ready.");
    return copy;
  });
}

/** The copy that a delivery was recorded over: one that was kept for it, of the critique's own ride. */
export async function recordedOver(
  tx: Context,
  { videoKey, pinnedVideo }: CritiqueRow,
  key: string | undefined,
): Promise<CritiqueVideo | null> {
  if (!key) return pinnedVideo;
  const copy = videoKey && (await pinnedCopy(tx, videoKey, key));
  if (!copy)
    throw new Refusal(422, 'unknown_copy', 'The studio did not open this copy of the ride.');
  return copy;
}
