import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { protectPages } from './edge.ts';
import type { Config } from '../config.ts';
import { CONSOLE_APP, FONTS, WEB_APP } from '../paths.ts';
import { keptReleases } from './web-releases.ts';

const HIDDEN = { schema: { hide: true } };
/** Expo and Vite put a digest in the name of each file under these folders. */
const NEVER_CHANGES = /^(_expo\/static|assets)\//;

interface Build {
  root: string;
  /** Where to look for a file that a page of an earlier release asks for. */
  earlier: string[];
}

function sendPath(reply: FastifyReply, { root, earlier }: Build, path: string): FastifyReply {
  if (!extname(path)) return reply.sendFile('index.html', root);
  if (path === 'service-worker.js') reply.header('service-worker-allowed', '/');
  if (!NEVER_CHANGES.test(path)) return reply.sendFile(path, root);
  const holder = [root, ...earlier].find((folder) => existsSync(join(folder, path)));
  return reply.sendFile(path, holder ?? root, { immutable: true, maxAge: '1y' });
}

/** Serves the built web app and console. Any path that is not a file is one of their screens. */
export async function mountWebApps(app: FastifyInstance, config: Config): Promise<void> {
  const builds = {
    '/app': { root: WEB_APP, earlier: keptReleases(config.RAILSIDE_DATA) },
    '/console': { root: CONSOLE_APP, earlier: [] },
  };
  await app.register(async (pages) => {
    await protectPages(pages);
    await pages.register(fastifyStatic, { serve: false, preCompressed: true });
    pages.get('/', HIDDEN, (_request, reply) => reply.redirect('/app/'));
    // For the pages that the server writes itself. The web app's own copies have digests for names.
    pages.get<{ Params: { file: string } }>('/fonts/:file', HIDDEN, ({ params }, reply) =>
      reply.sendFile(params.file, FONTS, { maxAge: '30d' }),
    );
    for (const [prefix, build] of Object.entries(builds)) {
      pages.get(prefix, HIDDEN, (_request, reply) => sendPath(reply, build, ''));
      pages.get<{ Params: { '*': string } }>(`${prefix}/*`, HIDDEN, ({ params }, reply) =>
        sendPath(reply, build, params['*']),
      );
    }
  });
}
