import type { Category, Condition } from '@thrift/core';
import type { Catalog } from '../../knowledge/catalog.ts';
import { categoryOf } from '../../knowledge/category.ts';
import { describeYears, parseEra, type Years } from '../../knowledge/era.ts';
import { plainTypeOf } from '../../knowledge/groups.ts';
import { toKey, type PhraseMatch } from '../../knowledge/phrase-index.ts';
import type { Brand, Group, ItemType, ProductLine, Subject } from '../../knowledge/schema.ts';
import { isGameFor } from './game-or-console.ts';
import { covers, findMentions, lengthOf, type Mentions, type Span } from './mentions.ts';
import { lookUpBrand, pickBrand, pickLine, pickSubject, plausibleLines, typeOfLine } from './pick-names.ts';
import { isAccessory, pickType, type PickedType } from './pick-type.ts';
import type { PriceWord } from './tables.ts';
import { findCondition, findLot, findPriceWords, type Lot } from './title-facts.ts';
import { findYears } from './title-years.ts';
import type { ItemDescription } from './types.ts';

export interface RecognizedItem {
  type: ItemType | null;
  brand: Brand | null;
  line: ProductLine | null;
  subject: Subject | null;
  category: Category;
  years: Years | null;
  /** Known from the type, or else from the line. */
  group: Group | null;
  /** A brand was given that the catalog does not list. */
  unlistedBrand: string | null;
  /** The description dates the item itself; otherwise `years` are those in which its kind was made. */
  isDated: boolean;
  condition: Condition | null;
  priceWords: PriceWord[];
  lot: Lot | null;
}

const NO_BRAND = new Set([
  '',
  'unbranded',
  'nobrand',
  'none',
  'unknown',
  'generic',
  'na',
  'other',
  'vintage',
  'handmade',
]);

function yearsMade(sources: (Pick<Brand, 'firstYear' | 'lastYear'> | null)[]): Years | null {
  const lasts = sources.flatMap((source) => source?.lastYear ?? []);
  if (lasts.length === 0) return null;
  const firsts = sources.flatMap((source) => source?.firstYear ?? []);
  const to = Math.min(...lasts);
  const from = Math.max(...firsts);
  return { from: firsts.length > 0 && from <= to ? from : null, to };
}

function identify(
  mentions: Mentions,
  typedBrand: Brand | null,
  category: Category,
  catalog: Catalog,
): { picked: PickedType | null; line: PhraseMatch<ProductLine> | undefined } {
  const lines = plausibleLines(mentions, typedBrand, catalog);
  const sureBrands = mentions.brands.filter((match) => !match.entry.ordinary || lengthOf(match) > 1);
  const names = [...sureBrands, ...lines, ...mentions.subjects].filter(
    (name) => !mentions.types.some((type) => covers(type, name)),
  );
  const brands = [typedBrand ?? [], sureBrands.map((match) => match.entry)].flat();
  const picked = pickType(
    mentions,
    { category, brands, lines: lines.map(({ entry }) => entry), names },
    catalog,
  );
  const line = pickLine(lines, mentions, picked, category, catalog);
  const type = line && typeOfLine(line.entry, catalog);
  // A line knows its own type better than a vague word does.
  if (picked) return { picked: type && picked.mention?.vague ? { ...picked, type } : picked, line };

  const platform = line ?? lines.find((match) => match.entry.group === 'consoles');
  if (platform && (!line || isGameFor(platform, mentions, category))) {
    return { picked: { type: plainTypeOf('video_games', catalog), mention: null }, line: undefined };
  }
  return { picked: type ? { type, mention: null } : null, line };
}

/** Works out what a title describes. The category `other` means that none was chosen. */
export function recognize(
  description: ItemDescription,
  catalog: Catalog,
  thisYear: number = new Date().getFullYear(),
): RecognizedItem {
  const mentions = findMentions(description.title, catalog);
  const typed = NO_BRAND.has(toKey(description.brand ?? '')) ? null : description.brand;
  const typedBrand = typed ? lookUpBrand(typed, catalog) : null;
  const { picked, line: lineMatch } = identify(mentions, typedBrand, description.category, catalog);
  const type = picked?.type ?? null;
  const line = lineMatch?.entry ?? null;
  const group = type?.group ?? line?.group ?? null;

  const brandMatch = pickBrand(mentions, picked, description.category, catalog);
  // A typed brand stands against a stray everyday word in the title.
  const titleBrand = typed && brandMatch?.entry.ordinary ? null : brandMatch?.entry;
  const candidates = [typedBrand, catalog.brands.get(line?.brand ?? ''), titleBrand].flatMap(
    (brand) => brand ?? [],
  );
  const brand = candidates.find(({ makes }) => group && makes.has(group)) ?? candidates[0] ?? null;

  const taken: Span[] = [lineMatch ?? [], mentions.brands.filter((match) => match.entry === brand)].flat();
  const subject = pickSubject(mentions, group, taken);
  const names = [
    ...taken,
    ...mentions.idioms,
    ...mentions.subjects.filter((match) => match.entry === subject),
  ];
  const outside = (spans: Span[]): string[] =>
    mentions.words.map((word, start) =>
      spans.some((span) => covers(span, { start, end: start + 1 })) ? '_' : word,
    );
  const freeWords = outside(names);

  const stated = parseEra(description.era ?? '', thisYear) ?? findYears(freeWords, group, thisYear);
  const years = stated ?? yearsMade([line, type, brand]);
  const head = picked?.mention;
  const isPlural = Boolean(head && !head.key.endsWith('s') && mentions.words[head.end - 1]?.endsWith('s'));
  // "Kindle cover" is a cover, but "Kindle with cover" is a Kindle, and a phone case is priced as one already.
  const canBeAccessory = mentions.asideAt === mentions.words.length && !(type && isAccessory(type));
  // An unnamed garment is still cheaper in a toddler's size.
  const wordsGroup = group ?? (description.category.endsWith('clothing') ? 'tops' : null);
  // "Leather" is already in the price of a leather jacket.
  const typeWords = type?.name.toLowerCase().split(' ') ?? [];
  const priced = mentions.words.flatMap((word, start) =>
    typeWords.includes(word) ? { start, end: start + 1 } : [],
  );

  return {
    type,
    brand,
    line,
    subject,
    category: categoryOf(
      description.category,
      (type ?? (group && plainTypeOf(group, catalog)))?.category ?? 'other',
      describeYears(years, thisYear).isVintage,
    ),
    years,
    group,
    unlistedBrand: typedBrand ? null : typed,
    isDated: stated !== null,
    condition: description.condition ?? findCondition(mentions.words, names),
    priceWords: findPriceWords(mentions.words, wordsGroup, [
      ...names,
      ...priced,
      ...(head ? [head] : []),
    ]).filter((word) => word.kind !== 'accessory' || canBeAccessory),
    lot: findLot(freeWords, isPlural),
  };
}
