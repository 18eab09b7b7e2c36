import { expect, test } from 'vitest';
import { TitleMatcher } from './title-matcher.ts';

const matcher = new TitleMatcher();

test.each([
  ['canon ae-1 film camera', 'Canon AE1 35mm SLR with Strap and Case | eBay', true],
  ['canon ae-1 film camera', 'Canon A-1 film camera', false],
  ['canon ae-1 film camera', 'Canon AE-1 film camera FOR PARTS', false],
  ['canon ae-1 film camera', 'Lot of 3 Canon AE-1 film cameras', false],
  ['canon ae-1 film camera', 'Leather case for Canon AE-1 film camera', false],
  ['canon ae-1 film camera', 'Canon AE-1 film camera, box only', false],
  ['canon camera strap', 'Vintage Canon camera strap', true],
  ['canon camera strap', 'Canon camera with strap', false],
  ['lego lot', 'LEGO bundle 5 lbs', true],
  ['game boy for parts', 'Nintendo Gameboy for parts, not working', true],
  ["vintage levi's 501 blue jeans", 'Levis 501 Jean 32x30, broken in', true],
  ['pink floyd animals vinyl', 'Pink Floyd - Animals LP', true],
  ['pink floyd animals vinyl', 'Pink Floyd - Meddle LP', false],
  ['pokémon plush', 'Pokemon plush replica', false],
  ['gap sweater', 'Gap cable knit sweater', true],
  ['vintage', 'Vintage anything', false],
])('%j against %j: %s', (query, title, matches) => {
  expect(matcher.forQuery(query, null)(title)).toBe(matches);
});

test('a colour that is part of the brand is required', () => {
  expect(matcher.forQuery('red wing boots', 'Red Wing')('Wing tip boots')).toBe(false);
});
