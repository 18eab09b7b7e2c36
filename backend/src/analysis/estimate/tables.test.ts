import { expect, it } from 'vitest';
import { loadCatalog } from '../../knowledge/catalog.ts';
import { GROUPS } from '../../knowledge/groups.ts';
import { ACCESSORY_TYPES, CATEGORIES, OFTEN_FAKED, SILVER_COINS, VAGUE_WORDS } from './tables.ts';

const { types, brands } = loadCatalog();

it('names only types that exist', () => {
  const names = [
    ...ACCESSORY_TYPES,
    ...Object.values(CATEGORIES).map((row) => row.usualType),
    ...[...SILVER_COINS, ...VAGUE_WORDS.entries].map((row) => row.type),
  ];
  expect(names.filter((name) => name && !types.get(name))).toEqual([]);
});

it('gives each group a plain type of its own', () => {
  expect(Object.values(GROUPS).filter((row) => types.get(row.plainType)?.group !== row.group)).toEqual([]);
});

it('names only brands that exist', () => {
  expect([...OFTEN_FAKED].filter((name) => !brands.get(name))).toEqual([]);
});
