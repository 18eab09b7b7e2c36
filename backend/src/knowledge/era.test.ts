import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeYears, parseEra } from './era.ts';

const THIS_YEAR = 2027;

describe('parseEra', () => {
  it.each([
    ['1964', 1964, 1964],
    ['90s', 1990, 1999],
    ["1980's", 1980, 1989],
    ['’70s', 1970, 1979],
    ['00s', 2000, 2009],
    ['80s/90s', 1980, 1999],
    ['1949–90', 1949, 1990],
    ['1998-02', 1998, 2002],
    ['2019-05', 2019, 2019],
    ['1997 or earlier', null, 1997],
    ['pre-1970s', null, 1970],
    ['1971 or later', 1971, null],
    ['Y2K', 1998, 2006],
    ['Mid-Century', 1945, 1969],
    ['vintage', null, 2007],
    ['antique', null, 1927],
  ])('reads %s', (text, from, to) => {
    expect(parseEra(text, THIS_YEAR)).toEqual({ from, to });
  });

  it.each(['', 'modern', '501', '12345'])('finds no era in "%s"', (text) => {
    expect(parseEra(text, THIS_YEAR)).toBeNull();
  });

  it('never ends before it starts', () => {
    const text = fc.string({
      unit: fc.constantFrom('19', '20', '0', '5', '9', 's', '-', ' ', 'pre ', ' later'),
    });
    fc.assert(
      fc.property(text, (era) => {
        const years = parseEra(era, THIS_YEAR);
        expect(years?.from ?? 0).toBeLessThanOrEqual(years?.to ?? Infinity);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('describeYears', () => {
  it.each([
    [1990, 1999, '1990s', '90s'],
    [1999, 2004, '1999–2004', 'Y2K'],
    [null, 1995, '1995 or earlier', 'Retro'],
    [1891, 1921, '1891–1921', 'Antique'],
    [2015, 2015, '2015', null],
    [1971, null, '1971 or later', null],
  ])('describes %s to %s', (from, to, era, vintageLabel) => {
    expect(describeYears({ from, to }, THIS_YEAR)).toEqual({
      era,
      vintageLabel,
      isVintage: vintageLabel !== null,
    });
  });

  it('writes eras that read back to years holding the same ones', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1700, max: 2020 }), fc.nat(60), (from, length) => {
        const years = parseEra(describeYears({ from, to: from + length }, THIS_YEAR).era, THIS_YEAR);
        expect(years.from).toBeLessThanOrEqual(from);
        expect(years.to).toBeGreaterThanOrEqual(from + length);
      }),
      { seed: 1 },
    );
  });
});
