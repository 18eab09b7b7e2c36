import { PHOTO_SLOTS, type PhotoSlot } from '@thrift/core';
import type { ScanPhotos } from '../types.ts';
import { loadBarcodeReader, readBarcode } from './barcode/barcode.ts';
import { findPrintedBarcode } from './barcode/digits.ts';
import { loadImageModel, toThumbnail, type ImageModel } from './image-model/encoder.ts';
import { toDetectionCopy } from './ocr/detector.ts';
import { Ocr } from './ocr/ocr.ts';
import { decodePhoto } from './photo.ts';
import { Runtime } from './runtime.ts';
import { measureSharpness } from './sharpness.ts';
import type { PhotoReading, Pixels, Reading } from './types.ts';

export interface ReaderSettings {
  /** The image encoder's file; null to read text and barcodes alone. */
  encoderFile: string | null;
  threads: number;
}

const BARCODE_DIGITS = /(?:\d\D?){10}/;

interface PreparedPhoto {
  slot: PhotoSlot;
  pixels: Pixels;
  thumbnail: Pixels;
  detectionCopy: Pixels;
}

/** Each reader's copy is made side by side, before inference takes every core. */
async function prepare(file: Uint8Array, slot: PhotoSlot): Promise<PreparedPhoto> {
  const pixels = await decodePhoto(file, slot);
  const [thumbnail, detectionCopy] = await Promise.all([toThumbnail(pixels), toDetectionCopy(pixels)]);
  return { slot, pixels, thumbnail, detectionCopy };
}

/** Text, barcode and label scores of a scan's photos. It blocks its thread, so it runs in a child process. */
export class Reader {
  private constructor(
    private readonly runtime: Runtime,
    private readonly ocr: Ocr,
    private readonly imageModel: ImageModel | null,
  ) {}

  static async load({ encoderFile, threads }: ReaderSettings): Promise<Reader> {
    const runtime = await Runtime.start(threads);
    await loadBarcodeReader();
    return new Reader(
      runtime,
      await Ocr.load(runtime),
      encoderFile ? await loadImageModel(runtime, encoderFile) : null,
    );
  }

  async read(files: ScanPhotos): Promise<Reading> {
    this.runtime.inferenceMs = 0;
    const prepared = await Promise.all(
      PHOTO_SLOTS.flatMap((slot) => (files[slot] ? prepare(files[slot], slot) : [])),
    );

    const photos: PhotoReading[] = [];
    let barcode: string | null = null;
    for (const { slot, pixels, thumbnail, detectionCopy } of prepared) {
      const labelScores = this.imageModel && (await this.imageModel(thumbnail));
      const lines = await this.ocr.read(pixels, detectionCopy);
      const showsDigits = lines.some(({ text }) => BARCODE_DIGITS.test(text));
      barcode ??= await readBarcode(pixels, showsDigits);
      photos.push({ slot, lines, labelScores, sharpness: measureSharpness(thumbnail) });
    }
    barcode ??= findPrintedBarcode(photos.flatMap(({ lines }) => lines.map(({ text }) => text)));
    return { photos, barcode, inferenceMs: this.runtime.inferenceMs };
  }
}
