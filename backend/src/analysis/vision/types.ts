import type { Category, Condition } from '@thrift/core';
import type { ScanPhotos } from '../types.ts';

export interface VisionQuestion {
  photos: ScanPhotos;
  /** The lines that were read in the photos. */
  readText: string[];
  category: Category;
}

/** The model's answer: well-formed, but not yet checked against what was read. */
export interface VisionOpinion {
  itemType: string;
  brand: string | null;
  title: string;
  era: string | null;
  condition: Condition | null;
  resaleUsd: number | null;
}

export interface VisionModel {
  /** Never rejects: a failure, an abort and a bypassed server all give null. */
  ask(question: VisionQuestion, signal: AbortSignal): Promise<VisionOpinion | null>;
  /** Stops checking on a server that is down. */
  close(): void;
}
