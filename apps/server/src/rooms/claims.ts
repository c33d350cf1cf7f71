import type { Seat } from '@railside/domain/lessons';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/database.ts';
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
}

const nextClaim = sql`${roomStays.claim} + 1`;

/** Takes the seat from whichever device had it, and gives up every seat in another room. */
export async function claimSeat(ctx: Context, stay: Stay): Promise<Claim> {
  const { userId, lessonId, seat, session } = stay;
  const kept = sql`case when ${roomStays.lessonId} = ${lessonId} then ${roomStays.sessions} else '{}' end`;
  const { claim } = only(
    await ctx.db
      .insert(roomStays)
      .values({ userId, lessonId, sessions: { [seat]: session } })
      .onConflictDoUpdate({
        target: roomStays.userId,
        set: { lessonId, sessions: sql`${kept} || excluded.sessions`, claim: nextClaim },
      })
      .returning({ claim: roomStays.claim }),
  );
  return { ...stay, claim };
}

/** Moves a stay to a new socket. Null where its person has sat down elsewhere meanwhile. */
export async function reclaimSeat(ctx: Context, stay: Stay): Promise<Claim | null> {
  const [row] = await ctx.db
    .update(roomStays)
    .set({ claim: nextClaim })
    .where(
      and(
        eq(roomStays.userId, stay.userId),
        eq(roomStays.lessonId, stay.lessonId),
        sql`${roomStays.sessions} ->> ${stay.seat}::text = ${stay.session}`,
      ),
    )
    .returning({ claim: roomStays.claim });
  return row ? { ...stay, ...row } : null;
}
