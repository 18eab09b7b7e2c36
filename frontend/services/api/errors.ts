import { DAILY_LIMIT_MESSAGE, errorBodySchema, REGION_MESSAGE, type ErrorCode } from '@thrift/core';
import { isAxiosError, isCancel } from 'axios';

export type FailureCode = ErrorCode | 'network' | 'cancelled' | 'bad_answer' | 'photo_missing';

const MESSAGES: Record<FailureCode, string> = {
  bad_request: "The server couldn't accept that request. The app may need an update.",
  unauthorized: "The server didn't accept this device's session. Try again.",
  not_found: 'The server no longer keeps this scan.',
  scan_conflict: 'The photos changed while they were being sent. Try again.',
  too_large: 'A photo is too large. Replace it and try again.',
  bad_photo: "A photo couldn't be read. Replace it and try again.",
  no_item: 'Fill the frame with one item in good light, and add a photo of its tag.',
  daily_limit: DAILY_LIMIT_MESSAGE,
  rate_limited: 'Too many requests. Wait a little, then try again.',
  region_unavailable: REGION_MESSAGE,
  internal: 'The server had a problem. Try again.',
  busy: 'The server is busy. Try again in a moment.',
  timeout: 'The server took too long to answer. Try again.',
  network: "The server couldn't be reached. Check your connection and try again.",
  cancelled: 'Cancelled.',
  bad_answer: "The server's answer didn't make sense. Try again.",
  photo_missing: 'A photo is no longer on this device. Replace it and try again.',
};

/** For these the server knows more than the app: which field, which photo, what to try. */
const SERVER_EXPLAINS: FailureCode[] = ['bad_request', 'too_large', 'bad_photo', 'no_item', 'rate_limited'];

/** What a proxy's own error page means, when the backend never saw the request. */
const BARE_STATUS: Record<number, FailureCode> = {
  401: 'unauthorized',
  413: 'too_large',
  429: 'rate_limited',
  451: 'region_unavailable',
  503: 'busy',
  504: 'timeout',
};

/** Every failed call rejects with one of these. Its message is fit to show. */
export class ApiError extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, serverMessage?: string) {
    super((SERVER_EXPLAINS.includes(code) && serverMessage) || MESSAGES[code]);
    this.code = code;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isCancel(error)) return new ApiError('cancelled');
  if (!isAxiosError(error)) return new ApiError('internal');
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');

  const body = errorBodySchema.safeParse(error.response.data).data;
  return new ApiError(body?.error ?? BARE_STATUS[error.response.status] ?? 'internal', body?.message);
}
