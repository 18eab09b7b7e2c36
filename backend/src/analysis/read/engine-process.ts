import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ApiError } from '../../api-error.ts';
import { BUNDLE_DIR } from '../../config/paths.ts';
import type { ScanPhotos } from '../types.ts';
import type { ReaderSettings } from './reader.ts';
import type { Reading } from './types.ts';
import type { WorkerReply } from './worker.ts';

/** One child process. A worker thread would not do: ending one in mid-inference aborts the whole server. */
export class EngineProcess {
  readonly ready: Promise<unknown>;
  readonly exited: Promise<unknown>;
  private readonly child: ChildProcess;
  private readonly death = new AbortController();

  constructor({ threads, encoderFile }: ReaderSettings) {
    this.child = fork(
      path.join(BUNDLE_DIR, 'worker.js'),
      [String(threads), ...(encoderFile ? [encoderFile] : [])],
      {
        execArgv: [],
        serialization: 'advanced',
        // With an arena per thread, glibc holds on to memory that the image library has freed.
        env: { ...process.env, MALLOC_ARENA_MAX: '2' },
      },
    );
    this.exited = new Promise((resolve) => this.child.once('exit', resolve).on('error', resolve)).then(() =>
      this.kill(),
    );
    this.ready = this.nextMessage();
    this.ready.catch(() => {});
  }

  get alive(): boolean {
    return !this.death.signal.aborted;
  }

  /** Inference cannot be interrupted, so an abort kills the process. */
  async read(photos: ScanPhotos, signal: AbortSignal): Promise<Reading> {
    await this.ready;
    signal.throwIfAborted();
    const kill = (): void => this.kill();
    signal.addEventListener('abort', kill);
    this.child.send(photos);
    const reply = await this.nextMessage<WorkerReply>().finally(() =>
      signal.removeEventListener('abort', kill),
    );
    if ('refusal' in reply) throw new ApiError(reply.refusal.code, reply.refusal.message);
    return reply.reading;
  }

  kill(): void {
    this.death.abort();
    this.child.kill('SIGKILL');
  }

  private async nextMessage<Message>(): Promise<Message> {
    const [message] = await once(this.child, 'message', { signal: this.death.signal }).catch(() => {
      throw new ApiError('busy', 'The scanner stopped and is restarting. Try again.', 1);
    });
    return message as Message;
  }
}
