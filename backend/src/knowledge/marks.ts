import { conditionSchema } from '@thrift/core';
import * as z from 'zod';
import { PhraseIndex } from './phrase-index.ts';
import { cell, groupSchema, type Group } from './schema.ts';
import { readTable } from './table.ts';

/** Something printed on an item that tells a reseller a fact about it. */
const markSchema = z.object({
  name: cell.name,
  /** A regular expression over lower-case words. Each space in it is optional, since OCR drops them. */
  pattern: cell.name.transform((pattern) => new RegExp(pattern.replaceAll(' ', ' ?'))),
  /** Blank for every group. */
  groups: cell.list.pipe(z.array(groupSchema)),
});

export type Mark = z.infer<typeof markSchema>;

/** In each table, a more telling mark stands above a vaguer one. */
export const MARKS = {
  dating: readTable('marks/dating.csv', markSchema.extend({ firstYear: cell.year, lastYear: cell.year })),
  clues: readTable('marks/clues.csv', markSchema.extend({ type: cell.optionalName })),
  conditions: readTable('marks/conditions.csv', markSchema.extend({ condition: conditionSchema })),
  materials: readTable('marks/materials.csv', markSchema),
};

/** Words that give away a shop's own sticker, boilerplate that names no item, and a seller's praise or hedging. */
export const NOT_NAMES = new PhraseIndex(
  readTable(
    'marks/not-names.csv',
    z.object({ name: cell.name, kind: z.enum(['sticker', 'filler', 'opinion']) }),
  ).map((row) => ({ ...row, aliases: [] })),
);

export function appliesTo({ groups }: { groups: Group[] }, group: Group | undefined): boolean {
  return groups.length === 0 || (group !== undefined && groups.includes(group));
}
