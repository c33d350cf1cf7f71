import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const WEB_APPS = { '/app': '../../../mobile/dist/web', '/console': '../../../console/dist' };
const HIDDEN = { schema: { hide: true } };
const HASHED_NAME = /[.-][\w-]{8,}\.\w+$/;

/** Serves the built web app and console. Any path that is not a file is one of their screens. */
export async function mountWebApps(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    serve: false,
    preCompressed: true,
    root: import.meta.dirname,
  });
  app.get('/', HIDDEN, (_request, reply) => reply.redirect('/app/'));
  for (const [prefix, folder] of Object.entries(WEB_APPS)) {
    const root = fileURLToPath(new URL(folder, import.meta.url));
    app.get(prefix, HIDDEN, (_request, reply) => reply.sendFile('index.html', root));
    app.get<{ Params: { '*': string } }>(
      `${prefix}/*`,
      HIDDEN,
      ({ params: { '*': path } }, reply) =>
        reply.sendFile(
          extname(path) ? path : 'index.html',
          root,
          HASHED_NAME.test(path) ? { immutable: true, maxAge: '1y' } : {},
        ),
    );
  }
}
