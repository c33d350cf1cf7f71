import { z } from 'zod';
import { calendarDateSchema } from '../core/index.ts';
import { outcomeReasonSchema } from '../lessons/index.ts';

/** What a deployment can be without. */
export const SETUP_STEPS = [
  'operator',
  'tls',
  'relay',
  'contact',
  'mail',
  'prices',
  'terms',
  'receipts',
  'push',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

const gapSchema = z.object({ step: z.enum(SETUP_STEPS), text: z.string() });
export type Gap = z.infer<typeof gapSchema>;

const deadJobsSchema = z.object({ kind: z.string(), jobs: z.int(), error: z.string().nullable() });
export type DeadJobs = z.infer<typeof deadJobsSchema>;

/** From a Monday at 00:00 UTC to the next, as for payouts. */
const weekSchema = z.object({
  week: calendarDateSchema,
  /** What the orders that were confirmed came to, in each currency. */
  takings: z.array(z.object({ currency: z.string(), amountMinor: z.int(), orders: z.int() })),
  credits: z.object({ ordered: z.int(), inStores: z.int(), granted: z.int() }),
  lessons: z.partialRecord(outcomeReasonSchema, z.int()),
});
export type WeekFigures = z.infer<typeof weekSchema>;

export const overviewSchema = z.object({
  waiting: z.object({ applications: z.int(), reports: z.int(), orders: z.int(), payouts: z.int() }),
  deadJobs: z.array(deadJobsSchema),
  thisWeek: weekSchema,
  lastWeek: weekSchema,
  credits: z.object({
    /** These two leave out deleted accounts, whose credits can never be spent. */
    available: z.int(),
    held: z.int(),
    /** Earned and not yet in a payout. */
    owed: z.int(),
  }),
  missing: z.array(gapSchema),
});
export type Overview = z.infer<typeof overviewSchema>;
