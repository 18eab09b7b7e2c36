import { isInCategory } from '../../knowledge/category.ts';
import { GROUPS } from '../../knowledge/groups.ts';
import { promptFor } from '../../knowledge/looks.ts';
import { MARKS } from '../../knowledge/marks.ts';
import type { Group, ItemType } from '../../knowledge/schema.ts';
import { typeOfLine } from '../estimate/pick-names.ts';
import { VAGUE_WORDS } from '../estimate/tables.ts';
import type { Observation } from './observation.ts';
import { findMarks } from './prints.ts';
import { rank, shareOf, type Ranked } from './ranking.ts';

export type TypeRanking = Ranked<ItemType>[];

/** Each vote is in log-odds, added to the image model's. */
const VOTES = {
  category: 6,
  clueGroup: 2,
  clueType: 2,
  named: 2.5,
  prominence: 2,
  lineType: 1.5,
  lineGroup: 1,
};
/** Without an image model every type starts here, and only votes can lift one. */
const UNSEEN = -12;
const SPECIFIC_ENOUGH = 0.45;

/** How well the item photo matches each type, by the best of its descriptions. */
export function scoreByLook({ catalog, looks, likeness: { item } }: Observation): Map<ItemType, number> {
  const scores = new Map<ItemType, number>();
  for (const type of catalog.types.entries) {
    const prompts = [promptFor.type, promptFor.oldType, promptFor.newType].map((prompt) => prompt(type));
    const [plain = UNSEEN, ...dated] = item ? prompts.map(item) : [];
    scores.set(type, (plain + Math.max(plain, ...dated)) / 2);
  }
  for (const { facet, value, prompt } of looks) {
    const type = facet === 'type' && catalog.types.get(value ?? '');
    if (type && item) scores.set(type, Math.max(scores.get(type)!, item(prompt) - 1));
  }
  return scores;
}

function votesInPrint(seen: Observation): Map<ItemType | Group, number> {
  const { catalog, prints } = seen;
  const votes = new Map<ItemType | Group, number>();
  const vote = (target: ItemType | Group | null | undefined, weight: number): void => {
    if (target) votes.set(target, Math.max(votes.get(target) ?? 0, weight));
  };

  for (const { groups, type } of findMarks(MARKS.clues, prints)) {
    for (const group of groups) vote(group, VOTES.clueGroup);
    vote(catalog.types.get(type ?? ''), VOTES.clueType);
  }
  if (/^97[89]\d{10}$/.test(seen.barcode ?? '')) vote(catalog.types.get('book'), 2 * VOTES.category);
  const named = prints.flatMap((print) =>
    catalog.types.findIn(print.words).map((match) => ({ ...match, print })),
  );
  for (const { entry, key, print } of named) {
    const repeats = Math.min(2, named.filter((other) => other.entry === entry).length - 1);
    const weight = VOTES.named + VOTES.prominence * print.prominence + repeats;
    vote(entry, VAGUE_WORDS.byKey.has(key) ? weight / 2 : weight);
  }
  for (const { entry: line, errors } of seen.lines) {
    const withBrand = seen.brands.some(({ entry }) => entry.name === line.brand);
    if (errors > 1 || !(line.standsAlone || withBrand)) continue;
    vote(typeOfLine(line, catalog), VOTES.lineType);
    vote(line.group, VOTES.lineGroup);
  }
  return votes;
}

/** Image and text vote together. */
export function rankTypes(seen: Observation, byLook: Map<ItemType, number>): TypeRanking {
  const votes = votesInPrint(seen);
  const chosen = seen.chosenCategory;
  return rank(
    seen.catalog.types.entries,
    (type) =>
      byLook.get(type)! +
      (votes.get(type) ?? 0) +
      (votes.get(type.group) ?? 0) +
      (chosen !== 'other' && isInCategory(type, chosen) ? VOTES.category : 0),
  );
}

export function rerank(ranking: TypeRanking, bonus: (type: ItemType) => number): TypeRanking {
  const scores = new Map(ranking.map(({ entry, score }) => [entry, score + bonus(entry)]));
  return rank([...scores.keys()], (type) => scores.get(type)!);
}

export interface TypeChoice {
  type: ItemType;
  /** The probability that the item is at least of this type's group. */
  sureness: number;
}

function headNoun({ name }: ItemType): string {
  return name.slice(name.lastIndexOf(' ') + 1);
}

/** The likeliest type, or plain "jacket" where the kinds of jacket are too close to call. */
export function chooseType(ranking: TypeRanking, { catalog }: Observation): TypeChoice {
  const leaders = ranking.slice(0, 12);
  const kinShare = (type: ItemType): number =>
    shareOf(leaders, (other) => other.group === type.group && headNoun(other) === headNoun(type));
  const familyShare = (type: ItemType): number =>
    shareOf(leaders, (other) => GROUPS[other.group].family === GROUPS[type.group].family);
  const { entry: top, share } = rank(
    leaders,
    ({ entry, share }) => share + kinShare(entry) + familyShare(entry) / 2,
  )[0]!.entry;

  const general = catalog.types.get(headNoun(top));
  const backsOff =
    general?.name === headNoun(top) && general.group === top.group && share < SPECIFIC_ENOUGH * kinShare(top);
  return {
    type: backsOff ? general : top,
    sureness: shareOf(ranking, ({ group }) => group === top.group),
  };
}
