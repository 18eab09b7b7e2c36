import * as z from 'zod';
import { fullNameOf, type Catalog } from './catalog.ts';
import { cell, groupSchema, type Brand, type ItemType, type ProductLine, type Subject } from './schema.ts';
import { readTables } from './table.ts';

/** A sentence for the image model, and what it means when a photo matches it best. */
const lookSchema = z.object({
  facet: z.enum(['type', 'scene', 'color', 'pattern', 'material', 'motif', 'wear', 'decade']),
  /** Each is put in place of `{}` in the prompt. Blank for the alternatives that mean "nothing worth saying". */
  value: cell.list,
  /** Blank for every group. */
  groups: cell.list.pipe(z.array(groupSchema)),
  prompt: cell.name,
});

export type Look = Omit<z.infer<typeof lookSchema>, 'value'> & { value: string | null };

export function loadLooks(): Look[] {
  return readTables('looks', lookSchema).flatMap((row): Look[] =>
    row.value.length === 0
      ? [{ ...row, value: null }]
      : row.value.map((value) => ({ ...row, value, prompt: row.prompt.replace('{}', value) })),
  );
}

/** The sentences that stand for the catalog's entries. */
export const promptFor = {
  type: ({ name }: ItemType): string => `a photo of a ${name}`,
  oldType: ({ name }: ItemType): string => `a photo of a vintage ${name}`,
  newType: ({ name }: ItemType): string => `a photo of a modern ${name}`,
  brand: ({ name }: Brand): string => name,
  line: (line: ProductLine): string => `${fullNameOf(line)} ${line.type ?? ''}`.trim(),
  subject: ({ name }: Subject): string => name,
};

export function allPrompts({ types, brands, lines, subjects }: Catalog, looks: Look[]): string[] {
  return [
    ...looks.map((look) => look.prompt),
    ...types.entries.flatMap((type) => [
      promptFor.type(type),
      promptFor.oldType(type),
      promptFor.newType(type),
    ]),
    ...brands.entries.map(promptFor.brand),
    ...lines.entries.map(promptFor.line),
    ...subjects.entries.map(promptFor.subject),
  ];
}
