import { randomUUID } from 'node:crypto';
import { createScan, type Appraisal, type SavedScan } from '@thrift/core';
import { WALKMAN } from '../stand-in/answers.ts';

const HOUR_MS = 60 * 60 * 1000;

/** A saved electronics scan with a median of 40.00, unless told otherwise. */
export function savedScan(changes: Partial<Appraisal> = {}, hoursAgo = 1): SavedScan {
  const id = randomUUID();
  const now = new Date(Date.now() - hoursAgo * HOUR_MS);
  return createScan({ ...WALKMAN, ...changes }, { id, photoUris: [`${id}.jpg`], now });
}

/** "Find 01" is the newest. */
export function manyScans(count: number): SavedScan[] {
  const verdicts = ['buy', 'borderline', 'skip'] as const;
  const brands = ['Sony', "Levi's", 'Pyrex', 'Nintendo', 'Coach'];
  return Array.from({ length: count }, (_, index) =>
    savedScan(
      {
        title: `Find ${String(index + 1).padStart(2, '0')}`,
        brand: brands[index % brands.length],
        aiVerdict: verdicts[index % verdicts.length],
      },
      index + 1,
    ),
  );
}
