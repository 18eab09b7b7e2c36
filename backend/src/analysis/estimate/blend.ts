import type { PriceKind } from '@thrift/core';
import type { SearchOutcome } from '../search/types.ts';
import { totalWeight, weightedMean, weightedQuantile, type Weighted } from './statistics.ts';

/** A price and the half-width of its 80% range, both as natural logarithms. */
export interface Belief {
  price: number;
  spread: number;
}

export interface MarketReading extends Belief {
  weight: number;
  sold: number;
  asking: number;
  /** Several listings of this very item lie close together. */
  agrees: boolean;
  /** Several listings lie far apart. */
  scatters: boolean;
}

/** Asking prices run above what buyers pay, and say less. */
const BY_KIND: Record<PriceKind, { weight: number; factor: number }> = {
  sold: { weight: 1, factor: 1 },
  listed: { weight: 0.5, factor: 0.8 },
  unknown: { weight: 0.5, factor: 0.8 },
};
const WIDENED_WEIGHT = 0.35;
const SEVERAL = 3;
const CLOSE = Math.log(1.5);
const FAR = Math.log(2.5);
/** Even identical items sell this far apart. */
const LEAST_SPREAD = Math.log(1.3);
/** A small vision model can be wildly off, so its opinion is held to this distance from the guide. */
const OPINION_REACH = Math.log(4);

export function readMarket(search: SearchOutcome | undefined): MarketReading | null {
  const listings =
    search?.status === 'ok' ? search.listings.filter(({ priceUsd }) => Number(priceUsd) > 0) : [];
  if (!search || listings.length === 0) return null;
  const samples = listings.map(({ kind, priceUsd }) => ({
    value: Math.log(Number(priceUsd) * BY_KIND[kind].factor),
    weight: BY_KIND[kind].weight * (search.widened ? WIDENED_WEIGHT : 1),
  }));
  const price = weightedQuantile(samples, 0.5);
  const distances = samples.map(({ value, weight }) => ({ value: Math.abs(value - price), weight }));
  const close = distances.filter(({ value }) => value <= CLOSE).length;
  const spread = weightedQuantile(distances, 0.8);
  const sold = listings.filter(({ kind }) => kind === 'sold').length;
  const agrees = !search.widened && close >= SEVERAL && close >= (listings.length * 2) / 3;
  return {
    price,
    spread: Math.max(spread, LEAST_SPREAD),
    weight: totalWeight(samples),
    sold,
    asking: listings.length - sold,
    agrees,
    scatters: !agrees && listings.length >= SEVERAL && spread > FAR,
  };
}

/** The guide and the opinion weigh as much as a sale or so, and fade as listings add up. */
export function blend(
  guide: Belief & { isSpecific: boolean },
  opinion: number | null,
  market: MarketReading | null,
): Belief {
  const fade = 1 / (1 + (market?.weight ?? 0) / 2);
  const sources: (Belief & Pick<Weighted, 'weight'>)[] = [
    { ...guide, weight: (guide.isSpecific ? 1.5 : 1) * fade },
  ];
  if (opinion !== null) {
    const price = Math.min(Math.max(opinion, guide.price - OPINION_REACH), guide.price + OPINION_REACH);
    sources.push({ price, spread: guide.spread, weight: 0.4 * fade });
  }
  if (market) sources.push(market);
  const price = weightedMean(sources.map(({ price: value, weight }) => ({ value, weight })));
  // Sources that disagree widen the range.
  const squares = sources.map((source) => ({
    value: source.spread ** 2 + (source.price - price) ** 2,
    weight: source.weight,
  }));
  return { price, spread: Math.sqrt(weightedMean(squares)) };
}
