import type { Appraisal, Category, Correction, Health } from '@thrift/core';

/** Encoded photos as uploaded. They live in memory only. */
export interface ScanPhotos {
  item: Buffer;
  tag?: Buffer;
  detail?: Buffer;
}

export interface ScanInput {
  photos: ScanPhotos;
  category: Category;
}

/**
 * All that the API knows of the analysis. Refusals are thrown as ApiError (`too_large`, `bad_photo`,
 * `no_item`, `busy`); an aborted call stops its work and rejects with the signal's reason.
 * Answers always carry their marketplace rows: withholding them is the API's job.
 */
export interface Analyzer {
  analyze(input: ScanInput, signal: AbortSignal): Promise<Appraisal>;
  reprice(correction: Correction, previous: Appraisal, signal: AbortSignal): Promise<Appraisal>;
  /** Null until scans can be served. */
  capabilities(): Omit<Health, 'status'> | null;
  close(): Promise<void>;
}

export interface AnalyzerSettings {
  modelDir: string;
  /** Where the image model is downloaded from, once. */
  hubUrl: string;
  visionModel: { url: string; name: string } | null;
  search: { url: string; readListingPages: boolean } | null;
}
