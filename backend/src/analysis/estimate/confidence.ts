import type { Confidence } from '@thrift/core';
import { GROUPS } from '../../knowledge/groups.ts';
import type { MarketReading } from './blend.ts';
import type { Guide } from './guide.ts';
import type { RecognizedItem } from './recognize.ts';

export function isPricedSpecifically({ basis }: Guide): boolean {
  return basis === 'line' || basis === 'brand';
}

export function rateConfidence(
  item: RecognizedItem,
  guide: Guide,
  market: MarketReading | null,
  doubtful: boolean,
): Confidence {
  if (doubtful || guide.basis === 'open' || market?.scatters) return 'low';
  if (isPricedSpecifically(guide)) return market?.agrees ? 'high' : 'medium';
  // Listings can price a name that the guide cannot, but nothing confirms that it was read right.
  const isTitled = item.subject !== null && item.group !== null && GROUPS[item.group].titled;
  const isNamed = item.brand !== null || item.unlistedBrand !== null || isTitled;
  return isNamed && market?.agrees ? 'medium' : 'low';
}
