import type {
  Annotation,
  CritiqueStatus,
  CritiqueVideo,
  ExpiryCause,
  PlaybackEvent,
  RecordingDevice,
  ZoomEvent,
} from '@railside/domain/critiques';
import { sql } from 'drizzle-orm';
import {
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables.ts';
import { instant, primaryId } from '../platform/db/columns.ts';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

const person = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const critiqueRequests = pgTable(
  'critique_requests',
  {
    id: primaryId(),
    riderId: person(),
    providerId: person(),
    /** The ride may be deleted once the critique is closed, so what names it is copied here. */
    rideId: uuid().notNull(),
    rideDate: date().notNull(),
    horseId: uuid(),
    horseName: text(),
    /** Null once the ride is deleted. */
    videoKey: text(),
    /** The playback copy that the studio opened on, or once delivered, the one that was recorded over. */
    pinnedVideo: jsonb().$type<CritiqueVideo>(),
    questions: text().notNull(),
    priceCredits: integer().notNull(),
    status: text().$type<CritiqueStatus>().notNull(),
    expiryCause: text().$type<ExpiryCause>(),
    /** The provider's words on declining or handing back. */
    declineReason: text(),
    requestedAt: instant().notNull(),
    acceptedAt: instant(),
    deliveredAt: instant(),
    closedAt: instant(),
    /** A suspension or a block ends a provider's access for good, even to work already delivered. */
    accessEndedAt: instant(),
  },
  (t) => [
    index().on(t.riderId, t.requestedAt, t.id),
    index().on(t.providerId, t.requestedAt, t.id),
    index('critique_requests_queue')
      .on(t.providerId, t.requestedAt, t.id)
      .where(sql`${t.status} in ('requested', 'accepted', 'in_review')`),
    uniqueIndex('critique_requests_one_open')
      .on(t.rideId, t.providerId)
      .where(sql`${t.status} in ('requested', 'accepted', 'in_review')`),
    index().on(t.rideId),
  ],
);
export type CritiqueRow = typeof critiqueRequests.$inferSelect;

const requestId = () =>
  uuid()
    .notNull()
    .references(() => critiqueRequests.id);

export const critiques = pgTable('critiques', {
  requestId: requestId().primaryKey(),
  /** Null once the ride is deleted: playback goes, and the summary stays. */
  audioKey: text(),
  annotations: jsonb().$type<Annotation[]>().notNull(),
  playback: jsonb().$type<PlaybackEvent[]>().notNull(),
  zoom: jsonb().$type<ZoomEvent[]>().notNull().default([]),
  summary: text().notNull(),
  homework: text().array().notNull(),
  durationSec: doublePrecision().notNull(),
});

/** Small and short-lived, so kept here: they go in the transaction that closes their critique. */
export const voiceSegments = pgTable(
  'voice_segments',
  {
    requestId: requestId(),
    id: uuid().notNull(),
    durationSec: doublePrecision().notNull(),
    aac: bytes().notNull(),
    recordedOn: text().$type<RecordingDevice>(),
  },
  (t) => [primaryKey({ columns: [t.requestId, t.id] })],
);
