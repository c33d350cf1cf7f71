import { z } from 'zod';
import { DAY, idSchema, instantSchema, later } from '../core/index.ts';

export const REPORT_KINDS = ['critique', 'lesson', 'review', 'profile', 'message'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_STATUSES = ['open', 'refunded', 'hidden', 'dismissed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const REPORT_WINDOW_DAYS = 7;
export const MIN_REPORT_REASON = 10;
export const MAX_REPORT_REASON = 1000;

/** Whether a critique or lesson that was charged at `capturedAt` can still be reported. */
export function isReportable(capturedAt: Date, now: Date): boolean {
  return now <= later(capturedAt, REPORT_WINDOW_DAYS * DAY);
}

export const newReportSchema = z.object({
  kind: z.enum(REPORT_KINDS),
  /** The critique, lesson, review or message; for a profile, the provider. */
  targetId: idSchema,
  reason: z.string().trim().min(MIN_REPORT_REASON).max(MAX_REPORT_REASON),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const reportSchema = z.object({
  id: idSchema,
  kind: z.enum(REPORT_KINDS),
  targetId: idSchema,
  reason: z.string(),
  status: z.enum(REPORT_STATUSES),
  /** What the operator wrote when deciding. */
  answer: z.string().nullable(),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;
