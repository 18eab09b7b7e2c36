import { categorySchema, conditionSchema, correctionSchema, MAX_TITLE_LENGTH } from '@thrift/core';
import * as z from 'zod';
import type { ItemDescription } from '../../src/analysis/estimate/types.ts';

/** "Like New" is `like_new`, and an empty cell is no value. */
function toChoice(value: unknown): unknown {
  if (typeof value !== 'string') return value ?? null;
  return (
    value
      .trim()
      .toLowerCase()
      .replace(/[\s-]+/g, '_') || null
  );
}

/** A correction's rules, except that the condition and the category may be left out. */
export const descriptionSchema = correctionSchema.extend({
  // A title with no word to search for, such as an emoji, still has its category's price.
  title: z
    .string()
    .trim()
    .min(1, 'Enter a title')
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters`),
  condition: z.preprocess(toChoice, conditionSchema.nullable()).default(null),
  category: z.preprocess((value) => toChoice(value) ?? 'other', categorySchema).default('other'),
});

export function parseDescription(line: string): { description: ItemDescription } | { error: string } {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return { error: 'not JSON. Each line is one object, such as {"title":"Patagonia fleece jacket"}' };
  }
  const { data, error } = descriptionSchema.safeParse(json);
  if (data) return { description: data };
  return { error: error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; ') };
}
