import {
  analysisSchema,
  healthSchema,
  PHOTO_SLOTS,
  quotaSchema,
  type Analysis,
  type Category,
  type Entitlement,
  type Health,
  type PhotoSlot,
  type Quota,
  type RepriceRequest,
} from '@thrift/core';
import * as z from 'zod';
import { photoPart } from '@/services/photos';
import { rememberQuota } from '@/store/quota';
import { ApiError, toApiError } from './errors';
import { ANALYSIS_TIMEOUT_MS, send } from './http';
import { MULTIPART_HEADERS } from './multipart';
import { currentToken, sendSignedIn, withToken } from './session';

export function getHealth(): Promise<Health> {
  return send(healthSchema, { url: '/health' });
}

export async function getQuota(): Promise<Quota> {
  return rememberQuota(await sendSignedIn(quotaSchema, { url: '/quota' }));
}

export async function putEntitlement(entitlement: Entitlement): Promise<Quota> {
  const { quota } = await sendSignedIn(
    z.object({ quota: quotaSchema }),
    { method: 'PUT', url: '/account/entitlement', data: entitlement },
    // This call is itself what tells a new account about the subscription.
    async () => {},
  );
  return rememberQuota(quota);
}

/** Without a session that the server knows, there is nothing there to delete. */
export async function requestAccountDeletion(): Promise<void> {
  const token = await currentToken();
  if (token === null) return;
  try {
    await send(z.unknown(), withToken({ method: 'POST', url: '/account/delete-request' }, token));
  } catch (error) {
    if (toApiError(error).code !== 'unauthorized') throw error;
  }
}

export interface ScanUpload {
  scanId: string;
  category: Category;
  photos: Partial<Record<PhotoSlot, string>>;
}

export interface UploadControls {
  signal: AbortSignal;
  /** The share of the upload that has left the device, from 0 to 1. */
  onProgress(share: number): void;
}

async function scanForm({ scanId, category, photos }: ScanUpload): Promise<FormData> {
  const form = new FormData();
  form.append('scanId', scanId);
  form.append('category', category);
  for (const slot of PHOTO_SLOTS) {
    const name = photos[slot];
    if (name === undefined) continue;
    const part = await photoPart(name).catch(() => null);
    if (part === null) throw new ApiError('photo_missing');
    form.append(slot, part);
  }
  return form;
}

export async function analyze(upload: ScanUpload, { signal, onProgress }: UploadControls): Promise<Analysis> {
  const analysis = await sendSignedIn(analysisSchema, {
    method: 'POST',
    url: '/scans/analyze',
    data: await scanForm(upload),
    headers: MULTIPART_HEADERS,
    timeout: ANALYSIS_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  rememberQuota(analysis.quota);
  return analysis;
}

export function reprice(request: RepriceRequest): Promise<Analysis> {
  return sendSignedIn(analysisSchema, {
    method: 'POST',
    url: '/scans/reprice',
    data: request,
    timeout: ANALYSIS_TIMEOUT_MS,
  });
}
