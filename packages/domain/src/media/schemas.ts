import { z } from 'zod';
import { idSchema, instantSchema } from '../core/index.ts';
import { VIDEO_FAULTS } from './limits.ts';

export const uploadTicketSchema = z.object({
  id: idSchema,
  chunkBytes: z.int(),
  /** Opens this upload's routes and nothing else, so a transfer can outlive the access token. */
  token: z.string(),
});
export type UploadTicket = z.infer<typeof uploadTicketSchema>;

export const chunkHeadersSchema = z.object({
  'content-length': z.coerce.number<string>().optional(),
  'content-range': z.string().optional(),
  /**
   * After a lost connection, browsers and phones may send a request again without telling the app.
   * Past this many starts from before the kept bytes it is refused, so that the app can skip ahead.
   */
  'max-restarts': z.coerce.number<string>().int().min(0).optional(),
});
export type ChunkHeaders = z.infer<typeof chunkHeadersSchema>;

export const uploadOutcomeSchema = z.object({
  state: z.enum(['uploading', 'uploaded', 'failed']),
  fault: z.enum(VIDEO_FAULTS).nullable(),
});
export type UploadOutcome = z.infer<typeof uploadOutcomeSchema>;

export const uploadStatusSchema = uploadOutcomeSchema.extend({
  id: idSchema,
  rideId: idSchema,
  sizeBytes: z.int(),
  chunkBytes: z.int(),
  /** The chunks that are safely stored, in order. */
  chunks: z.array(z.int()),
  /** The chunks that were cut, each with how many of its first bytes were kept. */
  partial: z.array(z.object({ index: z.int(), bytes: z.int() })),
});
export type UploadStatus = z.infer<typeof uploadStatusSchema>;

/** The status comes with the ticket, so that sending can start a round trip sooner. */
export const openedUploadSchema = uploadStatusSchema.extend(uploadTicketSchema.shape);
export type OpenedUpload = z.infer<typeof openedUploadSchema>;

/** A video as it is shown: upright, with square pixels. */
export const videoShapeSchema = z.object({
  width: z.int(),
  height: z.int(),
  fps: z.number(),
  durationSec: z.number(),
});
export type VideoShape = z.infer<typeof videoShapeSchema>;

export const mediaLinkSchema = z.object({
  url: z.string(),
  expiresAt: instantSchema,
  /** Null for a photo or a voice track. */
  video: videoShapeSchema.nullable(),
});
export type MediaLink = z.infer<typeof mediaLinkSchema>;

/** `private` is its owner's, and reaches others only by a grant. `everyone` is for profile photos. */
export const audienceSchema = z.enum(['private', 'everyone']);
export type Audience = z.infer<typeof audienceSchema>;

/** Marks "Your ride is in", so that the app shows the server's push and its own alert as one. */
export function arrivalKey(rideId: string): string {
  return `ride-is-in:${rideId}`;
}
