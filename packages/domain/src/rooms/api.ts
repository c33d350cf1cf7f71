import { z } from 'zod';
import { KIB, route } from '../core/index.ts';
import { seatSchema } from '../lessons/index.ts';

/** An id that a phone makes up. */
export const nameSchema = z.string().regex(/^[\w-]{1,64}$/);
const roomParams = z.object({ roomName: z.string().min(1).max(100) });

export const iceSettingsSchema = z.object({
  iceServers: z.array(
    z.object({
      urls: z.array(z.string()),
      username: z.string().optional(),
      credential: z.string().optional(),
    }),
  ),
  iceTransportPolicy: z.enum(['all', 'relay']),
});
export type IceSettings = z.infer<typeof iceSettingsSchema>;

export const MAX_SPEED_TEST_BYTES = 256 * KIB;

export const roomsApi = {
  ping: route({
    method: 'GET',
    path: '/ping',
    summary: 'An empty answer, to time the round trip and to notice that a link is back',
    access: 'public',
    /** Any text. Browsers queue requests for one address behind each other, so each ping has its own. */
    query: z.object({ n: z.string().max(40).optional() }),
  }),
  ice: route({
    method: 'GET',
    path: '/rooms/:roomName/ice',
    summary: "An open room's STUN and TURN settings, to prepare a call before joining",
    access: 'user',
    params: roomParams,
    response: iceSettingsSchema,
  }),
  seats: route({
    method: 'GET',
    path: '/rooms/:roomName/seats',
    summary: "The seats of an open room that the caller's other devices are in",
    access: 'user',
    params: roomParams,
    query: z.object({ device: nameSchema.optional() }),
    response: z.object({ taken: z.array(seatSchema) }),
  }),
  testRelay: route({
    method: 'POST',
    path: '/arena-check/relay',
    summary: 'A one-minute TURN credential for a test call, or null where there is no relay',
    access: 'user',
    response: z.object({ ice: iceSettingsSchema.nullable() }),
  }),
  testSpeed: route({
    method: 'POST',
    path: '/arena-check/speed',
    summary: 'Send filler, which is thrown away, to time the uplink',
    access: 'user',
    jsonBytes: MAX_SPEED_TEST_BYTES + KIB,
    body: z.object({ filler: z.string().max(MAX_SPEED_TEST_BYTES) }),
  }),
};

export const demoCameraApi = {
  clip: route({
    method: 'GET',
    path: '/demo/camera',
    summary: "A looping MP4 of a drawn horse far away, to stand in for a rider's camera",
    access: 'public',
  }),
};
