import { expect, test } from 'vitest';
import { safeFileName } from './fileNames.ts';

test.each([
  ['Coggins 2027', 'Coggins 2027'],
  ['Sen\u0303or Frío', 'Señor Frío'],
  ['../../etc/passwd', 'etc passwd'],
  ['C:\\Windows\\a*b?"<c>|', 'C Windows a b c'],
  ['-rf .hidden. . ', 'rf .hidden'],
  ['two\nlines\u0000\u202efdp.exe', 'two linesfdp.exe'],
  ['Con', '_Con'],
  ['lpt1.old', '_lpt1.old'],
  ['Conker', 'Conker'],
  ['🐴'.repeat(80), '🐴'.repeat(56)],
  ['..', ''],
])('%j is named %j', (text, name) => {
  expect(safeFileName(text)).toBe(name);
});
