import axios from 'axios';
import { LRUCache } from 'lru-cache';
import { parse } from 'node-html-parser';
import * as z from 'zod';

const MAX_ANSWER_BYTES = 2_000_000;
const MAX_RESULTS = 30;
const MAX_TEXT_LENGTH = 1000;
const KEPT_MS = 6 * 60 * 60 * 1000;
/** Short, because old searx reports a suspended engine as no results. */
const EMPTY_KEPT_MS = 5 * 60 * 1000;

const plainText = z
  .string()
  .catch('')
  .transform((html) => parse(html.slice(0, MAX_TEXT_LENGTH)).text.replace(/\s+/g, ' ').trim());

export const searchResultSchema = z.object({
  url: z.string(),
  title: plainText,
  content: plainText,
  /** Only shopping engines fill this. */
  price: plainText,
});
export type SearchResult = z.infer<typeof searchResultSchema>;

const answerSchema = z.object({
  results: z.array(z.unknown()),
  unresponsive_engines: z.array(z.unknown()).default([]),
});

/** The operator's SearXNG. */
export class Searxng {
  private readonly cache = new LRUCache<string, SearchResult[]>({ max: 2000, ttl: KEPT_MS });

  constructor(private readonly baseUrl: string) {}

  /** Rejects on any failure, so that a failure is never cached. */
  async search(query: string, signal: AbortSignal): Promise<SearchResult[]> {
    const cached = this.cache.get(query);
    if (cached) return cached;

    const { data } = await axios.get<unknown>('search', {
      baseURL: this.baseUrl,
      params: { q: query, format: 'json', language: 'en-US' },
      maxContentLength: MAX_ANSWER_BYTES,
      maxRedirects: 0,
      proxy: false,
      signal,
    });
    const answer = answerSchema.safeParse(data).data;
    if (!answer) throw new Error("the answer is not SearXNG's JSON");
    // SearXNG answers 200 even when every engine behind it failed.
    if (answer.results.length === 0 && answer.unresponsive_engines.length > 0) {
      throw new Error('its engines did not respond');
    }

    const results = answer.results
      .slice(0, MAX_RESULTS)
      .flatMap((result) => searchResultSchema.safeParse(result).data ?? []);
    this.cache.set(query, results, { ttl: results.length > 0 ? KEPT_MS : EMPTY_KEPT_MS });
    return results;
  }
}
