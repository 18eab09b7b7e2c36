import { toSearchQuery } from '@thrift/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PhraseIndex } from '../../knowledge/phrase-index.ts';
import { reconcile } from './reconcile.ts';

const type = (name, group, category) => ({ name, aliases: [], group, category });
const catalog = {
  types: new PhraseIndex([
    type('jacket', 'outerwear', 'modern_clothing'),
    type('fleece jacket', 'outerwear', 'modern_clothing'),
    type('vase', 'pottery', 'other'),
    type('film camera', 'cameras', 'electronics'),
  ]),
  brands: new PhraseIndex([
    { name: 'Patagonia', aliases: [], firstYear: 1973 },
    { name: 'The North Face', aliases: ['North Face'] },
    { name: 'Gucci', aliases: [] },
  ]),
};

const jacket = {
  title: 'Patagonia jacket',
  brand: 'Patagonia',
  era: null,
  isVintage: false,
  vintageLabel: null,
  condition: 'good',
  conditionAssumed: true,
  category: 'modern_clothing',
  barcode: null,
  modelNumber: null,
  searchQuery: 'Patagonia jacket',
  broaderQuery: null,
  evidence: ['Read the tag.'],
  tips: [],
  doubtful: false,
};
const unbranded = { title: 'Jacket', brand: null, searchQuery: 'jacket' };
const agreeing = {
  itemType: 'jacket',
  brand: 'Patagonia',
  title: 'Patagonia jacket',
  era: null,
  condition: null,
  resaleUsd: 60,
};

function run(builtIn, opinion, read = ['patagonia', 'SYNCHILLA']) {
  const result = reconcile(
    { ...jacket, ...builtIn },
    opinion && { ...agreeing, ...opinion },
    read,
    catalog,
    2026,
  );
  return { ...result.identification, opinionUsd: result.opinionUsd };
}

test('an agreeing model sharpens the type, wording, era and condition, and its price counts', () => {
  const opinion = {
    itemType: 'fleece jacket',
    title: 'Rare Patagonia Synchilla',
    era: '1994',
    condition: 'fair',
  };
  expect(run({}, opinion)).toMatchObject({
    title: 'Patagonia Synchilla fleece jacket',
    searchQuery: 'Patagonia Synchilla fleece jacket',
    era: '1990s',
    isVintage: true,
    vintageLabel: '90s',
    condition: 'fair',
    conditionAssumed: false,
    doubtful: false,
    opinionUsd: 60,
  });
});

test('a failed model is named and lowers the confidence', () => {
  const evidence = ['Read the tag.', expect.stringContaining('vision model gave no answer')];
  expect(run({}, null)).toEqual({ ...jacket, evidence, doubtful: true, opinionUsd: null });
});

test.each([
  ['brand', {}, { brand: 'Gucci' }],
  ['kind of item', {}, { itemType: 'film camera' }],
  ['age', { era: '2010 or later' }, { era: '1980s' }],
])('disagreement about the %s keeps the reading, doubts it and drops the price', (what, builtIn, opinion) => {
  const evidence = ['Read the tag.', `The vision model disagrees about the ${what}.`];
  expect(run(builtIn, opinion)).toEqual({
    ...jacket,
    ...builtIn,
    evidence,
    doubtful: true,
    opinionUsd: null,
  });
});

test('a brand that was read is adopted in its usual spelling', () => {
  expect(run(unbranded, { brand: 'north face', title: 'North Face jacket' }, ['THENORTHFACE'])).toMatchObject(
    {
      brand: 'The North Face',
      title: 'The North Face Jacket',
      opinionUsd: 60,
    },
  );
});

test.each(['Gucci', null])(
  'an unread brand stays a suggestion without a price (brand field: %s)',
  (brand) => {
    const result = run(unbranded, { brand, title: 'Gucci jacket', resaleUsd: 900 }, []);
    expect(result).toMatchObject({ ...unbranded, opinionUsd: null });
    expect(result.evidence.at(-1)).toMatch(/suggests Gucci, but nothing read/);
  },
);

test('a guess gives way to the model’s type, and stays a guess', () => {
  const guess = { title: 'Vase', brand: null, searchQuery: 'vase', category: 'other', doubtful: true };
  expect(run(guess, { itemType: 'film camera', brand: 'unknown', title: 'camera' }, [])).toMatchObject({
    title: 'Film camera',
    searchQuery: 'film camera',
    category: 'electronics',
    doubtful: true,
  });
});

test('what was seen stands, "new" needs tags, and nothing predates its brand', () => {
  expect(run({ condition: 'new', conditionAssumed: false }, { condition: 'poor' }).condition).toBe('new');
  expect(run({}, { condition: 'new' })).toMatchObject({ condition: 'good', conditionAssumed: true });
  expect(run({}, { era: '1950s' }).era).toBeNull();
  expect(run({}, { era: '2090s' }).era).toBeNull();
});

test('an answer that names no kind of item changes nothing', () => {
  expect(run({}, { itemType: 'string', era: '1980s' })).toMatchObject({ era: null, opinionUsd: null });
});

test('no link, markup or operator reaches the answer, even where the photo shows it too', () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom('https://shop.test/a', 'www.shop.test', '<b>', '-wool', 'Gucci'),
  );
  const text = fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(' '));
  fc.assert(
    fc.property(text, text, (title, brand) => {
      const result = run(unbranded, { title, brand }, [title, brand]);
      expect([result.title, result.brand, ...result.evidence].join(' ')).not.toMatch(/shop\.test|[<>]/);
      expect(toSearchQuery(result.searchQuery)).toBe(result.searchQuery);
    }),
    { seed: 1 },
  );
});
