import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, pageQuery, route } from '../core/index.ts';
import { cancelSchema, lessonPlanSchema, slotsQuery } from '../lessons/index.ts';
import {
  intervalSchema,
  newProposalSchema,
  proposalSchema,
  seriesBookingSchema,
  seriesEndSchema,
  seriesPreviewSchema,
  seriesSchema,
  weekSchema,
} from './schemas.ts';

/** `withUserId` keeps only what is shared with that person. */
const pairQuery = pageQuery.extend({ withUserId: idSchema.optional() });
export type PairQuery = z.output<typeof pairQuery>;

const weeksQuery = pairQuery.extend({
  from: instantSchema.optional(),
  to: instantSchema.optional(),
});
export type WeeksQuery = z.output<typeof weeksQuery>;

const previewQuery = slotsQuery.pick({ durationMin: true }).extend({
  providerId: idSchema,
  startAt: instantSchema,
  everyWeeks: z.coerce.number<number>().pipe(intervalSchema).default(1),
});
export type PreviewQuery = z.output<typeof previewQuery>;

export const seriesApi = {
  preview: route({
    method: 'GET',
    path: '/lesson-series/preview',
    summary: 'What would become of each of the first 12 weeks of a standing lesson',
    access: 'rider',
    query: previewQuery,
    response: seriesPreviewSchema,
  }),
  start: route({
    method: 'POST',
    path: '/lesson-series',
    summary: "Start a standing lesson: weekly from `startAt`, on the coach's clock",
    access: 'rider',
    idempotent: true,
    body: seriesBookingSchema,
    response: seriesSchema,
  }),
  list: route({
    method: 'GET',
    path: '/lesson-series',
    summary: 'Your standing lessons that have not ended',
    access: 'user',
    query: pairQuery,
    response: pageOf(seriesSchema),
  }),
  get: route({
    method: 'GET',
    path: '/lesson-series/:id',
    summary: 'One standing lesson, with its coming weeks',
    access: 'user',
    params: idParams,
    response: seriesSchema,
  }),
  plan: route({
    method: 'GET',
    path: '/lesson-series/:id/plan',
    summary: 'The horse, goal and emergency details that each week is booked with',
    access: 'rider',
    params: idParams,
    response: lessonPlanSchema,
  }),
  changePlan: route({
    method: 'PATCH',
    path: '/lesson-series/:id/plan',
    summary: 'Change what weeks will be booked with. `replay` also goes for booked ones to come',
    access: 'rider',
    params: idParams,
    body: lessonPlanSchema.partial(),
    response: lessonPlanSchema,
  }),
  acceptPrice: route({
    method: 'POST',
    path: '/lesson-series/:id/price',
    summary: "Agree to the coach's new price, and book any week that was waiting for that",
    access: 'rider',
    idempotent: true,
    params: idParams,
    body: z.object({ priceCredits: z.int() }),
    response: seriesSchema,
  }),
  end: route({
    method: 'POST',
    path: '/lesson-series/:id/end',
    summary: 'End a standing lesson, and cancel its booked weeks on the usual terms',
    access: 'user',
    idempotent: true,
    params: idParams,
    body: seriesEndSchema.nullish(),
    response: seriesSchema,
  }),
  keptWeeks: route({
    method: 'GET',
    path: '/lesson-weeks',
    summary: 'Your kept weeks that are not yet bookings, soonest first',
    access: 'user',
    query: weeksQuery,
    response: pageOf(weekSchema),
  }),
  week: route({
    method: 'GET',
    path: '/lesson-weeks/:id',
    summary: 'One week of a standing lesson',
    access: 'user',
    params: idParams,
    response: weekSchema,
  }),
  skipWeek: route({
    method: 'POST',
    path: '/lesson-weeks/:id/skip',
    summary: 'Skip a week. One that is booked is cancelled on the usual terms',
    access: 'user',
    idempotent: true,
    params: idParams,
    body: cancelSchema.nullish(),
    response: seriesSchema,
  }),
  moveWeek: route({
    method: 'POST',
    path: '/lesson-weeks/:id/move',
    summary: 'Put one week at another free time',
    access: 'rider',
    idempotent: true,
    params: idParams,
    body: z.object({ startAt: instantSchema }),
    response: seriesSchema,
  }),
};

const answering = { method: 'POST', params: idParams, response: proposalSchema } as const;

export const proposalsApi = {
  propose: route({
    method: 'POST',
    path: '/lesson-proposals',
    summary: 'Offer a rider a lesson, or a new time for one. No credits move',
    access: 'provider',
    idempotent: true,
    body: newProposalSchema,
    response: proposalSchema,
  }),
  list: route({
    method: 'GET',
    path: '/lesson-proposals',
    summary: 'Your open proposals, soonest first',
    access: 'user',
    query: pairQuery,
    response: pageOf(proposalSchema),
  }),
  get: route({
    method: 'GET',
    path: '/lesson-proposals/:id',
    summary: 'One proposal',
    access: 'user',
    params: idParams,
    response: proposalSchema,
  }),
  accept: route({
    ...answering,
    path: '/lesson-proposals/:id/accept',
    summary: 'Book the proposed lesson and hold its price, or take the new time',
    access: 'rider',
    idempotent: true,
    body: lessonPlanSchema.pick({ replay: true }).nullish(),
  }),
  decline: route({
    ...answering,
    path: '/lesson-proposals/:id/decline',
    summary: 'Turn a proposal down',
    access: 'rider',
  }),
  withdraw: route({
    ...answering,
    path: '/lesson-proposals/:id/withdraw',
    summary: 'Take a proposal back',
    access: 'provider',
  }),
};
