import type { Role } from '@railside/domain/accounts';
import type { Context } from './context.ts';
import type { Endpoint } from './endpoint.ts';
import type { Job } from './jobs.ts';
import type { MessageHandler } from './sockets.ts';

export interface Caller {
  id: string;
  role: Role | null;
  sessionId: string;
}

/** What one folder of the server contributes. `subjects.ts` lists them all. */
export interface Subject {
  routes?: Endpoint[];
  /** Served only in demo mode. */
  demoRoutes?: Endpoint[];
  messages?: MessageHandler[];
  jobs?: Job[];
  /** Runs once as a process starts. `stopped` aborts when the process stops. */
  start?(ctx: Context, stopped: AbortSignal): Promise<void> | void;
  /** Runs hourly, to remove what has expired. */
  tidy?(ctx: Context): Promise<void>;
  /** Runs once as an account's deletion begins, while it still has its name. It may refuse. */
  beforeErasure?(ctx: Context, user: Pick<Caller, 'id' | 'role'>): Promise<void>;
  /** Runs in the transaction that deletes an account, in the order of `subjects.ts`, and again later. */
  eraseUser?(ctx: Context, user: Pick<Caller, 'id' | 'role'>): Promise<void>;
  /** Runs in the transaction that suspends a provider. */
  suspendProvider?(ctx: Context, providerId: string): Promise<void>;
}
