import { ApiError } from '../../api-error.ts';
import { categoryOf } from '../../knowledge/category.ts';
import { describeYears } from '../../knowledge/era.ts';
import { dateItem, readCoinYear } from './dating.ts';
import { isTitled, readHeadline } from './headline.ts';
import { findKind, type Kind } from './kind.ts';
import { readModelNumber } from './model-number.ts';
import { nameItem } from './naming.ts';
import type { Observation } from './observation.ts';
import { readPlatform } from './product-line.ts';
import { chooseSubject } from './subject.ts';
import { findCondition, readMaterial, seeMotif, seeTrait } from './traits.ts';
import type { Identification } from './types.ts';
import { reads } from './wording.ts';

const NO_ITEM_MESSAGE =
  "We couldn't find an item in that photo. Fill the frame with one item in good light, hold still, and add its tag if it has one.";

/** Below this probability of even the item's group, the answer is a guess. */
const SURE_OF_TYPE = 0.5;

function suggestPhotos({ type, brand, scene }: Kind, seen: Observation): string[] {
  if (scene !== 'item') return ['Add a photo of the whole item, so that it can be told what it is.'];
  const hasTag = seen.prints.some(({ slot }) => slot === 'tag');
  if (!type) return ['Choose a category, or correct the title, for a closer estimate.'];
  return brand?.isGuess && !hasTag ? ["Add a photo of the tag or maker's mark to confirm the brand."] : [];
}

/** Says what the item is from what was read and seen. Throws `no_item` where there is nothing to go on. */
export function identify(seen: Observation, thisYear: number): Identification {
  const kind = findKind(seen, thisYear);
  if (!kind) throw new ApiError('no_item', NO_ITEM_MESSAGE);
  const { type, brand, line } = kind;
  const group = type?.group;

  const subject = group ? chooseSubject(seen, group) : null;
  const model = readModelNumber(seen.prints, group);
  const platform = group === 'video_games' || (group === 'consoles' && !line) ? readPlatform(seen) : null;
  const material = readMaterial(seen, group);
  const condition = findCondition(seen, group);
  const sidemen =
    subject?.subject.kind === 'musician'
      ? seen.subjects.filter(({ entry, errors }) => errors === 0 && !entry.ordinary)
      : [];
  const known = [
    brand?.known ?? brand,
    subject?.subject,
    platform,
    type,
    model && { name: model.code },
    sidemen.map(({ entry }) => entry),
  ].flatMap((entry) => entry ?? []);
  const headline = type && kind.scene === 'item' && !line ? readHeadline(seen, type, known) : null;
  const motif = type && kind.scene === 'item' && !line && !subject ? seeMotif(seen, type) : null;

  const facts = [line?.line, platform, brand?.known, type].flatMap((fact) => fact ?? []);
  const dated = dateItem(seen, type, facts, thisYear);
  const dating = describeYears(dated.years, thisYear);
  const coinYear = group === 'coins' ? readCoinYear(seen.prints, thisYear) : null;
  const looks = (['color', 'pattern', 'material'] as const).map((facet) =>
    kind.scene === 'item' && !(facet === 'material' && material)
      ? seeTrait(seen.looks, seen.likeness.item, facet, group)
      : null,
  );

  const names = nameItem(
    {
      brand: group === 'coins' ? null : brand?.name,
      subject: subject?.subject.name,
      line: line?.name,
      model: platform?.name ?? (line ? null : model?.code),
      headline,
      motif,
      year: coinYear?.toString(),
      material,
      looks,
      vintage: dating.isVintage && group !== 'coins' ? 'vintage' : null,
      type: kind.noun,
    },
    isTitled(type) && group !== 'board_games' && group !== 'video_games',
  );
  // With no name to search by, the barcode finds the very product.
  const byBarcode = seen.barcode && (kind.scene === 'barcode' || !type) && !line && !(brand && model);
  const evidence = [
    brand?.evidence,
    line?.evidence,
    subject?.evidence,
    headline && `Its largest print reads “${headline}”`,
    model && reads(model.print, model.code),
    material && `It is marked as ${material}`,
    seen.barcode && `The barcode is ${seen.barcode}`,
    kind.evidence,
    motif && `Judged by eye, not read: ${motif}`,
    ...dated.evidence,
    condition?.evidence,
  ];

  return {
    ...names,
    ...(byBarcode && { title: `${names.title} with barcode ${seen.barcode}`, searchQuery: seen.barcode! }),
    ...dating,
    brand: brand?.name ?? null,
    category: categoryOf(seen.chosenCategory, kind.category, dating.isVintage),
    evidence: [...new Set(evidence)].flatMap((sentence) => (sentence ? `${sentence}.` : [])),
    condition: condition?.condition ?? 'good',
    conditionAssumed: !condition,
    barcode: seen.barcode,
    modelNumber: model?.code ?? null,
    tips: suggestPhotos(kind, seen),
    doubtful:
      kind.sureness < SURE_OF_TYPE ||
      [brand, line, subject].some((choice) => choice?.isGuess) ||
      (dated.byLook && kind.category === 'modern_clothing'),
  };
}
