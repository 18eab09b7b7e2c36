import { correctionOf, withAppraisal, type Correction, type SavedScan } from '@thrift/core';
import { reprice } from '@/services/api';
import { updateScan } from '@/store/history';

/** Fetches a new estimate without spending a scan, and saves it. Rejects with an `ApiError`. */
export async function repriceScan(
  scan: SavedScan,
  correction: Correction = correctionOf(scan),
): Promise<void> {
  const analysis = await reprice({ ...correction, scanId: scan.id });
  await updateScan(scan.id, (current) => withAppraisal(current, analysis));
}
