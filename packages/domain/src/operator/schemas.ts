import { z } from 'zod';
import { personSchema, userSchema } from '../accounts/index.ts';
import { idSchema, instantSchema } from '../core/index.ts';
import { providerProfileSchema } from '../providers/index.ts';
import { reportSchema, type ReportKind, type ReportStatus } from '../safety/index.ts';
import { acceptanceSchema } from '../terms/index.ts';
import { ITEM_KINDS, LEDGER_REF_KINDS, LEDGER_TYPES } from '../wallet/index.ts';

export const DECISIONS = ['approve', 'reject', 'suspend', 'reinstate'] as const;

export const OPERATOR_ACTIONS = [
  ...DECISIONS,
  'refund',
  'hide_review',
  'hide_message',
  'dismiss_report',
  'run_payouts',
  'export_payouts',
  'payout_sent',
  'payout_failed',
  'grant_credits',
  'issue_reset_code',
  'set_prices',
  'confirm_order',
  'cancel_order',
  'publish_terms',
  'retry_jobs',
] as const;
export type OperatorActionKind = (typeof OPERATOR_ACTIONS)[number];

export const MAX_NOTE = 1000;
export const MAX_GRANT = 10_000;
/** The longest email. */
export const MAX_USER_QUERY = 254;

/** Why the operator acted; for an approval, what they checked. */
export const noteSchema = z.string().trim().min(1).max(MAX_NOTE);

export const REPORT_OUTCOMES = ['refunded', 'hidden', 'dismissed'] as const;
export type ReportOutcome = Exclude<ReportStatus, 'open'>;

/** The ways in which each kind of report can be closed. */
export const OUTCOMES_BY_KIND: Record<ReportKind, ReportOutcome[]> = {
  critique: ['refunded', 'dismissed'],
  lesson: ['refunded', 'dismissed'],
  review: ['hidden', 'dismissed'],
  profile: ['dismissed'],
  message: ['hidden', 'dismissed'],
};

export const applicantSchema = providerProfileSchema.extend({
  email: z.string(),
  /** What the operator checked before approving. */
  checks: z.string().nullable(),
  /** Every decision made about them, newest first, those on earlier applications included. */
  decisions: z.array(
    z.object({
      decision: z.enum(DECISIONS),
      note: z.string().nullable(),
      operatorName: z.string(),
      createdAt: instantSchema,
    }),
  ),
});
export type Applicant = z.infer<typeof applicantSchema>;

export const reportCaseSchema = reportSchema.extend({
  reporter: personSchema,
  /** The provider of the item or profile, or the author of the review. */
  subject: personSchema,
  /** The review or profile text as it read when it was reported. */
  excerpt: z.string().nullable(),
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

export const accountSchema = userSchema.pick({
  id: true,
  role: true,
  displayName: true,
  email: true,
  createdAt: true,
});

export const accountDetailSchema = accountSchema.extend({
  available: z.int(),
  held: z.int(),
  pending: z.int(),
  termsAcceptedAt: instantSchema.nullable(),
  acceptedTerms: z.array(acceptanceSchema),
  applied: z.boolean(),
  deleted: z.boolean(),
});
export type Account = z.infer<typeof accountDetailSchema>;

export const accountEntrySchema = z.object({
  id: z.int(),
  type: z.enum(LEDGER_TYPES),
  credits: z.int(),
  refKind: z.enum(LEDGER_REF_KINDS),
  refId: z.string(),
  /** For a critique or lesson: the other person, and when it was requested or was to start. */
  item: z.object({ other: personSchema, at: instantSchema }).nullable(),
  /** A charge that has not been refunded. */
  refundable: z.boolean(),
  createdAt: instantSchema,
});
export type AccountEntry = z.infer<typeof accountEntrySchema>;

export const refundSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  itemId: idSchema,
  note: noteSchema,
});
export type Refund = z.infer<typeof refundSchema>;

export const grantSchema = z.object({ credits: z.int().min(1).max(MAX_GRANT), note: noteSchema });
export type Grant = z.infer<typeof grantSchema>;

export const operatorActionSchema = z.object({
  id: z.int(),
  action: z.enum(OPERATOR_ACTIONS),
  operator: personSchema,
  subject: personSchema.nullable(),
  /** The report, item, payout or week that was acted on. */
  refId: z.string().nullable(),
  credits: z.int().nullable(),
  note: z.string().nullable(),
  createdAt: instantSchema,
});
export type OperatorAction = z.infer<typeof operatorActionSchema>;
