import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { KNOWLEDGE_DIR } from '../../../config/paths.ts';
import { EMBEDDING_SIZE, LOGIT_BIAS, LOGIT_SCALE } from './source.ts';

/** Made by `npm run labels`. Each record is a sentence's hash, then its embedding as signed bytes. */
export const LABELS_FILE = path.join(KNOWLEDGE_DIR, 'looks/embeddings.bin');
const ID_BYTES = 8;
const RECORD_BYTES = ID_BYTES + EMBEDDING_SIZE;

/** The log-odds that a sentence describes one photo. */
export type Likeness = (prompt: string) => number;

/** Lower than any real score: that of a sentence which has not been embedded yet. */
const UNKNOWN = -50;

interface Label {
  vector: Int8Array;
  length: number;
}

function idOf(prompt: string): string {
  return hash('sha256', prompt).slice(0, 2 * ID_BYTES);
}

export function toRecord(prompt: string, embedding: Float32Array): Buffer {
  const step = Math.max(...embedding.map(Math.abs)) / 127;
  const vector = Int8Array.from(embedding, (value) => Math.round(value / step));
  return Buffer.concat([Buffer.from(idOf(prompt), 'hex'), Buffer.from(vector.buffer)]);
}

/** Sentences embedded ahead of time, so that a scan needs no text encoder. */
export class Labels {
  private readonly records = new Map<string, Buffer>();
  private readonly byPrompt = new Map<string, Label | null>();

  constructor(file: Buffer = readFileSync(LABELS_FILE)) {
    for (let at = 0; at < file.length; at += RECORD_BYTES) {
      this.records.set(file.toString('hex', at, at + ID_BYTES), file.subarray(at, at + RECORD_BYTES));
    }
  }

  recordOf(prompt: string): Buffer | undefined {
    return this.records.get(idOf(prompt));
  }

  likenessTo(photo: Float32Array): Likeness {
    return (prompt) => {
      const label = this.labelOf(prompt);
      if (!label) return UNKNOWN;
      let product = 0;
      for (let index = 0; index < EMBEDDING_SIZE; index++) product += photo[index]! * label.vector[index]!;
      return (LOGIT_SCALE * product) / label.length + LOGIT_BIAS;
    };
  }

  private labelOf(prompt: string): Label | null | undefined {
    if (!this.byPrompt.has(prompt)) {
      const record = this.recordOf(prompt);
      const vector = record && new Int8Array(record.buffer, record.byteOffset + ID_BYTES, EMBEDDING_SIZE);
      const squares = vector?.reduce((sum, value) => sum + value * value, 0) ?? 0;
      this.byPrompt.set(prompt, vector ? { vector, length: Math.sqrt(squares) } : null);
    }
    return this.byPrompt.get(prompt);
  }
}
