import type { Catalog } from '../../knowledge/catalog.ts';
import { toWords, type PhraseMatch } from '../../knowledge/phrase-index.ts';
import type { Brand, ItemType, ProductLine, Subject } from '../../knowledge/schema.ts';
import { VAGUE_WORDS } from './tables.ts';

export interface Span {
  start: number;
  end: number;
}

export interface TypeMention extends PhraseMatch<ItemType> {
  vague: boolean;
}

/** Everything in a title that the catalog knows, before deciding which of it is the item. */
export interface Mentions {
  words: string[];
  types: TypeMention[];
  brands: PhraseMatch<Brand>[];
  lines: PhraseMatch<ProductLine>[];
  subjects: PhraseMatch<Subject>[];
  /** Set phrases, such as "tie dye", whose words mean nothing singly. */
  idioms: Span[];
  /** Where the title turns to what comes with the item or what it fits. */
  asideAt: number;
  /** Where it starts to name what the item fits. */
  fitsAt: number;
}

const WITH_WORDS = new Set(['with', 'w', 'includes', 'including', 'incl', 'no', 'without']);
const FITS_WORDS = new Set(['for', 'fits', 'compatible']);

/** "For men" and "for sale" name nothing that the item fits. */
const NOT_A_DEVICE = /^(?:(?:wo)?m[ae]ns?|her|him|kids|boys|girls|sale|parts|repair)$/;

export function covers(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function lengthOf(span: Span): number {
  return span.end - span.start;
}

/** Drops the matches that are only a part of a longer one. */
export function outermost<Match extends Span>(matches: Match[], others: Span[] = []): Match[] {
  const spans = [...matches, ...others];
  return matches.filter(
    (match) => !spans.some((span) => covers(span, match) && lengthOf(span) > lengthOf(match)),
  );
}

export function findMentions(title: string, catalog: Catalog): Mentions {
  const words = toWords(title);
  const vague = VAGUE_WORDS.findIn(words);
  const idioms = vague.filter((match) => match.entry.type === null);
  const hinted = vague.flatMap((match) => {
    const entry = match.entry.type && catalog.types.get(match.entry.type);
    return entry ? [{ ...match, entry, vague: true }] : [];
  });
  const named = catalog.types
    .findIn(words)
    .map((match) => ({ ...match, vague: hinted.some((hint) => hint.key === match.key) }));
  const onlyHinted = hinted.filter(
    (hint) => !named.some((match) => covers(match, hint) && (!match.vague || match.entry === hint.entry)),
  );
  // "Nikes" are Nike's, but "champions" are not Champion's.
  const isSpelledOut = ({ entry, key, start, end }: PhraseMatch<Brand | Subject>): boolean =>
    !entry.ordinary || words.slice(start, end).join('') === key;
  const brands = outermost(catalog.brands.findIn(words).filter(isSpelledOut), idioms);
  const lines = catalog.lines.findIn(words);
  const subjects = outermost(catalog.subjects.findIn(words).filter(isSpelledOut), idioms);

  // "7 For All Mankind" and "Gone with the Wind" turn to nothing.
  const names = [...brands, ...lines, ...subjects, ...named];
  const turnAt = (turns: Set<string>): number => {
    const at = words.findIndex(
      (word, start) =>
        turns.has(word) &&
        !NOT_A_DEVICE.test(words[start + 1] ?? '') &&
        !names.some((name) => covers(name, { start, end: start + 1 })),
    );
    return at < 0 ? words.length : at;
  };
  const fitsAt = turnAt(FITS_WORDS);

  return {
    words,
    types: outermost([...named, ...onlyHinted], idioms),
    brands,
    lines,
    subjects,
    idioms,
    asideAt: Math.min(fitsAt, turnAt(WITH_WORDS)),
    fitsAt,
  };
}

/** The entry with the highest score; the earlier one wins a tie. */
export function best<Entry>(entries: Entry[], score: (entry: Entry) => number): Entry | undefined {
  const scores = entries.map(score);
  return entries[scores.indexOf(Math.max(...scores))];
}
