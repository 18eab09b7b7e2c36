import { categorySchema, conditionSchema, usdSchema } from '@thrift/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadCatalog } from '../../knowledge/catalog.ts';
import { createEstimator } from './estimator.ts';

const catalog = loadCatalog();
const estimator = createEstimator(catalog);
const estimate = (title, fields = {}, evidence = {}) =>
  estimator({ title, brand: null, era: null, condition: null, category: 'other', ...fields }, evidence);
const median = (...args) => Number(estimate(...args).medianUsd);
const width = ({ lowUsd, highUsd }) => highUsd / lowUsd;

function search(kind, prices, widened = false) {
  const listings = prices.map((price, at) => ({
    market: 'ebay',
    title: 'A listing',
    url: `https://www.ebay.com/itm/${at}`,
    priceUsd: price.toFixed(2),
    kind,
  }));
  return { search: { status: 'ok', listings, widened } };
}

const FLEECE = 'Patagonia fleece jacket';

describe('the guide', () => {
  it.each([
    [FLEECE, 'fleece jacket'],
    ['Carhartt Detroit jacket', 'Carhartt jacket'],
    ['Vintage 80s band t-shirt', 'band t-shirt'],
    ['cashmere sweater', 'sweater'],
    ['Nike sneakers', 'Nike toddler sneakers'],
    ['Miles Davis vinyl record', 'vinyl record'],
    ['sealed vinyl record', 'vinyl record'],
    ['lot of 10 DVDs', 'DVD'],
    ['Kindle with cover', 'Kindle cover'],
    ['Sony camcorder', 'Sony camcorder for parts'],
    ['14K gold ring', 'sterling silver 925 ring'],
    ['sterling silver 925 ring', '14K gold plated ring'],
    ['sterling silver spoon', 'nickel silver spoon'],
    ['1964 Kennedy half dollar', '1967 Kennedy half dollar'],
    ['1967 Kennedy half dollar', '1974 Kennedy half dollar'],
    ['Gucci handbag', 'Gucci replica handbag'],
  ])('prices "%s" above "%s"', (dearer, cheaper) => {
    expect(median(dearer)).toBeGreaterThan(median(cheaper));
  });

  it('takes 925 on a gold piece for plated silver', () => {
    expect(median('14K gold 925 ring')).toBe(median('925 ring'));
  });

  it('prices a brand the same from its field or the title', () => {
    expect(estimate('fleece jacket', { brand: 'Patagonia' })).toEqual(estimate(FLEECE));
  });

  it("gives the type's thrift price and says what the estimate rests on", () => {
    expect(estimate(FLEECE, { condition: 'fair' })).toMatchObject({
      thriftUsd: '7.00',
      evidence: [
        expect.stringContaining('Patagonia'),
        'Lowered for: fair condition.',
        'No live listings were checked.',
      ],
    });
  });
});

describe('confidence', () => {
  const agreeing = search('sold', [38, 40, 42, 45]);

  it.each([
    [FLEECE, 'medium'],
    ['Game Boy Color', 'medium'],
    ['fleece jacket', 'low'],
    ['mystery thing', 'low'],
    ['Miles Davis Kind of Blue vinyl record', 'low'],
    ['1921 Morgan silver dollar', 'low'],
    ['Nike shirts bundle', 'low'],
  ])('of "%s" is %s from the guide alone', (title, confidence) => {
    expect(estimate(title).confidence).toBe(confidence);
  });

  it('is high only with a specific item and several agreeing listings of it', () => {
    expect(estimate(FLEECE, {}, agreeing).confidence).toBe('high');
    expect(estimate(FLEECE, {}, search('sold', [40, 42])).confidence).toBe('medium');
    expect(estimate(FLEECE, {}, search('sold', [38, 40, 42, 45], true)).confidence).toBe('medium');
    expect(estimate(FLEECE, {}, search('sold', [8, 40, 200, 900])).confidence).toBe('low');
    expect(estimate('fleece jacket', {}, agreeing).confidence).toBe('low');
    expect(estimate('fleece jacket', { brand: 'Zorblat' }, agreeing).confidence).toBe('medium');
  });

  it('stays low for a possible fake, whatever the listings say', () => {
    const bag = estimate('Louis Vuitton Neverfull tote', {}, search('sold', [880, 900, 920, 950]));
    expect(bag.confidence).toBe('low');
    expect(bag.evidence.join(' ')).toContain('often faked');
  });

  it('is low, with a wider range, for a doubtful identification', () => {
    const doubted = estimate(FLEECE, {}, { ...agreeing, doubtful: true });
    expect(doubted.confidence).toBe('low');
    expect(width(doubted)).toBeGreaterThan(width(estimate(FLEECE, {}, agreeing)));
  });
});

describe('the blend', () => {
  it('follows sales more as they add up, and narrows', () => {
    const many = estimate(FLEECE, {}, search('sold', Array(10).fill(90)));
    expect(median(FLEECE, {}, search('sold', [90]))).toBeGreaterThan(median(FLEECE));
    expect(median(FLEECE, {}, search('sold', [90]))).toBeLessThan(75);
    expect(Number(many.medianUsd)).toBeGreaterThan(85);
    expect(width(many)).toBeLessThan(width(estimate(FLEECE)));
  });

  it('marks asking prices down and never calls them sales', () => {
    const asked = estimate(FLEECE, {}, search('listed', Array(10).fill(90)));
    expect(Number(asked.medianUsd)).toBeLessThanOrEqual(72);
    expect(asked.evidence).toContain('Blended with 10 asking prices for matching items.');
  });

  it('is not moved by one wild listing', () => {
    const steady = median(FLEECE, {}, search('sold', [40, 40, 40, 40, 40]));
    expect(median(FLEECE, {}, search('sold', [40, 40, 40, 40, 4000]))).toBe(steady);
  });

  it("gives the guide's answer in an outage", () => {
    const failed = estimate(FLEECE, {}, { search: { status: 'failed', listings: [], widened: false } });
    expect(failed.medianUsd).toBe(estimate(FLEECE).medianUsd);
    expect(failed.evidence.join(' ')).toContain('search failed');
  });

  it('lets an opinion nudge the price but not run away with it', () => {
    expect(median(FLEECE, {}, { opinionUsd: 90 })).toBeGreaterThan(median(FLEECE));
    expect(median(FLEECE, {}, { opinionUsd: 1e9 })).toBeLessThan(median(FLEECE) * 1.5);
  });
});

describe('any description', () => {
  const phrase = fc.oneof(
    ...Object.values(catalog).map(({ entries }) => fc.constantFrom(...entries.map(({ name }) => name))),
    fc.constantFrom('for', 'with', 'lot of 999', '0 pairs', '14k', 'broken', '1964', 'vintage', 'replica'),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
  );
  const description = fc.record({
    title: fc.array(phrase, { maxLength: 6 }).map((phrases) => phrases.join(' ')),
    brand: fc.option(phrase),
    era: fc.option(phrase),
    condition: fc.option(fc.constantFrom(...conditionSchema.options)),
    category: fc.constantFrom(...categorySchema.options),
  });
  const evidence = fc
    .tuple(
      fc.constantFrom('sold', 'listed', 'unknown'),
      fc.array(fc.nat(1e6), { maxLength: 6 }),
      fc.option(fc.double()),
      fc.boolean(),
    )
    .map(([kind, prices, opinionUsd, doubtful]) => ({ ...search(kind, prices), opinionUsd, doubtful }));
  const check = (property) =>
    fc.assert(fc.property(description, evidence, property), { seed: 4, numRuns: 400 });

  it('gets positive dollars in order, with no links', () => {
    check((item, given) => {
      const { lowUsd, medianUsd, highUsd, evidence: sentences } = estimator(item, given);
      const figures = [lowUsd, medianUsd, highUsd].map((usd) => Number(usdSchema.parse(usd)));
      expect(figures).toEqual(figures.toSorted((a, b) => a - b));
      expect(figures[0]).toBeGreaterThan(0);
      expect(sentences.join(' ')).not.toMatch(/https:|undefined|NaN/);
    });
  });

  it('is never worth more in worse condition', () => {
    check((item, given) => {
      const prices = conditionSchema.options.map((condition) =>
        Number(estimator({ ...item, condition }, given).medianUsd),
      );
      expect(prices).toEqual(prices.toSorted((a, b) => b - a));
    });
  });

  it('is priced the same however it is spaced, and whatever the order of its listings', () => {
    check((item, given) => {
      const retyped = { ...item, title: ` ${item.title.replaceAll(' ', '  ')} ` };
      const reordered = {
        ...given,
        search: { ...given.search, listings: given.search.listings.toReversed() },
      };
      expect(estimator(retyped, reordered)).toEqual(estimator(item, given));
    });
  });
});
