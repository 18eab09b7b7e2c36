const LONGEST_WAIT_MS = 2 * 60 * 1000;

/** Remembers that a server is down, and probes it in the background until it is back. */
export class ServerWatch {
  private down = false;
  private waitMs: number;
  private timer: NodeJS.Timeout | undefined;
  private readonly closed = new AbortController();

  constructor(
    private readonly probe: (signal: AbortSignal) => Promise<unknown>,
    private readonly firstWaitMs: number,
  ) {
    this.waitMs = firstWaitMs;
  }

  get isDown(): boolean {
    return this.down;
  }

  /** Only a real answer resets the wait, so a server that passes probes but fails scans is tried ever less. */
  answered(): void {
    this.waitMs = this.firstWaitMs;
  }

  failed(): void {
    if (this.down) return;
    this.down = true;
    this.probeLater();
  }

  close(): void {
    clearTimeout(this.timer);
    this.closed.abort();
  }

  private probeLater(): void {
    if (this.closed.signal.aborted) return;
    this.timer = setTimeout(() => {
      this.probe(this.closed.signal).then(
        () => (this.down = false),
        () => this.probeLater(),
      );
    }, this.waitMs).unref();
    this.waitMs = Math.min(this.waitMs * 2, LONGEST_WAIT_MS);
  }
}
