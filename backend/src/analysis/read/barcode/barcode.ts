import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Sharp } from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { fromPixels } from '../photo.ts';
import type { Pixels } from '../types.ts';
import { toListedForm } from './digits.ts';
import { findStripeAngle } from './stripes.ts';

/** The reader scans rows and columns, and copes with this much slant by itself. */
const TOLERATED_SLANT = 8;
const SMALL_PHOTO_EDGE = 900;

/** The package would otherwise fetch its WebAssembly from a CDN. */
export async function loadBarcodeReader(): Promise<void> {
  const wasm = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer }, fireImmediately: true });
}

async function scan(image: Sharp): Promise<string | null> {
  const { data, info } = await image.extractChannel('green').raw().toBuffer({ resolveWithObject: true });
  // As a PGM file it is one byte a pixel, where the reader's raw input would take four.
  const file = Buffer.concat([Buffer.from(`P5 ${info.width} ${info.height} 255\n`), data]);
  const results = await readBarcodes(file, {
    formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
    tryInvert: false,
    maxNumberOfSymbols: 1,
  });
  const digits = results.find((result) => result.isValid)?.text;
  return digits ? toListedForm(digits) : null;
}

/** Reads a retail barcode at any angle. `showsDigits` says that a long number was read, as stands under one. */
export async function readBarcode(photo: Pixels, showsDigits: boolean): Promise<string | null> {
  const direct = await scan(fromPixels(photo));
  if (direct) return direct;

  const angle = findStripeAngle(photo);
  const slanted = angle !== null && Math.abs(angle - 90 * Math.round(angle / 90)) > TOLERATED_SLANT;
  if (!slanted && !showsDigits) return null;

  let image = fromPixels(photo);
  if (showsDigits && Math.max(photo.width, photo.height) <= SMALL_PHOTO_EDGE)
    image = image.resize(2 * photo.width);
  if (slanted) image = image.rotate(-angle, { background: 'white' });
  return scan(showsDigits ? image.sharpen({ sigma: 2, m1: 2, m2: 3 }) : image);
}
