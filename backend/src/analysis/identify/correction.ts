import { toSearchQuery, type Appraisal, type Correction } from '@thrift/core';
import type { Catalog } from '../../knowledge/catalog.ts';
import { describeYears, parseEra } from '../../knowledge/era.ts';
import { NOT_NAMES } from '../../knowledge/marks.ts';
import { toKey } from '../../knowledge/phrase-index.ts';
import { covers, type Span } from '../estimate/mentions.ts';
import { recognize } from '../estimate/recognize.ts';
import { CONDITION_WORDS } from '../estimate/tables.ts';
import { MAX_QUERY_WORDS } from './naming.ts';
import type { Identification } from './types.ts';

/** The shopper's own words, led by the brand, less the condition and praise that would only empty the results. */
function queryFor(title: string, brand: string | null, catalog: Catalog): string {
  const named = brand && !toKey(title).includes(toKey(brand)) ? `${brand} ${title}` : title;
  const words = toSearchQuery(named).split(' ');
  const keys = words.map(toKey);
  const names: Span[] = [catalog.brands, catalog.lines, catalog.subjects].flatMap((index) => [
    ...index.findIn(keys),
  ]);
  const needless: Span[] = [
    ...NOT_NAMES.findIn(keys).filter(({ entry }) => entry.kind === 'opinion'),
    // In the middle of a title, a lone "new" or "fair" is more likely part of a name.
    ...CONDITION_WORDS.findIn(keys).filter(
      ({ start, end }) => end - start > 1 || start === 0 || end === keys.length,
    ),
  ];
  const kept = words.filter((_, start) => {
    const holdsWord = (span: Span): boolean => covers(span, { start, end: start + 1 });
    return names.some(holdsWord) || !needless.some(holdsWord);
  });
  return (kept.length > 0 ? kept : words).slice(0, MAX_QUERY_WORDS).join(' ');
}

/** A brand that was corrected must not live on in a title that was left alone. */
function titleOf({ title, brand }: Correction, previous: Appraisal): string {
  if (title !== previous.title || !previous.brand || brand === previous.brand) return title;
  return (
    title
      .replace(previous.brand, () => brand ?? '')
      .replace(/ +/g, ' ')
      .trim() || title
  );
}

/** The item as the shopper describes it. Where they left it alone, it keeps the evidence and doubts that it had. */
export function identifyCorrected(
  correction: Correction,
  previous: Appraisal,
  catalog: Catalog,
  thisYear: number,
): Identification {
  const { era, condition } = correction;
  const title = titleOf(correction, previous);
  const item = recognize({ ...correction, title }, catalog, thisYear);
  const dating = describeYears(parseEra(era ?? '', thisYear) ?? item.years, thisYear);
  const brand = correction.brand ?? item.brand?.name ?? null;
  const searchQuery = queryFor(title, item.group === 'records' ? null : brand, catalog);
  const broader = toSearchQuery([item.subject?.name ?? brand, item.type?.name].filter(Boolean).join(' '));

  const described: Identification = {
    ...dating,
    title,
    brand,
    era: era ?? dating.era,
    condition,
    conditionAssumed: previous.conditionAssumed && condition === previous.condition,
    category: item.category,
    barcode: previous.barcode,
    modelNumber: previous.modelNumber,
    searchQuery,
    broaderQuery: broader && broader !== searchQuery ? broader : null,
    evidence: ['Priced from the details that you entered.'],
    tips: [],
    doubtful: false,
  };
  if (title !== previous.title || correction.brand !== previous.brand) return described;
  if (era === previous.era && condition === previous.condition && correction.category === previous.category) {
    return { ...previous, ...previous.identification };
  }
  const { tips, doubtful } = previous.identification;
  return {
    ...described,
    searchQuery: previous.searchQuery,
    broaderQuery: previous.broaderQuery,
    tips,
    doubtful,
  };
}
