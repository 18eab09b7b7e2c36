import {
  correctionSchema,
  type Category,
  type Condition,
  type Correction,
  type SavedScan,
} from '@thrift/core';
import { useState } from 'react';

interface Fields {
  title: string;
  brand: string;
  era: string;
  condition: Condition;
  category: Category;
}

interface CorrectionForm {
  fields: Fields;
  errors: Partial<Record<keyof Fields, string>>;
  /** Null while any field breaks a rule. */
  correction: Correction | null;
  changed: boolean;
  set<Name extends keyof Fields>(name: Name, value: Fields[Name]): void;
}

/** A wrong brand is usually in the title too, and left there it would end up in the eBay search. */
function retitled({ title, brand: oldBrand }: SavedScan, brand: string): string {
  if (!oldBrand || !` ${title} `.includes(` ${oldBrand} `)) return title;
  return ` ${title} `.replace(` ${oldBrand} `, () => (brand.trim() ? ` ${brand.trim()} ` : ' ')).trim();
}

export function useCorrectionForm(scan: SavedScan): CorrectionForm {
  const [edits, setEdits] = useState<Partial<Fields>>({});
  const { title, condition, category } = scan;
  const saved: Fields = { title, brand: scan.brand ?? '', era: scan.era ?? '', condition, category };
  const fields: Fields = { ...saved, title: retitled(scan, edits.brand ?? saved.brand), ...edits };
  const checked = correctionSchema.safeParse(fields);

  return {
    fields,
    errors: Object.fromEntries(checked.error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
    correction: checked.data ?? null,
    changed: (Object.keys(edits) as (keyof Fields)[]).some((name) => edits[name] !== saved[name]),
    set: (name, value) => setEdits((current) => ({ ...current, [name]: value })),
  };
}
