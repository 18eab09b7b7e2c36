const CLAUSE_START = String.raw`(?:^|[.!·•|;\n] ?)`;
const MONTH = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.?`;
const WEEKDAY = String.raw`(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? `;
const DATE = String.raw`(?:${WEEKDAY})?(?:${MONTH} \d|\d{1,2} ${MONTH}|\d{1,2}/\d{1,2}|\d{4}-\d\d)`;
const CLAUSE_END = String.raw` ?(?:$|[!·•|;]|[.,](?!\d))`;
/** The clause must end at the amount: "sold for $200 new" is a seller talking about the shop price. */
const FOR_AMOUNT = String.raw`for:? (?:US ?)?\$[\d,]+(?:\.\d\d)?(?:${CLAUSE_END}| on | ?\+)`;

const THIS_ITEM_SOLD = String.raw`(?:\bthis |${CLAUSE_START})(?:listing|item) (?:has been |has |was )?sold`;

const DATED_SALE = new RegExp(`${THIS_ITEM_SOLD} on ${DATE}`, 'i');
const SALE = new RegExp(
  `${THIS_ITEM_SOLD}(?: on ${DATE}| ${FOR_AMOUNT}|${CLAUSE_END})|${CLAUSE_START}sold:? (?:(?:on )?${DATE}|${FOR_AMOUNT})`,
  'i',
);

/** The price on show is then the asking price, not what was paid. */
const HIDDEN_PRICE = /\bbest offer accepted\b/i;
const OFF_SALE = /\b(?:sold|ended|out of stock|no longer available|unavailable|not for sale)\b/i;
const STILL_ON_SALE = /\b\d[\d,]*\+? sold\b|\bsold (?:by|as|separately)\b/gi;

/** Whether a search snippet says that this very listing sold at its price. */
export function snippetStatesSale(snippet: string): boolean {
  return SALE.test(snippet) && !HIDDEN_PRICE.test(snippet);
}

/** A whole page also shows other items and the seller's own words, so only the dated banner counts. */
export function pageStatesSale(text: string): boolean {
  return DATED_SALE.test(text) && !HIDDEN_PRICE.test(text);
}

/** The listing may be over, so its price cannot be called a current asking price. */
export function mayHaveEnded(snippet: string): boolean {
  return OFF_SALE.test(snippet.replace(STILL_ON_SALE, '')) || HIDDEN_PRICE.test(snippet);
}
