import type { Market } from '@thrift/core';
import { parseListingAddress, type ListingAddress } from './listing-address.ts';
import type { PageOffer } from './page-offer.ts';
import { readResultOffer, type Offer } from './result-offer.ts';
import type { SearchResult } from './searxng.ts';
import type { TitleTest } from './title-matcher.ts';
import type { Listing } from './types.ts';

const MAX_PAGES_PER_MARKET = 3;

interface Candidate {
  address: ListingAddress;
  title: string;
  offer: Offer | null;
}

function candidatesAmong(results: SearchResult[], market: Market, matches: TitleTest): Candidate[] {
  const byListing = new Map<string, Candidate>();
  for (const result of results) {
    // Some engines ignore `site:`, so the address alone says where a result is from.
    const address = parseListingAddress(result.url);
    if (address?.market !== market || byListing.get(address.key)?.offer) continue;
    // A title that the engine cut short often stands whole in the address.
    const title = /\.\.\.|…/.test(result.title) ? `${address.slug} ${result.title}` : result.title;
    if (matches(title))
      byListing.set(address.key, { address, title: result.title, offer: readResultOffer(result) });
  }
  return [...byListing.values()];
}

function toListing({ address: { market, url }, title, offer }: Candidate): Listing | [] {
  if (!offer) return [];
  // Etsy never shows what an item sold for.
  const kind = market === 'etsy' && offer.kind === 'sold' ? 'unknown' : offer.kind;
  return { market, title, url, priceUsd: offer.priceUsd, kind };
}

/** One market's matching listings, priced from their results or else from their own pages. */
export async function collectListings(
  results: SearchResult[],
  market: Market,
  matches: TitleTest,
  readPage: (address: ListingAddress) => Promise<PageOffer | null>,
): Promise<Listing[]> {
  const candidates = candidatesAmong(results, market, matches);
  const unpriced = candidates.filter((candidate) => !candidate.offer).slice(0, MAX_PAGES_PER_MARKET);
  const read = await Promise.all(
    unpriced.map(async (candidate): Promise<Candidate> => {
      const offer = await readPage(candidate.address);
      const title = offer?.title ?? candidate.title;
      return matches(title) ? { ...candidate, title, offer } : candidate;
    }),
  );
  return [...candidates, ...read].flatMap(toListing);
}
