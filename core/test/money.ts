import fc from 'fast-check';

/** Any price in cents, mostly in the range where verdicts change. */
export const cents = fc.oneof(fc.nat(2000), fc.nat(20_000), fc.nat(9_999_999));

export function usd(wholeCents: number): string {
  return (wholeCents / 100).toFixed(2);
}
