import type { Condition } from '@thrift/core';
import { promptFor, type Look } from '../../knowledge/looks.ts';
import { appliesTo, MARKS } from '../../knowledge/marks.ts';
import type { Group, ItemType } from '../../knowledge/schema.ts';
import type { Likeness } from '../read/image-model/labels.ts';
import type { Observation } from './observation.ts';
import { findMarks } from './prints.ts';
import { rank } from './ranking.ts';

const SURE_SHARE = { color: 0.8, pattern: 0.85, material: 0.9, wear: 0.97, decade: 0.6 };
const MOTIF = { share: 0.7, lead: -2 };

/** The value of a facet, where the image model is sure of it. */
export function seeTrait(
  looks: Look[],
  likeness: Likeness | undefined,
  facet: keyof typeof SURE_SHARE,
  group: Group | undefined,
): string | null {
  if (!likeness) return null;
  const options = looks.filter((look) => look.facet === facet && appliesTo(look, group));
  const [first] = rank(options, ({ prompt }) => likeness(prompt));
  return first && first.share >= SURE_SHARE[facet] ? first.entry.value : null;
}

/** What the item depicts or is set with, where saying so describes the photo about as well as its type does. */
export function seeMotif({ looks, likeness: { item } }: Observation, type: ItemType): string | null {
  if (!item) return null;
  const motifs = looks.filter((look) => look.facet === 'motif' && appliesTo(look, type.group));
  const [first] = rank(motifs, ({ prompt }) => item(prompt));
  const isSure =
    first && first.share >= MOTIF.share && first.score >= item(promptFor.type(type)) + MOTIF.lead;
  return isSure ? first.entry.value : null;
}

/** A fibre or hallmark that is stated on the item. */
export function readMaterial({ prints }: Observation, group: Group | undefined): string | null {
  return (
    findMarks(MARKS.materials, prints).find((mark) =>
      group === undefined ? mark.groups.includes('tops') : appliesTo(mark, group),
    )?.name ?? null
  );
}

export interface ConditionFinding {
  condition: Condition;
  evidence: string;
}

export function findCondition(seen: Observation, group: Group | undefined): ConditionFinding | null {
  const mark = findMarks(MARKS.conditions, [...seen.prints, ...seen.stickers]).find((found) =>
    appliesTo(found, group),
  );
  if (mark) return { condition: mark.condition, evidence: mark.name };
  const { item, detail } = seen.likeness;
  const isDamaged = [item, detail].some((likeness) => seeTrait(seen.looks, likeness, 'wear', group));
  return isDamaged ? { condition: 'fair', evidence: 'The photos show damage or heavy wear' } : null;
}
