import { PHOTO_SLOTS } from '@thrift/core';
import type { Request, RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import type { ScanPhotos } from '../analysis/types.ts';
import { ApiError } from '../api-error.ts';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MAX_BODY_BYTES = PHOTO_SLOTS.length * MAX_PHOTO_BYTES + 64 * 1024;
/** All the uploads in memory at once. The app's are about half a megabyte each. */
const MEMORY_BUDGET_BYTES = 256 * 1024 * 1024;

const parseForm = multer({
  storage: multer.memoryStorage(),
  // The parser treats a file of exactly its limit as cut short.
  limits: { fileSize: MAX_PHOTO_BYTES + 1, files: PHOTO_SLOTS.length, fields: 8, fieldSize: 1024 },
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

/** Reads the photos into memory, within a budget shared by all requests. */
export function receivePhotos(): RequestHandler {
  let bytesHeld = 0;
  return (request, response, next) => {
    const bytes = Number(request.get('content-length') ?? MAX_BODY_BYTES);
    if (bytes > MAX_BODY_BYTES) throw tooLarge();
    if (bytesHeld + bytes > MEMORY_BUDGET_BYTES)
      throw new ApiError('busy', 'The server is busy. Try again in a moment.', 5);
    if (response.closed) return;
    bytesHeld += bytes;
    response.once('close', () => (bytesHeld -= bytes));
    parseForm(request, response, (error: unknown) => next(error ? toRefusal(error) : undefined));
  };
}

export function photosOf({ files = {} }: Request): ScanPhotos {
  const [item, tag, detail] = PHOTO_SLOTS.map((slot) =>
    Array.isArray(files) ? undefined : files[slot]?.[0]?.buffer,
  );
  if (!item) throw new ApiError('bad_request', 'item: a photo of the item is required.');
  if ([item, tag, detail].some((photo) => photo && photo.length > MAX_PHOTO_BYTES)) throw tooLarge();
  return { item, ...(tag && { tag }), ...(detail && { detail }) };
}
