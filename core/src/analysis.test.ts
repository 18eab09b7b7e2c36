import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cents, usd } from '../test/money.ts';
import { analysisSchema } from './analysis.ts';

const row = { market: 'ebay', valueUsd: '42.00', kind: 'sold', sourceUrl: 'https://www.ebay.com/itm/1' };
const answer = {
  title: 'Sony Walkman',
  brand: 'Sony',
  era: null,
  condition: 'good',
  isVintage: false,
  vintageLabel: null,
  category: 'electronics',
  lowUsd: '9.00',
  medianUsd: '40.00',
  highUsd: '100.00',
  confidence: 'medium',
  aiVerdict: 'buy',
  marketEstimates: [row],
  searchQuery: 'Sony Walkman',
  quota: { date: '2026-03-07', used: 1, limit: 30 },
  remainingScans: 29,
};

test('an answer needs none of the optional fields', () => {
  expect(analysisSchema.parse(answer)).toMatchObject({ ...answer, evidence: [], barcode: null });
});

test.each([
  { market: 'depop' },
  { sourceUrl: 'http://www.ebay.com/itm/1' },
  { sourceUrl: 'javascript:alert(1)//https://www.ebay.com' },
  { sourceUrl: 'https://www.ebay.com@shop.test/' },
  { sourceUrl: 'https://' },
  { valueUsd: '-1.00' },
  { kind: 'auction' },
])('a row with %j is dropped, and the rest stand', (fault) => {
  const marketEstimates = [{ ...row, ...fault }, null, row];
  expect(analysisSchema.parse({ ...answer, marketEstimates }).marketEstimates).toEqual([row]);
});

test.each([
  { lowUsd: '40.01' },
  { highUsd: '39.99' },
  { lowUsd: '-1.00' },
  { medianUsd: 'forty' },
  { medianUsd: 40 },
  { medianUsd: undefined },
  { title: '' },
  { confidence: 'certain' },
])('an answer with %j is rejected', (fault) => {
  expect(analysisSchema.safeParse({ ...answer, ...fault }).success).toBe(false);
});

test('a range is accepted exactly when low ≤ median ≤ high', () => {
  fc.assert(
    fc.property(cents, cents, cents, (low, median, high) => {
      const range = { lowUsd: usd(low), medianUsd: usd(median), highUsd: usd(high) };
      expect(analysisSchema.safeParse({ ...answer, ...range }).success).toBe(low <= median && median <= high);
    }),
    { seed: 1, numRuns: 300, examples: [[0, 0, 0]] },
  );
});
