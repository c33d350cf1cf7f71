import { z } from 'zod';
import { route } from '../core/index.ts';

export const statusApi = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is up',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  ready: route({
    method: 'GET',
    path: '/ready',
    summary: 'Whether the server can reach its database: 503 if not',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  info: route({
    method: 'GET',
    path: '/info',
    summary: 'What this installation offers',
    access: 'public',
    response: z.object({
      demo: z.boolean(),
      billing: z.boolean(),
      mail: z.boolean(),
      contact: z.string().nullable(),
      /** The latest version of the operator's own terms, if there are any. */
      termsVersion: z.int().optional(),
    }),
  }),
};

export type ServerInfo = z.infer<typeof statusApi.info.response>;
