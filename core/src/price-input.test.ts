import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cents, usd } from '../test/money.ts';
import { parsePriceInput } from './price-input.ts';

const seeded = { seed: 1, numRuns: 300 };

// prettier-ignore
test.each([
  ['4,99', '4.99'], ['$5', '5.00'], [' 5 ', '5.00'], ['.5', '0.50'], ['5.', '5.00'], ['1,299.00', '1299.00'],
  ['1,299', '1299.00'], ['1.299,50', '1299.50'], ['0', '0.00'], ['007', '7.00'], ['5 dollars', '5.00'],
  ['US $5', '5.00'], ['４．９９', '4.99'], ['99,999.99', '99999.99'],
])('%j is %s', (typed, price) => {
  expect(parsePriceInput(typed)).toEqual({ kind: 'price', usd: price });
});

// prettier-ignore
test.each([
  'abc', '-1', '1e3', '1.234', '100000', '100,000', '.', '$', '1.2.3', '0,999', '5 5', '€5', '0x10', '½', '4⁹⁹',
])('%j is not a price', (typed) => {
  expect(parsePriceInput(typed)).toEqual({ kind: 'invalid' });
});

test('an empty field clears the price', () => {
  expect(['', '  '].map(parsePriceInput)).toEqual([{ kind: 'empty' }, { kind: 'empty' }]);
});

test('a price reads back the same however a locale writes it', () => {
  const formats = ['en-US', 'de-DE', 'fr-FR'].flatMap((locale) =>
    [true, false].map(
      (useGrouping) => new Intl.NumberFormat(locale, { minimumFractionDigits: 2, useGrouping }),
    ),
  );
  fc.assert(
    fc.property(
      cents,
      fc.constantFrom(...formats),
      fc.constantFrom('', '$', ' $ '),
      (amount, format, sign) => {
        expect(parsePriceInput(sign + format.format(amount / 100))).toEqual({
          kind: 'price',
          usd: usd(amount),
        });
      },
    ),
    seeded,
  );
});

test('any text is refused or gives a price within the limit', () => {
  const keypad = fc.string({ unit: fc.constantFrom(...'0159.,$ -e'), maxLength: 9 });
  fc.assert(
    fc.property(fc.oneof(keypad, fc.string({ unit: 'binary' })), (typed) => {
      const input = parsePriceInput(typed);
      expect(input.usd ?? input.kind).toMatch(/^(?:\d{1,5}\.\d\d|empty|invalid)$/);
    }),
    seeded,
  );
});
