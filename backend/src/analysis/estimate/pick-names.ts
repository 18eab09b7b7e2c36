import type { Category } from '@thrift/core';
import type { Catalog } from '../../knowledge/catalog.ts';
import { isInCategory } from '../../knowledge/category.ts';
import { GROUPS, isKin, plainTypeOf } from '../../knowledge/groups.ts';
import { toKey, toWords, type PhraseMatch } from '../../knowledge/phrase-index.ts';
import type { Brand, Group, ItemType, ProductLine, Subject } from '../../knowledge/schema.ts';
import { best, covers, lengthOf, outermost, overlaps, type Mentions, type Span } from './mentions.ts';
import { isAccessory, type PickedType } from './pick-type.ts';

const LOOK_ALIKE_WORDS = new Set(['style', 'inspired', 'like', 'type', 'dupe', 'look']);

export function typeOfLine(line: ProductLine, catalog: Catalog): ItemType | null {
  if (!line.type) return null;
  return (
    catalog.types.get(line.type) ?? outermost(catalog.types.findIn(toWords(line.type))).at(-1)?.entry ?? null
  );
}

/** The brand field as typed: "lululemon athletica" and "Nike, Inc." are known brands. */
export function lookUpBrand(typed: string, catalog: Catalog): Brand | null {
  const words = toWords(typed);
  const within = catalog.brands.findIn(words).filter((match) => !match.entry.ordinary || match.start === 0);
  return catalog.brands.get(typed) ?? best(within, lengthOf)?.entry ?? null;
}

/** False in "case for iPhone" and "Tiffany style lamp". */
function namesTheItem(match: Span, { words, fitsAt }: Mentions): boolean {
  const isLookAlike =
    LOOK_ALIKE_WORDS.has(words[match.end] ?? '') && !/\d|^new$/.test(words[match.end + 1] ?? '');
  return match.start < fitsAt && !isLookAlike;
}

/** The lines that are named with their brand, or need none. */
export function plausibleLines(
  mentions: Mentions,
  typedBrand: Brand | null,
  catalog: Catalog,
): PhraseMatch<ProductLine>[] {
  const brands: (Brand | null | undefined)[] = [typedBrand, ...mentions.brands.map((match) => match.entry)];
  const makers = mentions.subjects.map((match) => toKey(match.entry.name));
  return mentions.lines.filter(({ entry }) => {
    if (entry.standsAlone) return true;
    if (!entry.brand) return mentions.types.some((type) => type.entry.group === entry.group);
    return brands.includes(catalog.brands.get(entry.brand)) || makers.includes(toKey(entry.brand));
  });
}

function canBe(line: ProductLine, picked: PickedType | null, category: Category, catalog: Catalog): boolean {
  const lineType = typeOfLine(line, catalog);
  if (!picked) {
    const type = lineType ?? plainTypeOf(line.group, catalog);
    return category === 'other' || isInCategory(type, category) || GROUPS[type.group].family !== 'clothing';
  }
  const { type } = picked;
  if (type === lineType) return true;
  if (isAccessory(type)) return false;
  if (type.group === line.group) return true;
  // A Better Sweater is sold as a jacket and as a sweater, but a Nuptse is never a t-shirt.
  const priceGap = Math.abs(
    Math.log(type.medianUsd / (lineType ?? plainTypeOf(line.group, catalog)).medianUsd),
  );
  const { family } = GROUPS[line.group];
  return (
    isKin(type.group, line.group) && ['clothing', 'playthings', 'homeware'].includes(family) && priceGap < 0.4
  );
}

export function pickLine(
  lines: PhraseMatch<ProductLine>[],
  mentions: Mentions,
  picked: PickedType | null,
  category: Category,
  catalog: Catalog,
): PhraseMatch<ProductLine> | undefined {
  const fitting = lines.filter(
    (match) => namesTheItem(match, mentions) && canBe(match.entry, picked, category, catalog),
  );
  // In "Nintendo 64 Mario Kart" the console is only what the game runs on.
  const hasGame = fitting.some((match) => match.entry.group === 'video_games');
  return best(
    outermost(fitting).filter((match) => !(hasGame && match.entry.group === 'consoles' && match.start > 0)),
    (match) =>
      match.key.length +
      (match.start < mentions.asideAt ? 100 : 0) +
      (match.entry.group === 'video_games' ? 50 : 0) +
      (picked && typeOfLine(match.entry, catalog) === picked.type ? 20 : 0),
  );
}

export function pickBrand(
  mentions: Mentions,
  picked: PickedType | null,
  category: Category,
  catalog: Catalog,
): PhraseMatch<Brand> | undefined {
  const group = picked?.type.group;
  const makesIt = ({ makes }: Brand): boolean => group !== undefined && makes.has(group);
  const makesItsKind = ({ makes }: Brand): boolean =>
    [...makes.keys()].some((made) =>
      group ? isKin(made, group) : isInCategory(plainTypeOf(made, catalog), category),
    );
  const candidates = outermost(mentions.brands, [...mentions.types, ...mentions.subjects]).filter((match) => {
    if (!namesTheItem(match, mentions)) return false;
    if (picked?.mention && covers(picked.mention, match) && match.entry.ordinary) return false;
    if (group && GROUPS[group].titled) return makesIt(match.entry);
    if (!match.entry.ordinary) return true;
    return makesIt(match.entry) || ((match.start === 0 || lengthOf(match) > 1) && makesItsKind(match.entry));
  });
  return best(
    candidates,
    (match) =>
      (makesIt(match.entry) ? 4 : 0) +
      (makesItsKind(match.entry) ? 2 : 0) +
      (match.entry.ordinary ? 0 : 1.5) +
      lengthOf(match) / 2 -
      match.start / 4,
  );
}

export function pickSubject(mentions: Mentions, group: Group | null, taken: Span[]): Subject | null {
  const suits = ({ kind, ordinary }: Subject): boolean => {
    if (kind === 'author') return group === 'books' || (group === null && !ordinary);
    if (!ordinary) return true;
    if (kind === 'musician') return group === 'records' || group === 'tapes_cds';
    if (kind === 'team') return group === 'activewear' || group === 'hats';
    return group !== null && ['playthings', 'media'].includes(GROUPS[group].family);
  };
  const candidates = mentions.subjects.filter(
    (match) => suits(match.entry) && !taken.some((span) => overlaps(span, match)),
  );
  return best(candidates, (match) => (match.entry.ordinary ? 0 : 10) + match.entry.factor)?.entry ?? null;
}
