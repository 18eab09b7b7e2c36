import type { Market, PriceKind, Usd } from '@thrift/core';

/** One real listing of the same item, with its own price. */
export interface Listing {
  market: Market;
  title: string;
  url: string;
  priceUsd: Usd;
  kind: PriceKind;
}

export interface SearchRequest {
  query: string;
  /** Tried once when `query` matches nothing. */
  broaderQuery: string | null;
  brand: string | null;
}

export interface SearchOutcome {
  status: 'ok' | 'off' | 'failed';
  listings: Listing[];
  /** The listings match only the broader query, so they say less about this very item. */
  widened: boolean;
}

export interface MarketSearch {
  /** Answers within its own time budget; an outage is `failed`, never a rejection. */
  find(request: SearchRequest, signal: AbortSignal): Promise<SearchOutcome>;
}
