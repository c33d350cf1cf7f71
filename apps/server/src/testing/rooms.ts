import type { Seat } from '@railside/domain/lessons';
import type { JoinRequest } from '@railside/domain/rooms';
import { eq } from 'drizzle-orm';
import { openSession } from '../accounts/sessions.ts';
import { users } from '../accounts/tables.ts';
import type { LessonRow } from '../lessons/tables.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { testLesson } from './lessons.ts';
import { newUser, type TestUser } from './people.ts';
import { testProvider } from './providers.ts';
import { openSocket, type TestSocket } from './socket.ts';

export interface Booked {
  lesson: LessonRow;
  rider: TestUser;
  provider: TestUser;
}

/** A new rider and provider, with a lesson whose room is open. */
export async function bookedPair(
  server: Parameters<typeof testProvider>[0] & { ctx: Context; url: string },
  plan: Parameters<typeof testLesson>[3] = {},
): Promise<Booked> {
  const rider = await newUser(server, 'rider', { credits: 200, displayName: 'Test Rider' });
  const provider = await testProvider(server, { displayName: 'Test Trainer' });
  return { rider, provider, lesson: await testLesson(server, rider, provider, plan) };
}

/** The same lesson, with one of them signed in afresh as on a second phone. */
export async function onSecondPhone(
  { ctx }: { ctx: Context },
  booked: Booked,
  who: 'rider' | 'provider' = 'rider',
): Promise<Booked> {
  const user = only(await ctx.db.select().from(users).where(eq(users.id, booked[who].id)));
  return { ...booked, [who]: { ...booked[who], session: await openSession(ctx, user) } };
}

/** Opens a socket and asks for a seat. The answer is left in its inbox. */
export async function knock(
  url: string,
  user: Pick<TestUser, 'token'>,
  request: Pick<JoinRequest, 'roomName'> & Partial<JoinRequest>,
): Promise<TestSocket> {
  const socket = await openSocket(url, user.token);
  socket.send({ type: 'join', ...request });
  return socket;
}

/** A socket in `seat`, whose session is named after the seat. */
export async function sitDown(url: string, booked: Booked, seat: Seat): Promise<TestSocket> {
  const user = seat === 'coach' ? booked.provider : booked.rider;
  const socket = await knock(url, user, { roomName: booked.lesson.roomName, seat, session: seat });
  await socket.next('joined');
  return socket;
}

/** An offer or an answer between two sockets that `sitDown` made. */
export function description(type: 'offer' | 'answer', from: Seat, to: Seat, sdp = 'v=0'): object {
  return { type, from, to, session: from, negotiation: 1, connection: 1, sdp };
}

/** Resolves once the server has handled everything that the socket has sent. */
export async function drained(socket: TestSocket): Promise<void> {
  socket.send({ type: 'ping' });
  await socket.next('pong');
}
