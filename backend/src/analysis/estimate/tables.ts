import { categorySchema, conditionSchema, type Category, type Condition } from '@thrift/core';
import * as z from 'zod';
import { familySchema } from '../../knowledge/groups.ts';
import { PhraseIndex, toKey } from '../../knowledge/phrase-index.ts';
import { cell, groupSchema } from '../../knowledge/schema.ts';
import { readKeyedTable, readTable } from '../../knowledge/table.ts';

const categoryRowSchema = z.object({
  category: categorySchema,
  medianUsd: cell.positive,
  thriftUsd: cell.positive,
  /** What an item of this category is unless its title says otherwise. */
  usualType: cell.optionalName,
});

const conditionRowSchema = z.object({ name: conditionSchema, aliases: cell.list, factor: cell.positive });

const priceWordSchema = z.object({
  name: cell.name,
  aliases: cell.list,
  /** Of the words of one kind, only the first in the file counts: "plated" outranks "14K". */
  // prettier-ignore
  kind: z.enum([
    'fault', 'part', 'accessory', 'copy', 'gold', 'silver', 'stone', 'material', 'wearer', 'feature', 'edition', 'signature',
    'grade', 'size', 'set',
  ]),
  appliesTo: cell.list.pipe(z.array(z.enum([...groupSchema.options, ...familySchema.options]))),
  factor: cell.positive,
  hingesOn: cell.optionalName,
});

/** Words that only suggest a type ("top", "case"), or with no type, phrases that name none ("tie dye"). */
const vagueWordSchema = z.object({ name: cell.name, aliases: cell.list, type: cell.optionalName });

const silverCoinSchema = z.object({
  type: cell.name,
  firstYear: cell.positive,
  lastYear: cell.positive,
  silverPercent: cell.positive,
  medianUsd: cell.positive,
});

export type CategoryRow = z.infer<typeof categoryRowSchema>;
export type ConditionRow = z.infer<typeof conditionRowSchema>;
export type PriceWord = z.infer<typeof priceWordSchema>;
export type VagueWord = z.infer<typeof vagueWordSchema>;
export type SilverCoin = z.infer<typeof silverCoinSchema>;

function nameKeys(file: string): Set<string> {
  return new Set(readTable(file, z.object({ name: cell.name })).map((row) => toKey(row.name)));
}

export const CATEGORIES: Record<Category, CategoryRow> = readKeyedTable(
  'prices/categories.csv',
  categoryRowSchema,
  categorySchema.options,
  (row) => row.category,
);
export const CONDITIONS: Record<Condition, ConditionRow> = readKeyedTable(
  'prices/conditions.csv',
  conditionRowSchema,
  conditionSchema.options,
  (row) => row.name,
);
export const CONDITION_WORDS = new PhraseIndex(Object.values(CONDITIONS));
export const PRICE_WORDS = new PhraseIndex(readTable('prices/words.csv', priceWordSchema));
export const VAGUE_WORDS = new PhraseIndex(readTable('prices/vague-words.csv', vagueWordSchema));
export const SILVER_COINS: SilverCoin[] = readTable('prices/silver-coins.csv', silverCoinSchema);
/** Keys of the types that are sold for use with something dearer. */
export const ACCESSORY_TYPES = nameKeys('prices/accessory-types.csv');
/** Keys of the brands whose label proves little. */
export const OFTEN_FAKED = nameKeys('prices/often-faked.csv');
