import { parsePriceInput, type Usd } from '@thrift/core';

/** A listing's figure as money. Zero is a placeholder, never a price. */
export function toListingPrice(figure: string): Usd | null {
  const price = parsePriceInput(figure);
  return price.kind === 'price' && price.usd !== '0.00' ? price.usd : null;
}
