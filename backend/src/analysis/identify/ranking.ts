export interface Ranked<Entry> {
  entry: Entry;
  /** In log-odds. */
  score: number;
  /** Its share of the probability among the entries ranked. */
  share: number;
}

/** Best first. */
export function rank<Entry>(entries: Entry[], scoreOf: (entry: Entry) => number): Ranked<Entry>[] {
  const scored = entries.map((entry) => ({ entry, score: scoreOf(entry), share: 0 }));
  scored.sort((a, b) => b.score - a.score);
  for (const ranked of scored) ranked.share = Math.exp(ranked.score - scored[0]!.score);
  const total = scored.reduce((sum, { share }) => sum + share, 0);
  for (const ranked of scored) ranked.share /= total;
  return scored;
}

export function shareOf<Entry>(ranking: Ranked<Entry>[], counts: (entry: Entry) => boolean): number {
  return ranking.reduce((sum, { entry, share }) => sum + (counts(entry) ? share : 0), 0);
}
