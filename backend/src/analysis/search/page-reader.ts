import type { Market } from '@thrift/core';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { LRUCache } from 'lru-cache';
import robotsParser from 'robots-parser';
import { parseListingAddress, SITES, type ListingAddress } from './listing-address.ts';
import { readPageOffer, type PageOffer } from './page-offer.ts';

export const USER_AGENT = 'ThriftItemPriceScanner/1.0 (reads a listing price for one shopper)';

const MAX_PAGE_BYTES = 2_000_000;
const MAX_REDIRECTS = 2;
const HOUR_MS = 60 * 60 * 1000;
const REFUSALS = [401, 403, 429, 503];
const NO_SUCH_FILE = [404, 410];

type Robots = ReturnType<typeof robotsParser>;

/** Reads listing pages as a guest: it says who it is, obeys robots.txt, and stays away once refused. */
export class PageReader {
  private readonly offers = new LRUCache<string, { offer: PageOffer | null }>({
    max: 5000,
    ttl: 6 * HOUR_MS,
  });
  private readonly resting = new LRUCache<Market, true>({ max: 4, ttl: HOUR_MS });
  private readonly robots = new LRUCache<Market, Robots, AbortSignal>({
    max: 4,
    ttl: 24 * HOUR_MS,
    fetchMethod: (market, _stale, { context }) => this.fetchRobots(market, context),
  });

  constructor(private readonly http: AxiosInstance) {}

  /** Null where the page is refused, unreachable, too large or without a plain price. */
  async read(address: ListingAddress, signal: AbortSignal): Promise<PageOffer | null> {
    const cached = this.offers.get(address.key);
    if (cached) return cached.offer;

    const html = await this.fetchPage(address, signal).catch(() => null);
    if (html === null) return null;
    const offer = readPageOffer(html, address);
    this.offers.set(address.key, { offer });
    return offer;
  }

  private async fetchPage(listing: ListingAddress, signal: AbortSignal): Promise<string | null> {
    let address: ListingAddress | null = listing;
    // An ended listing may redirect to a different one, whose price is not this one's.
    for (let hop = 0; hop <= MAX_REDIRECTS && address?.key === listing.key; hop++) {
      if (!(await this.takeTurn(address, signal))) return null;
      const { status, headers, data } = await this.get(address.market, address.pageUrl, signal);
      if (status === 200) return data;
      if (status < 300 || status >= 400) return null;
      address = parseListingAddress(String(headers.location), address.pageUrl);
    }
    return null;
  }

  private async takeTurn({ market, pageUrl }: ListingAddress, signal: AbortSignal): Promise<boolean> {
    if (this.resting.has(market)) return false;
    const robots = await this.robots.fetch(market, { context: signal });
    if (!robots?.isAllowed(pageUrl, USER_AGENT) || this.resting.has(market)) return false;

    const delaySeconds = robots.getCrawlDelay(USER_AGENT) ?? 0;
    if (delaySeconds > 0) this.resting.set(market, true, { ttl: Math.ceil(delaySeconds * 1000) });
    return true;
  }

  /** Rules that cannot be read permit nothing. */
  private async fetchRobots(market: Market, signal: AbortSignal): Promise<Robots | undefined> {
    const url = `${SITES[market].origin}/robots.txt`;
    const { status, data } = await this.get(market, url, signal);
    if (status === 200) return robotsParser(url, data);
    return NO_SUCH_FILE.includes(status) ? robotsParser(url, '') : undefined;
  }

  private async get(market: Market, url: string, signal: AbortSignal): Promise<AxiosResponse<string>> {
    const response = await this.http.get<string>(url, {
      headers: { 'User-Agent': USER_AGENT, Accept: 'text/html, text/plain', 'Accept-Language': 'en-US' },
      responseType: 'text',
      maxContentLength: MAX_PAGE_BYTES,
      maxRedirects: 0,
      validateStatus: null,
      signal,
    });
    if (REFUSALS.includes(response.status)) this.resting.set(market, true);
    return response;
  }
}
