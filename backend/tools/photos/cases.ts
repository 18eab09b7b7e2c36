import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PHOTO_SLOTS } from '@thrift/core';
import * as z from 'zod';
import type { ScanPhotos } from '../../src/analysis/types.ts';

const words = z.array(z.string()).default([]);

const caseSchema = z.object({
  id: z.string(),
  photos: z.object({ item: z.string(), tag: z.string().nullish(), detail: z.string().nullish() }),
  kind: z.string(),
  category: z.string().nullish(),
  alsoCategories: words,
  typeWords: words,
  brand: z.string().nullish(),
  alsoBrands: words,
  brandVisible: z.boolean().default(false),
  keyWords: words,
  barcode: z.string().nullish(),
  vintage: z.boolean().nullish(),
});

export type PhotoCase = z.infer<typeof caseSchema> & { files: ScanPhotos };

/** Reads a folder's `photos/cases.jsonl`. The folder is relative to where npm was called, and photo paths to that file. */
export function loadCases(folder: string): PhotoCase[] {
  const file = path.resolve(process.env.INIT_CWD ?? '', folder, 'photos/cases.jsonl');
  return readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => {
      const photoCase = caseSchema.parse(JSON.parse(line));
      const read = (name: string): Buffer => readFileSync(path.resolve(path.dirname(file), name));
      const files: ScanPhotos = { item: Buffer.alloc(0) };
      for (const slot of PHOTO_SLOTS) if (photoCase.photos[slot]) files[slot] = read(photoCase.photos[slot]);
      return { ...photoCase, files };
    });
}

export async function mapPhotos(
  files: ScanPhotos,
  change: (photo: Buffer) => Promise<Buffer>,
): Promise<ScanPhotos> {
  const changed = { ...files };
  for (const slot of PHOTO_SLOTS) if (files[slot]) changed[slot] = await change(files[slot]);
  return changed;
}
