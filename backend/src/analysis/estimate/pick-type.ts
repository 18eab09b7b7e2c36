import type { Category } from '@thrift/core';
import type { Catalog } from '../../knowledge/catalog.ts';
import { isInCategory } from '../../knowledge/category.ts';
import { GROUPS } from '../../knowledge/groups.ts';
import { toKey } from '../../knowledge/phrase-index.ts';
import type { Brand, ItemType, ProductLine } from '../../knowledge/schema.ts';
import { best, covers, lengthOf, type Mentions, type Span, type TypeMention } from './mentions.ts';
import { ACCESSORY_TYPES, CATEGORIES } from './tables.ts';

export interface TypeClues {
  category: Category;
  brands: Brand[];
  lines: ProductLine[];
  /** Words taken by a brand, line or subject: "Polo" in "Polo Ralph Lauren" is no polo shirt. */
  names: Span[];
}

/** Points for a mention; the one with most is the head noun, if it has any. */
const POINTS = {
  named: 3,
  vague: 1.6,
  severalWords: 0.5,
  inCategory: 1.5,
  outOfCategory: -1.7,
  brandMakesIt: 1,
  lineIsOne: 1,
  titledMedium: 1.5,
  echoed: 0.4,
  beforeNoun: -1,
  modifiesNext: -1,
  includedWithLine: -4,
  unlikeLine: -2.5,
  inAside: -2.2,
  inName: -4.5,
  usualType: 3.2,
};

export function isAccessory(type: ItemType): boolean {
  return ACCESSORY_TYPES.has(toKey(type.name));
}

function pointsFor(mention: TypeMention, { types, asideAt, fitsAt }: Mentions, clues: TypeClues): number {
  const { group } = mention.entry;
  const others = types.filter((other) => other.start !== mention.start);
  const inName = (span: Span): boolean => clues.names.some((name) => covers(name, span));
  const next = others.filter(
    (other) => other.start > mention.start && other.start <= mention.end && !inName(other),
  );
  const suitsLine = clues.lines.some(
    (line) => line.group === group || (line.group === 'consoles' && group === 'video_games'),
  );
  // "Basketball" beside a line of shoes is no ball. Garments are spared, since they often bear such names.
  const isStray =
    mention.vague &&
    clues.lines.length > 0 &&
    !suitsLine &&
    !isAccessory(mention.entry) &&
    GROUPS[group].family !== 'clothing';
  const fits = isInCategory(mention.entry, clues.category);
  const signs: [boolean, number][] = [
    // Of two vague words the later is the noun, as in "patch doll".
    [true, mention.vague ? POINTS.vague + mention.start / 100 : POINTS.named],
    [lengthOf(mention) > 1 && !mention.vague, POINTS.severalWords],
    [fits && clues.category !== 'other', POINTS.inCategory],
    // Almost anything can be a collectible.
    [!fits && clues.category !== 'other' && clues.category !== 'collectibles', POINTS.outOfCategory],
    [clues.brands.some((brand) => brand.makes.has(group)), POINTS.brandMakesIt],
    [suitsLine, POINTS.lineIsOne],
    [isStray, POINTS.unlikeLine],
    [GROUPS[group].titled && !mention.vague, POINTS.titledMedium],
    [others.some((other) => other.entry.group === group), POINTS.echoed],
    [next.length > 0, POINTS.beforeNoun],
    [next.some((other) => !other.vague || isAccessory(other.entry)), POINTS.modifiesNext],
    [mention.start > asideAt, POINTS.inAside],
    [mention.start > asideAt && asideAt < fitsAt && clues.lines.length > 0, POINTS.includedWithLine],
    [inName(mention), POINTS.inName],
  ];
  return signs.reduce((sum, [holds, points]) => sum + (holds ? points : 0), 0);
}

/** "Jacket" becomes "denim jacket" when the title says denim, or names that type, anywhere. */
function narrow(head: TypeMention, mentions: Mentions, clues: TypeClues, catalog: Catalog): ItemType {
  if (lengthOf(head) > 1) return head.entry;
  const isFree = (span: Span): boolean =>
    span.start < Math.max(mentions.asideAt, head.end) && !clues.names.some((name) => covers(name, span));
  const headKey = toKey(head.entry.name);
  const isPlain = GROUPS[head.entry.group].plainType === head.entry.name;
  const named = mentions.types
    .filter(
      (other) => isFree(other) && (toKey(other.entry.name).endsWith(headKey) || (isPlain && !other.vague)),
    )
    .map((other) => other.entry);
  const composed = mentions.words.flatMap((word, start) =>
    isFree({ start, end: start + 1 })
      ? (catalog.types.byKey.get(word + head.key) ?? catalog.types.byKey.get(word + headKey) ?? [])
      : [],
  );
  return (
    [...named, ...composed].find((type) => type !== head.entry && type.group === head.entry.group) ??
    head.entry
  );
}

export interface PickedType {
  type: ItemType;
  /** Null where the category, not the title, gave the type. */
  mention: TypeMention | null;
}

export function pickType(mentions: Mentions, clues: TypeClues, catalog: Catalog): PickedType | null {
  const points = (mention: TypeMention): number => pointsFor(mention, mentions, clues);
  const head = best(mentions.types, points);
  const usual = catalog.types.get(CATEGORIES[clues.category].usualType ?? '');
  if (head && points(head) > (usual && !isInCategory(head.entry, clues.category) ? POINTS.usualType : 0)) {
    return { type: narrow(head, mentions, clues, catalog), mention: head };
  }
  return usual ? { type: usual, mention: null } : null;
}
