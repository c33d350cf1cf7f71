import { z } from 'zod';
import { youngRiderSchema } from '../accounts/index.ts';
import { idSchema, instantSchema } from '../core/index.ts';
import { critiqueSchema, MAX_NARRATION_SEC, NARRATION_SLACK_SEC } from '../critiques/index.ts';
import { lessonSchema } from '../lessons/index.ts';
import { storable } from '../records/index.ts';
import { proposalSchema, seriesSchema } from '../series/index.ts';
import { journalRideSchema } from '../students/index.ts';
import { MAX_MESSAGE_LENGTH, RIDE_SHARE_STATES, THREAD_STANDINGS } from './rules.ts';

export const attachmentSchema = z.object({
  /** One of the rider's own rides, or a lesson or critique between the two. */
  kind: z.enum(['ride', 'lesson', 'critique']),
  id: idSchema,
  /** For a critique, the moment of its narration that the message is about. */
  atSec: z
    .number()
    .min(0)
    .max(MAX_NARRATION_SEC + NARRATION_SLACK_SEC)
    .optional(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const newMessageSchema = z
  .object({
    /** Made by the sender. Sending the same id again changes nothing. */
    id: idSchema,
    text: storable.trim().max(MAX_MESSAGE_LENGTH),
    attachment: attachmentSchema.optional(),
  })
  .refine(({ text, attachment }) => text !== '' || attachment !== undefined, {
    path: ['text'],
    message: 'A message needs text or an attachment',
  });
export type NewMessage = z.infer<typeof newMessageSchema>;

/** A `message` was written by a person. The rest record what happened between the two. */
export const ENTRY_KINDS = [
  'message',
  'lesson_booked',
  'lesson_moved',
  'lesson_cancelled',
  'lesson_wrapped_up',
  'fee_waived',
  'proposal_made',
  'series_started',
  'week_skipped',
  'series_ended',
  'critique_requested',
  'critique_delivered',
  'critique_ended',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** All that a provider sees of a ride that was attached to a message. */
export const sharedRideSchema = journalRideSchema
  .omit({ practised: true })
  .extend({ horseName: z.string().nullable(), expiresAt: instantSchema });
export type SharedRide = z.infer<typeof sharedRideSchema>;

const rideCardSchema = z.object({
  kind: z.literal('ride'),
  id: idSchema,
  state: z.enum(RIDE_SHARE_STATES),
  expiresAt: instantSchema,
  /** Null unless the ride is shared now. */
  ride: sharedRideSchema
    .pick({
      rideDate: true,
      type: true,
      title: true,
      exercises: true,
      horseName: true,
      thumbnailKey: true,
    })
    .nullable(),
});
export type RideCard = z.infer<typeof rideCardSchema>;

const lessonCardSchema = lessonSchema
  .pick({
    id: true,
    startAt: true,
    durationMin: true,
    status: true,
    refunded: true,
    waived: true,
    horseName: true,
    wrapUp: true,
  })
  .extend({ kind: z.literal('lesson') });
export type LessonCard = z.infer<typeof lessonCardSchema>;

const critiqueCardSchema = critiqueSchema
  .pick({ id: true, rideDate: true, horseName: true, status: true, expiryCause: true })
  .extend({ kind: z.literal('critique'), rideDeleted: z.boolean() });
export type CritiqueCard = z.infer<typeof critiqueCardSchema>;

const seriesCardSchema = seriesSchema
  .pick({ id: true, usualAt: true, everyWeeks: true, durationMin: true, endedBy: true })
  .extend({ kind: z.literal('series') });
export type SeriesCard = z.infer<typeof seriesCardSchema>;

/** What an entry is about, as that stands now. */
export const cardSchema = z.discriminatedUnion('kind', [
  rideCardSchema,
  lessonCardSchema,
  critiqueCardSchema,
  seriesCardSchema,
  proposalSchema.extend({ kind: z.literal('proposal') }),
]);
export type MessageCard = z.infer<typeof cardSchema>;
export type CardKind = MessageCard['kind'];

export const messageSchema = z.object({
  id: idSchema,
  /** Counts up through the thread, in the order that the server took its entries. */
  position: z.int(),
  kind: z.enum(ENTRY_KINDS),
  /** Who wrote it or did it. Null for what neither did, such as an expiry. */
  senderId: idSchema.nullable(),
  text: z.string(),
  /** The operator removed its words after a report. */
  removed: z.boolean(),
  card: cardSchema.optional(),
  /** The moment of the card's critique. */
  atSec: z.number().nullable(),
  /** The start of the lesson that was booked, moved or skipped, and the one that it was moved from. */
  startAt: instantSchema.nullable(),
  formerStartAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** Reaches both people's open apps on the socket, so that showing a message takes no request. */
export interface MessageArrived {
  type: 'message';
  /** The other person. */
  userId: string;
  message: Message;
}

export const threadSchema = z.object({
  /** The other person. */
  userId: idSchema,
  displayName: z.string(),
  youngRider: youngRiderSchema,
  photoUrl: z.string().nullable(),
  standing: z.enum(THREAD_STANDINGS),
  /** How many of the other person's messages are unread. */
  unread: z.int(),
  /** The position of the last entry that the caller has read. */
  readPosition: z.int(),
  /** The newest unread message, or else the newest entry, with only the start of its text. */
  last: messageSchema
    .pick({ kind: true, senderId: true, text: true, removed: true, createdAt: true })
    .extend({ cardKind: z.string().nullable() })
    .nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

/** A message as the operator sees it. What was attached is named, and cannot be opened. */
export const quotedMessageSchema = messageSchema
  .pick({ id: true, text: true, removed: true, createdAt: true })
  .extend({ senderName: z.string(), cardKind: z.string().nullable() });
export type QuotedMessage = z.infer<typeof quotedMessageSchema>;
