import { DEFAULT_SHIPPING_USD, verdictFor, type Appraisal } from '@thrift/core';
import type { Estimator } from './estimate/estimator.ts';
import type { Identification } from './identify/types.ts';
import { marketRows } from './search/rows.ts';
import type { MarketSearch } from './search/types.ts';

export type Appraiser = (
  item: Identification,
  opinionUsd: number | null,
  signal: AbortSignal,
) => Promise<Appraisal>;

/** The stages after identification, shared by scans and re-prices: search, estimate, verdict. */
export function createAppraiser(market: MarketSearch, estimate: Estimator): Appraiser {
  return async ({ doubtful, evidence, tips, ...item }, opinionUsd, signal) => {
    const { searchQuery: query, broaderQuery, brand } = item;
    const search = await market.find({ query, broaderQuery, brand }, signal);
    signal.throwIfAborted();
    const price = estimate(item, { search, opinionUsd, doubtful });
    const atThriftPrice = {
      medianUsd: price.medianUsd,
      shippingUsd: DEFAULT_SHIPPING_USD[item.category],
      paidUsd: price.thriftUsd,
    };
    return {
      ...item,
      ...price,
      aiVerdict: verdictFor(atThriftPrice, price.confidence),
      marketEstimates: marketRows(search.listings),
      marketSearch: search.status,
      evidence: [...evidence, ...price.evidence],
      tips: [...tips, ...price.tips],
      identification: { evidence, tips, doubtful },
    };
  };
}
