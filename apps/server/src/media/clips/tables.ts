import { bigint, doublePrecision, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../../accounts/tables.ts';

/** A clip that is still to be cut. Its source's bytes are kept until then, even if that is deleted. */
export const pendingClips = pgTable(
  'pending_clips',
  {
    /** The ride that it will be the video of. */
    rideId: uuid().primaryKey(),
    ownerId: userId(),
    sourceBlobKey: uuid().notNull(),
    videoStream: integer().notNull(),
    audioStream: integer(),
    startSec: doublePrecision().notNull(),
    endSec: doublePrecision().notNull(),
    /** Counted against the owner's storage until the true size is known. */
    expectedBytes: bigint({ mode: 'number' }).notNull(),
  },
  (t) => [index().on(t.ownerId), index().on(t.sourceBlobKey)],
);
export type PendingClip = typeof pendingClips.$inferSelect;
