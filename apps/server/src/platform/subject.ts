import type { Role } from '@railside/domain/accounts';
import type { AnyFields, RecordKind } from '@railside/domain/records';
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

/** A record that its rider changed or deleted. */
export interface RecordEdit {
  kind: RecordKind;
  recordId: string;
  before: AnyFields;
  /** Null if it was deleted. */
  after: AnyFields | null;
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
  /** Runs once as an account's deletion begins, while it still has its name. It may refuse. */
  beforeErasure?(ctx: Context, user: Pick<Caller, 'id' | 'role'>): Promise<void>;
  /** Runs in the transaction that deletes an account, in the order of `subjects.ts`, and again later. */
  eraseUser?(ctx: Context, user: Pick<Caller, 'id' | 'role'>): Promise<void>;
  /** Runs in the transaction that suspends a provider. */
  suspendProvider?(ctx: Context, providerId: string): Promise<void>;
  /** Runs in the transaction in which one person blocks another. Either may be the provider. */
  blockPerson?(ctx: Context, blockerId: string, blockedId: string): Promise<void>;
  /** Whether open work depends on a ride, which then cannot be deleted. */
  needsRide?(ctx: Context, rideId: string): Promise<boolean>;
  /** Runs in the transaction that saves a rider's edits, after they are stored. */
  recordsEdited?(ctx: Context, ownerId: string, edits: readonly RecordEdit[]): Promise<void>;
}
