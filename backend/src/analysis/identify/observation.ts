import type { Category, PhotoSlot } from '@thrift/core';
import type { Catalog } from '../../knowledge/catalog.ts';
import { loadLooks, type Look } from '../../knowledge/looks.ts';
import type { Brand, ProductLine, Subject } from '../../knowledge/schema.ts';
import { Labels, type Likeness } from '../read/image-model/labels.ts';
import type { Reading } from '../read/types.ts';
import { NameFinder, toRuns, type Run, type Sighting } from './name-finder.ts';
import { toPrints, type Print } from './prints.ts';

/** A scan's reading set against the catalog: the common input of every identification step. */
export interface Observation {
  catalog: Catalog;
  looks: Look[];
  chosenCategory: Category;
  barcode: string | null;
  /** What the item itself says. */
  prints: Print[];
  /** What a shop has stuck on it. */
  stickers: Print[];
  runs: Run[];
  brands: Sighting<Brand>[];
  lines: Sighting<ProductLine>[];
  subjects: Sighting<Subject>[];
  /** Of the item photo. */
  sharpness: number;
  /** Empty when there is no image model. */
  likeness: Partial<Record<PhotoSlot, Likeness>>;
}

export function createObserver(
  catalog: Catalog,
): (reading: Reading, chosenCategory: Category) => Observation {
  const looks = loadLooks();
  const labels = new Labels();
  const brands = new NameFinder(catalog.brands);
  const lines = new NameFinder(catalog.lines);
  const subjects = new NameFinder(catalog.subjects);

  return ({ photos, barcode }, chosenCategory) => {
    const all = photos.flatMap(toPrints);
    const prints = all.filter(({ onSticker }) => !onSticker);
    const runs = toRuns(prints);
    return {
      catalog,
      looks,
      chosenCategory,
      barcode,
      prints,
      stickers: all.filter(({ onSticker }) => onSticker),
      runs,
      sharpness: photos[0]!.sharpness,
      brands: brands.find(runs),
      lines: lines.find(runs),
      subjects: subjects.find(runs),
      likeness: Object.fromEntries(
        photos.flatMap(({ slot, labelScores }) =>
          labelScores ? [[slot, labels.likenessFrom(labelScores)]] : [],
        ),
      ),
    };
  };
}
