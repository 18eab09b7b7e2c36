import { weightedQuantile } from '../src/analysis/estimate/statistics.ts';

export function percentile(values: number[], share: number): number {
  return weightedQuantile(
    values.map((value) => ({ value, weight: 1 })),
    share,
  );
}
