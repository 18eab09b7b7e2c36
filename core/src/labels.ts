import type { Category, Condition, Confidence, Market, PriceKind, Verdict } from './item.ts';

export const CATEGORY_LABELS: Record<Category, string> = {
  vintage_clothing: 'Vintage clothing',
  modern_clothing: 'Modern clothing',
  vinyl_records: 'Vinyl and records',
  collectibles: 'Collectibles',
  electronics: 'Electronics',
  toys_games: 'Toys and games',
  coins_jewelry: 'Coins and jewelry',
  other: 'Other',
};

export const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  like_new: 'Like new',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
};

export const CONFIDENCE_LABELS: Record<Confidence, string> = { low: 'Low', medium: 'Medium', high: 'High' };

export const VERDICT_LABELS: Record<Verdict, string> = { buy: 'Buy', borderline: 'Borderline', skip: 'Skip' };

export const MARKET_LABELS: Record<Market, string> = {
  ebay: 'eBay',
  mercari: 'Mercari',
  poshmark: 'Poshmark',
  etsy: 'Etsy',
};

export const PRICE_KIND_LABELS: Record<PriceKind, string> = {
  sold: 'Sold',
  listed: 'Listed',
  unknown: 'Unknown',
};
