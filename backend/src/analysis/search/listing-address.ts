import { marketSchema, type Market } from '@thrift/core';

interface Site {
  domain: string;
  origin: string;
  /** The path of one US listing; it captures the listing's id and any title words. */
  listingPath: RegExp;
}

export const SITES: Record<Market, Site> = {
  ebay: {
    domain: 'ebay.com',
    origin: 'https://www.ebay.com',
    listingPath: /^\/itm\/(?:(?<slug>[^/]+)\/)?(?<id>\d+)\/?$/,
  },
  mercari: {
    domain: 'mercari.com',
    origin: 'https://www.mercari.com',
    listingPath: /^\/us\/item\/(?<id>m\d+)\/?$/,
  },
  poshmark: {
    domain: 'poshmark.com',
    origin: 'https://poshmark.com',
    listingPath: /^\/listing\/(?:(?<slug>[^/]*)-)?(?<id>[0-9a-f]{24})\/?$/,
  },
  etsy: {
    domain: 'etsy.com',
    origin: 'https://www.etsy.com',
    listingPath: /^\/listing\/(?<id>\d+)(?:\/(?<slug>[^/]+))?\/?$/,
  },
};

export interface ListingAddress {
  market: Market;
  /** The same for every address of one listing. */
  key: string;
  /** As found, for the shopper's link. */
  url: string;
  /** On the market's own origin and without tracking parameters, for reading the page. */
  pageUrl: string;
  slug: string;
}

const MAX_URL_LENGTH = 1000;

/** Null unless the address is one listing, on https, on a market's US site. */
export function parseListingAddress(address: string, base?: string): ListingAddress | null {
  if (address.length > MAX_URL_LENGTH || !URL.canParse(address, base)) return null;
  const url = new URL(address, base);
  if (url.protocol !== 'https:' || url.username || url.password) return null;

  const market = marketSchema.options.find((name) => SITES[name].domain === url.host.replace(/^www\./, ''));
  const parts = market && SITES[market].listingPath.exec(url.pathname)?.groups;
  if (!market || !parts) return null;
  return {
    market,
    key: `${market}:${parts.id}`,
    url: url.href,
    pageUrl: SITES[market].origin + url.pathname,
    slug: parts.slug ?? '',
  };
}
