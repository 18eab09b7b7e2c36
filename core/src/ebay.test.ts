import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ebayCurrentUrl, ebaySoldUrl, toSearchQuery } from './ebay.ts';

test.each([
  ["Levi's 501", "Levi's 501"],
  ['Levi’s® 501', "Levi's 501"],
  ['AC/DC 12" single', 'AC/DC 12 single'],
  ["M&M's", "M&M's"],
  ['Pokémon', 'Pokémon'],
  ['Poke\u0301mon', 'Pokémon'],
  ['Sony - Walkman', 'Sony Walkman'],
  ['Sony -Walkman (WM-10,blue) #2 *', 'Sony Walkman WM-10 blue 2'],
  ['Maisto 1:18\ndiecast', 'Maisto 1:18 diecast'],
  ['Levi’s 501½ 7½', "Levi's 501 1/2 7 1/2"],
  ['"" - *', ''],
])('%j is searched as %j', (text, query) => {
  expect(toSearchQuery(text)).toBe(query);
});

test('a 300-character title is cut between words, to what a listing title can hold', () => {
  expect(toSearchQuery('Pendleton '.repeat(30))).toBe('Pendleton '.repeat(8).trim());
  expect(toSearchQuery('a'.repeat(300))).toBe('a'.repeat(40));
});

test('the links are eBay’s sold and current searches', () => {
  expect(ebaySoldUrl("M&M's tin")).toBe(
    "https://www.ebay.com/sch/i.html?_nkw=M%26M's%20tin&LH_Sold=1&LH_Complete=1",
  );
  expect(ebayCurrentUrl('AC/DC')).toBe('https://www.ebay.com/sch/i.html?_nkw=AC%2FDC');
});

test('any text gives a short, stable query with no operator, and cannot alter the link', () => {
  const text = fc.oneof(
    fc.string({ size: 'large' }),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(text, (typed) => {
      const query = toSearchQuery(typed);
      expect(query.length).toBeLessThanOrEqual(80);
      expect(query).not.toMatch(/["(),*]|(?:^| )[-+@# ]/);
      expect(toSearchQuery(query)).toBe(query);
      const parameters = Object.fromEntries(new URL(ebaySoldUrl(typed)).searchParams);
      expect(parameters).toEqual({ _nkw: query, LH_Sold: '1', LH_Complete: '1' });
    }),
    { seed: 1, numRuns: 500 },
  );
});
