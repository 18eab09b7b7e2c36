import type { Observation } from './observation.ts';
import { rank } from './ranking.ts';

/** What the item photo shows: the item, only a label or barcode of it, or nothing that could be sold. */
export type Scene = 'item' | 'clothing label' | 'barcode' | 'nothing';

/** The image model names something even in a smear, so a photo softer than this is not put to it. */
const MIN_SHARPNESS = 0.09;

export function judgeScene(
  { looks, sharpness, likeness: { item } }: Observation,
  bestTypeScore: number,
): Scene {
  if (sharpness < MIN_SHARPNESS) return 'nothing';
  if (!item) return 'item';
  const scenes = looks.filter(({ facet }) => facet === 'scene');
  const best = rank(scenes, ({ prompt }) => item(prompt))[0];
  return best && best.score > bestTypeScore ? (best.entry.value as Scene) : 'item';
}
