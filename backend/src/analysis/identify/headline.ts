import { isEnglishWord, respell } from '../../knowledge/english.ts';
import { GROUPS } from '../../knowledge/groups.ts';
import { NOT_NAMES } from '../../knowledge/marks.ts';
import { toKey, toWords } from '../../knowledge/phrase-index.ts';
import type { ItemType } from '../../knowledge/schema.ts';
import { misreadLetters } from './name-finder.ts';
import type { Observation } from './observation.ts';
import type { Print } from './prints.ts';
import { rank } from './ranking.ts';
import { titleCase } from './wording.ts';

const MIN_CONFIDENCE = 0.85;
/** A word that is in no dictionary is kept only from a line read this surely. */
const NAME_CONFIDENCE = 0.93;
const JOINING_WORDS = new Set([
  'the',
  'a',
  'an',
  'of',
  'in',
  'on',
  'at',
  'by',
  'with',
  'for',
  'to',
  'from',
  'if',
  'it',
  'is',
]);
/** As in "1000 pieces" or "Printer 500", and never a year. */
const SIZE_OR_SERIES = /^(?!0|19\d\d|20[0-3]\d)\d{3,4}$/;
/** Lines this close in weight to the first are one title set over several lines. */
const SAME_TITLE = 0.7;

interface Named {
  name: string;
  aliases?: string[];
}

interface Candidate {
  print: Print;
  words: string[];
}

export function isTitled(type: ItemType | null): boolean {
  return type !== null && (GROUPS[type.group].titled || type.group === 'board_games');
}

/** Drops boilerplate, noise and what is already known: "Miles Davis / Kind of Blue, Stereo" leaves the title. */
function newWordsOf({ words, confidence }: Print, knownKeys: string[], type: ItemType): string[] {
  const isTitle = isTitled(type);
  const said: { start: number; end: number }[] = NOT_NAMES.findIn(words);
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= Math.min(words.length, start + 4); end++) {
      const run = words.slice(start, end).join('');
      const isKnown = (key: string): boolean =>
        isEnglishWord(run)
          ? run === key
          : misreadLetters(run, key) <= key.length / 4 || (run.length >= 3 && key.includes(run));
      if (knownKeys.some(isKnown)) said.push({ start, end });
    }
  }
  return words.flatMap((word, at) => {
    if (said.some(({ start, end }) => start <= at && at < end)) return [];
    if (JOINING_WORDS.has(word) || (word.length >= 3 && isEnglishWord(word))) return word;
    if (SIZE_OR_SERIES.test(word) && words.length > 1 && type.group !== 'records') return word;
    const couldBeName = /^(?=.*[aeiouy])[a-z]{2,12}$/.test(word) && (isTitle || word.length >= 5);
    if (confidence >= NAME_CONFIDENCE) return couldBeName ? word : [];
    return (isTitle && word.length >= 6 && respell(word)) || [];
  });
}

function withoutLooseEnds(words: string[]): string[] {
  const isFirm = (word: string): boolean => !JOINING_WORDS.has(word);
  return words.slice(words.findIndex(isFirm), words.findLastIndex(isFirm) + 1);
}

function isSentence({ text, words }: Print): boolean {
  return words.length >= 3 && /[a-z] [a-z]+ [a-z]/.test(text) && /[A-Z.,]/.test(text);
}

/** A title is large, stands apart from lists and blurbs, and is often printed twice. */
function weigh({ print, words }: Candidate, all: Candidate[]): number {
  const isRepeated = all.some((other) => other.print !== print && other.words.join().includes(words.join()));
  return (
    print.prominence *
    (print.slot === 'item' ? 1 : 0.7) *
    (print.isSmallPrint ? 0.6 : 1) *
    (isSentence(print) || print.words.length > 4 + 4 * print.prominence || /^\d+\./.test(print.text)
      ? 0.4
      : 1) *
    (isRepeated ? 1.3 : 1)
  );
}

/** How much of its print belongs in an item's name. A gadget's is mostly the labels of its buttons. */
function allowanceFor(type: ItemType): { words: number; weight: number; needsName: boolean } {
  if (isTitled(type)) return { words: 4, weight: 0.27, needsName: false };
  // Every US coin bears the same mottoes, but a foreign one is known by its country and denomination.
  if (type.group === 'coins') return { words: type.firstYear ? 0 : 2, weight: 0.5, needsName: true };
  const isWorded = ['clothing', 'homeware', 'playthings'].includes(GROUPS[type.group].family);
  return { words: isWorded ? 3 : 2, weight: 0.7, needsName: !isWorded };
}

/** The title of a record, book or game, or the slogan or product name on anything else. */
export function readHeadline({ prints, brands }: Observation, type: ItemType, known: Named[]): string | null {
  const allowance = allowanceFor(type);
  const knownKeys = known.flatMap(({ name, aliases = [] }) => [
    ...[name, ...aliases].map(toKey),
    ...toWords(name).filter((word) => word.length > 2),
  ]);
  const candidates = prints
    .filter((print) => print.confidence >= MIN_CONFIDENCE && (print.slot !== 'tag' || isTitled(type)))
    .map((print) => ({ print, words: withoutLooseEnds(newWordsOf(print, knownKeys, type)) }))
    .filter(
      ({ words }) => /[a-z]{3}/.test(words.join('')) || (type.group === 'board_games' && words.length > 0),
    )
    .filter(
      ({ print, words }) =>
        !allowance.needsName || !words.every(isEnglishWord) || brands.some((brand) => brand.print === print),
    );

  const ranking = rank(candidates, (candidate) => weigh(candidate, candidates)).filter(
    ({ score }) => score >= allowance.weight,
  );
  const chosen = new Set<Candidate>();
  const words = new Set<string>();
  for (const { entry, score } of ranking) {
    const added = entry.words.filter((word) => !words.has(word));
    const isFull = words.size + added.length > allowance.words;
    if (words.size > 0 && (isFull || (words.size > 1 && score < SAME_TITLE * ranking[0]!.score))) break;
    chosen.add(entry);
    for (const word of added) words.add(word);
  }
  const inOrder = [
    ...new Set(candidates.filter((candidate) => chosen.has(candidate)).flatMap((line) => line.words)),
  ];
  return titleCase(withoutLooseEnds(inOrder.slice(0, allowance.words)).join(' ')) || null;
}
