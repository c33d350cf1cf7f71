// What the server does as a public web server, whatever the route.
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { MINUTE, SECOND } from '@railside/domain/core';
import type { FastifyInstance } from 'fastify';
import { isLoopback } from './addresses.ts';
import type { Config } from '../config.ts';

const SELF = "'self'";
const GRACE_MS = 10 * SECOND;
const IDLE_CHECK_MS = 50;
const LONGEST_SILENCE = 2 * MINUTE;

/** For the API's answers and stored files: never run as a page, framed or kept by a shared cache. */
const DATA_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
  'cache-control': 'no-store',
};

/** Only this machine can reach a server that listens on loopback, so what calls it is its proxy. */
export function trustedProxies({ RAILSIDE_TRUSTED_PROXIES, HOST }: Config): string[] | false {
  const named = RAILSIDE_TRUSTED_PROXIES ?? (isLoopback(HOST) ? ['loopback'] : ['none']);
  return !named.includes('none') && named;
}

export function edgeOptions(config: Config): {
  trustProxy: string[] | false;
  requestTimeout: number;
  connectionTimeout: number;
} {
  return {
    trustProxy: trustedProxies(config),
    // A request may take any time while its bytes keep coming. `endSilentRequests` ends the others.
    requestTimeout: 0,
    connectionTimeout: LONGEST_SILENCE,
  };
}

/** Closes a quiet connection only if its caller owes bytes, and not while it waits for the server. */
export function endSilentRequests(app: FastifyInstance): void {
  app.addHook('onRequest', ({ raw: request }, reply, done) => {
    // Once this event has a listener, Node leaves the connection open.
    reply.raw.on('timeout', () => {
      if (request.complete) return;
      // With bytes still unread, it may be the server that holds the caller up.
      if (request.readableLength > 0) request.socket.setTimeout(app.server.timeout);
      else request.socket.destroy();
    });
    done();
  });
}

export async function protectData(app: FastifyInstance, config: Config): Promise<void> {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DATA_HEADERS);
    done();
  });
  if (config.RAILSIDE_ALLOWED_ORIGINS) {
    await app.register(cors, {
      origin: config.RAILSIDE_ALLOWED_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['content-disposition', 'content-range', 'date'],
    });
  }
}

export async function protectPages(pages: FastifyInstance): Promise<void> {
  pages.addHook('onRequest', (_request, reply, done) => {
    for (const name of Object.keys(DATA_HEADERS)) reply.removeHeader(name);
    reply.header('permissions-policy', 'camera=(self), microphone=(self), geolocation=()');
    done();
  });
  await pages.register(helmet, {
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // Skia draws with WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its style sheet as it runs.
        styleSrc: [SELF, "'unsafe-inline'"],
        // Picked and recorded files are shown, and read, before they are uploaded.
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        workerSrc: [SELF, 'blob:'],
        fontSrc: [SELF, 'data:'],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
  });
}

/** Takes no new requests and lets those under way finish. A video can play for long, so it is cut. */
export async function closeGracefully(app: FastifyInstance): Promise<void> {
  const idle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(idle);
    clearTimeout(deadline);
  }
}
