import { fullNameOf } from '../../knowledge/catalog.ts';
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

/** A console's name on a cartridge, or a camera line's on a printer, must not decide what the item is. */
const MIN_GROUP_SHARE = 0.08;
/** By look alone, a model must take this share among all models, and beat its plain type by this much. */
const BY_LOOK = { share: 0.7, lead: 3 };

/** A well-known model, line or title: read on the item, or else unmistakable by its look. `types` is by look alone. */
export function chooseLine(
  seen: Observation,
  types: TypeRanking,
  brand: BrandChoice | null,
  bestTypeScore: number,
): LineChoice | null {
  const leaders = types.slice(0, 30);
  const isUnsure = shareOf(leaders, () => true) < 0.5;
  const fitsType = (line: ProductLine): boolean =>
    isUnsure || shareOf(leaders, ({ group }) => group === line.group) > MIN_GROUP_SHARE;
  const fitsBrand = (line: ProductLine): boolean =>
    !brand || brand.isGuess || !line.brand || line.brand === brand.name;
  const { item } = seen.likeness;
  const byLook = item
    ? rank(seen.catalog.lines.entries, (line) => item(promptFor.line(line))).slice(0, 5)
    : [];

  const credible = seen.lines.filter(({ entry: line, key, errors, coverage }) => {
    const lookShare = shareOf(byLook, (entry) => entry === line);
    if (brand && line.brand === brand.name) {
      const isKindOf = fitsType(line) || (line.type === null && isKin(leaders[0]!.entry.group, line.group));
      return (
        isKindOf &&
        (key.length >= 3 || lookShare > 0.3) &&
        (errors < 1 || key.length >= 7) &&
        (coverage > 0.3 || key.length >= 5)
      );
    }
    return fitsType(line) && (lookShare > 0.3 || (line.standsAlone && errors <= 1 && coverage > 0.4));
  });
  const read = rank(credible, ({ key, errors, print }) => key.length / 4 + 3 * print.prominence - errors)[0]
    ?.entry;
  if (read) return { line: read.entry, isGuess: false, evidence: reads(read.print, read.entry.name) };

  const [first] = byLook;
  if (!first || first.share < BY_LOOK.share || first.score < bestTypeScore + BY_LOOK.lead) return null;
  if (!fitsType(first.entry) || !fitsBrand(first.entry)) return null;
  return { line: first.entry, isGuess: true, evidence: `It looks like ${fullNameOf(first.entry)}` };
}

/** The console that a game or an accessory says it is for. */
export function readPlatform({ lines }: Observation): ProductLine | null {
  const consoles = lines.filter(
    ({ entry, errors }) => entry.standsAlone && errors < 2 && entry.type?.endsWith('console'),
  );
  return rank(consoles, ({ key }) => key.length)[0]?.entry.entry ?? null;
}
