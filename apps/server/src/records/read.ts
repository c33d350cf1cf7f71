import { notFound } from '@railside/domain/core';
import {
  horseCardSchema,
  type FieldsByKind,
  type HorseCard,
  type RecordKind,
  type Ride,
} from '@railside/domain/records';
import { and, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { lockJournal } from './store.ts';
import { records } from './tables.ts';

const MOST_CARD_ITEMS = 50;

export type Stored<K extends RecordKind> = FieldsByKind[K] & {
  id: string;
  ownerId: string;
  version: number;
};

function live(ctx: Context, kind: RecordKind, ...conditions: SQL[]) {
  const { id, ownerId, version, fields } = records;
  return ctx.db
    .select({ id, ownerId, version, fields })
    .from(records)
    .where(and(eq(records.kind, kind), not(records.deleted), ...conditions));
}

async function flatten<K extends RecordKind>(
  rows: PromiseLike<Awaited<ReturnType<typeof live>>>,
): Promise<Stored<K>[]> {
  return (await rows).map(({ fields, ...row }) => ({ ...fields, ...row }) as Stored<K>);
}

/** All of one rider's records of a kind, in no order. */
export function recordsOf<K extends RecordKind>(
  ctx: Context,
  ownerId: string,
  kind: K,
): Promise<Stored<K>[]> {
  return flatten(live(ctx, kind, eq(records.ownerId, ownerId)));
}

/** Undefined if the record is deleted, or someone else's. */
export async function findRecord<K extends RecordKind>(
  ctx: Context,
  ownerId: string,
  kind: K,
  id: string,
): Promise<Stored<K> | undefined> {
  const [found] = await flatten<K>(live(ctx, kind, eq(records.id, id)));
  return found?.ownerId === ownerId ? found : undefined;
}

const NO_VIDEO = { videoKey: null, sizeBytes: null, durationSec: null, uploadState: null };

export async function ownedRide(ctx: Context, ownerId: string, rideId: string): Promise<Ride> {
  const ride = await findRecord(ctx, ownerId, 'ride', rideId);
  if (!ride) throw notFound('ride');
  return { horseId: null, note: '', ...NO_VIDEO, uploadedBytes: 0, playable: false, ...ride };
}

/** `ownedRide`, which nobody can then delete or change until the transaction ends. */
export async function lockRide(tx: Context, ownerId: string, rideId: string): Promise<Ride> {
  await lockJournal(tx, ownerId);
  return ownedRide(tx, ownerId, rideId);
}

/** What a provider may see of a horse. The caller has checked that they are coaching it. */
export async function horseCard(
  ctx: Context,
  horseId: string | null | undefined,
  providerId: string,
): Promise<HorseCard | null> {
  if (!horseId) return null;
  const [horse] = await flatten<'horse'>(live(ctx, 'horse', eq(records.id, horseId)));
  if (!horse) return null;
  const { fields } = records;
  const items = await flatten<'checklist'>(
    live(
      ctx,
      'checklist',
      eq(records.parentId, horseId),
      eq(records.ownerId, horse.ownerId),
      sql`(${fields} ->> 'shared' = 'true' or ${fields} ->> 'providerId' = ${providerId})`,
    )
      .orderBy(desc(sql`${fields} ->> 'createdAt'`))
      .limit(MOST_CARD_ITEMS),
  );
  // Parsing keeps only the card's own fields.
  return horseCardSchema.parse({
    ...horse,
    items: items.map((item) => ({
      ...item,
      done: item.done ?? false,
      homework: item.providerId === providerId,
    })),
  });
}
