import { foldText, type Appraisal } from '@thrift/core';
import type { PhotoCase } from './cases.ts';

/** Null where the scan was refused as `no_item`. */
export type Answer = Pick<
  Appraisal,
  'title' | 'searchQuery' | 'brand' | 'category' | 'isVintage' | 'barcode'
> | null;

const MAX_QUERY_WORDS = 8;

function plain(text: string): string {
  return foldText(text)
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function holds(text: string, phrase: string, ending = ''): boolean {
  return new RegExp(`\\b${plain(phrase)}${ending}\\b`).test(plain(text));
}

function isRightBrand(found: string | null | undefined, { brand, alsoBrands }: PhotoCase): boolean {
  return [brand, ...alsoBrands].some((name) => found && name && (holds(found, name) || holds(name, found)));
}

function squeezed(text: string): string {
  return plain(text).replaceAll(' ', '');
}

/** Each measure gives one verdict for everything it counts in a case, and none where it does not apply. */
export const MEASURES: Record<string, (expected: PhotoCase, answer: Answer) => boolean[]> = {
  Type: ({ kind, typeWords }, answer) =>
    kind === 'item'
      ? [typeWords.some((word) => answer && holds(`${answer.title} ${answer.searchQuery}`, word, '(?:e?s)?'))]
      : [],
  Category: ({ kind, category, alsoCategories }, answer) =>
    kind === 'item' ? [answer !== null && [category, ...alsoCategories].includes(answer.category)] : [],
  'Brand found': (expected, answer) => (expected.brandVisible ? [isRightBrand(answer?.brand, expected)] : []),
  'Brand wrong': (expected, answer) => (answer?.brand ? [!isRightBrand(answer.brand, expected)] : []),
  Query: ({ keyWords }, answer) => {
    const query = answer && answer.searchQuery.split(' ').length <= MAX_QUERY_WORDS ? answer.searchQuery : '';
    return keyWords.map((word) => squeezed(query).includes(squeezed(word)));
  },
  'Vintage flag': ({ vintage }, answer) =>
    typeof vintage === 'boolean' ? [answer?.isVintage === vintage] : [],
  Barcode: ({ kind, barcode }, answer) =>
    kind === 'barcode' ? [answer?.barcode?.replace(/^0+/, '') === barcode?.replace(/^0+/, '')] : [],
  'No item': ({ kind }, answer) => (kind === 'no_item' ? [answer === null] : []),
};

export function summarize(results: [PhotoCase, Answer][]): Record<string, string> {
  return Object.fromEntries(
    Object.entries(MEASURES).map(([name, measure]) => {
      const verdicts = results.flatMap(([expected, answer]) => measure(expected, answer));
      const count = verdicts.filter(Boolean).length;
      return [name, `${Math.round((100 * count) / (verdicts.length || 1))}% (${count}/${verdicts.length})`];
    }),
  );
}

export function missesOf(expected: PhotoCase, answer: Answer): string[] {
  return Object.entries(MEASURES)
    .filter(([name, measure]) => measure(expected, answer).includes(name === 'Brand wrong'))
    .map(([name]) => name);
}
