import { expect, it } from 'vitest';
import { score } from './score.ts';

it('scores estimates against sales and against the median of their category', () => {
  const estimate = { lowUsd: '5.00', medianUsd: '9.00', highUsd: '20.00' };
  const outcomes = [9, 99].map((priceUsd) => ({ sale: { category: 'other', priceUsd }, estimate }));
  expect(score(outcomes)).toEqual({
    sales: 2,
    rmsle: expect.closeTo(Math.log(10) / Math.SQRT2),
    baseline: expect.closeTo(Math.hypot(Math.log(55 / 10), Math.log(100 / 55)) / Math.SQRT2),
    within2x: 0.5,
    rangeHolds: 0.5,
    highOverLow: 4,
  });
});
