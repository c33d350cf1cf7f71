import { z } from 'zod';
import { youngRiderSchema } from '../accounts/index.ts';
import { calendarDateSchema, idSchema, instantSchema } from '../core/index.ts';
import { closeUpSchema } from '../media/follow.ts';
import { horseCardSchema, resultSchema } from '../records/index.ts';
import {
  MAX_NARRATION_SEC,
  MAX_VOICE_SEGMENTS,
  NARRATION_SLACK_SEC,
  narrationSchema,
} from './narration.ts';
import { CRITIQUE_STATUSES, EXPIRY_CAUSES } from './status.ts';

export const MAX_QUESTIONS_LENGTH = 500;
export const MAX_DECLINE_REASON_LENGTH = 300;
export const MIN_SUMMARY_LENGTH = 20;
export const MAX_SUMMARY_LENGTH = 2000;
export const MAX_HOMEWORK_ITEMS = 5;
export const MAX_HOMEWORK_LENGTH = 200;

export const critiqueRequestSchema = z.object({
  providerId: idSchema,
  rideId: idSchema,
  questions: z.string().trim().max(MAX_QUESTIONS_LENGTH).default(''),
  /** The price that the rider saw. */
  priceCredits: z.int().min(1).optional(),
});
export type CritiqueRequest = z.output<typeof critiqueRequestSchema>;

/** For declining a request, and for handing back accepted work. */
export const declineSchema = z.object({
  reason: z.string().trim().min(1).max(MAX_DECLINE_REASON_LENGTH),
});

export const writeUpSchema = z.object({
  summary: z.string().trim().min(MIN_SUMMARY_LENGTH).max(MAX_SUMMARY_LENGTH),
  /** "Work on next": each item joins the horse's checklist. */
  homework: z
    .array(z.string().trim().min(1).max(MAX_HOMEWORK_LENGTH))
    .max(MAX_HOMEWORK_ITEMS)
    .default([]),
});
export type WriteUp = z.output<typeof writeUpSchema>;

export const voiceSegmentSchema = z.object({
  id: idSchema,
  durationSec: z
    .number()
    .min(0.001)
    .max(MAX_NARRATION_SEC + NARRATION_SLACK_SEC),
});
export type VoiceSegment = z.infer<typeof voiceSegmentSchema>;

export const recordingDeviceSchema = z.enum(['ios', 'android', 'web']);
export type RecordingDevice = z.infer<typeof recordingDeviceSchema>;

/** `recordedOn` lets a provider's other devices say where the draft is. */
export const heldSegmentSchema = voiceSegmentSchema.extend({
  recordedOn: recordingDeviceSchema.nullable(),
});
export type HeldSegment = z.infer<typeof heldSegmentSchema>;

export const deliverySchema = z.object({
  ...writeUpSchema.shape,
  ...narrationSchema.shape,
  /** The close-up that it was recorded over. Left out, it is the copy that the studio opened on. */
  videoKey: idSchema.optional(),
  /** The voice in order, with each segment's length by the clock that timed the events. */
  segments: z
    .array(voiceSegmentSchema)
    .min(1)
    .max(MAX_VOICE_SEGMENTS)
    .refine(
      (segments) => new Set(segments.map(({ id }) => id)).size === segments.length,
      'A segment may appear once',
    ),
});
export type Delivery = z.output<typeof deliverySchema>;

export const critiqueVideoSchema = z.object({
  key: z.string(),
  /** As displayed, after rotation. */
  width: z.number(),
  height: z.number(),
  fps: z.number(),
  durationSec: z.number(),
});
export type CritiqueVideo = z.infer<typeof critiqueVideoSchema>;

export const critiqueSchema = z.object({
  id: idSchema,
  riderId: idSchema,
  riderName: z.string(),
  youngRider: youngRiderSchema,
  providerId: idSchema,
  providerName: z.string(),
  rideId: idSchema,
  rideDate: calendarDateSchema,
  horseName: z.string().nullable(),
  /** Null when the ride has no picture yet, or the caller may no longer see it. */
  posterKey: z.string().nullable(),
  questions: z.string(),
  priceCredits: z.int(),
  status: z.enum(CRITIQUE_STATUSES),
  /** Null unless the status is `expired`. */
  expiryCause: z.enum(EXPIRY_CAUSES).nullable(),
  /** The provider's words on declining or handing back. */
  declineReason: z.string().nullable(),
  requestedAt: instantSchema,
  acceptedAt: instantSchema.nullable(),
  deliveredAt: instantSchema.nullable(),
  /** When it was declined, expired or refunded. */
  closedAt: instantSchema.nullable(),
  expiresAt: instantSchema.nullable(),
});
export type Critique = z.infer<typeof critiqueSchema>;

export const critiqueDetailSchema = critiqueSchema.extend({
  /** Null while it is being prepared, once it is deleted, and when the caller's access has ended. */
  video: critiqueVideoSchema.nullable(),
  /** How the ride's close-up stands. Null until someone asks for one. */
  closeUp: closeUpSchema.shape.state.nullable(),
  rideDeleted: z.boolean(),
  /** For the provider, while their access lasts. */
  horse: horseCardSchema.nullable(),
  /** The ride's score or time, on the same terms. */
  result: resultSchema.nullable(),
  summary: z.string().nullable(),
  homework: z.array(z.string()),
});
export type CritiqueDetail = z.infer<typeof critiqueDetailSchema>;

export const deliveredNarrationSchema = z.object({
  requestId: idSchema,
  audioKey: z.string(),
  durationSec: z.number(),
  ...narrationSchema.shape,
});
export type DeliveredNarration = z.infer<typeof deliveredNarrationSchema>;
