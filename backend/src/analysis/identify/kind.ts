import { CATEGORY_LABELS, type Category } from '@thrift/core';
import { plainTypeOf } from '../../knowledge/groups.ts';
import { MARKS } from '../../knowledge/marks.ts';
import type { ItemType } from '../../knowledge/schema.ts';
import { lookUpBrand, typeOfLine } from '../estimate/pick-names.ts';
import { chooseBrand, type BrandChoice } from './brand.ts';
import { readCoinYear } from './dating.ts';
import { chooseType, rankTypes, rerank, scoreByLook } from './item-type.ts';
import type { Observation } from './observation.ts';
import { findMarks } from './prints.ts';
import { chooseLine, type LineChoice } from './product-line.ts';
import { rank } from './ranking.ts';
import { judgeScene, type Scene } from './scene.ts';
import { readUnlistedBrand } from './unlisted-brand.ts';

/** The type, brand and model, which are settled together because each is evidence for the others. */
export interface Kind {
  scene: Scene;
  type: ItemType | null;
  /** The type's name, or a vaguer word where the type is unknown. */
  noun: string;
  category: Category;
  sureness: number;
  brand: BrandChoice | null;
  line: LineChoice | null;
  evidence: string | null;
}

/** In log-odds: for a type that the brand makes, and against one that was not made in the coin's year. */
const BRAND_VOTE = 2;
const WRONG_YEAR_VOTE = -4;
/** With no view of the item, the text must point this clearly at one type. */
const NAMED_BY_TEXT = 0.025;

/** "Game Boy" can only be Nintendo's, but "Risk" alone makes its usual maker no more than a guess. */
function brandOfLine({ line, isGuess, evidence }: LineChoice, seen: Observation): BrandChoice | null {
  const known = line.brand ? lookUpBrand(line.brand, seen.catalog) : null;
  return known && { name: known.name, known, isGuess: isGuess || !line.standsAlone, evidence };
}

function vagueNoun(category: Category, brand: BrandChoice | null): string {
  if (category.endsWith('clothing')) return 'clothing';
  if (brand) return '';
  return category === 'other' ? 'item' : CATEGORY_LABELS[category].toLowerCase();
}

/** With no type, a brand, a barcode, a label or the chosen category still makes it an item. */
function describeVaguely(
  seen: Observation,
  scene: Scene,
  brand: BrandChoice | null,
): Pick<Kind, 'noun' | 'category'> | null {
  const [clue] = findMarks(MARKS.clues, seen.prints);
  const isLabel = scene === 'clothing label' && seen.prints.length > 0;
  const isChosen = scene === 'item' && seen.chosenCategory !== 'other';
  const isBranded = brand !== null && (!brand.isGuess || scene !== 'nothing');
  if (!(clue || isLabel || isChosen || isBranded || seen.barcode)) return null;

  const group = isLabel ? 'tops' : (clue?.groups[0] ?? [...(brand?.known?.makes.keys() ?? [])][0]);
  const isDetected = seen.chosenCategory === 'other' && group !== undefined;
  const category = isDetected ? plainTypeOf(group, seen.catalog).category : seen.chosenCategory;
  return { noun: vagueNoun(category, brand), category };
}

/** Null where the photos show nothing that could be sold. */
export function findKind(seen: Observation, thisYear: number): Kind | null {
  const byLook = scoreByLook(seen);
  const bestTypeScore = Math.max(...byLook.values());
  const scene = judgeScene(seen, bestTypeScore);
  // A close-up of a label says nothing of the shape of what it is on.
  const showsItem = scene === 'item' && seen.likeness.item !== undefined;
  if (!showsItem) for (const type of byLook.keys()) byLook.set(type, 0);

  const types = rankTypes(seen, byLook);
  const listed = chooseBrand(seen, types);
  const line = chooseLine(
    seen,
    rank([...byLook.keys()], (type) => byLook.get(type)!),
    listed,
    showsItem ? bestTypeScore : Infinity,
  );
  const implied = line && (!listed || listed.isGuess) ? brandOfLine(line, seen) : null;
  // Beside a barcode, the largest words are as likely a product's name as its maker's.
  const brand =
    implied ??
    listed ??
    (scene === 'barcode' ? null : readUnlistedBrand(seen, showsItem ? types[0]!.entry : null));

  const year = readCoinYear(seen.prints, thisYear);
  const isOutOfYears = ({ group, firstYear, lastYear }: ItemType): boolean =>
    group === 'coins' && year !== null && (year < (firstYear ?? year) || year > (lastYear ?? year));
  const ranking = rerank(
    types,
    (type) =>
      (brand?.known?.makes.has(type.group) ? BRAND_VOTE : 0) + (isOutOfYears(type) ? WRONG_YEAR_VOTE : 0),
  );
  const choice = chooseType(ranking, seen);
  const lineType = line && typeOfLine(line.line, seen.catalog);
  const isNamed = ranking[0]!.share > NAMED_BY_TEXT && ranking[0]!.score > ranking[1]!.score;
  const type = lineType ?? (showsItem ? choice.type : isNamed ? ranking[0]!.entry : null);

  if (type && (scene !== 'nothing' || brand || line)) {
    const evidence = showsItem ? `By its look: ${type.name}` : null;
    const sureness = lineType ? 1 : choice.sureness;
    return { scene, type, noun: type.name, category: type.category, sureness, brand, line, evidence };
  }

  const vague = describeVaguely(seen, scene, brand);
  return vague && { ...vague, scene, type: null, sureness: 0, brand, line, evidence: null };
}
