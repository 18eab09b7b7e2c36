import type { Appraisal } from '@thrift/core';

/** What the item is: the part of an answer that precedes pricing. */
export interface Identification extends Pick<
  Appraisal,
  | 'title'
  | 'brand'
  | 'era'
  | 'isVintage'
  | 'vintageLabel'
  | 'condition'
  | 'conditionAssumed'
  | 'category'
  | 'barcode'
  | 'modelNumber'
  | 'searchQuery'
  | 'broaderQuery'
  | 'evidence'
  | 'tips'
> {
  /** A guess, or sources that disagree: the estimate must be shown as low confidence. */
  doubtful: boolean;
}
