import { toSearchQuery } from '@thrift/core';
import { toKey } from '../../knowledge/phrase-index.ts';

/** The parts of an item's name. Any may be missing. */
export interface NameParts {
  brand?: string | null;
  subject?: string | null;
  line?: string | null;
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
const MAX_WORDS = 8;

/** Joins the parts, without a word that a later part says again. */
function join(parts: Part[]): string {
  const groups = parts.flatMap((part) => (part ? [part.split(' ')] : []));
  return groups
    .flatMap((words, index) => {
      const others = new Set(groups.slice(index + 1).flat().map(toKey));
      const earlier = groups.slice(0, index).map((group) => toKey(group.join('')));
      const isRepeat = words.every((word) => others.has(toKey(word)));
      return isRepeat ? [] : words.filter((word) => !earlier.includes(toKey(word)) || others.has(toKey(word)));
    })
    .join(' ');
}

function countWords(text: string): number {
  return toSearchQuery(text).split(' ').filter(Boolean).length;
}

/** Every word must match on eBay, so a query takes the telling parts first and stops early. */
function toQuery(parts: NameParts, wanted: (keyof NameParts)[]): string {
  const order: (keyof NameParts)[] = ['vintage', 'year', 'brand', 'subject', 'line', 'model', 'headline', 'material', 'looks', 'motif', 'type'];
  const build = (keys: (keyof NameParts)[]): string =>
    join(order.filter((key) => keys.includes(key)).flatMap((key) => parts[key]));
  const taken: (keyof NameParts)[] = [];
  for (const key of wanted) {
    const isPadding = key === 'looks' || key === 'vintage';
    if (isPadding && countWords(build(taken)) >= USUAL_WORDS.least) continue;
    const limit = key === 'headline' || key === 'type' ? MAX_WORDS : USUAL_WORDS.most;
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
    : join([vintage, year, brand, subject, line, model, headline, ...looks, material, motif, type]);
  const searchQuery = toQuery(
    { ...parts, looks: looks.filter(Boolean).slice(-1) },
    hasOwnName
      ? ['subject', 'line', 'headline', 'type']
      : ['brand', 'line', 'subject', 'year', 'type', 'model', 'headline', 'material', 'motif', 'vintage', 'looks'],
  );
  const broader = toQuery(parts, [hasOwnName ? (subject ? 'subject' : 'headline') : brand ? 'brand' : 'subject', 'type']);
  return {
    title: brand && title.startsWith(brand) ? title : title.charAt(0).toUpperCase() + title.slice(1),
    searchQuery,
    broaderQuery: broader && broader !== searchQuery ? broader : null,
  };
}
