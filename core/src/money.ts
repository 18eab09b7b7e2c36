import Decimal from 'decimal.js';
import * as z from 'zod';

/** US dollars as a decimal string with two places, such as "14.30" or "-2.05". */
export type Usd = string;

export const usdSchema = z.string().regex(/^\d{1,12}\.\d{2}$/, 'must be dollars with two decimal places');

export const MAX_PRICE_USD: Usd = '99999.99';

/** Rounds half up to cents. */
export function toUsd(amount: Decimal.Value): Usd {
  return new Decimal(amount).toDecimalPlaces(2, Decimal.ROUND_HALF_UP).toFixed(2);
}
