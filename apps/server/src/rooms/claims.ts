import { seatsAt, sideOfSeat, type Seat } from '@railside/domain/lessons';
import { NEVER_MUTED, type Mute } from '@railside/domain/rooms';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { evidenceOf, type Admission } from '../lessons/index.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { roomStays } from './tables.ts';

export interface Stay {
  userId: string;
  lessonId: string;
  seat: Seat;
  session: string;
}

/** A stay with its place in the order of its person's joins. */
export interface Claim extends Stay {
  claim: number;
  mute: Mute;
}

const nextClaim = sql`${roomStays.claim} + 1`;
const claimed = { claim: roomStays.claim, mute: roomStays.mute };

function claimOf(stay: Stay, { claim, mute }: { claim: number; mute: Mute | null }): Claim {
  return { ...stay, claim, mute: mute ?? NEVER_MUTED };
}

function isStayOf({ userId, lessonId }: Pick<Stay, 'userId' | 'lessonId'>): SQL | undefined {
  return and(eq(roomStays.userId, userId), eq(roomStays.lessonId, lessonId));
}

/** Takes the seat from whichever device had it, and gives up every seat in another room. */
export async function claimSeat(ctx: Context, stay: Stay, device?: string): Promise<Claim> {
  const { userId, lessonId, seat, session } = stay;
  const kept = (column: PgColumn): SQL =>
    sql`case when ${roomStays.lessonId} = ${lessonId} then ${column} end`;
  const rows = await ctx.db
    .insert(roomStays)
    .values({
      userId,
      lessonId,
      sessions: { [seat]: session },
      devices: { [seat]: device ?? null },
    })
    .onConflictDoUpdate({
      target: roomStays.userId,
      set: {
        lessonId,
        sessions: sql`coalesce(${kept(roomStays.sessions)}, '{}') || excluded.sessions`,
        devices: sql`coalesce(${kept(roomStays.devices)}, '{}') || excluded.devices`,
        mute: kept(roomStays.mute),
        claim: nextClaim,
      },
    })
    .returning(claimed);
  return claimOf(stay, only(rows));
}

/** Moves a stay to a new socket. Null where its person has sat down elsewhere meanwhile. */
export async function reclaimSeat(ctx: Context, stay: Stay): Promise<Claim | null> {
  const [row] = await ctx.db
    .update(roomStays)
    .set({ claim: nextClaim })
    .where(and(isStayOf(stay), sql`${roomStays.sessions} ->> ${stay.seat}::text = ${stay.session}`))
    .returning(claimed);
  return row ? claimOf(stay, row) : null;
}

/** The person's seats in this room that a device other than this one is in. */
export async function takenSeats(
  ctx: Context,
  { lesson, side }: Admission,
  userId: string,
  device?: string,
): Promise<Seat[]> {
  const [stay] = await ctx.db
    .select({ devices: roomStays.devices })
    .from(roomStays)
    .where(isStayOf({ userId, lessonId: lesson.id }));
  if (!stay) return [];
  const { log } = await evidenceOf(ctx, lesson);
  return seatsAt(log, ctx.clock.now().getTime()).filter(
    (seat) => sideOfSeat(seat) === side && (!device || stay.devices[seat] !== device),
  );
}

/** Keeps the person's mute, unless a later choice has come from their other phone. */
export async function saveMute(ctx: Context, stay: Stay, mute: Mute): Promise<void> {
  const isNewer = sql`coalesce((${roomStays.mute} ->> 'at')::bigint, 0) < ${mute.at}`;
  await ctx.db
    .update(roomStays)
    .set({ mute })
    .where(and(isStayOf(stay), isNewer));
}
