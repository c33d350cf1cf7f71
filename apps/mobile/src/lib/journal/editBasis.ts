import { sameValue, type AnyFields } from '@railside/domain/records';
import type { Entry } from './types';

/** A form holds an empty text or list where a record holds nothing. */
const orNothing = (value: unknown): unknown =>
  value === '' || value === false || sameValue(value, []) ? null : value;

const same = (a: unknown, b: unknown): boolean => sameValue(orNothing(a), orNothing(b));

/**
 * What to save an edit against when its draft began from `original` and was restored over `opened`.
 * The rider's own changes count from `original`, so one that clashes with another phone's is kept
 * and shown. Fields that only the other phone changed count from `opened`, so they are not sent.
 */
export function editBasis<E extends Entry>(original: E, opened: E, values: AnyFields): E {
  const basis: AnyFields = { ...original };
  for (const [name, value] of Object.entries(values)) {
    const shown = (opened as AnyFields)[name];
    if (same(value, shown) || same(value, basis[name])) basis[name] = shown;
  }
  return basis as E;
}
