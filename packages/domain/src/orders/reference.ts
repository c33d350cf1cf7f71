// An order's reference is an ISO 11649 creditor reference: "RF", two check digits and eight digits.
// Twelve characters fit a bank's shortest field, none looks like another, and one wrong digit or
// two swapped ones never name a different order.

const DIGITS = 8;
export const ORDER_NUMBERS = 10 ** DIGITS;

/** "RF00" with each letter as the standard numbers it. */
const RF00 = '271500';

export function orderReference(number: number): string {
  const digits = String(number).padStart(DIGITS, '0');
  const check = 98 - (Number(digits + RF00) % 97);
  return `RF${String(check).padStart(2, '0')}${digits}`;
}

/** In groups of four, to be read. */
export function printedReference(reference: string): string {
  return reference.replace(/.{4}(?!$)/g, '$& ');
}

/** The reference in a line of a bank statement, whatever became of its case, spacing or "RF". */
export function referenceIn(line: string): string | undefined {
  const plain = line
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return `RF${plain}`
    .match(/RF\d{10}/g)
    ?.find((found) => found === orderReference(Number(found.slice(-DIGITS))));
}
