import type { Category, Condition, Confidence, Usd } from '@thrift/core';
import type { SearchOutcome } from '../search/types.ts';

/** An item in words. Scans, re-prices and the price command are all priced from this alone. */
export interface ItemDescription {
  title: string;
  brand: string | null;
  /** Free text such as "1990s", "1964", "1949–1990", "1997 or earlier" or "Y2K". */
  era: string | null;
  condition: Condition | null;
  category: Category;
}

export interface PriceEvidence {
  search?: SearchOutcome;
  /** The vision model's opinion of the resale price. */
  opinionUsd?: number | null;
  /** The identification is a guess, or its sources disagree: the confidence is low and the range wider. */
  doubtful?: boolean;
}

export interface Estimate {
  lowUsd: Usd;
  medianUsd: Usd;
  highUsd: Usd;
  /** What a thrift shop typically asks for such an item. */
  thriftUsd: Usd;
  confidence: Confidence;
  /** What the price rests on, in a shopper's words. Holds no links. */
  evidence: string[];
  /** What would make the estimate surer. */
  tips: string[];
}
