import type { Catalog } from '../../knowledge/catalog.ts';
import { isInCategory } from '../../knowledge/category.ts';
import { describeYears } from '../../knowledge/era.ts';
import { GROUPS, isKin, plainTypeOf } from '../../knowledge/groups.ts';
import { toKey } from '../../knowledge/phrase-index.ts';
import type { Brand, Group, ProductLine } from '../../knowledge/schema.ts';
import { termSchema, type Basis, type Calibration, type Term } from './calibration.ts';
import { isAccessory } from './pick-type.ts';
import type { RecognizedItem } from './recognize.ts';
import { mean } from './statistics.ts';
import {
  CATEGORIES,
  CONDITIONS,
  OFTEN_FAKED,
  SILVER_COINS,
  type PriceWord,
  type SilverCoin,
} from './tables.ts';

/** The price guide's reading of an item. Prices and effects are natural logarithms, so they add. */
export interface Guide {
  level: number;
  terms: Record<Term, number>;
  /** Wear and faults, which count in full, and against listings too. */
  damage: number;
  basis: Basis;
  thriftUsd: number;
  /** Unseen things that decide the value. */
  hinges: string[];
  mayBeFake: boolean;
  silverCoin: SilverCoin | null;
}

/** A label that the guide does not list still beats no label. */
const UNLISTED_BRAND_FACTOR = 1.15;
/** Up to this premium a brand is a mall brand, whose plentiful supply wears the premium down. */
const MASS_MARKET = Math.log(2);
/** Being new adds little to something that was cheap to begin with. */
const UNBRANDED_NEWNESS = 0.4;
const UNCOUNTED_LOT_FACTOR = 1.5;
const MAX_LOT_FACTOR = 5;
/** Each further piece of a lot adds less than the one before. */
const LOT_POWER = 0.45;
const PACK_POWER = 0.15;
/** The share of a brand's premium that carries over to what it is not known for. */
const CARRY_OVER = { kin: 0.8, unrelated: 0.3, accessory: 0.55, untyped: 0.8 };
const METALS: PriceWord['kind'][] = ['gold', 'silver'];

function logOf(words: PriceWord[]): number {
  return words.reduce((sum, word) => sum + Math.log(word.factor), 0);
}

/** Two premiums on one item overlap: a buyer pays for the greater and a little for the lesser. */
function besides(premium: number, other: number): number {
  if (premium <= 0 || other <= 0) return premium;
  return Math.max(premium - other, 0) + 0.3 * Math.min(premium, other);
}

function brandEffect(brand: Brand, item: RecognizedItem, catalog: Catalog): number {
  const made = [...brand.makes];
  const average = (pairs: [Group, number][]): number => mean(pairs.map(([, factor]) => Math.log(factor)));
  const { group, type } = item;
  if (!group) {
    const likely = made.filter(([each]) => isInCategory(plainTypeOf(each, catalog), item.category));
    const prices = (likely.length > 0 ? likely : made)
      .slice(0, 4)
      .map(([each, factor]) => Math.log(factor * plainTypeOf(each, catalog).medianUsd));
    return CARRY_OVER.untyped * (mean(prices) - Math.log(CATEGORIES[item.category].medianUsd));
  }
  const factor = brand.makes.get(group);
  if (factor === undefined) {
    const kin = made.filter(([each]) => isKin(each, group));
    return kin.length > 0 ? CARRY_OVER.kin * average(kin) : CARRY_OVER.unrelated * average(made);
  }
  if (!type) return Math.log(factor);
  if (isAccessory(type)) return CARRY_OVER.accessory * Math.log(factor);
  // A dear type (a DSLR, a leather jacket) is nearly always branded, so its price holds part of the premium.
  return Math.log(factor) * Math.min(1, (plainTypeOf(group, catalog).medianUsd / type.medianUsd) ** 0.25);
}

function eraEffect(item: RecognizedItem, thisYear: number): number {
  const { years, line, type, brand, group } = item;
  const isVintage = item.isDated
    ? describeYears(years, thisYear).isVintage
    : item.category === 'vintage_clothing';
  // What was made only in the past is priced as old already.
  if (!group || !isVintage || line?.lastYear || type?.lastYear) return 0;
  const latest = years?.from ? (years.to ?? years.from) : 1990;
  const age = latest < 1980 ? 1.25 : latest < 2000 ? 1 : 0.6;
  return Math.log(GROUPS[group].vintageFactor) * age * (brand?.lastYear || line ? 0.5 : 1);
}

function lotEffect({ lot }: RecognizedItem): number {
  if (!lot) return 0;
  if (lot.count === null) return Math.log(UNCOUNTED_LOT_FACTOR);
  return Math.log(Math.min(lot.count ** (lot.isPack ? PACK_POWER : LOT_POWER), MAX_LOT_FACTOR));
}

function newnessEffect({ condition, group, brand, line }: RecognizedItem): number {
  const whenNew = Math.log(CONDITIONS.new.factor);
  const share = Math.max(Math.log(CONDITIONS[condition ?? 'good'].factor), 0) / whenNew;
  const isNamed = brand !== null || line !== null || (group !== null && GROUPS[group].titled);
  return share * (group ? Math.log(GROUPS[group].newFactor) : whenNew) * (isNamed ? 1 : UNBRANDED_NEWNESS);
}

function lineEffect(line: ProductLine, typical: number, group: Group | null, catalog: Catalog): number {
  // A line of jackets keeps its premium, not its price, on a pair of pants.
  const isSameKind = line.group === group || line.type !== null;
  return (
    Math.log(line.medianUsd) - (isSameKind ? typical : Math.log(plainTypeOf(line.group, catalog).medianUsd))
  );
}

function findSilverCoin({ type, years, isDated }: RecognizedItem): SilverCoin | null {
  const { from, to } = years ?? {};
  if (!isDated || !from || !to) return null;
  return (
    SILVER_COINS.find((coin) => coin.type === type?.name && coin.firstYear <= from && to <= coin.lastYear) ??
    null
  );
}

function isOftenFaked({ name, aliases }: Brand): boolean {
  return [name, ...aliases].some((each) => OFTEN_FAKED.has(toKey(each)));
}

function hingesOf({ type, line, group, priceWords, lot }: RecognizedItem): string[] {
  const isSettled = line !== null && group !== null && !GROUPS[group].graded;
  return [
    isSettled ? null : type?.hingesOn,
    ...priceWords.map((word) => word.hingesOn),
    lot && !lot.isPack ? 'what the lot holds' : null,
  ].flatMap((hinge) => hinge ?? []);
}

function basisOf({ type, brand, line, group }: RecognizedItem, isOpen: boolean): Basis {
  if (!group) return 'category';
  if (isOpen) return 'open';
  if (line) return 'line';
  return type && brand?.makes.has(group) ? 'brand' : 'type';
}

export function consultGuide(described: RecognizedItem, catalog: Catalog, thisYear: number): Guide {
  const ofKind = (...kinds: PriceWord['kind'][]): PriceWord[] =>
    described.priceWords.filter((word) => kinds.includes(word.kind));
  const silverCoin = findSilverCoin(described);
  const isCopy = ofKind('copy').length > 0;
  const item = {
    ...described,
    brand: isCopy ? null : described.brand,
    line: isCopy || silverCoin ? null : described.line,
  };
  const { brand, line, subject, group } = item;

  const kind = item.type ?? (group && plainTypeOf(group, catalog));
  const category =
    CATEGORIES[group && item.category === 'vintage_clothing' ? 'modern_clothing' : item.category];
  const typical = Math.log(silverCoin?.medianUsd ?? kind?.medianUsd ?? category.medianUsd);
  // A penny or an LP is what it is, so only other types are drawn toward their category's level.
  const level = group && GROUPS[group].graded ? typical : Math.log(category.medianUsd);

  const unlisted =
    item.unlistedBrand && !(group && GROUPS[group].titled) ? Math.log(UNLISTED_BRAND_FACTOR) : 0;
  // A line's own price has its brand in it.
  const branded = line ? 0 : brand ? brandEffect(brand, item, catalog) : unlisted;
  const lined = line ? lineEffect(line, typical, group, catalog) : 0;
  // A gold-coloured piece marked 925 is plated silver.
  const metal = logOf(
    ofKind('silver').some((word) => word.factor > 1) ? ofKind('silver') : ofKind(...METALS),
  );
  const condition = Math.log(CONDITIONS[item.condition ?? 'good'].factor);
  const fault = logOf(ofKind('fault'));
  const hinges = hingesOf(item);
  const mayBeFake = brand !== null && isOftenFaked(brand) && group !== 'beauty';

  return {
    level: level + besides(metal, branded + lined) + logOf(ofKind('part', 'accessory', 'copy')),
    terms: {
      type: typical - level,
      brand: Math.min(branded, MASS_MARKET),
      prestige: Math.max(branded - MASS_MARKET, 0),
      line: lined,
      subject: subject && !line ? besides(Math.log(subject.factor), branded) : 0,
      words:
        logOf(ofKind('stone', 'material', 'wearer', 'feature', 'edition', 'signature', 'grade', 'size')) +
        (item.lot || line ? 0 : logOf(ofKind('set'))),
      era: eraEffect(item, thisYear),
      lot: lotEffect(item),
      newness: newnessEffect(item),
    },
    damage: Math.min(condition, fault, 0),
    basis: basisOf(item, hinges.length > 0 || mayBeFake),
    thriftUsd: kind?.thriftUsd ?? category.thriftUsd,
    hinges,
    mayBeFake,
    silverCoin,
  };
}

/** The logarithm of the guide's price. */
export function guidePrice({ level, terms, damage }: Guide, weights: Calibration['weights']): number {
  return termSchema.options.reduce((sum, term) => sum + weights[term] * terms[term], level + damage);
}
