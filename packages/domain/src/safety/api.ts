import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, pageQuery, route } from '../core/index.ts';
import { newReportSchema, reportSchema } from './reports.ts';

export const blockedPersonSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  createdAt: instantSchema,
});
export type BlockedPerson = z.infer<typeof blockedPersonSchema>;

export const safetyApi = {
  report: route({
    method: 'POST',
    path: '/reports',
    summary: 'Report a critique or lesson that you paid for, a review, a profile or a message',
    access: 'user',
    body: newReportSchema,
    response: reportSchema,
  }),
  myReport: route({
    method: 'GET',
    path: '/reports/about/:id',
    summary: 'Your latest report about an item, review, profile or message, or null',
    access: 'user',
    params: idParams,
    response: z.object({ report: reportSchema.nullable() }),
  }),
  blocked: route({
    method: 'GET',
    path: '/me/blocks',
    summary: 'The people you have blocked, newest first',
    access: 'user',
    query: pageQuery,
    response: pageOf(blockedPersonSchema),
  }),
  block: route({
    method: 'PUT',
    path: '/me/blocks/:id',
    summary: 'Block a person: neither of you can find, book or write to the other',
    access: 'user',
    params: idParams,
  }),
  unblock: route({
    method: 'DELETE',
    path: '/me/blocks/:id',
    summary: 'Unblock a person',
    access: 'user',
    params: idParams,
  }),
};
