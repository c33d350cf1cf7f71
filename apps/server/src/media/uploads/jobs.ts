import { idSchema } from '@railside/domain/core';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { schedule, type Job } from '../../platform/jobs/jobs.ts';
import type { UploadRow } from '../tables.ts';

export const ofUpload = z.object({ uploadId: idSchema });
export type UploadJob = Job<z.infer<typeof ofUpload>>;

/** Schedules work on an upload, in its owner's turn. */
export function scheduleFor(
  ctx: Context,
  job: UploadJob,
  upload: UploadRow,
  dueAt?: Date,
): Promise<void> {
  return schedule(ctx, job, { uploadId: upload.id }, { dueAt, accountId: upload.ownerId });
}
