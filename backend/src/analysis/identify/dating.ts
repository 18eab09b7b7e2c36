import { describeYears, parseEra, type Years } from '../../knowledge/era.ts';
import { promptFor } from '../../knowledge/looks.ts';
import { appliesTo, MARKS } from '../../knowledge/marks.ts';
import type { ItemType } from '../../knowledge/schema.ts';
import type { Observation } from './observation.ts';
import { findMarks, type Print } from './prints.ts';
import { seeTrait } from './traits.ts';

/** Something that was made only in certain years: a mark, a brand, a model or a type. */
export interface Dated {
  name: string;
  firstYear: number | null;
  lastYear: number | null;
}

export interface DateFinding {
  years: Years | null;
  /** Only the item's look says that it is old. */
  byLook: boolean;
  evidence: string[];
}

const YEAR = String.raw`((?:1[89]|20)\d\d)(?!\d)`;
/** OCR gives the copyright sign as O, 0 or C as often as not. */
const COPYRIGHT = new RegExp(String.raw`(?:[©@]|\([cp]\)|copyright|(?<![\p{L}\d])[o0c]) ?${YEAR}`, 'iu');
const TOUR = new RegExp(String.raw`tour\W*${YEAR}|(?<!\d)${YEAR}\W*(?:world )?tour`, 'i');
const SET_YEAR = new RegExp(`^${YEAR}`);
const COIN_DATE = new RegExp(String.raw`^\D{0,8}${YEAR}\D{0,2}$`);
/** How much better "vintage" must match than "modern", in log-odds. New clothes imitate old ones, so they need more. */
const LOOKS_OLD = { clothing: { alone: 3, withOldDate: 0.5 }, other: { alone: 1.2, withOldDate: -0.5 } };
/** An item that looks old was probably made within this long of its copyright. */
const YEARS_IN_PRINT = 4;
const LONGEST_SPAN = 50;

function yearsIn(prints: { text: string }[], pattern: RegExp, thisYear: number): number[] {
  return prints
    .flatMap(({ text }) => pattern.exec(text)?.slice(1).filter(Boolean).map(Number) ?? [])
    .filter((year) => year <= thisYear);
}

export function readCoinYear(prints: Print[], thisYear: number): number | null {
  // A worn 9 is often misread, and no coin with a date like 1236 turns up in a shop.
  const mended = prints.map(({ text }) => ({ text: text.replace(/^1[0-5](?=\d\d$)/, '19') }));
  return yearsIn(mended, COIN_DATE, thisYear)[0] ?? null;
}

function spanText({ firstYear, lastYear }: Dated): string {
  if (firstYear !== null && lastYear !== null) return `${firstYear} to ${lastYear}`;
  return firstYear === null ? `${lastYear} or earlier` : `${firstYear} or later`;
}

function looksOld({ likeness: { item } }: Observation, type: ItemType | null, hasOldDate: boolean): boolean {
  if (!item || !type) return false;
  const lead = item(promptFor.oldType(type)) - item(promptFor.newType(type));
  return (
    lead >=
    LOOKS_OLD[type.category === 'modern_clothing' ? 'clothing' : 'other'][
      hasOldDate ? 'withOldDate' : 'alone'
    ]
  );
}

/** Dates an item by its marks and by what it is, and last by its look. */
export function dateItem(
  seen: Observation,
  type: ItemType | null,
  facts: Dated[],
  thisYear: number,
): DateFinding {
  const coinYear = type?.group === 'coins' ? readCoinYear(seen.prints, thisYear) : null;
  if (coinYear)
    return { years: { from: coinYear, to: coinYear }, byLook: false, evidence: [`It is dated ${coinYear}`] };

  const marks: Dated[] = findMarks(MARKS.dating, seen.prints).filter((mark) => appliesTo(mark, type?.group));
  const patterns = [COPYRIGHT, TOUR, ...(type?.group === 'cards' ? [SET_YEAR] : [])];
  const printed = Math.max(...patterns.flatMap((pattern) => yearsIn(seen.prints, pattern, thisYear)));
  if (printed > 0) marks.unshift({ name: 'The printed year', firstYear: printed, lastYear: null });
  if (seen.barcode)
    marks.push({ name: 'A barcode', firstYear: type?.group === 'records' ? 1979 : 1974, lastYear: null });

  // A source that contradicts the surer ones before it is passed over.
  let from: Dated | null = null;
  let to: Dated | null = null;
  for (const source of [...marks, ...facts]) {
    const [first, last] = [source.firstYear ?? 0, source.lastYear ?? Infinity];
    if (first > (to?.lastYear ?? Infinity) || last < (from?.firstYear ?? 0)) continue;
    if (first > (from?.firstYear ?? 0)) from = source;
    if (last < (to?.lastYear ?? Infinity)) to = source;
  }
  const explain = (sources: (Dated | null)[]): string[] =>
    [...new Set(sources)].flatMap((source) => (source ? `${source.name}: ${spanText(source)}` : []));
  // A firm's founding a century before the item's latest year says nothing of the item.
  if (to && from !== to && to.lastYear! - (from?.firstYear ?? 0) > LONGEST_SPAN) from = null;
  const years = { from: from?.firstYear ?? null, to: to?.lastYear ?? null };
  const known = { years, byLook: false, evidence: explain([to, from]) };
  if (describeYears(years, thisYear).isVintage) return known;

  const newest = parseEra('vintage', thisYear)!.to!;
  const hasOldDate = years.from === printed || (type?.group === 'records' && !seen.barcode);
  if (looksOld(seen, type, hasOldDate) && (years.from ?? 0) <= newest) {
    const decade = parseEra(seeTrait(seen.looks, seen.likeness.item, 'decade', type?.group) ?? '', thisYear);
    const guess: Years =
      years.from === printed
        ? { from: printed, to: printed + YEARS_IN_PRINT }
        : decade && decade.to! >= (years.from ?? 0)
          ? decade
          : { from: null, to: newest };
    return {
      years: { from: guess.from, to: Math.min(guess.to!, newest) },
      byLook: true,
      evidence: [
        ...explain(years.from === printed ? [from] : []),
        'It looks vintage, though no mark proves it',
      ],
    };
  }
  // "Since 1889" or "has a care label" is true of nearly everything, and is no era.
  const isTelling = years.to !== null || years.from === printed || (years.from ?? 0) > newest;
  return isTelling ? known : { years: null, byLook: false, evidence: [] };
}
