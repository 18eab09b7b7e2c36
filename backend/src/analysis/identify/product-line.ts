import { promptFor } from '../../knowledge/looks.ts';
import type { ProductLine } from '../../knowledge/schema.ts';
import { isKin } from '../estimate/pick-names.ts';
import type { BrandChoice } from './brand.ts';
import type { TypeRanking } from './item-type.ts';
import type { Observation } from './observation.ts';
import { rank, shareOf } from './ranking.ts';
import { reads } from './wording.ts';

export interface LineChoice {
  line: ProductLine;
  /** Known by its look, not read. */
  isGuess: boolean;
  evidence: string;
}

/** By look alone, a model must take this share among all models, and beat its plain type by this much. */
const BY_LOOK = { share: Number(process.env.LS ?? 0.7), lead: Number(process.env.LL ?? 3) };

/** A well-known model, line or title: read on the item, or else unmistakable by its look. */
export function chooseLine(
  seen: Observation,
  types: TypeRanking,
  brand: BrandChoice | null,
  bestTypeScore: number,
): LineChoice | null {
  const leaders = types.slice(0, 30);
  const isUnsure = shareOf(leaders, () => true) < 0.5;
  const fitsType = (line: ProductLine): boolean => isUnsure || shareOf(leaders, ({ group }) => group === line.group) > 0.1;
  const fitsBrand = (line: ProductLine): boolean => !brand || brand.isGuess || !line.brand || line.brand === brand.name;
  const { item } = seen.likeness;
  const byLook = item ? rank(seen.catalog.lines.entries, (line) => item(promptFor.line(line))).slice(0, 5) : [];
  if (process.env.DBG) console.log('   lines', seen.lines.map((s) => s.entry.name).slice(0, 5).join(), ' look', byLook.slice(0,2).map((r) => `${r.entry.brand} ${r.entry.name}:${(r.score - bestTypeScore).toFixed(1)}/${r.share.toFixed(2)}`).join());

  const credible = seen.lines.filter(({ entry: line, key, errors, coverage }) => {
    const lookShare = shareOf(byLook, (entry) => entry === line);
    if (brand && line.brand === brand.name) {
      const isKindOf = isUnsure || leaders.slice(0, 3).some(({ entry }) => isKin(entry.group, line.group));
      return isKindOf && (key.length >= 3 || lookShare > 0.3) && (errors < 1 || key.length >= 7) && (coverage > 0.3 || key.length >= 5);
    }
    return fitsType(line) && (lookShare > 0.3 || (line.standsAlone && errors <= 1 && coverage > 0.4));
  });
  const read = rank(credible, ({ key, errors, print }) => key.length / 4 + 3 * print.prominence - errors)[0]?.entry;
  if (read) return { line: read.entry, isGuess: false, evidence: reads(read.print, read.entry.name) };

  const [first] = byLook;
  if (!first || first.share < BY_LOOK.share || first.score < bestTypeScore + BY_LOOK.lead) return null;
  if (!fitsType(first.entry) || !fitsBrand(first.entry)) return null;
  const name = [first.entry.brand, first.entry.name].filter(Boolean).join(' ');
  return { line: first.entry, isGuess: true, evidence: `It looks like ${name}` };
}
