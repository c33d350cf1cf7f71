import { describe, expect, it } from 'vitest';
import {
  PROVIDER_STATUSES,
  applicationSchema,
  priceSchema,
  providerStage,
  statusAfter,
} from './index.ts';

describe('prices', () => {
  it.each([
    [0, false],
    [1, true],
    [500, true],
    [501, false],
    [19.5, false],
  ])('%d credits: %s', (price, allowed) => {
    expect(priceSchema.safeParse(price).success).toBe(allowed);
  });
});

describe('applications', () => {
  it('need a discipline, and list each one once in the usual order', () => {
    const { disciplines } = applicationSchema.shape;
    expect(disciplines.safeParse([]).success).toBe(false);
    expect(disciplines.parse(['ranch', 'dressage', 'ranch'])).toEqual(['dressage', 'ranch']);
  });

  it.each([
    [19, false],
    [20, true],
    [2000, true],
    [2001, false],
  ])('a background of %d characters: %s', (length, allowed) => {
    const text = ` ${'a'.repeat(length)} `;
    expect(applicationSchema.shape.background.safeParse(text).success).toBe(allowed);
  });
});

describe('status', () => {
  it.each([
    ['approve', 'pending', 'approved'],
    ['reject', 'pending', 'rejected'],
    ['suspend', 'approved', 'suspended'],
    ['reinstate', 'suspended', 'approved'],
  ] as const)('%s moves only %s, to %s', (decision, from, to) => {
    expect(statusAfter(from, decision)).toBe(to);
    for (const other of PROVIDER_STATUSES.filter((status) => status !== from)) {
      expect(() => statusAfter(other, decision)).toThrow(`is ${other}`);
    }
  });

  it('is ready only when approved and priced', () => {
    expect(providerStage(null)).toBe('apply');
    expect(providerStage({ status: 'approved', pricesSet: false })).toBe('pricing');
    expect(providerStage({ status: 'approved', pricesSet: true })).toBe('ready');
    expect(providerStage({ status: 'suspended', pricesSet: true })).toBe('suspended');
  });
});
