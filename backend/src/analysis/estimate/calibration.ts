import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { KNOWLEDGE_DIR } from '../../config/paths.ts';

/** The parts of a guide price whose strength is measured against real sales. */
export const termSchema = z.enum([
  'type',
  'brand',
  'prestige',
  'line',
  'subject',
  'words',
  'era',
  'lot',
  'newness',
]);
/** The most specific thing that a guide price rests on. `open` is any price that hangs on something unseen. */
export const basisSchema = z.enum(['line', 'brand', 'type', 'open', 'category']);

const calibrationSchema = z.object({
  /** How much of each term's model-estimated effect shows in sales: 1 is all of it. */
  weights: z.record(termSchema, z.number().positive()),
  /** Four sales in five fall within this factor of the guide price. */
  spreads: z.record(basisSchema, z.number().min(1)),
});

export type Term = z.infer<typeof termSchema>;
export type Basis = z.infer<typeof basisSchema>;
export type Calibration = z.infer<typeof calibrationSchema>;

export const CALIBRATION_FILE = path.join(KNOWLEDGE_DIR, 'prices/calibration.json');

export function loadCalibration(): Calibration {
  return calibrationSchema.parse(JSON.parse(readFileSync(CALIBRATION_FILE, 'utf8')));
}
