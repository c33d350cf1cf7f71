// A thread's answer is copied in one go, and copying 50,000 rides would hold up every request.
// So they cross as pages of bytes, which the server unpacks between other requests.
import { setImmediate as breathe } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';
import type { RideLog } from './log.ts';

const ROWS_A_PAGE = 500;
const LONG_LISTS = ['rides', 'care', 'plans', 'skipped', 'problems'] as const;
type LongList = (typeof LONG_LISTS)[number];

export type PackedLog = Omit<RideLog, LongList> & Record<LongList, Uint8Array[]>;

function pack(rows: unknown[]): Uint8Array[] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_A_PAGE) }, (_, page) =>
    serialize(rows.slice(page * ROWS_A_PAGE, (page + 1) * ROWS_A_PAGE)),
  );
}

async function unpack(pages: Uint8Array[]): Promise<unknown[]> {
  const rows: unknown[] = [];
  for (const page of pages) {
    rows.push(...(deserialize(page) as unknown[]));
    await breathe();
  }
  return rows;
}

export function packLog(log: RideLog): PackedLog {
  const lists = Object.fromEntries(LONG_LISTS.map((name) => [name, pack(log[name])]));
  return { ...log, ...(lists as Record<LongList, Uint8Array[]>) };
}

export async function unpackLog(log: PackedLog): Promise<RideLog> {
  const lists: Partial<Record<LongList, unknown[]>> = {};
  for (const name of LONG_LISTS) lists[name] = await unpack(log[name]);
  return { ...log, ...(lists as Pick<RideLog, LongList>) };
}
