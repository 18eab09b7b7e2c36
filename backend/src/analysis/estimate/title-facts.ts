import type { Condition } from '@thrift/core';
import { GROUPS } from '../../knowledge/groups.ts';
import type { Group } from '../../knowledge/schema.ts';
import { best, covers, outermost, type Span } from './mentions.ts';
import { CONDITION_WORDS, CONDITIONS, PRICE_WORDS, type PriceWord } from './tables.ts';

const NEGATIONS = new Set(['no', 'not', 'non', 'never', 'without']);

function isMeant(match: Span, words: string[], names: Span[]): boolean {
  return !NEGATIONS.has(words[match.start - 1] ?? '') && !names.some((name) => covers(name, match));
}

/** The words that move this kind of item's price, one of each kind. */
export function findPriceWords(words: string[], group: Group | null, names: Span[]): PriceWord[] {
  const applies = ({ appliesTo }: PriceWord): boolean =>
    appliesTo.length === 0 ||
    (group !== null && appliesTo.some((to) => to === group || to === GROUPS[group].family));
  const found = PRICE_WORDS.findIn(words)
    .filter((match) => applies(match.entry) && isMeant(match, words, names))
    .map((match) => match.entry)
    .sort((a, b) => PRICE_WORDS.entries.indexOf(a) - PRICE_WORDS.entries.indexOf(b));
  return found.filter((word, at) => found.findIndex(({ kind }) => kind === word.kind) === at);
}

/** The worst condition that the title states. */
export function findCondition(words: string[], names: Span[]): Condition | null {
  const stated = outermost(CONDITION_WORDS.findIn(words)).filter((match) => isMeant(match, words, names));
  return best(stated, (match) => -CONDITIONS[match.entry.name].factor)?.entry.name ?? null;
}

export interface Lot {
  /** Null for a "lot" or "bundle" of unstated size. */
  count: number | null;
  /** Sold this way when new, as socks are, so more pieces add little. */
  isPack: boolean;
}

const NUMBER_WORDS = ['two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const COUNT = `(\\d{1,3}|${NUMBER_WORDS.join('|')})`;
const COUNTED_LOT = new RegExp(
  `\\b(?:lot|bundle|set) of ${COUNT}\\b|(?<!size |sz )\\b${COUNT} (?:pairs?|items?)\\b`,
);
const PACK = new RegExp(`\\bpack of ${COUNT}\\b|\\b${COUNT} ?(?:pack|pk)\\b`);
const LEADING_COUNT = new RegExp(
  `^([2-9]|${NUMBER_WORDS.join('|')})x? (?!pc|piece|in |inch|oz|qt|quart|\\d)`,
);
const LOT_WORDS = new Set(['lot', 'bundle', 'bulk']);

function countIn(pattern: RegExp, text: string): number | null {
  const count = pattern.exec(text)?.slice(1).find(Boolean);
  if (!count) return null;
  return NUMBER_WORDS.includes(count) ? NUMBER_WORDS.indexOf(count) + 2 : Number(count);
}

/** `freeWords` are the title's words outside any name, so that "7 For All Mankind" is not seven of them. */
export function findLot(freeWords: string[], isPlural: boolean): Lot | null {
  const text = freeWords.join(' ');
  const saysLot = freeWords.some((word) => LOT_WORDS.has(word));
  const count = countIn(COUNTED_LOT, text) ?? (isPlural || saysLot ? countIn(LEADING_COUNT, text) : null);
  if (count !== null) return count > 1 ? { count, isPack: false } : null;
  const packed = countIn(PACK, text);
  if (packed !== null && packed > 1) return { count: packed, isPack: true };
  return saysLot ? { count: null, isPack: false } : null;
}
