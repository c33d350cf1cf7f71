import { randomUUID } from 'node:crypto';
import { lessonsApi } from '@railside/domain/lessons';
import { operatorApi } from '@railside/domain/operator';
import { mediaApi } from '@railside/domain/media';
import type { Application, ProviderDecision } from '@railside/domain/providers';
import sharp from 'sharp';
import type { Context } from '../platform/context.ts';
import type { Client } from './client.ts';
import { testLesson } from './lessons.ts';

/** Markup, an emoji and a spreadsheet formula, all of which must stay text. */
export const AWKWARD_TEXT = '=1+1, "Zoë" <img src=x onerror=alert(1)> 🐴';

export const REASON = 'A reason written for a test.';

export function portraitBytes(): Promise<Buffer> {
  const create = { width: 96, height: 96, channels: 3, background: '#c68642' } as const;
  return sharp({ create }).png().toBuffer();
}

/** A complete application, whose photo this provider has sent. */
export async function applicationOf(provider: Client): Promise<Application> {
  const file = new Uint8Array(await portraitBytes());
  const { key } = await provider.call(mediaApi.addPhoto, { query: {}, file });
  return {
    kind: 'judge',
    disciplines: ['cutting'],
    background: 'A background written for a test.',
    credentials: 'Credentials written for a test.',
    photoKey: key,
  };
}

export async function decideOn(
  operator: Client,
  { id }: { id: string },
  decision: ProviderDecision,
): Promise<void> {
  const body = { decision, note: REASON };
  await operator.call(operatorApi.decideProvider, { params: { id }, body });
}

/** The quickest real charge: a late cancellation, which costs 40 credits and earns 32. */
export async function chargedLesson(
  server: { ctx: Context },
  rider: Client & { id: string },
  provider: { id: string },
): Promise<string> {
  const { id } = await testLesson(server, rider, provider, { startsInMin: 60 });
  await rider.call(lessonsApi.cancel, { params: { id }, body: { costCredits: 40 } });
  return id;
}

export function withKey(key: string = randomUUID()): { headers: Record<string, string> } {
  return { headers: { 'idempotency-key': key } };
}
