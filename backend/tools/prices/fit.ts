import { basisSchema, termSchema, type Calibration } from '../../src/analysis/estimate/calibration.ts';
import { consultGuide, guidePrice, type Guide } from '../../src/analysis/estimate/guide.ts';
import { recognize } from '../../src/analysis/estimate/recognize.ts';
import {
  sum,
  totalWeight,
  weightedMean,
  weightedQuantile,
  type Weighted,
} from '../../src/analysis/estimate/statistics.ts';
import type { Catalog } from '../../src/knowledge/catalog.ts';
import { groupBy, type Sale } from './listings.ts';

export interface Observation {
  sale: Sale;
  guide: Guide;
}

type Weights = Calibration['weights'];

/** No source counts for more rows than this, or the largest product line would decide everything. */
const SOURCE_CAP = 300;
/** How firmly a weight is held to 1, the model-estimated effect, where few sales speak to it. */
const PRIOR_STRENGTH = 8;
/** How many sales' worth of the overall spread each basis starts from. */
const POOLED_SALES = 60;
/** Sales may tone an effect down but never up, so that a model's listed price is not overshot. */
const WEIGHT_LIMITS = { least: 0.3, most: 1 };
const ROUNDS = 25;
const RANGE_SHARE = 0.8;

export function observe(sales: Sale[], catalog: Catalog): Observation[] {
  return sales.map((sale) => ({
    sale,
    guide: consultGuide(recognize(sale, catalog, sale.year), catalog, sale.year),
  }));
}

function toHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

interface Row extends Observation {
  weight: number;
}

function missOf({ sale, guide, weight }: Row, weights: Weights): Weighted {
  return { value: Math.log(sale.priceUsd) - guidePrice(guide, weights), weight };
}

function centred(samples: Weighted[]): Weighted[] {
  const centre = weightedMean(samples);
  return samples.map(({ value, weight }) => ({ value: value - centre, weight }));
}

/**
 * Ridge regression by coordinate descent. Each source and category has its own level taken out first,
 * so only relative effects are learned: the guide's levels stay those of everyday thrift goods.
 */
function fitWeights(cells: Row[][]): Weights {
  const weights = Object.fromEntries(termSchema.options.map((term) => [term, 1])) as Weights;
  const misses = cells.flatMap((rows) =>
    centred(rows.map((row) => missOf(row, weights))).map(({ value }) => value),
  );
  const columns = termSchema.options.map((term) => ({
    term,
    effects: cells.flatMap((rows) =>
      centred(rows.map(({ guide, weight }) => ({ value: guide.terms[term], weight }))),
    ),
  }));
  for (let round = 0; round < ROUNDS; round++) {
    for (const { term, effects } of columns) {
      const pull = sum(effects.map(({ value, weight }, at) => weight * value * (misses[at] ?? 0)));
      const mass = sum(effects.map(({ value, weight }) => weight * value ** 2));
      const free = weights[term] + (pull + PRIOR_STRENGTH * (1 - weights[term])) / (mass + PRIOR_STRENGTH);
      const step =
        toHundredths(Math.min(Math.max(free, WEIGHT_LIMITS.least), WEIGHT_LIMITS.most)) - weights[term];
      weights[term] = toHundredths(weights[term] + step);
      effects.forEach(({ value }, at) => (misses[at] = (misses[at] ?? 0) - step * value));
    }
  }
  return weights;
}

function fitSpreads(cells: Row[][], weights: Weights): Calibration['spreads'] {
  const misses = cells.flat().map((row) => {
    const { value, weight } = missOf(row, weights);
    return { value: Math.abs(value), weight, basis: row.guide.basis };
  });
  const overall = weightedQuantile(misses, RANGE_SHARE);
  const spreads = basisSchema.options.map((basis) => {
    const own = misses.filter((miss) => miss.basis === basis);
    const estimates = [{ value: overall, weight: POOLED_SALES }];
    if (own.length > 0)
      estimates.push({ value: weightedQuantile(own, RANGE_SHARE), weight: totalWeight(own) });
    return [basis, toHundredths(Math.exp(weightedMean(estimates)))];
  });
  return Object.fromEntries(spreads) as Calibration['spreads'];
}

export function fitCalibration(observations: Observation[]): Calibration {
  const rows = [...groupBy(observations, ({ sale }) => sale.source).values()].flatMap((source) =>
    source.map((observation) => ({ ...observation, weight: Math.min(1, SOURCE_CAP / source.length) })),
  );
  const cells = [...groupBy(rows, ({ sale }) => `${sale.source} ${sale.category}`).values()];
  const weights = fitWeights(cells);
  return { weights, spreads: fitSpreads(cells, weights) };
}
