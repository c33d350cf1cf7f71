import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE } from '@railside/domain/core';
import { critiquesApi, type Delivery } from '@railside/domain/critiques';
import { runFfmpeg } from '../media/index.ts';
import type { Client } from './client.ts';
import type { TestUser } from './people.ts';

export const TEST_SUMMARY = 'Sit deeper into the stop, and keep your eyes up.';

const CODECS = { webm: 'libopus', m4a: 'aac', aac: 'aac' };
const tones = new Map<string, Promise<Buffer<ArrayBuffer>>>();

async function record(seconds: number, format: keyof typeof CODECS): Promise<Buffer<ArrayBuffer>> {
  const folder = await mkdtemp(join(tmpdir(), 'railside-voice-'));
  const path = join(folder, `voice.${format}`);
  const args = ['-f', 'lavfi', '-i', `sine=330:r=48000:d=${seconds}`, '-c:a', CODECS[format], path];
  try {
    await runFfmpeg({ inputs: [], args, timeoutMs: MINUTE });
    return await readFile(path);
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** A steady tone, as a browser (`webm`) or a phone (`aac`; `m4a` in release 0.1.0) would record it. */
export function testVoice(
  seconds = 2,
  format: keyof typeof CODECS = 'webm',
): Promise<Buffer<ArrayBuffer>> {
  const key = `${seconds}.${format}`;
  const tone = tones.get(key) ?? record(seconds, format);
  tones.set(key, tone);
  return tone;
}

/** Sends one voice segment for each length, and returns a delivery that names them. */
export async function readyDelivery(
  provider: Client,
  id: string,
  lengths: number[] = [2],
): Promise<Delivery> {
  const segments = lengths.map((durationSec) => ({ id: randomUUID(), durationSec }));
  for (const { id: segmentId, durationSec } of segments) {
    const file = await testVoice(durationSec);
    await provider.call(critiquesApi.putVoice, { params: { id, segmentId }, query: {}, file });
  }
  const playback = [{ t: 0, rideSec: 0, rate: 0 }];
  return { segments, playback, annotations: [], summary: TEST_SUMMARY, homework: [] };
}

const STAGES = ['requested', 'accepted', 'in_review', 'delivered'] as const;
export type CritiqueStage = (typeof STAGES)[number];

/** Requests a critique of a playable ride, takes it as far as `stage`, and returns its id. */
export async function testCritique(
  { rider, provider, rideId }: { rider: Client; provider: TestUser; rideId: string },
  stage: CritiqueStage = 'requested',
): Promise<string> {
  const body = { providerId: provider.id, rideId, questions: 'Am I leaning forward?' };
  const { id } = await rider.call(critiquesApi.request, { body });
  const params = { id };
  const reaches = (step: CritiqueStage): boolean => STAGES.indexOf(stage) >= STAGES.indexOf(step);
  if (reaches('accepted')) await provider.call(critiquesApi.accept, { params });
  if (reaches('in_review')) await provider.call(critiquesApi.open, { params });
  if (reaches('delivered')) {
    await provider.call(critiquesApi.deliver, { params, body: await readyDelivery(provider, id) });
  }
  return id;
}
