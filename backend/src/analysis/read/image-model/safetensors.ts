import { closeSync, openSync, readFileSync, readSync } from 'node:fs';

export interface Weight {
  shape: number[];
  values: Float32Array;
}

export type WeightReader = (name: string) => Weight;

interface HeaderEntry {
  shape: number[];
  data_offsets: [number, number];
}

/** The header starts with its own length, as eight bytes. */
const LENGTH_BYTES = 8;

/**
 * Reads float32 tensors from a part of a safetensors file, saved apart from its header.
 * `partStart` is where that part begins in the whole file.
 */
export function openWeights(headerFile: string, partFile: string, partStart: number): WeightReader {
  const header = readFileSync(headerFile);
  const entries = JSON.parse(header.toString('utf8', LENGTH_BYTES)) as Record<string, HeaderEntry>;

  return (name) => {
    const entry = entries[name];
    if (!entry) throw new Error(`The image model has no tensor named ${name}`);
    const [from, to] = entry.data_offsets;
    const values = new Float32Array((to - from) / Float32Array.BYTES_PER_ELEMENT);
    const file = openSync(partFile, 'r');
    readSync(file, values, 0, values.byteLength, header.length + from - partStart);
    closeSync(file);
    return { shape: entry.shape, values };
  };
}
