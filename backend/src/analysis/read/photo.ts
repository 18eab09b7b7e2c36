import { PHOTO_LONG_EDGE, type PhotoSlot } from '@thrift/core';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../api-error.ts';
import type { Pixels } from './types.ts';

const MAX_PIXELS = 50_000_000;

// libvips would otherwise keep recent photos in its cache.
sharp.cache(false);

function badPhoto(slot: PhotoSlot): ApiError {
  return new ApiError('bad_photo', `The ${slot} photo can't be read. Use a JPEG, PNG or WebP photo.`);
}

/** Refuses a photo by its header alone, so that a refusal never waits in the queue. */
export async function checkPhoto(photo: Uint8Array, slot: PhotoSlot): Promise<void> {
  const header = await Promise.resolve()
    .then(() => sharp(photo, { limitInputPixels: false }).metadata())
    .catch(() => null);
  if (!header || !['jpeg', 'png', 'webp'].includes(header.format)) throw badPhoto(slot);
  if (header.width * header.height > MAX_PIXELS) {
    throw new ApiError('too_large', `The ${slot} photo is over 50 megapixels. Use a smaller one.`);
  }
}

export function fromPixels({ data, width, height }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export async function toPixels(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export async function decodePhoto(photo: Uint8Array, slot: PhotoSlot): Promise<Pixels> {
  const image = sharp(photo, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS })
    .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  return toPixels(image).catch(() => {
    throw badPhoto(slot);
  });
}
