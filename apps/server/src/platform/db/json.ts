// Reading rows field by field, only to write them out again, is most of the work of a busy list.
// With these, PostgreSQL writes the JSON and the server passes it on.
import type { Page } from '@railside/domain/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A `T` that is already written out. No schema filters it, so it holds only what `jsonOf` named. */
export class JsonText<T> {
  declare readonly holds?: T;
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

/** A column whose value is an object with these fields. */
export function jsonOf<T>(fields: Record<keyof T, SQLWrapper>): SQL<JsonText<T>> {
  const named = Object.entries<SQLWrapper>(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  const columns = sql.join(named, sql`, `);
  return sql`(select row_to_json(fields)::text from (select ${columns}) fields)`.mapWith(
    (text: string) => new JsonText<T>(text),
  );
}

export function jsonPage<T>({ items, nextCursor }: Page<{ json: JsonText<T> }>): JsonText<Page<T>> {
  const listed = items.map(({ json }) => json.text).join();
  return new JsonText(`{"items":[${listed}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
