import { expect, it } from 'vitest';
import { clausesOf } from './index.ts';

it('splits a text at its headings, and loses none of its words', () => {
  expect(clausesOf('Rule #1.\n#2 too\n# Credits\n## Refunds\r\nAsk.\n\n<b>Soon</b>')).toEqual([
    { title: '', text: 'Rule #1.\n#2 too' },
    { title: 'Credits', text: '' },
    { title: 'Refunds', text: 'Ask.\n\n<b>Soon</b>' },
  ]);
  expect(clausesOf('# Only\nthis')).toEqual([{ title: 'Only', text: 'this' }]);
});
