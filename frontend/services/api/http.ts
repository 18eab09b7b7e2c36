import { create, type AxiosRequestConfig } from 'axios';
import type * as z from 'zod';
import { BASE_URL } from './base-url';
import { ApiError, toApiError } from './errors';

export const ANALYSIS_TIMEOUT_MS = 60_000;

export const http = create({
  baseURL: BASE_URL,
  timeout: 15_000,
  transitional: { clarifyTimeoutError: true },
});

/** One call, whose answer is checked before anything else sees it. */
export async function send<T>(schema: z.ZodType<T>, config: AxiosRequestConfig): Promise<T> {
  const response = await http.request(config).catch((error: unknown) => {
    throw toApiError(error);
  });
  const answer = schema.safeParse(response.data);
  if (!answer.success) throw new ApiError('bad_answer');
  return answer.data;
}
