import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';

/** The full address of `path`, for someone other than the caller to open. */
export function publicUrl({ config }: Context, request: FastifyRequest, path: string): string {
  return `${config.RAILSIDE_PUBLIC_URL ?? `${request.protocol}://${request.host}`}${path}`;
}
