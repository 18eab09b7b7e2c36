import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readResultOffer } from './result-offer.ts';

const read = (content, more) =>
  readResultOffer({ url: '', title: 'Wool coat NWT $300', content, price: '', ...more });

test.each([
  ['Price: US $45.00', 'listed'],
  ['Pre-owned · $45 · Free shipping', 'listed'],
  ['Free shipping. $45.00 or Best Offer', 'listed'],
  ['US $45.00 + $8.50 shipping', 'listed'],
  ['Was $90.00, now $45.00. Shipping: US $8.00', 'listed'],
  ['Price: $45.00. 12 sold. Sold by coatshop', 'listed'],
  ['Price: $45.00. This item is sold as is', 'listed'],
  ['Price: $45.00. Similar items: This item sold on Mar 3. $12.00', 'listed'],
  ['Sold for $200 new. Price: $45.00', 'unknown'],
  ['Bidding ended on Mar 3. Price: $45.00', 'unknown'],
  ['This listing was ended by the seller. US $45.00', 'unknown'],
  ['This item sold out. Price: $45.00', 'unknown'],
  ['This listing sold on Sat, Mar 7. Best offer accepted. US $45.00', 'unknown'],
  ['This listing sold on Sat, Mar 7 at 2:10 PM. US $45.00', 'sold'],
  ['Item sold on 3/7. Winning bid: US $45.00. 9 bids', 'sold'],
  ['Wool coat. Sold for $45.00 on Mar 7', 'sold'],
])('%j is 45.00, %s', (content, kind) => {
  expect(read(content)).toEqual({ priceUsd: '45.00', kind });
});

test.each([
  'A warm coat. Free shipping on orders over $35.',
  'Shipping. US $8.50 ; Returns. Accepted',
  '$8.50 shipping',
  'Retail price: $300.00',
  'Original price $300. I paid $250.',
  '$10 off with coupon',
  '4 payments of $11.25',
  '$20.00 to $45.00',
  'Price: $20.00+',
  'C $45.00 · Approximately US $33.00',
  '£45.00',
  'US $5.00 · 3 bids',
  'Price: $45.00 · Price: $60.00',
  'Wool coat ... Wool scarf with fri… · $5.00.',
  'People also viewed · $12.00',
  'Price: $0.00',
  'Price: $1,000,000',
])('%j gives no price', (content) => {
  expect(read(content)).toBeNull();
});

test('a shopping engine’s price field outranks the snippet', () => {
  expect(read('$5.00', { price: '$1,045.00' }).priceUsd).toBe('1045.00');
  expect(read('', { price: 'AU $45.00' })).toBeNull();
});

test('other amounts around a price never change it', () => {
  const dollars = fc.integer({ min: 1, max: 999 });
  const clause = fc.constantFrom(
    'Shipping: $#',
    '$# shipping',
    'Retail $#',
    'Save $#',
    'Was: US $#.00',
    '# sold',
  );
  const noise = fc.array(
    fc.tuple(clause, dollars).map(([text, amount]) => text.replace('#', String(amount))),
    { maxLength: 3 },
  );
  fc.assert(
    fc.property(noise, dollars, noise, (before, price, after) => {
      const offer = read([...before, `Price: $${price}`, ...after].join(' · '));
      expect(offer).toEqual({ priceUsd: `${price}.00`, kind: 'listed' });
    }),
    { seed: 1 },
  );
});
