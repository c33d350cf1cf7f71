import { minorDigits } from '../payouts/index.ts';
import { MAX_PACK_PRICE_MINOR } from './schemas.ts';

/** A typed price in the currency's smallest unit. Null for "1,000", which could mean either of two. */
export function parsePrice(text: string, currency: string): number | null {
  const digits = minorDigits(currency);
  const [, whole, fraction = ''] = /^(\d+)(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if (!whole || fraction.length > digits) return null;
  const amountMinor = Number(whole + fraction.padEnd(digits, '0'));
  return amountMinor > 0 && amountMinor <= MAX_PACK_PRICE_MINOR ? amountMinor : null;
}
