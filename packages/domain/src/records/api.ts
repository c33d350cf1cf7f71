import { z } from 'zod';
import { errorSchema, idParams, idSchema, instantSchema, pageOf, route } from '../core/index.ts';
import {
  horseFieldsSchema,
  RECORD_KINDS,
  rideFieldsSchema,
  rideServerFieldsSchema,
} from './fields.ts';

export const MAX_CHANGES_PER_PUSH = 5000;
export const MAX_RECORDS_PER_PULL = 1000;
export const MAX_CHANGES_SEEN = 50;

const fieldsSchema = z.record(z.string(), z.unknown());

/** `fields` is checked change by change, so that one bad change does not sink its batch. */
export const changeSchema = z.object({
  id: idSchema,
  kind: z.enum(RECORD_KINDS),
  recordId: idSchema,
  baseVersion: z.int().min(0).nullish(),
  /** The sender's own earlier changes to this record, which it has seen beyond `baseVersion`. */
  after: z.array(idSchema).max(MAX_CHANGES_SEEN).optional(),
  fields: fieldsSchema.optional(),
  deleted: z.boolean().optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const syncedRecordSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  recordId: idSchema,
  version: z.int(),
  fields: fieldsSchema,
  deleted: z.boolean(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

export const changeOutcomeSchema = z.object({
  id: idSchema,
  status: z.enum(['applied', 'rejected']),
  error: errorSchema.shape.error.optional(),
});
export type ChangeOutcome = z.infer<typeof changeOutcomeSchema>;

export const pushAnswerSchema = z.object({
  results: z.array(changeOutcomeSchema),
  /** Each record that the changes named, as it now stands. */
  records: z.array(syncedRecordSchema),
});
export type PushAnswer = z.infer<typeof pushAnswerSchema>;

export const pullAnswerSchema = pageOf(syncedRecordSchema).extend({ more: z.boolean() });
export type PullAnswer = z.infer<typeof pullAnswerSchema>;

export const rideSchema = z.object({
  ...rideFieldsSchema.shape,
  ...rideServerFieldsSchema.shape,
  id: idSchema,
  ownerId: idSchema,
  version: z.int(),
  playable: z.boolean(),
});
export type Ride = z.infer<typeof rideSchema>;

/** All that a provider may know of a horse. The rider's notes, rides and care are not on it. */
export const horseCardSchema = z.object({
  ...horseFieldsSchema.pick({
    name: true,
    breed: true,
    birthYear: true,
    discipline: true,
    sex: true,
    heightCm: true,
    heightUnit: true,
    level: true,
    cautions: true,
  }).shape,
  id: idSchema,
  /** Newest first. `homework` is what this provider set; the rest the rider chose to share. */
  items: z.array(
    z.object({
      id: idSchema,
      text: z.string(),
      done: z.boolean(),
      homework: z.boolean(),
      createdAt: instantSchema.optional(),
    }),
  ),
});
export type HorseCard = z.infer<typeof horseCardSchema>;

export const recordsApi = {
  push: route({
    method: 'POST',
    path: '/records/changes',
    summary: 'Apply changes to horses, rides, care, checklist items and bookmarks',
    access: 'rider',
    body: z.object({ changes: z.array(changeSchema).max(MAX_CHANGES_PER_PUSH) }),
    response: pushAnswerSchema,
  }),
  pull: route({
    method: 'GET',
    path: '/records/changes',
    summary: 'Records changed since a cursor, each as it now stands',
    access: 'rider',
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{0,15}$/, 'Expected a cursor from an earlier answer')
        .optional(),
      limit: z.coerce.number<number>().int().min(1).max(MAX_RECORDS_PER_PULL).optional(),
    }),
    response: pullAnswerSchema,
  }),
  ride: route({
    method: 'GET',
    path: '/rides/:id',
    summary: 'One of your rides, with the state of its video',
    access: 'user',
    params: idParams,
    response: rideSchema,
  }),
};
