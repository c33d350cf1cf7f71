import { timingSafeEqual } from 'node:crypto';

/** Compares a presented token with the right one, in time that gives nothing away. */
export function sameToken(presented: string, expected: string): boolean {
  const [a, b] = [Buffer.from(presented), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
