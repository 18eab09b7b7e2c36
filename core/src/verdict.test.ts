import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cents, usd } from '../test/money.ts';
import { confidenceSchema } from './item.ts';
import { MAX_PRICE_USD } from './money.ts';
import { computeProfit } from './profit.ts';
import { highestBuyPrice, verdictFor } from './verdict.ts';

const confidences = fc.constantFrom(...confidenceSchema.options);
const seeded = { seed: 1, numRuns: 500 };

test.each([
  ['40.00', '15.00', '5.00', 'buy'],
  ['40.00', '15.00', '6.00', 'buy'],
  ['40.00', '15.00', '7.30', 'buy'],
  ['40.00', '15.00', '7.31', 'borderline'],
  ['40.00', '15.00', '16.30', 'borderline'],
  ['40.00', '15.00', '16.31', 'skip'],
  ['20.00', '5.00', '1.95', 'buy'],
  ['20.00', '5.00', '1.96', 'borderline'],
  ['0.00', '0.00', '0.00', 'skip'],
])('median %s, shipping %s, paid %s: %s', (medianUsd, shippingUsd, paidUsd, verdict) => {
  expect(verdictFor({ medianUsd, shippingUsd, paidUsd }, 'medium')).toBe(verdict);
});

test('a margin that only rounds to 30% is not a Buy', () => {
  const deal = { medianUsd: '1000.00', shippingUsd: '0.00', paidUsd: '567.11' };
  expect(computeProfit(deal).marginPct).toBe(30);
  expect(verdictFor(deal, 'high')).toBe('borderline');
});

test('the verdict follows net and margin, and low confidence turns only Buy into Borderline', () => {
  fc.assert(
    fc.property(cents, cents, cents, confidences, (median, shipping, paid, confidence) => {
      const deal = { medianUsd: usd(median), shippingUsd: usd(shipping), paidUsd: usd(paid) };
      const net = Math.round(Number(computeProfit(deal).netUsd) * 100);
      const isBuy = net >= 1000 && net * 10 >= median * 3 && confidence !== 'low';
      expect(verdictFor(deal, confidence)).toBe(isBuy ? 'buy' : net < 300 ? 'skip' : 'borderline');
    }),
    seeded,
  );
});

test.each([
  ['40.00', 'medium', '7.30'],
  ['40.00', 'low', null],
  ['25.00', 'high', null],
  ['900000.00', 'high', MAX_PRICE_USD],
])(
  'with 15.00 shipping, a median of %s at %s confidence is a Buy up to %s',
  (medianUsd, confidence, most) => {
    expect(highestBuyPrice({ medianUsd, shippingUsd: '15.00' }, confidence)).toBe(most);
  },
);

test('the highest Buy price is a Buy, and one cent more is not', () => {
  fc.assert(
    fc.property(cents, cents, cents, confidences, (median, shipping, anyPrice, confidence) => {
      const sale = { medianUsd: usd(median), shippingUsd: usd(shipping) };
      const most = Math.round(Number(highestBuyPrice(sale, confidence) ?? '-0.01') * 100);
      for (const paid of [0, anyPrice, Math.max(most, 0), most + 1]) {
        expect(verdictFor({ ...sale, paidUsd: usd(paid) }, confidence) === 'buy').toBe(paid <= most);
      }
    }),
    seeded,
  );
});
