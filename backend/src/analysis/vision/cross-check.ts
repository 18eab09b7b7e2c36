import type { Catalog } from '../../knowledge/catalog.ts';
import { parseEra, type Years } from '../../knowledge/era.ts';
import { PhraseIndex, toKey, toWords } from '../../knowledge/phrase-index.ts';
import type { ItemType } from '../../knowledge/schema.ts';
import type { Identification } from '../identify/types.ts';

/** How one of the model's claims stands against the built-in reading. */
export type Check<Value> =
  { result: 'agrees' | 'conflicts' | 'unsupported' } | { result: 'adds'; value: Value };

/** Whether the text holds the phrase as whole words, however it is spaced. */
export function holds(text: string, phrase: string): boolean {
  return new PhraseIndex([{ name: phrase, aliases: [] }]).findIn(toWords(text)).length > 0;
}

/** The item type that a text ends on, since English puts the noun last, with the words that name it. */
export function typeIn(text: string, catalog: Catalog): { type: ItemType; words: string[] } | null {
  const words = toWords(text);
  const [match] = catalog.types.findIn(words).sort((a, b) => b.end - a.end || a.start - b.start);
  return match ? { type: match.entry, words: words.slice(match.start, match.end) } : null;
}

export function checkType(
  builtIn: Identification,
  claim: string,
  read: string,
  catalog: Catalog,
): Check<ItemType> {
  const ours = typeIn(builtIn.title, catalog)?.type;
  const theirs = typeIn(claim, catalog)?.type;
  if (!theirs) return { result: holds(builtIn.title, claim) ? 'agrees' : 'unsupported' };
  if (theirs === ours) return { result: 'agrees' };

  const sameCategory =
    theirs.category === builtIn.category ||
    (theirs.category === ours?.category && theirs.category !== 'other');
  const isGuess = builtIn.doubtful && !(ours && holds(read, ours.name));
  const narrows = theirs.group === ours?.group && holds(theirs.name, ours.name);
  if (narrows || (isGuess && (sameCategory || builtIn.category === 'other'))) {
    return { result: 'adds', value: theirs };
  }
  const near = theirs.group === ours?.group || (sameCategory && (!ours || theirs.category !== 'other'));
  return { result: near ? 'agrees' : 'conflicts' };
}

export function checkBrand(
  builtIn: Identification,
  claim: string,
  read: string,
  catalog: Catalog,
): Check<string> {
  if (!toKey(claim)) return { result: 'agrees' };
  const known = catalog.brands.get(claim);
  const names = [claim, ...(known ? [known.name, ...known.aliases] : [])];
  const wasRead = names.some((name) => holds(read, name));
  const { brand } = builtIn;
  // A name that the title already holds is the artist or the line, which models often give as the brand.
  if (names.some((name) => holds(builtIn.title, name))) return { result: 'agrees' };
  if (!brand) return wasRead ? { result: 'adds', value: known?.name ?? claim } : { result: 'unsupported' };
  // An item can bear two names, such as the shirt's maker and the brand printed on it.
  const same = names.some((name) => holds(name, brand) || holds(brand, name));
  return { result: same || wasRead ? 'agrees' : 'conflicts' };
}

export function checkEra(
  builtIn: Identification,
  claim: string,
  read: string,
  thisYear: number,
): Check<Years> {
  const ours = parseEra(builtIn.era ?? '', thisYear);
  let { from, to } = parseEra(claim, thisYear) ?? { from: null, to: null };
  if (from === null || to === null || from > thisYear) return { result: 'unsupported' };
  // A look gives a decade at best.
  if (from === to && !holds(read, String(from))) [from, to] = [from - (from % 10), from - (from % 10) + 9];

  const both = { from: Math.max(from, ours?.from ?? from), to: Math.min(to, ours?.to ?? to, thisYear) };
  if (both.from > both.to) return { result: 'conflicts' };
  return both.from === ours?.from && both.to === ours.to
    ? { result: 'agrees' }
    : { result: 'adds', value: both };
}
