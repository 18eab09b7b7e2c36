import { marketSchema, toSearchQuery, type Market } from '@thrift/core';
import axios, { type AxiosInstance } from 'axios';
import { withDeadline } from '../deadline.ts';
import type { AnalyzerSettings } from '../types.ts';
import { collectListings } from './collect-listings.ts';
import { SITES } from './listing-address.ts';
import { PageReader } from './page-reader.ts';
import { Searxng } from './searxng.ts';
import { TitleMatcher } from './title-matcher.ts';
import type { Listing, MarketSearch, SearchOutcome, SearchRequest } from './types.ts';
import { withoutOutliers } from './typical.ts';

const BUDGET_MS = 5000;
/** The most for one request: just over the 3 s that SearXNG waits for its engines. */
const STEP_SHARE = 0.7;

export interface SearchOptions {
  budgetMs?: number;
  /** Carries the requests for listing pages. */
  pageTransport?: AxiosInstance;
}

interface Round {
  listings: Listing[];
  /** Why each market that could not be searched was not. */
  failures: string[];
}

class SearxngMarketSearch implements MarketSearch {
  private readonly titles = new TitleMatcher();

  constructor(
    private readonly searxng: Searxng,
    private readonly pages: PageReader | null,
    private readonly budgetMs: number,
  ) {}

  async find(request: SearchRequest, signal: AbortSignal): Promise<SearchOutcome> {
    // Plain lower-case words: SearXNG reads `!`, `:` and `<` as commands, and its engines read OR and NOT.
    const queries = [request.query, request.broaderQuery ?? ''].map((text) =>
      toSearchQuery(text).toLowerCase(),
    );
    const failures: string[] = [];

    const found = await withDeadline(this.budgetMs, signal, async (budget) => {
      for (const query of new Set(queries.filter(Boolean))) {
        const round = await this.searchMarkets(query, request.brand, budget);
        if (round.listings.length > 0) return { listings: round.listings, widened: query !== queries[0] };
        failures.push(...round.failures);
        if (round.failures.length === marketSchema.options.length) break;
      }
      return null;
    });
    if (found) return { status: 'ok', ...found };

    if (failures.length > 0 && !signal.aborted) console.warn(`Marketplace search failed: ${failures[0]}`);
    return { status: failures.length > 0 ? 'failed' : 'ok', listings: [], widened: false };
  }

  private async searchMarkets(query: string, brand: string | null, signal: AbortSignal): Promise<Round> {
    const stepMs = this.budgetMs * STEP_SHARE;
    const matches = this.titles.forQuery(query, brand);
    const failures: string[] = [];

    const searchMarket = async (market: Market): Promise<Listing[]> => {
      const results = await withDeadline(stepMs, signal, (step) =>
        this.searxng.search(`${query} site:${SITES[market].domain}`, step),
      );
      return collectListings(results, market, matches, (address) =>
        withDeadline(stepMs, signal, async (step) => this.pages?.read(address, step) ?? null),
      );
    };

    const listings = await Promise.all(
      marketSchema.options.map((market) =>
        searchMarket(market).catch((error: Error) => {
          failures.push(axios.isCancel(error) ? 'no answer in time' : String(error));
          return [];
        }),
      ),
    );
    return { listings: withoutOutliers(listings.flat()), failures };
  }
}

/** An aborted search stops its requests and answers `failed` at once. */
export function createMarketSearch(
  settings: AnalyzerSettings['search'],
  { budgetMs = BUDGET_MS, pageTransport = axios }: SearchOptions = {},
): MarketSearch {
  if (!settings) return { find: async () => ({ status: 'off', listings: [], widened: false }) };
  const pages = settings.readListingPages ? new PageReader(pageTransport) : null;
  return new SearxngMarketSearch(new Searxng(settings.url), pages, budgetMs);
}
