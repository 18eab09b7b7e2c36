import type { SavedScan } from '@thrift/core';

export const NO_PRICES = 'No marketplace prices found';

/** Why a scan has no rows, where the reason is other than a search that found nothing. */
export const NO_PRICES_REASONS: Record<SavedScan['marketSearch'], string | null> = {
  ok: null,
  off: "Marketplace search isn't set up on this server.",
  failed: "The marketplace search didn't answer for this scan.",
  locked: 'This scan was made on the free plan, without marketplace prices.',
};
