import { toSearchQuery, type Appraisal, type Correction } from '@thrift/core';
import type { Catalog } from '../../knowledge/catalog.ts';
import { describeYears, parseEra } from '../../knowledge/era.ts';
import { toKey, toWords } from '../../knowledge/phrase-index.ts';
import { recognize } from '../estimate/recognize.ts';
import { CONDITION_WORDS } from '../estimate/tables.ts';
import type { Identification } from './types.ts';

const MAX_QUERY_WORDS = 8;
const PRAISE = new Set(['rare', 'beautiful', 'nice', 'great', 'gorgeous', 'cute', 'authentic', 'condition', 'maybe', 'probably', 'possibly']);

/** The shopper's own words, led by the brand, less the condition and praise that would only empty the results. */
function queryFor(title: string, brand: string | null, catalog: Catalog): string {
  const named = brand && !toKey(title).includes(toKey(brand)) ? `${brand} ${title}` : title;
  const words = toSearchQuery(named).split(' ');
  const keys = words.map(toKey);
  const names = [catalog.brands, catalog.lines, catalog.subjects].flatMap((index) => [...index.findIn(keys)]);
  const conditions = CONDITION_WORDS.findIn(keys).filter(({ start, end }) => end - start > 1 || start === 0 || end === keys.length);
  const isIn = (spans: { start: number; end: number }[], at: number): boolean => spans.some(({ start, end }) => start <= at && at < end);
  const kept = words.filter((_, at) => isIn(names, at) || !(PRAISE.has(keys[at]!) || isIn(conditions, at)));
  return (kept.length > 0 ? kept : words).slice(0, MAX_QUERY_WORDS).join(' ');
}

/** The item as the shopper describes it. What they left alone keeps the evidence and doubts that it had. */
export function identifyCorrected(
  correction: Correction,
  previous: Appraisal,
  catalog: Catalog,
  thisYear: number,
): Identification {
  const { title, era, condition } = correction;
  const item = recognize(correction, catalog, thisYear);
  const brand = correction.brand ?? (item.brand && toWords(title).length > 0 ? item.brand.name : null);
  const isSameItem = title === previous.title && correction.brand === previous.brand;
  const isSameEra = era === previous.era;
  const dating = describeYears(parseEra(era ?? '', thisYear) ?? item.years, thisYear);

  const searchQuery = queryFor(title, item.group === 'records' ? null : brand, catalog);
  const broader = toSearchQuery([item.subject?.name ?? brand, item.type?.name].filter(Boolean).join(' '));
  const { evidence, tips, doubtful } = previous.identification;
  return {
    ...(isSameItem && isSameEra ? previous : { ...dating, era: era ?? dating.era }),
    title,
    condition,
    category: item.category,
    conditionAssumed: previous.conditionAssumed && condition === previous.condition,
    barcode: previous.barcode,
    modelNumber: previous.modelNumber,
    ...(isSameItem
      ? { brand: previous.brand, searchQuery: previous.searchQuery, broaderQuery: previous.broaderQuery, tips, doubtful }
      : { brand, searchQuery, broaderQuery: broader && broader !== searchQuery ? broader : null, tips: [], doubtful: false }),
    evidence: isSameItem && isSameEra && condition === previous.condition ? evidence : ['Priced from the details that you entered'],
  };
}
