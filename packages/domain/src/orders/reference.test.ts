import { expect, it } from 'vitest';
import { ORDER_NUMBERS, orderReference, printedReference, referenceIn } from './reference.ts';

const NUMBERS = [0, 7, 10_011_001, 53_907_547, ORDER_NUMBERS - 1];

it.each(NUMBERS)('makes %i a reference that passes the check of ISO 11649', (number) => {
  const reference = orderReference(number);
  expect(reference).toMatch(/^RF\d{10}$/);
  const turned = [...reference.slice(4), ...reference.slice(0, 4)];
  expect(BigInt(turned.map((sign) => parseInt(sign, 36)).join('')) % 97n).toBe(1n);
});

it('finds a reference however a person or a bank has written it', () => {
  const reference = orderReference(10_011_001);
  const printed = printedReference(reference);
  expect(printed).toMatch(/^RF\d\d 1001 1001$/);
  for (const line of [
    printed,
    printed.toLowerCase().replaceAll(' ', '-'),
    printed.replace('1001 1001', 'lOO1 Io01'),
    reference.slice(2),
    `06/01 SEPA CT SURF 0000000000 J O'NEIL REF:${printed} 55.00 EUR`,
  ]) {
    expect(referenceIn(line), line).toBe(reference);
  }
  expect(referenceIn('Jo Rider')).toBeUndefined();
});

it.each(NUMBERS)('takes no slip in the reference of %i for another order', (number) => {
  const digits = [...orderReference(number).slice(2)];
  const slips = digits.flatMap((digit, at) => [
    ...[...'0123456789'].map((other) => digits.with(at, other)),
    ...digits.map((other, there) => digits.with(at, other).with(there, digit)),
    digits.toSpliced(at, 1),
  ]);
  const found = new Set(slips.map((slip) => referenceIn(`RF${slip.join('')}`)));
  expect(found).toEqual(new Set([undefined, orderReference(number)]));
});
