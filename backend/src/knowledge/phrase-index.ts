import { foldText } from '@thrift/core';

const MAX_PHRASE_WORDS = 7;

/** Lower-case words without accents or apostrophes. "&" and "and" are dropped, since writers swap them. */
export function toWords(text: string): string[] {
  const words = foldText(text.replace(/['’‘`´™®©]/g, '')).match(/[a-z0-9]+/g) ?? [];
  return words.filter((word) => word !== 'and');
}

/** A phrase without its spaces, which people and OCR both drop: "T-Shirt", "t shirt" and "tshirt" are one key. */
export function toKey(text: string): string {
  return toWords(text).join('');
}

export interface PhraseMatch<Entry> {
  entry: Entry;
  key: string;
  /** Positions in the searched words; `end` is exclusive. */
  start: number;
  end: number;
}

/** Finds entries by their name or an alias, as whole words. */
export class PhraseIndex<Entry extends { name: string; aliases: string[] }> {
  readonly byKey = new Map<string, Entry[]>();

  constructor(readonly entries: Entry[]) {
    for (const entry of entries) {
      for (const key of new Set([entry.name, ...entry.aliases].map(toKey))) {
        if (key) this.byKey.set(key, [...(this.byKey.get(key) ?? []), entry]);
      }
    }
  }

  get(phrase: string): Entry | undefined {
    return this.byKey.get(toKey(phrase))?.[0];
  }

  /** Every match, overlapping ones included. A plural counts as its singular. */
  findIn(words: string[]): PhraseMatch<Entry>[] {
    const matches: PhraseMatch<Entry>[] = [];
    for (let start = 0; start < words.length; start++) {
      let joined = '';
      for (let end = start + 1; end <= Math.min(words.length, start + MAX_PHRASE_WORDS); end++) {
        joined += words[end - 1];
        const key = this.keyOf(joined);
        if (key) matches.push(...(this.byKey.get(key) ?? []).map((entry) => ({ entry, key, start, end })));
      }
    }
    return matches;
  }

  private keyOf(joined: string): string | undefined {
    if (this.byKey.has(joined)) return joined;
    if (joined.length < 4 || !joined.endsWith('s')) return undefined;
    return [joined.slice(0, -1), joined.replace(/(?<=[hsx])es$/, ''), joined.replace(/ies$/, 'y')].find(
      (key) => this.byKey.has(key),
    );
  }
}
