import { z } from 'zod';
import type { ErrorBody } from './refusal.ts';
import { KIB } from './units.ts';

export const SOCKET_PATH = '/ws';
export const MAX_SOCKET_MESSAGE_BYTES = 64 * KIB;
/** On each server process. A phone has one, and a second during a lesson. */
export const MAX_SOCKETS_AN_ACCOUNT = 32;
/** On each server process. Sockets that have signed in do not count. */
export const MAX_UNSIGNED_SOCKETS_AN_ADDRESS = 200;

/** The close code for a missing, expired or revoked token: refresh, then connect again. */
export const SOCKET_UNAUTHORIZED = 4401;

/** A socket's first message. Others may follow at once; they are handled in order. */
export const socketAuthSchema = z.object({ type: z.literal('auth'), token: z.string() });

/** A kind of server data. The app's query keys start with one, and refetch when it changes. */
export type Topic =
  | 'me'
  | 'wallet'
  | 'records'
  | 'rides'
  | 'critiques'
  | 'lessons'
  | 'students'
  | 'threads'
  | 'messages'
  | 'providers'
  | 'reviews'
  | 'reports'
  | 'notifications';

/** What any signed-in socket may receive. A lesson's room adds its own signals. */
export type ServerEvent =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'changed'; topics: Topic[] }
  | { type: 'push'; title: string; body: string; data: Record<string, string> }
  | ({ type: 'error' } & ErrorBody);
