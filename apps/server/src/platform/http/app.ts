import swagger from '@fastify/swagger';
import { Refusal, type RefusalStatus } from '@railside/domain/core';
import fastJson from 'fast-json-stringify';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { edgeOptions, endSilentRequests, protectData } from './edge.ts';
import { checked, errorBody, refusalFor, tooLarge } from './errors.ts';
import { mountEndpoint } from './mount.ts';
import { mountSockets } from '../realtime/sockets.ts';
import { mountWebApps } from './web-apps.ts';

/** OpenAPI 3.0's `nullable` serialises fastest, but the serialiser refuses its exclusive bounds. */
const SERIALIZER_DIALECT: z.core.ToJSONSchemaParams = {
  target: 'openapi-3.0',
  override({ jsonSchema }) {
    delete jsonSchema.exclusiveMinimum;
    delete jsonSchema.exclusiveMaximum;
  },
};

/** Compiled on first use: compiling every route's at start would take seconds. */
function serializerFor(schema: z.ZodType): (answer: unknown) => string {
  let serialize: ((answer: unknown) => string) | undefined;
  return (answer) => {
    serialize ??= fastJson(z.toJSONSchema(schema, SERIALIZER_DIALECT) as fastJson.AnySchema);
    return serialize(answer);
  };
}

function httpRefusal(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') return tooLarge(request.routeOptions.bodyLimit);
  const status = error.statusCode ?? 500;
  return status < 500 ? new Refusal(status as RefusalStatus, 'invalid', error.message) : undefined;
}

export async function buildHttp(ctx: Context): Promise<FastifyInstance> {
  function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    const refusal = refusalFor(error) ?? httpRefusal(error, request);
    if (!refusal)
      ctx.log.error({ err: error, route: request.routeOptions.url }, 'a request failed');
    void reply
      .code(refusal?.status ?? 500)
      .type('application/json')
      .send(errorBody(refusal));
  }

  const app = Fastify({
    ...edgeOptions(ctx.config),
    frameworkErrors: answerError,
    routerOptions: { maxParamLength: 600 },
  });
  endSilentRequests(app);
  await protectData(app, ctx.config);
  app.decorateRequest('caller');
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    try {
      return { value: checked(schema, input ?? {}) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) => serializerFor(schema));
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is no such route. /openapi.json lists them.');
  });
  // The route's pattern, never its URL: links carry signatures.
  app.addHook('onResponse', (request, reply, done) => {
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    ctx.log[reply.statusCode < 400 ? 'debug' : 'info'](line, 'request');
    done();
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Railside', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  const endpoints = ctx.subjects.flatMap(({ routes = [], demoRoutes = [] }) =>
    ctx.config.demo ? [...routes, ...demoRoutes] : routes,
  );
  const takes = {
    json: endpoints.filter(({ route }) => route.body),
    other: endpoints.filter(({ route }) => !route.body),
  };
  for (const endpoint of takes.json) mountEndpoint(app, ctx, endpoint);
  await app.register((unparsed, _options, done) => {
    // Whatever type such a body claims, it is a file for its handler to stream, or is ignored.
    unparsed.removeAllContentTypeParsers();
    unparsed.addContentTypeParser('*', (_request, _body, parsed) => parsed(null));
    for (const endpoint of takes.other) mountEndpoint(unparsed, ctx, endpoint);
    done();
  });
  await mountSockets(app, ctx);
  await mountWebApps(app, ctx.config);
  return app;
}
