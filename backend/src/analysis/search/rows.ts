import { marketSchema, type MarketEstimate } from '@thrift/core';
import type { Listing } from './types.ts';
import { ratioToMedian } from './typical.ts';

/** For each market, the real listing nearest its median. A tie goes to a sale, then to the lower price. */
export function marketRows(listings: Listing[]): MarketEstimate[] {
  return marketSchema.options.flatMap((market) => {
    const own = listings.filter((listing) => listing.market === market);
    const ratio = ratioToMedian(own);
    const [typical] = own.sort(
      (a, b) =>
        ratio(a) - ratio(b) ||
        Number(b.kind === 'sold') - Number(a.kind === 'sold') ||
        Number(a.priceUsd) - Number(b.priceUsd) ||
        a.url.localeCompare(b.url),
    );
    return typical ? { market, valueUsd: typical.priceUsd, kind: typical.kind, sourceUrl: typical.url } : [];
  });
}
