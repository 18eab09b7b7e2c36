import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findPrintedBarcode } from './digits.ts';

it.each([
  ['ISBN 978-0-306-40615-7', '9780306406157'],
  ['0 36000 29145 2', '036000291452'],
  ['UPC: 036000291452', '036000291452'],
  ['Serial 036000291452', null],
])('reads %s as %s', (line, digits) => {
  expect(findPrintedBarcode([line])).toBe(digits);
});

it('accepts exactly one check digit for any ISBN', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{9}$/), (body) => {
      expect(
        [...'0123456789'].filter((check) => findPrintedBarcode([`ISBN 978${body}${check}`])),
      ).toHaveLength(1);
    }),
    { seed: 7 },
  );
});
