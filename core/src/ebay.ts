/** Every word must match a listing's title, and a title holds 80 characters. */
const MAX_QUERY_LENGTH = 80;

const SEARCH_PAGE = 'https://www.ebay.com/sch/i.html';

/**
 * Turns any text into plain search words. eBay reads quotes, commas, brackets, `*` and a leading
 * `-`, `+`, `@` or `#` as operators; marks inside a word (Levi's, AC/DC, M&M's, 1:18) are part of it.
 */
export function toSearchQuery(text: string): string {
  const words = text
    .replace(/[™®©℠]/g, ' ')
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/[¼-¾⅐-⅞]/g, ' $& ') // Or size 7½ would become 71/2.
    .normalize('NFKC')
    .replace(/[‐‑]/g, '-')
    .replace(/⁄/g, '/')
    .replace(/[\u00AD\u200B-\u200D\u2060\uFEFF]/g, '')
    .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:(?:['&/.-]|(?<=\d):(?=\d))[\p{L}\p{N}][\p{L}\p{N}\p{M}]*)*/gu);

  let query = '';
  for (const word of words ?? []) {
    const longer = query ? `${query} ${word}` : word;
    if (longer.length > MAX_QUERY_LENGTH) {
      return (
        query ||
        toSearchQuery(
          Array.from(word)
            .slice(0, MAX_QUERY_LENGTH / 2)
            .join(''),
        )
      );
    }
    query = longer;
  }
  return query;
}

export function ebayCurrentUrl(query: string): string {
  return `${SEARCH_PAGE}?_nkw=${encodeURIComponent(toSearchQuery(query))}`;
}

export function ebaySoldUrl(query: string): string {
  return `${ebayCurrentUrl(query)}&LH_Sold=1&LH_Complete=1`;
}
