// A thread's answer is copied in one go, and copying 50,000 rides would hold up every request.
// So they cross as pages of bytes, which the server unpacks between other requests.
import { setImmediate as breathe } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';
import type { LoggedRide, Problem } from '@railside/domain/imports';
import type { RideLog } from './log.ts';

const ROWS_A_PAGE = 500;

export type PackedLog = Omit<RideLog, 'rides' | 'problems'> &
  Record<'rides' | 'problems', Uint8Array[]>;

function pack(rows: unknown[]): Uint8Array[] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_A_PAGE) }, (_, page) =>
    serialize(rows.slice(page * ROWS_A_PAGE, (page + 1) * ROWS_A_PAGE)),
  );
}

async function unpack<Row>(pages: Uint8Array[]): Promise<Row[]> {
  const rows: Row[] = [];
  for (const page of pages) {
    rows.push(...(deserialize(page) as Row[]));
    await breathe();
  }
  return rows;
}

export function packLog(log: RideLog): PackedLog {
  return { ...log, rides: pack(log.rides), problems: pack(log.problems) };
}

export async function unpackLog(log: PackedLog): Promise<RideLog> {
  return {
    ...log,
    rides: await unpack<LoggedRide>(log.rides),
    problems: await unpack<Problem>(log.problems),
  };
}
