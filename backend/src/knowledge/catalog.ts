import { PhraseIndex } from './phrase-index.ts';
import {
  brandSchema,
  itemTypeSchema,
  productLineSchema,
  subjectSchema,
  type Brand,
  type ItemType,
  type ProductLine,
  type Subject,
} from './schema.ts';
import { readTables } from './table.ts';

/** What an experienced reseller knows, shared by identification and pricing. */
export interface Catalog {
  types: PhraseIndex<ItemType>;
  brands: PhraseIndex<Brand>;
  lines: PhraseIndex<ProductLine>;
  subjects: PhraseIndex<Subject>;
}

/** A line's name with its brand, which some names already hold ("Sega Saturn"). */
export function fullNameOf({ brand, name }: ProductLine): string {
  return brand && !name.includes(brand) ? `${brand} ${name}` : name;
}

export function loadCatalog(): Catalog {
  return {
    types: new PhraseIndex(readTables('item-types', itemTypeSchema)),
    brands: new PhraseIndex(readTables('brands', brandSchema)),
    lines: new PhraseIndex(readTables('lines', productLineSchema)),
    subjects: new PhraseIndex(readTables('subjects', subjectSchema)),
  };
}
