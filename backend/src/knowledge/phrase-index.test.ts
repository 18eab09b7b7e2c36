import { expect, it } from 'vitest';
import { PhraseIndex, toKey, toWords } from './phrase-index.ts';

const index = new PhraseIndex([
  { name: 't-shirt', aliases: ['tee'] },
  { name: 'watch', aliases: [] },
  { name: 'Dooney & Bourke', aliases: [] },
]);
const namesIn = (text) => index.findIn(toWords(text)).map(({ entry }) => entry.name);

it('ignores case, accents, spacing and punctuation', () => {
  expect(toKey('Levi’s® Pokémon T-Shirt')).toBe('levispokemontshirt');
  expect(namesIn('DOONEY AND BOURKE tshirt')).toEqual(['Dooney & Bourke', 't-shirt']);
});

it('takes a plural for its singular', () => {
  expect(namesIn('two watches, three tees')).toEqual(['watch', 't-shirt']);
});

it('matches whole words only', () => {
  expect(namesIn('steel swatch')).toEqual([]);
});
