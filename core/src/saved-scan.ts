import * as z from 'zod';
import { appraisalSchema, type Appraisal } from './analysis.ts';
import { toSearchQuery } from './ebay.ts';
import { PHOTO_SLOTS, verdictSchema } from './item.ts';
import { usdSchema } from './money.ts';
import { DEFAULT_SHIPPING_USD } from './profit.ts';
import { ANSWER_KEPT_MS, type Correction } from './requests.ts';
import { foldText } from './text.ts';
import { capVerdict, verdictFor } from './verdict.ts';

export const HISTORY_LIMIT = 50;

export const savedScanSchema = appraisalSchema.safeExtend({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  /** Names inside the app's photo folder, the item first. The folder itself moves when iOS updates an app. */
  photoUris: z.array(z.string().min(1)).min(1).max(PHOTO_SLOTS.length),
  paidUsd: usdSchema.nullable(),
  shippingUsd: usdSchema,
  verdict: verdictSchema,
  /** The shopper corrected the item when no new estimate could be had. */
  priceOutdated: z.boolean().default(false),
});
export type SavedScan = z.infer<typeof savedScanSchema>;

/** A scan as it is written to the device. A later format adds its own version and a migration here. */
const scanRecordSchema = z.object({ version: z.literal(1), scan: savedScanSchema });

export function encodeScan(scan: SavedScan): string {
  return JSON.stringify({ version: 1, scan } satisfies z.infer<typeof scanRecordSchema>);
}

/** Null for a record that is damaged or in an unknown format. */
export function decodeScan(text: string): SavedScan | null {
  try {
    return scanRecordSchema.parse(JSON.parse(text)).scan;
  } catch {
    return null;
  }
}

type UnjudgedScan = Omit<SavedScan, 'verdict'>;

/** The price that the verdict is reached at: the one paid, or else the usual thrift price. */
export function verdictPrice(scan: UnjudgedScan): string | null {
  return scan.paidUsd ?? scan.thriftUsd;
}

function judged(scan: UnjudgedScan): SavedScan {
  const paidUsd = verdictPrice(scan);
  // The server's verdict assumes the default shipping, so it would contradict the figures for any other.
  const asServerAssumed = scan.paidUsd === null && scan.shippingUsd === DEFAULT_SHIPPING_USD[scan.category];
  const verdict =
    asServerAssumed || paidUsd === null
      ? capVerdict(scan.aiVerdict, scan.confidence)
      : verdictFor({ ...scan, paidUsd }, scan.confidence);
  return { ...scan, verdict };
}

export function createScan(
  appraisal: Appraisal,
  { id, photoUris, now }: { id: string; photoUris: string[]; now: Date },
): SavedScan {
  return judged({
    ...appraisalSchema.parse(appraisal),
    id,
    photoUris,
    createdAt: now.toISOString(),
    paidUsd: null,
    shippingUsd: DEFAULT_SHIPPING_USD[appraisal.category],
    priceOutdated: false,
  });
}

export function withCosts(
  scan: SavedScan,
  costs: Partial<Pick<SavedScan, 'paidUsd' | 'shippingUsd'>>,
): SavedScan {
  return judged({ ...scan, ...costs });
}

/** A new estimate for the same scan. Shipping follows a new category unless the shopper set their own. */
export function withAppraisal(scan: SavedScan, appraisal: Appraisal): SavedScan {
  const ownShipping = scan.shippingUsd !== DEFAULT_SHIPPING_USD[scan.category];
  return judged({
    ...scan,
    ...appraisalSchema.parse(appraisal),
    shippingUsd: ownShipping ? scan.shippingUsd : DEFAULT_SHIPPING_USD[appraisal.category],
    priceOutdated: false,
  });
}

/** A correction for which no new estimate could be had: the words and the search change, the figures do not. */
export function withCorrection(scan: SavedScan, correction: Correction): SavedScan {
  const { title, brand, era, condition } = correction;
  const renamed = title !== scan.title || brand !== scan.brand;
  const namesBrand = brand === null || foldText(title).includes(foldText(brand));
  return judged({
    ...scan,
    ...correction,
    ...(renamed && {
      searchQuery: toSearchQuery(namesBrand ? title : `${brand} ${title}`),
      broaderQuery: null,
    }),
    ...(era !== scan.era && { isVintage: false, vintageLabel: null }),
    conditionAssumed: scan.conditionAssumed && condition === scan.condition,
    priceOutdated: true,
  });
}

export function correctionOf({ title, brand, era, condition, category }: Correction): Correction {
  return { title, brand, era, condition, category };
}

/** Whether the server still keeps this scan's answer, which a re-price needs. */
export function canReprice(scan: SavedScan, now: Date): boolean {
  return now.getTime() - Date.parse(scan.createdAt) < ANSWER_KEPT_MS;
}
