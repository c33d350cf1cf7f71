import { expect, it } from 'vitest';
import { guardFormula, unguardFormula } from './formulas.ts';

it.each(['=1+1', '+1', '-1', '@A1', '\t=1', '＝1+1', '＠A1', "'=1"])('guards %j', (text) => {
  expect(guardFormula(text)).toBe(`'${text}`);
  expect(unguardFormula(guardFormula(text))).toBe(text);
});

it.each(['a=1', "'tis", ''])('leaves %j alone', (text) => {
  expect([guardFormula(text), unguardFormula(text)]).toEqual([text, text]);
});
