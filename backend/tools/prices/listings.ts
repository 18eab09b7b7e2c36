import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { descriptionSchema } from './description.ts';

const listingSchema = descriptionSchema.extend({
  priceUsd: z.coerce.number().positive(),
  kind: z.string(),
  year: z.number(),
  /** The data set that the row is from. Rows of one source resemble each other, so it is left out whole. */
  source: z.string(),
});
export type Sale = z.infer<typeof listingSchema>;

/** Older prices are not today's. */
const FIRST_YEAR = 2017;

export function readSales(file: string): Sale[] {
  return readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((line, at) => {
      if (!line.trim()) return [];
      const { data, error } = listingSchema.safeParse(JSON.parse(line.trim()));
      if (!data) throw new Error(`${file}, line ${at + 1}: ${z.prettifyError(error)}`);
      return data;
    })
    .filter(({ kind, year }) => kind === 'sold' && year >= FIRST_YEAR);
}

export function groupBy<Row>(rows: Row[], keyOf: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row)) ?? [];
    group.push(row);
    groups.set(keyOf(row), group);
  }
  return groups;
}
