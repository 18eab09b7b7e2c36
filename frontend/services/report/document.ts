import {
  CATEGORY_LABELS,
  computeProfit,
  CONDITION_LABELS,
  CONFIDENCE_LABELS,
  MARKET_LABELS,
  PRICE_KIND_LABELS,
  VERDICT_LABELS,
  type MarketEstimate,
  type SavedScan,
} from '@thrift/core';
import { format } from 'date-fns/format';
import { NO_PRICES, NO_PRICES_REASONS } from '@/components/markets/wording';
import { AFFILIATION_DISCLAIMER, ESTIMATE_DISCLAIMER } from '@/constants/disclaimers';
import { formatCost, formatPercent, formatUsd } from '@/services/format';
import { html, type Markup } from './markup';
import { REPORT_STYLE } from './style';

/** A row without a value is left out. */
function facts(rows: Record<string, string | null>): Markup {
  const filled = Object.entries(rows).filter(([, value]) => value !== null);
  return html`<table>
    ${filled.map(
      ([label, value]) =>
        html`<tr>
          <th>${label}</th>
          <td>${value}</td>
        </tr>`,
    )}
  </table>`;
}

function identification(scan: SavedScan, photoBase64: string | null): Markup {
  return html`<header>
    ${photoBase64 !== null && html`<img alt="" src="data:image/jpeg;base64,${photoBase64}" />`}
    <div>
      <h1>${scan.title}</h1>
      ${facts({
        Brand: scan.brand ?? 'Not found',
        Era: scan.era ?? 'Not found',
        Vintage: scan.isVintage ? (scan.vintageLabel ?? 'Likely') : null,
        Condition: CONDITION_LABELS[scan.condition] + (scan.conditionAssumed ? ' (assumed)' : ''),
        Category: CATEGORY_LABELS[scan.category],
      })}
    </div>
  </header>`;
}

function estimate(scan: SavedScan): Markup {
  const range = `${formatUsd(scan.lowUsd)} to ${formatUsd(scan.highUsd)}`;
  return html`<div class="estimate">
      <div>
        <p>Estimated resale (median)</p>
        <p class="median">${formatUsd(scan.medianUsd)}</p>
        <p>${range} · ${CONFIDENCE_LABELS[scan.confidence]} confidence</p>
      </div>
      <p class="verdict ${scan.verdict}">${VERDICT_LABELS[scan.verdict]}</p>
    </div>
    ${scan.priceOutdated && html`<p class="note">The item was corrected after this estimate was made.</p>`}`;
}

function profit({ paidUsd, medianUsd, shippingUsd }: SavedScan): Markup | null {
  if (paidUsd === null) return null;
  const { feeUsd, netUsd, marginPct } = computeProfit({ paidUsd, medianUsd, shippingUsd });
  return html`<section>
    <h2>Estimated profit</h2>
    ${facts({
      'Price paid': formatCost(paidUsd),
      'eBay fee': formatCost(feeUsd),
      Shipping: formatCost(shippingUsd),
      [Number(netUsd) < 0 ? 'Net loss' : 'Net profit']: formatUsd(netUsd),
      Margin: marginPct === null ? null : formatPercent(marginPct),
    })}
  </section>`;
}

/** The address is spelled out, because a phone's PDF writer may drop the link itself. */
function marketRow({ market, valueUsd, kind, sourceUrl }: MarketEstimate): Markup {
  return html`<tr>
    <th>${MARKET_LABELS[market]}</th>
    <td class="fixed">${formatUsd(valueUsd)}</td>
    <td class="fixed">${PRICE_KIND_LABELS[kind]}</td>
    <td><a href="${sourceUrl}">${sourceUrl}</a></td>
  </tr>`;
}

function markets({ marketEstimates, marketSearch }: SavedScan): Markup {
  const rows = html`<table>
    ${marketEstimates.map(marketRow)}
  </table>`;
  const none = html`<p>${NO_PRICES_REASONS[marketSearch] ?? NO_PRICES}</p>`;
  return html`<section>
    <h2>Marketplaces</h2>
    ${marketEstimates.length > 0 ? rows : none}
  </section>`;
}

/** A page that needs nothing from the network or the file system. */
export function reportHtml(scan: SavedScan, photoBase64: string | null): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${scan.title}</title>
        <style>
          ${REPORT_STYLE}
        </style>
      </head>
      <body>
        <p class="note">Thrift Item Price Scanner · Scanned ${format(scan.createdAt, 'MMMM d, yyyy')}</p>
        ${identification(scan, photoBase64)} ${estimate(scan)} ${profit(scan)} ${markets(scan)}
        <footer class="note">${ESTIMATE_DISCLAIMER} ${AFFILIATION_DISCLAIMER}</footer>
      </body>
    </html>`.source;
}
