import { MAX_PRICE_USD, toUsd, type Usd } from '@thrift/core';
import type { Catalog } from '../../knowledge/catalog.ts';
import { blend, readMarket } from './blend.ts';
import { loadCalibration, type Calibration } from './calibration.ts';
import { isPricedSpecifically, rateConfidence } from './confidence.ts';
import { explainPrice, suggestTips } from './explain.ts';
import { consultGuide, guidePrice } from './guide.ts';
import { recognize } from './recognize.ts';
import type { Estimate, ItemDescription, PriceEvidence } from './types.ts';

export type Estimator = (description: ItemDescription, evidence?: PriceEvidence) => Estimate;

const DOUBT_WIDENING = 1.25;
const LEAST_PRICE = 0.25;

/** Prices as a person would say them: cents would claim a precision that no estimate has. */
function toRoundUsd(logPrice: number): Usd {
  const price = Math.exp(logPrice);
  const step = price < 3 ? 0.25 : price < 10 ? 0.5 : price < 100 ? 1 : price < 1000 ? 5 : 50;
  return toUsd(Math.min(Math.max(Math.round(price / step) * step, LEAST_PRICE), Number(MAX_PRICE_USD)));
}

export function createEstimator(
  catalog: Catalog,
  { weights, spreads }: Calibration = loadCalibration(),
): Estimator {
  return (description, evidence = {}) => {
    const thisYear = new Date().getFullYear();
    const item = recognize(description, catalog, thisYear);
    const guide = consultGuide(item, catalog, thisYear);
    const market = readMarket(evidence.search);
    const doubtful = evidence.doubtful ?? false;
    const opinionUsd =
      Number.isFinite(evidence.opinionUsd) && Number(evidence.opinionUsd) > 0 ? evidence.opinionUsd : null;

    // Listings and the opinion are taken to be for a sound used item, so condition is applied after the blend.
    const condition = guide.damage + weights.newness * guide.terms.newness;
    const blended = blend(
      {
        price: guidePrice(guide, weights) - condition,
        spread: Math.log(spreads[guide.basis]),
        isSpecific: isPricedSpecifically(guide),
      },
      opinionUsd ? Math.log(opinionUsd) : null,
      market,
    );
    const price = blended.price + condition;
    const spread = blended.spread * (doubtful ? DOUBT_WIDENING : 1);

    return {
      lowUsd: toRoundUsd(price - spread),
      medianUsd: toRoundUsd(price),
      highUsd: toRoundUsd(price + spread),
      thriftUsd: toUsd(guide.thriftUsd),
      confidence: rateConfidence(item, guide, market, doubtful),
      evidence: explainPrice(item, guide, market, { ...evidence, opinionUsd }),
      tips: suggestTips(item, guide),
    };
  };
}
