import { z } from 'zod';
import { idParams, idSchema, MIB, pageOf, pageQuery, route } from '../core/index.ts';
import { MAX_VOICE_SEGMENT_BYTES } from './narration.ts';
import {
  critiqueDetailSchema,
  critiqueRequestSchema,
  critiqueSchema,
  declineSchema,
  deliveredNarrationSchema,
  deliverySchema,
  heldSegmentSchema,
  recordingDeviceSchema,
  voiceSegmentSchema,
} from './schemas.ts';

const segmentParams = idParams.extend({ segmentId: idSchema });

export const critiqueFilterSchema = z.object({
  state: z.enum(['open', 'closed']).optional(),
  rideId: idSchema.optional(),
});
export type CritiqueFilter = z.infer<typeof critiqueFilterSchema>;

export const critiquesApi = {
  request: route({
    method: 'POST',
    path: '/critiques',
    summary:
      'Ask for a critique of an uploaded ride, and hold its price; one open for each provider',
    access: 'rider',
    body: critiqueRequestSchema,
    response: critiqueDetailSchema,
    idempotent: true,
  }),
  list: route({
    method: 'GET',
    path: '/critiques',
    summary: "The caller's critiques, newest first",
    access: 'user',
    query: pageQuery.extend(critiqueFilterSchema.shape),
    response: pageOf(critiqueSchema),
  }),
  queue: route({
    method: 'GET',
    path: '/critiques/queue',
    summary: "The provider's open work, oldest first",
    access: 'provider',
    query: pageQuery,
    response: pageOf(critiqueSchema),
  }),
  get: route({
    method: 'GET',
    path: '/critiques/:id',
    summary: 'One critique, for its rider, its provider or an operator',
    access: 'user',
    params: idParams,
    response: critiqueDetailSchema,
  }),
  narration: route({
    method: 'GET',
    path: '/critiques/:id/narration',
    summary: "A delivered critique's voice, drawings and playback track",
    access: 'user',
    params: idParams,
    response: deliveredNarrationSchema,
  }),
  accept: route({
    method: 'POST',
    path: '/critiques/:id/accept',
    summary: 'Take on a request',
    access: 'provider',
    params: idParams,
    response: critiqueDetailSchema,
    idempotent: true,
  }),
  decline: route({
    method: 'POST',
    path: '/critiques/:id/decline',
    summary: 'Turn down a request, and release its hold',
    access: 'provider',
    params: idParams,
    body: declineSchema,
    response: critiqueDetailSchema,
    idempotent: true,
  }),
  withdraw: route({
    method: 'POST',
    path: '/critiques/:id/withdraw',
    summary: 'Take back a request until the studio is opened, and release its hold; safe to repeat',
    access: 'rider',
    params: idParams,
    response: critiqueDetailSchema,
    idempotent: true,
  }),
  handBack: route({
    method: 'POST',
    path: '/critiques/:id/hand-back',
    summary: 'Give up accepted work with a reason, and release its hold; safe to repeat',
    access: 'provider',
    params: idParams,
    body: declineSchema,
    response: critiqueDetailSchema,
    idempotent: true,
  }),
  open: route({
    method: 'POST',
    path: '/critiques/:id/open',
    summary: 'Open the studio, pinning the critique to one playback copy; safe to repeat',
    access: 'provider',
    params: idParams,
    response: critiqueDetailSchema,
  }),
  voice: route({
    method: 'GET',
    path: '/critiques/:id/voice',
    summary: 'The voice segments received so far',
    access: 'provider',
    params: idParams,
    response: pageOf(heldSegmentSchema),
  }),
  putVoice: route({
    method: 'PUT',
    path: '/critiques/:id/voice/:segmentId',
    summary: 'Send one voice segment (AAC, M4A or WebM); safe to repeat',
    access: 'provider',
    params: segmentParams,
    query: z.object({ recordedOn: recordingDeviceSchema.optional() }),
    fileBytes: MAX_VOICE_SEGMENT_BYTES,
    response: voiceSegmentSchema,
  }),
  deleteVoice: route({
    method: 'DELETE',
    path: '/critiques/:id/voice/:segmentId',
    summary: 'Discard one voice segment',
    access: 'provider',
    params: segmentParams,
  }),
  deliver: route({
    method: 'POST',
    path: '/critiques/:id/deliver',
    summary: 'Join the voice, deliver the critique and capture its hold; safe to repeat',
    access: 'provider',
    params: idParams,
    body: deliverySchema,
    jsonBytes: 5 * MIB,
    response: critiqueDetailSchema,
    idempotent: true,
  }),
};
