import { z } from 'zod';
import { errorSchema, idParams, idSchema, instantSchema, pageOf, route } from '../core/index.ts';
import {
  horseFieldsSchema,
  RECORD_KINDS,
  RECORD_LIMITS,
  rideFieldsSchema,
  rideServerFieldsSchema,
} from './fields.ts';

export const MAX_CHANGES_PER_PUSH = 5000;
export const MAX_RECORDS_PER_PULL = 1000;
export const MAX_CHANGES_SEEN = 50;
/** How many edit ids a record's history, or a change's `seen`, can hold. */
export const MAX_EDITS_KNOWN = 200;

/** Refuses a request whose `mark` the server has no record of. */
export const JOURNAL_RESTORED = 'journal_restored';

const fieldsSchema = z.record(z.string(), z.unknown());

/** A change's id, or `v3` for a write at version 3 that had none. */
export const editIdSchema = z.string().regex(/^[\w-]{1,36}$/);
export const editTimeSchema = z.int().min(0).max(Date.UTC(9999, 0));
const editIdsSchema = z.array(editIdSchema).max(MAX_EDITS_KNOWN);

/** The record's version when a value was written, the edit that wrote it, and when that was made. */
export const stampSchema = z.tuple([
  z.int().min(0),
  editIdSchema.optional(),
  editTimeSchema.optional(),
]);
export type Stamp = z.infer<typeof stampSchema>;

const lineageSchema = z.object({
  stamps: z.record(z.string().regex(/^[\w*/-]{1,80}$/), stampSchema),
  /** The edits that the record has taken in, besides those that its stamps name. */
  history: editIdsSchema,
});

/** `fields` is checked change by change, so that one bad change does not sink its batch. */
export const changeSchema = z.object({
  id: idSchema,
  kind: z.enum(RECORD_KINDS),
  recordId: idSchema,
  baseVersion: z.int().min(0).nullish(),
  /** The edits whose values the sender had. Unlike `baseVersion`, it stays true after a restore. */
  seen: editIdsSchema.optional(),
  /** The sender's own earlier changes to this record, which it has also seen. */
  after: z.array(idSchema).max(MAX_CHANGES_SEEN).optional(),
  /** By the sender's clock. Without it, the change counts as made on arrival. */
  madeAt: instantSchema.optional(),
  fields: fieldsSchema.optional(),
  /** Each list in `fields` as the sender had it before, which shows the items that it changed. */
  listsBefore: z.record(z.string(), z.array(z.string()).max(RECORD_LIMITS.workedOn)).optional(),
  /** The kept values to let go, by `keptKey`. */
  dismissed: z.array(z.string()).max(RECORD_LIMITS.keptTexts).optional(),
  deleted: z.boolean().optional(),
  /** With a deletion, the attachments that its sender saw. Any other is kept for the horse. */
  attachmentIds: z.array(idSchema).optional(),
  /** Makes this a phone's whole copy of a record, sent because a restored server lost part of it. */
  copy: lineageSchema.extend({ hadVideo: z.boolean().optional() }).optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const syncedRecordSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  recordId: idSchema,
  version: z.int(),
  fields: fieldsSchema,
  deleted: z.boolean(),
  ...lineageSchema.partial().shape,
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;
export type StampedRecord = Required<SyncedRecord>;

export const changeOutcomeSchema = z.object({
  id: idSchema,
  status: z.enum(['applied', 'rejected']),
  error: errorSchema.shape.error.optional(),
});
export type ChangeOutcome = z.infer<typeof changeOutcomeSchema>;

/** Names a moment in a rider's journal. Send back the latest, and the server can tell if it lost it. */
const markSchema = idSchema.optional();

export const pushSchema = z.object({
  changes: z.array(changeSchema).max(MAX_CHANGES_PER_PUSH),
  /** The sender's clock as it sends, which lets the server correct each `madeAt`. */
  sentAt: instantSchema.optional(),
  mark: markSchema,
});
export type Push = z.infer<typeof pushSchema>;

export const pushAnswerSchema = z.object({
  results: z.array(changeOutcomeSchema),
  /** Each record that the changes named, as it now stands. */
  records: z.array(syncedRecordSchema),
  mark: markSchema,
});
export type PushAnswer = z.infer<typeof pushAnswerSchema>;

export const pullAnswerSchema = pageOf(syncedRecordSchema).extend({
  more: z.boolean(),
  mark: markSchema,
});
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
    summary:
      'Apply changes to horses, rides, plans, care, checklist items, bookmarks and attachments',
    access: 'rider',
    body: pushSchema,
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
      mark: markSchema,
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
