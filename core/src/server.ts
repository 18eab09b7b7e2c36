import * as z from 'zod';

export const ERROR_STATUS = {
  bad_request: 400,
  unauthorized: 401,
  not_found: 404,
  scan_conflict: 409,
  too_large: 413,
  bad_photo: 415,
  no_item: 422,
  daily_limit: 429,
  rate_limited: 429,
  region_unavailable: 451,
  internal: 500,
  busy: 503,
  timeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});

export const healthSchema = z.object({
  status: z.string(),
  imageModel: z.string().nullable(),
  visionModel: z.string().nullable(),
  search: z.boolean(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
export type Health = z.infer<typeof healthSchema>;

export const DAILY_LIMIT_MESSAGE = 'Daily limit reached';
export const REGION_MESSAGE = "AI analysis isn't available in your region";
