import type * as z from 'zod';
import { ApiError } from '../api-error.ts';

export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const { data, error } = schema.safeParse(body ?? {});
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  throw new ApiError('bad_request', problems.join('; '));
}
