import { Refusal } from '@railside/domain/core';
import {
  assertCanMove,
  MAX_NARRATION_SEC,
  MAX_VOICE_SEGMENTS,
  NARRATION_SLACK_SEC,
  totalSec,
  type HeldSegment,
  type RecordingDevice,
  type VoiceSegment,
} from '@railside/domain/critiques';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { encodeVoice } from './aac.ts';
import { lockOwnWork } from './moves.ts';
import { voiceSegments } from './tables.ts';

/** The segments received so far. Refuses unless the critique could be delivered now. */
export function heldVoice(ctx: Context, providerId: string, id: string): Promise<HeldSegment[]> {
  return transact(ctx, async (tx) => {
    assertCanMove((await lockOwnWork(tx, providerId, id)).status, 'deliver');
    return tx.db
      .select({
        id: voiceSegments.id,
        durationSec: voiceSegments.durationSec,
        recordedOn: voiceSegments.recordedOn,
      })
      .from(voiceSegments)
      .where(eq(voiceSegments.requestId, id));
  });
}

export interface SegmentAddress {
  id: string;
  segmentId: string;
}

export async function receiveVoice(
  ctx: Context,
  providerId: string,
  { id, segmentId, recordedOn }: SegmentAddress & { recordedOn?: RecordingDevice },
  recording: AsyncIterable<Buffer> | Buffer,
): Promise<VoiceSegment> {
  // Asked twice: first so that a refused segment costs no encoding, then under the lock.
  await heldVoice(ctx, providerId, id);
  const encoded = await ctx.blobs.withScratch((folder) => encodeVoice(folder, recording));
  return transact(ctx, async (tx) => {
    const held = await heldVoice(tx, providerId, id);
    const repeated = held.find((segment) => segment.id === segmentId);
    if (repeated) return { id: segmentId, durationSec: repeated.durationSec };
    if (held.length >= MAX_VOICE_SEGMENTS) {
      const message = `A narration has at most ${MAX_VOICE_SEGMENTS} segments.`;
      throw new Refusal(413, 'too_many_segments', message);
    }
    if (totalSec([...held, encoded]) > MAX_NARRATION_SEC + NARRATION_SLACK_SEC) {
      const minutes = MAX_NARRATION_SEC / 60;
      const message = `A narration lasts at most ${minutes} minutes.`;
      throw new Refusal(413, 'narration_too_long', message, { minutes });
    }
    await tx.db
      .insert(voiceSegments)
      .values({ requestId: id, id: segmentId, recordedOn, ...encoded });
    return { id: segmentId, durationSec: encoded.durationSec };
  });
}

export function discardVoice(
  ctx: Context,
  providerId: string,
  { id, segmentId }: SegmentAddress,
): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockOwnWork(tx, providerId, id);
    await tx.db
      .delete(voiceSegments)
      .where(and(eq(voiceSegments.requestId, id), eq(voiceSegments.id, segmentId)));
  });
}
