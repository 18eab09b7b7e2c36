import { categorySchema } from '@thrift/core';
import * as z from 'zod';

/** Families of item types. A brand says which of them it makes. */
// prettier-ignore
export const groupSchema = z.enum([
  'tops', 'knitwear', 'outerwear', 'bottoms', 'dresses', 'activewear', 'suits', 'underwear', 'shoes', 'bags',
  'hats', 'accessories', 'eyewear',
  'records', 'tapes_cds', 'movies', 'books', 'comics', 'cards',
  'audio', 'cameras', 'computers', 'phones', 'tv_video', 'consoles', 'video_games', 'gadgets', 'appliances',
  'toys', 'dolls', 'plush', 'figures', 'building_sets', 'models', 'board_games',
  'cookware', 'tableware', 'glassware', 'pottery', 'figurines', 'decor', 'art', 'clocks', 'lighting', 'memorabilia',
  'coins', 'jewelry', 'watches',
  'tools', 'sports', 'outdoor', 'instruments', 'furniture', 'linens', 'beauty', 'office', 'crafts', 'baby',
  'auto', 'household',
]);
export type Group = z.infer<typeof groupSchema>;

const name = z.string().min(1);
const list = z.string().transform((cell) => cell.split('|').flatMap((entry) => entry.trim() || []));
const flag = z.stringbool({ truthy: ['y', 'yes', 'true'], falsy: ['', 'n', 'no', 'false'] });
const positive = z.coerce.number<string>().positive();
const blank = z.literal('').transform(() => null);
const optionalName = blank.or(name);
const year = blank.or(z.coerce.number<string>().int().min(1500).max(2100));

/** Parsers for the cells of any data file. */
export const cell = { name, optionalName, list, flag, positive, year };

/** "outerwear:2.4|tops:1.5": the groups, each with its price against an unbranded item of the same type. */
const factorsByGroup = list
  .transform((entries) => entries.map((entry) => entry.split(':')))
  .pipe(z.array(z.tuple([groupSchema, positive])).min(1))
  .transform((pairs) => new Map(pairs));

export const itemTypeSchema = z.object({
  name,
  group: groupSchema,
  category: categorySchema,
  aliases: list,
  medianUsd: positive,
  thriftUsd: positive,
  /** Something unseen that decides the value, such as "the pressing". */
  hingesOn: optionalName,
  firstYear: year,
  lastYear: year,
});

export const brandSchema = z.object({
  name,
  aliases: list,
  makes: factorsByGroup,
  /** The name is also an everyday word, place or personal name, so reading it proves little. */
  ordinary: flag,
  /** It has a picture logo or a signature design that can be known without reading. */
  logo: flag,
  firstYear: year,
  lastYear: year,
});

/** A model, line, pattern or title with a price of its own. */
export const productLineSchema = z.object({
  brand: optionalName,
  name,
  aliases: list,
  group: groupSchema,
  /** The item type in plain words, where the line is only ever one kind of thing. */
  type: optionalName,
  medianUsd: positive,
  /** The name alone identifies it ("Game Boy"), where "501" needs its brand beside it. */
  standsAlone: flag,
  firstYear: year,
  lastYear: year,
});

/** Who or what an item is by or about. */
export const subjectSchema = z.object({
  name,
  aliases: list,
  kind: z.enum(['musician', 'author', 'franchise', 'character', 'team']),
  /** Its price against a run-of-the-mill item of the same type. */
  factor: positive,
  ordinary: flag,
  firstYear: year,
  lastYear: year,
});

export type ItemType = z.infer<typeof itemTypeSchema>;
export type Brand = z.infer<typeof brandSchema>;
export type ProductLine = z.infer<typeof productLineSchema>;
export type Subject = z.infer<typeof subjectSchema>;
