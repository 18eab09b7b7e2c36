import * as z from 'zod';
import { PhraseIndex, toKey, toWords } from '../../knowledge/phrase-index.ts';
import { cell } from '../../knowledge/schema.ts';
import { readTable } from '../../knowledge/table.ts';

/** Words that make a listing a different kind of sale. A `harmless` phrase cancels the words inside it. */
const saleWordSchema = z.object({
  name: cell.name,
  kind: z.enum(['lot', 'parts', 'fragment', 'accessory', 'merchandise', 'copy', 'premium', 'harmless']),
  aliases: cell.list,
});

/** A query word with what a title may say in its place, or a list of words that a title may leave out. */
const queryWordSchema = z.object({ name: cell.name, optional: cell.flag, aliases: cell.list });

/** After one of these, an accessory comes with the item (or is missing from it), and is not the item. */
const INCLUSION_WORDS = new Set(['with', 'w', 'includes', 'including', 'incl', 'no', 'without', 'missing']);
const EXTRAS = new Set(['accessory', 'merchandise']);

export type TitleTest = (title: string) => boolean;

/** Decides whether a listing's title is for the item that was searched for. */
export class TitleMatcher {
  private readonly saleWords = new PhraseIndex(readTable('search/not-comparable.csv', saleWordSchema));
  private readonly optionalWords: PhraseIndex<z.infer<typeof queryWordSchema>>;
  private readonly standIns: Map<string, string[]>;

  constructor() {
    const rows = readTable('search/query-words.csv', queryWordSchema);
    this.optionalWords = new PhraseIndex(rows.filter((row) => row.optional));
    this.standIns = new Map(rows.filter((row) => !row.optional).map((row) => [toKey(row.name), row.aliases]));
  }

  /**
   * A title must hold every telling word of the query, and be the same kind of sale: a search for a
   * camera drops straps and lots, and a search for a strap drops cameras that come with one.
   */
  forQuery(query: string, brand: string | null): TitleTest {
    const terms = new PhraseIndex(this.requiredTerms(query, brand));
    const kinds = this.kindsOfSale(query);
    return (title) => {
      const found = new Set(terms.findIn(toWords(title)).map((match) => match.entry));
      return found.size > 0 && found.size === terms.entries.length && this.kindsOfSale(title) === kinds;
    };
  }

  private requiredTerms(query: string, brand: string | null): { name: string; aliases: string[] }[] {
    const keys = query.split(' ').map(toKey).filter(Boolean);
    const brandWords = toWords(brand ?? '').filter((word) => word !== 'the');
    return keys.flatMap((key, index) => {
      // The colour in "Red Wing" is part of a name.
      if (this.optionalWords.get(key) && !brandWords.includes(key)) return [];
      const singular = key.replace(/(?<=[a-z]{3})s$/, '');
      const runTogether = [`${keys[index - 1] ?? ''}${key}`, `${key}${keys[index + 1] ?? ''}`];
      return { name: key, aliases: [singular, ...runTogether, ...(this.standIns.get(key) ?? [])] };
    });
  }

  private kindsOfSale(text: string): string {
    const words = toWords(text.replaceAll('+', ' with '));
    const matches = this.saleWords.findIn(words);
    const harmless = matches.filter((match) => match.entry.kind === 'harmless');
    const inclusion = words.findIndex((word) => INCLUSION_WORDS.has(word));
    const kinds = matches
      .filter(({ start, end }) => !harmless.some((phrase) => phrase.start <= start && end <= phrase.end))
      .filter(({ entry, start }) => !(EXTRAS.has(entry.kind) && inclusion >= 0 && inclusion < start))
      .map((match) => match.entry.kind);
    return [...new Set(kinds)].sort().join();
  }
}
