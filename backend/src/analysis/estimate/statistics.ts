export interface Weighted {
  value: number;
  weight: number;
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: number[]): number {
  return sum(values) / values.length;
}

export function totalWeight(samples: Weighted[]): number {
  return sum(samples.map(({ weight }) => weight));
}

export function weightedMean(samples: Weighted[]): number {
  return sum(samples.map(({ value, weight }) => value * weight)) / totalWeight(samples);
}

/** The value with `share` of the weight below it; halfway between two values that split it exactly. */
export function weightedQuantile(samples: Weighted[], share: number): number {
  const sorted = samples.toSorted((a, b) => a.value - b.value);
  let remaining = share * totalWeight(samples);
  for (const [at, { value, weight }] of sorted.entries()) {
    remaining -= weight;
    if (Math.abs(remaining) < 1e-9) return (value + (sorted[at + 1]?.value ?? value)) / 2;
    if (remaining < 0) return value;
  }
  return NaN;
}
