import { createHash } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { request, type ClientRequest, type OutgoingHttpHeaders } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { routePath } from '@railside/domain/core';
import {
  mediaApi,
  missingChunks,
  uploadsApi,
  type Span,
  type UploadTicket,
} from '@railside/domain/media';
import { recordsApi, type Ride } from '@railside/domain/records';
import type { Client } from './client.ts';
import { testClip } from './clips.ts';
import { createRecord } from './records.ts';

/** Sends a file as a ride's video. Its playback copy is due work, so run that or wait for it. */
export async function uploadVideo(
  rider: Client,
  rideId: string,
  path: string,
  more: { fileId?: string; span?: Span } = {},
): Promise<UploadTicket> {
  const file = await openAsBlob(path);
  const body = { ...more, sizeBytes: file.size };
  const ticket = await rider.call(uploadsApi.open, { params: { id: rideId }, body });
  for (const { index, offset, length } of missingChunks({ ...ticket, ...body }, [])) {
    await rider.call(uploadsApi.putChunk, {
      params: { id: ticket.id, n: index },
      file: await file.slice(offset, offset + length).bytes(),
    });
  }
  return ticket;
}

/** A new ride with a video that plays: a second of a test clip, unless `path` names another file. */
export async function playableRide(
  server: { advance(milliseconds: number): Promise<void> },
  rider: Client,
  { path, ...fields }: { path?: string; horseId?: string; title?: string } = {},
): Promise<Ride> {
  const id = await createRecord(rider, 'ride', { rideDate: '2026-05-04', ...fields });
  await uploadVideo(rider, id, path ?? (await testClip({ seconds: 1 })));
  for (;;) {
    await server.advance(0);
    const ride = await rider.call(recordsApi.ride, { params: { id } });
    if (ride.uploadFault) throw new Error(`The clip was refused: ${ride.uploadFault}`);
    if (ride.playable) return ride;
    await setTimeout(50);
  }
}

export function sha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The bytes behind a key: a video's best copy, its close-up, or the file as it was sent. */
export async function download(
  viewer: Client,
  key: string,
  copy?: 'original' | 'close',
): Promise<Buffer> {
  const { url } = await viewer.call(mediaApi.link, { params: { key }, query: { copy } });
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

/** The hash of a ride's original, as the server holds it. */
export async function storedHash(rider: Client, rideId: string): Promise<string> {
  const { videoKey } = await rider.call(recordsApi.ride, { params: { id: rideId } });
  if (!videoKey) throw new Error('The ride has no video.');
  return sha256(await download(rider, videoKey, 'original'));
}

/** Opens an upload for a new ride, and sends none of it. */
export async function openEmptyUpload(rider: Client, sizeBytes: number): Promise<UploadTicket> {
  const id = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
  return rider.call(uploadsApi.open, { params: { id }, body: { sizeBytes } });
}

/** A chunk request whose body the test writes by hand. Its status is undefined if it was cut. */
export function rawChunk(
  url: string,
  { id, token }: UploadTicket,
  n: number,
  headers: OutgoingHttpHeaders = {},
): { sending: ClientRequest; status: Promise<number | undefined> } {
  const sending = request(url + routePath(uploadsApi.putChunk, { id, n }), {
    method: 'PUT',
    agent: false,
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
  const status = new Promise<number | undefined>((resolve) => {
    sending.on('response', (answer) => resolve(answer.resume().statusCode));
    sending.on('error', () => resolve(undefined));
  });
  return { sending, status };
}
