import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { KNOWLEDGE_DIR } from '../../../config/paths.ts';
import { GRAPH_INPUT, OnnxGraph } from './onnx-graph.ts';
import { EMBEDDING_SIZE, LOGIT_BIAS, LOGIT_SCALE } from './source.ts';

/** Made by `npm run labels`. Each record is a sentence's hash, then its embedding as signed bytes. */
export const LABELS_FILE = path.join(KNOWLEDGE_DIR, 'looks/embeddings.bin');
const ID_BYTES = 8;
const RECORD_BYTES = ID_BYTES + EMBEDDING_SIZE;

/** The log-odds that a sentence describes one photo. */
export type Likeness = (prompt: string) => number;

/** Lower than any real score: that of a sentence which has not been embedded yet. */
const UNKNOWN = -50;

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
  private readonly rowsById = new Map<string, number>();
  private readonly rowsByPrompt = new Map<string, number | undefined>();

  constructor(private readonly file: Buffer = readFileSync(LABELS_FILE)) {
    for (let at = 0; at < file.length; at += RECORD_BYTES) {
      this.rowsById.set(file.toString('hex', at, at + ID_BYTES), at / RECORD_BYTES);
    }
  }

  recordOf(prompt: string): Buffer | undefined {
    const row = this.rowOf(prompt);
    return row === undefined ? undefined : this.file.subarray(row * RECORD_BYTES, (row + 1) * RECORD_BYTES);
  }

  /** A network from a photo's unit-length embedding to the log-odds of every sentence. */
  scorer(): Uint8Array {
    const rows = this.file.length / RECORD_BYTES;
    const bytes = new Int8Array(this.file.buffer, this.file.byteOffset, this.file.length);
    const weights = new Float32Array(rows * EMBEDDING_SIZE);
    for (let row = 0; row < rows; row++) {
      const vector = bytes.subarray(row * RECORD_BYTES + ID_BYTES, (row + 1) * RECORD_BYTES);
      let squares = 0;
      for (let at = 0; at < EMBEDDING_SIZE; at++) squares += vector[at]! ** 2;
      const scale = LOGIT_SCALE / Math.sqrt(squares);
      for (let at = 0; at < EMBEDDING_SIZE; at++) weights[row * EMBEDDING_SIZE + at] = vector[at]! * scale;
    }
    const graph = new OnnxGraph();
    const inputs = [
      GRAPH_INPUT,
      graph.constant(weights, [rows, EMBEDDING_SIZE]),
      graph.constant(Float32Array.of(LOGIT_BIAS)),
    ];
    return graph.serialize(graph.op('Gemm', inputs, { transB: 1 }));
  }

  /** Looks sentences up in the scorer's output. */
  likenessFrom(scores: Float32Array): Likeness {
    return (prompt) => scores[this.rowOf(prompt) ?? -1] ?? UNKNOWN;
  }

  private rowOf(prompt: string): number | undefined {
    let row = this.rowsByPrompt.get(prompt);
    if (row === undefined) this.rowsByPrompt.set(prompt, (row = this.rowsById.get(idOf(prompt))));
    return row;
  }
}
