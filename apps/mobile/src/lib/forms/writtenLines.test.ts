import { expect, it } from 'vitest';
import { writtenLines } from './writtenLines';

it('leaves out blank lines, and points at one that is too long', () => {
  const lines = writtenLines(7);
  expect(lines.parse([undefined, '', '  ', ' Eyes up '])).toEqual(['Eyes up']);
  expect(lines.safeParse(['', 'Eyes up!']).error?.issues).toMatchObject([{ path: [1] }]);
});
