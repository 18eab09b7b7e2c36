import { addAbortListener } from 'node:events';
import { availableParallelism } from 'node:os';
import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '../../api-error.ts';
import type { ScanPhotos } from '../types.ts';
import { EngineProcess } from './engine-process.ts';
import type { ReaderSettings } from './reader.ts';
import type { Reading } from './types.ts';

const THREADS_PER_PROCESS = 2;
const MAX_PROCESSES = 4;
/** About as many as one process can read well within the server's deadline. */
const WAITING_PER_PROCESS = 24;
const BUSY_RETRY_SECONDS = 5;

export function threadsPerProcess(cores: number): number {
  return Math.min(cores, THREADS_PER_PROCESS);
}

/** Engine processes behind a bounded queue. One that died or was killed is replaced. */
export class EnginePool {
  private readonly settings: ReaderSettings;
  private readonly processes: EngineProcess[];
  private readonly freeSeats: number[];
  private readonly limit: LimitFunction;
  private closed = false;

  constructor(encoderFile: string | null, cores: number = availableParallelism()) {
    const size = Math.max(1, Math.min(MAX_PROCESSES, Math.floor(cores / THREADS_PER_PROCESS)));
    this.settings = { encoderFile, threads: threadsPerProcess(cores) };
    this.processes = Array.from({ length: size }, () => new EngineProcess(this.settings));
    this.freeSeats = [...this.processes.keys()];
    this.limit = pLimit(size);
  }

  async started(): Promise<void> {
    await Promise.all(this.processes.map((engine) => engine.ready));
  }

  async read(photos: ScanPhotos, signal: AbortSignal): Promise<Reading> {
    signal.throwIfAborted();
    if (this.limit.pendingCount >= WAITING_PER_PROCESS * this.processes.length) {
      throw new ApiError('busy', 'The scanner is busy. Try again in a moment.', BUSY_RETRY_SECONDS);
    }
    return new Promise((resolve, reject) => {
      // A scan that is still queued is answered at once, not when its turn comes.
      const listening = addAbortListener(signal, () => reject(signal.reason));
      this.limit(() => this.readOnFreeSeat(photos, signal))
        .then(resolve, reject)
        .finally(() => listening[Symbol.dispose]());
    });
  }

  async close(): Promise<void> {
    this.closed = true;
    for (const engine of this.processes) engine.kill();
    await Promise.all(this.processes.map((engine) => engine.exited));
  }

  private async readOnFreeSeat(photos: ScanPhotos, signal: AbortSignal): Promise<Reading> {
    signal.throwIfAborted();
    const seat = this.freeSeats.shift()!;
    try {
      return await this.liveProcessAt(seat).read(photos, signal);
    } finally {
      this.liveProcessAt(seat);
      this.freeSeats.push(seat);
    }
  }

  private liveProcessAt(seat: number): EngineProcess {
    if (!this.processes[seat]!.alive && !this.closed) this.processes[seat] = new EngineProcess(this.settings);
    return this.processes[seat]!;
  }
}
