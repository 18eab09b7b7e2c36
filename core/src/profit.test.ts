import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cents, usd } from '../test/money.ts';
import { toUsd } from './money.ts';
import { computeProfit, DEFAULT_SHIPPING_USD, ebayFee } from './profit.ts';

test.each([
  ['5.00', '14.30', 35.75],
  ['6.00', '13.30', 33.25],
  ['21.35', '-2.05', -5.13],
  ['19.30', '0.00', 0],
])('electronics with a median of 40.00, bought for %s, net %s', (paidUsd, netUsd, marginPct) => {
  const deal = { medianUsd: '40.00', shippingUsd: DEFAULT_SHIPPING_USD.electronics, paidUsd };
  expect(computeProfit(deal)).toEqual({ feeUsd: '5.70', netUsd, marginPct });
});

test('a median of 0 has no margin', () => {
  const deal = { medianUsd: '0.00', shippingUsd: '8.00', paidUsd: '1.00' };
  expect(computeProfit(deal)).toEqual({ feeUsd: '0.40', netUsd: '-9.40', marginPct: null });
});

test('half a cent rounds up, and nothing rounds to minus zero', () => {
  expect(ebayFee('10.00')).toBe('1.73');
  expect([toUsd('1.005'), toUsd(2.675), toUsd('-0.004')]).toEqual(['1.01', '2.68', '0.00']);
});

test('fee and net equal whole-cent arithmetic, with the fee rounded first', () => {
  fc.assert(
    fc.property(cents, cents, cents, (median, shipping, paid) => {
      const fee = Math.floor((median * 1325 + 5000) / 10_000) + 40;
      const profit = computeProfit({
        medianUsd: usd(median),
        shippingUsd: usd(shipping),
        paidUsd: usd(paid),
      });
      expect(profit).toMatchObject({ feeUsd: usd(fee), netUsd: usd(median - fee - shipping - paid) });
    }),
    { seed: 1, numRuns: 500 },
  );
});
