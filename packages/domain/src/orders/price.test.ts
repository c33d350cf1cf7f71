import { expect, it } from 'vitest';
import { parsePrice } from './price.ts';

it.each([
  ['55', 'USD', 5500],
  [' 19.99 ', 'USD', 1999],
  ['49,5', 'EUR', 4950],
  ['8000', 'JPY', 8000],
  ['1.250', 'KWD', 1250],
  ['1,000', 'USD', null],
  ['8.000', 'JPY', null],
  ['0', 'USD', null],
  ['-5', 'USD', null],
  ['1e3', 'USD', null],
  ['', 'USD', null],
])('reads %j %s as %j', (text, currency, amountMinor) => {
  expect(parsePrice(text, currency)).toBe(amountMinor);
});
