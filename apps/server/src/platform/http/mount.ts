import { MIB, Refusal, errorSchema, type Access } from '@railside/domain/core';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { JsonText } from '../db/json.ts';
import { bearerToken } from './bearer.ts';
import type { Endpoint } from './endpoint.ts';
import { tooLarge } from './errors.ts';
import { runOnce } from './idempotency.ts';
import type { Caller } from '../subject.ts';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

const JSON_TYPE = 'application/json; charset=utf-8';
const ROLE_NAMES = { rider: 'riders', provider: 'providers', admin: 'operators' };

async function admit(
  ctx: Context,
  access: Access,
  request: FastifyRequest,
): Promise<Caller | undefined> {
  if (access === 'public') return undefined;
  const caller = await ctx.authenticate(ctx, bearerToken(request));
  if (access === 'user' || caller.role === access) return caller;
  throw new Refusal(403, 'forbidden', `Only ${ROLE_NAMES[access]} can do that.`);
}

async function* limitedBody(request: FastifyRequest, limit: number): AsyncIterable<Buffer> {
  let bytes = 0;
  try {
    // Destroying the request would close the connection before a refusal could be sent.
    for await (const piece of request.raw.iterator({
      destroyOnReturn: false,
    }) as AsyncIterable<Buffer>) {
      bytes += piece.length;
      if (bytes > limit) break;
      yield piece;
    }
  } catch {
    throw new Refusal(400, 'interrupted', 'The connection closed before the whole file arrived.');
  }
  if (bytes > limit) throw tooLarge(limit);
}

function schemaOf({ route }: Endpoint): FastifySchema {
  const { summary, params, query, body, response, access, idempotent, fileBytes } = route;
  return {
    summary,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...{ 'x-access': access, 'x-idempotent': idempotent, 'x-file-bytes': fileBytes },
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: {
      ...(response ? { 200: response } : { '2xx': z.unknown().describe('Empty, or a file') }),
      '4xx': errorSchema,
    },
  };
}

export function mountEndpoint(app: FastifyInstance, ctx: Context, endpoint: Endpoint): void {
  const { route } = endpoint;
  app.route({
    method: route.method,
    url: route.path,
    schema: schemaOf(endpoint),
    bodyLimit: route.jsonBytes ?? MIB,
    // Before the body is read, so that a stranger or an oversized file costs nothing.
    async onRequest(request) {
      request.caller = await admit(ctx, route.access, request);
      if (route.fileBytes && Number(request.headers['content-length']) > route.fileBytes) {
        throw tooLarge(route.fileBytes);
      }
    },
    async handler(request, reply) {
      const { params, query, body, caller: user } = request;
      const file = route.fileBytes ? limitedBody(request, route.fileBytes) : undefined;
      const handle = (within: Context): unknown =>
        endpoint.handle(within, { params, query, body, user, file, request, reply } as never);

      const key = route.idempotent && request.headers['idempotency-key'];
      const theirs = { ...ctx, accountId: user?.id };
      const answer = await (user && typeof key === 'string'
        ? runOnce(theirs, { userId: user.id, key, request: [request.url, body] }, handle)
        : handle(theirs));
      if (answer instanceof JsonText) return reply.type(JSON_TYPE).send(answer.text);
      if (route.response) return answer;
      return reply.sent ? reply : reply.code(204).send();
    },
  });
}
