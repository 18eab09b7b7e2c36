import type { PriceKind, Usd } from '@thrift/core';
import { toListingPrice } from './listing-price.ts';
import { mayHaveEnded, snippetStatesSale } from './sale-statement.ts';
import type { SearchResult } from './searxng.ts';

export interface Offer {
  priceUsd: Usd;
  kind: PriceKind;
}

const AMOUNT = /(?<us>\bUS ?)?\$ ?(?<figure>\d(?:[\d,.]*\d)?)/g;
const OTHER_CURRENCY = /[£€¥₹]|\b(?:C|CA|AU|A|NZ|HK|MX|NT|R|S) ?\$|\b(?:CAD|AUD|NZD|MXN|GBP|EUR|JPY)\b/;
const PRICE_RANGE = /\$[\d,.]+ ?(?:to|[-–]) ?(?:US ?)?\$|\$[\d,.]+[-–]\d|\$[\d,.]+\+(?! ?(?:US ?)?\$)/;
const OPEN_AUCTION = /\bbids?\b/i;
/** What follows these words is about other listings. */
const OTHER_ITEMS =
  /\b(?:similar|related|sponsored|recommended|also (?:viewed|like|bought)|more (?:from|like)|other items)\b.*/i;

const PRICE_LABEL =
  /\b(?:price|buy it now|buy now|now|asking|listed (?:for|at)|sold for|winning bid)[:.]? ?$/i;
const CLAUSE_START = /(?:^|[.!·•|;]|\s[-–—]) ?$/;
/** Snippets are stitched from scattered parts of a page, so an unlabelled amount after a cut is anyone's. */
const CUT = /\.\.\.|…/;
const NOT_ITS_PRICE_BEFORE =
  /\b(?:(?<!free )(?:shipping|delivery)|postage|was|retails?|retailed|msrp|rrp|list|original|originally|regular|previous|new price|starting|from|over|under|up to|save|paid|value|worth|average|median|trending|approximately|tax|fee|coupon|(?:these|they|usually|has) sold)(?: (?:price|cost|sold|at|for))*[:.]? ?$|\+ ?$/i;
const NOT_ITS_PRICE_AFTER =
  /^[a-z]|^ ?(?:\/ ?mo|(?:for |flat |standard |economy |expedited )?(?:shipping|delivery|postage)\b(?!:)|(?:off|retail|msrp|value|coupon|credit|when new|originally|in stores|per|a month|or more|and up)\b|new(?:$|[.,!]))/i;

/** The one amount that the snippet gives as this listing's price. Two candidates are none. */
function priceInSnippet(snippet: string): Usd | null {
  if (OTHER_CURRENCY.test(snippet) || PRICE_RANGE.test(snippet)) return null;
  if (OPEN_AUCTION.test(snippet) && !snippetStatesSale(snippet)) return null;

  const prices = new Set<Usd | null>();
  for (const match of snippet.matchAll(AMOUNT)) {
    const before = snippet.slice(0, match.index);
    const after = snippet.slice(match.index + match[0].length);
    if (NOT_ITS_PRICE_BEFORE.test(before) || NOT_ITS_PRICE_AFTER.test(after)) continue;
    const standsAlone = (Boolean(match.groups?.us) || CLAUSE_START.test(before)) && !CUT.test(before);
    if (standsAlone || PRICE_LABEL.test(before)) prices.add(toListingPrice(match.groups?.figure ?? ''));
  }
  const [price = null] = prices;
  return prices.size === 1 ? price : null;
}

/** The listing's price, where the result plainly gives it. Titles are not read: theirs is the shop price. */
export function readResultOffer(result: SearchResult): Offer | null {
  const snippet = result.content.replace(OTHER_ITEMS, '');
  const priceUsd = priceInSnippet(result.price || snippet);
  if (!priceUsd) return null;
  if (snippetStatesSale(snippet)) return { priceUsd, kind: 'sold' };
  return { priceUsd, kind: mayHaveEnded(snippet) ? 'unknown' : 'listed' };
}
