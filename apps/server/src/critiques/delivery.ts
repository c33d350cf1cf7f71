import { randomUUID } from 'node:crypto';
import { Refusal } from '@railside/domain/core';
import {
  assertCanMove,
  MIN_NARRATION_SEC,
  retimeNarration,
  totalSec,
  type Delivery,
} from '@railside/domain/critiques';
import { and, eq } from 'drizzle-orm';
import { userById } from '../accounts/users.ts';
import { storeMedia } from '../media/index.ts';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { findRecord, writeRecords } from '../records/index.ts';
import { captureHold } from '../wallet/ledger.ts';
import { joinVoice, type EncodedVoice } from './aac.ts';
import { recordedOver } from './close-up.ts';
import { lockOwnWork, move, shareWithProvider } from './moves.ts';
import { tellOf } from './notices.ts';
import { critiques, voiceSegments, type CritiqueRow } from './tables.ts';

async function voiceInOrder(
  tx: Context,
  id: string,
  { segments }: Delivery,
): Promise<(EncodedVoice & { clockSec: number })[]> {
  const rows = await tx.db.select().from(voiceSegments).where(eq(voiceSegments.requestId, id));
  const held = new Map(rows.map((row) => [row.id, row]));
  return segments.map((segment) => {
    const voice = held.get(segment.id);
    if (voice) return { ...voice, clockSec: segment.durationSec };
    throw new Refusal(409, 'voice_missing', `Voice segment ${segment.id} has not been sent.`);
  });
}

async function setHomework(tx: Context, row: CritiqueRow, homework: string[]): Promise<void> {
  if (homework.length === 0) return;
  const { riderId, providerId } = row;
  const horse = row.horseId ? await findRecord(tx, riderId, 'horse', row.horseId) : undefined;
  const { displayName: coachName } = await userById(tx, providerId);
  const origin = { horseId: horse?.id ?? null, providerId, coachName, critiqueId: row.id };
  await writeRecords(
    tx,
    riderId,
    homework.map((text) => ({
      kind: 'checklist',
      recordId: randomUUID(),
      fields: { ...origin, text },
    })),
  );
}

async function isRepeat(tx: Context, row: CritiqueRow, { summary }: Delivery): Promise<boolean> {
  const same = and(eq(critiques.requestId, row.id), eq(critiques.summary, summary));
  return row.status === 'delivered' && (await tx.db.$count(critiques, same)) > 0;
}

/** Delivers once. Sent again after a lost answer, it succeeds and changes nothing. */
export function deliverCritique(
  ctx: Context,
  providerId: string,
  id: string,
  delivery: Delivery,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const row = await lockOwnWork(tx, providerId, id);
    if (await isRepeat(tx, row, delivery)) return;
    assertCanMove(row.status, 'deliver');
    const pinnedVideo = await recordedOver(tx, row, delivery.videoKey);
    const voice = await voiceInOrder(tx, id, delivery);
    const durationSec = totalSec(voice);
    if (durationSec < MIN_NARRATION_SEC) {
      throw new Refusal(422, 'narration_too_short', 'Record your voice before sending.');
    }

    const audioKey = await tx.blobs.withScratch(async (folder) => {
      const path = await joinVoice(
        folder,
        voice.map(({ aac }) => aac),
      );
      // The rider owns the voice, so it stays theirs if the provider leaves.
      return storeMedia(tx, { ownerId: row.riderId, path, contentType: 'audio/mp4' });
    });
    const { summary, homework } = delivery;
    const narration = retimeNarration(
      delivery,
      voice.map(({ clockSec, durationSec: decodedSec }) => ({ clockSec, decodedSec })),
    );
    await tx.db
      .insert(critiques)
      .values({ requestId: id, audioKey, durationSec, summary, homework, ...narration });

    const delivered = await move(tx, row, 'deliver', { pinnedVideo, deliveredAt: tx.clock.now() });
    await shareWithProvider(tx, delivered, audioKey);
    await setHomework(tx, row, homework);
    await captureHold(tx, id, providerId);
    await tellOf(tx, 'delivered', delivered);
  });
}
