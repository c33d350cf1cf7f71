import type { Role } from '@railside/domain/accounts';
import type { Context } from './context.ts';
import type { Endpoint } from './http/endpoint.ts';
import type { Job } from './jobs/jobs.ts';
import type { Listener } from './events.ts';
import type { MessageHandler } from './realtime/sockets.ts';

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
  /** What it does when a subject below it announces something. */
  listeners?: Listener[];
  /** Runs once as a process starts. `stopped` aborts when the process stops. */
  start?(ctx: Context, stopped: AbortSignal): Promise<void> | void;
  /** Runs hourly, to remove what has expired. */
  tidy?(ctx: Context): Promise<void>;
}
