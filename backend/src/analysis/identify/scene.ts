import type { Observation } from './observation.ts';
import { rank } from './ranking.ts';

/** What the item photo shows: the item, only a label or barcode of it, or nothing that could be sold. */
export type Scene = 'item' | 'clothing label' | 'barcode' | 'nothing';

/** The image model names something even in a smear, so a photo softer than this is not put to it. */
const MIN_SHARPNESS = 0.09;
/** A cover or a box may picture a dog or a beach, but unlike them it has words on it. In log-odds. */
const LETTERING_VOTE = 3;

export function judgeScene(
  { looks, prints, sharpness, likeness: { item } }: Observation,
  bestTypeScore: number,
): Scene {
  if (sharpness < MIN_SHARPNESS) return 'nothing';
  if (!item) return 'item';
  const lettering = prints.filter(
    ({ slot, text, confidence }) => slot === 'item' && text.length >= 4 && confidence > 0.9,
  );
  const [best] = rank(
    looks.filter(({ facet }) => facet === 'scene'),
    ({ value, prompt }) => item(prompt) - (value === 'nothing' && lettering.length >= 2 ? LETTERING_VOTE : 0),
  );
  return best && best.score > bestTypeScore ? (best.entry.value as Scene) : 'item';
}
