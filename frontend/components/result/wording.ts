import {
  computeProfit,
  highestBuyPrice,
  verdictPrice,
  type ProfitResult,
  type SavedScan,
} from '@thrift/core';
import { formatUsd } from '@/services/format';

/** The line under the verdict: the most to pay, or why there is no such price. */
export function payAdvice(scan: SavedScan): string {
  const ceiling = highestBuyPrice(scan, scan.confidence);
  if (ceiling !== null) return `Pay up to ${formatUsd(ceiling)}`;
  const buyIfSure = highestBuyPrice(scan, 'high') !== null;
  return buyIfSure ? 'Too unsure to name a top price' : 'Not a Buy at any price';
}

export interface NetLine extends ProfitResult {
  label: string;
  loss: boolean;
}

/** The profit at the price that the verdict is reached at, or null where there is no such price. */
export function netLine(scan: SavedScan): NetLine | null {
  const paidUsd = verdictPrice(scan);
  if (paidUsd === null) return null;
  const profit = computeProfit({ ...scan, paidUsd });
  const loss = Number(profit.netUsd) < 0;
  const name = loss ? 'Net loss' : 'Net profit';
  return { ...profit, loss, label: scan.paidUsd === null ? `${name} at ${formatUsd(paidUsd)}` : name };
}
