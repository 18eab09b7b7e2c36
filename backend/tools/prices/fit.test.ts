import { expect, it } from 'vitest';
import { termSchema } from '../../src/analysis/estimate/calibration.ts';
import { fitCalibration } from './fit.ts';

const NO_TERMS = Object.fromEntries(termSchema.options.map((term) => [term, 0]));

/** Sales in which 60% of the brand effect shows, at `markup` times the guide's level. */
function salesOf(source, markup) {
  return Array.from({ length: 300 }, (_, at) => {
    const brand = at % 4;
    return {
      sale: { source, category: 'other', priceUsd: markup * Math.exp(3 + 0.6 * brand) },
      guide: { level: 3, damage: 0, basis: 'brand', terms: { ...NO_TERMS, brand } },
    };
  });
}

it("learns a relative effect, not a source's price level, and leaves unseen effects alone", () => {
  const { weights } = fitCalibration([...salesOf('cheap', 1), ...salesOf('dear', 5)]);
  expect(weights.brand).toBeCloseTo(0.6, 1);
  expect(weights.subject).toBe(1);
});

it('sets the spread to hold four sales in five', () => {
  const sales = [...salesOf('a', 2), ...salesOf('b', 0.5)];
  expect(fitCalibration(sales).spreads.brand).toBeCloseTo(2, 1);
});
