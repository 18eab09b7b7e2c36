import { PHOTO_SLOTS } from '@thrift/core';
import type { ScanPhotos } from '../types.ts';
import { loadBarcodeReader, readBarcode } from './barcode/barcode.ts';
import { findPrintedBarcode } from './barcode/digits.ts';
import { embedThumbnail, toThumbnail } from './image-model/encoder.ts';
import { Ocr } from './ocr/ocr.ts';
import { decodePhoto } from './photo.ts';
import { Runtime, type Network } from './runtime.ts';
import { measureSharpness } from './sharpness.ts';
import type { PhotoReading, Reading } from './types.ts';

export interface ReaderSettings {
  /** The image encoder's file; null to read text and barcodes alone. */
  encoderFile: string | null;
  threads: number;
}

const BARCODE_DIGITS = /(?:\d\D?){10}/;

/** Text, barcode and image embedding of a scan's photos. It blocks its thread, so it runs in a child process. */
export class Reader {
  private constructor(
    private readonly runtime: Runtime,
    private readonly ocr: Ocr,
    private readonly encoder: Network | null,
  ) {}

  static async load({ encoderFile, threads }: ReaderSettings): Promise<Reader> {
    const runtime = await Runtime.start(threads);
    await loadBarcodeReader();
    return new Reader(runtime, await Ocr.load(runtime), encoderFile ? await runtime.load(encoderFile) : null);
  }

  async read(files: ScanPhotos): Promise<Reading> {
    this.runtime.inferenceMs = 0;
    const decoded = await Promise.all(
      PHOTO_SLOTS.flatMap((slot) => {
        const file = files[slot];
        return file ? decodePhoto(file, slot).then((pixels) => ({ slot, pixels })) : [];
      }),
    );

    const photos: PhotoReading[] = [];
    let barcode: string | null = null;
    for (const { slot, pixels } of decoded) {
      const thumbnail = await toThumbnail(pixels);
      const embedding = this.encoder && (await embedThumbnail(this.encoder, thumbnail));
      const lines = await this.ocr.read(pixels);
      barcode ??= await readBarcode(
        pixels,
        lines.some(({ text }) => BARCODE_DIGITS.test(text)),
      );
      photos.push({ slot, lines, embedding, sharpness: measureSharpness(thumbnail) });
    }
    barcode ??= findPrintedBarcode(photos.flatMap(({ lines }) => lines.map(({ text }) => text)));
    return { photos, barcode, inferenceMs: this.runtime.inferenceMs };
  }
}
