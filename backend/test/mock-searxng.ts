import express, { type Response } from 'express';
import { serveOnLoopback, type LoopbackServer } from './loopback.ts';

export interface MockResult {
  url: string | null;
  title: string;
  content: string;
  price?: string;
}

/** Returns the results for the words on one site, or answers through `response` itself and returns nothing. */
export type SearchResponder = (words: string, site: string, response: Response) => MockResult[] | void;

export interface MockSearxng extends LoopbackServer {
  /** Every query received, `site:` included. */
  queries: string[];
  respond: SearchResponder;
}

/** The rows these give: eBay 42.00 sold, Mercari 38.00, Poshmark 45.00 and Etsy 52.00 listed. */
export function plausibleResults(words: string, site: string): MockResult[] {
  const listings: Record<string, [path: string, content: string][]> = {
    'ebay.com': [
      ['www.ebay.com/itm/110000000001', 'This listing sold on Sat, Mar 7. Price: US $42.00'],
      ['www.ebay.com/itm/110000000002', 'Pre-owned · US $48.00 · Free shipping'],
      ['www.ebay.com/itm/110000000003', 'Price: US $36.00 + $8.50 shipping'],
    ],
    'mercari.com': [['www.mercari.com/us/item/m20000000001/', 'Good condition. Price: $38.00']],
    'poshmark.com': [['poshmark.com/listing/item-0123456789abcdef01234567', 'Price: $45. Gently used.']],
    'etsy.com': [['www.etsy.com/listing/400000001/item', 'Price: $52.00. Ships from Ohio.']],
  };
  return (listings[site] ?? []).map(([path, content]) => ({ url: `https://${path}`, title: words, content }));
}

/** A SearXNG stand-in. Its links look real, so run the backend with `LISTING_PAGES=off` beside it. */
export async function startMockSearxng(respond: SearchResponder = plausibleResults): Promise<MockSearxng> {
  const app = express();
  const mock: MockSearxng = { ...(await serveOnLoopback(app)), queries: [], respond };
  app.get('/search', (request, response) => {
    const query = String(request.query.q);
    mock.queries.push(query);
    const site = /site:(\S+)/.exec(query)?.[1] ?? '';
    const results = mock.respond(query.replace(/site:\S+/, '').trim(), site, response);
    if (results) response.json({ query, results, unresponsive_engines: [] });
  });
  return mock;
}
