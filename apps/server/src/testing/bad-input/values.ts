import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@railside/domain/core';
import type { z } from 'zod';
import type { Dice } from '../dice.ts';

export type Schema = z.core.JSONSchema.JSONSchema;

/** A real value for a field of this name, if there is one. */
export type Known = (name: string) => unknown;

const AWKWARD_STRINGS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b'.padEnd(30, 'c'),
    '\ud800'.padEnd(30, 'x'),
    '🐴'.repeat(30),
    'a\r\nb: c',
  ],
  ...["'; select 1 --", '%', '\\', '../..', '__proto__', 'constructor', 'null', 'NaN', '1e999'],
  ...['x'.repeat(199), 'x'.repeat(5000), '{}', 'W10', 'WyJ4IiwieSJd', 'W251bGwse31d', 'WzFlOTk5XQ'],
  ...['00000000-0000-0000-0000-000000000000', '0000-01-01', '9999-12-31', '2026-02-30', '24:00'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '9999-12-31T23:59:59-23:59', '+00:00'],
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, -(2 ** 53) + 1, 1e308, 5e-324];
const OTHER_TYPES: unknown[] = [
  null,
  undefined,
  true,
  [],
  {},
  [[]],
  [null],
  { toString: 1 },
  7,
  'seven',
];

function plausibleString(schema: Schema, dice: Dice): string {
  const instant = new Date(Math.ceil(Date.now() / HOUR) * HOUR + dice.between(2, 30) * DAY);
  if (schema.format === 'uuid') return randomUUID();
  if (schema.format === 'email') return `${randomUUID()}@example.com`;
  if (schema.format === 'date-time') return instant.toISOString();
  if (schema.format === 'date') return instant.toISOString().slice(0, 10);
  return 'plain words, enough to pass a minimum'.slice(0, schema.maxLength);
}

/** A value that the schema is likely to accept, so that a request gets past the first check. */
export function plausible(schema: Schema, name: string, known: Known, dice: Dice): unknown {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return plausible(dice.pick(choices), name, known, dice);
  if (schema.const !== undefined) return schema.const;
  const real = known(name);
  if (real !== undefined && schema.type !== 'array') return real;
  if (schema.enum) return dice.pick(schema.enum);
  const inner = (part: unknown, key = name): unknown => plausible(part as Schema, key, known, dice);
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([key]) => schema.required?.includes(key) || dice.oneIn(2))
          .map(([key, part]) => [key, inner(part, key)]),
      );
    case 'array':
      return (
        schema.prefixItems?.map((part) => inner(part)) ??
        Array.from({ length: schema.minItems || 1 }, () => inner(schema.items ?? {}))
      );
    case 'integer':
    case 'number':
      return Math.min(schema.maximum ?? Infinity, Math.max(schema.minimum ?? 0, 1));
    case 'boolean':
      return dice.oneIn(2);
    case 'string':
      return plausibleString(schema, dice);
    default:
      return null;
  }
}

/** The same value with one place in it made awkward: usually of the right type, so it goes deep. */
export function spoil(value: unknown, dice: Dice): unknown {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length > 0 && !dice.oneIn(10)) {
    const copy = structuredClone(value) as Record<string, unknown>;
    const key = dice.pick(keys);
    copy[key] = spoil(copy[key], dice);
    return copy;
  }
  if (dice.oneIn(5)) return dice.pick(OTHER_TYPES);
  if (Array.isArray(value)) return [...(value as unknown[]), ...(value as unknown[])];
  return typeof value === 'number' ? dice.pick(AWKWARD_NUMBERS) : dice.pick(AWKWARD_STRINGS);
}
