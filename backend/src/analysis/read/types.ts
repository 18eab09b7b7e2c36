import type { PhotoSlot } from '@thrift/core';

/** Upright 8-bit RGB. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A rectangle around one line of text, which runs along its width. */
export interface TextBox {
  x: number;
  y: number;
  width: number;
  height: number;
  /** Radians, clockwise from left-to-right. */
  angle: number;
  /** For lettering set in an arc: at a distance d from its middle, the line has dropped by bend × d². */
  bend: number;
}

export interface TextLine {
  text: string;
  confidence: number;
  /** Centre and size as shares of the photo's long edge, measured from the photo's centre. */
  box: TextBox;
}

export interface PhotoReading {
  slot: PhotoSlot;
  /** In reading order. */
  lines: TextLine[];
  /** How well each label describes the photo; null when there is no image model. */
  labelScores: Float32Array | null;
  sharpness: number;
}

/** All that the engine saw, before any of it is interpreted. */
export interface Reading {
  photos: PhotoReading[];
  barcode: string | null;
  /** Time spent inside the networks alone. */
  inferenceMs: number;
}
