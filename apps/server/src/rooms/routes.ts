import { MINUTE } from '@railside/domain/core';
import { lessonTimes } from '@railside/domain/lessons';
import { ROOM_MESSAGES, roomsApi } from '@railside/domain/rooms';
import { eq } from 'drizzle-orm';
import { erasureDue } from '../accounts/events.ts';
import { admitToRoom } from '../lessons/index.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import { onMessage } from '../platform/realtime/sockets.ts';
import type { Subject } from '../platform/subject.ts';
import { throttle } from '../platform/http/throttle.ts';
import { takenSeats } from './claims.ts';
import { relayFor } from './ice.ts';
import { heartbeat, join, leave, lessonIce, relay } from './service.ts';
import { roomStays } from './tables.ts';

/** Enough to walk the arena looking for signal, and too few to use the relay for anything else. */
export const ARENA_CHECKS = { tries: 12, windowMs: 60 * MINUTE };
/** A check makes two uploads, and goes on without the relay once that allowance is spent. */
export const SPEED_TESTS = { tries: 60, windowMs: 60 * MINUTE };

export const rooms: Subject = {
  routes: [
    serve(roomsApi.ping, (_ctx, { reply }) => {
      reply.header('cache-control', 'no-store');
    }),
    serve(roomsApi.ice, async (ctx, { user, params }) => {
      const { lesson } = await admitToRoom(ctx, user, params.roomName);
      return lessonIce(ctx, user.id, lessonTimes(lesson));
    }),
    serve(roomsApi.seats, async (ctx, { user, params, query }) => {
      const admission = await admitToRoom(ctx, user, params.roomName);
      return { taken: await takenSeats(ctx, admission, user.id, query.device) };
    }),
    serve(roomsApi.testRelay, async (ctx, { user }) => {
      const server = relayFor(ctx.config, user.id, MINUTE);
      if (!server) return { ice: null };
      await throttle(ctx, `arena-relay:${user.id}`, ARENA_CHECKS);
      return { ice: { iceServers: [server], iceTransportPolicy: 'relay' as const } };
    }),
    serve(roomsApi.testSpeed, (ctx, { user }) =>
      throttle(ctx, `arena-speed:${user.id}`, SPEED_TESTS),
    ),
  ],
  messages: [
    onMessage('join', ROOM_MESSAGES.join, join),
    onMessage('leave', ROOM_MESSAGES.leave, (ctx, from, { ended }) => leave(ctx, from, ended)),
    onMessage('heartbeat', ROOM_MESSAGES.heartbeat, (ctx, from, { voice }) =>
      heartbeat(ctx, from, voice),
    ),
    onMessage('offer', ROOM_MESSAGES.offer, relay),
    onMessage('answer', ROOM_MESSAGES.answer, relay),
    onMessage('ice', ROOM_MESSAGES.ice, relay),
    onMessage('state', ROOM_MESSAGES.state, relay),
  ],
  listeners: [
    on(erasureDue, async ({ db }, { id }) => {
      await db.delete(roomStays).where(eq(roomStays.userId, id));
    }),
  ],
};
