import type { NewReport } from '@railside/domain/safety';
import { defineEvent } from '../platform/events.ts';

/** Either of the two may be the provider. */
export const personBlocked = defineEvent<{ blockerId: string; blockedId: string }>(
  'safety.person-blocked',
);

export type Reporting = NewReport & { reporterId: string };

export interface ReportTarget {
  /** Whom the report is about. */
  subjectId: string;
  /** The reported words, as they stand now. */
  excerpt: string | null;
}

/** The subject that owns this kind of thing describes it, or refuses the report. Others reply null. */
export const reportTargetAsked = defineEvent<Reporting, ReportTarget | null>(
  'safety.report-target-asked',
);
