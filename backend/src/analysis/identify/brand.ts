import { GROUPS, isKin } from '../../knowledge/groups.ts';
import { promptFor } from '../../knowledge/looks.ts';
import { toKey, toWords } from '../../knowledge/phrase-index.ts';
import type { Brand } from '../../knowledge/schema.ts';
import { isEnglishWord } from '../../knowledge/english.ts';
import type { TypeRanking } from './item-type.ts';
import { misreadLetters, type Sighting } from './name-finder.ts';
import type { Observation } from './observation.ts';
import { rank, shareOf, type Ranked } from './ranking.ts';
import { reads } from './wording.ts';

export interface BrandChoice {
  name: string;
  /** Null for a name that the catalog does not list. */
  known: Brand | null;
  /** Not plainly read: known by its look, or not in the catalog. */
  isGuess: boolean;
  evidence: string;
}

type BrandSighting = Sighting<Brand> & { isLoose?: boolean };

const ACCEPT_AT = 3.5;
const LOOK_CANDIDATES = 8;
/** A logo or design alone must take this share among all brands, and match this well. */
const BY_LOOK = { share: 0.85, logoShare: 0.6, score: -6 };

/** 1 where the brand makes this kind of item, 0.5 where it makes a related kind, 0 where it could not be its maker. */
function fitOf(brand: Brand, types: TypeRanking): number {
  const leaders = types.slice(0, 30);
  const makes = shareOf(leaders, ({ group }) => brand.makes.has(group));
  const kin = shareOf(leaders, ({ group }) => [...brand.makes.keys()].some((made) => isKin(made, group)));
  // With no idea of the type, every brand fits by half.
  const unknown = 1 - shareOf(leaders, () => true);
  return (Math.min(1, 3 * makes) + Math.min(1, 3 * kin) + unknown) / 2;
}

function weigh(
  { entry, key, errors, print, coverage }: Sighting<Brand>,
  fit: number,
  lookShare: number,
): number {
  const isEverydayWord =
    isEnglishWord(key) || key.length <= 3 || (entry.ordinary && key === toKey(entry.name));
  return (
    0.35 * Math.min(key.length, 10) +
    // A label or publisher is never the largest name on a sleeve.
    1.5 *
      Math.max(print.prominence, [...entry.makes.keys()].every((group) => GROUPS[group].titled) ? 0.7 : 0) +
    1.5 * coverage +
    (print.slot === 'tag' ? 1 : 0) +
    4 * (Math.min(1, fit) - 0.6) +
    3 * Math.sqrt(lookShare) -
    (10 * errors) / key.length -
    (errors >= 1 ? (key.length < 6 && lookShare < 0.05 && print.slot !== 'tag' ? 2.5 : 1) : 0) -
    (isEverydayWord ? 1.5 + 1.5 * (1 - coverage) : 0) -
    (key.length <= 2 ? 1 : 0) -
    (print.peripheral && print.slot === 'item' ? 0.7 : 0) -
    4 * (1 - print.confidence)
  );
}

/** "Polo Ralph Lauren" beats the "Ralph Lauren" in it, but a half-read "Carhartt WIP" loses to a plain "Carhartt". */
function isOutdone(sighting: Sighting<Brand>, all: Sighting<Brand>[]): boolean {
  return all.some(
    ({ key, errors }) =>
      errors < 1 &&
      key !== sighting.key &&
      (key.includes(sighting.key) || (sighting.errors >= 1 && sighting.key.includes(key))),
  );
}

/** Stylised lettering comes out of OCR half right, so the image model's favourites may be matched that loosely. */
function halfRead({ runs, brands }: Observation, favourites: Ranked<Brand>[]): BrandSighting[] {
  return favourites.flatMap(({ entry, share }) => {
    if (brands.some((sighting) => sighting.entry === entry)) return [];
    const key = toKey(entry.name);
    const [firstWord = ''] = toWords(entry.name);
    const run = runs.find(
      ({ text, isPlain, coverage }) =>
        (share > 0.3 && text === firstWord && text.length >= 5 && coverage === 1) ||
        (share > (key.length >= 8 ? 0.01 : 0.1) &&
          coverage > 0.8 &&
          !isPlain &&
          text.length >= 3 &&
          misreadLetters(text, key) <= 0.4 * key.length),
    );
    return run ? { entry, key, errors: 1, isLoose: true, print: run.print, coverage: run.coverage } : [];
  });
}

/** A logo or design alone. "Polo Ralph Lauren" and "Ralph Lauren" are one guess, not rivals. */
function recogniseByLook(ranking: Ranked<Brand>[], types: TypeRanking): BrandChoice | null {
  const { entry: brand, score } = ranking[0]!;
  const share = shareOf(ranking, ({ name }) => name.includes(brand.name) || brand.name.includes(name));
  if (share < (brand.logo ? BY_LOOK.logoShare : BY_LOOK.share) || score < BY_LOOK.score) return null;
  if (fitOf(brand, types) < 0.9) return null;
  return {
    name: brand.name,
    known: brand,
    isGuess: true,
    evidence: `The logo or design looks like ${brand.name}`,
  };
}

/** The brand that the photos show, if any. */
export function chooseBrand(seen: Observation, types: TypeRanking): BrandChoice | null {
  const byLook = Object.values(seen.likeness).map((likeness) =>
    rank(seen.catalog.brands.entries, (brand) => likeness(promptFor.brand(brand))).slice(0, LOOK_CANDIDATES),
  );
  const lookShare = (brand: Brand): number =>
    Math.max(0, ...byLook.map((ranking) => shareOf(ranking, (entry) => entry === brand)));

  const accepted = rank<BrandSighting>([...seen.brands, ...halfRead(seen, byLook.flat())], (sighting) =>
    weigh(sighting, fitOf(sighting.entry, types), lookShare(sighting.entry)),
  );
  const sightings = accepted.filter(({ score }) => score >= ACCEPT_AT).map(({ entry }) => entry);
  const read = sightings.find((sighting) => !isOutdone(sighting, sightings));
  const recognised = byLook.map((ranking) => recogniseByLook(ranking, types)).find(Boolean) ?? null;
  // An unmistakable logo beats a misreading that the photo's look does nothing to support.
  if (!read || (recognised && read.errors >= 1 && lookShare(read.entry) < 0.01)) return recognised;

  const { entry, print, isLoose = false } = read;
  const evidence = isLoose ? `The lettering looks like “${entry.name}”` : reads(print, entry.name);
  return { name: entry.name, known: entry, isGuess: isLoose, evidence };
}
