import { expect, test } from 'vitest';
import { parseListingAddress } from './listing-address.ts';

test.each([
  ['https://www.ebay.com/itm/123', 'ebay:123'],
  ['https://EBAY.com/itm/Wool-Coat/123?hash=a', 'ebay:123'],
  ['https://www.mercari.com/us/item/m123/', 'mercari:m123'],
  ['https://poshmark.com/listing/Wool-Coat-0123456789abcdef01234567', 'poshmark:0123456789abcdef01234567'],
  ['https://www.etsy.com/listing/123/wool-coat', 'etsy:123'],
])('%s is a listing', (url, key) => {
  expect(parseListingAddress(url).key).toBe(key);
});

test.each([
  'http://www.ebay.com/itm/123',
  'https://www.ebay.com.shop.test/itm/123',
  'https://www.ebay.com@shop.test/itm/123',
  'https://user@www.ebay.com/itm/123',
  'https://notebay.com/itm/123',
  'https://www.ebay.com:8443/itm/123',
  'https://www.ebay.com.au/itm/123',
  'https://www.ebay.com/sch/i.html?x=/itm/123',
  'https://www.ebay.com/p/123',
  'https://jp.mercari.com/item/m123',
  'https://www.etsy.com/de/listing/123/mantel',
  'https://poshmark.com/brand/Gap',
  'not an address',
])('%s is not', (url) => {
  expect(parseListingAddress(url)).toBeNull();
});
