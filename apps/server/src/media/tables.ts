import type {
  Audience,
  CloseUp,
  FollowView,
  HorseChoice,
  Span,
  UploadOutcome,
  VideoFault,
  VideoShape,
} from '@railside/domain/media';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userId } from '../accounts/tables.ts';
import { instant, primaryId } from '../platform/db/columns.ts';
import type { VideoFacts } from './video/facts.ts';

/** A ride's video is its `original`, and the `quick`, `lean` and `close` copies and `thumbnail` made of it. */
export type MediaKind =
  'original' | 'quick' | 'lean' | 'close' | 'thumbnail' | 'photo' | 'document' | 'audio' | 'piece';

const byteCount = () => bigint({ mode: 'number' });

export const media = pgTable(
  'media',
  {
    key: primaryId(),
    /** The original that this was made from, or else its own key. Grants and deletion go by it. */
    rootKey: uuid().notNull(),
    /** Apart from `key`, which a phone may choose. */
    blobKey: uuid().notNull().unique(),
    ownerId: userId(),
    kind: text().$type<MediaKind>().notNull(),
    audience: text().$type<Audience>().notNull().default('private'),
    contentType: text().notNull(),
    sizeBytes: byteCount().notNull(),
    shape: jsonb().$type<VideoShape>(),
    /** A critique was drawn on this copy, so it outlives a better one. */
    pinned: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (t) => [
    // A video keeps each close-up that a critique was drawn on, so it may have several.
    uniqueIndex()
      .on(t.rootKey, t.kind)
      .where(sql`${t.kind} <> 'close'`),
    index().on(t.rootKey),
    index().on(t.ownerId),
  ],
);
export type MediaRow = typeof media.$inferSelect;

/** The work on a video's close-up, and what came of it. */
export const closeUps = pgTable('close_ups', {
  videoKey: uuid()
    .primaryKey()
    .references(() => media.key, { onDelete: 'cascade' }),
  state: text().$type<CloseUp['state']>().notNull(),
  reason: text().$type<CloseUp['reason']>(),
  choice: jsonb().$type<HorseChoice>(),
  /** Counts the choices, so that work on an earlier one is thrown away. */
  revision: integer().notNull().default(0),
  /** The copy that `views` describes. */
  copyKey: uuid(),
  views: jsonb().$type<FollowView[]>().notNull().default([]),
  severalHorses: boolean().notNull().default(false),
  changedAt: instant().notNull(),
});
export type CloseUpRow = typeof closeUps.$inferSelect;

export const mediaGrants = pgTable(
  'media_grants',
  {
    rootKey: uuid()
      .notNull()
      .references(() => media.key, { onDelete: 'cascade' }),
    userId: userId(),
    /** The critique or lesson that the grant is for. */
    refId: uuid().notNull(),
    /** Null while that work is open. */
    until: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.rootKey, t.userId, t.refId] }),
    index().on(t.refId),
    index().on(t.userId),
  ],
);

/** A ride's latest upload. A finished one stays, so that a phone that missed the end can ask. */
export const uploads = pgTable(
  'uploads',
  {
    id: primaryId(),
    ownerId: userId(),
    rideId: uuid().notNull().unique(),
    fileId: uuid(),
    /** Names the partial blob, and then the original. */
    videoKey: uuid().notNull().unique(),
    handle: text().notNull(),
    sizeBytes: byteCount().notNull(),
    chunkBytes: integer().notNull(),
    storedBytes: byteCount().notNull().default(0),
    state: text().$type<UploadOutcome['state']>().notNull().default('uploading'),
    fault: text().$type<VideoFault>(),
    /** The part to keep, of a video that its device could not cut. */
    span: jsonb().$type<Span>(),
    facts: jsonb().$type<VideoFacts>(),
    activeAt: instant().notNull(),
    /** When its transcode first ran out of tries. */
    stalledAt: instant(),
  },
  (t) => [
    index().on(t.ownerId, t.state),
    index('uploads_unfinished')
      .on(t.activeAt)
      .where(sql`${t.state} = 'uploading'`),
  ],
);
export type UploadRow = typeof uploads.$inferSelect;

export const uploadChunks = pgTable(
  'upload_chunks',
  {
    uploadId: uuid()
      .notNull()
      .references(() => uploads.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    checksum: byteCount().notNull(),
    receipt: text().notNull(),
  },
  (t) => [primaryKey({ columns: [t.uploadId, t.index] })],
);

/** Bytes of a chunk that was cut, each run in a blob of its own. They join up from byte 0. */
export const uploadPieces = pgTable(
  'upload_pieces',
  {
    blobKey: primaryId(),
    /** Null once the piece is no longer needed, until its blob has been deleted. */
    uploadId: uuid().references(() => uploads.id, { onDelete: 'set null' }),
    index: integer().notNull(),
    /** Within the chunk. `endsAt` is the first byte that the piece does not hold. */
    startsAt: integer().notNull(),
    endsAt: integer().notNull(),
    /** How many requests have set out to send these bytes again. */
    restarts: integer().notNull().default(0),
  },
  (t) => [index().on(t.uploadId, t.index)],
);
