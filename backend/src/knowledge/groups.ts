import * as z from 'zod';
import type { Catalog } from './catalog.ts';
import { cell, groupSchema, type Group, type ItemType } from './schema.ts';
import { readKeyedTable } from './table.ts';

// prettier-ignore
export const familySchema = z.enum([
  'clothing', 'wearables', 'media', 'tech', 'playthings', 'homeware', 'coins', 'adornment', 'gear', 'beauty',
  'sundries',
]);

const groupRowSchema = z.object({
  group: groupSchema,
  family: familySchema,
  /** The group's most ordinary type, which brand factors are measured against. */
  plainType: cell.name,
  vintageFactor: cell.positive,
  /** A branded new one against a good used one. */
  newFactor: cell.positive,
  /** Its items have titles of their own, in which any other word can turn up. */
  titled: cell.flag,
  /** Knowing the title still leaves the pressing or the grade open. */
  graded: cell.flag,
});

export type GroupRow = z.infer<typeof groupRowSchema>;

export const GROUPS: Record<Group, GroupRow> = readKeyedTable(
  'prices/groups.csv',
  groupRowSchema,
  groupSchema.options,
  (row) => row.group,
);

export function isKin(a: Group, b: Group): boolean {
  return GROUPS[a].family === GROUPS[b].family;
}

export function plainTypeOf(group: Group, catalog: Catalog): ItemType {
  const type = catalog.types.get(GROUPS[group].plainType);
  if (!type) throw new Error(`prices/groups.csv names an unknown type for ${group}`);
  return type;
}
