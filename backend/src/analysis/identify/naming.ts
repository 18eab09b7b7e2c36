import { toSearchQuery } from '@thrift/core';
import { toKey } from '../../knowledge/phrase-index.ts';

/** The parts of an item's name. Any may be missing. */
export interface NameParts {
  brand?: string | null;
  subject?: string | null;
  line?: string | null;
  /** A model number, or the console that a game is for. */
  model?: string | null;
  headline?: string | null;
  /** What it depicts or is set with, judged by eye. */
  motif?: string | null;
  year?: string | null;
  /** Stated on the item, as a fibre or a hallmark is. */
  material?: string | null;
  /** Judged by eye: colour, pattern, material. */
  looks?: (string | null)[];
  vintage?: string | null;
  type?: string | null;
}

export interface Names {
  title: string;
  searchQuery: string;
  broaderQuery: string | null;
}

type Part = string | null | undefined;

const USUAL_WORDS = { least: 3, most: 6 };
export const MAX_QUERY_WORDS = 8;

/** Joins the parts without saying anything twice: "Sega" and "Sega Saturn", or "Charles Mingus" and "Mingus Ah Um". */
function join(parts: Part[]): string {
  const phrases = parts.flatMap((part) => (part ? [part.split(' ')] : []));
  const holds = (outer: string[], inner: string[]): boolean =>
    inner.every((word) => outer.map(toKey).includes(toKey(word)));
  const said: string[] = [];
  for (const [index, words] of phrases.entries()) {
    if (holds(said, words) || phrases.slice(index + 1).some((later) => holds(later, words))) continue;
    said.push(...(holds(said.slice(-1), words.slice(0, 1)) ? words.slice(1) : words));
  }
  return said.join(' ');
}

function countWords(text: string): number {
  return toSearchQuery(text).split(' ').filter(Boolean).length;
}

/** Every word must match on eBay, so a query takes the telling parts first and stops early. */
function toQuery(parts: NameParts, wanted: (keyof NameParts)[]): string {
  const order: (keyof NameParts)[] = [
    'vintage',
    'year',
    'brand',
    'subject',
    'line',
    'headline',
    'model',
    'material',
    'looks',
    'motif',
    'type',
  ];
  const build = (keys: (keyof NameParts)[]): string =>
    join(order.filter((key) => keys.includes(key)).flatMap((key) => parts[key]));
  const taken: (keyof NameParts)[] = [];
  for (const key of wanted) {
    const isPadding = key === 'looks' || key === 'vintage';
    if (isPadding && countWords(build(taken)) >= USUAL_WORDS.least) continue;
    const limit = key === 'headline' || key === 'type' ? MAX_QUERY_WORDS : USUAL_WORDS.most;
    if (countWords(build([...taken, key])) <= limit || build(taken) === '') taken.push(key);
  }
  return toSearchQuery(build(taken));
}

/** `isTitled` goods, such as records and books, are searched by artist and title, not by their publisher. */
export function nameItem(parts: NameParts, isTitled: boolean): Names {
  const { brand, subject, line, model, headline, motif, year, material, looks = [], vintage, type } = parts;
  const hasOwnName = isTitled && Boolean(subject ?? line ?? headline);
  const title = hasOwnName
    ? join([subject, line, headline, type])
    : join([vintage, year, brand, subject, line, headline, model, ...looks, material, motif, type]);
  const searchQuery = toQuery(
    { ...parts, looks: looks.filter(Boolean).slice(-1) },
    hasOwnName
      ? ['subject', 'line', 'headline', 'type']
      : [
          'line',
          'brand',
          'subject',
          'year',
          'type',
          'model',
          'headline',
          'material',
          'motif',
          'vintage',
          'looks',
        ],
  );
  const broader = toQuery(parts, [
    hasOwnName ? (subject ? 'subject' : 'headline') : brand ? 'brand' : 'subject',
    'type',
  ]);
  return {
    title: brand && title.startsWith(brand) ? title : title.charAt(0).toUpperCase() + title.slice(1),
    searchQuery,
    broaderQuery: broader && broader !== searchQuery ? broader : null,
  };
}
