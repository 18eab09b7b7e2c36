import { mean, weightedQuantile } from '../../src/analysis/estimate/statistics.ts';
import type { Estimate } from '../../src/analysis/estimate/types.ts';
import { groupBy, type Sale } from './listings.ts';

export interface Outcome {
  sale: Sale;
  estimate: Pick<Estimate, 'lowUsd' | 'medianUsd' | 'highUsd' | 'confidence'>;
}

export interface Score {
  sales: number;
  rmsle: number;
  /** The error of always answering with the median of these very sales in the same category. */
  baseline: number;
  within2x: number;
  rangeHolds: number;
  highOverLow: number;
}

function median(values: number[]): number {
  return weightedQuantile(
    values.map((value) => ({ value, weight: 1 })),
    0.5,
  );
}

function rmsle(pairs: [number, number][]): number {
  return Math.sqrt(mean(pairs.map(([guess, price]) => (Math.log1p(guess) - Math.log1p(price)) ** 2)));
}

export function score(outcomes: Outcome[]): Score {
  const rows = outcomes.map(({ sale, estimate }) => ({
    category: sale.category,
    price: sale.priceUsd,
    low: Number(estimate.lowUsd),
    guess: Number(estimate.medianUsd),
    high: Number(estimate.highUsd),
  }));
  const byMedian = [...groupBy(rows, ({ category }) => category).values()].flatMap((group) => {
    const guess = median(group.map(({ price }) => price));
    return group.map(({ price }): [number, number] => [guess, price]);
  });
  return {
    sales: rows.length,
    rmsle: rmsle(rows.map(({ guess, price }) => [guess, price])),
    baseline: rmsle(byMedian),
    within2x: mean(rows.map(({ guess, price }) => Number(guess >= price / 2 && guess <= price * 2))),
    rangeHolds: mean(rows.map(({ low, high, price }) => Number(low <= price && price <= high))),
    highOverLow: median(rows.map(({ low, high }) => high / low)),
  };
}
