import { Refusal, type Page, type PageQuery } from '@railside/domain/core';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

type Position = (string | number | Date)[];

export function encodeCursor(position: Position): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor(cursor: string, length: number): (string | number)[] {
  try {
    const position: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    if (Array.isArray(position) && position.length === length)
      return position as (string | number)[];
  } catch {
    // Refused below, like any other cursor that this server did not make.
  }
  throw new Refusal(400, 'invalid', 'cursor: use the nextCursor of the previous page.');
}

export interface Pager {
  /** The condition that skips earlier pages. */
  after: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  page<Row>(rows: Row[], positionOf: (row: Row) => Position): Page<Row>;
}

/** Keyset paging over `columns`, which must be unique together and should be indexed. */
export function pageBy(
  query: PageQuery,
  direction: 'asc' | 'desc',
  ...columns: (PgColumn | SQL)[]
): Pager {
  const position = query.cursor ? decodeCursor(query.cursor, columns.length) : undefined;
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    after: position && sql`${columns} ${beyond} ${position.map(String)}`,
    orderBy: columns.map(direction === 'asc' ? asc : desc),
    limit: query.limit + 1,
    page(rows, positionOf) {
      const items = rows.slice(0, query.limit);
      const last = rows.length > query.limit ? items.at(-1) : undefined;
      return { items, nextCursor: last === undefined ? null : encodeCursor(positionOf(last)) };
    },
  };
}
