import { expect, test } from 'vitest';
import { marketRows } from './rows.ts';

const listing = (market, priceUsd, kind = 'listed') => ({
  market,
  priceUsd,
  kind,
  title: '',
  url: `https://${market}.test/${priceUsd}`,
});

test('each market found shows its middle listing, with that listing’s link and kind', () => {
  const listings = [
    listing('etsy', '70.00'),
    listing('ebay', '90.00', 'sold'),
    listing('ebay', '9.00'),
    listing('ebay', '40.00'),
  ];
  expect(marketRows(listings)).toEqual([
    { market: 'ebay', valueUsd: '40.00', kind: 'listed', sourceUrl: 'https://ebay.test/40.00' },
    { market: 'etsy', valueUsd: '70.00', kind: 'listed', sourceUrl: 'https://etsy.test/70.00' },
  ]);
});

test('of two middle listings it shows the sale, or else the cheaper, and never their mean', () => {
  expect(marketRows([listing('ebay', '30.00'), listing('ebay', '47.00', 'sold')])[0].valueUsd).toBe('47.00');
  expect(marketRows([listing('ebay', '47.00'), listing('ebay', '30.00')])[0].valueUsd).toBe('30.00');
});
