import type { Observation } from './observation.ts';
import { rank } from './ranking.ts';

/** What the item photo shows: the item, only a label or barcode of it, or nothing that could be sold. */
export type Scene = 'item' | 'clothing label' | 'barcode' | 'nothing';

/** How far another scene must beat the likeliest item type, in log-odds. */
const MARGIN = Number(process.env.SM ?? 0);

export function judgeScene({ looks, likeness: { item } }: Observation, bestTypeScore: number): Scene {
  if (!item) return 'item';
  const scenes = looks.filter(({ facet }) => facet === 'scene');
  const best = rank(scenes, ({ prompt }) => item(prompt))[0];
  return best && best.score > bestTypeScore + MARGIN ? (best.entry.value as Scene) : 'item';
}
