import { PHOTO_SLOTS } from '@thrift/core';
import type { Request, RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import type { ScanPhotos } from '../analysis/types.ts';
import { ApiError } from '../api-error.ts';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MAX_BODY_BYTES = PHOTO_SLOTS.length * MAX_PHOTO_BYTES + 64 * 1024;
/** All the uploads in memory at once. The app's are about half a megabyte each. */
const MEMORY_BUDGET_BYTES = 256 * 1024 * 1024;
/** What a request counts as at least, which bounds how many can wait. */
const MIN_SHARE_BYTES = 256 * 1024;

const parseForm = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_PHOTO_BYTES, files: PHOTO_SLOTS.length, fields: 8, fieldSize: 1024 },
}).fields(PHOTO_SLOTS.map((name) => ({ name, maxCount: 1 })));

function tooLarge(): ApiError {
  return new ApiError('too_large', 'A photo is over 10 MB. Use a smaller one.');
}

function toRefusal(error: unknown): ApiError {
  if (!(error instanceof MulterError))
    return new ApiError('bad_request', 'The upload is not a whole multipart form.');
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge();
  const field = error.field ? ` "${error.field.replace(/\W/g, '').slice(0, 30)}"` : '';
  return new ApiError(
    'bad_request',
    `${error.message}${field}. Send item, tag, detail, category and scanId once each.`,
  );
}

/** Reads the photos into memory, before the deadline and within a budget shared by all requests. */
export function receivePhotos(): RequestHandler {
  let bytesHeld = 0;
  return async (request, response, next) => {
    const { signal } = response.locals;
    signal.throwIfAborted();
    let share = 0;
    response.once('close', () => (bytesHeld -= share));

    const growShare = (bytes: number): ApiError | undefined => {
      if (bytes > MAX_BODY_BYTES) return tooLarge();
      const extra = Math.max(0, bytes - share);
      if (bytesHeld + extra > MEMORY_BUDGET_BYTES)
        return new ApiError('busy', 'The server is busy. Try again in a moment.', 5);
      bytesHeld += extra;
      share += extra;
      return undefined;
    };
    const refusal = growShare(Math.max(MIN_SHARE_BYTES, Number(request.get('content-length') ?? 0)));
    if (refusal) throw refusal;

    // An upload sent in chunks declares no length, so it is counted as it arrives.
    let received = 0;
    const failure = await new Promise<unknown>((settle) => {
      request.on('data', (chunk: Buffer) => {
        const overflow = growShare((received += chunk.length));
        if (overflow) settle(overflow);
      });
      signal.addEventListener('abort', () => settle(signal.reason));
      parseForm(request, response, (error: unknown) => settle(error && toRefusal(error)));
    });
    request.unpipe().removeAllListeners('data').resume();
    next(failure);
  };
}

export function photosOf({ files = {} }: Request): ScanPhotos {
  const [item, tag, detail] = PHOTO_SLOTS.map((slot) =>
    Array.isArray(files) ? undefined : files[slot]?.[0]?.buffer,
  );
  if (!item) throw new ApiError('bad_request', 'item: a photo of the item is required.');
  return { item, ...(tag && { tag }), ...(detail && { detail }) };
}
