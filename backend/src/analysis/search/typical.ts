import type { Listing } from './types.ts';

const OUTLIER_RATIO = 3;

/** How many times a listing's price lies above or below the median of `listings`: 1 at the median. */
export function ratioToMedian(listings: Listing[]): (listing: Listing) => number {
  const prices = listings.map((listing) => Number(listing.priceUsd)).sort((a, b) => a - b);
  const middle = (prices.length - 1) / 2;
  const median = Math.sqrt((prices[Math.floor(middle)] ?? 0) * (prices[Math.ceil(middle)] ?? 0));
  return ({ priceUsd }) => {
    const ratio = Math.max(Number(priceUsd) / median, median / Number(priceUsd));
    // Rounded, so that the two middle prices of an even count tie exactly.
    return Number(ratio.toFixed(6));
  };
}

export function withoutOutliers(listings: Listing[]): Listing[] {
  const ratio = ratioToMedian(listings);
  return listings.filter((listing) => ratio(listing) <= OUTLIER_RATIO);
}
