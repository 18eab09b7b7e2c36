import { CATEGORY_LABELS, foldText, type SavedScan, type Verdict } from '@thrift/core';

export type VerdictFilter = Verdict | 'all';

/** Apostrophes, hyphens and the like are dropped, so that "levis" finds Levi's and "acdc" finds AC/DC. */
function searchable(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}\s]|ʼ/gu, '');
}

/** The scans with that verdict whose title, brand or category hold every word typed, in any order. */
export function filterScans(scans: SavedScan[], query: string, verdict: VerdictFilter): SavedScan[] {
  const words = query.split(/[\s/-]+/).flatMap((word) => searchable(word).split(/\s+/));
  return scans.filter((scan) => {
    if (verdict !== 'all' && scan.verdict !== verdict) return false;
    const text = searchable([scan.title, scan.brand, CATEGORY_LABELS[scan.category]].join(' '));
    return words.every((word) => text.includes(word));
  });
}
