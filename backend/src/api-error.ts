import type { ErrorCode } from '@thrift/core';

/** A refusal whose message is fit to show to the shopper. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
