import type { Context } from './context.ts';

/**
 * Something that a subject announces to the subjects above it, which it cannot import. A listener
 * runs in the announcer's transaction, so it may refuse the change, and its work commits with it.
 * Whatever reaches outside the database, it schedules as a job: that runs only after the commit.
 */
export interface SubjectEvent<Payload, Reply = void> {
  name: string;
  /** Carries the types. Never set. */
  shape?: (payload: Payload) => Reply;
}

export interface Listener {
  name: string;
  handle(ctx: Context, payload: never): unknown;
}

export function defineEvent<Payload, Reply = void>(name: string): SubjectEvent<Payload, Reply> {
  return { name };
}

/** For a subject's `listeners`. */
export function on<Payload, Reply>(
  { name }: SubjectEvent<Payload, Reply>,
  handle: (ctx: Context, payload: Payload) => NoInfer<Reply> | Promise<NoInfer<Reply>>,
): Listener {
  return { name, handle };
}

/** Runs the event's listeners one after another, in the order of `subjects.ts`, for their replies. */
export async function emit<Payload, Reply>(
  ctx: Context,
  { name }: SubjectEvent<Payload, Reply>,
  payload: NoInfer<Payload>,
): Promise<Reply[]> {
  const replies: Reply[] = [];
  for (const listener of ctx.subjects.flatMap((subject) => subject.listeners ?? [])) {
    if (listener.name === name)
      replies.push((await listener.handle(ctx, payload as never)) as Reply);
  }
  return replies;
}
