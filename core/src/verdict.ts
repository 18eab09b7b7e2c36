import Decimal from 'decimal.js';
import type { Confidence, Verdict } from './item.ts';
import { MAX_PRICE_USD, type Usd } from './money.ts';
import { computeProfit, type Deal } from './profit.ts';

const BUY_MIN_NET_USD = '10.00';
const BUY_MIN_MARGIN = '0.30';
const SKIP_BELOW_NET_USD = '3.00';

function netNeededToBuy(medianUsd: Usd): Decimal {
  return Decimal.max(BUY_MIN_NET_USD, new Decimal(medianUsd).times(BUY_MIN_MARGIN));
}

/** A guess is never a Buy. */
export function capVerdict(verdict: Verdict, confidence: Confidence): Verdict {
  return verdict === 'buy' && confidence === 'low' ? 'borderline' : verdict;
}

export function verdictFor(deal: Deal, confidence: Confidence): Verdict {
  const net = new Decimal(computeProfit(deal).netUsd);
  if (net.lt(SKIP_BELOW_NET_USD)) return 'skip';
  return capVerdict(net.gte(netNeededToBuy(deal.medianUsd)) ? 'buy' : 'borderline', confidence);
}

/** The highest price at which the verdict is still Buy, or null where no price is. */
export function highestBuyPrice(sale: Omit<Deal, 'paidUsd'>, confidence: Confidence): Usd | null {
  const free = { ...sale, paidUsd: '0.00' };
  if (verdictFor(free, confidence) !== 'buy') return null;
  const room = new Decimal(computeProfit(free).netUsd).minus(netNeededToBuy(sale.medianUsd));
  return Decimal.min(room, MAX_PRICE_USD).toFixed(2, Decimal.ROUND_DOWN);
}
