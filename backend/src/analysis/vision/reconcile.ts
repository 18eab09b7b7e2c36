import { CONDITION_LABELS, toSearchQuery, type Condition } from '@thrift/core';
import type { Catalog } from '../../knowledge/catalog.ts';
import { describeYears, type Years } from '../../knowledge/era.ts';
import { toKey, toWords } from '../../knowledge/phrase-index.ts';
import type { Identification } from '../identify/types.ts';
import { plainWords } from './answer.ts';
import { checkBrand, checkEra, checkType, holds, typeIn } from './cross-check.ts';
import type { VisionOpinion } from './types.ts';

const MAX_QUERY_WORDS = 6;
const MAX_TITLE_WORDS = 10;
const MIN_WORD_LENGTH = 3;

export interface Reconciled {
  identification: Identification;
  /** The model's price, only where it is the price of the item as identified. */
  opinionUsd: number | null;
}

interface Additions {
  brand: string | null;
  /** Words of the model's title that were also read on the item. */
  words: string[];
  type: string | null;
}

function noted(item: Identification, sentence: string): Identification {
  return { ...item, evidence: [...item.evidence, sentence] };
}

function withoutPrice(item: Identification, sentence: string): Reconciled {
  return { identification: noted(item, sentence), opinionUsd: null };
}

/** Brand first and item type last, as listings are titled. Added words fill only what room is left. */
function reword(text: string, added: Additions, maxWords: number, catalog: Catalog): string {
  const typeWords = typeIn(text, catalog)?.words ?? [];
  const tokens = text.split(' ');
  const typeTokens = tokens.filter((token) => typeWords.includes(toWords(token)[0] ?? ''));
  const head = [...(added.brand?.split(' ') ?? []), ...tokens.filter((token) => !typeTokens.includes(token))];
  const tail = added.type?.split(' ').filter((word) => !holds(head.join(' '), word)) ?? typeTokens;
  const kept = [...head, ...tail];
  const extra = added.words
    .filter((word) => !kept.some((token) => toKey(token) === toKey(word)))
    .slice(0, Math.max(0, maxWords - kept.length));
  return added.brand || added.type || extra.length > 0 ? [...head, ...extra, ...tail].join(' ') : text;
}

function withWording(item: Identification, added: Additions, catalog: Catalog): Identification {
  const title = reword(item.title, added, MAX_TITLE_WORDS, catalog);
  const searchQuery = toSearchQuery(reword(item.searchQuery, added, MAX_QUERY_WORDS, catalog));
  const broaderQuery =
    item.broaderQuery && toSearchQuery(reword(item.broaderQuery, { ...added, words: [] }, 0, catalog));
  return {
    ...item,
    brand: added.brand ?? item.brand,
    title: title.charAt(0).toUpperCase() + title.slice(1),
    searchQuery,
    broaderQuery,
  };
}

function withYears(item: Identification, years: Years, thisYear: number, catalog: Catalog): Identification {
  const founded = catalog.brands.get(item.brand ?? '')?.firstYear ?? 0;
  if ((years.to ?? thisYear) < founded) return item;
  const dating = describeYears(years, thisYear);
  return noted({ ...item, ...dating }, `The vision model dates it to ${dating.era} by its look.`);
}

function withCondition(item: Identification, condition: Condition | null): Identification {
  // "New" takes tags or a seal, which the built-in reading did not find, and small models say it of anything.
  if (!item.conditionAssumed || !condition || condition === 'new' || condition === item.condition)
    return item;
  const sentence = `The vision model rates its condition ${CONDITION_LABELS[condition].toLowerCase()}.`;
  return noted({ ...item, condition, conditionAssumed: false }, sentence);
}

/** Lets the model's opinion sharpen the built-in identification, and never overrule what was read. */
export function reconcile(
  builtIn: Identification,
  opinion: VisionOpinion | null,
  readText: string[],
  catalog: Catalog,
  thisYear: number = new Date().getUTCFullYear(),
): Reconciled {
  const doubted = { ...builtIn, doubtful: true };
  if (!opinion)
    return withoutPrice(doubted, 'The vision model gave no answer, so this has no second opinion.');

  const read = readText.join(' ');
  const claimedBrand = plainWords(opinion.brand);
  const type = checkType(builtIn, plainWords(opinion.itemType), read, catalog);
  const brand = checkBrand(builtIn, claimedBrand, read, catalog);
  const era = checkEra(builtIn, opinion.era ?? '', read, thisYear);

  const [conflict] =
    Object.entries({ 'kind of item': type, brand, age: era }).find(
      ([, check]) => check.result === 'conflicts',
    ) ?? [];
  if (conflict) return withoutPrice(doubted, `The vision model disagrees about the ${conflict}.`);
  if (type.result === 'unsupported')
    return withoutPrice(builtIn, 'The vision model could not confirm what it is.');

  const titleWords = [...new Set(plainWords(opinion.title).split(' '))];
  const added: Additions = {
    brand: brand.result === 'adds' ? brand.value : null,
    words: titleWords.filter((word) => toKey(word).length >= MIN_WORD_LENGTH && holds(read, word)),
    type: type.result === 'adds' ? type.value.name : null,
  };
  let item = withCondition(withWording(builtIn, added, catalog), opinion.condition);
  if (type.result === 'adds' && item.category === 'other') item = { ...item, category: type.value.category };
  if (era.result === 'adds') item = withYears(item, era.value, thisYear, catalog);

  // Its price is for the brand it believes in, whether it gave that as the brand or only in its title.
  const unreadInTitle = catalog.brands
    .findIn(toWords(titleWords.join(' ')))
    .find(({ entry }) => !entry.ordinary && !holds(`${item.brand} ${item.title} ${read}`, entry.name));
  if (brand.result === 'unsupported' || unreadInTitle) {
    const name =
      brand.result === 'unsupported' ? catalog.brands.get(claimedBrand)?.name : unreadInTitle?.entry.name;
    const sentence = `The vision model suggests ${name ?? 'a brand'}, but nothing read in the photos confirms it.`;
    return withoutPrice(item, sentence);
  }
  const sentence = added.type
    ? `The vision model sees it as: ${added.type}.`
    : 'The vision model broadly agrees on what it is.';
  return { identification: noted(item, sentence), opinionUsd: opinion.resaleUsd };
}
