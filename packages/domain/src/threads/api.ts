import { z } from 'zod';
import { idSchema, pageOf, pageQuery, route } from '../core/index.ts';
import { messageSchema, newMessageSchema, sharedRideSchema, threadSchema } from './schemas.ts';

/** A thread is named by the other person in it. */
const params = z.object({ userId: idSchema });
const rideParams = params.extend({ rideId: idSchema });

export const threadsApi = {
  list: route({
    method: 'GET',
    path: '/threads',
    summary: 'Your threads, the latest to change first',
    access: 'user',
    query: pageQuery,
    response: pageOf(threadSchema),
  }),
  unread: route({
    method: 'GET',
    path: '/threads/unread',
    summary: 'How many messages are unread, in all your threads',
    access: 'user',
    response: z.object({ count: z.int() }),
  }),
  get: route({
    method: 'GET',
    path: '/threads/:userId',
    summary: 'Your thread with a person, and whether you can write in it',
    access: 'user',
    params,
    response: threadSchema,
  }),
  messages: route({
    method: 'GET',
    path: '/threads/:userId/messages',
    summary: 'The messages and history that you share with a person, newest first',
    access: 'user',
    params,
    query: pageQuery,
    response: pageOf(messageSchema),
  }),
  send: route({
    method: 'POST',
    path: '/threads/:userId/messages',
    summary: 'Send a message. A repeated id does nothing, and answers with the first message',
    access: 'user',
    params,
    body: newMessageSchema,
    response: messageSchema,
  }),
  markRead: route({
    method: 'POST',
    path: '/threads/:userId/read',
    summary: 'Mark a thread as read, up to the entry at this position',
    access: 'user',
    params,
    body: z.object({ position: z.int32().min(0) }),
  }),
  ride: route({
    method: 'GET',
    path: '/threads/:userId/rides/:rideId',
    summary: 'A ride that this rider attached to a message, while it is shared',
    access: 'provider',
    params: rideParams,
    response: sharedRideSchema,
  }),
  takeBackRide: route({
    method: 'DELETE',
    path: '/threads/:userId/rides/:rideId',
    summary: 'Take back a ride that you attached, so that the provider can no longer see it',
    access: 'rider',
    params: rideParams,
  }),
};
