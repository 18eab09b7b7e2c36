import type { Category } from '@thrift/core';
import type { ItemType } from './schema.ts';

/** Clothing types are all listed as modern: only its era makes a garment vintage. */
export function isInCategory(type: ItemType, category: Category): boolean {
  return type.category === (category === 'vintage_clothing' ? 'modern_clothing' : category);
}

/** `other` means that none was chosen, so the detected category replaces it. Any other choice stands. */
export function categoryOf(chosen: Category, detected: Category, isVintage: boolean): Category {
  if (chosen !== 'other') return chosen;
  return detected === 'modern_clothing' && isVintage ? 'vintage_clothing' : detected;
}
