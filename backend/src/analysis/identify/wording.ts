import { NOT_NAMES } from '../../knowledge/marks.ts';
import type { Print } from './prints.ts';

const SLOT_NAMES = { item: 'The item', tag: 'The tag', detail: 'The detail photo' };

export function titleCase(text: string): string {
  return text.toLowerCase().replace(/(?<![\p{L}\d'])\p{L}/gu, (letter) => letter.toUpperCase());
}

/** "The tag reads “Carhartt”". */
export function reads({ slot }: Print, name: string): string {
  return `${SLOT_NAMES[slot]} reads “${name}”`;
}

/** The share of a line's words that are boilerplate, such as "Made in" or "Stereo". */
export function fillerShare({ words }: Print): number {
  const matches = NOT_NAMES.findIn(words);
  return (
    words.filter((_, at) => matches.some(({ start, end }) => start <= at && at < end)).length / words.length
  );
}
