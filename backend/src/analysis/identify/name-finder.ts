import { distance } from 'fastest-levenshtein';
import { isEnglishWord } from '../../knowledge/english.ts';
import { NOT_NAMES } from '../../knowledge/marks.ts';
import type { PhraseIndex } from '../../knowledge/phrase-index.ts';
import type { Print } from './prints.ts';

interface Named {
  name: string;
  aliases: string[];
}

/** A catalog name seen in the print. */
export interface Sighting<Entry> {
  entry: Entry;
  key: string;
  /** Letters that were read wrongly or missed. */
  errors: number;
  /** The line on which it starts. */
  print: Print;
  /** The share of its line or lines that it fills. */
  coverage: number;
}

/** A run of whole words, without its spaces. */
export interface Run {
  text: string;
  print: Print;
  coverage: number;
  /** Plain English as it stands, so there is no reason to think it misread. */
  isPlain: boolean;
}

const MAX_RUN_WORDS = 5;
const MAX_RUN_LINES = 3;
const MIN_MISREAD_LENGTH = 5;
const MIN_EMBEDDED_LENGTH = 6;
const LOOKALIKES: Record<string, string> = { 0: 'o', 1: 'i', l: 'i', 5: 's', 8: 'b' };

function withoutLookalikes(text: string): string {
  return text.replace(/[01l58]/g, (character) => LOOKALIKES[character]!);
}

export function misreadLetters(text: string, key: string): number {
  if (text === key) return 0;
  // Two neighbouring letters in each other's place are one slip, not two.
  const at = [...text].findIndex((letter, index) => letter !== key[index]);
  const swapped = `${text.slice(0, at)}${text[at + 1]}${text[at]}${text.slice(at + 2)}`;
  return swapped === key ? 1 : Math.max(0.5, distance(withoutLookalikes(text), withoutLookalikes(key)));
}

function isPlainWord(word: string): boolean {
  return isEnglishWord(word) || /^\d+$/.test(word) || NOT_NAMES.byKey.has(word);
}

function follows(print: Print, previous: Print): boolean {
  const [a, b] = [print.box, previous.box];
  const reach = (a.width + b.width) / 2 + a.height + b.height;
  return print.slot === previous.slot && Math.hypot(a.x - b.x, a.y - b.y) < reach;
}

/** Every run of words, including those that go on over the next lines, as stacked logos do. */
export function toRuns(prints: Print[]): Run[] {
  return prints.flatMap((print, index) => {
    const lines = [print];
    for (const next of prints.slice(index + 1, index + MAX_RUN_LINES)) {
      if (!follows(next, lines.at(-1)!)) break;
      lines.push(next);
    }
    const words = lines.flatMap((line, place) => line.words.map((word) => ({ word, place })));
    return print.words.flatMap((_, start) =>
      words.slice(start, start + MAX_RUN_WORDS).map((last, extra) => {
        const run = words.slice(start, start + extra + 1).map(({ word }) => word);
        const around = words.filter(({ place }) => place <= last.place).map(({ word }) => word);
        const text = run.join('');
        return {
          text,
          print,
          coverage: text.length / around.join('').length,
          isPlain: run.every(isPlainWord),
        };
      }),
    );
  });
}

/** Finds catalog names in OCR text, through dropped spaces and misread letters. */
export class NameFinder<Entry extends Named> {
  /** Keys by their first two letters and by their last two: a slip seldom spoils both ends. */
  private readonly byEnd = new Map<string, string[]>();

  constructor(private readonly index: PhraseIndex<Entry>) {
    for (const key of index.byKey.keys()) {
      // A model number with one character changed is another model.
      if (key.length < MIN_MISREAD_LENGTH || /\d/.test(key)) continue;
      for (const end of NameFinder.endsOf(key)) {
        if (!this.byEnd.has(end)) this.byEnd.set(end, []);
        this.byEnd.get(end)!.push(key);
      }
    }
  }

  private static endsOf(text: string): string[] {
    return [`${text.slice(0, 2)}_`, `_${text.slice(-2)}`];
  }

  find(runs: Run[]): Sighting<Entry>[] {
    return runs.flatMap((run) =>
      this.keysIn(run).flatMap(({ key, errors }) => {
        const coverage = run.coverage * Math.min(1, key.length / run.text.length);
        return this.index.byKey
          .get(key)!
          .map((entry) => ({ entry, key, errors, print: run.print, coverage }));
      }),
    );
  }

  private keysIn({ text, isPlain }: Run): { key: string; errors: number }[] {
    if (this.index.byKey.has(text)) return [{ key: text, errors: 0 }];
    if (isPlain) return [];
    return NameFinder.endsOf(text)
      .flatMap((end) => this.byEnd.get(end) ?? [])
      .flatMap((key) => {
        const allowed = key.length >= 9 ? 2 : 1;
        if (text.length > key.length + allowed) {
          const isGlued = key.length >= MIN_EMBEDDED_LENGTH && (text.startsWith(key) || text.endsWith(key));
          return isGlued ? { key, errors: 0.5 } : [];
        }
        if (text.length < key.length - allowed) return [];
        const errors = misreadLetters(text, key);
        return errors <= allowed ? { key, errors } : [];
      });
  }
}
