import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { protectPages } from './edge.ts';
import { CONSOLE_APP, FONTS, WEB_APP } from '../paths.ts';

const WEB_APPS = { '/app': WEB_APP, '/console': CONSOLE_APP };
const HIDDEN = { schema: { hide: true } };
/** Expo and Vite put a digest in the name of each file under these folders. */
const NEVER_CHANGES = /^(_expo\/static|assets)\//;

function sendPath(reply: FastifyReply, root: string, path: string): FastifyReply {
  if (!extname(path)) return reply.sendFile('index.html', root);
  return reply.sendFile(
    path,
    root,
    NEVER_CHANGES.test(path) ? { immutable: true, maxAge: '1y' } : {},
  );
}

/** Serves the built web app and console. Any path that is not a file is one of their screens. */
export async function mountWebApps(app: FastifyInstance): Promise<void> {
  await app.register(async (pages) => {
    await protectPages(pages);
    await pages.register(fastifyStatic, { serve: false, preCompressed: true });
    pages.get('/', HIDDEN, (_request, reply) => reply.redirect('/app/'));
    // For the pages that the server writes itself. The web app's own copies have digests for names.
    pages.get<{ Params: { file: string } }>('/fonts/:file', HIDDEN, ({ params }, reply) =>
      reply.sendFile(params.file, FONTS, { maxAge: '30d' }),
    );
    for (const [prefix, root] of Object.entries(WEB_APPS)) {
      pages.get(prefix, HIDDEN, (_request, reply) => sendPath(reply, root, ''));
      pages.get<{ Params: { '*': string } }>(`${prefix}/*`, HIDDEN, ({ params }, reply) =>
        sendPath(reply, root, params['*']),
      );
    }
  });
}
