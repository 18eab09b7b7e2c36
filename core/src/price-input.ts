import Decimal from 'decimal.js';
import { MAX_PRICE_USD, toUsd, type Usd } from './money.ts';

export const PRICE_INPUT_MESSAGE = 'Enter a price in dollars';

export type PriceInput = { kind: 'price'; usd: Usd } | { kind: 'empty' } | { kind: 'invalid' };

const DOLLAR_SIGN = /^(?:us ?\$|usd|\$) ?| ?(?:\$|usd|dollars?)$/i;

/** Some keypads offer only a comma, so either mark before one or two digits is the decimal point. */
const SPELLINGS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2},\d{3})(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}\.\d{3}),(\d{1,2})$/,
  /^([1-9]\d{0,2} \d{3})(?:[.,](\d{0,2}))?$/,
];

/** Reads a price as people type it, from 0.00 to 99,999.99. */
export function parsePriceInput(text: string): PriceInput {
  const typed = text.normalize('NFKC').trim();
  if (typed === '') return { kind: 'empty' };

  const figure = typed.replace(DOLLAR_SIGN, '');
  const match = SPELLINGS.map((spelling) => spelling.exec(figure)).find(Boolean);
  // Normalising turns a raised digit into a plain one, so "4⁹⁹" would read as 499.
  if (!match || !/\d/.test(figure) || /\p{No}/u.test(text)) return { kind: 'invalid' };

  const [, dollars = '', cents = ''] = match;
  const amount = new Decimal(`0${dollars.replace(/\D/g, '')}.${cents}0`);
  return amount.gt(MAX_PRICE_USD) ? { kind: 'invalid' } : { kind: 'price', usd: toUsd(amount) };
}
