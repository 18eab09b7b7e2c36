import { fullNameOf } from '../../knowledge/catalog.ts';
import { GROUPS, isKin } from '../../knowledge/groups.ts';
import { promptFor } from '../../knowledge/looks.ts';
import { toKey } from '../../knowledge/phrase-index.ts';
import type { ProductLine } from '../../knowledge/schema.ts';
import type { BrandChoice } from './brand.ts';
import type { TypeRanking } from './item-type.ts';
import type { Sighting } from './name-finder.ts';
import type { Observation } from './observation.ts';
import { rank, shareOf, type Ranked } from './ranking.ts';
import { reads } from './wording.ts';

export interface LineChoice {
  line: ProductLine;
  /** As it was read: a line's aliases include its sister models. */
  name: string;
  /** Known by its look, not read. */
  isGuess: boolean;
  evidence: string;
}

/** A console's name on a cartridge, or a camera line's on a printer, must not decide what the item is. */
const MIN_GROUP_SHARE = 0.08;
/** By look alone, a model must take this share among all models, and beat its plain type by this much. */
const BY_LOOK = { share: 0.7, lead: 3 };

function couldBe({ group }: ProductLine, types: TypeRanking): boolean {
  const leaders = types.slice(0, 30);
  const isUnsure = shareOf(leaders, () => true) < 0.5;
  return isUnsure || shareOf(leaders, (type) => type.group === group) > MIN_GROUP_SHARE;
}

/** Most names ("501", "Align", "Risk") are a line only beside their brand, or as the title on a box. */
function isCredible(
  { entry: line, key, errors, coverage, print }: Sighting<ProductLine>,
  brand: BrandChoice | null,
  types: TypeRanking,
  byLook: Ranked<ProductLine>[],
): boolean {
  const looksIt = shareOf(byLook, (entry) => entry === line) > 0.3;
  if (brand && line.brand === brand.name) {
    // "Nintendo" is the brand read right, not "Nintendogs" read wrong.
    if (errors > 0 && key.replace(toKey(brand.name), '').length <= 2 * errors) return false;
    const fits = couldBe(line, types) || (line.type === null && isKin(types[0]!.entry.group, line.group));
    const isLegible = key.length >= 7 || (errors < 1 && (key.length >= 5 || coverage > 0.3));
    return fits && isLegible && (key.length >= 3 || looksIt);
  }
  const isTitle =
    (GROUPS[line.group].titled || line.group === 'board_games') &&
    types[0]!.entry.group === line.group &&
    errors === 0 &&
    coverage === 1 &&
    print.prominence === 1;
  return couldBe(line, types) && (looksIt || isTitle || (line.standsAlone && errors <= 1 && coverage > 0.4));
}

/** A well-known model, line or title: read on the item, or else unmistakable by its look. `types` is by look alone. */
export function chooseLine(
  seen: Observation,
  types: TypeRanking,
  brand: BrandChoice | null,
  bestTypeScore: number,
): LineChoice | null {
  const { item } = seen.likeness;
  const byLook = item
    ? rank(seen.catalog.lines.entries, (line) => item(promptFor.line(line))).slice(0, 5)
    : [];
  const [read] = rank(
    seen.lines.filter((sighting) => isCredible(sighting, brand, types, byLook)),
    ({ key, errors, print }) => key.length / 4 + 3 * print.prominence - errors,
  );
  if (read) {
    const { entry: line, key, print } = read.entry;
    const name = line.aliases.find((alias) => toKey(alias) === key) ?? line.name;
    return { line, name, isGuess: false, evidence: reads(print, name) };
  }

  const [first] = byLook;
  if (!first || first.share < BY_LOOK.share || first.score < bestTypeScore + BY_LOOK.lead) return null;
  const line = first.entry;
  const isOtherMake = brand && !brand.isGuess && line.brand && line.brand !== brand.name;
  if (isOtherMake || !couldBe(line, types)) return null;
  return { line, name: line.name, isGuess: true, evidence: `It looks like ${fullNameOf(line)}` };
}

/** The console that a game or an accessory says it is for. */
export function readPlatform({ lines }: Observation): ProductLine | null {
  const consoles = lines.filter(
    ({ entry, errors }) => entry.standsAlone && errors < 2 && entry.type?.endsWith('console'),
  );
  return rank(consoles, ({ key }) => key.length)[0]?.entry.entry ?? null;
}
