import { isDeepStrictEqual } from 'node:util';
import { firstJoin, type AttendanceEntry, type AttendanceLog } from '@railside/domain/lessons';
import { and, desc, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { attendance } from './tables.ts';

type Row = typeof attendance.$inferSelect;

function rowOf(lessonId: string, entry: AttendanceEntry): Row {
  const { seat, kind, from, to, open = false, reported = false } = entry;
  return { lessonId, seat, kind, open, reported, fromAt: new Date(from), toAt: new Date(to) };
}

function entryOf({ seat, kind, fromAt, toAt, open, reported }: Row): AttendanceEntry {
  return {
    ...{ kind, seat, from: fromAt.getTime(), to: toAt.getTime() },
    ...(kind === 'present' && { open }),
    ...(reported && { reported }),
  };
}

const keyOf = ({ seat, kind, fromAt }: Row): string => `${seat}/${kind}/${fromAt.getTime()}`;

export async function readLog(ctx: Context, lessonId: string): Promise<AttendanceEntry[]> {
  const rows = await ctx.db
    .select()
    .from(attendance)
    .where(eq(attendance.lessonId, lessonId))
    .orderBy(attendance.fromAt, desc(attendance.toAt), attendance.seat, attendance.kind);
  return rows.map(entryOf);
}

/** Writes the lines of a locked lesson's log that differ. */
export async function saveLog(
  tx: Context,
  lessonId: string,
  before: AttendanceLog,
  after: AttendanceLog,
): Promise<void> {
  const byKey = (log: AttendanceLog): Map<string, Row> =>
    new Map(log.map((entry) => rowOf(lessonId, entry)).map((row) => [keyOf(row), row]));
  const [stored, wanted] = [byKey(before), byKey(after)];
  const gone = [...stored.values()].filter((row) => !wanted.has(keyOf(row)));
  const changed = [...wanted.values()].filter(
    (row) => !isDeepStrictEqual(row, stored.get(keyOf(row))),
  );

  if (gone.length > 0) {
    const lines = gone.map(({ seat, kind, fromAt }) =>
      and(eq(attendance.seat, seat), eq(attendance.kind, kind), eq(attendance.fromAt, fromAt)),
    );
    await tx.db.delete(attendance).where(and(eq(attendance.lessonId, lessonId), or(...lines)));
  }
  if (changed.length > 0) {
    await tx.db
      .insert(attendance)
      .values(changed)
      .onConflictDoUpdate({
        target: [attendance.lessonId, attendance.seat, attendance.kind, attendance.fromAt],
        set: {
          toAt: sql`excluded.to_at`,
          open: sql`excluded.open`,
          reported: sql`excluded.reported`,
        },
      });
  }
}

export async function riderHasJoined(ctx: Context, lessonId: string): Promise<boolean> {
  return firstJoin(await readLog(ctx, lessonId), 'rider') < Infinity;
}
