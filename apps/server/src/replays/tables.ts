import type { ReplayChoice } from '@railside/domain/replays';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';
import { lessons } from '../lessons/tables.ts';
import { instant, primaryId } from '../platform/db/columns.ts';

/** Every yes and no to recording. When both had agreed is worked out from these. */
export const replayChoices = pgTable(
  'replay_choices',
  {
    id: primaryId(),
    userId: userId(),
    /** Null for a provider's setting. */
    lessonId: uuid().references(() => lessons.id),
    madeBy: text().$type<ReplayChoice['by']>().notNull(),
    agrees: boolean().notNull(),
    madeAt: instant().notNull(),
  },
  (t) => [index().on(t.userId, t.lessonId, t.madeAt)],
);

/** Whether the device that a provider last used for lessons can record. */
export const replayRecorders = pgTable('replay_recorders', {
  providerId: userId().primaryKey(),
  canRecord: boolean().notNull(),
});

/** A lesson has a row here from its first piece. It changes only under the lesson's lock. */
export const replays = pgTable(
  'replays',
  {
    lessonId: uuid()
      .primaryKey()
      .references(() => lessons.id),
    ownerId: userId(),
    /** Counts changes to the pieces. The video is up to date when `madeRevision` is the same. */
    revision: integer().notNull().default(0),
    madeRevision: integer().notNull().default(0),
    /** Until then another piece may be on its way, so the video waits. */
    quietAt: instant().notNull(),
    rideId: uuid(),
    videoKey: uuid().unique(),
    /** It stays deleted, whatever pieces come later. */
    deleted: boolean().notNull().default(false),
  },
  (t) => [index().on(t.ownerId)],
);
export type ReplayRow = typeof replays.$inferSelect;

export const replayPieces = pgTable(
  'replay_pieces',
  {
    /** The coach's browser chooses it. */
    id: primaryId(),
    lessonId: uuid()
      .notNull()
      .references(() => replays.lessonId, { onDelete: 'cascade' }),
    fromAt: instant().notNull(),
    toAt: instant().notNull(),
    packets: integer().notNull(),
    sizeBytes: integer().notNull(),
    /** A digest of its encoder's settings. Pieces that differ in it are not plain H.264 together. */
    encoding: text().notNull(),
    /** Its own file, which is the rider's media, until it is in the video. */
    mediaKey: uuid(),
    /** Where it is in the video, once it is. */
    firstPacket: integer(),
  },
  (t) => [index().on(t.lessonId, t.fromAt)],
);
export type PieceRow = typeof replayPieces.$inferSelect;
