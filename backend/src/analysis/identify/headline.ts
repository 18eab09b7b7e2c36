import { isEnglishWord } from '../../knowledge/english.ts';
import { NOT_NAMES } from '../../knowledge/marks.ts';
import { toKey, toWords } from '../../knowledge/phrase-index.ts';
import { misreadLetters } from './name-finder.ts';
import type { Print } from './prints.ts';
import { titleCase } from './wording.ts';

const MAX_WORDS = 5;
const MIN_CONFIDENCE = 0.85;
/** A word that is in no dictionary is kept only from a line read this surely. */
const NAME_CONFIDENCE = 0.95;
/** Print this much smaller than the headline's largest is a track list or a blurb. */
const MIN_RELATIVE_HEIGHT = 0.6;
const JOINING_WORDS = new Set(['the', 'a', 'an', 'of', 'in', 'on', 'at', 'by', 'with', 'for', 'to', 'from']);

/** Blanks out the boilerplate and what is already known: "Miles Davis / Kind of Blue, Stereo" leaves the title. */
function newWordsOf({ words, confidence }: Print, knownKeys: string[]): string[] {
  const dropped = new Set<number>();
  const drop = (start: number, end: number): void => {
    for (let at = start; at < end; at++) dropped.add(at);
  };
  for (const { start, end } of NOT_NAMES.findIn(words)) drop(start, end);
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const run = words.slice(start, end).join('');
      const isKnown = (key: string): boolean =>
        misreadLetters(run, key) <= key.length / 4 || (run.length >= 3 && !isEnglishWord(run) && key.includes(run));
      if (knownKeys.some(isKnown)) drop(start, end);
    }
  }
  const isWord = (word: string): boolean =>
    JOINING_WORDS.has(word) ||
    (word.length >= 3 && isEnglishWord(word)) ||
    (confidence >= NAME_CONFIDENCE && /^[a-z]{2,12}$/.test(word) && /[aeiouy]/.test(word));
  return words.filter((word, at) => !dropped.has(at) && isWord(word));
}

function withoutLooseEnds(words: string[]): string[] {
  const isFirm = (word: string): boolean => !JOINING_WORDS.has(word);
  return words.slice(words.findIndex(isFirm), words.findLastIndex(isFirm) + 1);
}

/** The title of a record, book or game: its largest print that says something new. */
export function readHeadline(prints: Print[], known: string[], minProminence: number): string | null {
  const knownKeys = known.flatMap((name) => [toKey(name), ...toWords(name).filter((word) => word.length > 2)]);
  const lines = prints
    .filter((print) => print.slot === 'item' && print.confidence >= MIN_CONFIDENCE && print.prominence >= minProminence)
    .map((print) => ({ print, words: newWordsOf(print, knownKeys) }))
    .filter(({ words }) => withoutLooseEnds(words).join('').length >= 3);

  const bySize = lines.toSorted((a, b) => b.print.box.height - a.print.box.height);
  const chosen = new Set<(typeof lines)[number]>();
  let count = 0;
  for (const line of bySize) {
    if (line.print.box.height < MIN_RELATIVE_HEIGHT * bySize[0]!.print.box.height) break;
    if (count > 0 && count + line.words.length > MAX_WORDS) break;
    chosen.add(line);
    count += line.words.length;
  }
  const words = [...new Set(lines.filter((line) => chosen.has(line)).flatMap((line) => line.words))];
  return titleCase(withoutLooseEnds(withoutLooseEnds(words).slice(0, MAX_WORDS)).join(' ')) || null;
}
