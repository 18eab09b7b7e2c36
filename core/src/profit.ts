import Decimal from 'decimal.js';
import type { Category } from './item.ts';
import { toUsd, type Usd } from './money.ts';

export const EBAY_FEE_RATE = '0.1325';
export const EBAY_ORDER_FEE_USD: Usd = '0.40';

export const DEFAULT_SHIPPING_USD: Record<Category, Usd> = {
  vintage_clothing: '8.00',
  modern_clothing: '8.00',
  vinyl_records: '6.00',
  collectibles: '10.00',
  electronics: '15.00',
  toys_games: '10.00',
  coins_jewelry: '5.00',
  other: '10.00',
};

export interface Deal {
  medianUsd: Usd;
  shippingUsd: Usd;
  paidUsd: Usd;
}

export interface ProfitResult {
  feeUsd: Usd;
  netUsd: Usd;
  /** Rounded to two places for display; null when the median is 0. */
  marginPct: number | null;
}

export function ebayFee(medianUsd: Usd): Usd {
  return toUsd(new Decimal(medianUsd).times(EBAY_FEE_RATE).plus(EBAY_ORDER_FEE_USD));
}

export function computeProfit({ medianUsd, shippingUsd, paidUsd }: Deal): ProfitResult {
  const median = new Decimal(medianUsd);
  const feeUsd = ebayFee(medianUsd);
  const net = median.minus(feeUsd).minus(shippingUsd).minus(paidUsd);
  const marginPct = median.isZero() ? null : Number(toUsd(net.div(median).times(100)));
  return { feeUsd, netUsd: toUsd(net), marginPct };
}
