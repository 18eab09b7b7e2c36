import { createScan, type Analysis, type SavedScan } from '@thrift/core';
import { ANALYSIS_TIMEOUT_MS, analyze, ApiError, toApiError } from '@/services/api';
import { syncEntitlement } from '@/services/billing/entitlement';
import { draftPhotoNames, renewScanId, resetDraft, setDraftSent, useDraft, type Draft } from '@/store/draft';
import { addScan } from '@/store/history';

export type ScanProgress =
  { stage: 'sending'; share: number } | { stage: 'identifying' } | { stage: 'saving' };

export interface ScanRun {
  /** Aborting it cancels the scan. */
  controller: AbortController;
  onProgress(progress: ScanProgress): void;
}

/** The 60 seconds run from the tap, so they cover signing in and a second upload as well. */
async function requestAnalysis(draft: Draft, { controller, onProgress }: ScanRun): Promise<Analysis> {
  let timedOut = false;
  const deadline = setTimeout(() => {
    timedOut = true;
    controller.abort();
  }, ANALYSIS_TIMEOUT_MS);

  try {
    // If this fails the server goes by the entitlement it last heard.
    await syncEntitlement().catch(() => undefined);
    return await analyze(draft, {
      signal: controller.signal,
      onProgress: (share) => onProgress(share < 1 ? { stage: 'sending', share } : { stage: 'identifying' }),
    });
  } catch (error) {
    const failure = timedOut ? new ApiError('timeout') : toApiError(error);
    if (failure.code === 'scan_conflict') await renewScanId();
    // The server replays a kept answer even at the limit, so this refusal means that none is waiting.
    if (failure.code === 'daily_limit') await setDraftSent(false);
    throw failure;
  } finally {
    clearTimeout(deadline);
  }
}

/** Turns the draft into a saved scan. Rejects with an `ApiError`, and then the draft keeps its photos. */
export async function runScan(run: ScanRun): Promise<SavedScan> {
  await setDraftSent(true);
  const draft = useDraft.getState();
  const analysis = await requestAnalysis(draft, run);

  run.onProgress({ stage: 'saving' });
  const scan = createScan(analysis, { id: draft.scanId, photoUris: draftPhotoNames(draft), now: new Date() });
  if (await addScan(scan)) await resetDraft();
  return scan;
}
